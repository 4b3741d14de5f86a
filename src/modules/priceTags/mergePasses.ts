import { getOverlapRatio, scaleFrame } from '../geometry/frames';
import { getDigits } from './amounts/extractTokens';
import type { RecognizedLine } from './types';

/** Frames that overlap by this share show the same print. */
const MIN_OVERLAP_RATIO = 0.6;

function scaleLine(line: RecognizedLine, scale: number): RecognizedLine {
  return {
    text: line.text,
    height: line.height * scale,
    frame: line.frame && scaleFrame(line.frame, scale),
    elements: line.elements?.map(({ text, frame }) => ({
      text,
      frame: frame && scaleFrame(frame, scale),
    })),
  };
}

function isCoveredBy(line: RecognizedLine, other: RecognizedLine): boolean {
  return line.frame && other.frame
    ? getOverlapRatio(line.frame, other.frame) >= MIN_OVERLAP_RATIO
    : line.text === other.text;
}

/** A decimal mark counts as much as the two digits that it identifies as cents. */
function getCompleteness({ text }: RecognizedLine): number {
  return getDigits(text).length + (/\d[.,]\d\d/.test(text) ? 2 : 0);
}

/** A single extra digit is as often a misread "¢" or "€" as a recovered digit. */
function isMoreComplete(line: RecognizedLine, other: RecognizedLine): boolean {
  const otherCompleteness = getCompleteness(other);
  return (
    getCompleteness(line) > otherCompleteness + Math.sign(otherCompleteness)
  );
}

/**
 * Merges two engine passes over one photo, keeping the more complete number
 * where both read the same print. `scale` maps `secondLines` to the coordinates
 * of `firstLines`.
 */
export function mergePasses(
  firstLines: RecognizedLine[],
  secondLines: RecognizedLine[],
  scale: number,
): RecognizedLine[] {
  const addedLines = secondLines
    .map(line => scaleLine(line, scale))
    .filter(
      line =>
        !firstLines.some(
          other => isCoveredBy(line, other) && !isMoreComplete(line, other),
        ),
    );
  const keptLines = firstLines.filter(
    line =>
      !addedLines.some(
        other =>
          isCoveredBy(line, other) &&
          /\d/.test(line.text) &&
          isMoreComplete(other, line),
      ),
  );
  return [...keptLines, ...addedLines];
}
