import fc from 'fast-check';
import type { CurrencyFormat } from '../../../src/modules/money/types';

const FORMATS = (
  [
    ['US', '$', 'before', '.', 2],
    ['MX', '$', 'before', '.', 2],
    ['GB', '£', 'before', '.', 2],
    ['DE', '€', 'after', ',', 2],
    ['FR', '€', 'after', ',', 2],
    ['CH', 'CHF', 'before', '.', 2],
    ['BR', 'R$', 'before', ',', 2],
    ['PL', 'zł', 'after', ',', 2],
    ['SE', 'kr', 'after', ',', 2],
    ['RU', '₽', 'after', ',', 2],
    ['IN', '₹', 'before', '.', 2],
    ['JP', '¥', 'before', '.', 0],
    ['ID', 'Rp', 'before', ',', 0],
  ] as const
).map(
  ([
    region,
    currencySymbol,
    symbolPosition,
    decimalDelimiter,
    fractionDigits,
  ]): CurrencyFormat => ({
    region,
    currencySymbol,
    symbolPosition,
    decimalDelimiter,
    fractionDigits,
  }),
);

export const currencyFormat = fc.constantFrom(...FORMATS);

/** One of the alternatives in `list`, which ` | ` or a line break separates. */
export function chooseFrom(list: string): fc.Arbitrary<string> {
  return fc.constantFrom(...list.split(/ \| |\n */));
}

export const productName =
  chooseFrom(`Whole Milk 3.5% 1 L | Trader Joe’s Coffee 12 oz
  Coca-Cola 6 x 1,5 l | Weißbier Süß 500ml | GROẞE ÄPFEL | Crème fraîche épaisse 20 cl
  Œufs frais x12 | Jamón ibérico 100 g | Feijão carioca 1kg | Żółty ser łagodny 250G
  İNCİR ılık | Молоко 900 мл | ΦΈΤΑ ΠΟΠ ΟΔΟΣ | ｲｵﾝ 牛乳 １０００ｍｌ | Cafe\u0301 🍎 | 1/2`);

/** In a template, `#` is a digit, `9` one above zero and `¤` the currency symbol. */
export const amountTemplate =
  chooseFrom(`¤9.## | ¤ 9#.## | 9,## ¤ | 9#,##¤ | 9.## | 9#,##
  ¤9# | ¤9## | ¤9### | 9¤## | 9#,- | 9:## | 9 ## | ¤9 ## | 9'## | 9-## | 9#⁹⁹ | 9#¢ | 9#p
  ¤9,###.## | 9.###,## ¤ | 9 ###,## | 9\u202f### ¤ | 9’###.## | 9,##,### | 9#.###
  ¤9O | 9O.#o | 9e## | e9.## | 9c## | S9.## | RS 9,## | deRS 9,## | 9##m | 9##円
  ￥１９８ | ٣٫٤٩ | .## | 0,###`);

const seedDigits = fc.array(fc.nat(89), { minLength: 23, maxLength: 23 });

export function fillDigits(
  template: fc.Arbitrary<string>,
): fc.Arbitrary<string> {
  return fc.tuple(template, seedDigits).map(([text, digits]) =>
    text.replace(/[#9]/g, (placeholder, index: number) => {
      const value = digits[index % digits.length] ?? 0;
      return String(placeholder === '#' ? value % 10 : 1 + (value % 9));
    }),
  );
}

/** Replaces `§` in `template` with an amount, and fills in the digits. */
export function fillAmount(
  template: fc.Arbitrary<string>,
): fc.Arbitrary<string> {
  return fillDigits(
    fc
      .tuple(template, amountTemplate)
      .map(([text, amount]) => text.split('§').join(amount)),
  );
}

export function fillSymbol(
  text: string,
  { currencySymbol }: CurrencyFormat,
): string {
  return text.split('¤').join(currencySymbol);
}

const noise = fc.string({
  unit: fc.constantFrom(...' .,:-/%*=xOSlpg019¤€\u00a0\u200b', 'kg', '000'),
  maxLength: 3,
});

/** Inserts or replaces characters in a quarter of the texts. */
export function addNoise(text: fc.Arbitrary<string>): fc.Arbitrary<string> {
  const noisyText = fc
    .tuple(text, fc.nat(30), fc.nat(1), noise)
    .map(([cleanText, index, deleteCount, insertion]) => {
      const characters = [...cleanText];
      characters.splice(
        index % (characters.length + 1),
        deleteCount,
        insertion,
      );
      return characters.join('');
    });
  return fc.oneof({ arbitrary: text, weight: 3 }, noisyText);
}
