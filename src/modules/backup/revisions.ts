import { createStoreKey } from '../text/textKeys';
import type { TripRecord } from './records';

/**
 * A version vector: the number of writes by each writer. Empty for a trip that
 * has not changed since version 1.
 */
export type Revision = TripRecord['revision'];

/** The largest prime below 2^36, so that each step stays a safe integer. */
const HASH_MODULUS = 68_719_476_731;
const HASH_MULTIPLIER = 65_599;

/** Omits `photoFileName`, which a lost photo file changes without a write. */
const VERSION_1_FIELDS = `budgetMinor indicatorStyle state startedAt completedAt
  lastItemNumber items id name unitPriceMinor quantity discountType discountValue
  notes codeValue needsPrice photoRevision`;

export function hashText(text: string): string {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * HASH_MULTIPLIER + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash.toString(36);
}

export function isEmptyRevision(revision: Revision): boolean {
  return Object.keys(revision).length === 0;
}

/**
 * Version 1 recorded no writes, so such a trip counts as one write by a writer
 * named after its content: equal copies share it, and differing ones have no order.
 */
export function resolveRevision(trip: TripRecord): Revision {
  if (!isEmptyRevision(trip.revision)) {
    return trip.revision;
  }
  const items = [...trip.items].sort((a, b) => a.itemNumber - b.itemNumber);
  const content =
    createStoreKey(trip.storeName ?? '') +
    JSON.stringify({ ...trip, items }, VERSION_1_FIELDS.split(/\s+/));
  return { [hashText(content)]: 1 };
}

export function advanceRevision(
  revision: Revision,
  writerId: string,
): Revision {
  return { ...revision, [writerId]: (revision[writerId] ?? 0) + 1 };
}

/** True when `revision` contains every write of `ancestor`, as an equal one does. */
export function descendsFrom(revision: Revision, ancestor: Revision): boolean {
  return Object.entries(ancestor).every(
    ([writerId, writeCount]) => (revision[writerId] ?? 0) >= writeCount,
  );
}
