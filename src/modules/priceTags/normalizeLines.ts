import type { Frame } from '../geometry/types';
import { normalizeNumerals } from '../money/numerals';
import { selectRewrites } from './textRewrites';
import type { RecognizedLine, RecognizedWord } from './types';

/** The geometry of a line or of a part of one. */
export interface TextRegion {
  /** The position in reading order, which stands in for a missing frame. */
  lineIndex: number;
  height: number;
  frame: Frame | null;
}

export interface TagLine extends TextRegion {
  printedText: string;
  /** Folded and rewritten; see `textRewrites.ts`. */
  text: string;
  words: RecognizedWord[];
}

/** Longer than any line on a tag; bounds the regular expressions' work. */
const MAX_LINE_LENGTH = 200;
/** No upright character is this many times taller than wide. */
const MAX_CHARACTER_ASPECT_RATIO = 6;
/** Tilt inflates the frame of a long line, but not the width of its characters. */
const MIN_LONG_LINE_LENGTH = 20;
const MAX_LONG_LINE_ASPECT_RATIO = 2.8;
const UNKNOWN_HEIGHT = 1;
const MIN_MEDIAN_SAMPLE_SIZE = 3;

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const FULL_WIDTH_OFFSET = 0xfee0;
/** Characters that have no canonical decomposition. */
const FOLDED_CHARACTERS: Record<string, string> = {
  '￥': '¥',
  '￡': '£',
  '￠': '¢',
  '￦': '₩',
  '—': '-',
  '×': 'x',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ß: 'ss',
};

function foldCharacter(character: string): string {
  if (SUPERSCRIPT_DIGITS.includes(character)) {
    return String(SUPERSCRIPT_DIGITS.indexOf(character));
  }
  if (/[\uff01-\uff5e]/.test(character)) {
    return String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET);
  }
  const baseLetter = /^[a-z]/.exec(character.normalize('NFD'))?.[0];
  return baseLetter ?? FOLDED_CHARACTERS[character] ?? character;
}

/** Lower case without accents. Restores the space that an engine drops in "RangeWas". */
function foldText(text: string): string {
  return normalizeNumerals(text)
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .replace(/(\d)(?=[⁰¹²³⁴-⁹]{2})/g, '$1.')
    .toLowerCase()
    .replace(/[^ -~]/g, foldCharacter);
}

/** The spelling by which tables name a currency: "Kč" gives "kc", "kr." gives "kr". */
export function foldCurrencySymbol(currencySymbol: string): string {
  return foldText(currencySymbol.trim()).replace(/\.$/, '');
}

function isPositive(value: number): boolean {
  return Number.isFinite(value) && value > 0;
}

/** Returns null for a missing, empty or non-finite frame. */
export function validateFrame(frame: Frame | undefined): Frame | null {
  return frame &&
    Number.isFinite(frame.left + frame.top) &&
    isPositive(frame.width) &&
    isPositive(frame.height)
    ? frame
    : null;
}

function getTextHeight(line: RecognizedLine, frame: Frame | null): number {
  const isVertical =
    frame !== null &&
    frame.height / frame.width >
      Math.max(1.2, MAX_CHARACTER_ASPECT_RATIO / line.text.length);
  if (isVertical) {
    return frame.width;
  }
  const height = isPositive(line.height)
    ? line.height
    : (frame?.height ?? UNKNOWN_HEIGHT);
  return frame && line.text.length >= MIN_LONG_LINE_LENGTH
    ? Math.min(
        height,
        (frame.width / line.text.length) * MAX_LONG_LINE_ASPECT_RATIO,
      )
    : height;
}

/** `symbol` is the folded currency symbol. Drops blank and overlong lines. */
export function normalizeLines(
  lines: RecognizedLine[],
  symbol: string,
): TagLine[] {
  const rewrites = selectRewrites(symbol);
  return lines
    .filter(({ text }) => text.length <= MAX_LINE_LENGTH && /\S/.test(text))
    .map((line, lineIndex) => {
      const printedText = line.text.replace(/\s+/g, ' ').trim();
      const frame = validateFrame(line.frame);
      return {
        lineIndex,
        height: getTextHeight(line, frame),
        frame,
        printedText,
        text: rewrites
          .reduce(
            (text, { pattern, replacement }) =>
              text.replace(pattern, replacement),
            foldText(printedText),
          )
          .trim(),
        words: line.elements ?? [],
      };
    });
}

/**
 * The height of ordinary text, against which a number's prominence is measured.
 * With too few heights for a median, every line counts as prominent.
 */
export function getBodyTextHeight(lines: TagLine[]): number {
  const heights = lines
    .map(line => line.height)
    .filter(height => height !== UNKNOWN_HEIGHT)
    .sort((first, second) => first - second);
  const median =
    heights[Math.floor((heights.length - 1) / 2)] ?? UNKNOWN_HEIGHT;
  return heights.length < MIN_MEDIAN_SAMPLE_SIZE ? median / 2 : median;
}
