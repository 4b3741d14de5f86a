import { createLazyValue } from '../../createLazyValue';
import { CURRENCY_SIGNS } from '../../money/currencyMarkers';
import { normalizeNotation } from '../../money/numberGrammar';
import { expandTerms } from '../../vocabulary/phrases';
import { CYRILLIC_SYMBOLS } from '../tagCurrency';

interface TextRewrite {
  pattern: RegExp;
  replacement: string;
  /** Restricts the rewrite to these folded currency symbols. */
  symbols?: string[];
}

/** A longer line without a digit is neither a misread amount nor its marker. */
const MAX_MARKER_LINE_LENGTH = 8;
const CURRENCY_SIGN = new RegExp(
  `(?:\\b(?:us|hk|nz|nt|mx|[acrs])(?=\\$))?(?!¢)[${CURRENCY_SIGNS}]`,
  'g',
);

function createRewrite(
  pattern: RegExp | string,
  replacement: string,
  symbols?: string[],
): TextRewrite {
  return { pattern: new RegExp(pattern, 'g'), replacement, symbols };
}

/** Restores characters that the engines confuse. Applied in order to folded text. */
const createCharacterRewrites = () => [
  // "RS 6,90"
  createRewrite(/r(?:s| ?\$)s?(?= ?\d+[.,]\d)|(?<=\b|(?<!.)de)rs\b/, ' r$', [
    'r$',
  ]),
  // "3x R$ 19,90" is an instalment, whereas "2 x $25" is a multi-buy.
  createRewrite(/x(?<=\d ?x)(?= *r\$)/, 'x de ', ['r$']),
  // An item number has no cents, so the "#" of "#12,90" is a currency sign.
  createRewrite(/^#(?=\d{1,3}[.,]\d\d$)/, '¤'),
  // "S2.99"
  createRewrite(/(?<=(?<![a-z\d.,])|\dx|for)s(?=\d)|^s$/, '$', ['$']),
  // "E2", "1e99": PP-OCR has neither "£" nor "€".
  createRewrite(/\b[ef](?=\d{1,2}(?!\d))|^e$/, '£', ['£']),
  createRewrite(
    /^e(?=$|\d{1,2}$)|\be(?=\d+[.,]\d\d)|(?<=(?<!.)\d+|[.,]\d\d ?)e(?=(?:\d\d)?$|\/)/,
    '€',
    ['€'],
  ),
  // A raised "¢" on a line of its own
  createRewrite(/^c$/, '¢', ['$']),
  // "Ro 7.900"
  createRewrite(/\br[od]?(?=\.? ?\d)/, 'rp', ['rp']),
  // "W1,500"
  createRewrite(/\bw(?= ?\d)/, '₩', ['₩']),
  // "Y298", "98月"
  createRewrite(/\by(?=\d)|(?<=\d\d)[月丹内門](?!\d)/, '¥', ['¥', '円']),
  // "25.000d"
  createRewrite(/(?<=\d{3} ?)d\b/, '₫', ['₫']),
  // Cyrillic in Latin letters: "85р", "кг", "450г", "0,9л", "за".
  createRewrite(/(?<=\b\d+ ?)[pр](?![a-zа-я])/, '₽', CYRILLIC_SYMBOLS),
  createRewrite(/k[rt]\b/, 'kg', CYRILLIC_SYMBOLS),
  createRewrite(/(?<=\d ?)rp?\b/, 'g', CYRILLIC_SYMBOLS),
  createRewrite(/(?<=\d[.,]\d+)n/, 'l ', CYRILLIC_SYMBOLS),
  createRewrite(/(?<!\d)3a(?= ?(1|kg))/, ' za', CYRILLIC_SYMBOLS),
  // The litre of "1 l = 5,98" and "5,98/l".
  createRewrite(
    /(?<=\b1 ?)[1i|](?= ?=)|(?<=(?:[.,]\d\d|€) ?\/)[1i|](?=\)?$)/,
    'l',
  ),
  // The litre of "0,5 l Kasten" and "1,25-l-Flasche".
  createRewrite(/(\b\d[.,]\d\d?[ -])[1i|](?=[ -][a-z]{3})/, '$1l'),
  // Labels cut long names off, so that "33cl" ends as "33c".
  createRewrite(/c$(?<=[a-z]{3} ?(?:2[05]|33|44|[457]0|75)c)/, 'cl', ['€']),
  // "/KO"
  createRewrite(/\/k[oa08]?$/, '/kg'),
  // "2 F0R"
  createRewrite(/0(?<=[a-z]0)(?=[a-y])/, 'o'),
  // "3OOG"
  createRewrite(/(?<=\do?)o(?=o? ?(?:g|ml)\b)/, '0'),
  // "Half dozen $6" has the form of "6 pcs $6".
  createRewrite(/^(?:half|1\/2) (?:a )?dozen(?= (?:for|[$£€]))/, '6 pcs'),
  // The ordinal "2º", which folds to "2o".
  createRewrite(/(?<=(?<!.)[23])o(?= ?[a-z-])/, '°'),
  // Digits: "1O,90", "2.5O", "S.99", "l.99", "B.49". The "l" of "1.5l" stays a unit.
  createRewrite(/(?<=\b[\do]*)o(?=[\do]*[.,]\d)/, '0'),
  createRewrite(/(?<=\d[.,][\do]{0,2}|(?<!.)\W?\d[\do]*)o(?=[\do]*\b)/, '0'),
  createRewrite(/(?<![a-z'])s(?=\d*[.,]\d\d)|(?<=\d[.,]\d?)s(?=\d?\b)/, '5'),
  createRewrite(/\b[il](?=[.,]\d\d)|(?<=\d[.,])[il](?=\d\b)/, '1'),
  createRewrite(/\bb(?=[.,]\d\d)|(?<=\d[.,]\d?)b(?=\d?\b)/, '8'),
];

/** Reduces every currency marker to "¤" and every subunit marker to "¢". */
const createMarkerRewrites = () => [
  // In "any 2 £ 5" the marker does not belong to the 2.
  createRewrite(/(?<=[a-z] ?\d{1,2}) (?=r\$|[£¥₹₩]|[$€] \d+[.,]\d)/, '; '),
  createRewrite(expandTerms('(?<![a-zа-я]){currency}(?![a-zа-я])\\.?'), '¤'),
  createRewrite(CURRENCY_SIGN, '¤'),
  createRewrite(/(?<=\d)(?:[pc]| ?cents?)(?![a-z\d]|\/u\b)/, '¢'),
  createRewrite(/(?<=\d)(?:p(?=per|each)|c(?=dep)|cent(?=pfand))/, '¢'),
  createRewrite(/(?<=\d) ?cts?\b/, '¢', ['€']),
];

/** Closes the gaps that an engine leaves around a decimal or grouping mark. */
const createMarkRewrites = () => [
  // "2·99", "2, 99", "2 .99"
  createRewrite(
    /(?<=\d)(?:[·•]|[.,]{2}| [.,] ?|[.,] )(?=\d\d(?![.,]?\d| ?%))/,
    '.',
  ),
  // The colon of "29:90" is the Swedish decimal mark.
  createRewrite(/(?<=\d):(?=\d\d)/, '.', ['kr', 'sek']),
  // Small print loses the mark of "5.74 (inc. VAT)".
  createRewrite(expandTerms('^(\\d{1,3})(?=\\d\\d ?\\(\\D{1,6}{tax})'), '$1.', [
    '£',
    '€',
  ]),
  // "-.99"
  createRewrite(/(?<!\d)-{1,2}(?=[.,]\d\d(?!\d))/, '0'),
];

/** "2 99", "129-90", "2'99" */
const RAISED_CENTS_GAP =
  /[ '"=°*-](?=\d\d ?(?:$|[¤*]|\/ ?[a-z]|ea|lb))(?<=(?:(?<!.)\D?|[ ¤/])\d{1,4}.)/g;

const getRewrites = createLazyValue(() => [
  ...createCharacterRewrites(),
  ...createMarkerRewrites(),
  ...createMarkRewrites(),
]);

/** For a symbol such as "DT", which is a marker only to the shoppers who use it. */
function createAbbreviationRewrites(symbol: string): TextRewrite[] {
  const escapedSymbol = symbol.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  const source = `(?<![a-z])${escapedSymbol}\\.?(?= ?\\d)|(?<=[\\d-] ?)${escapedSymbol}(?![a-z])`;
  return /^[^\d$]*[a-z\u0370-\u1fff][^\d$]*$/.test(symbol)
    ? [createRewrite(source, '¤')]
    : [];
}

/**
 * Returns a function that reduces the amounts in folded text to the forms of
 * `amountForms.ts`. `symbol` is `TagCurrency.symbol`.
 */
export function createTextRewriter(symbol: string): (text: string) => string {
  const rewrites = [
    ...getRewrites().filter(({ symbols }) => symbols?.includes(symbol) ?? true),
    ...createAbbreviationRewrites(symbol),
  ];
  return foldedText => {
    if (foldedText.length > MAX_MARKER_LINE_LENGTH && !/\d/.test(foldedText)) {
      return foldedText.replace(CURRENCY_SIGN, '¤');
    }
    const text = rewrites.reduce(
      (result, { pattern, replacement }) =>
        result.replace(pattern, replacement),
      foldedText,
    );
    return normalizeNotation(text).replace(RAISED_CENTS_GAP, ':').trim();
  };
}
