import { createLazyValue } from '../../createLazyValue';
import { compilePhrases } from '../../vocabulary/phrases';
import type { TagLine } from '../lines/normalizeLines';

export interface NameLine extends TagLine {
  /** See `rateNameLine`. */
  rating: number;
}

const LETTERS = /[A-Za-zÀ-ÖØ-öø-ɏͰ-ӿḀ-ỿ]/g;
const PRONOUNCEABLE_WORD = /(?=[a-z]*[aeiouy])[a-z]{3}|[α-ωа-я]{3}/;
const AMOUNT =
  /¤ ?\d|\d ?¤|\d¢\W*[a-z]{0,4}\W*$|\d[.,]\d\d(?!\d| ?(?:l|kg|oz|fl|%))/;
const MIN_LETTER_RATIO = 0.4;
const LOWER_CASE_WORDS = / [a-zà-ÿ]/g;
const MAX_LOWER_CASE_WORD_COUNT = 11;

/** Signs that a printed line is no name or was misread, each with its weight. */
const DEFECTS: [pattern: RegExp, weight: number][] = [
  // A character that product names do not contain.
  [/[^\w À-ɏͰ-ӿḀ-ỿ.,'’"“”&%+/()*!®™-]/, 0.6],
  // A change of case inside a word: "ToMAToES".
  [
    /\b[A-Za-z]?[a-z][A-Z]{2}|[A-Z]{2}(?:[a-z]+[A-Z]|[a-z]{3})|[a-z][A-Z][a-z]?[A-Z]/,
    0.5,
  ],
  // An item number, a date or a postal code.
  [/\d{5}|\d[/.]\d\d[/.]\d|\d, ?20\d\d|\b[A-Z]\w[A-Z] \d[A-Z]\d$/, 0.35],
  // Scattered letters.
  [/(?:\b[A-Za-z]{1,2} ){2}|\b[A-Z] [A-Z]$/, 0.7],
  // An unpronounceable run.
  [/[bcdfgjklmnpqvwxz]{6}|([a-z])\1\1/i, 0.6],
  // The cut-off end of a word, or the rest of a sentence.
  [/^[a-z]/, 0.7],
  // A sentence, a field or a bullet point.
  [/(?: [a-z]+){4}[.,;]| [A-Za-z]{6,}[.!]$|[a-z][:;]|[A-Z]:\d|^[•·>]/, 0.4],
];

const getSloganPattern = createLazyValue(
  () => new RegExp(compilePhrases(['{slogan}'])),
);

/** True when `lines` consist mostly of a slogan that no single one contains. */
export function isSplitSlogan(lines: TagLine[]): boolean {
  const text = lines.map(line => line.text).join(' ');
  return (getSloganPattern().exec(text)?.[0].length ?? 0) * 2 > text.length;
}

/** True for running text, such as terms of credit or cooking instructions. */
export function isParagraph(lines: TagLine[]): boolean {
  const text = lines.map(line => line.printedText).join(' ');
  return (
    (text.match(LOWER_CASE_WORDS)?.length ?? 0) > MAX_LOWER_CASE_WORD_COUNT
  );
}

export function countLetters(text: string): number {
  return text.match(LETTERS)?.length ?? 0;
}

/** How much `line` reads like a part of a product name, from 0 to 1. */
export function rateNameLine({ printedText, text }: TagLine): number {
  const isName =
    countLetters(printedText) >= printedText.length * MIN_LETTER_RATIO &&
    PRONOUNCEABLE_WORD.test(text) &&
    !AMOUNT.test(text) &&
    !getSloganPattern().test(text);
  return isName
    ? DEFECTS.reduce(
        (rating, [pattern, weight]) =>
          pattern.test(printedText) ? rating * weight : rating,
        1,
      )
    : 0;
}

/** Removes noise characters, and repairs "Bar5OG" and "C0RN". */
export function cleanNameText(printedText: string): string {
  return printedText
    .replace(/^[^\wÀ-ỿ("]+|[^\wÀ-ỿ.,)%"&+]+$/g, '')
    .replace(/\d[\dO]+(?= ?(?:g|G|ml|ML)\b)/g, size => size.replace(/O/g, '0'))
    .replace(/([A-Z])0(?=[A-Z]{2})/g, '$1O')
    .replace(/([A-Za-z]{3})(?=\d[\d.,]* ?[A-Za-z]{1,2}\b)/g, '$1 ');
}
