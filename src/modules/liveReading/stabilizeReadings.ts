import { isSameTag } from './tagIdentity';
import type { FrameReading, VoteResult } from './types';
import { getPriceMinor, voteOnReadings } from './voteOnReadings';

export const MAX_VOTING_FRAMES = 6;
/** One frame can show a tag that the camera only passes. */
const MIN_AGREEING_FRAMES = 2;
/** An unconfirmed price is offered only after this many frames of its tag. */
const MIN_DOUBTFUL_FRAMES = 4;

/**
 * Votes on the tag that the latest priced frame shows. `frames` are oldest
 * first; those of other tags have no vote.
 */
export function stabilizeReadings(frames: FrameReading[]): VoteResult {
  const latest = frames.filter(getPriceMinor).at(-1) ?? frames.at(-1);
  const tagFrames = frames.filter(
    frame => latest && frame.textKey !== '' && isSameTag(frame, latest),
  );
  const { reading, status } = voteOnReadings(tagFrames);
  const agreeingFrames = tagFrames.filter(
    frame => getPriceMinor(frame) === getPriceMinor(reading),
  );
  const isSettled =
    agreeingFrames.length >= MIN_AGREEING_FRAMES &&
    agreeingFrames.at(-1) === frames.at(-1) &&
    (status === 'stable' || tagFrames.length >= MIN_DOUBTFUL_FRAMES);
  return { reading, status: isSettled ? status : 'pending' };
}
