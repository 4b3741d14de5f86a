import { sumValues } from '../../checkout/amounts';
import { sliceAround, sortBy } from '../../collections';
import { getOverlap, getWidth, mergeSpans } from './fragments';
import type { Fragment } from './types';

const BAND_COUNT = 4;
const NEIGHBOR_RADIUS = 12;
/** The distance, in text heights, at which a neighbour's slope counts half. */
const HALF_WEIGHT_DISTANCE = 2;
/** A slope counts this much in a band that its fragment does not reach. */
const OUTSIDE_BAND_WEIGHT = 0.03;
/** Pulls the slope towards 0 where few fragments show one. */
const PRIOR_WEIGHT = 0.5;

/**
 * Moves each fragment to the height at which its row meets the left margin.
 * Curled paper bends a row, so the slope is estimated in vertical bands from the
 * nearby fragments, and followed band by band.
 */
export function flattenCurl(fragments: Fragment[]): Fragment[] {
  const block = mergeSpans(fragments);
  const bandWidth = getWidth(block) / BAND_COUNT;
  const bands = Array.from({ length: BAND_COUNT }, (_, index) => ({
    left: block.left + index * bandWidth,
    right: block.left + (index + 1) * bandWidth,
  }));
  const sortedFragments = sortBy(fragments, fragment => fragment.y);

  return sortedFragments.map((fragment, index) => {
    const neighbors = sliceAround(sortedFragments, index, NEIGHBOR_RADIUS);
    const path = { ...block, right: (fragment.left + fragment.right) / 2 };
    const crossedBands = bands.filter(band => getOverlap(band, path) > 0);
    const rises = crossedBands.map(band => {
      let weightSum = PRIOR_WEIGHT;
      let slopeSum = 0;
      for (const neighbor of neighbors) {
        const distance = (neighbor.y - fragment.y) / fragment.height;
        const coverage = Math.max(0, getOverlap(neighbor, band)) / bandWidth;
        const weight =
          ((coverage + OUTSIDE_BAND_WEIGHT) * getWidth(neighbor)) /
          neighbor.height /
          (1 + (distance / HALF_WEIGHT_DISTANCE) ** 2);
        weightSum += weight;
        slopeSum += weight * neighbor.slope;
      }
      return (getOverlap(band, path) * slopeSum) / weightSum;
    });
    return { ...fragment, y: fragment.y - sumValues(rises) };
  });
}
