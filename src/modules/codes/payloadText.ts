import { collapseSpaces } from '../text/foldText';
import { MAX_ITEM_NAME_LENGTH } from '../trips/limits';

/** Anything except white space, control characters and zero-width spaces. */
const VISIBLE_CHARACTER = /(?![\s\u200b])[!-~\u00a1-\uffff]/;
const CONTROL_CHARACTER = /[^ -~\u00a0-\uffff]/g;
/** ISO/IEC 15424 identifiers of Code 128, EAN/UPC, DataBar, Data Matrix and QR. */
const SYMBOLOGY_IDENTIFIER = /^\][CEedQ]\d/;
const GS1_PREFIXES = ['\u001d', ']C1', ']e0', ']d2', ']Q3'];

function trimInvisible(text: string): string {
  const startIndex = text.search(VISIBLE_CHARACTER);
  if (startIndex < 0) {
    return '';
  }
  let endIndex = text.length;
  while (!VISIBLE_CHARACTER.test(text.charAt(endIndex - 1))) {
    endIndex -= 1;
  }
  return text.slice(startIndex, endIndex);
}

/** Removes what decoders add to a payload: a symbology identifier and padding. */
export function extractPayload(value: string): string {
  return trimInvisible(trimInvisible(value).replace(SYMBOLOGY_IDENTIFIER, ''));
}

export function hasGs1Prefix(value: string): boolean {
  return GS1_PREFIXES.some(prefix => value.startsWith(prefix));
}

/** Returns one line of at most `MAX_ITEM_NAME_LENGTH` code points. */
export function formatItemName(text: string): string {
  const line = collapseSpaces(text.replace(CONTROL_CHARACTER, ' '));
  return Array.from(line).slice(0, MAX_ITEM_NAME_LENGTH).join('').trim();
}
