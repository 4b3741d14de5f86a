import fc from 'fast-check';
import { deskewLines } from '../../../src/modules/receipts/layout/deskew';
import { parseReceipt } from '../../../src/modules/receipts/parseReceipt';
import { ENGLISH_RECEIPTS } from './support/englishReceipts';
import { EUROPEAN_RECEIPTS } from './support/europeanReceipts';
import { generateReceipt } from './support/generateReceipt';
import { photographRows } from './support/photographRows';
import { createReceipt, DOLLARS, EUROS } from './support/receiptText';

function summarizeReading({ lines, totalMinor, isBalanced }) {
  const listAmounts = isTax =>
    lines
      .filter(line => (line.kind === 'tax') === isTax)
      .map(line => line.amountMinor);
  const taxMinor = listAmounts(true).reduce((sum, amount) => sum + amount, 0);
  return { amountsMinor: listAmounts(false), taxMinor, totalMinor, isBalanced };
}

function expectBalanced({ expected, syntax }, sections) {
  expect(summarizeReading(parseReceipt(sections, syntax))).toEqual({
    ...expected,
    isBalanced: true,
  });
}

function parseText(text, syntax = DOLLARS) {
  return parseReceipt([photographRows(createReceipt(text).rows)], syntax);
}

describe.each(Object.entries({ ...ENGLISH_RECEIPTS, ...EUROPEAN_RECEIPTS }))(
  '%s',
  (_name, receipt) => {
    test.each([
      ['flat', {}],
      [
        'skewed and curled up',
        { skewDegrees: 7, curlRows: -0.9, hasNoise: true },
      ],
      [
        'skewed and curled down',
        { seed: 2, skewDegrees: -4, curlRows: 0.9, hasNoise: true },
      ],
      [
        'without corner points',
        { seed: 3, skewDegrees: 3, hasNoise: true, hasCornerPoints: false },
      ],
      ['upside down', { skewDegrees: 178 }],
    ])('balances when %s', (_photo, options) => {
      expectBalanced(receipt, [photographRows(receipt.rows, options)]);
    });
  },
);

describe('geometry', () => {
  test.each([90, -90])(
    'reads a photo turned by %d° whose corners start at the top left of the image',
    skewDegrees => {
      const receipt = generateReceipt(1, 12);
      const startIndex = skewDegrees > 0 ? 3 : 1;
      const lines = photographRows(receipt.rows, { skewDegrees }).map(line => ({
        ...line,
        cornerPoints: [0, 1, 2, 3].map(
          index => line.cornerPoints[(startIndex + index) % 4],
        ),
      }));
      expectBalanced(receipt, [lines]);
    },
  );

  test('takes lines without geometry as rows', () => {
    const receipt = generateReceipt(2, 12);
    expectBalanced(receipt, [receipt.rows.map(text => ({ text, height: 20 }))]);
  });

  test.each([-1.2, 1.2])(
    'keeps each name with its amount when curl moves it by %d rows',
    curlRows => {
      const { rows, syntax, charges } = generateReceipt(3, 40);
      const { lines } = parseReceipt(
        [photographRows(rows, { curlRows })],
        syntax,
      );
      expect(
        lines
          .filter(line => line.kind === 'item')
          .map(line => [line.text, line.amountMinor]),
      ).toEqual(
        charges.map(charge => [
          charge.name,
          charge.amountMinor + charge.savedMinor,
        ]),
      );
    },
  );
});

