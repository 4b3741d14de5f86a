import { listTerms } from './mergeReadings';
import { hasSimilarText, isSameTag } from './tagIdentity';
import type { FrameReading, VoteResult } from './types';
import { getPriceMinor } from './voteOnReadings';

/** One blurred frame does not clear the panel. */
const MAX_MISSING_FRAMES = 2;

function isInView(reading: FrameReading, frames: FrameReading[]): boolean {
  const latest = frames.at(-1);
  const hasOtherPrice = (frame: FrameReading) =>
    ![undefined, getPriceMinor(reading)].includes(getPriceMinor(frame));
  if (latest && hasOtherPrice(latest) && !isSameTag(reading, latest)) {
    return false;
  }
  return frames
    .slice(-MAX_MISSING_FRAMES)
    .some(
      frame =>
        frame.textKey !== '' &&
        hasSimilarText(reading, frame) &&
        !hasOtherPrice(frame),
    );
}

function addsInformation(vote: VoteResult, displayed: VoteResult): boolean {
  return (
    getPriceMinor(vote.reading) !== getPriceMinor(displayed.reading) ||
    !isSameTag(vote.reading, displayed.reading) ||
    (vote.status === 'stable' &&
      (displayed.status !== 'stable' ||
        listTerms(vote.reading).length > listTerms(displayed.reading).length ||
        (vote.reading.suggestedName !== null &&
          displayed.reading.suggestedName === null)))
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
  return !displayed || addsInformation(vote, displayed) ? vote : displayed;
}
