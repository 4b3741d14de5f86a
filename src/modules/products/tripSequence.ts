import type { IsoTimestamp } from '../trips/types';

/**
 * The sequence of a trip from a backup that records none. A trip that started after
 * `backupCreatedAt` had a wrong clock, so it precedes every trip with a credible date.
 */
export function estimateTripSequence(
  startedAt: IsoTimestamp,
  backupCreatedAt: IsoTimestamp,
): number {
  return startedAt > backupCreatedAt ? 0 : Math.max(0, Date.parse(startedAt));
}
