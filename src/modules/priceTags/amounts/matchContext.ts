import type { PackageSize } from '../../checkout/types';
import { createLazyValue } from '../../createLazyValue';
import { readMeasure } from '../../measures/readMeasure';
import { compilePhrases, expandTerms } from '../../vocabulary/phrases';
import { CONTEXT_RULES, isPriceRole, type AmountRole } from './contextRules';
import type { Token } from './extractTokens';

/** What the words around an amount say about it. */
export interface AmountContext {
  role: AmountRole;
  /** The side of the amount on which the phrase stands. */
  side: 'before' | 'after' | 'nearby';
  phrase: string;
  /** The line that holds the phrase, without the amount. */
  text: string;
  /** The unit count of a multi-buy or a tier, otherwise 1. */
  quantity: number;
  /** What a unit price is the price of. */
  measure: PackageSize | null;
}

/**
 * "before" and "after" allow punctuation between the phrase and the amount. Group 1
 * is the phrase. "before" matches backwards from the end, not at every position,
 * and spells "^" as "(?<!.)", since Hermes mishandles it inside a lookbehind.
 */
const SIDE_TEMPLATES = [
  ['after', (source: string) => `^[ *.¤]*(${source})`],
  [
    'before',
    (source: string) =>
      `$(?<=(${source.replace(/(?<!\[)\^/g, '(?<!.)')})[ :;.=*!¤-]*?)`,
  ],
  ['nearby', (source: string) => `(${source})`],
] as const;

const getMatchers = createLazyValue(() =>
  CONTEXT_RULES.flatMap(({ role, number, ...phrases }) =>
    SIDE_TEMPLATES.flatMap(([side, createSource]) => {
      const source = phrases[side] && compilePhrases(phrases[side]);
      return source
        ? { role, number, side, pattern: new RegExp(createSource(source)) }
        : [];
    }),
  ),
);

const getPatterns = createLazyValue(() => ({
  measure: new RegExp(
    expandTerms(
      '(?:(\\d+) ?|^|[^a-z\\d]|{per}|le|au|al)({measure})(?:{price}|(?![a-z]))',
    ),
  ),
  each: new RegExp(expandTerms('^ ?{each}\\b')),
}));

/** A noise character, a sentence, or a date or item number. */
const NO_CAPTION = /^(?:.|.{48,}|[\d ./:-]{5,})$/;
const OTHER_AMOUNT = /\d[.,:]\d|¤ ?\d|\d¢/;

function findMeasure(phrase: string): PackageSize | null {
  const [, count = '1', unit] = getPatterns().measure.exec(phrase) ?? [];
  return unit ? readMeasure(count, unit) : null;
}

function matchRules(
  texts: Record<AmountContext['side'], string>,
  numberText: string,
  matchers = getMatchers(),
): AmountContext | null {
  for (const { role, number, side, pattern } of matchers) {
    const isApplicable =
      texts[side] !== '' && number?.test(numberText) !== false;
    const match = isApplicable && pattern.exec(texts[side]);
    if (match) {
      const [, phrase = '', ...counts] = match;
      return {
        role,
        side,
        phrase,
        text: `${texts.before}\n${texts.after}`,
        quantity: Number(counts.join('')) || 1,
        measure: role === 'unitPrice' ? findMeasure(phrase) : null,
      };
    }
  }
  return null;
}

function getSideTexts({ before, after }: Token) {
  // Words between two amounts describe the second one.
  const nearby = [
    before.split(OTHER_AMOUNT).pop(),
    OTHER_AMOUNT.test(after) ? '' : after,
  ].join('\n');
  return { before, after, nearby: nearby.trim() };
}

/** Reads the words on the token's own line. */
export function matchInlineContext(token: Token): AmountContext | null {
  const context = matchRules(
    getSideTexts(token),
    token.marker ? `¤${token.text}` : token.text,
  );
  // "3 for $1.50 each" prints the price of one unit, not a total.
  return context && context.quantity > 1 && getPatterns().each.test(token.after)
    ? { ...context, role: 'quantityTier' }
    : context;
}

/** Reads only the words that qualify a price per weight: the "was" of "was 2.49/lb". */
export function matchPriceContext(token: Token): AmountContext | null {
  const matchers = getMatchers().filter(({ role }) => isPriceRole(role));
  const context = matchRules(getSideTexts(token), token.text, matchers);
  return context?.quantity === 1 ? context : null;
}

/** Reads a line that has no amount, such as "UNIT PRICE" or "2 FOR". */
export function matchCaption(text: string): AmountContext | null {
  if (NO_CAPTION.test(text)) {
    return null;
  }
  const context = matchRules({ before: text, after: text, nearby: text }, '');
  // "25% discount" is complete without an amount.
  const isComplete = context?.side !== 'nearby' && text.includes('%');
  return isComplete ? null : context;
}
