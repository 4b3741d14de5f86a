import { listTerms } from './mergeReadings';
import {
  hasSimilarText,
  hasVisibleName,
  isSameTag,
  MIN_DISTINCT_CONFIDENCE,
} from './tagIdentity';
import type { FrameReading, VoteResult } from './types';
import { getPriceMinor, isPartialPrice } from './voteOnReadings';

/** One blurred frame does not clear the panel. */
const MAX_MISSING_FRAMES = 2;

function hasOtherPrice(frame: FrameReading, reading: FrameReading): boolean {
  const [price] = frame.candidates;
  return (
    price !== undefined &&
    price.confidence >= MIN_DISTINCT_CONFIDENCE &&
    price.amountMinor !== getPriceMinor(reading) &&
    (price.label === 'regular' || !isPartialPrice(price.amountMinor, reading))
  );
}

function isInView(reading: FrameReading, frames: FrameReading[]): boolean {
  const latest = frames.at(-1);
  if (latest && getPriceMinor(latest) && !isSameTag(reading, latest)) {
    return false;
  }
  return frames
    .slice(-MAX_MISSING_FRAMES)
    .some(
      frame =>
        frame.textKey !== '' &&
        hasSimilarText(reading, frame) &&
        !hasOtherPrice(frame, reading),
    );
}

function isOutdated(
  displayed: VoteResult,
  vote: VoteResult,
  frames: FrameReading[],
): boolean {
  const { reading } = displayed;
  const isNameCurrent =
    reading.suggestedName === vote.reading.suggestedName ||
    (reading.suggestedName !== null &&
      frames
        .slice(-MAX_MISSING_FRAMES)
        .some(frame => hasVisibleName(reading, frame)));
  return (
    !isNameCurrent ||
    getPriceMinor(vote.reading) !== getPriceMinor(reading) ||
    !isSameTag(vote.reading, reading) ||
    (vote.status === 'stable' && displayed.status !== 'stable') ||
    listTerms(vote.reading).length > listTerms(reading).length
  );
}

/**
 * What the panel shows after a frame: `displayed` itself while its tag is in
 * view and `vote` adds nothing, so that the panel does not flicker.
 */
export function selectDisplayedVote(
  displayed: VoteResult | null,
  vote: VoteResult,
  frames: FrameReading[],
): VoteResult | null {
  if (vote.status === 'pending') {
    return displayed && isInView(displayed.reading, frames) ? displayed : null;
  }
  return !displayed || isOutdated(displayed, vote, frames) ? vote : displayed;
}
