import {
  createItemFormSchemas,
  toItemFormValues,
} from '../../../src/modules/forms/itemForm';
import { createItemDraft } from '../../../src/modules/trips/items';
import { parseInEnglish } from './englishErrors';

const EURO = {
  currencySymbol: '€',
  symbolPosition: 'before',
  decimalDelimiter: '.',
  fractionDigits: 2,
};
const VALID_VALUES = toItemFormValues(
  createItemDraft({ unitPriceMinor: 500 }),
  EURO,
);

function parseForm(values, formatChanges = {}) {
  const { formSchema } = createItemFormSchemas({
    format: { ...EURO, ...formatChanges },
    isPriceOptional: false,
  });
  return parseInEnglish(formSchema, { ...VALID_VALUES, ...values });
}

test.each([
  [{ unitPrice: '3,49' }, {}, { unitPriceMinor: 349 }],
  [{ quantity: '0.750' }, { decimalDelimiter: ',' }, { quantity: 0.75 }],
  [
    { unitPrice: '1250000' },
    { fractionDigits: 0 },
    { unitPriceMinor: 125000000 },
  ],
  [
    { discountType: 'fixed', discountValue: '€5' },
    {},
    { discountValue: '5.00' },
  ],
  [
    { discountType: 'percent', discountValue: '12,5 %' },
    {},
    { discountValue: '12.5' },
  ],
  [{ discountType: 'none', discountValue: 'abc' }, {}, { discountValue: '0' }],
  [{ name: '  ', notes: ' Ripe ' }, {}, { name: null, notes: 'Ripe' }],
  [{ name: '🍎'.repeat(120) }, {}, { name: '🍎'.repeat(120) }],
])('accepts %j', (values, formatChanges, expected) => {
  expect(parseForm(values, formatChanges).data).toMatchObject(expected);
});

test.each([
  [{ unitPrice: '' }, 'unitPrice', 'Enter a price'],
  [{ unitPrice: '12abc' }, 'unitPrice', 'not a number'],
  [{ unitPrice: '-1' }, 'unitPrice', 'negative'],
  [{ unitPrice: '1.239' }, 'unitPrice', 'at most 2 decimals'],
  [{ unitPrice: '1000000000' }, 'unitPrice', '€999,999,999.99'],
  [{ unitPrice: '999999999', quantity: '2' }, 'quantity', '€999,999,999.99'],
  [{ quantity: '10000' }, 'quantity', '0.001 to 9999'],
  [
    { discountType: 'percent', discountValue: '101' },
    'discountValue',
    '0 to 100',
  ],
  [
    { discountType: 'fixed', discountValue: '' },
    'discountValue',
    'Enter the discount',
  ],
  [
    { discountType: 'fixed', discountValue: '3', quantity: '0.5' },
    'discountValue',
    '€2.50',
  ],
  [{ name: 'x'.repeat(121) }, 'name', 'at most 120 characters'],
  [{ notes: 'x'.repeat(1001) }, 'notes', 'at most 1000 characters'],
])('case %# is refused beside its field', (values, field, expectedText) => {
  expect(parseForm(values).error.issues).toMatchObject([
    { path: [field], message: expect.stringContaining(expectedText) },
  ]);
});

test.each([
  { decimalDelimiter: ',' },
  { decimalDelimiter: '.' },
  { decimalDelimiter: ',', fractionDigits: 0 },
])('an unchanged form keeps the stored values with %j', formatChanges => {
  for (const unitPriceMinor of [150000, 150050]) {
    const draft = createItemDraft({
      unitPriceMinor,
      quantity: 1.125,
      discountType: 'fixed',
      discountValue: '0.01',
    });
    const values = toItemFormValues(draft, { ...EURO, ...formatChanges });
    expect(draft).toMatchObject(parseForm(values, formatChanges).data);
  }
});
