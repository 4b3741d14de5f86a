import type { DecimalDelimiter } from './types';

/**
 * Returns the text that a number field displays during typing. Only marks are
 * replaced and no character is dropped, so unreadable text reaches the parser
 * and is reported instead of becoming another number.
 */
export function normalizeTypedMarks(
  text: string,
  delimiter: DecimalDelimiter,
  maxDecimals: number,
): string {
  const fraction = /^\d*[.,](\d*)$/.exec(text)?.[1];
  if (fraction !== undefined && fraction.length <= maxDecimals) {
    return text.replace(/[.,]/, delimiter);
  }
  // A second mark shows that the first one, displayed as `delimiter`, grouped thousands.
  return text.replace(/^(\d{1,3})[.,](\d{2,3})([.,])$/, '$1$3$2$3');
}
