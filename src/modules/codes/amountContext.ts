/** The text on each side of an amount, with single spaces. */
export interface AmountContext {
  before: string;
  after: string;
}

/** A character class of the Latin, Greek, Cyrillic, Hebrew, Arabic and Thai letters. */
export const LETTERS =
  'A-Za-z\\u00c0-\\u024f\\u0370-\\u052f\\u05d0-\\u06ff\\u0e01-\\u0e3a';

/** `words` is separated by white space; "_" stands for a space within a phrase. */
function createWordPattern(words: string): string {
  const alternatives = words.split(/\s+/).join('|').replace(/_/g, ' ?');
  return `(?:${alternatives})(?![${LETTERS}])`;
}

const WORD_START = `(?:^|[^${LETTERS}])`;
const UNIT = createWordPattern(
  `kg kgs kilo kilos kilogram kilogramm g gr gram grams gramm mg hg lb lbs pound
   oz ounce fl\\.?_oz l lt ltr litre liter litro ml cl dl gal gallon qt m m2 m²
   cm metre meter ft sq\\.?_ft кг г л мл`,
);
const MEASURE = `(?:\\d[\\d.,]* ?)?${UNIT}`;
const PIECE = createWordPattern(
  `ea each pc pcs piece item unit pack pk bag box bottle can jar st stk stück
   packung flasche pièce unité un und unidad unidade ud pz pezzo stuk szt шт`,
);
const PER = createWordPattern('per pro je por par pr\\.? za за');
/** Introduce a unit price only before a unit: "2,99 € le kg". */
const ARTICLE = createWordPattern('a an the le la el al o das');
const MULTI_BUY = createWordPattern('for für pour por voor för x ×');
/** Name an amount that is not the item's price, on either side of it. */
const ADJUSTMENT = createWordPattern(
  `off saving savings discount coupon voucher gift_card rebate cash_back deposit
   shipping delivery fee rabatt gutschein ersparnis gespart sparen günstiger
   pfand versand remise réduction consigne descuento desconto sconto korting
   statiegeld pant скидка`,
);
/** Precede a saving, a former price or a threshold. */
const QUALIFIER = createWordPattern(
  `save saved was rrp msrp reg regular regularly from over under up_to spend win
   worth balance spare spart statt uvp ab économisez avant au_lieu_de ahorra
   ahorro ahorre antes desde economize risparmi bespaar spara spar grundpreis
   kilopreis kg-preis jämförpris jfr-pris
   (?:unit|old|list|original|previous|regular)_price`,
);
const LABEL_END = '[.:= ]*$';

const EXCLUDING_PREFIXES = [
  `${WORD_START}(?:${ADJUSTMENT}|${QUALIFIER})(?: (?:of|sie|von|de|value))?${LABEL_END}`,
  // "Tax: $0.40", unlike "incl. tax $4.99".
  `(?:^|[\\n;|&,+] ?)(?:tax|vat|mwst)${LABEL_END}`,
  // "per kg: $4.99", "1 l = 1,99 €".
  `(?:/|${WORD_START}(?:${PER}|au |le |al )) ?${MEASURE}${LABEL_END}`,
  `${WORD_START}${UNIT} ?= ?$`,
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
  // Any other rate: "/month".
  `^\\.?(?:/| ${PER} )(?!${PIECE})[${LETTERS}]`,
  // "$5M", "$5 million", "5%", or the start of a range.
  '^(?:[a-z%]| (?:[mb]illion|mio)|-\\D?\\d)',
].map(pattern => new RegExp(pattern, 'i'));

const LEADING_MEASURE = new RegExp(`^${MEASURE}`, 'i');

/** True for "kg" and "100 g". */
export function startsWithMeasure(text: string): boolean {
  return LEADING_MEASURE.test(text);
}

/** False for unit prices, savings, former prices, fees, multi-buys and ranges. */
export function isItemPrice({ before, after }: AmountContext): boolean {
  return !(
    EXCLUDING_PREFIXES.some(pattern => pattern.test(before)) ||
    EXCLUDING_SUFFIXES.some(pattern => pattern.test(after))
  );
}
