import type { TripRecord } from '../../modules/backup/records';
import { sumLines } from '../../modules/checkout/lineSums';
import type { LineSums } from '../../modules/checkout/types';
import type { Trip } from '../../modules/trips/types';
import type { SqlExecutor, SqlValue } from '../../services/sql';
import { StorageError } from '../errors';
import {
  assertStoredTimestamps,
  parseJsonColumn,
  toJsonColumn,
} from './columns';
import { insertItems } from './itemRows';
import {
  insertRows,
  selectValue,
  type ColumnValues,
  type RowOf,
} from './statements';
import { getStoreKey, insertStores } from './storeRows';

/** The columns of a trip that only the data layer reads. */
interface TripInternals
  extends
    Pick<TripRecord, 'lastItemNumber' | 'revision' | 'sequence'>,
    Pick<LineSums, 'taxableMinor'> {
  lineSavedMinor: number;
  /** This database's entry in `revision`. Null until it first writes to the trip. */
  writerId: string | null;
}

export interface StoredTrip extends TripInternals {
  trip: Trip;
}

const INTERNAL_COLUMNS =
  'lastItemNumber, revision, sequence, taxableMinor, lineSavedMinor, writerId';

function parseTripRow(row: RowOf<Trip>): Trip {
  assertStoredTimestamps(row.startedAt, row.completedAt);
  return {
    ...row,
    hasWarnedNearLimit: row.hasWarnedNearLimit === 1,
    hasWarnedOverLimit: row.hasWarnedOverLimit === 1,
    isTaxedByDefault: row.isTaxedByDefault === 1,
    usesCardPrices: row.usesCardPrices === 1,
    taxRates: parseJsonColumn(row.taxRates),
    adjustments: parseJsonColumn(row.adjustments),
    taxes: parseJsonColumn(row.taxes),
  };
}

/** `clauses` follows the FROM clause; `extraColumn` selects the fields of `Extra`. */
export async function selectTrips<Extra = unknown>(
  sql: SqlExecutor,
  clauses: string,
  parameters: SqlValue[] = [],
  extraColumn?: string,
): Promise<(Trip & Extra)[]> {
  const rows = await sql.execute<RowOf<Trip>>(
    `SELECT id, stores.name AS storeName, budgetMinor, indicatorStyle, state,
       startedAt, completedAt, hasWarnedNearLimit, hasWarnedOverLimit, taxRates,
       adjustments, isTaxedByDefault, usesCardPrices, paidMinor, itemCount, unitCount,
       grossMinor, discountMinor, couponMinor, taxes, taxMinor, depositTotalMinor,
       feeMinor, voucherMinor, totalMinor, savedMinor, spentMinor
       ${extraColumn ? `, ${extraColumn}` : ''}
     FROM trips LEFT JOIN stores USING (storeKey) ${clauses}`,
    parameters,
  );
  return rows.map(parseTripRow) as (Trip & Extra)[];
}

export async function selectStoredTrip(
  sql: SqlExecutor,
  tripId: string,
): Promise<StoredTrip | null> {
  const [row] = await selectTrips<RowOf<TripInternals>>(
    sql,
    'WHERE id = ?',
    [tripId],
    INTERNAL_COLUMNS,
  );
  if (!row) {
    return null;
  }
  const { lastItemNumber, sequence, lineSavedMinor, writerId, ...fields } = row;
  const { revision, taxableMinor, ...trip } = fields;
  return {
    trip,
    lastItemNumber,
    sequence,
    lineSavedMinor,
    writerId,
    revision: parseJsonColumn(revision),
    taxableMinor: parseJsonColumn(taxableMinor),
  };
}

/** Rejects unless the trip exists and, when `state` is given, has it. */
export async function requireTrip(
  sql: SqlExecutor,
  tripId: string,
  state?: Trip['state'],
): Promise<StoredTrip> {
  const storedTrip = await selectStoredTrip(sql, tripId);
  if (!storedTrip || (state && storedTrip.trip.state !== state)) {
    throw new StorageError(
      'notFound',
      `No trip has id=${tripId} and state=${state ?? 'any'}`,
    );
  }
  return storedTrip;
}

export function selectActiveTripId(sql: SqlExecutor): Promise<string | null> {
  return selectValue(sql, "SELECT id FROM trips WHERE state = 'active'");
}

/** The columns that a write can change, apart from the item count and the writer. */
export function toTripColumns(
  trip: Omit<TripRecord, 'items'>,
  sums: LineSums,
): ColumnValues {
  return {
    storeKey: getStoreKey(trip.storeName),
    budgetMinor: trip.budgetMinor,
    indicatorStyle: trip.indicatorStyle,
    state: trip.state,
    startedAt: trip.startedAt,
    completedAt: trip.completedAt,
    hasWarnedNearLimit: trip.hasWarnedNearLimit,
    hasWarnedOverLimit: trip.hasWarnedOverLimit,
    lastItemNumber: trip.lastItemNumber,
    taxRates: toJsonColumn(trip.taxRates),
    adjustments: toJsonColumn(trip.adjustments),
    isTaxedByDefault: trip.isTaxedByDefault,
    usesCardPrices: trip.usesCardPrices,
    paidMinor: trip.paidMinor,
    unitCount: sums.unitCount,
    lineSavedMinor: sums.savedMinor,
    taxableMinor: toJsonColumn(sums.taxableMinor),
    grossMinor: trip.grossMinor,
    discountMinor: trip.discountMinor,
    couponMinor: trip.couponMinor,
    taxes: toJsonColumn(trip.taxes),
    taxMinor: trip.taxMinor,
    depositTotalMinor: trip.depositTotalMinor,
    feeMinor: trip.feeMinor,
    voucherMinor: trip.voucherMinor,
    totalMinor: trip.totalMinor,
    savedMinor: trip.savedMinor,
    spentMinor: trip.paidMinor ?? trip.totalMinor,
    revision: toJsonColumn(trip.revision),
    sequence: trip.sequence,
  };
}

/** Inserts trips with their stores and items in three statements. */
export async function insertTrips(
  tx: SqlExecutor,
  trips: TripRecord[],
  extraColumns: { isBackedUp?: boolean; writerId?: string } = {},
): Promise<void> {
  const storeNames = trips.map(trip => trip.storeName);
  const rows = trips.map(trip => ({
    id: trip.id,
    ...toTripColumns(trip, sumLines(trip.items)),
    itemCount: trip.items.length,
    isBackedUp: false,
    ...extraColumns,
  }));
  await insertStores(tx, storeNames);
  await insertRows(tx, 'trips', rows);
  await insertItems(tx, trips);
}
