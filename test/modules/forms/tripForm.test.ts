import { createNewTripSchema } from '../../../src/modules/forms/tripForm';
import { toTaxFormValues } from '../../../src/modules/forms/tripTaxForm';
import { parseInEnglish } from './englishErrors';

const RUPIAH = {
  currencySymbol: 'Rp',
  symbolPosition: 'before',
  decimalDelimiter: ',',
  fractionDigits: 0,
};
const schema = createNewTripSchema(RUPIAH);
const VALID_VALUES = {
  budgetMinor: 'Rp 1.250.000',
  storeName: ' ',
  indicatorStyle: 'bar',
  isTaxEdited: false,
  ...toTaxFormValues(null, RUPIAH),
};

test('reads a pasted limit, treats a blank store as none and omits unedited tax', () => {
  expect(schema.parse(VALID_VALUES)).toEqual({
    budgetMinor: 125000000,
    storeName: null,
    indicatorStyle: 'bar',
  });
});

test.each([
  ['', '', []],
  ['0', '', []],
  ['8,875 %', '', ['8.875']],
  ['7.3125', '0', ['7.3125']],
  ['5', '9,975', ['5', '9.975']],
])(
  'reads the tax rates %j and %j',
  (firstTaxRate, secondTaxRate, expectedRates) => {
    expect(
      schema.parse({
        ...VALID_VALUES,
        isTaxEdited: true,
        firstTaxRate,
        secondTaxRate,
      }).taxRates,
    ).toEqual(expectedRates);
  },
);

test.each([
  [{ budgetMinor: '' }, 'budgetMinor', 'greater than 0'],
  [{ budgetMinor: '0' }, 'budgetMinor', 'greater than 0'],
  [{ storeName: 'x'.repeat(61) }, 'storeName', 'at most 60 characters'],
  [{ firstTaxRate: '101' }, 'firstTaxRate', '0 to 100'],
  [{ secondTaxRate: '5' }, 'firstTaxRate', 'greater than 0'],
])('refuses %j', (values, field, expectedText) => {
  expect(
    parseInEnglish(schema, { ...VALID_VALUES, ...values }).error.issues,
  ).toMatchObject([
    { path: [field], message: expect.stringContaining(expectedText) },
  ]);
});
