import { readPrintedAmount } from '../../money/numberGrammar';
import type { AmountSyntax } from '../../money/types';
import { expandTerms } from '../../vocabulary/phrases';
import { readNumberWord } from '../../vocabulary/readNumberWord';
import type { PromotionValues } from './promotionRules';

interface Slot {
  key: keyof PromotionValues;
  /** A regular expression without capture groups. */
  source: string;
}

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

function readSlot(text: string, { key }: Slot, syntax: AmountSyntax): number {
  if (key !== 'amountMinor' || text.endsWith('¢')) {
    return readNumberWord(text) ?? parseInt(text, 10);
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
