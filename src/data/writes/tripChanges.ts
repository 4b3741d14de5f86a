import { editableTripSchema } from '../../modules/backup/records';
import { toVisibleName } from '../../modules/trips/names';
import {
  remapTaxRateIndex,
  type TaxPreferences,
} from '../../modules/trips/taxRates';
import type { IsoTimestamp, TripChanges } from '../../modules/trips/types';
import { selectTripSequenceAt } from '../products/tripSequence';
import { selectItems } from '../rows/itemRows';
import { getStoreKey, insertStores } from '../rows/storeRows';
import type { ItemEdit, TripEdit, TripTransaction } from './tripEdit';

/** Moves `startedAt` along, and gives the trip its position among the purchases. */
async function createDateFields(
  { tx, trip }: TripTransaction,
  completedAt: IsoTimestamp | null,
) {
  if (!trip.completedAt || !completedAt || completedAt === trip.completedAt) {
    return { startedAt: trip.startedAt, completedAt: trip.completedAt };
  }
  const durationMs = Date.parse(trip.completedAt) - Date.parse(trip.startedAt);
  const startTimeMs = Date.parse(completedAt) - Math.max(0, durationMs);
  return {
    startedAt: new Date(startTimeMs).toISOString(),
    completedAt,
    sequence: await selectTripSequenceAt(tx, trip.id, completedAt),
  };
}

async function remapTaxedItems(
  { tx, trip }: TripTransaction,
  preferences: TaxPreferences,
): Promise<ItemEdit> {
  const previousItems =
    preferences.taxRates.length === trip.taxRates.length
      ? []
      : await selectItems(tx, 'tripId = ?', [trip.id]);
  const nextItems = previousItems.map(item => ({
    ...item,
    taxRateIndex: remapTaxRateIndex(
      item.taxRateIndex,
      trip.taxRates,
      preferences,
    ),
  }));
  return { previousItems, nextItems };
}

/** Also inserts the store that `changes` names. An undefined field changes nothing. */
export async function createChangesEdit(
  transaction: TripTransaction,
  changes: TripChanges,
): Promise<TripEdit> {
  const { tx, trip } = transaction;
  const definedChanges = Object.entries(changes).filter(
    ([, value]) => value !== undefined,
  );
  const fields = editableTripSchema.parse({
    ...trip,
    ...Object.fromEntries(definedChanges),
  });
  if (fields.storeName !== trip.storeName) {
    fields.storeName = toVisibleName(fields.storeName);
    // Retyping the trip's own store in another case is a spelling correction.
    await insertStores(tx, [fields.storeName], {
      replacesSpelling:
        getStoreKey(fields.storeName) === getStoreKey(trip.storeName),
    });
  }
  return {
    fields: {
      ...fields,
      ...(await createDateFields(transaction, fields.completedAt)),
    },
    ...(await remapTaxedItems(transaction, fields)),
  };
}
