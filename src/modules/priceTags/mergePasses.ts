import { getOverlapRatio, scaleFrame } from '../geometry/frames';
import { getDigits } from './extractTokens';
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

/** Engines drop characters far more often than they invent them. */
function getCompleteness({ text }: RecognizedLine): number {
  return getDigits(text).length + (/\d[.,]\d\d/.test(text) ? 1.5 : 0);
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
          other =>
            isCoveredBy(line, other) &&
            getCompleteness(other) >= getCompleteness(line),
        ),
    );
  const keptLines = firstLines.filter(
    line =>
      !addedLines.some(
        other =>
          isCoveredBy(line, other) &&
          /\d/.test(line.text) &&
          getCompleteness(other) > getCompleteness(line),
      ),
  );
  return [...keptLines, ...addedLines];
}
