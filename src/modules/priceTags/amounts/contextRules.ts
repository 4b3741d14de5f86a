const PRICE_ROLES = [
  'multiBuy',
  /** "2 Stück 3,00": a multi-buy beside a single price, otherwise a pack's price. */
  'countTotal',
  'quantityTier',
  'loyalty',
  /** The price without a loyalty card. */
  'regular',
  /** The price of one unit beside an offer on several. */
  'single',
  /** "Reg. 4.99": the previous price on a sale tag, the regular one beside an offer. */
  'reference',
  'previous',
  'mealDeal',
  'beforeTax',
  'current',
] as const;

export type AmountRole =
  | (typeof PRICE_ROLES)[number]
  | 'notMoney'
  | 'unitPrice'
  | 'saving'
  | 'deposit'
  | 'fee'
  | 'instalment';

/** Phrases are written as in a `Vocabulary`, and match rewritten text. */
interface ContextRule {
  role: AmountRole;
  /** Phrases that end directly before the amount. */
  before?: string[];
  /** Phrases that start directly after the amount. */
  after?: string[];
  /** Phrases on either side, also with other words in between. */
  nearby?: string[];
  /**
   * Restricts the rule to numbers on the same line that match. A number with a
   * currency marker starts with "¤".
   */
  number?: RegExp;
}

/** Spaces are optional, yet "all" and "parm" are not "al l" and "par m". */
const NO_WORD_ENDING = '(?!(?<=[a-z])(?:[glm]|lt)\\b)';
const UNIT = `${NO_WORD_ENDING}{measure}`;
const BASE_MEASURE = `(?:1[0o]{0,3} |7[05] (?=cl))?${UNIT}`;
const MAIN_MEASURE = `(?:(?:1 )?${NO_WORD_ENDING}(?:{kilogram}|{pound}|{litre}|{hectogram})|1[0o]{2} ${UNIT})`;
/** The only capture group of any phrase. */
const COUNT = '(?<![\\d.,/])([2-9]|1\\d|2[04])';
/** Not the number of a price, a size, a date or an age. */
const UNIT_COUNT = `${COUNT}(?![.,/:]?\\d| [%¢]|¤(?!\\s?\\d)| (?:{measure}|{period})\\b)`;
const MINIMUM_QUANTITY = `{minimumCount} ${UNIT_COUNT}`;
const DAY_AND_MONTH = /^(?:[0-2]\d|3[01])[.:](?:0\d|1[0-2])$/;

