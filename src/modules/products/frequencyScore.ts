const HALF_LIFE_MS = 60 * 24 * 3600 * 1000;

/**
 * The binary logarithm of the purchases' weights, which halve every 60 days. Scores
 * calculated at different times stay comparable, so they can be stored and indexed.
 */
export function calculateFrequencyScore(tripSequences: number[]): number {
  const latestSequence = Math.max(0, ...tripSequences);
  const weight = tripSequences.reduce(
    (sum, sequence) => sum + 2 ** ((sequence - latestSequence) / HALF_LIFE_MS),
    0,
  );
  return latestSequence / HALF_LIFE_MS + Math.log2(Math.max(1, weight));
}
