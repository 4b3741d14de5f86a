import { createLazyValue } from '../createLazyValue';
import { foldText } from '../text/foldText';
import {
  PROMOTION_TERMS,
  type PromotionTerms,
} from '../vocabulary/codes/promotionTerms';
import { compilePhrases } from '../vocabulary/phrases';

/** Private-use characters that stand for the price and for any other amount. */
export const PRICE_MASK = '\ue000';
export const OTHER_AMOUNT_MASK = '\ue001';

const MAX_NAME_WORD_COUNT = 9;
const MAX_LABEL_WORD_COUNT = 30;
const WORDS = /[a-z\u0370-\u1fff\u3040-\ud7ff]{2,}\S*/g;
const FIELD_SEPARATOR = /[\n;|()]/;
const SENTENCE_PUNCTUATION = /[!?¡¿]/;

function compileTerm(term: keyof PromotionTerms): string {
  return compilePhrases(
    Object.values(PROMOTION_TERMS).flatMap(terms => terms[term] ?? []),
  );
}

const getPatterns = createLazyValue(() => {
  const connector = compileTerm('connector');
  const amountLabel = compileTerm('amountLabel');
  const promotionSources = [
    compileTerm('keyword'),
    `^\\W*${compileTerm('imperative')} `,
    `${connector} ${PRICE_MASK}|${PRICE_MASK} ${connector}`,
    `(?:^|[\\n;|,])\\W*${amountLabel}[ :=]*${PRICE_MASK}`,
    `${amountLabel} ?[:=] ?${PRICE_MASK}`,
    `${PRICE_MASK} (?:\\S+ )?${amountLabel}\\W*$`,
    `${compilePhrases(['{savingPrefix}, {threshold}'])} ${OTHER_AMOUNT_MASK}`,
    `[%${OTHER_AMOUNT_MASK}] ?${compilePhrases(['{savingSuffix}'])}`,
  ];
  return {
    promotion: new RegExp(promotionSources.join('|')),
    // What a label prints around its amounts: "for 500 g", "was", "incl. VAT".
    captions: new RegExp(
      compilePhrases([
        '(?:{per}|{multiBuy}|\\d) [\\d.,]{0,8} (?:{measure}|{item}), {each}',
        '(?:in[ck]l?|plus)? {tax}, {deposit}, {fee}, {unitPriceLabel}',
        '{previous}, {reference}, {current}, {price}',
      ]),
      'g',
    ),
  };
});

function countWords(text: string): number {
  return text.match(WORDS)?.length ?? 0;
}

/** True when `field` has a short name on at most one side of the price. */
function isNameAndPrice(field: string): boolean {
  return (
    countWords(field.replaceAll(PRICE_MASK, ' ')) <= MAX_NAME_WORD_COUNT &&
    field.split(PRICE_MASK).filter(countWords).length <= 1
  );
}

/**
 * True when the price starts or ends a short product name, and false for a sentence
 * or a promotion. The amounts of `maskedText` are replaced by their masks.
 */
export function isProductLabel(maskedText: string): boolean {
  const { promotion, captions } = getPatterns();
  const text = foldText(maskedText);
  if (
    countWords(text) > MAX_LABEL_WORD_COUNT ||
    SENTENCE_PUNCTUATION.test(text)
  ) {
    return false;
  }
  const uncaptionedText = text.replace(captions, ' ').replace(/ +/g, ' ');
  return (
    !promotion.test(uncaptionedText) &&
    uncaptionedText
      .split(FIELD_SEPARATOR)
      .filter(field => field.includes(PRICE_MASK))
      .every(isNameAndPrice)
  );
}
