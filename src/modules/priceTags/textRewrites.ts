import { CURRENCY_SIGNS } from '../money/currencyMarkers';
import {
  CURRENCY_WORDS,
  CYRILLIC_CURRENCIES,
  LEADING_CURRENCY_MARKERS,
} from './vocabulary';

interface TextRewrite {
  pattern: RegExp;
  replacement: string;
  /** Restricts the rewrite to these folded currency symbols. */
  symbols?: string[];
}

function createRewrite(
  pattern: RegExp | string,
  replacement: string,
  symbols?: string[],
): TextRewrite {
  return { pattern: new RegExp(pattern, 'g'), replacement, symbols };
}

/** Restores characters that the engines confuse. Applied in order to folded text. */
const MISREAD_CHARACTERS = [
  // "RS 6,90"
  createRewrite(/r[s$]s?(?= ?\d+[.,]\d)|(?<=\b|(?<!.)de)rs\b/, ' r$', ['r$']),
  // "S2.99"
  createRewrite(/(?<=(?<![a-z\d.,])|\dx|for)s(?=\d)/, '$', ['$']),
  // "E2", "1e99", "?45": PP-OCR has no "£", "€" or "₹".
  createRewrite(/\b[ef](?=\d{1,2}(?!\d))|^e$/, '£', ['£']),
  createRewrite(
    /^e(?=$|\d{1,2}$)|\be(?=\d+[.,]\d\d)|(?:(?<=(?<!.)\d+|[.,]\d\d ?)e|(?<=(?<!.)\d)c)(?=(?:\d\d)?$|\/)/,
    '€',
    ['€'],
  ),
  createRewrite(/\?(?=\d)/, '₹', ['₹']),
  // A raised "¢" on a line of its own
  createRewrite(/^c$/, '¢', ['$']),
  // "12 zt"
  createRewrite(/(?<![a-z])z[t1i]\b/, 'zl', ['zl']),
  // "Ro 7.900"
  createRewrite(/\br[od]?(?=\.? ?\d)/, 'rp', ['rp']),
  // "W1,500"
  createRewrite(/\bw(?= ?\d)/, '₩', ['₩']),
  // "Y298", "98月", "298m"
  createRewrite(/\by(?=\d)|(?<=\d\d)[月丹内門](?!\d)/, '¥', ['¥', '円']),
  createRewrite(/(?<=(?<!.)[\d,]{2,5})[mp]$/, '', ['¥', '円']),
  // "25.000d"
  createRewrite(/(?<=\d{3} ?)d\b/, '₫', ['₫']),
  // Cyrillic in Latin letters: "85р", "кг", "450г", "0,9л", "за".
  createRewrite(/(?<=\b\d+ ?)[pр](?![a-zа-я])/, '₽', CYRILLIC_CURRENCIES),
  createRewrite(/k[rt]\b/, 'kg', CYRILLIC_CURRENCIES),
  createRewrite(/(?<=\d ?)rp?\b/, 'g', CYRILLIC_CURRENCIES),
  createRewrite(/(?<=\d[.,]\d+)n/, 'l ', CYRILLIC_CURRENCIES),
  createRewrite(/(?<!\d)3a(?= ?(1|kg))/, ' za', CYRILLIC_CURRENCIES),
  // The litre of "1 l = 5,98" and "5,98/l".
  createRewrite(
    /(?<=\b1 ?)[1i|](?= ?=)|(?<=(?:[.,]\d\d|€) ?\/)[1i|](?=\)?$)/,
    'l',
  ),
  // Digits: "1O,90", "2.5O", "S.99", "l.99", "B.49". The "l" of "1.5l" stays a unit.
  createRewrite(/(?<=\b[\do]*)o(?=[\do]*[.,]\d)/, '0'),
  createRewrite(/(?<=\d[.,][\do]{0,2}|(?<!.)\W?\d[\do]*)o(?=[\do]*\b)/, '0'),
  createRewrite(/(?<![a-z'])s(?=\d*[.,]\d\d)|(?<=\d[.,]\d?)s(?=\d?\b)/, '5'),
  createRewrite(/\b[il](?=[.,]\d\d)|(?<=\d[.,])[il](?=\d\b)/, '1'),
  createRewrite(/\bb(?=[.,]\d\d)|(?<=\d[.,]\d?)b(?=\d?\b)/, '8'),
];

/** Reduces every currency marker to "¤" and every subunit marker to "¢". */
const MARKERS = [
  // In "any 2 £ 5" the marker does not belong to the 2.
  createRewrite(`(?<=[a-z] ?\\d{1,2}) (?=${LEADING_CURRENCY_MARKERS})`, '; '),
  createRewrite(`(?<![a-zа-я])(?:${CURRENCY_WORDS})(?![a-zа-я])\\.?`, '¤'),
  createRewrite(
    `(?:\\b(?:us|hk|nz|nt|mx|[acrs])(?=\\$))?(?!¢)[${CURRENCY_SIGNS}]`,
    '¤',
  ),
  createRewrite(/(?<=\d)(?:[pc]| ?cents?)(?![a-z\d]|\/u\b)/, '¢'),
  createRewrite(/(?<=\d)p(?=per|each)/, '¢'),
  createRewrite(/(?<=\d) ?cts?\b/, '¢', ['€']),
];

/** Reduces the ways to print a number to those in `AMOUNT_FORMS`. */
const NOTATIONS = [
  // "2·99", "2, 99", "2 .99"
  createRewrite(
    /(?<=\d)(?:[·•]|[.,]{2}| [.,] ?|[.,] )(?=\d\d(?![.,]?\d))/,
    '.',
  ),
  // "1€99", "1€,99", "1 € 99"
  createRewrite(
    /(?<![\d.,])(\d{1,4})(?:[.,]?¤[.,]?| ¤ ?[.,]| ?¤ (?=\d\d$))(\d\d)(?![.,]?\d)/,
    '$1.$2¤',
  ),
  // "25,-", "25:-", "25/-"
  createRewrite(/(?<=\d) ?[.,:/] ?-{1,2}(?! ?\d)/, '.00'),
  // The colon of "29:90" is the Swedish decimal mark.
  createRewrite(/(?<=\d):(?=\d\d)/, '.', ['kr', 'sek']),
  // The peso offer "2 x $150" has no raised cents.
  createRewrite(/^\d ?x ?¤ ?\d{3}$/, '$&.00', ['$']),
  // "-.99"
  createRewrite(/(?<!\d)-{1,2}(?=[.,]\d\d(?!\d))/, '0'),
  // "1 299,00", "12 990", "12. 990"
  createRewrite(
    /(?<=(?<![^ ¤])[1-9]\d{0,2}(?: \d{3})?)[.,]? (?=\d{3}(?:$| ?¤|[.,:]\d\d\b| \d{3}\b))/,
    "'",
  ),
  // "2 99", "129-90", "2'99"
  createRewrite(
    /(?<=(?:(?<!.)\D?|[ ¤/])\d{1,4})[ '"=°*-](?=\d\d ?(?:$|[¤*]|\/ ?[a-z]|ea|lb))/,
    ':',
  ),
];

/** The rewrites for `symbol`, a folded currency symbol, in the order of application. */
export function selectRewrites(symbol: string): TextRewrite[] {
  const escapedSymbol = symbol.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  const customMarker = createRewrite(
    `(?<![a-z])${escapedSymbol}\\.?(?= ?\\d)|(?<=[\\d-] ?)${escapedSymbol}(?![a-z])`,
    '¤',
  );
  const isAbbreviation = /^\D*[a-z\u0370-\u1fff]\D*$/.test(symbol);
  return [
    ...MISREAD_CHARACTERS,
    ...MARKERS,
    ...(isAbbreviation ? [customMarker] : []),
    ...NOTATIONS,
  ].filter(({ symbols }) => symbols?.includes(symbol) ?? true);
}
