import {
  DEFAULT_PRICING,
  stepQuantity,
} from '../../../src/modules/checkout/itemPricing';
import { sumLines } from '../../../src/modules/checkout/lineSums';
import {
  deriveUnitPrice,
  getNextOfferQuantity,
} from '../../../src/modules/checkout/offers';
import { previewLine } from '../../../src/modules/checkout/previewLine';
import { calculateComparisonPrice } from '../../../src/modules/checkout/units';
import { calculateBasket } from './baskets';

const THREE_FOR_FIVE = { type: 'multiBuy', count: 3, totalMinor: 500 };
const ONE_FREE = { type: 'buyGet', buyCount: 1, getCount: 1, percent: '100' };
const TIERS = {
  type: 'quantityTier',
  tiers: [
    { minQuantity: 12, unitPriceMinor: 150 },
    { minQuantity: 3, unitPriceMinor: 180 },
  ],
};

const createLine = (unitPriceMinor, quantity, fields) => ({
  unitPriceMinor,
  quantity,
  ...fields,
});
const createGroup = (offer, ...lines) =>
  lines.map(([priceMinor, quantity]) =>
    createLine(priceMinor, quantity, { offer, offerGroup: 'a' }),
  );
const percentOff = discountValue => ({
  discountType: 'percent',
  discountValue,
});
const amountOff = discountValue => ({ discountType: 'fixed', discountValue });

test.each([
  [890, 0.175, {}, 156],
  [201, 0.5, {}, 101],
  [129, 2.5, { saleUnit: '100g' }, 323],
  [1000, 3, percentOff('10'), 2700],
  [101, 0.5, percentOff('50'), 25],
  [499, 24, amountOff('0.20'), 11956],
  [189, 1, { offer: THREE_FOR_FIVE }, 189],
  [189, 2, { offer: THREE_FOR_FIVE }, 378],
  [189, 4, { offer: THREE_FOR_FIVE }, 689],
  [189, 6, { offer: THREE_FOR_FIVE }, 1000],
  [189, 9998, { offer: THREE_FOR_FIVE }, 1666378],
  [100, 3, { offer: THREE_FOR_FIVE }, 300],
  [200, 3.5, { offer: THREE_FOR_FIVE }, 700],
  [200, 3.333, { offer: TIERS, saleUnit: 'kg' }, 600],
  [200, 12, { offer: TIERS }, 1800],
  [400, 2, { offer: ONE_FREE, ...amountOff('6.00') }, 0],
])('%d × %d with %j costs %d', (priceMinor, quantity, fields, expected) => {
  const lines = [createLine(priceMinor, quantity, fields)];
  expect(calculateBasket({ lines }).netMinor).toEqual([expected]);
});

test.each([
  [
    'gives a tie to the older line',
    createGroup(THREE_FOR_FIVE, [200, 1], [200, 1], [200, 1]),
    [166, 167, 167],
  ],
  [
    'fills sets with the dearest units',
    createGroup(ONE_FREE, [100, 1], [500, 1], [400, 1]),
    [60, 300, 240],
  ],
  [
    'reaches a tier together without raising a price',
    createGroup(TIERS, [250, 2], [120, 1]),
    [360, 120],
  ],
  [
    'adds weights exactly',
    createGroup(TIERS, [200, 0.7], [200, 1.4], [200, 0.9]),
    [126, 252, 162],
  ],
  [
    'excludes a line with another offer',
    [
      ...createGroup(THREE_FOR_FIVE, [200, 2]),
      ...createGroup(ONE_FREE, [200, 1]),
    ],
    [400, 200],
  ],
])('a group %s', (_, lines, expected) => {
  expect(calculateBasket({ lines }).netMinor).toEqual(expected);
});

test('amounts are whole with cents off', () => {
  const lines = [
    createLine(49800, 1, percentOff('20')),
    createLine(19800, 2.37),
  ];
  expect(calculateBasket({ lines, fractionDigits: 0 })).toMatchObject({
    totalMinor: 86700,
    savedMinor: 10000,
  });
});

test('a deposit is neither discounted nor taxed', () => {
  const totals = calculateBasket({
    lines: [createLine(100, 6, { depositMinor: 25, taxRateIndex: 0 })],
    taxRates: ['10'],
    adjustments: [{ type: 'percentCoupon', percent: '50' }],
  });
  expect(totals).toMatchObject({
    taxes: [{ rate: '10', baseMinor: 300, taxMinor: 30 }],
    totalMinor: 480,
    savedMinor: 300,
  });
});