describe('lines', () => {
  test.each([
    ['BEANS|3.98\n 2 @ 1.99', 'BEANS', 2],
    [' 2 x 1.99\nBEANS|3.98', 'BEANS', 2],
    ['BEANS 004900012345 F\n 2.00 lb @ 1.99 /lb|3.98', 'BEANS', 2],
    ['BEANS  1.99 x 2|3.98', 'BEANS', 2],
    ['BEANS  2*1.993.98', 'BEANS', 2],
    ['2 BEANS|3.98', 'BEANS', 2],
    ['BEANS\n 0.500 kg x 7.96|3.98', 'BEANS', 0.5],
    ['BEANS\n 2.29 ea or 2/3.98\n 2 @ 1.99|3.98', 'BEANS', 2],
    ['2x 1.99 BEANS|3.98', 'BEANS', 2],
    ['E  96716 BEANS|3.98', 'BEANS', null],
    ['BEANS\nWAS 4.98 YOU SAVED 1.00|3.98', 'BEANS', null],
    ['EGG CUSTARD|3.98', 'EGG CUSTARD', null],
    ['COLA 1.25L|3.98', 'COLA 1.25L', null],
  ])('reads the name and quantity of %j', (rows, text, quantity) => {
    const { lines } = parseText(`MILK|1.00\n${rows}\nRICE|2.00\nTOTAL|6.98`);
    expect(lines[1]).toMatchObject({
      kind: 'item',
      text,
      quantity,
      amountMinor: 398,
    });
  });

  test.each([
    [',70 E', 70],
    ['14,94A', 1494],
    ['1, 15 C', 115],
    ['1..99', 199],
    ['1O,5O', 1050],
    ['2,49 1', 249],
    ['2 49', 249],
    ['O,551', 55],
    ['3,4911', 349],
    ['-f0.50', -50],
    ['-S0.50', -50],
    ['-R0.50', -50],
    ['.3.49', 349],
    ['3.49 GPMRJ', 349],
    ['~0.50', -50],
    ['0.50-1', -50],
    ['0,50-', -50],
    ['-€0,50', -50],
    ['(0,50)', -50],
  ])('reads %j as %d', (text, amountMinor) => {
    const total = ((2000 + amountMinor) / 100).toFixed(2);
    const reading = parseText(
      `KAFFEE|20,00\nPOSITION|${text}\nSUMME|${total}`,
      EUROS,
    );
    expect(summarizeReading(reading)).toMatchObject({
      amountsMinor: [2000, amountMinor],
      isBalanced: true,
    });
  });

  test('reads names that are printed below their amounts', () => {
    const { lines } = parseText(
      'TAX INVOICE\n1007  2  5.00|10.00\nSPRAY OIL\n2210  1  2.30|2.30\nTAPE\nTOTAL|12.30',
    );
    expect(lines.map(line => line.text)).toEqual(['SPRAY OIL', 'TAPE']);
  });

  test('ignores a column of tax flags that is read as one word', () => {
    const names = ['MILK', 'RICE', 'BREAD', 'BEANS'];
    const { rows } = createReceipt(
      `${names.map(name => `${name}|1.10\n`).join('')}TOTAL|4.40`,
    );
    const cornerPoints = [
      [20, 0],
      [45, 0],
      [45, 117],
      [20, 117],
    ].map(([x, y]) => ({ x, y }));
    const [fragments] = deskewLines([
      ...photographRows(rows),
      { text: '2221', height: 117, cornerPoints },
    ]);
    expect(fragments.map(fragment => fragment.text)).toEqual(
      photographRows(rows).map(line => line.text),
    );
  });

  test('keeps an item that costs as much as those above it, without a balance', () => {
    const reading = parseText(
      'BALL|1.97\nROPE|1.97\nTREATS|3.94\nLIMES|1.76\nTOTAL|14.60',
    );
    expect(summarizeReading(reading).amountsMinor).toEqual([
      197, 197, 394, 176,
    ]);
  });

  test.each([
    'SALES TAX A=7.00%',
    'TAX A',
    'Sales Iax',
    'SaiesTax',
    'Totai G5T',
    '7%ST',
    'MN TX 7.0000 on',
  ])('reads %j as added tax', label => {
    const reading = parseText(
      `MILK|1.29\nRICE|2.35\nSUBTOTAL|3.64\n${label}|0.25\nTOTAL|3.89`,
    );
    expect(summarizeReading(reading)).toMatchObject({
      taxMinor: 25,
      isBalanced: true,
    });
  });

  test('names the kind of each line', () => {
    const { lines } = parseText(
      'WATER|5.00\nDEPOSIT|0.30\nCOUPON|0.50\nBAG FEE|0.10\nSUBTOTAL|4.90\nTAX|0.33\nROUNDING|0.02\nTOTAL|5.25',
    );
    expect(lines.map(line => line.kind)).toEqual([
      'item',
      'deposit',
      'discount',
      'fee',
      'tax',
      'rounding',
    ]);
  });
});

