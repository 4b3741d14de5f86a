import { getOfferKey } from '../checkout/offers';
import { sortBy } from '../collections';
import { hasVisibleName } from './tagIdentity';
import type { FrameReading } from './types';

/** For a name that neither of the last two readings shows. */
const OUTDATED_NAME_WEIGHT = 0.5;
/** For a name that no other reading shows. Illegible print reads differently each time. */
const MIN_UNREPEATED_NAME_SCORE = 0.45;

/** The last of the values with the highest score. `values` is not empty. */
function findBest<Value>(values: Value[], getScore: (value: Value) => number) {
  return values.reduce((best, value) =>
    getScore(value) >= getScore(best) ? value : best,
  );
}

/** The terms that decide what the till charges, apart from the preselected amount. */
export function listTerms(reading: FrameReading): string[] {
  const { candidates, saleUnit, depositMinor } = reading;
  return [
    saleUnit !== 'each' && saleUnit,
    depositMinor > 0 && `deposit ${depositMinor}`,
    ...candidates.flatMap(({ amountMinor, label, offer }) => [
      label && `${label} ${amountMinor}`,
      offer && getOfferKey(offer),
    ]),
  ].filter(term => typeof term === 'string');
}

function selectName(readings: FrameReading[], tagReadings: FrameReading[]) {
  // Equal scores go to the reading with the most text, which is the sharpest.
  const best = findBest(
    sortBy(readings, reading => reading.textKey.length),
    reading =>
      readings.slice(-2).some(latest => hasVisibleName(reading, latest))
        ? reading.nameScore
        : reading.nameScore * OUTDATED_NAME_WEIGHT,
  );
  const { suggestedName, nameScore, textKey } = best;
  const others = tagReadings.filter(
    other => other !== best && other.textKey !== '',
  );
  const isNoise =
    nameScore < MIN_UNREPEATED_NAME_SCORE &&
    others.length > 0 &&
    !others.some(other => hasVisibleName(best, other));
  return isNoise
    ? { suggestedName: null, nameScore: 0, textKey }
    : { suggestedName, nameScore, textKey };
}

/**
 * Combines readings that preselect the same amount. Engines miss small print
 * far more often than they invent it, so one reading suffices for a term.
 * `tagReadings` includes those with other amounts.
 */
export function mergeReadings(
  readings: FrameReading[],
  tagReadings = readings,
): FrameReading {
  const allTerms = readings.flatMap(listTerms);
  const base = findBest(readings, reading => {
    const terms = listTerms(reading);
    return allTerms.filter(term => terms.includes(term)).length;
  });
  const { packageSize } = findBest(readings, reading =>
    reading.packageSize ? 1 + Number(reading.isConfirmed) : 0,
  );
  const { gtin } = findBest(readings, reading => Number(reading.gtin !== null));
  return { ...base, ...selectName(readings, tagReadings), packageSize, gtin };
}
