import {
  getBottom,
  getCenter,
  getDistance,
  getOverlapRatio,
} from '../../geometry/frames';
import type { Frame } from '../../geometry/types';
import type { TagLine, TextRegion } from './normalizeLines';

/** In multiples of the height of a tag's largest amount. */
const TYPICAL_TAG_RADIUS = 1.5;
const MAX_TAG_RADIUS = 3.5;
const OUTSIDE_FRAMING_BOX_WEIGHT = 0.35;

/** In multiples of the height of `region`. Without frames, each line in between counts 2. */
export function getTextDistance(region: TextRegion, other: TextRegion): number {
  if (region.frame && other.frame) {
    return getDistance(region.frame, other.frame) / region.height;
  }
  return 2 * Math.max(0, Math.abs(region.lineIndex - other.lineIndex) - 1);
}

export function isLikelyOnAnotherTag(
  amount: TextRegion,
  other: TextRegion,
): boolean {
  return (
    amount.frame !== null && getTextDistance(amount, other) > TYPICAL_TAG_RADIUS
  );
}

export function getWholeLine(region: TextRegion): TextRegion {
  const { lineIndex, height, lineFrame } = region;
  return lineFrame ? { lineIndex, height, frame: lineFrame } : region;
}

/** True when `pattern` matches the line of `region`, or a line within its height of it. */
export function hasAdjacentText(
  region: TextRegion,
  lines: TagLine[],
  pattern: RegExp,
): boolean {
  return lines.some(
    line =>
      getTextDistance(getWholeLine(region), line) <= 1 &&
      pattern.test(line.text),
  );
}

/** False when the two are too far apart for one tag, given the taller one's height. */
export function canShareTag(region: TextRegion, other: TextRegion): boolean {
  const frame = region.lineFrame ?? region.frame;
  const otherFrame = other.lineFrame ?? other.frame;
  return (
    !frame ||
    !otherFrame ||
    getDistance(frame, otherFrame) <=
      Math.max(region.height, other.height) * MAX_TAG_RADIUS
  );
}

/** 1 inside `framingBox`, and less the more of the text lies outside it. */
export function getFramingWeight(
  { frame }: TextRegion,
  framingBox?: Frame,
): number {
  const outsideRatio =
    frame && framingBox ? 1 - getOverlapRatio(frame, framingBox) : 0;
  return 1 - outsideRatio * (1 - OUTSIDE_FRAMING_BOX_WEIGHT);
}

/** True when the middle of `region` is level with `other`. False without frames. */
export function isInSameRow(region: TextRegion, other: TextRegion): boolean {
  if (!region.frame || !other.frame) {
    return false;
  }
  const { y } = getCenter(region.frame);
  return y >= other.frame.top && y <= getBottom(other.frame);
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
