import { calculatePercentage, roundToStep } from '../../checkout/amounts';
import type { MinorAmount } from '../../money/types';
import {
  createBuyGet,
  createFreeUnits,
  createSetPrice,
  createTier,
  type Promotion,
} from './promotions';

/** The values that a phrase can capture. */
export interface PromotionValues {
  count: number;
  otherCount: number;
  ordinal: number;
  percent: number;
  amountMinor: MinorAmount;
}

interface PromotionRule {
  /**
   * Regular expressions over rewritten text, in which `{term}` is a vocabulary
   * term, `<name>` a slot of `promotionPhrases.ts`, `…` a few words without a number,
   * and a space any punctuation or none.
   */
  phrases: string[];
  /** Returns null for values that no shop prints. */
  createPromotion(values: Partial<PromotionValues>): Promotion | null;
  /** The phrase can also be the caption of a printed price, so it stays in its line. */
  isCaption?: boolean;
  excludedRegions?: string[];
}

/** Product names there state inches and feet without a unit: "Timber 3x2". */
const IMPERIAL_REGIONS = ['US', 'CA', 'GB', 'IE', 'AU', 'NZ'];

const BUY = '(?:{buy}|{minimumCount}) {lot}? <count>';
const BOUGHT = '<count> {item}? {bought}';
const CONDITION = [BUY, BOUGHT, '<count> {item}? {orMore}'];
const SAVING = [
  '(?!{reward}){savingPrefix} <amount>',
  '<amount> (?!{reward}){savingSuffix}',
];
/** A noun and short words: "Artikel zum", unlike the rest of "Second Nature nuts". */
const ORDINAL_LINK =
  '(?: {item}|[ ][a-z]+(?=[ ]))?(?: {bought}| {savingPrefix}| [a-z]{1,4}(?=[ ])){0,3} [a-z=]{0,3}';
const NO_UNIT = '(?![ .]?(?:{measure}|{item}|x|in)\\b)';
/** "Yogur 6+2 gratis" states the content of one pack. */
const NO_BONUS_PACK = '(?!(?=[6-9]|1\\d)(?<=[a-z][ ]?)(?<!{promotion}[ ]?))';
const FIXED_PRICE = '(?:{multiBuy}|{average}|a|at)? {current}? <amount>';

/** Every phrase of `firstParts` beside every one of `secondParts`, in both orders. */
function combinePhrases(firstParts: string[], secondParts: string[]): string[] {
  return firstParts.flatMap(first =>
    secondParts.flatMap(second => [`${first}…${second}`, `${second}…${first}`]),
  );
}

/** The first rule that matches and returns a promotion applies. */
export const PROMOTION_RULES: PromotionRule[] = [
  // "2ª unidad -50%", "le 3ème offert", "50% off the second"
  {
    phrases: [
      `<ordinal>${ORDINAL_LINK} <reduction>`,
      '<reduction>…<ordinal>',
      '{buy} {lot}? <setSize>…{cheapest}…<reduction>',
    ],
    createPromotion: ({ ordinal = 0, percent }) =>
      createBuyGet(ordinal - 1, 1, percent),
  },
  // "2 x 1½"
  {
    phrases: ['(?<!.)2 x 1 (?:1/2|y medio)(?!.)'],
    excludedRegions: IMPERIAL_REGIONS,
    createPromotion: () => createBuyGet(1, 1, 50),
  },
  // "2ª unidad a 1 €"
  {
    phrases: [`<ordinal> {item}? ${FIXED_PRICE}`],
    createPromotion: ({ ordinal = 0, amountMinor = 0 }) =>
      createSetPrice(ordinal, ordinal - 1, amountMinor),
  },
  // "Buy one, get one for $1"
  {
    phrases: [`${BUY}…{get} <otherCount> {item}? {multiBuy} <amount>`],
    createPromotion: ({ count = 0, otherCount = 0, amountMinor = 0 }) =>
      createSetPrice(count + otherCount, count, amountMinor),
  },
  // "Leve 4 pague 3", "3 halen 2 betalen", "3 for 2", "3x2"
  {
    phrases: [
      ...combinePhrases(
        [BUY],
        ['{pay} (?:{multiBuy}|{current})? <otherCount>'],
      ),
      ...combinePhrases([BOUGHT], ['<otherCount> {item}? {pay}']),
      '<count> {item}? {forPriceOf} <otherCount>',
      `<count> (?:{multiBuy}|=) <otherCount>${NO_UNIT}`,
      '(?<!.)<count> x <otherCount>(?!.)',
    ],
    createPromotion: createFreeUnits,
  },
  // "Promo 4x2" and "Galletas 3x2", whereas "Marco 6x4" states a dimension
  {
    phrases: [
      `(?:(?<![a-z].*)|{promotion} |{buy} |(?=2 x 1|3 x 2|4 x 3))<count> x <otherCount>${NO_UNIT}`,
    ],
    excludedRegions: IMPERIAL_REGIONS,
    createPromotion: createFreeUnits,
  },
  // "Buy 2 get 1 free", "2 achetés + 1 offert", "1+1", "B1G1 50%", "BOGO"
  {
    phrases: [
      `${NO_BONUS_PACK}<count> \\+ <otherCount> (?:{item}|a|aan)? <reduction>`,
      `${BUY}…{get} <otherCount>(?:…<reduction>)?`,
      ...combinePhrases(
        [BUY, BOUGHT],
        ['<otherCount> {item}? [a-z]{0,3} <reduction>'],
      ),
      '(?:(?<!.)|{promotion} )<count> \\+ <otherCount>(?: {promotion}|(?!.))',
      '\\bb<count>g<otherCount>(?: <reduction>)?',
      '\\bbogo(?: <reduction>|f?\\b)',
    ],
    // The second count of "compre 2 leve 3" includes the first.
    createPromotion: ({ count = 1, otherCount = 1, percent }) =>
      createBuyGet(
        count,
        !percent && otherCount > count ? otherCount - count : otherCount,
        percent,
      ),
  },
  // "Buy 6, save 25%", "-25% ab 2 Stück", "2 stuks 25% korting"
  {
    phrases: [
      ...combinePhrases(CONDITION, ['<percent>']),
      '(?<!.)<count> {item}[ :]*<percent> (?:{of} )?{savingPrefix}',
    ],
    isCaption: true,
    createPromotion: ({ count = 0, percent = 0 }) =>
      createTier(count, (priceMinor, fractionDigits) =>
        roundToStep(calculatePercentage(priceMinor, percent), fractionDigits),
      ),
  },
  // "Buy 5, save $1 each"
  {
    phrases: combinePhrases(
      [BUY],
      SAVING.map(phrase => `${phrase} {each}`),
    ),
    isCaption: true,
    createPromotion: ({ count = 0, amountMinor = 0 }) =>
      createTier(count, () => amountMinor),
  },
  // "Save $2 when you buy 3", "$1 off 2"
  {
    phrases: [
      ...combinePhrases(['{buy} {lot}? <count>'], SAVING),
      ...SAVING.map(
        phrase => `${phrase}(?:[ ]on)?(?:[ ]{lot})?[ ]<count>(?!.)`,
      ),
    ],
    isCaption: true,
    createPromotion: ({ count = 0, amountMinor = 0 }) =>
      createSetPrice(count, count, -amountMinor),
  },
];
