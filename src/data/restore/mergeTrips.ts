import {
  classifyTrip,
  finishTripRecord,
  type TripOutcome,
} from '../../modules/backup/mergeRules';
import type { TripRecord } from '../../modules/backup/records';
import { countUnits } from '../../modules/checkout/itemPricing';
import { moveNewerTripsLast } from '../products/tripSequence';
import { selectItems } from '../rows/itemRows';
import { insertStores } from '../rows/storeRows';
import {
  insertTrips,
  requireTrip,
  selectActiveTripId,
  selectStoredTrip,
} from '../rows/tripRows';
import { selectRevision } from '../writes/tripEdit';
import { mergeItemPhoto, recoverItemPhoto } from './mergePhotos';
import type { Merge, StoredItem } from './types';
import { createUniquenessCheck } from './uniquenessCheck';

type StoredItems = Map<string, StoredItem>;

interface AcceptedTrip {
  trip: TripRecord;
  outcome: TripOutcome;
}

async function selectStoredItems({ tx }: Merge, trips: TripRecord[]) {
  const rows = await tx.execute<StoredItem>(
    `SELECT id, tripId, photoFileName, photoRevision FROM items
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(trips.flatMap(trip => trip.items.map(item => item.id)))],
  );
  return new Map(rows.map(row => [row.id, row]));
}

/** Counts `trip` and stages its photos. Resolves null when the stored copy stays. */
async function prepareTrip(
  merge: Merge,
  trip: TripRecord,
  storedItems: StoredItems,
): Promise<AcceptedTrip | null> {
  const { tx, summary, conflictChoice } = merge;
  const storedTrip = await selectStoredTrip(tx, trip.id);
  const outcome = classifyTrip(
    trip,
    storedTrip && (await selectRevision(tx, storedTrip)),
  );
  const isAccepted =
    outcome === 'conflicting'
      ? conflictChoice === 'backup'
      : outcome !== 'unchanged';
  summary.tripCount += 1;
  summary.tripCounts[outcome] += 1;
  for (const item of trip.items) {
    summary.unitCount += countUnits(item);
    summary.photoCount += item.photoFileName === null ? 0 : 1;
    const storedItem = storedItems.get(item.id);
    if (!item.photoFileName && !storedItem?.photoFileName) {
      continue;
    }
    if (isAccepted) {
      const photo = await mergeItemPhoto(merge, item, storedItem, outcome);
      item.photoFileName = photo.photoFileName;
      item.photoRevision = photo.photoRevision;
    } else {
      await recoverItemPhoto(merge, item, storedItem);
    }
  }
  return isAccepted ? { trip, outcome } : null;
}

async function replaceTrips(merge: Merge, trips: TripRecord[]) {
  const { tx, isDryRun, lineage, source } = merge;
  if (isDryRun || trips.length === 0) {
    return;
  }
  await tx.execute(
    'DELETE FROM trips WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(trips.map(trip => trip.id))],
  );
  if (lineage.relation === 'newer') {
    const storeNames = trips.map(trip => trip.storeName);
    await insertStores(tx, storeNames, { replacesSpelling: true });
  }
  await insertTrips(tx, trips, { isBackedUp: source.isBackup });
}

/**
 * The phone's active trip stays active, unless it is an untouched copy from an
 * earlier backup that this one no longer holds. The other is finished.
 */
async function settleActiveTrip(
  merge: Merge,
  storedActiveId: string | null,
  incoming: AcceptedTrip | undefined,
) {
  const { tx, lineage, summary, isDryRun } = merge;
  let canActivate = lineage.relation !== 'older';
  if (storedActiveId !== null) {
    const { trip, ...internals } = await requireTrip(tx, storedActiveId);
    canActivate =
      internals.writerId === null &&
      lineage.restoredState?.activeTripId === trip.id;
    if (canActivate) {
      const items = await selectItems(tx, 'tripId = ?', [trip.id]);
      const finishedTrip = finishTripRecord({ ...trip, ...internals, items });
      summary.finishesActiveTrip = finishedTrip !== null;
      if (finishedTrip) {
        await replaceTrips(merge, [finishedTrip]);
      } else if (!isDryRun) {
        await tx.execute('DELETE FROM trips WHERE id = ?', [trip.id]);
      }
    }
  }
  if (incoming) {
    const trip = canActivate ? incoming.trip : finishTripRecord(incoming.trip);
    if (trip) {
      summary.finishesActiveTrip ||= !canActivate;
      await replaceTrips(merge, [trip]);
    } else {
      summary.tripCounts[incoming.outcome] -= 1;
    }
  }
}

/** Merges one batch of trips at a time. Resolves the id of the source's active trip. */
export async function mergeTrips(merge: Merge): Promise<string | null> {
  const { tx, source, context } = merge;
  const assertUnique = createUniquenessCheck();
  let storedActiveId = await selectActiveTripId(tx);
  let sourceActiveId: string | null = null;
  // Written last, because a later batch can finish the stored active trip.
  let incomingActiveTrip: AcceptedTrip | undefined;
  let maxBackupSequence = 0;

  await source.readTrips(async (trips, entryName) => {
    const storedItems = await selectStoredItems(merge, trips);
    assertUnique(trips, storedItems, entryName);
    const finishedTrips: TripRecord[] = [];
    for (const trip of trips) {
      const accepted = await prepareTrip(merge, trip, storedItems);
      maxBackupSequence = Math.max(maxBackupSequence, trip.sequence);
      if (trip.state === 'active') {
        sourceActiveId = trip.id;
        incomingActiveTrip = accepted ?? undefined;
      } else if (accepted) {
        finishedTrips.push(trip);
      }
      if (trip.id === storedActiveId && (accepted || trip.state === 'active')) {
        storedActiveId = null;
      }
    }
    await replaceTrips(merge, finishedTrips);
  });
  await settleActiveTrip(merge, storedActiveId, incomingActiveTrip);
  if (!merge.isDryRun) {
    await moveNewerTripsLast(tx, {
      backupCreatedAt: source.manifest.createdAt,
      maxBackupSequence,
      currentTime: context.getCurrentTime(),
    });
  }
  return sourceActiveId;
}
