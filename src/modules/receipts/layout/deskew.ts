import { getCenter, getRight } from '../../geometry/frames';
import {
  createTextBox,
  findDominantAngle,
  hasDirection,
  rotatePoint,
  type TextBox,
} from '../../geometry/rotation';
import type { Frame, Point } from '../../geometry/types';
import type { RecognizedLine } from '../../priceTags/types';
import { findMedian, sortBy } from '../../collections';
import type { Fragment } from './types';

const QUARTER_TURN = Math.PI / 2;
const SKEW_STEP = Math.PI / 360;
const MAX_SKEW_STEPS = 30;

/** Grows as `values` gather in clusters narrower than `tolerance`. */
function scoreClustering(values: number[], tolerance: number): number {
  const sortedValues = Float64Array.from(values).sort();
  return sortedValues.reduce((score, value, index) => {
    const gap = value - (sortedValues[index - 1] ?? -Infinity);
    return score + Math.max(0, 1 - gap / tolerance) ** 2;
  }, 0);
}

/** The angle at which axis-aligned frames line up best in rows and columns. */
function estimateFrameSkew(frames: Frame[]): number {
  const tolerance = findMedian(frames.map(frame => frame.height)) / 2;
  const centers = frames.map(getCenter);
  const listEdges = (getX: (frame: Frame) => number) =>
    frames.map(frame => ({ x: getX(frame), y: getCenter(frame).y }));
  const leftEdges = listEdges(frame => frame.left);
  const rightEdges = listEdges(getRight);
  const angles = Array.from(
    { length: 2 * MAX_SKEW_STEPS + 1 },
    (_, index) => (index - MAX_SKEW_STEPS) * SKEW_STEP,
  );
  const scoreAngle = (angle: number) => {
    const slope = Math.tan(angle);
    const projectX = ({ x, y }: Point) => x + y * slope;
    return (
      scoreClustering(
        centers.map(({ x, y }) => y - x * slope),
        tolerance,
      ) +
      scoreClustering(leftEdges.map(projectX), tolerance) +
      scoreClustering(rightEdges.map(projectX), tolerance)
    );
  };
  return sortBy(angles, angle => Math.abs(angle) - scoreAngle(angle))[0] ?? 0;
}

function createFrameBox(text: string, frame: Frame, angle: number): TextBox {
  const skewHeight = frame.width * Math.abs(Math.tan(angle));
  const characterWidth = Math.min(frame.height, frame.width / text.length);
  const height = Math.max(frame.height - skewHeight, characterWidth);
  return { text, center: getCenter(frame), width: frame.width, height, angle };
}

function createBoxes(lines: RecognizedLine[]): TextBox[] {
  const cornerBoxes = lines.flatMap(line => createTextBox(line) ?? []);
  const frames = lines.flatMap(line => line.frame ?? []);
  if (cornerBoxes.length >= frames.length) {
    return cornerBoxes;
  }
  const angle = estimateFrameSkew(frames);
  return lines.flatMap(({ text, frame }) =>
    frame ? createFrameBox(text, frame, angle) : [],
  );
}

/** Engines read the tax flags of several rows as one vertical word, which belongs to no row. */
function isFlagColumn({ text, width, height }: TextBox): boolean {
  return /^\w{2,}$/.test(text) && height > 2 * width;
}

function rotateUpright(boxes: TextBox[]): Fragment[] {
  const dominantAngle = findDominantAngle(boxes.filter(hasDirection));
  return boxes
    .filter(box => !isFlagColumn(box))
    .map(({ text, center, width, height, angle }) => {
      const { x, y } = rotatePoint(center, -dominantAngle);
      const slope = Math.tan(angle - dominantAngle);
      return {
        text,
        left: x - width / 2,
        right: x + width / 2,
        y,
        height: Math.max(1, height),
        slope: Math.abs(slope) < 0.5 ? slope : 0,
      };
    });
}

/**
 * Rotates `lines` so that their text runs horizontally. Boxes that are taller
 * than wide belong to a photo taken sideways, and give one result for each side.
 * Lines without geometry are taken as rows, in their order.
 */
export function deskewLines(lines: RecognizedLine[]): Fragment[][] {
  const boxes = createBoxes(lines);
  if (boxes.length === 0) {
    const geometry = { left: 0, right: 1, height: 1, slope: 0 };
    return [lines.map(({ text }, y) => ({ text, y, ...geometry }))];
  }
  const aspectRatios = boxes
    .filter(hasDirection)
    .map(box => box.height / box.width);
  if (findMedian(aspectRatios) <= 1) {
    return [rotateUpright(boxes)];
  }
  return [QUARTER_TURN, -QUARTER_TURN].map(turn =>
    rotateUpright(
      boxes.map(box => ({
        ...box,
        width: box.height,
        height: box.width,
        angle: box.angle + turn,
      })),
    ),
  );
}
