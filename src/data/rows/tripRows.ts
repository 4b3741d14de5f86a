import type { TripRecord } from '../../modules/backup/records';
import { evaluateWarnings } from '../../modules/budget/budgetWarnings';
import type { Trip } from '../../modules/trips/types';
import type { SqlExecutor, SqlValue } from '../../services/sql';
import { StorageError } from '../errors';
import type { TripWriteResult } from '../repositories';
import { insertItems } from './itemRows';
import { insertRows, selectValue, updateRow, type RowOf } from './statements';
import { getStoreKey, insertStores } from './storeRows';

/** `clauses` follows the FROM clause; `extraColumn` selects the field of `Extra`. */
export async function selectTrips<Extra = unknown>(
  sql: SqlExecutor,
  clauses: string,
  parameters: SqlValue[] = [],
  extraColumn?: string,
): Promise<(Trip & Extra)[]> {
  const rows = await sql.execute<RowOf<Trip>>(
    `SELECT id, stores.name AS storeName, budgetMinor, indicatorStyle, state,
       startedAt, completedAt, hasWarnedNearLimit, hasWarnedOverLimit,
       totalMinor, discountMinor, itemCount ${extraColumn ? `, ${extraColumn}` : ''}
     FROM trips LEFT JOIN stores USING (storeKey) ${clauses}`,
    parameters,
  );
  const trips: Trip[] = rows.map(row => ({
    ...row,
    hasWarnedNearLimit: row.hasWarnedNearLimit === 1,
    hasWarnedOverLimit: row.hasWarnedOverLimit === 1,
  }));
  return trips as (Trip & Extra)[];
}

export async function requireActiveTrip(
  sql: SqlExecutor,
  tripId: string,
): Promise<Trip> {
  const [trip] = await selectTrips(sql, 'WHERE id = ?', [tripId]);
  if (trip?.state !== 'active') {
    throw new StorageError('notFound', `No active trip has id ${tripId}`);
  }
  return trip;
}

/** Rejects when a trip other than `tripId` is active. */
export async function assertCanActivate(
  sql: SqlExecutor,
  tripId: string,
): Promise<void> {
  const activeTripId = await selectValue(
    sql,
    "SELECT id FROM trips WHERE state = 'active'",
  );
  if (activeTripId !== null && activeTripId !== tripId) {
    throw new StorageError(
      'activeTripExists',
      `Trip ${tripId} cannot become active while trip ${activeTripId} is`,
    );
  }
}

/** Inserts trips with their stores and items in three statements. */
export async function insertTrips(
  tx: SqlExecutor,
  trips: TripRecord[],
): Promise<void> {
  const storeNames = trips.map(trip => trip.storeName);
  const rows = trips.map(trip => ({
    id: trip.id,
    storeKey: getStoreKey(trip.storeName),
    budgetMinor: trip.budgetMinor,
    indicatorStyle: trip.indicatorStyle,
    state: trip.state,
    startedAt: trip.startedAt,
    completedAt: trip.completedAt,
    hasWarnedNearLimit: trip.hasWarnedNearLimit,
    hasWarnedOverLimit: trip.hasWarnedOverLimit,
    lastItemNumber: trip.lastItemNumber,
  }));
  await insertStores(tx, storeNames);
  await insertRows(tx, 'trips', rows);
  await insertItems(tx, trips);
}

/** Ends each write to a total or budget, so that a warning fires exactly once. */
export async function updateWarningFlags(
  tx: SqlExecutor,
  tripId: string,
): Promise<TripWriteResult> {
  const trip = await requireActiveTrip(tx, tripId);
  const { warning, flags } = evaluateWarnings(trip, trip);
  if (warning) {
    await updateRow(tx, 'trips', tripId, { ...flags });
  }
  return { trip: { ...trip, ...flags }, warning };
}
