import fc from 'fast-check';
import {
  parseAmount,
  parseQuantity,
} from '../../../src/modules/money/parseNumber';
import { applyTextEdit } from '../../../src/modules/money/typedNumber';
import { DOLLAR, EURO, PROPERTY_OPTIONS, SYNTAXES } from './fixtures';
import { pasteText, typeKeys } from './typeKeys';

test('an edit in the middle is left as typed', () => {
  const field = { text: '39', isMarkReplaced: false };
  expect(
    applyTextEdit(field, '3,9', { delimiter: '.', maxDecimals: 2 }).text,
  ).toBe('3,9');
});

test.each([
  ['3,49', '.', '3.49'],
  ['3.49', ',', '3,49'],
  [',5', '.', '.5'],
  ['150,000,000', '.', '150,000,000'],
  ['1.250.000', ',', '1.250.000'],
  ['1,234.56', '.', '1,234.56'],
  ['1.500', ',', '1.500'],
  ['3x,5', '.', '3x,5'],
] as const)(
  'typing %j with delimiter %j displays %j',
  (keys, delimiter, expected) => {
    expect(typeKeys(keys, delimiter)).toBe(expected);
  },
);

test('only marks change, so the result aligns with the typed text', () => {
  const hideMarks = (text: string) => text.replace(/[.,]/g, '_');
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'0159.,. x٣٫\u200f') }),
      text => {
        expect(hideMarks(typeKeys(text, ','))).toBe(hideMarks(text));
      },
    ),
    PROPERTY_OPTIONS,
  );
});

describe.each(SYNTAXES)('with %j', syntax => {
  test.each([
    ['20', 2000],
    ['3,5', 350],
    ['٣٫٥', 350],
    ['3,49', 349],
    ['1,234.56', 123456],
    ['1.234,56', 123456],
    ['1 234,56', 123456],
    ['1250000', 125000000],
    ['150,000,000', 15000000000],
    ['1.250.000', 125000000],
    ['1,25,000', 12500000],
    ['1,25,000.50', 12500050],
  ])('typing or pasting %j gives %i', (keys, value) => {
    const { decimalDelimiter } = syntax;
    expect(parseAmount(typeKeys(keys, decimalDelimiter), syntax)).toEqual({
      value,
    });
    expect(parseAmount(pasteText(keys, decimalDelimiter), syntax)).toEqual({
      value,
    });
  });

  test('typing an amount in any locale never gives another number', () => {
    fc.assert(
      fc.property(
        fc.stringMatching(/^\d{1,9}$/).map(BigInt),
        fc.stringMatching(/^\d{0,2}$/),
        fc.constantFrom(
          ['en-US', '.'],
          ['en-IN', '.'],
          ['de-CH', '.'],
          ['de-DE', ','],
          ['fr-FR', ','],
        ),
        (integer, fraction, [locale, mark]) => {
          const keys =
            integer.toLocaleString(locale) + (fraction && mark + fraction);
          // With cents, the delimiter before three digits is reported.
          const isAmbiguous =
            syntax.fractionDigits === 2 &&
            /^\d+[.,]\d{3}$/.test(keys) &&
            keys.includes(syntax.decimalDelimiter);
          expect(
            parseAmount(typeKeys(keys, syntax.decimalDelimiter), syntax),
          ).toEqual(
            isAmbiguous
              ? { error: 'tooManyDecimals' }
              : {
                  value: Number(
                    integer * 100n + BigInt(fraction.padEnd(2, '0')),
                  ),
                },
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

test.each(['0,499', '3.4999', '3,,5', '3,4,9', '3.49.', '0,750,5'])(
  'the typing error %j is reported',
  keys => {
    for (const syntax of [DOLLAR, EURO]) {
      expect(
        parseAmount(typeKeys(keys, syntax.decimalDelimiter), syntax).error,
      ).toBeDefined();
    }
  },
);

test('typing the quantity 0.750 with delimiter "," gives 0.75', () => {
  const text = typeKeys('0.750', ',', 3);
  expect(text).toBe('0,750');
  expect(parseQuantity(text)).toEqual({ value: 0.75 });
});
