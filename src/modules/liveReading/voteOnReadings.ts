import { sumValues } from '../checkout/amounts';
import { EMPTY_READING } from '../priceTags/tagPricing';
import { mergeReadings } from './mergeReadings';
import type { FrameReading, VoteResult } from './types';

export const EMPTY_FRAME: FrameReading = { ...EMPTY_READING, textKey: '' };

/** The lead that confirms a price: two readings at a confidence of 0.93, or four at 0.73. */
const MIN_STABLE_LEAD = 5.2;
/** The weight that confirms a single reading: a confidence of 0.9. */
const MIN_SINGLE_WEIGHT = 2.3;
/** No reading rules out a misread digit. */
const MAX_CONFIDENCE = 0.97;
/** A price that enough other readings show to be conditional or a fragment counts less. */
const PARTIAL_WEIGHT = 0.25;
const MIN_COMPLETE_RATIO = 0.4;
const MAX_CANDIDATE_COUNT = 4;

export function getPriceMinor({ candidates }: FrameReading) {
  return candidates[0]?.amountMinor;
}

/** Adding weights multiplies the probabilities that the readings are wrong. */
function getWeight({ candidates }: FrameReading): number {
  return -Math.log(
    1 - Math.min(candidates[0]?.confidence ?? 0, MAX_CONFIDENCE),
  );
}

/** The amounts that `reading` shows with a condition: a card, a quantity or tax. */
function listConditionalAmounts({ candidates }: FrameReading): number[] {
  return candidates.flatMap(({ amountMinor, label, offer }) => [
    ...(label && label !== 'regular' ? [amountMinor] : []),
    ...(offer?.type === 'multiBuy' ? [offer.totalMinor] : []),
    ...(offer?.type === 'quantityTier'
      ? offer.tiers.map(tier => tier.unitPriceMinor)
      : []),
  ]);
}

/** True when `amountMinor` is only the units or the cents of `priceMinor`: 19 or 90 of 19.90. */
function isFragment(amountMinor: number, priceMinor: number): boolean {
  const cents = priceMinor % 100;
  return (
    cents > 0 && [priceMinor - cents, cents, cents * 100].includes(amountMinor)
  );
}

/** True when `reading` shows that `priceMinor` is conditional or a fragment. */
export function isPartialPrice(
  priceMinor: number,
  reading: FrameReading,
): boolean {
  return (
    listConditionalAmounts(reading).includes(priceMinor) ||
    isFragment(priceMinor, getPriceMinor(reading) ?? 0)
  );
}

/** One tally per preselected price, heaviest first. */
function countVotes(readings: FrameReading[]) {
  const sumWeights = (voters: FrameReading[]) =>
    sumValues(voters.map(getWeight));
  return [...new Set(readings.flatMap(reading => getPriceMinor(reading) ?? []))]
    .map(priceMinor => {
      const voters = readings.filter(
        reading => getPriceMinor(reading) === priceMinor,
      );
      const completeReadings = readings.filter(
        other => !voters.includes(other) && isPartialPrice(priceMinor, other),
      );
      const weight = sumWeights(voters);
      const isPartial =
        completeReadings.some(({ isConfirmed }) => isConfirmed) ||
        sumWeights(completeReadings) >= weight * MIN_COMPLETE_RATIO;
      return { voters, weight: weight * (isPartial ? PARTIAL_WEIGHT : 1) };
    })
    .sort((first, second) => second.weight - first.weight);
}

/** Offers the outvoted prices too, so that one tap corrects a wrong preselection. */
function addAlternatives(
  reading: FrameReading,
  alternatives: FrameReading[],
): FrameReading {
  const [topCandidate, ...others] = reading.candidates;
  const alternativeCandidates = alternatives
    .flatMap(({ candidates }) => candidates.slice(0, 1))
    .filter(candidate =>
      reading.candidates.every(
        ({ amountMinor }) => amountMinor !== candidate.amountMinor,
      ),
    );
  const candidates = [topCandidate ?? [], alternativeCandidates, others].flat();
  return { ...reading, candidates: candidates.slice(0, MAX_CANDIDATE_COUNT) };
}

/** Votes on the preselected prices of several readings of one tag, oldest first. */
export function voteOnReadings(readings: FrameReading[]): VoteResult {
  const [topTally, ...otherTallies] = countVotes(readings);
  if (!topTally) {
    return {
      reading: mergeReadings([EMPTY_FRAME, ...readings]),
      status: 'pending',
    };
  }
  const { voters, weight } = topTally;
  const minLead = readings.length === 1 ? MIN_SINGLE_WEIGHT : MIN_STABLE_LEAD;
  const isStable = weight - (otherTallies[0]?.weight ?? 0) >= minLead;
  const reading = mergeReadings(voters, readings);
  if (isStable) {
    return { reading, status: 'stable' };
  }
  const alternatives = otherTallies.map(tally => mergeReadings(tally.voters));
  return {
    reading: addAlternatives(reading, alternatives),
    status: 'doubtful',
  };
}