describe('the total', () => {
  test.each([
    ['a line is missing', 'MILK|1.29\nRICE|2.35\nTOTAL|7.13\nVISA|7.13', 713],
    [
      'a digit is misread',
      'MILK|7.00\nHAM|3.00\nTEA|6.00\nTOTAL|10.00\nVISA|10.00',
      1000,
    ],
    [
      'the tax is unread',
      'MILK|1.29\nRICE|2.35\nSUBTOTAL|3.64\nTOTAL|3.89',
      389,
    ],
    [
      'the total is cut off',
      'MILK|1.29\nRICE|2.35\nSUBTOTAL|3.64\nTAX|0.25',
      389,
    ],
    [
      'a later item is unread',
      'MILK|1.29\nTotal dairy|1.29\nRICE|2.35\nTO PAY|5.12',
      512,
    ],
    [
      'a misread total equals the sum before a discount',
      'MILK|1.29\nRICE|2.35\nCOUPON|-0.30\nTOTAL|3.64',
      364,
    ],
    [
      'cash is rounded and a line is missing',
      'MILK|1.29\nRICE|2.35\nTOTAL|7.18\nCASH|10.00\nCHANGE|2.90',
      718,
    ],
    [
      'only a payment with cash back is read',
      'MILK|1.29\nRICE|2.35\nCASH BACK|20.00\nDEBIT|23.64',
      364,
    ],
    [
      'items follow a subtotal',
      'MILK|1.29\nRICE|2.35\nSUBTOTAL|3.64\nBREAD|2.10',
      null,
    ],
  ])('is not balanced when %s', (_cause, text, totalMinor) => {
    expect(parseText(text)).toMatchObject({ totalMinor, isBalanced: false });
  });

  test.each([
    ['its label is misread', 'MILK|1.29\nRICE|2.35\nTOTRL|3.64'],
    [
      'unknown rows follow it',
      'MILK|1.29\nRICE|2.35\nTOTAL GOODS|3.64\nRATE A 3.50|0.14\nVENTA|3.64',
    ],
    [
      'its misread label precedes unknown rows',
      'MILK|1.29\nRICE|2.35\nTOIAL|3.64\nWALLET|2.00\nLOYALTY FUND|1.64',
    ],
    [
      'an unknown label follows its adjustments',
      'MILK|1.29\nRICE|2.85\nTOTAL|4.14\nCOUPON|-0.50\nLEFT OVER|3.64\nVISA|3.64',
    ],
    ['only exact cash states it', 'MILK|1.29\nRICE|2.35\nCASH|3.64'],
    [
      'only its amount is unread',
      'MILK|1.29\nRICE|2.10\nOrder Total|3.39\nTax|0.25\nGrand Total\nCredit|3.64',
    ],
    [
      'it is labelled as the rounding',
      'MILK|1.29\nRICE|2.34\nTOTAL|3.63\nRounding Adj|0.01\nRounding|3.64',
    ],
    ['its label is lost', 'MILK|1.29\nRICE|2.35\n|3.64\nVISA|3.64'],
    [
      'one of its digits is misread',
      'MILK|1.29\nRICE|2.35\nTOTAL|8.64\nVISA|3.64',
    ],
    [
      'a coupon pays part of it',
      'MILK|1.29\nRICE|2.35\nTOTAL|3.64\nCOUPON|3.14\nCASH|1.00\nCHANGE|0.50',
    ],
    [
      'only the tender confirms a subtotal',
      'MILK|1.29\nRICE|2.35\nSUBTOTAL|3.64\nUSD|5.00\nCHANGE|1.36',
    ],
  ])('is found when %s', (_cause, text) => {
    expect(parseText(text)).toMatchObject({
      totalMinor: 364,
      isBalanced: true,
    });
  });
});

