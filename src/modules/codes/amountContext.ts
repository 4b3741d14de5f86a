import { CURRENCY_SIGNS } from '../money/currencyMarkers';
import { ITEM_UNITS, MEASURE_UNITS } from '../priceTags/vocabulary';

/** The text on each side of an amount, with single spaces. */
export interface AmountContext {
  before: string;
  after: string;
}

/** A character class of the Latin, Greek, Cyrillic, Hebrew, Arabic and Thai letters. */
export const LETTERS =
  'A-Za-z\\u00c0-\\u024f\\u0370-\\u052f\\u05d0-\\u06ff\\u0e01-\\u0e3a';

/** `words` has no accents and is separated by white space; "_" joins a phrase. */
function createWordPattern(words: string): string {
  const alternatives = words.split(/\s+/).join('|').replace(/_/g, ' ?');
  return `(?:${alternatives})(?![${LETTERS}])`;
}

const WORD_START = `(?:^|[^${LETTERS}])`;
const UNIT = createWordPattern(`${MEASURE_UNITS} ft`);
const MEASURE = `(?:\\d[\\d.,]* ?)?${UNIT}`;
const PIECE = createWordPattern(`${ITEM_UNITS} unit jar`);
const PER = createWordPattern('per pro je por par pr\\.? za за');
/** Introduce a unit price only before a unit: "2,99 € le kg". */
const ARTICLE = createWordPattern('a an the le la el al o das');
const MULTI_BUY = createWordPattern('for fur pour por voor x ×');
/** Name an amount that is not the item's price, on either side of it. */
const ADJUSTMENT = createWordPattern(
  `off saving savings discount coupon voucher gift_card rebate cash_back deposit
   shipping delivery fee rabatt gutschein ersparnis gespart sparen gunstiger
   pfand versand remise reduction consigne descuento desconto sconto korting
   statiegeld pant скидка`,
);
/** Precede a saving, a former price or a threshold. */
const QUALIFIER = createWordPattern(
  `save saved was rrp msrp reg regular regularly from over under up_to spend win
   worth balance spare spart statt uvp ab economisez avant au_lieu_de ahorra
   ahorro ahorre antes desde economize risparmi bespaar spara spar grundpreis
   kilopreis kg-preis jamforpris jfr-pris
   (?:unit|old|list|original|previous|regular)_price`,
);
const RATE = `(?:/|${WORD_START}(?:${PER}|au |le |al )) ?${MEASURE}`;
const AMOUNT_END = `[.,]\\d\\d ?[${CURRENCY_SIGNS}]? ?`;
const LABEL_END = '[.:= ]*$';

const EXCLUDING_PREFIXES = [
  `${WORD_START}(?:${ADJUSTMENT}|${QUALIFIER})(?: (?:of|sie|von|de|value))?${LABEL_END}`,
  // "Tax: $0.40", unlike "incl. tax $4.99".
  `(?:^|[\\n;|&,+] ?)(?:tax|vat|mwst)${LABEL_END}`,
  // "per kg: $4.99", "1 l = 1,99 €".
  `${RATE} ?: ?$`,
  `(?:^|[^/${LETTERS}])${UNIT} ?(?:=|あたり|当たり|당) ?$`,
  // "per kg $4.99", unlike the total in "$9.98/kg = $4.99".
  `(?<!${AMOUNT_END})${RATE}${LABEL_END}`,
  // "3 for $5", "2/$5".
  `(?:^|[^\\d.,])\\d{1,2}(?: ?${MULTI_BUY} ?|/)$`,
  // A negative amount or the end of a range.
  `${WORD_START}-$`,
].map(pattern => new RegExp(pattern, 'i'));

const EXCLUDING_SUFFIXES = [
  `^ ?(?:de |di )?(?:${ADJUSTMENT}|引き?|할인)`,
  // "/kg", "per 100 g", "a pound", "lb".
  `^\\.? ?\\(?(?:/|${PER}|${ARTICLE}) ?${MEASURE}`,
  `^ ?${UNIT}(?!-)`,
  // "$5 for 3".
  `^ ${MULTI_BUY} (?!1\\b|${MEASURE})\\d`,
  // Any other rate: "/month".
  `^\\.?(?:/| ${PER} )(?!${PIECE})[${LETTERS}]`,
  // "$5M", "$5 million", "5%", or the start of a range.
  `^(?!${PIECE})(?:[a-z%]| (?:[mb]illion|mio)|-\\D?\\d)`,
].map(pattern => new RegExp(pattern, 'i'));

const LEADING_MEASURE = new RegExp(`^${MEASURE}`, 'i');

/** True for "kg" and "100 g". */
export function startsWithMeasure(text: string): boolean {
  return LEADING_MEASURE.test(text);
}

function matchesAny(patterns: RegExp[], text: string): boolean {
  const unaccentedText = text.replace(/[\u00c0-\u024f]/g, letter =>
    letter.normalize('NFD').charAt(0),
  );
  return patterns.some(pattern => pattern.test(unaccentedText));
}

/** False for unit prices, savings, former prices, fees, multi-buys and ranges. */
export function isItemPrice({ before, after }: AmountContext): boolean {
  return !(
    matchesAny(EXCLUDING_PREFIXES, before) ||
    matchesAny(EXCLUDING_SUFFIXES, after)
  );
}
