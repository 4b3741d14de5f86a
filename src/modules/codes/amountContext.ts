import { createLazyValue } from '../createLazyValue';
import { CURRENCY_SIGNS } from '../money/currencyMarkers';
import { foldText } from '../text/foldText';
import { expandTerms } from '../vocabulary/phrases';

/** The text on each side of an amount, with single spaces. */
export interface AmountContext {
  before: string;
  after: string;
}

const WORD_START = '(?<![a-zа-я])';
const WORD_END = '(?![a-zа-я])';
const UNIT = `{measure}${WORD_END}`;
const MEASURE = `(?:\\d[\\d.,]* ?)?${UNIT}`;
const ITEM = `{item}${WORD_END}`;
const RATE = `(?:/|${WORD_START}(?:{per}\\.?${WORD_END}|au |le |al )) ?${MEASURE}`;
const AMOUNT_END = `[.,]\\d\\d ?[${CURRENCY_SIGNS}]? ?`;
const LABEL_END = '[.:= ]*$';

const EXCLUDING_PREFIXES = [
  `${WORD_START}(?:{savingPrefix}|{deposit}|{fee}|{threshold}|{previous}|{reference}|{unitPriceLabel})(?: {of})?${LABEL_END}`,
  // "Tax: $0.40", unlike "incl. tax $4.99".
  `(?:^|[\\n;|&,+] ?){tax}${LABEL_END}`,
  // "per kg: $4.99", "1 l = 1,99 €".
  `${RATE} ?: ?$`,
  `(?<!/)${WORD_START}${UNIT} ?(?:=|{perSuffix}) ?$`,
  // "per kg $4.99", unlike the total in "$9.98/kg = $4.99".
  `(?<!${AMOUNT_END})${RATE}${LABEL_END}`,
  // "3 for $5", "2/$5".
  '(?<![\\d.,])\\d{1,2}(?: ?(?:{multiBuy}|x) ?|/)$',
  // A negative amount or the end of a range.
  `${WORD_START}-$`,
];

const EXCLUDING_SUFFIXES = [
  `^ ?(?:{of} )?(?:{savingSuffix}|{deposit}|{instalmentSuffix})${WORD_END}`,
  // "/kg", "per 100 g", "a pound", "lb".
  `^\\.? ?\\(?(?:/|(?:{per}|{article})${WORD_END})\\.? ?${MEASURE}`,
  `^ ?${UNIT}(?!-)`,
  // "$5 for 3".
  `^ (?:{multiBuy}|x) (?!1\\b|${MEASURE})\\d`,
  // Any other rate: "/month".
  `^\\.?(?:/| (?!/){per} )(?!${ITEM})[a-zа-я]`,
  // "$5M", "$5 million", "5%", or the start of a range.
  `^(?!${ITEM})(?:[a-z%]| {magnitude}|-\\D?\\d)`,
];

function compilePatterns(sources: string[]): RegExp {
  return new RegExp(expandTerms(sources.join('|')));
}

const getPatterns = createLazyValue(() => ({
  excludingPrefix: compilePatterns(EXCLUDING_PREFIXES),
  excludingSuffix: compilePatterns(EXCLUDING_SUFFIXES),
  leadingMeasure: compilePatterns([`^${MEASURE}`]),
}));

/** True for "kg" and "100 g". */
export function startsWithMeasure(text: string): boolean {
  return getPatterns().leadingMeasure.test(foldText(text));
}

/** False for unit prices, savings, former prices, fees, multi-buys and ranges. */
export function isItemPrice({ before, after }: AmountContext): boolean {
  const { excludingPrefix, excludingSuffix } = getPatterns();
  return !(
    excludingPrefix.test(foldText(before)) ||
    excludingSuffix.test(foldText(after))
  );
}
