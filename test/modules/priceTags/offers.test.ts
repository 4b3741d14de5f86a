import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DEFAULT_PRICING } from '../../../src/modules/checkout/itemPricing';
import { calculateSingleLine } from '../../../src/modules/checkout/lineTotals';
import { parsePriceTag } from '../../../src/modules/priceTags/parsePriceTag';
import { createTagPricing } from '../../../src/modules/priceTags/tagPricing';
import { createLine, readTag, stackLines } from './tagLines';

const SYMBOLS = {
  US: '$',
  CA: '$',
  AU: '$',
  MX: '$',
  AR: '$',
  GB: '£',
  BR: 'R$',
  CH: 'CHF',
  TR: '₺',
  TN: 'DT',
  KW: 'KD',
};
const DECIMAL_POINT_REGIONS = ['US', 'CA', 'AU', 'MX', 'GB', 'IE', 'CH', 'KW'];

const WORDINGS = readFileSync(join(__dirname, 'offerWordings.txt'), 'utf8')
  .split(/\r?\n/)
  .filter(row => /^[A-Z]/.test(row))
  .map(row => row.split(' ; '));

const TERM_PARSERS = {
  m: ([[count, totalMinor]]) => ({
    unitPriceMinor: Math.ceil(totalMinor / count),
    offer: { type: 'multiBuy', count, totalMinor },
  }),
  b: ([[buyCount, getCount, percent]]) => ({
    offer: { type: 'buyGet', buyCount, getCount, percent: String(percent) },
  }),
  t: tiers => ({
    offer: {
      type: 'quantityTier',
      tiers: tiers.map(([minQuantity, unitPriceMinor]) => ({
        minQuantity,
        unitPriceMinor,
      })),
    },
  }),
  d: ([[depositMinor]]) => ({ depositMinor }),
};

function parsePricing(text) {
  const terms = text.split(' ').map(term => {
    const values = term
      .slice(1)
      .split(',')
      .map(part => part.split(':').map(Number));
    return TERM_PARSERS[term[0]]?.(values) ?? { unitPriceMinor: Number(term) };
  });
  return Object.assign({}, DEFAULT_PRICING, ...terms.reverse());
}

function listTotals(pricing) {
  return [1, 2, 3, 4, 5, 6, 10].map(quantity => {
    const line = calculateSingleLine({ ...pricing, quantity }, 2);
    return line.netMinor + line.depositTotalMinor;
  });
}

function readPricing(currency, layout, index = 0) {
  const reading = readTag(currency, layout);
  return createTagPricing(reading, reading.candidates[index]);
}

test.each(WORDINGS)('%s: %s costs %s', (region, layout, expectedPricing) => {
  const syntax = {
    currencySymbol: SYMBOLS[region] ?? '€',
    decimalDelimiter: DECIMAL_POINT_REGIONS.includes(region) ? '.' : ',',
    fractionDigits: 2,
    region,
  };
  const lines = stackLines(`Brand name | ${layout}`);
  const linesWithoutFrames = lines.map(({ text, height }) => ({
    text: text.toUpperCase(),
    height,
  }));
  for (const variant of [lines, linesWithoutFrames]) {
    const reading = parsePriceTag(variant, { syntax });
    expect(
      listTotals(createTagPricing(reading, reading.candidates[0])),
    ).toEqual(listTotals(parsePricing(expectedPricing)));
  }
});