describe('sections', () => {
  const photographSections = (rows, ranges) =>
    ranges.map((range, index) =>
      photographRows(rows.slice(...range), {
        seed: index + 1,
        skewDegrees: 3 - 2 * index,
        hasNoise: true,
      }),
    );

  test.each([
    ['overlapping', [[0, 30], [22, 55], [50]]],
    ['adjoining', [[0, 30], [30]]],
    ['repeated', [[0, 30], [0, 34], [28]]],
  ])('joins %s sections', (_kind, ranges) => {
    const receipt = generateReceipt(8, 60);
    expectBalanced(receipt, photographSections(receipt.rows, ranges));
  });

  test.each([0, 1, 2, 3])(
    'keeps six equal lines across an overlap of %d',
    overlap => {
      const receipt = createReceipt(
        `BREAD|2.10 => 210\n${'YOGHURT|0.55 => 55\n'.repeat(6)}TEA|1.99 => 199\nTOTAL|7.39 => total 739`,
      );
      expectBalanced(
        receipt,
        photographSections(receipt.rows, [[0, 5], [5 - overlap]]),
      );
    },
  );

  test('ignores rows that the edge of a photo cuts', () => {
    const receipt = generateReceipt(16, 30);
    const upperRows = [...receipt.rows.slice(0, 24), 'nn lu ,ii          7.11'];
    const lowerRows = ['~~ rn iil          8.88', ...receipt.rows.slice(18)];
    expectBalanced(receipt, [
      photographRows(upperRows),
      photographRows(lowerRows),
    ]);
  });
});

describe('properties', () => {
  test('a lost line leaves only printed amounts, and no balance on a wrong total', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 1e6 }),
        fc.nat(),
        (seed, lostIndex) => {
          const { lines, rows, syntax, expected } = generateReceipt(seed, 8);
          const reading = parseReceipt(
            [lines.filter((_, index) => index !== lostIndex % lines.length)],
            syntax,
          );
          const printedAmounts = rows
            .join(' ')
            .match(/\d+[.,]\d\d/g)
            .map(text => Number(text.replace(/\D/, '')));
          reading.lines.forEach(line =>
            expect(printedAmounts).toContain(Math.abs(line.amountMinor)),
          );
          expect(
            reading.isBalanced && reading.totalMinor !== expected.totalMinor,
          ).toBe(false);
        },
      ),
      { seed: 1, numRuns: 150 },
    );
  });

  test('any text is balanced only if its lines sum to its total', () => {
    const word = fc.oneof(
      fc.constantFrom(
        'TOTAL',
        'TAX',
        'CASH',
        'CHANGE',
        '1.00',
        '2.00',
        '-1.00',
        'x',
      ),
      fc.string({ unit: 'binary' }),
    );
    const row = fc.array(word, { maxLength: 3 }).map(words => words.join('  '));
    fc.assert(
      fc.property(fc.array(row), rows => {
        const { lines, totalMinor, isBalanced } = parseReceipt(
          [photographRows(rows)],
          DOLLARS,
        );
        const sumMinor = lines.reduce((sum, line) => sum + line.amountMinor, 0);
        expect(isBalanced && sumMinor !== totalMinor).toBe(false);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('rows of included tax with a misread label', () => {
  const parseWithTaxLabel = label =>
    summarizeReading(
      parseText(
        `
Kubek ceramiczny|12,30A
Herbatniki|6,30C
Kwota ${label} A 23%|2,30
Kwota ${label} C 5%|0,30
SUMA ${label}|2,60
SUMA PLN|18,60
Karta|18,60`,
        { ...EUROS, currencySymbol: 'zł' },
      ),
    );

  test('are recognized despite a similar letter', () => {
    expect(parseWithTaxLabel('PIU')).toMatchObject({
      amountsMinor: [1230, 630],
      isBalanced: true,
    });
  });

  test('are not cancelled by their negated sum', () => {
    expect(parseWithTaxLabel('XYZ').amountsMinor).not.toContain(-260);
  });
});
