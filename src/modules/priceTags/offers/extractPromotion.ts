import { createLazyValue } from '../../createLazyValue';
import type { AmountSyntax } from '../../money/types';
import { expandTerms } from '../../vocabulary/phrases';
import type { TagLine } from '../lines/normalizeLines';
import { canShareTag } from '../lines/textLayout';
import { compilePromotionPhrase } from './promotionPhrases';
import { PROMOTION_RULES } from './promotionRules';
import { appendTiers, type Promotion } from './promotions';

export interface PrintedPromotion {
  createOffer: Promotion;
  /** The lines that state it. */
  lines: TagLine[];
}

/** More than a promotion's wording has; bounds the regular expressions' work. */
const MAX_FRAGMENT_COUNT = 24;
const AMOUNT_LINE = /^[^a-z%]*(?:¤|\d[.,:]\d\d)[^a-z%]*$/;

const getPatterns = createLazyValue(() => {
  const keyword =
    '{buy}|{bought}|{free}|{halfPrice}|{forPriceOf}|{second}|{third}|%|bogo|\\bo(?:n|ff) (?:any )?\\d|(?<![\\d.,])\\d\\.?{ordinalSuffix}|\\d[\\s-]?(?:{multiBuy}|[x=+g])[\\s-]?\\d\\d?(?![.,]?\\d)|(?:{two}|{three}|{four}) ?{multiBuy}';
  return {
    /** Every phrase contains one, so most tags need no phrase tried. */
    keyword: new RegExp(expandTerms(keyword)),
    fragment: new RegExp(
      expandTerms(
        `${keyword}|{get}|{pay}|{minimumCount} ?\\d|{orMore}|{savingPrefix}|^(?:\\D{1,10}|\\D{0,6}\\d\\d?\\D{0,10})$`,
      ),
    ),
  };
});

const getMatchers = createLazyValue(() =>
  PROMOTION_RULES.flatMap(rule =>
    rule.phrases.map(phrase => ({
      rule,
      findPhrase: compilePromotionPhrase(phrase),
    })),
  ),
);

function joinLines(lines: TagLine[]): string {
  return lines.map(({ text }) => text).join('\n');
}

/** The lines that the range `start` to `end` of their joined text touches, without it. */
function removeRange(lines: TagLine[], start: number, end: number): TagLine[] {
  let offset = 0;
  return lines.flatMap(line => {
    const lineStart = Math.max(0, start - offset);
    const lineEnd = end - offset;
    offset += line.text.length + 1;
    const text = `${line.text.slice(0, lineStart)} ${line.text.slice(lineEnd)}`;
    return lineEnd > 0 && lineStart < line.text.length
      ? { ...line, text: text.trim() }
      : [];
  });
}

function matchPromotion(
  fragments: TagLine[],
  syntax: AmountSyntax,
): (PrintedPromotion & { isCaption?: boolean }) | null {
  const text = joinLines(fragments);
  for (const { rule, findPhrase } of getMatchers()) {
    const match =
      !rule.excludedRegions?.includes(syntax.region ?? '') &&
      findPhrase(text, syntax);
    const createOffer = match && rule.createPromotion(match.values);
    const lines = match ? removeRange(fragments, match.start, match.end) : [];
    const isContiguous = lines.every((line, index) =>
      canShareTag(line, lines[index - 1] ?? line),
    );
    if (createOffer && isContiguous) {
      // "Buy 2, save 10%" can continue with "Buy 4, save 20%".
      const laterFragments = fragments.filter(fragment =>
        lines.every(
          line =>
            line.lineIndex < fragment.lineIndex && canShareTag(line, fragment),
        ),
      );
      const next = rule.isCaption && matchPromotion(laterFragments, syntax);
      return {
        createOffer: next
          ? appendTiers(createOffer, next.createOffer)
          : createOffer,
        lines,
        isCaption: rule.isCaption,
      };
    }
  }
  return null;
}

/**
 * Finds wording such as "Buy 1 get 1 free", also where the engine split it into
 * lines and put others between them. The returned `lines` lack that wording, so
 * that its numbers do not read as amounts.
 */
export function extractPromotion(
  lines: TagLine[],
  syntax: AmountSyntax,
): { promotion: PrintedPromotion | null; lines: TagLine[] } {
  const { keyword, fragment } = getPatterns();
  if (!keyword.test(joinLines(lines))) {
    return { promotion: null, lines };
  }
  const fragments = lines
    .filter(({ text }) => AMOUNT_LINE.test(text) || fragment.test(text))
    .slice(0, MAX_FRAGMENT_COUNT);
  const promotion =
    matchPromotion(
      fragments.filter(({ text }) => !AMOUNT_LINE.test(text) || text === '2¤'),
      syntax,
    ) ?? matchPromotion(fragments, syntax);
  const replacements = promotion && !promotion.isCaption ? promotion.lines : [];
  return {
    promotion,
    lines: lines.map(
      line =>
        replacements.find(({ lineIndex }) => lineIndex === line.lineIndex) ??
        line,
    ),
  };
}
