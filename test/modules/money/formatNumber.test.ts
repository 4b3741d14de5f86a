import currencySymbolMap from 'currency-symbol-map/map';
import fc from 'fast-check';
import { readDigitGrouping } from '../../../src/modules/money/digitGrouping';
import {
  abbreviateAmount,
  formatGroupedAmount,
  formatAmount,
  formatDecimal,
  formatPlainAmount,
} from '../../../src/modules/money/formatNumber';
import { MAX_AMOUNT_MINOR } from '../../../src/modules/money/limits';
import {
  getTypedDecimals,
  parseAmount,
  parseQuantity,
} from '../../../src/modules/money/parseNumber';
import {
  DECIMAL_DELIMITERS,
  SYMBOL_POSITIONS,
} from '../../../src/modules/money/types';
import {
  DINAR,
  DOLLAR,
  EURO,
  PROPERTY_OPTIONS,
  RUPIAH,
  SYNTAXES,
  YEN,
} from './fixtures';
import { typeKeys } from './typeKeys';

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
  [-50, DOLLAR, 'before', '−$0.50'],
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

test.each([
  ['en-IN', DOLLAR, 12500000, '1,25,000.00'],
  ['mr-IN', DOLLAR, MAX_AMOUNT_MINOR, '99,99,99,999.99'],
  ['de-CH', DOLLAR, 125050, '1’250.50'],
  ['fr-FR', EURO, 125050, '1\u202f250,50'],
  ['de-DE', EURO, 125050, '1.250,50'],
  ['es-ES', EURO, 125050, '1250,50'],
  ['es-ES', EURO, 1250050, '12.500,50'],
  ['ar-EG', DOLLAR, 125050, '1,250.50'],
  ['fr-FR', DOLLAR, 125050, '1,250.50'],
  ['en-IN', EURO, 12500000, '125.000,00'],
])('%s with %j groups %i as %s', (locale, syntax, amountMinor, expected) => {
  const digitGrouping = readDigitGrouping(locale);
  expect(formatGroupedAmount(amountMinor, { ...syntax, digitGrouping })).toBe(
    expected,
  );
});

test.each([
  ['de-DE', EURO, 0, '0'],
  ['de-DE', EURO, 21440, '214'],
  ['de-DE', EURO, 99950, '1k'],
  ['de-DE', EURO, 129600, '1,3k'],
  ['id-ID', RUPIAH, 2500000000, '25M'],
  ['id-ID', RUPIAH, 125000000000, '1.250M'],
  ['en-IN', DOLLAR, 9960000, '1L'],
  ['en-IN', DOLLAR, 2500000000, '2.5Cr'],
])(
  '%s with %j abbreviates %i as %s',
  (locale, syntax, amountMinor, expected) => {
    const digitGrouping = readDigitGrouping(locale);
    expect(abbreviateAmount(amountMinor, { ...syntax, digitGrouping })).toBe(
      expected,
    );
  },
);

test('a displayed amount can be pasted or typed back in every locale', () => {
  const locales =
    'en-US en-IN en-ZA de-DE de-AT de-CH fr-FR fr-CH es-ES pt-PT sv-SE ar-KW bn-BD fa-IR';
  fc.assert(
    fc.property(
      fc.stringMatching(/^\d{1,9}(00|\d\d)$/).map(Number),
      fc.constantFrom(...SYNTAXES, DINAR),
      fc.record({
        currencySymbol: fc.constantFrom(...SYMBOLS),
        symbolPosition: fc.constantFrom(...SYMBOL_POSITIONS),
        digitGrouping: fc.constantFrom(
          ...locales.split(' ').map(readDigitGrouping),
        ),
      }),
      (value, syntax, display) => {
        const format = { ...syntax, ...display };
        for (const text of [
          formatAmount(value, format),
          formatGroupedAmount(value, format),
        ]) {
          const typedText = typeKeys(
            text.replace(/\s/g, ' ').replace(/’/g, "'"),
            format.decimalDelimiter,
            getTypedDecimals(format),
          );
          expect(parseAmount(text, format)).toEqual({ value });
          expect(parseAmount(typedText, format)).toEqual({ value });
        }
      },
    ),
    PROPERTY_OPTIONS,
  );
});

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
