import { EMPTY_READING } from '../priceTags/tagPricing';
import { mergeReadings } from './mergeReadings';
import type { FrameReading, VoteResult } from './types';

export const EMPTY_FRAME: FrameReading = { ...EMPTY_READING, textKey: '' };

/** The lead, in summed confidence, that confirms a price. */
const MIN_STABLE_LEAD = 1.2;
/** A single pass is stable from this confidence. */
const MIN_SINGLE_CONFIDENCE = 0.9;
/** Repeating a weak reading, such as a fragment of the price, never confirms it. */
const MIN_PEAK_CONFIDENCE = 0.6;

export function getPriceMinor({ candidates }: FrameReading) {
  return candidates[0]?.amountMinor;
}

function getConfidence({ candidates }: FrameReading): number {
  return candidates[0]?.confidence ?? 0;
}

function sumConfidence(readings: FrameReading[]): number {
  return readings.reduce((sum, reading) => sum + getConfidence(reading), 0);
}

/** Votes on the preselected prices of several readings of one tag, oldest first. */
export function voteOnReadings(readings: FrameReading[]): VoteResult {
  const pricedReadings = readings.filter(getPriceMinor);
  const [winner, runnerUp] = [...new Set(pricedReadings.map(getPriceMinor))]
    .map(priceMinor => {
      const voters = pricedReadings.filter(
        reading => getPriceMinor(reading) === priceMinor,
      );
      return { voters, weight: sumConfidence(voters) };
    })
    .sort((first, second) => second.weight - first.weight);
  if (!winner) {
    return { reading: readings.at(-1) ?? EMPTY_FRAME, status: 'pending' };
  }
  const { voters, weight } = winner;
  const minLead =
    readings.length === 1 ? MIN_SINGLE_CONFIDENCE : MIN_STABLE_LEAD;
  const isStable =
    weight - (runnerUp?.weight ?? 0) >= minLead &&
    Math.max(...voters.map(getConfidence)) >= MIN_PEAK_CONFIDENCE;
  return {
    reading: mergeReadings(voters),
    status: isStable ? 'stable' : 'doubtful',
  };
}
