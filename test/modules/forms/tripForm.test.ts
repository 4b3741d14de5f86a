import { createTripFormSchema } from '../../../src/modules/forms/tripForm';
import { parseInEnglish } from './englishErrors';

const schema = createTripFormSchema({
  currencySymbol: 'Rp',
  symbolPosition: 'before',
  decimalDelimiter: ',',
  fractionDigits: 0,
});
const VALID_VALUES = {
  budget: 'Rp 1.250.000',
  storeName: ' ',
  indicatorStyle: 'bar',
};

test('reads a pasted limit and treats a blank store as none', () => {
  expect(schema.parse(VALID_VALUES)).toEqual({
    budgetMinor: 125000000,
    storeName: null,
    indicatorStyle: 'bar',
  });
});

test.each([
  ['budget', '', 'greater than 0'],
  ['budget', '0', 'greater than 0'],
  ['storeName', 'x'.repeat(61), 'at most 60 characters'],
])('refuses %s=%j', (field, value, expectedText) => {
  expect(
    parseInEnglish(schema, { ...VALID_VALUES, [field]: value }).error.issues,
  ).toMatchObject([
    { path: [field], message: expect.stringContaining(expectedText) },
  ]);
});
