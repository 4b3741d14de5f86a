import type { Frame, Point, Size } from './types';

export function getRight(frame: Frame): number {
  return frame.left + frame.width;
}

export function getBottom(frame: Frame): number {
  return frame.top + frame.height;
}

export function getLongEdge({ width, height }: Size): number {
  return Math.max(width, height);
}

export function getCenter(frame: Frame): Point {
  return { x: frame.left + frame.width / 2, y: frame.top + frame.height / 2 };
}

/** The gap on each axis; negative where the projections on that axis overlap. */
export function getGaps(first: Frame, second: Frame): Point {
  return {
    x:
      Math.max(first.left, second.left) -
      Math.min(getRight(first), getRight(second)),
    y:
      Math.max(first.top, second.top) -
      Math.min(getBottom(first), getBottom(second)),
  };
}

/** The shortest distance between the edges; 0 for frames that intersect. */
export function getDistance(first: Frame, second: Frame): number {
  const { x, y } = getGaps(first, second);
  return Math.hypot(Math.max(0, x), Math.max(0, y));
}

/** The share of the area of `frame` inside `container`, from 0 to 1. */
export function getOverlapRatio(frame: Frame, container: Frame): number {
  const { x, y } = getGaps(frame, container);
  return x < 0 && y < 0 ? (x / frame.width) * (y / frame.height) : 0;
}

/** The smallest frame that contains both. */
export function mergeFrames(first: Frame, second: Frame): Frame {
  const left = Math.min(first.left, second.left);
  const top = Math.min(first.top, second.top);
  return {
    left,
    top,
    width: Math.max(getRight(first), getRight(second)) - left,
    height: Math.max(getBottom(first), getBottom(second)) - top,
  };
}

/** The smallest frame that contains every point. */
export function getBoundingFrame(points: readonly Point[]): Frame {
  return points
    .map(({ x, y }) => ({ left: x, top: y, width: 0, height: 0 }))
    .reduce(mergeFrames);
}
