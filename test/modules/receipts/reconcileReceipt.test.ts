import fc from 'fast-check';
import { sumLines } from '../../../src/modules/checkout/lineSums';
import { calculateLineTotals } from '../../../src/modules/checkout/lineTotals';
import { calculateTripTotals } from '../../../src/modules/checkout/tripTotals';
import {
  applyCorrection,
  createReview,
} from '../../../src/modules/receipts/corrections';
import { createAddition } from '../../../src/modules/receipts/createAddition';
import { listCharges } from '../../../src/modules/receipts/listCharges';
import { parseReceipt } from '../../../src/modules/receipts/parseReceipt';
import { reconcileReceipt } from '../../../src/modules/receipts/reconcileReceipt';
import { createItemDraft } from '../../../src/modules/trips/items';
import { generateReceipt } from './support/generateReceipt';

const THREE_FOR_FIVE = { type: 'multiBuy', count: 3, totalMinor: 500 };

/** Each item is [name, unitPriceMinor, other fields]; its id is its index. */
function createCharges(items, tripFields = {}) {
  const lines = calculateLineTotals(
    items.map(([name, unitPriceMinor, fields], index) => ({
      ...createItemDraft({ name, unitPriceMinor, ...fields }),
      id: String(index),
    })),
    2,
  );
  const pricing = { taxRates: [], adjustments: [], ...tripFields };
  const trip = {
    ...pricing,
    ...calculateTripTotals(sumLines(lines), pricing, 2),
  };
  return listCharges({ trip, items: lines });
}

/** Each line is [text, amountMinor, kind]. */
function createReading(rows) {
  const lines = rows.map(([text, amountMinor, kind]) => ({
    kind: kind ?? (amountMinor < 0 ? 'discount' : 'item'),
    text,
    amountMinor,
    quantity: null,
    isDoubtful: false,
  }));
  const totalMinor = lines.reduce((sum, line) => sum + line.amountMinor, 0);
  return { lines, totalMinor, isBalanced: true };
}

function listDifferences(reading, charges, overrides) {
  return reconcileReceipt(reading, charges, overrides)
    .filter(({ status }) => status !== 'matching')
    .map(
      ({
        status,
        charges: [charge],
        lines: [line],
        chargedMinor,
        expectedMinor,
      }) =>
        [
          status,
          charge?.name ?? charge?.id ?? line.text,
          chargedMinor - expectedMinor,
        ].join(' '),
    );
}

