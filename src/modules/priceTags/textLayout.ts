import { getBottom, getCenter, getDistance } from '../geometry/frames';
import type { TextRegion } from './normalizeLines';

/** In multiples of the height of a tag's largest amount. */
const TAG_RADIUS = 1.5;

/** In multiples of the height of `region`. Without frames, only consecutive lines are near. */
export function getTextDistance(region: TextRegion, other: TextRegion): number {
  if (region.frame && other.frame) {
    return getDistance(region.frame, other.frame) / region.height;
  }
  return Math.abs(region.lineIndex - other.lineIndex) === 1 ? 0 : Infinity;
}

export function isOnAnotherTag(amount: TextRegion, other: TextRegion): boolean {
  return amount.frame !== null && getTextDistance(amount, other) > TAG_RADIUS;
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
