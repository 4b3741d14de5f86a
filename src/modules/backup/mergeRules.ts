import type { TripRecord } from './records';
import { descendsFrom, resolveRevision, type Revision } from './revisions';

export type TripOutcome = 'new' | 'updated' | 'unchanged' | 'conflicting';

/** What a restore makes of `trip`, given the revision of the stored copy. */
export function classifyTrip(
  trip: TripRecord,
  storedRevision: Revision | null,
): TripOutcome {
  if (!storedRevision) {
    return 'new';
  }
  const revision = resolveRevision(trip);
  if (descendsFrom(storedRevision, revision)) {
    return 'unchanged';
  }
  return descendsFrom(revision, storedRevision) ? 'updated' : 'conflicting';
}

/**
 * Finishes an active trip that cannot stay active, at the time of its last item.
 * This counts as no write, so any later copy replaces it. An empty trip gives null.
 */
export function finishTripRecord(trip: TripRecord): TripRecord | null {
  const lastItemTime = trip.items
    .map(item => item.createdAt)
    .sort()
    .pop();
  return lastItemTime === undefined
    ? null
    : {
        ...trip,
        revision: resolveRevision(trip),
        state: 'completed',
        completedAt: trip.completedAt ?? lastItemTime,
      };
}