test.each([
  [
    'abbreviated names in another order',
    [
      ['Chopped tomatoes', 89],
      ['Whole milk 1 L', 119],
      ['Süßkartoffeln', 250],
    ],
    [
      ['SUESSKART.', 230],
      ['WHL MLK', 119],
      ['CHPD TOM 400G', 99],
    ],
    ['chargedLess Süßkartoffeln -20', 'chargedMore Chopped tomatoes 10'],
  ],
  [
    'a name without its spaces',
    [
      ['Peanut butter', 249],
      ['Jam', 199],
    ],
    [
      ['CREAMYPEANUTBUTTER', 279],
      ['PRESERVE', 199],
    ],
    ['chargedMore Peanut butter 30'],
  ],
  [
    'one of two similar products',
    [
      ['Yoghurt strawberry', 55],
      ['Yoghurt cherry', 55],
    ],
    [
      ['YOG CHERRY', 65],
      ['YOG STRAWB', 55],
    ],
    ['chargedMore Yoghurt cherry 10'],
  ],
  [
    'unnamed items',
    [
      [null, 199],
      [null, 350],
      [null, 89],
    ],
    [
      ['TEA', 89],
      ['HAM', 399],
      ['JAM', 199],
    ],
    ['chargedMore 1 49'],
  ],
  [
    'two unnamed items that could be either line',
    [
      [null, 200],
      [null, 210],
    ],
    [
      ['HAM', 220],
      ['JAM', 230],
    ],
    [
      'onlyOnReceipt HAM 220',
      'onlyOnReceipt JAM 230',
      'notOnReceipt 0 -200',
      'notOnReceipt 1 -210',
    ],
  ],
  [
    'unrelated leftovers',
    [['Milk', 100]],
    [['PAPER BAG', 110]],
    ['onlyOnReceipt PAPER BAG 110', 'notOnReceipt Milk -100'],
  ],
  [
    'different products that share a word',
    [['Organic carrots', 100]],
    [['ORGANIC HONEY', 450]],
    ['onlyOnReceipt ORGANIC HONEY 450', 'notOnReceipt Organic carrots -100'],
  ],
  [
    'names that were read one row off',
    [
      ['Milk', 100],
      ['Bread', 250],
      ['Rice', 175],
    ],
    [
      ['', 100],
      ['MILK', 250],
      ['BREAD', 175],
    ],
    [],
  ],
  [
    'an extra line at an overcharged item’s price',
    [['Milk', 100]],
    [
      ['CARRIER BAG', 100],
      ['MILK', 120],
    ],
    ['onlyOnReceipt CARRIER BAG 100', 'chargedMore Milk 20'],
  ],
  [
    'a heading that was read as the first name',
    [
      ['Milk', 100],
      ['Bread', 250],
    ],
    [
      ['GROCERY', 100],
      ['MILK', 250],
    ],
    [],
  ],
  [
    'an unnamed item at an overcharged line’s price',
    [
      [null, 199],
      ['Milk', 150],
    ],
    [
      ['MILK', 199],
      ['JAM', 199],
    ],
    ['chargedMore Milk 49'],
  ],
  [
    'one item on several lines',
    [
      ['Beans', 80, { quantity: 3 }],
      ['Tea', 160],
    ],
    [
      ['BEANS', 80],
      ['TEA', 160],
      ['BEANS', 80],
      ['BEANS', 80],
    ],
    [],
  ],
  [
    'several overcharged lines of one item',
    [['Beans', 80, { quantity: 2 }]],
    [
      ['BEANS', 90],
      ['BEANS', 90],
    ],
    ['chargedMore Beans 20'],
  ],
  [
    'one unit too many',
    [['Beans', 80, { quantity: 2 }]],
    [
      ['BEANS', 80],
      ['BEANS', 80],
      ['BEANS', 80],
    ],
    ['onlyOnReceipt BEANS 80'],
  ],
  [
    'several items on one line',
    [
      ['Beans', 80],
      ['Beans', 80],
      [null, 35],
      [null, 35],
    ],
    [
      ['BEANS', 160],
      ['ROLL', 70],
    ],
    [],
  ],
  [
    'an offer printed at the end',
    [
      ['Soup', 189, { quantity: 3, offer: THREE_FOR_FIVE }],
      ['Tea', 160],
    ],
    [
      ['SOUP', 189],
      ['SOUP', 189],
      ['SOUP', 189],
      ['TEA', 160],
      ['MULTIBUY', -67],
    ],
    [],
  ],
  [
    'an unnamed item’s offer printed at the end',
    [
      [null, 189, { quantity: 3, offer: THREE_FOR_FIVE }],
      [null, 160],
    ],
    [
      ['SOUP', 567],
      ['TEA', 160],
      ['MULTIBUY', -67],
    ],
    [],
  ],
  [
    'an offer that the till missed',
    [['Soup', 189, { quantity: 3, offer: THREE_FOR_FIVE }]],
    [['SOUP', 567]],
    ['chargedMore Soup 67'],
  ],
  [
    'a saving shared by an offer group',
    [
      ['Soup', 189, { quantity: 2, offer: THREE_FOR_FIVE, offerGroup: 'a' }],
      ['Stew', 209, { offer: THREE_FOR_FIVE, offerGroup: 'a' }],
      ['Tea', 160],
    ],
    [
      ['SOUP', 378],
      ['STEW', 209],
      ['ANY 3 FOR 5', -87],
      ['TEA', 160],
    ],
    [],
  ],
  [
    'card prices printed as one saving',
    [
      ['Ham', 200, { referencePriceMinor: 250 }],
      ['Jam', 100, { referencePriceMinor: 130 }],
    ],
    [
      ['HAM', 250],
      ['JAM', 130],
      ['SAVINGS', -80],
    ],
    [],
  ],
  [
    'a saving that may hide in a larger discount',
    [
      ['Ham', 200, { referencePriceMinor: 250 }],
      ['Jam', 130],
    ],
    [
      ['HAM', 250],
      ['JAM', 130],
      ['SAVINGS', -80],
    ],
    ['unconfirmed Ham 50', 'onlyOnReceipt SAVINGS -80'],
  ],
  [
    'an unexpected discount',
    [
      ['Ham', 250],
      ['Jam', 130],
    ],
    [
      ['HAM', 250],
      ['PROMO', -40],
      ['JAM', 130],
    ],
    ['chargedLess Ham -40'],
  ],
  [
    'a void',
    [['Jam', 130]],
    [
      ['HAM', 250],
      ['JAM', 130],
      ['HAM', -250],
    ],
    [],
  ],
  [
    'deposits on their own lines',
    [
      ['Water', 89, { quantity: 6, depositMinor: 25 }],
      ['Cola', 119, { depositMinor: 25 }],
    ],
    [
      ['WATER', 534],
      ['COLA', 119],
      ['PFAND', 175, 'deposit'],
    ],
    [],
  ],
  [
    'a deposit inside its item’s line',
    [['Wine', 1975, { depositMinor: 20 }]],
    [['WINE', 1995]],
    [],
  ],
  [
    'an item without a price',
    [['Melon', undefined]],
    [['MELON', 299]],
    ['unconfirmed Melon 299'],
  ],
  [
    'reduced tags with one discount at the end',
    [
      ['Ham', 200],
      ['Jam', 150],
      ['Tea', 300],
    ],
    [
      ['HAM', 260],
      ['JAM', 190],
      ['TEA', 325],
      ['PROMOTIONS', -100],
    ],
    ['chargedMore Tea 25'],
  ],
  [
    'reduced tags with one discount below the second',
    [
      ['Ham', 240],
      ['Jam', 110],
      ['Tea', 300],
    ],
    [
      ['HAM', 260],
      ['JAM', 190],
      ['MIX AND MATCH', -100],
      ['TEA', 300],
    ],
    [],
  ],
  [
    'two equal lines of which one has a discount',
    [
      ['Bread', 145],
      ['Bread', 36],
      ['Tea', 300],
    ],
    [
      ['BREAD', 145],
      ['SECOND -70%', -102],
      ['BREAD', 145],
      ['TEA', 300],
    ],
    ['chargedMore Bread 7'],
  ],
])('reconciles %s', (_name, items, lines, expected) => {
  expect(listDifferences(createReading(lines), createCharges(items))).toEqual(
    expected,
  );
});

