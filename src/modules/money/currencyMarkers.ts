import currencySymbolMap from 'currency-symbol-map/map';

/** The content of a regular expression's character class. */
export const CURRENCY_SIGNS = '$¢£¤¥฿֏৳៛﷼元円원\u20a0-\u20c0＄￠￡￥￦';

const SIGN_MARKER = new RegExp(`^[A-Z]{0,3}[${CURRENCY_SIGNS}]$`, 'i');

/** Spellings in everyday use that currency-symbol-map lacks. */
const LOCAL_SPELLINGS: Record<string, string[]> = {
  AED: ['Dhs'],
  CHF: ['Fr', 'SFr'],
  CNY: ['元', '￥'],
  CZK: ['Kc'],
  EUR: ['euro', 'euros'],
  INR: ['Rs'],
  JPY: ['円', '￥'],
  KRW: ['원', '￦'],
  PKR: ['Rs'],
  PLN: ['zl'],
  RUB: ['руб'],
  SAR: ['ر.س'],
  THB: ['บาท'],
  TRY: ['TL'],
  UAH: ['грн'],
  VND: ['đ'],
};

/** Normalized markers that are also words, units, acronyms or model names. */
const AMBIGUOUS_CODE =
  /^(all|amd|ang|bam|bob|btn|che|cop|cup|cve|gel|mad|mop|pen|php|ron|rub|sos|std|svc|top|try)$/;
const AMBIGUOUS_SYMBOL =
  /^([a-z]|ar|br|bs|cf|db|fc|fg|fr|ft|gs|jd|km|kn|ld|le|ls|lt|mk|mt|nu|rf|sm|sucre|um|vt)$/;

/** The markers of each currency. */
const MARKER_GROUPS = Object.entries(currencySymbolMap).map(([code, symbol]) =>
  [code, symbol, ...(LOCAL_SPELLINGS[code] ?? [])].map(normalizeMarker),
);
const KNOWN_MARKERS = new Set(MARKER_GROUPS.flat());

function normalizeMarker(marker: string): string {
  return marker.toLowerCase().replace(/\.$/, '');
}

/** True when `text` is `currencySymbol` or another marker of its currency. */
export function isLocalCurrencyMarker(
  text: string,
  currencySymbol: string,
): boolean {
  const marker = normalizeMarker(text);
  const symbol = normalizeMarker(currencySymbol);
  return (
    marker === symbol ||
    (KNOWN_MARKERS.has(marker) &&
      // "TRY" is a currency code; "Try" is a word.
      (!AMBIGUOUS_CODE.test(marker) || text === text.toUpperCase()) &&
      MARKER_GROUPS.some(
        group => group.includes(marker) && group.includes(symbol),
      ))
  );
}

/**
 * True for `currencySymbol`, a currency sign, an abbreviation or an ISO code.
 * Ambiguous markers ("5 L", "2 CUP") count only in `currencySymbol`'s currency.
 */
export function isCurrencyMarker(
  text: string,
  currencySymbol: string,
): boolean {
  const marker = normalizeMarker(text);
  return (
    SIGN_MARKER.test(text) ||
    (KNOWN_MARKERS.has(marker) &&
      !AMBIGUOUS_CODE.test(marker) &&
      !AMBIGUOUS_SYMBOL.test(marker)) ||
    isLocalCurrencyMarker(text, currencySymbol)
  );
}

/** True for the marker of hundredths in "50¢" and, with a pound sign, in "50p". */
export function isMinorUnitMarker(
  text: string,
  currencySymbol: string,
): boolean {
  return (
    text !== currencySymbol &&
    (/^[¢￠]$/.test(text) || (text === 'p' && currencySymbol === '£'))
  );
}
