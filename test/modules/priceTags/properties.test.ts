import fc from 'fast-check';
import { formatAmount } from '../../../src/modules/money/formatNumber';
import { parsePriceTag } from '../../../src/modules/priceTags/parsePriceTag';
import { createLine, createSyntax, readAmounts } from './tagLines';

const RUN_OPTIONS = { seed: 20270107, numRuns: 400 };
const SYMBOLS = ['$', '€', '£', 'kr', 'R$', '₽', '₹', '¥', 'Rp', 'zł', 'S/'];
const FRAGMENTS = [
  ..." .,:-/'%$€£¢¤=xOSpg".split(''),
  ...['0', '2', '99', '000', '99999', 'kg', 'per', 'for', 'was', 'save'],
  ...['buy ', 'get ', 'free', '50%', '+', 'Pfand', 'ab 3', '2.49', '500 g'],
];

const text = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...FRAGMENTS) }),
);
const length = fc.oneof(
  { arbitrary: fc.integer({ min: 0, max: 200 }), weight: 8 },
  { arbitrary: fc.double(), weight: 1 },
);
const frame = fc.option(
  fc.record({ left: length, top: length, width: length, height: length }),
  { nil: undefined },
);
const lines = fc.array(
  fc.record({
    text,
    height: length,
    frame,
    elements: fc.array(fc.record({ text, frame }), { maxLength: 2 }),
  }),
);
const syntax = fc.record({
  currencySymbol: fc.oneof(
    fc.constantFrom(...SYMBOLS),
    fc.string({ maxLength: 4 }),
  ),
  decimalDelimiter: fc.constantFrom('.', ','),
  fractionDigits: fc.constantFrom(0, 2),
});

test('any text and geometry give at most four prices within the scan range', () => {
  const options = fc.record({ syntax, framingBox: frame });
  fc.assert(
    fc.property(lines, options, (recognizedLines, parseOptions) => {
      const { candidates } = parsePriceTag(recognizedLines, parseOptions);
      const [minMinor, maxMinor] = parseOptions.syntax.fractionDigits
        ? [1, 9_999_999]
        : [100, 999_999_900];
      expect(candidates.length).toBeLessThanOrEqual(4);
      for (const price of candidates) {
        expect(Number.isInteger(price.amountMinor)).toBe(true);
        expect(price.amountMinor).toBeGreaterThanOrEqual(minMinor);
        expect(price.amountMinor).toBeLessThanOrEqual(maxMinor);
      }
      for (const chip of candidates) {
        expect(chip.confidence).toBeGreaterThanOrEqual(0);
        expect(
          chip.unitPriceMinor % (parseOptions.syntax.fractionDigits ? 1 : 100),
        ).toBe(0);
        expect(chip.quantity > 1).toBe(chip.label === 'multiBuy');
        expect(Object.values(chip.frame ?? {}).every(Number.isFinite)).toBe(
          true,
        );
      }
    }),
    RUN_OPTIONS,
  );
});

test('any amount that the app displays reads back as the first price', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...SYMBOLS),
      fc.constantFrom('before', 'after'),
      fc.integer({ min: 1, max: 9_999_999 }),
      (symbol, symbolPosition, value) => {
        const format = { ...createSyntax(symbol), symbolPosition };
        const amountMinor = format.fractionDigits ? value : value * 100;
        const line = createLine(formatAmount(amountMinor, format), 40);
        expect(readAmounts(symbol, [line])[0]).toBe(amountMinor);
      },
    ),
    RUN_OPTIONS,
  );
});

test('long repetitive lines neither hang nor hide the price', () => {
  const noise = FRAGMENTS.flatMap(first =>
    FRAGMENTS.flatMap(second =>
      [200, 5000].map(size => createLine(''.padEnd(size, first + second), 10)),
    ),
  );
  const price = createLine('$4.99', 80, 0, 500);
  expect(readAmounts('$', [...noise, price])[0]).toBe(499);
});
