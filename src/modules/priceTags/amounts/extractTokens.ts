import type { Frame } from '../../geometry/types';
import { findNumbers } from '../../money/numberGrammar';
import {
  getBodyTextHeight,
  validateFrame,
  type TagLine,
  type TextRegion,
} from '../lines/normalizeLines';

/** A number with the text around it. */
export interface Token extends TextRegion {
  /** Digits and the marks between them. */
  text: string;
  marker: 'currency' | 'subunit' | null;
  /** The rest of the line on each side, without the marker. */
  before: string;
  after: string;
  /** `height` as a multiple of the height of ordinary text. */
  prominence: number;
}

/** A marker between two numbers belongs to the one that it touches, else to the first. */
const LEADING_MARKER = /¤$|(?<!\d ?)¤ $/;
const TRAILING_MARKER = /^ ?[¤¢](?!\d)/;
/** Later stages compare tokens pairwise, so only the tallest are kept. */
const MAX_TOKEN_COUNT = 60;

export function getDigits(text: string): string {
  return text.replace(/\D/g, '');
}

function findWordFrame(line: TagLine, numberText: string): Frame | null {
  const digits = getDigits(numberText);
  const words = line.words.filter(word => getDigits(word.text) === digits);
  return words.length === 1 ? validateFrame(words[0]?.frame) : null;
}

/** Assumes that all characters of the line are equally wide. */
function estimateFrame(
  { frame, text }: TagLine,
  before: string,
  after: string,
): Frame | null {
  if (!frame) {
    return null;
  }
  const characterWidth = frame.width / text.length;
  return {
    left: frame.left + before.length * characterWidth,
    top: frame.top,
    width: frame.width - (before.length + after.length) * characterWidth,
    height: frame.height,
  };
}

function createToken(
  line: TagLine,
  { text, index }: { text: string; index: number },
  bodyTextHeight: number,
): Token {
  const before = line.text.slice(0, index).replace(LEADING_MARKER, '');
  const after = line.text
    .slice(index + text.length)
    .replace(TRAILING_MARKER, '');
  const markedText = line.text.slice(
    before.length,
    line.text.length - after.length,
  );
  const markerType = markedText.endsWith('¢') ? 'subunit' : 'currency';
  const wordFrame = findWordFrame(line, text);
  const height = Math.min(line.height, wordFrame?.height ?? Infinity);
  return {
    lineIndex: line.lineIndex,
    height,
    frame: wordFrame ?? estimateFrame(line, before, after),
    lineFrame: line.frame,
    text,
    marker: markedText === text ? null : markerType,
    before,
    after,
    prominence: height / bodyTextHeight,
  };
}

/** Returns the numbers in `lines`, tallest first. */
export function extractTokens(lines: TagLine[]): Token[] {
  const bodyTextHeight = getBodyTextHeight(lines);
  return lines
    .flatMap(line =>
      findNumbers(line.text).map(number =>
        createToken(line, number, bodyTextHeight),
      ),
    )
    .sort((first, second) => second.height - first.height)
    .slice(0, MAX_TOKEN_COUNT);
}
