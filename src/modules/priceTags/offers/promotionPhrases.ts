import { createLazyValue } from '../../createLazyValue';
import { readPrintedAmount } from '../../money/numberGrammar';
import type { AmountSyntax } from '../../money/types';
import { expandTerms } from '../../vocabulary/phrases';
import type { PromotionValues } from './promotionRules';

interface Slot {
  key: keyof PromotionValues;
  /** A regular expression without capture groups. */
  source: string;
}

/** The values of the words that slots capture. */
const TERM_VALUES = {
  one: 1,
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  second: 2,
  third: 3,
  fourth: 4,
  halfPrice: 50,
  free: 100,
};

/** The first alternative is the "1" of "GET150%OFF". */
const COUNT =
  '(?<![\\d¤]|\\d[.,:/]|¤ )(?:\\d(?=\\d[05]%)|1?\\d(?![.,:/]?\\d| ?[%¢]| ?¤(?! ?\\d)))|{one}|{two}|{three}|{four}|{five}|{six}';
const ORDINAL_ENDINGS = [
  // "2ème", "2.ª", but not "2 each" or "2 oz"
  '\\.?(?!ea\\b|each){ordinalSuffix}(?={item}|{free}|{halfPrice}|{multiBuy}|[ae]|(?![a-z]))',
  // "2. Artikel", and a raised "ª" that the engine set apart or misread
  '(?:\\. ?| [ao°] |[*"?] ?)(?={item}|{free}|zum)',
  // A lone "2e" has been rewritten as "2¤".
  '¤(?=\\s(?:{halfPrice}|{free}))',
];
const PERCENT = '(?<!\\d[.,])(?!00)\\d\\d ?%';

const SLOTS: Record<string, Slot> = {
  count: { key: 'count', source: COUNT },
  otherCount: { key: 'otherCount', source: COUNT },
  setSize: { key: 'ordinal', source: COUNT },
  ordinal: {
    key: 'ordinal',
    source: `(?<![\\d¤]|\\d[.,])[2-6](?:${ORDINAL_ENDINGS.join('|')})|{second}|{third}|{fourth}`,
  },
  percent: { key: 'percent', source: PERCENT },
  reduction: { key: 'percent', source: `{free}|{halfPrice}|${PERCENT}` },
  amount: {
    key: 'amountMinor',
    source: '¤ ?[\\d.,]*\\d|(?<![\\d.,])(?:[\\d.,]*\\d ?[¤¢]|\\d+[.,]\\d\\d)',
  },
};

const SLOT_REFERENCES = /<(\w+)>/g;
const SEPARATOR = "[\\s.,:;!'-]{0,3}";
const FILLER = '[^\\d¤]{0,32}?';

const getTermPatterns = createLazyValue(() =>
  Object.entries(TERM_VALUES).map(([term, value]) => ({
    pattern: new RegExp(expandTerms(`^{${term}}$`)),
    value,
  })),
);

function readSlot(text: string, { key }: Slot, syntax: AmountSyntax): number {
  if (key !== 'amountMinor' || text.endsWith('¢')) {
    const term = getTermPatterns().find(({ pattern }) => pattern.test(text));
    return term?.value ?? parseInt(text, 10);
  }
  return readPrintedAmount(text.replace(/[¤ ]/g, ''), syntax) ?? 0;
}

/** Compiles a phrase of `PROMOTION_RULES` into a function that finds it in a text. */
export function compilePromotionPhrase(phrase: string) {
  const slots: Slot[] = [];
  const source = phrase
    .replace(/ (?![^[]*\])/g, SEPARATOR)
    .replace(/…/g, FILLER)
    .replace(SLOT_REFERENCES, (reference, name: string) => {
      const slot = SLOTS[name];
      if (!slot) {
        throw new Error(`Unknown slot ${reference} in phrase=${phrase}`);
      }
      slots.push(slot);
      return `(${slot.source})`;
    });
  const pattern = new RegExp(expandTerms(source));

  return (text: string, syntax: AmountSyntax) => {
    const match = pattern.exec(text);
    if (!match) {
      return null;
    }
    const values: Partial<PromotionValues> = {};
    slots.forEach((slot, index) => {
      const slotText = match[index + 1];
      values[slot.key] = slotText
        ? readSlot(slotText, slot, syntax)
        : undefined;
    });
    return { values, start: match.index, end: match.index + match[0].length };
  };
}
