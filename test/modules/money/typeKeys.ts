import { applyTextEdit } from '../../../src/modules/money/typedNumber';
import type { DecimalDelimiter } from '../../../src/modules/money/types';

const EMPTY_FIELD = { text: '', isMarkReplaced: false };

export function typeKeys(
  keys: string,
  delimiter: DecimalDelimiter,
  maxDecimals = 2,
) {
  return [...keys].reduce(
    (field, key) =>
      applyTextEdit(field, field.text + key, { delimiter, maxDecimals }),
    EMPTY_FIELD,
  ).text;
}

export function pasteText(text: string, delimiter: DecimalDelimiter) {
  return applyTextEdit(EMPTY_FIELD, text, { delimiter, maxDecimals: 2 }).text;
}
