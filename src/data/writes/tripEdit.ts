import {
  itemRecordSchema,
  type ItemRecord,
} from '../../modules/backup/itemRecord';
import {
  editableTripSchema,
  type TripRecord,
} from '../../modules/backup/records';
import {
  advanceRevision,
  isEmptyRevision,
  resolveRevision,
  type Revision,
} from '../../modules/backup/revisions';
import { evaluateWarnings } from '../../modules/budget/budgetWarnings';
import { updateLineSums } from '../../modules/checkout/lineSums';
import { calculateTripTotals } from '../../modules/checkout/tripTotals';
import type { FractionDigits, LineSums } from '../../modules/checkout/types';
import { MAX_ITEMS_PER_TRIP } from '../../modules/trips/limits';
import type { Trip } from '../../modules/trips/types';
import type { SqlExecutor } from '../../services/sql';
import { StorageError } from '../errors';
import { refreshProducts } from '../products/refreshProducts';
import { createRandomId } from '../rows/createId';
import {
  insertItems,
  selectItems,
  selectItemsById,
  toItemColumns,
} from '../rows/itemRows';
import { selectSettings } from '../rows/settingsRow';
import { findChangedColumns, updateRow } from '../rows/statements';
import { requireTrip, toTripColumns, type StoredTrip } from '../rows/tripRows';
import type { StorageContext } from '../storageContext';
import type { TripWriteResult } from '../types';

/** An open transaction, and the trip as it was when that began. */
export interface TripTransaction extends StoredTrip {
  tx: SqlExecutor;
  fractionDigits: FractionDigits;
}

/** An id only in `previousItems` is deleted, and one only in `nextItems` inserted. */
export interface ItemEdit {
  previousItems: ItemRecord[];
  nextItems: ItemRecord[];
}

export interface TripEdit extends Partial<ItemEdit> {
  fields?: Partial<Omit<TripRecord, 'id' | 'items'>>;
}

/** The columns from which the breakdown follows. */
const CHECKOUT_INPUTS = [
  'taxRates',
  'adjustments',
  'grossMinor',
  'discountMinor',
  'depositTotalMinor',
  'lineSavedMinor',
  'taxableMinor',
];

/** Rejects with `notFound` unless the trip exists and has `state`, when given. */
export function runTripTransaction<Result>(
  { database, defaultSettings }: StorageContext,
  { tripId, state }: { tripId: string; state?: Trip['state'] },
  write: (transaction: TripTransaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async tx => {
    const storedTrip = await requireTrip(tx, tripId, state);
    const { fractionDigits } = await selectSettings(tx, defaultSettings);
    return write({ ...storedTrip, tx, fractionDigits });
  });
}

/** Reads the items only for a trip that is unchanged since version 1. */
export async function selectRevision(
  sql: SqlExecutor,
  { trip, ...internals }: StoredTrip,
): Promise<Revision> {
  const items = isEmptyRevision(internals.revision)
    ? await selectItems(sql, 'tripId = ?', [trip.id])
    : [];
  return resolveRevision({ ...trip, ...internals, items });
}

function getLineSums({ trip, ...internals }: StoredTrip): LineSums {
  return {
    grossMinor: trip.grossMinor,
    netMinor: trip.grossMinor - trip.discountMinor,
    savedMinor: internals.lineSavedMinor,
    depositTotalMinor: trip.depositTotalMinor,
    taxableMinor: internals.taxableMinor,
    unitCount: trip.unitCount,
  };
}

async function writeItemRows(
  { tx, trip, sequence }: TripTransaction,
  { previousItems, nextItems }: ItemEdit,
) {
  const unmatchedItems = new Map(previousItems.map(item => [item.id, item]));
  const newItems: ItemRecord[] = [];
  for (const item of nextItems.map(next => itemRecordSchema.parse(next))) {
    const previousItem = unmatchedItems.get(item.id);
    unmatchedItems.delete(item.id);
    if (previousItem) {
      const changes = findChangedColumns(
        toItemColumns(previousItem),
        toItemColumns(item),
      );
      await updateRow(tx, 'items', item.id, changes);
    } else {
      newItems.push(item);
    }
  }
  for (const itemId of unmatchedItems.keys()) {
    await tx.execute('DELETE FROM items WHERE id = ?', [itemId]);
  }
  await insertItems(tx, [{ ...trip, sequence, items: newItems }]);
}

/**
 * The one path by which a stored trip changes. Its cost depends on the edited
 * items only, and it recalculates the breakdown only when an input has changed.
 */
export async function applyTripEdit(
  transaction: TripTransaction,
  { fields, previousItems = [], nextItems = [] }: TripEdit,
): Promise<TripWriteResult> {
  const { tx, trip, fractionDigits, lastItemNumber } = transaction;
  const itemCount = trip.itemCount + nextItems.length - previousItems.length;
  if (itemCount > MAX_ITEMS_PER_TRIP) {
    throw new StorageError(
      'itemLimitReached',
      `itemCount must be at most ${MAX_ITEMS_PER_TRIP}, received ${itemCount}`,
    );
  }
  const writerId = transaction.writerId ?? createRandomId();
  const previous = { ...transaction, ...trip };
  const edited = {
    ...previous,
    ...fields,
    ...editableTripSchema.parse({ ...trip, ...fields }),
    revision: advanceRevision(await selectRevision(tx, transaction), writerId),
    lastItemNumber: Math.max(
      lastItemNumber,
      ...nextItems.map(item => item.itemNumber),
    ),
  };
  await writeItemRows(transaction, { previousItems, nextItems });

  const previousSums = getLineSums(transaction);
  const sums = updateLineSums(previousSums, previousItems, nextItems);
  const findChanges = (next: typeof edited) =>
    findChangedColumns(
      toTripColumns(previous, previousSums),
      toTripColumns(next, sums),
    );
  const recalculated = {
    ...edited,
    ...calculateTripTotals(sums, edited, fractionDigits),
  };
  const changes = findChanges(recalculated);
  const next = CHECKOUT_INPUTS.some(name => name in changes)
    ? recalculated
    : edited;
  // Version 1 left a flag set below its threshold, so the previous total decides.
  const { warning, flags } = evaluateWarnings(
    next,
    evaluateWarnings(trip, trip).flags,
  );
  await updateRow(tx, 'trips', trip.id, {
    ...findChanges({ ...next, ...flags }),
    itemCount,
    writerId,
    isBackedUp: false,
  });
  await refreshProducts(tx);
  return {
    trip: (await requireTrip(tx, trip.id)).trip,
    warning: trip.state === 'active' ? warning : null,
    changedItems: await selectItemsById(tx, nextItems),
  };
}