test('pairs tax, fees, coupons and vouchers', () => {
  const charges = createCharges([['Pan', 2000, { taxRateIndex: 0 }]], {
    taxRates: ['10'],
    adjustments: [
      { type: 'percentCoupon', percent: '10' },
      { type: 'fee', amountMinor: 10 },
      { type: 'voucher', amountMinor: 175, isBottleReturn: true },
    ],
  });
  const reading = createReading([
    ['PAN', 2000],
    ['BAG', 10],
    ['BOTTLES', -175, 'deposit'],
    ['10% OFF', -200],
    ['GST', 90, 'tax'],
    ['PST', 90, 'tax'],
  ]);
  expect(listDifferences(reading, charges)).toEqual([]);
});

describe('doubt and corrections', () => {
  const charges = createCharges([
    ['Milk', 100],
    ['Bread', 250],
  ]);
  const correctReading = (reading, correction) => {
    const review = applyCorrection(createReview(reading), correction);
    return listDifferences(review.reading, charges, review.overrides);
  };

  test('an unbalanced reading claims nothing until its amount is corrected', () => {
    const reading = {
      ...createReading([
        ['MILK', 700],
        ['BREAD', 270],
      ]),
      totalMinor: 370,
      isBalanced: false,
    };
    expect(listDifferences(reading, charges)).toEqual([
      'unconfirmed Milk 600',
      'unconfirmed Bread 20',
    ]);
    expect(
      correctReading(reading, {
        type: 'lineAmount',
        lineIndex: 0,
        amountMinor: 100,
      }),
    ).toEqual(['chargedMore Bread 20']);
  });

  test('a typed line completes a reading', () => {
    const reading = {
      ...createReading([['BREAD', 270]]),
      totalMinor: 370,
      isBalanced: false,
    };
    expect(
      correctReading(reading, {
        type: 'unreadLine',
        charge: charges[0],
        text: 'Milk',
        amountMinor: 100,
      }),
    ).toEqual(['chargedMore Bread 20']);
  });

  test('a doubtful line is never an overcharge', () => {
    const reading = createReading([
      ['MILK', 100],
      ['BREAD', 270],
    ]);
    reading.lines[1].isDoubtful = true;
    expect(listDifferences(reading, charges)).toEqual(['unconfirmed Bread 20']);
  });

  test.each([
    ['1', 1, ['chargedMore Bread 20']],
    [
      null,
      0,
      [
        'onlyOnReceipt MILK 100',
        'onlyOnReceipt TOASTIE 270',
        'notOnReceipt Milk -100',
        'notOnReceipt Bread -250',
      ],
    ],
  ])(
    'pairs charge %j with line %d on request',
    (chargeId, lineIndex, expected) => {
      const reading = createReading([
        ['MILK', 100],
        ['TOASTIE', 270],
      ]);
      expect(
        correctReading(reading, {
          type: 'pairing',
          lineIndexes: [lineIndex],
          chargeId,
        }),
      ).toEqual(expected);
    },
  );
});

