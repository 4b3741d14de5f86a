/**
 * Word lists are regular expression alternatives in lower case without
 * accents. Odd spellings are the engines' misreadings: "1b" and "ib" for "lb",
 * "py6" for "руб", "wt" for "шт".
 */

/** Units by which loose goods are sold, keyed by their display name. */
export const SALE_UNITS = {
  kg: 'kgs?|k[q9]|kilo(?:gramm?[eo]?)?s?|кг',
  hg: 'hg|etto',
  g: 'g|gr|gms?|gramm?[eo]?s?|гр?',
  lb: '[li1]bs?|pounds?|libras?|livre',
  oz: '(?:fl\\.?\\s?)?[o0]z|ounces?',
  l: 'l|ltr?s?|lit(?:er|re|r[oa]?)s?|л',
  ml: 'm[li1]|мл',
};

export const MEASURE_UNITS = [
  ...Object.values(SALE_UNITS),
  'mg|[cd]l|cc|gal(?:lon)?|qt|quart|pt|pint|[cm]?m|met(?:er|re|ro)|inch|sq\\.?\\s?ft',
  'kcal|kj|mah|[gt]b|watts?|vol|doz(?:en)?|sheets?|shts?|wash(?:es)?|loads?|wl',
].join('|');

/** A price per one of these is the price of the item. */
export const ITEM_UNITS = [
  'ea|each|items?|pcs?|pieces?|pk|pkg|packs?|box|bag|bottle|bunch|can|case|punnet',
  'st|stk|stuck|stuks?|styck|packung|flasche|kpl|szt|ks|buc|db|wt|шт',
  'un|und?|unid(?:ade?)?s?|uds?|unite|pz|pza|pezz[oi]|pieza|cada|c/u|個|个|本|개',
].join('|');

/** Markers that are printed only before the number. */
export const LEADING_CURRENCY_MARKERS = 'r\\$|[£¥₹₩]';

/** Most ISO codes are left out, because "ALL", "CUP" and "TOP" are words on tags. */
export const CURRENCY_WORDS = [
  'eur|euros?|usd|gbp|chf|s?fr|kr|[dn][ko]k|sek|zl|pln|kc|czk|huf|lei|ron',
  'py[6b]|руб|грн|лв|(?<!\\d)r[spm]|inr|idr|php|aed|vnd|yen|won',
].join('|');

/** Currencies of countries whose tags are printed in Cyrillic. */
export const CYRILLIC_CURRENCIES = ['₽', 'руб', 'р', '₴', 'грн', '₸', 'лв'];

/** Currencies of countries whose script the engines turn into Latin noise. */
export const NON_LATIN_CURRENCIES = [
  ...CYRILLIC_CURRENCIES,
  ...['¥', '円', '元', '₩', '원', '฿', '₪', '֏', '₾'],
];

/**
 * The runs of digits that more likely have raised cents than not, by currency:
 * "199" is $1.99 but 199 kr. They start at about ten times a typical grocery
 * price, where both readings are equally far from it.
 */
export const RAISED_CENTS_PATTERNS = [
  { pattern: /\d{3}/, symbols: ['r$', 'zl', 'lei', 'rm', 'aed', '₪', 'лв'] },
  // Öre are multiples of five, whereas whole prices end in 9.
  { pattern: /[3-9]\d[05]$|\d{3}[0-8]$/, symbols: ['kr', 'nok', 'sek', 'dkk'] },
  { pattern: /[5-9]\d\d|\d{4}/, symbols: ['r', 'hk$', 'mx$'] },
  { pattern: /\d{4}/, symbols: ['kc', '₺', 'tl', '₴', 'грн', '₱', '¥'] },
  { pattern: /[2-9]\d{3}|\d{5}/, symbols: ['₽', 'руб', 'р'] },
  // These tags print no cents other than "00".
  { pattern: /\d{3}00$/, symbols: ['₹', 'rs', '₨', '৳', '฿', 'nt$', '₦'] },
];
export const DEFAULT_RAISED_CENTS_PATTERN = /[2-4]9|[5-9]\d|\d{3}/;

/** Japanese consumption tax on food and on other goods. */
export const YEN_TAX_PERCENTAGES = [8, 10];
