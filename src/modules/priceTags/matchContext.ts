import { CONTEXT_RULES, type AmountRole } from './contextRules';
import type { Token } from './extractTokens';
import { compilePhrases } from './compilePhrases';
import { SALE_UNITS } from './vocabulary';

/** What the words around an amount say about it. */
export interface AmountContext {
  role: AmountRole;
  /** The side of the amount on which the phrase stands. */
  side: 'before' | 'after' | 'nearby';
  /** The unit count of a multi-buy, otherwise 1. */
  quantity: number;
  /** The measure of a unit price, such as "kg" or "100 g". */
  unit: string | null;
}

/** "before" and "after" allow punctuation between the phrase and the amount. */
const SIDE_TEMPLATES = [
  { side: 'after', prefix: '^[ *.¤]*', suffix: '' },
  { side: 'before', prefix: '', suffix: '[ :;.=*!¤-]*$' },
  { side: 'nearby', prefix: '', suffix: '' },
] as const;

const MATCHERS = CONTEXT_RULES.flatMap(({ role, number, ...phrases }) =>
  SIDE_TEMPLATES.flatMap(({ side, prefix, suffix }) => {
    const source = phrases[side] && compilePhrases(phrases[side]);
    return source
      ? { role, number, side, pattern: new RegExp(prefix + source + suffix) }
      : [];
  }),
);

const UNIT_PATTERNS = Object.entries(SALE_UNITS).map(([name, spellings]) => ({
  name,
  pattern: new RegExp(
    `(?:(10+) ?|^|[^a-z]|per|pr|por|le|au|al)(?:${spellings})(?![a-z])`,
  ),
}));

const OTHER_AMOUNT = /\d[.,:]\d|¤ ?\d|\d¢/;
const EACH = /^ ?(?:ea|each|cada|c\/u)\b/;

function findUnit(phrase: string): string | null {
  for (const { name, pattern } of UNIT_PATTERNS) {
    const match = pattern.exec(phrase);
    if (match) {
      return match[1] ? `${match[1]} ${name}` : name;
    }
  }
  return null;
}

function matchRules(
  texts: Record<AmountContext['side'], string>,
  numberText: string,
): AmountContext | null {
  for (const { role, number, side, pattern } of MATCHERS) {
    const isApplicable =
      texts[side] !== '' && number?.test(numberText) !== false;
    const match = isApplicable && pattern.exec(texts[side]);
    if (match) {
      return {
        role,
        side,
        quantity: role === 'multiBuy' ? Number(match.slice(1).join('')) : 1,
        unit: role === 'unitPrice' ? findUnit(match[0]) : null,
      };
    }
  }
  return null;
}

/** Reads the words on the token's own line. */
export function matchInlineContext(token: Token): AmountContext | null {
  const { before, after } = token;
  // Words between two amounts describe the second one.
  const nearby = [
    before.split(OTHER_AMOUNT).pop(),
    OTHER_AMOUNT.test(after) ? '' : after,
  ].join('\n');
  const context = matchRules(
    { before, after, nearby },
    token.marker ? `¤${token.text}` : token.text,
  );
  // "3 for $1.50 each" prints the price of one unit, not a total.
  return context?.role === 'multiBuy' && EACH.test(after)
    ? { ...context, role: 'quantityTier', quantity: 1 }
    : context;
}

/** Reads a line that has no amount, such as "UNIT PRICE" or "2 FOR". */
export function matchCaption(text: string): AmountContext | null {
  const context = matchRules({ before: text, after: text, nearby: text }, '');
  // "25% discount" is complete without an amount, and a lone "-" is noise.
  const isComplete = context?.role !== 'loyalty' && text.includes('%');
  return isComplete || text.length === 1 ? null : context;
}