test.each([
  [
    ['GIFT CARD 6088 3512 0042 1177', 2500],
    { item: { name: 'GIFT CARD', quantity: 1, unitPriceMinor: 2500 } },
  ],
  [['BAG FEE', 10, 'fee'], { adjustment: { type: 'fee', amountMinor: 10 } }],
  [['COUPON', -50], { adjustment: { type: 'voucher', amountMinor: 50 } }],
  [['TAX', 50, 'tax'], null],
])('adds %j to the trip as %j', (line, expected) => {
  expect(
    createAddition(reconcileReceipt(createReading([line]), [])[0]),
  ).toEqual(expected);
});

test('every line and charge occurs in exactly one comparison', () => {
  const name = fc.constantFrom('Ham', 'Jam', 'Tea bags', null);
  const amount = fc.constantFrom(50, 100, 150, 200);
  const fields = fc.constantFrom(
    {},
    { quantity: 2 },
    { depositMinor: 50 },
    { quantity: 3, offer: THREE_FOR_FIVE, offerGroup: 'a' },
  );
  const line = fc.tuple(
    name.map(String),
    fc.constantFrom(-100, -50, 50, 100, 200, 600),
  );
  fc.assert(
    fc.property(
      fc.array(fc.tuple(name, amount, fields)),
      fc.array(line),
      (items, lines) => {
        const charges = createCharges(items);
        const comparisons = reconcileReceipt(createReading(lines), charges);
        const listIds = parts =>
          parts.map(part => part.id ?? part.index).sort();
        expect(
          listIds(comparisons.flatMap(comparison => comparison.charges)),
        ).toEqual(listIds(charges));
        expect(
          listIds(comparisons.flatMap(comparison => comparison.lines)),
        ).toEqual([...lines.keys()].sort());
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('names the one overcharge among 500 lines', () => {
  const { lines, syntax, charges } = generateReceipt(5, 500);
  charges[321].amountMinor -= 7;
  expect(
    listDifferences(parseReceipt([lines], syntax), [...charges].reverse()),
  ).toEqual([`chargedMore ${charges[321].name} 7`]);
});
