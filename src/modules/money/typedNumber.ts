import { getOtherMark } from './numberGrammar';
import type { DecimalDelimiter } from './types';

/** The text of a number field. */
export interface TypedNumber {
  text: string;
  /** True while the delimiter in `text` stands for the other mark, which was typed. */
  isMarkReplaced: boolean;
}

interface TypingRules {
  delimiter: DecimalDelimiter;
  maxDecimals: number;
}

/** Writes either mark as the delimiter, where it can only be a decimal mark. */
export function normalizeDecimalMark(
  text: string,
  { delimiter, maxDecimals }: TypingRules,
): string {
  const fraction = /^\d*[.,](\d*)$/.exec(text)?.[1];
  return maxDecimals > 0 &&
    fraction !== undefined &&
    fraction.length <= maxDecimals
    ? text.replace(/[.,]/, delimiter)
    : text;
}

/**
 * Displays a typed mark as the delimiter, and restores it once further input shows
 * that it groups thousands. Typing therefore gives the same number as pasting.
 */
export function applyTextEdit(
  previous: TypedNumber,
  editedText: string,
  rules: TypingRules,
): TypedNumber {
  const { delimiter } = rules;
  const isAtEnd =
    editedText.startsWith(previous.text) ||
    previous.text.startsWith(editedText);
  // Changing the text after an edit in its middle would move the caret to the end.
  if (!isAtEnd) {
    return { text: editedText, isMarkReplaced: false };
  }
  const typedText = previous.isMarkReplaced
    ? editedText.replace(delimiter, getOtherMark(delimiter))
    : editedText;
  const text = normalizeDecimalMark(typedText, rules);
  return { text, isMarkReplaced: text !== typedText };
}
