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

const createOffer = (type, fields) => ({
  ...VALID_VALUES.offer,
  type,
  ...fields,
});
const THREE_FOR_FIVE = createOffer('multiBuy', { count: '3', totalMinor: '5' });

function parseForm(values, formatChanges = {}) {
  const { formSchema } = createItemFormSchemas({
    format: { ...EURO, ...formatChanges },
    saleUnit: values.saleUnit ?? 'each',
    isPriceOptional: values.offer?.type === 'multiBuy',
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
  [{ discount: { type: 'fixed', value: '€5' } }, {}, { discountValue: '5.00' }],
  [
    { discount: { type: 'percent', value: '12,5 %' } },
    {},
    { discountValue: '12.5' },
  ],
  [{ discount: { type: 'none', value: 'abc' } }, {}, { discountValue: '0' }],
  [{ name: '  ', notes: ' Ripe ' }, {}, { name: null, notes: 'Ripe' }],
  [{ name: '🍎'.repeat(120) }, {}, { name: '🍎'.repeat(120) }],
  [{ saleUnit: '100g', quantity: '250' }, {}, { quantity: 2.5 }],
  [{ saleUnit: 'kg', quantity: '500 g' }, {}, { quantity: 0.5 }],
  [{ quantity: '½' }, {}, { quantity: 0.5 }],
  [{ deposit: '0,25' }, {}, { depositMinor: 25 }],
  [{ deposit: '' }, {}, { depositMinor: 0 }],
  [{ offer: createOffer('none', { count: 'abc' }) }, {}, { offer: null }],
  [
    { unitPrice: '', offer: THREE_FOR_FIVE },
    {},
    { unitPriceMinor: 167, needsPrice: false },
  ],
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
    { discount: { type: 'percent', value: '101' } },
    'discount.value',
    '0 to 100',
  ],
  [
    { discount: { type: 'fixed', value: '' } },
    'discount.value',
    'Enter the discount',
  ],
  [
    { discount: { type: 'fixed', value: '3' }, quantity: '0.5' },
    'discount.value',
    '€2.50',
  ],
  [{ name: 'x'.repeat(121) }, 'name', 'at most 120 characters'],
  [{ notes: 'x'.repeat(1001) }, 'notes', 'at most 1000 characters'],
  [{ saleUnit: 'kg', quantity: '' }, 'quantity', 'Enter the weight'],
  [{ saleUnit: '100g', quantity: '0.250' }, 'quantity', 'in grams'],
  [{ quantity: '500 g' }, 'quantity', 'unit does not match'],
  [{ quantity: '2.5', offer: THREE_FOR_FIVE }, 'quantity', 'whole items'],
  [{ saleUnit: 'kg', offer: createOffer('buyGet') }, 'quantity', 'whole items'],
  [{ offer: { ...THREE_FOR_FIVE, count: '0' } }, 'offer.count', 'whole number'],
  [
    { offer: { ...THREE_FOR_FIVE, totalMinor: '0' } },
    'offer.totalMinor',
    'greater than 0',
  ],
  [
    { offer: createOffer('buyGet', { percent: '120' }) },
    'offer.percent',
    '0 to 100',
  ],
  [
    {
      offer: createOffer('quantityTier', {
        tiers: [{ minQuantity: '1.5', unitPriceMinor: '4' }],
      }),
    },
    'offer.tiers.0.minQuantity',
    'whole number',
  ],
  [{ deposit: '-1' }, 'deposit', 'negative'],
])('case %# is refused beside its field', (values, field, expectedText) => {
  expect(parseForm(values).error.issues).toMatchObject([
    {
      path: field.split('.').map(key => (key === '0' ? 0 : key)),
      message: expect.stringContaining(expectedText),
    },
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

test.each([
  {
    offer: { type: 'multiBuy', count: 3, totalMinor: 500 },
    offerGroup: 'a',
    depositMinor: 25,
  },
  {
    offer: { type: 'buyGet', buyCount: 2, getCount: 1, percent: '12.5' },
    taxRateIndex: 1,
  },
  {
    saleUnit: '100g',
    quantity: 12.345,
    offer: {
      type: 'quantityTier',
      tiers: [{ minQuantity: 5, unitPriceMinor: 99 }],
    },
  },
  { referencePriceMinor: 250, packageSize: { amount: 400, unit: 'g' } },
])('an unchanged form keeps %j', fields => {
  const draft = createItemDraft({ unitPriceMinor: 189, ...fields });
  expect(parseForm(toItemFormValues(draft, EURO)).data).toMatchObject(fields);
});
