import { tripRecordSchema } from '../../modules/backup/records';
import { EMPTY_LINE_SUMS } from '../../modules/checkout/lineSums';
import { calculateTripTotals } from '../../modules/checkout/tripTotals';
import { toVisibleName } from '../../modules/trips/names';
import { DEFAULT_TRIP_FIELDS } from '../../modules/trips/tripDefaults';
import type {
  StorePreferences,
  Trip,
  TripChanges,
  TripDraft,
  TripWithItems,
} from '../../modules/trips/types';
import type { SqlExecutor } from '../../services/sql';
import { StorageError } from '../errors';
import { deleteUnusedProductEdits } from '../products/editRows';
import { refreshProducts } from '../products/refreshProducts';
import { buildSearchCondition } from '../products/search';
import { selectNextTripSequence } from '../products/tripSequence';
import { sweepTagPictures } from '../receipts/tagPictureFiles';
import { createId, createRandomId } from '../rows/createId';
import { selectItems } from '../rows/itemRows';
import { selectValues } from '../rows/statements';
import { getStoreKey } from '../rows/storeRows';
import {
  insertTrips,
  requireTrip,
  selectActiveTripId,
  selectTrips,
} from '../rows/tripRows';
import { deleteBoughtEntries } from '../shoppingList/boughtEntries';
import type { StorageContext } from '../storageContext';
import type { TripWriteResult } from '../types';
import { createChangesEdit } from '../writes/tripChanges';
import { applyTripEdit, runTripTransaction } from '../writes/tripEdit';

async function loadItems(sql: SqlExecutor, trip: Trip): Promise<TripWithItems> {
  return { trip, items: await selectItems(sql, 'tripId = ?', [trip.id]) };
}

async function assertCanActivate(sql: SqlExecutor, tripId: string) {
  const activeTripId = await selectActiveTripId(sql);
  if (activeTripId !== null && activeTripId !== tripId) {
    throw new StorageError(
      'activeTripExists',
      `Trip ${tripId} cannot become active while trip ${activeTripId} is`,
    );
  }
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

/** The values of the latest trip to `storeName`, or of the latest without a store. */
export async function getStorePreferences(
  { database }: StorageContext,
  storeName: string | null,
): Promise<(StorePreferences & Pick<Trip, 'budgetMinor'>) | null> {
  const [trip] = await selectTrips(
    database,
    'WHERE trips.storeKey IS ? ORDER BY sequence DESC LIMIT 1',
    [getStoreKey(toVisibleName(storeName))],
  );
  if (!trip) {
    return null;
  }
  const { budgetMinor, taxRates, isTaxedByDefault, usesCardPrices } = trip;
  return { budgetMinor, taxRates, isTaxedByDefault, usesCardPrices };
}

/** Preferences that `draft` omits come from `getStorePreferences`. */
export async function startTrip(
  context: StorageContext,
  draft: TripDraft,
): Promise<Trip> {
  const currentTime = context.getCurrentTime();
  const id = createId(currentTime);
  const writerId = createRandomId();
  const preferences =
    (await getStorePreferences(context, draft.storeName)) ??
    DEFAULT_TRIP_FIELDS;
  const fields = {
    ...draft,
    ...DEFAULT_TRIP_FIELDS,
    storeName: toVisibleName(draft.storeName),
    taxRates: draft.taxRates ?? preferences.taxRates,
    isTaxedByDefault: draft.isTaxedByDefault ?? preferences.isTaxedByDefault,
    usesCardPrices: draft.usesCardPrices ?? preferences.usesCardPrices,
  };
  return context.database.transaction(async tx => {
    await assertCanActivate(tx, id);
    const record = tripRecordSchema.parse({
      ...fields,
      ...calculateTripTotals(EMPTY_LINE_SUMS, fields, 2),
      id,
      state: 'active',
      startedAt: currentTime.toISOString(),
      completedAt: null,
      hasWarnedNearLimit: false,
      hasWarnedOverLimit: false,
      lastItemNumber: 0,
      revision: { [writerId]: 1 },
      sequence: await selectNextTripSequence(tx, currentTime),
      items: [],
    });
    await insertTrips(tx, [record], { writerId });
    return (await requireTrip(tx, id)).trip;
  });
}

/** Changes an active or a finished trip. */
export function updateTrip(
  context: StorageContext,
  tripId: string,
  changes: TripChanges,
): Promise<TripWriteResult> {
  return runTripTransaction(context, { tripId }, async transaction =>
    applyTripEdit(transaction, await createChangesEdit(transaction, changes)),
  );
}

/** A reopened trip keeps its `completedAt`. */
export async function finishTrip(
  context: StorageContext,
  tripId: string,
): Promise<Trip> {
  const { trip } = await runTripTransaction(
    context,
    { tripId, state: 'active' },
    async transaction => {
      if (transaction.trip.itemCount === 0) {
        throw new StorageError('emptyTrip', `Trip ${tripId} has no items`);
      }
      await deleteBoughtEntries(transaction.tx, transaction.trip);
      await deleteUnusedProductEdits(transaction.tx);
      const completedAt =
        transaction.trip.completedAt ?? context.getCurrentTime().toISOString();
      return applyTripEdit(transaction, {
        fields: { state: 'completed', completedAt },
      });
    },
  );
  await sweepTagPictures(context);
  return trip;
}

export function reopenTrip(
  context: StorageContext,
  tripId: string,
): Promise<TripWithItems> {
  return runTripTransaction(context, { tripId }, async transaction => {
    await assertCanActivate(transaction.tx, tripId);
    const fields = { state: 'active' } as const;
    const { trip } = await applyTripEdit(transaction, { fields });
    return loadItems(transaction.tx, trip);
  });
}

export async function deleteTrip(
  context: StorageContext,
  tripId: string,
): Promise<void> {
  const { database, photoFiles } = context;
  const photoFileNames = await selectValues<string>(
    database,
    'SELECT photoFileName FROM items WHERE tripId = ? AND photoFileName IS NOT NULL',
    [tripId],
  );
  await database.transaction(async tx => {
    await tx.execute('DELETE FROM trips WHERE id = ?', [tripId]);
    await refreshProducts(tx);
    await deleteUnusedProductEdits(tx);
  });
  for (const fileName of photoFileNames) {
    await photoFiles.deleteFile(fileName);
  }
  await sweepTagPictures(context);
}

/** Past stores that match `searchText`, most recently used first. */
export function suggestStoreNames(
  { database }: StorageContext,
  searchText: string,
  limit: number,
): Promise<string[]> {
  const { condition, parameters } = buildSearchCondition(
    searchText,
    'searchKey',
    2,
  );
  return selectValues(
    database,
    `SELECT name FROM stores WHERE ${condition}
     ORDER BY (SELECT max(sequence) FROM trips WHERE storeKey = stores.storeKey) DESC
     LIMIT ?1`,
    [limit, ...parameters],
  );
}
