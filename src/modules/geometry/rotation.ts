import { sumValues } from '../checkout/amounts';
import { findMedian } from '../collections';
import { getCenter } from './frames';
import type { Frame, Point, Size } from './types';

export interface TextBox extends Size {
  text: string;
  center: Point;
  /** The reading direction in radians, clockwise from the x axis. */
  angle: number;
}

/** A shorter text has a box too square to show its direction. */
const MIN_DIRECTED_LENGTH = 5;

export function hasDirection({ text }: TextBox): boolean {
  return text.length >= MIN_DIRECTED_LENGTH;
}

/** Rotates clockwise about the origin. */
export function rotatePoint({ x, y }: Point, angle: number): Point {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Bounds the rotated ellipse that `frame` encloses. Bounding its corners would inflate it. */
export function rotateFrame(frame: Frame, angle: number): Frame {
  const { x, y } = rotatePoint(getCenter(frame), angle);
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const width = Math.hypot(frame.width * cosine, frame.height * sine);
  const height = Math.hypot(frame.width * sine, frame.height * cosine);
  return { left: x - width / 2, top: y - height / 2, width, height };
}

/** `cornerPoints` run clockwise from the top left of the text. Null without four. */
export function createTextBox({
  text,
  cornerPoints,
}: {
  text: string;
  cornerPoints?: readonly Point[];
}): TextBox | null {
  const [topLeft, topRight, bottomRight, bottomLeft] = cornerPoints ?? [];
  if (!topLeft || !topRight || !bottomRight || !bottomLeft) {
    return null;
  }
  const run = topRight.x - topLeft.x + bottomRight.x - bottomLeft.x;
  const rise = topRight.y - topLeft.y + bottomRight.y - bottomLeft.y;
  return {
    text,
    center: {
      x: (topLeft.x + topRight.x + bottomRight.x + bottomLeft.x) / 4,
      y: (topLeft.y + topRight.y + bottomRight.y + bottomLeft.y) / 4,
    },
    width: Math.hypot(run, rise) / 2,
    height: Math.hypot(bottomLeft.x - topLeft.x, bottomLeft.y - topLeft.y),
    angle: Math.atan2(rise, run),
  };
}

/** The median direction, taken around the mean so that it cannot wrap at 180°. */
export function findDominantAngle(boxes: TextBox[]): number {
  const sumComponent = (project: (angle: number) => number) =>
    sumValues(boxes.map(box => box.width * project(box.angle)));
  const meanAngle = Math.atan2(sumComponent(Math.sin), sumComponent(Math.cos));
  const offsets = boxes.map(box => Math.asin(Math.sin(box.angle - meanAngle)));
  return meanAngle + findMedian(offsets);
}
