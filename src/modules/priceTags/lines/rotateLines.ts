import { sortBy } from '../../collections';
import { getBoundingFrame } from '../../geometry/frames';
import {
  createTextBox,
  findDominantAngle,
  hasDirection,
  rotateFrame,
  rotatePoint,
} from '../../geometry/rotation';
import type { RecognizedLine, RecognizedWord } from '../types';

/** In radians. Under a smaller tilt, engines leave the boxes of short texts level. */
const MIN_TEXT_ANGLE = 0.1;

/**
 * The tag's reading direction in radians; 0 for level text and without corner points.
 * Lines that run across the tallest number, such as a code along an edge, do not count.
 */
export function findTextAngle(lines: RecognizedLine[]): number {
  const boxes = lines.flatMap(line => createTextBox(line) ?? []);
  const [tallestNumber] = sortBy(
    boxes.filter(({ text }) => /\d\D?\d/.test(text)),
    box => -box.height,
  );
  const angle = findDominantAngle(
    boxes.filter(
      box =>
        hasDirection(box) &&
        Math.cos(box.angle - (tallestNumber?.angle ?? 0)) > Math.SQRT1_2,
    ),
  );
  return Math.abs(angle) >= MIN_TEXT_ANGLE ? angle : 0;
}

function rotateWord(word: RecognizedWord, angle: number): RecognizedWord {
  const cornerPoints = word.cornerPoints?.map(point =>
    rotatePoint(point, angle),
  );
  const frame = cornerPoints?.length
    ? getBoundingFrame(cornerPoints)
    : word.frame && rotateFrame(word.frame, angle);
  return { text: word.text, frame, cornerPoints };
}

export function rotateLines(
  lines: RecognizedLine[],
  angle: number,
): RecognizedLine[] {
  return lines.map(line => {
    const rotated = rotateWord(line, angle);
    return {
      ...rotated,
      height: rotated.frame?.height ?? line.height,
      elements: line.elements?.map(word => rotateWord(word, angle)),
    };
  });
}
