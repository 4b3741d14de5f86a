import currencySymbolMap from 'currency-symbol-map/map';
import fc from 'fast-check';
import {
  formatAmount,
  formatDecimal,
  formatPlainAmount,
} from '../../../src/modules/money/formatNumber';
import { MAX_AMOUNT_MINOR } from '../../../src/modules/money/limits';
import {
  parseAmount,
  parseQuantity,
} from '../../../src/modules/money/parseNumber';
import {
  DECIMAL_DELIMITERS,
  SYMBOL_POSITIONS,
} from '../../../src/modules/money/types';
import {
  DOLLAR,
  EURO,
  PROPERTY_OPTIONS,
  RUPIAH,
  SYNTAXES,
  YEN,
} from './fixtures';

const SYMBOLS = new Set([
  ...Object.values(currencySymbolMap),
  'Rs.',
  'kr.',
  'руб.',
  'S/',
  'р.',
  'Fr.',
  '円',
  'TL',
  '🍎',
  'R $',
  ',-',
  ':-',
  '/-',
  '/=',
  '$.',
  'रु.',
]);

test.each([
  [123450, DOLLAR, 'before', '$1,234.50'],
  [0, DOLLAR, 'before', '$0.00'],
  [5, EURO, 'after', '0,05 €'],
  [MAX_AMOUNT_MINOR, EURO, 'after', '999.999.999,99 €'],
  [198000, YEN, 'before', '¥1,980'],
  [198050, YEN, 'before', '¥1,980.50'],
  [125000000, RUPIAH, 'before', 'Rp 1.250.000'],
] as const)(
  'formatAmount(%i, %j, %s) is %j',
  (amountMinor, syntax, symbolPosition, expected) => {
    expect(formatAmount(amountMinor, { ...syntax, symbolPosition })).toBe(
      expected.replace(' ', '\u00a0'),
    );
  },
);

test('an item priced 1.500,00 is unchanged after editing', () => {
  expect(parseAmount(formatPlainAmount(150000, EURO), EURO)).toEqual({
    value: 150000,
  });
});

test('parseAmount inverts formatAmount for every symbol and setting', () => {
  const formats = [...SYMBOLS].flatMap(currencySymbol =>
    SYNTAXES.flatMap(syntax =>
      SYMBOL_POSITIONS.map(symbolPosition => ({
        ...syntax,
        currencySymbol,
        symbolPosition,
      })),
    ),
  );
  fc.assert(
    fc.property(
      fc.stringMatching(/^\d{1,9}(00|\d\d)$/).map(Number),
      amountMinor => {
        const mismatches = formats
          .filter(
            format =>
              parseAmount(formatAmount(amountMinor, format), format).value !==
              amountMinor,
          )
          .map(format => formatAmount(amountMinor, format));
        expect(mismatches).toEqual([]);
      },
    ),
    {
      ...PROPERTY_OPTIONS,
      numRuns: 60,
      examples: [[0], [5], [5000], [198000], [MAX_AMOUNT_MINOR]],
    },
  );
});

test('parseQuantity inverts formatDecimal', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 9_999_000 }),
      fc.constantFrom(...DECIMAL_DELIMITERS),
      (thousandths, delimiter) => {
        const value = thousandths / 1000;
        expect(parseQuantity(formatDecimal(value, delimiter))).toEqual({
          value,
        });
      },
    ),
    PROPERTY_OPTIONS,
  );
});