/** The first rule that matches decides the role of an amount. */
export const CONTEXT_RULES: ContextRule[] = [
  {
    role: 'notMoney',
    number: /^[^¤]/,
    before: ['{identifier}'],
    after: ['{nonMoneySuffix}'],
  },
  {
    role: 'notMoney',
    number: DAY_AND_MONTH,
    before: ['{datePrefix}'],
    after: ['^\\.'],
  },
  // The count of "2/", whose amount is on another line.
  { role: 'notMoney', number: /^(?:\d|10)$/, after: ['/, {multiBuy}'] },
  // "1/2 price", and the date "3/14". A multi-buy has a marker or cents after its slash.
  { role: 'notMoney', number: /^(?:\d\d?|20\d\d)$/, before: ['\\d/'] },
  // "$2.50 lb" and "1.99 kg" are prices, whereas "2.50 kg" is a weight.
  {
    role: 'unitPrice',
    number: /^¤|\d[.,:]?(?:\d9|9\d)$/,
    after: ['{kilogram}, {pound}'],
  },
  { role: 'notMoney', number: /^[^¤]/, after: [`(?!l {item}|{each})${UNIT}`] },
  { role: 'notMoney', number: /^\d+$/, after: ['{countSuffix}'] },
  // "6 Stück" is a count, whereas "99 each" is a price.
  { role: 'notMoney', number: /^\d\d?$/, after: ['(?!{each}){item}'] },
  {
    role: 'saving',
    before: ['{savingPrefix}, (?<!\\S)-$'],
    after: ['{savingSuffix}'],
  },
  {
    role: 'instalment',
    before: ['{instalmentPrefix}'],
    after: ['(?:{per}|al?) {period}, {instalmentSuffix}'],
  },
  {
    role: 'unitPrice',
    before: [
      `(?<![\\d.,])${BASE_MEASURE} =, (?:^|\\()${MAIN_MEASURE}(?= [:/])/?`,
      `(?<!\\d ¤? |¢ )(?:{per} ${BASE_MEASURE}|(?:le|au|al|el) ${MAIN_MEASURE})`,
      `[a-z]*(?:{price}|embalagem) (?:{per}|{article}|{of})? ${MAIN_MEASURE}`,
      `${MAIN_MEASURE} {unitPriceVerb}`,
    ],
    after: [
      `{per} ${BASE_MEASURE}, {article} ${MAIN_MEASURE}, {per} 100(?![\\d.,])`,
      '{per} {serving}, per\\s(?!{item}\\b)[a-z]+, (?:kg|kilo|[li1]b)\\W*$',
    ],
    nearby: ['{unitPriceLabel}, 100 g {perSuffix}'],
  },
  // On a line of their own, "1 kg" is the pack size and "per" names no unit.
  {
    role: 'unitPrice',
    number: /./,
    before: ['(?:^|\\()(?:1 kg|kg|1 l)'],
    after: ['per$'],
  },
  {
    role: 'deposit',
    before: ['{deposit} (?:{of}|{per} {item})?'],
    after: ['{deposit}(?![\\s:¤]*\\d+[.,¢])'],
  },
  { role: 'fee', before: ['{fee}, (?<!\\w|\\b{alternative} )\\+'] },
  // "6 x 0,33"
  { role: 'notMoney', number: /^[^¤]/, before: ['\\d x'] },
  { role: 'mealDeal', nearby: ['{mealDeal}'] },
  { role: 'quantityTier', before: [`${MINIMUM_QUANTITY} {item}? {multiBuy}?`] },
  {
    role: 'multiBuy',
    before: [
      `${COUNT} (?:{item} )?{multiBuy} {current}?, ${COUNT} /, {lot} ${COUNT};? {item}?`,
      `${COUNT} {multiBuyUnit}, ^([2-5]) x, {buy} ${COUNT} {item}? .? (?:{pay}|@)`,
    ],
    after: [`(?:{multiBuy}|{lot}) ${COUNT} {item}?$`],
  },
  {
    role: 'previous',
    before: ['{previous}'],
    nearby: ['{lowestPricePeriod}'],
  },
  { role: 'regular', nearby: ['{regular}'] },
  {
    role: 'single',
    before: ['{alternative}, ^1 (?:{item}|{multiBuy})'],
    nearby: ['{single}'],
  },
  {
    role: 'quantityTier',
    nearby: [
      `${MINIMUM_QUANTITY}[a-z]*, (?:{quantityTier}|{buy}) {lot}? ${UNIT_COUNT}`,
      `${COUNT} {item}? (?:{orMore}|{bought})[a-z]*, ^${COUNT}\\+`,
    ],
  },
  { role: 'loyalty', nearby: ['{loyalty}'] },
  {
    role: 'quantityTier',
    before: ['{average} (?:{article} {item})?'],
    nearby: ['{quantityTier}'],
  },
  { role: 'current', nearby: ['{minimumCount} 1(?![\\d.,])[a-z]*'] },
  { role: 'countTotal', before: [`^${COUNT} (?:{item} a?|[a@=]) {current}?`] },
  // "3 barras 1,50 €". On a line of their own, such words are a pack size.
  {
    role: 'countTotal',
    number: /^¤|[.,]/,
    before: [
      `^${COUNT}\\s(?!{measure}\\b)[a-z]{3}[a-z]* {multiBuy}? {current}?`,
    ],
  },
  { role: 'reference', before: ['{reference}, {maximumPrice}'] },
  {
    role: 'current',
    before: ['{current}, {price}, (?:^|{per}|l) {item}'],
    after: ['(?:{per}|{article})? {item}'],
  },
];

/** True for a role of an amount that a shopper can pay, and for no role. */
export function isPriceRole(role: AmountRole | undefined): boolean {
  return !role || (PRICE_ROLES as readonly AmountRole[]).includes(role);
}