describe('chips', () => {
  test('a multi-buy beside a single price is only its offer', () => {
    expect(readTag('£', '2 for £3@60 | £1.75 each').candidates).toMatchObject([
      {
        amountMinor: 175,
        quantity: 1,
        label: null,
        offer: { type: 'multiBuy', count: 2, totalMinor: 300 },
      },
    ]);
  });

  test('a lone multi-buy starts at its count', () => {
    expect(readPricing('$', '3/$5@60')).toMatchObject({
      unitPriceMinor: 167,
      quantity: 3,
    });
  });

  test('a multi-buy for card holders is a chip of its own', () => {
    const layout = 'Any 3 for £5@60 | Clubcard Price | Houmous | £2.10@40';
    expect(readTag('£', layout).candidates).toMatchObject([
      { amountMinor: 210, label: 'regular', offer: null },
      {
        label: 'loyalty',
        unitPriceMinor: 210,
        quantity: 3,
        offer: { totalMinor: 500 },
      },
    ]);
  });

  test('the lower price is the tier, wherever its caption stands', () => {
    const lines = [
      createLine('R$ 7,99', 40),
      createLine('A partir de 3', 30, 0, 44),
      createLine('7,39', 50, 260, 80),
    ];
    expect(readTag('R$', lines).candidates).toMatchObject([
      { amountMinor: 799, label: 'regular' },
      { amountMinor: 739, label: 'quantityTier', offer: null },
    ]);
  });

  test('a caption between two prices describes the lower one', () => {
    const lines = [
      createLine('€2.79 each', 22, 16, 52),
      createLine('From 3 units', 17, 16, 94),
      createLine('€2.49', 46, 126, 114),
    ];
    expect(readPricing('€', lines)).toMatchObject({
      unitPriceMinor: 279,
      offer: { tiers: [{ minQuantity: 3, unitPriceMinor: 249 }] },
    });
  });

  test('a meal-deal price is never preselected', () => {
    expect(
      readTag('£', '£3.85@70 | Meal deal | Wrap | £2.75@40').candidates,
    ).toMatchObject([
      { amountMinor: 275 },
      { amountMinor: 385, label: 'mealDeal' },
    ]);
    expect(readTag('£', 'Wrap | £3.85 Meal deal@60').candidates).toEqual([]);
  });
});

test.each(['3 for 2', '2 for £3', '+ 25p deposit'])(
  '"%s" on a neighbouring tag does not apply',
  text => {
    const lines = [createLine('£1.99', 60), createLine(text, 30, 600)];
    expect(readPricing('£', lines)).toMatchObject({
      unitPriceMinor: 199,
      offer: null,
      depositMinor: 0,
    });
  },
);

test('a promotion is read across the lines of another column', () => {
  const lines = [
    createLine('BUY 1', 30),
    createLine('Toasted oat cereal', 20, 150),
    createLine('$4.99', 60, 150, 24),
    createLine('GET 1 FREE', 30, 0, 34),
  ];
  expect(readPricing('$', lines).offer).toMatchObject({
    buyCount: 1,
    getCount: 1,
  });
});

describe('reference price', () => {
  test.each([
    ['Was £3.99 | £2.99@60', 0, 399],
    ['£3.99 | -£1.00 | £2.99@60', 0, 399],
    ['-25% | £3.99 | £2.99@60', 0, 399],
    ['£2.99@60 | Clubcard Price | Tea | £3.99@30', 1, 399],
    ['£2.99@60 | Clubcard Price | Tea | £3.99@30', 0, null],
    ['Was £1.99 | £2.99@60', 0, null],
    ['£3.99 | £2.99@60', 0, null],
  ])('%s, chip %i', (layout, index, expectedMinor) => {
    expect(readPricing('£', layout, index).referencePriceMinor).toBe(
      expectedMinor,
    );
  });
});

describe('loose goods', () => {
  test('the regular price per weight leads the card price', () => {
    expect(
      readTag('$', '$1.99/lb@60 | with card | Reg. $2.99/lb | $4.39/kg'),
    ).toMatchObject({
      saleUnit: 'lb',
      candidates: [
        { amountMinor: 299, label: 'regular' },
        { amountMinor: 199, label: 'loyalty' },
      ],
    });
  });

  test('take no offer on whole units', () => {
    expect(
      readPricing('$', 'Ham | 2 FOR | $5.99/lb@60 | Buy 1 get 1 free'),
    ).toMatchObject({ saleUnit: 'lb', quantity: 1, offer: null });
  });

  test('a price per 100 ml is sold by the litre', () => {
    expect(readPricing('€', 'Olive oil | 1,29 €/100 ml@60')).toMatchObject({
      saleUnit: 'l',
      unitPriceMinor: 1290,
    });
  });
});

test('a yen price with tax is charged in whole yen', () => {
  expect(readPricing('¥', '¥168@60 | (税込 ¥181.44)@40').unitPriceMinor).toBe(
    18100,
  );
});

test('offers and deposits are whole in a currency without cents', () => {
  const layout = '¥168@60 | 3 for ¥430.92@40 | deposit ¥10.80';
  expect(readPricing('¥', layout)).toMatchObject({
    offer: { totalMinor: 43100 },
    depositMinor: 1100,
  });
});
