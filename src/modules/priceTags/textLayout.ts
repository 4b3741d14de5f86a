import { getBottom, getCenter, getDistance } from '../geometry/frames';
import type { TextRegion } from './normalizeLines';

/** In multiples of the height of `region`. Without frames, only consecutive lines are near. */
export function getTextDistance(region: TextRegion, other: TextRegion): number {
  if (region.frame && other.frame) {
    return getDistance(region.frame, other.frame) / region.height;
  }
  return Math.abs(region.lineIndex - other.lineIndex) === 1 ? 0 : Infinity;
}

/** True when `region` is above `other`, or to its left in the same row. */
export function isBefore(region: TextRegion, other: TextRegion): boolean {
  if (!region.frame || !other.frame) {
    return region.lineIndex < other.lineIndex;
  }
  const { x, y } = getCenter(region.frame);
  return (
    y < other.frame.top ||
    (y < getBottom(other.frame) && x < getCenter(other.frame).x)
  );
}