describe('savedMinor', () => {
  test.each([
    ['an offer', [createLine(189, 4, { offer: THREE_FOR_FIVE })], 67],
    [
      'a reference price and a discount',
      [createLine(300, 2, { referencePriceMinor: 450, ...percentOff('50') })],
      600,
    ],
    [
      'no lower reference price',
      [createLine(300, 1, { referencePriceMinor: 250 })],
      0,
    ],
    ['no rounding cent', [createLine(167, 6, { offer: THREE_FOR_FIVE })], 0],
    [
      'no rounding cent in a group',
      createGroup(THREE_FOR_FIVE, [167, 2], [167, 1]),
      0,
    ],
    [
      'the exact difference from a reference price',
      [createLine(167, 3, { offer: THREE_FOR_FIVE, referencePriceMinor: 200 })],
      100,
    ],
    ['a discount of one cent', [createLine(167, 3, amountOff('0.01'))], 1],
  ])('counts %s', (_, lines, expected) => {
    expect(calculateBasket({ lines }).savedMinor).toBe(expected);
  });

  test.each([
    [{ amountMinor: 175, isBottleReturn: true }, 1025, 0],
    [{ amountMinor: 500 }, 700, 500],
    [{ amountMinor: 5000 }, 0, 1200],
  ])(
    'on 12.00 the voucher %j leaves %d and saves %d',
    (voucher, totalMinor, savedMinor) => {
      const adjustments = [{ type: 'voucher', ...voucher }];
      expect(
        calculateBasket({ lines: [createLine(1200, 1)], adjustments }),
      ).toMatchObject({ totalMinor, savedMinor });
    },
  );
});

test('a weighed line counts as one unit', () => {
  const lines = [
    createLine(100, 2),
    createLine(100, 3, { saleUnit: 'kg' }),
    createLine(100, 2.5),
  ];
  expect(sumLines(calculateBasket({ lines }).pricedLines).unitCount).toBe(4);
});

test('previewLine keeps amounts that were stored with cents on', () => {
  const items = calculateBasket({
    lines: [createLine(149, 1, { id: 'stored' })],
  }).pricedLines;
  const basket = { trip: { taxRates: [], adjustments: [] }, items };
  const pricing = { ...DEFAULT_PRICING, unitPriceMinor: 300 };
  expect(previewLine(basket, pricing, 0).tripTotalMinor).toBe(449);
});

test('a derived unit price is rounded up to the step', () => {
  expect(deriveUnitPrice({ count: 3, totalMinor: 100 }, 2)).toBe(34);
  expect(deriveUnitPrice({ count: 3, totalMinor: 100000 }, 0)).toBe(33400);
});

test.each([
  [THREE_FOR_FIVE, 2, 3],
  [THREE_FOR_FIVE, 3, null],
  [ONE_FREE, 3, 4],
  [TIERS, 3, 12],
  [TIERS, 12, null],
])('the next quantity of %j after %d is %s', (offer, quantity, expected) => {
  expect(getNextOfferQuantity(offer, quantity)).toBe(expected);
});

test.each([
  [
    'each',
    { amount: 500, unit: 'g' },
    'kg',
    { unitPriceMinor: 1598, saleUnit: 'kg' },
  ],
  [
    'each',
    { amount: 750, unit: 'ml' },
    'kg',
    { unitPriceMinor: 1065, saleUnit: 'l' },
  ],
  [
    'each',
    { amount: 12, unit: 'count' },
    'kg',
    { unitPriceMinor: 67, saleUnit: 'each' },
  ],
  ['oz', null, 'lb', { unitPriceMinor: 12784, saleUnit: 'lb' }],
  ['each', null, 'kg', null],
])(
  '7.99 per %s in a pack of %j compares by %s as %j',
  (saleUnit, packageSize, massUnit, expected) => {
    expect(
      calculateComparisonPrice(
        { unitPriceMinor: 799, saleUnit, packageSize },
        massUnit,
        2,
      ),
    ).toEqual(expected);
  },
);

test.each([
  [1.1, -1, 0.1],
  [9998, 1, 9999],
  [1, -1, null],
  [9999, 1, null],
])('stepQuantity(%d, %d) is %s', (quantity, step, expected) => {
  expect(stepQuantity(quantity, step)).toBe(expected);
});
