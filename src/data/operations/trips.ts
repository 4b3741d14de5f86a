import dayjs from 'dayjs';
import { resetWarnings } from '../../modules/budget/budgetWarnings';
import type { Trip, TripDraft, TripWithItems } from '../../modules/trips/types';
import type { SqlExecutor } from '../../services/sql';
import { StorageError } from '../errors';
import type { TripWriteResult } from '../repositories';
import { createId } from '../rows/createId';
import { selectItems } from '../rows/itemRows';
import { buildSearch, selectValues, updateRow } from '../rows/statements';
import { getStoreKey, insertStores } from '../rows/storeRows';
import {
  assertCanActivate,
  insertTrips,
  requireActiveTrip,
  selectTrips,
  updateWarningFlags,
} from '../rows/tripRows';
import type { StorageContext } from '../storageContext';

async function loadItems(sql: SqlExecutor, trip: Trip): Promise<TripWithItems> {
  return { trip, items: await selectItems(sql, 'tripId = ?', [trip.id]) };
}

export async function getActiveTrip({
  database,
}: StorageContext): Promise<TripWithItems | null> {
  const [trip] = await selectTrips(database, "WHERE state = 'active'");
  return trip ? loadItems(database, trip) : null;
}

export async function getTrip(
  { database }: StorageContext,
  tripId: string,
): Promise<TripWithItems | null> {
  const [trip] = await selectTrips(database, 'WHERE id = ?', [tripId]);
  return trip ? loadItems(database, trip) : null;
}

export function startTrip(
  { database, getCurrentTime }: StorageContext,
  draft: TripDraft,
): Promise<Trip> {
  const currentTime = getCurrentTime();
  const id = createId(currentTime);
  return database.transaction(async tx => {
    await assertCanActivate(tx, id);
    await insertTrips(tx, [
      {
        ...draft,
        id,
        state: 'active',
        startedAt: currentTime.toISOString(),
        completedAt: null,
        hasWarnedNearLimit: false,
        hasWarnedOverLimit: false,
        lastItemNumber: 0,
        items: [],
      },
    ]);
    return requireActiveTrip(tx, id);
  });
}

export function updateTrip(
  { database }: StorageContext,
  tripId: string,
  { storeName, budgetMinor, indicatorStyle }: TripDraft,
): Promise<TripWriteResult> {
  return database.transaction(async tx => {
    const trip = await requireActiveTrip(tx, tripId);
    const storeKey = getStoreKey(storeName);
    // Retyping the trip's own store in another case is a spelling correction.
    await insertStores(tx, [storeName], {
      replacesSpelling: storeKey === getStoreKey(trip.storeName),
    });
    await updateRow(tx, 'trips', tripId, {
      storeKey,
      budgetMinor,
      indicatorStyle,
      ...(budgetMinor > trip.budgetMinor &&
        resetWarnings({ ...trip, budgetMinor }, trip)),
    });
    return updateWarningFlags(tx, tripId);
  });
}

/** A trip that was reopened from an earlier day keeps its `completedAt`. */
export function finishTrip(
  { database, getCurrentTime }: StorageContext,
  tripId: string,
): Promise<Trip> {
  const currentTime = getCurrentTime();
  return database.transaction(async tx => {
    const trip = await requireActiveTrip(tx, tripId);
    if (trip.itemCount === 0) {
      throw new StorageError('emptyTrip', `Trip ${tripId} has no items`);
    }
    const completedAt =
      trip.completedAt === null ||
      dayjs(trip.completedAt).isSame(currentTime, 'day')
        ? currentTime.toISOString()
        : trip.completedAt;
    const changes = { state: 'completed', completedAt } as const;
    await updateRow(tx, 'trips', tripId, changes);
    return { ...trip, ...changes };
  });
}

export function reopenTrip(
  { database }: StorageContext,
  tripId: string,
): Promise<TripWithItems> {
  return database.transaction(async tx => {
    await assertCanActivate(tx, tripId);
    await updateRow(tx, 'trips', tripId, { state: 'active' });
    return loadItems(tx, await requireActiveTrip(tx, tripId));
  });
}

export async function deleteTrip(
  { database, photoFiles }: StorageContext,
  tripId: string,
): Promise<void> {
  const photoFileNames = await selectValues<string>(
    database,
    'SELECT photoFileName FROM items WHERE tripId = ? AND photoFileName IS NOT NULL',
    [tripId],
  );
  await database.execute('DELETE FROM trips WHERE id = ?', [tripId]);
  for (const fileName of photoFileNames) {
    await photoFiles.deleteFile(fileName);
  }
}

export function suggestStoreNames(
  { database }: StorageContext,
  searchText: string,
  limit: number,
): Promise<string[]> {
  const { words, buildCondition } = buildSearch(searchText, 2);
  return selectValues(
    database,
    `SELECT name FROM stores WHERE ${buildCondition('searchKey')}
     ORDER BY (SELECT max(startedAt) FROM trips WHERE storeKey = stores.storeKey) DESC
     LIMIT ?1`,
    [limit, ...words],
  );
}
