import type { DecimalDelimiter } from './types';

/** Code points of zero: Arabic-Indic, Persian, Devanagari, Bengali, Thai, full-width. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xff10];

const PUNCTUATION: Record<string, string> = {
  '٫': '.',
  '．': '.',
  '٬': ',',
  '，': ',',
  '’': "'",
  '−': '-',
  '–': '-',
  '٪': '%',
  '％': '%',
};

/** Zero-width spaces and the direction marks that surround copied amounts. */
const INVISIBLE_MARKS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Replaces the digits and number punctuation of other scripts with ASCII. */
export function normalizeNumerals(text: string): string {
  return text.replace(INVISIBLE_MARKS, '').replace(/[^ -~]/g, character => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find(
      candidate => codePoint >= candidate && codePoint <= candidate + 9,
    );
    return zero === undefined
      ? (PUNCTUATION[character] ?? character)
      : String(codePoint - zero);
  });
}

export function getGroupingMark(delimiter: DecimalDelimiter): DecimalDelimiter {
  return delimiter === '.' ? ',' : '.';
}
