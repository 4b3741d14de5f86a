import { createTextBox } from '../../geometry/rotation';
import type { Frame } from '../../geometry/types';
import { collapseSpaces, foldText } from '../../text/foldText';
import type { RecognizedLine, RecognizedWord } from '../types';
import { rewriteCountWords } from './rewriteCountWords';
import { createTextRewriter } from './textRewrites';

/** The geometry of a line or of a part of one. */
export interface TextRegion {
  /** The position in reading order, which stands in for a missing frame. */
  lineIndex: number;
  height: number;
  frame: Frame | null;
  /** The frame of the whole line, where `frame` is that of a part. */
  lineFrame?: Frame | null;
}

export interface TagLine extends TextRegion {
  printedText: string;
  /** Folded and rewritten; see `textRewrites.ts`. */
  text: string;
  words: RecognizedWord[];
}

/** Longer than any line on a tag; bounds the regular expressions' work. */
const MAX_LINE_LENGTH = 200;
/** More than several tags have. Later stages compare lines pairwise. */
const MAX_LINE_COUNT = 60;
/** No upright character is this many times taller than wide. */
const MAX_CHARACTER_ASPECT_RATIO = 6;
/** Tilt inflates the frame of a long line, but not the width of its characters. */
const MIN_LONG_LINE_LENGTH = 20;
const MAX_LONG_LINE_ASPECT_RATIO = 2.8;
const UNKNOWN_HEIGHT = 1;
/** Below the median, since engines miss small print but read slogans and packaging. */
const BODY_TEXT_QUANTILE = 0.4;
const MIN_SAMPLE_SIZE = 3;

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
  // Unlike the frame, the corners give the height of tilted text.
  const cornerHeight = createTextBox(line)?.height ?? 0;
  const isVertical =
    frame !== null &&
    frame.height / frame.width >
      Math.max(1.2, MAX_CHARACTER_ASPECT_RATIO / line.text.length);
  if (isVertical) {
    return frame.width;
  }
  if (isPositive(cornerHeight)) {
    return cornerHeight;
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

/** Restores the space that an engine drops in "RangeWas". */
function splitJoinedWords(text: string): string {
  return text.replace(/([a-z]{2})([A-Z])/g, '$1 $2');
}

/** `symbol` is `TagCurrency.symbol`. Drops blank, overlong and surplus small lines. */
export function normalizeLines(
  lines: RecognizedLine[],
  symbol: string,
): TagLine[] {
  const rewriteText = createTextRewriter(symbol);
  return lines
    .filter(({ text }) => text.length <= MAX_LINE_LENGTH && /\S/.test(text))
    .map((line, lineIndex) => {
      const frame = validateFrame(line.frame);
      return { line, lineIndex, frame, height: getTextHeight(line, frame) };
    })
    .sort((first, second) => second.height - first.height)
    .slice(0, MAX_LINE_COUNT)
    .sort((first, second) => first.lineIndex - second.lineIndex)
    .map(({ line, lineIndex, frame, height }) => {
      const printedText = splitJoinedWords(collapseSpaces(line.text));
      const text = rewriteText(rewriteCountWords(foldText(printedText)));
      const words = line.elements ?? [];
      return { lineIndex, height, frame, printedText, text, words };
    });
}

/**
 * The height of ordinary text, against which a number's prominence is measured.
 * With too few heights, every line counts as prominent.
 */
export function getBodyTextHeight(lines: TagLine[]): number {
  const heights = lines
    .map(line => line.height)
    .filter(height => height !== UNKNOWN_HEIGHT)
    .sort((first, second) => first - second);
  const [lowest = UNKNOWN_HEIGHT] = heights;
  const index = Math.floor((heights.length - 1) * BODY_TEXT_QUANTILE);
  return heights.length < MIN_SAMPLE_SIZE
    ? lowest / 2
    : (heights[Math.max(1, index)] ?? lowest);
}
