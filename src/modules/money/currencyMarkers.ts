import currencySymbolMap from 'currency-symbol-map/map';

const SIGN_MARKER = /^[A-Z]{0,3}[$¢£¤¥฿֏元円원\u20a0-\u20c0＄￠￡￥￦]$/i;

/** Single Latin letters are excluded: in "5 L" and "5K" they are not money. */
const WORD_MARKERS = new Set(
  Object.entries(currencySymbolMap)
    .flat()
    .filter(marker => !/^[A-Z]$/i.test(marker))
    .map(normalizeMarker),
);

function normalizeMarker(marker: string): string {
  return marker.toLowerCase().replace(/\.$/, '');
}

/** True for `currencySymbol`, a currency sign, an abbreviation or an ISO code. */
export function isCurrencyMarker(
  text: string,
  currencySymbol: string,
): boolean {
  const marker = normalizeMarker(text);
  return (
    marker === normalizeMarker(currencySymbol) ||
    SIGN_MARKER.test(text) ||
    WORD_MARKERS.has(marker)
  );
}
