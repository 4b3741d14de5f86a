import type { TripRecord } from '../../modules/backup/records';
import type { SqlExecutor } from '../../services/sql';
import type { ReportProgress } from '../backup/progress';
import { selectValue, selectValues } from '../rows/statements';
import type { TripCounts } from '../types';
import { decodeTrip, type DecodedTrip } from './decodeTrip';
import {
  readUnlessDamaged,
  scanTable,
  selectRowsByIndex,
  type RawRow,
  type TableScan,
} from './scanTable';

const TRIPS_PER_BATCH = 10;

/** The key is the name in lower case, so it stands in for an unreadable name. */
function createStoreNameReader(sql: SqlExecutor) {
  const namesByKey = new Map<unknown, unknown>([[null, null]]);
  return async ({ storeKey }: RawRow) => {
    if (!namesByKey.has(storeKey)) {
      const name = await readUnlessDamaged(
        selectValue(sql, 'SELECT name FROM stores WHERE storeKey = ?', [
          String(storeKey),
        ]),
      );
      namesByKey.set(storeKey, name ?? storeKey);
    }
    return namesByKey.get(storeKey);
  };
}

/**
 * Passes every trip that is readable and valid to `onBatch`, oldest first. Rows
 * that an index does not yield are looked for in the table itself.
 */
export async function readTripRecords(
  sql: SqlExecutor,
  reportProgress: ReportProgress,
  onBatch: (trips: TripRecord[]) => Promise<void>,
): Promise<TripCounts> {
  const readStoreName = createStoreNameReader(sql);
  const tripScan = await scanTable(sql, 'trips', 'id');
  const indexedIds =
    (await readUnlessDamaged(
      selectValues(sql, 'SELECT id FROM trips ORDER BY id'),
    )) ?? [];
  const tripIds = [
    ...new Set([...tripScan.keys, ...indexedIds.map(String)]),
  ].sort();
  let itemScan: TableScan | undefined;

  /** Takes the key from the index, which survives damage to it in the table. */
  async function selectByKey(table: string, keyColumn: string, key: string) {
    const statement = `SELECT * FROM ${table} WHERE ${keyColumn} = ?`;
    return (
      (await readUnlessDamaged(sql.execute<RawRow>(statement, [key]))) ?? []
    );
  }

  async function readTrip(id: string, tripRows: RawRow[], itemRows: RawRow[]) {
    const storedRow =
      tripRows.find(row => row.id === id) ??
      (await tripScan.readRows(id))[0] ??
      // Without items to confirm it, a damaged index key would duplicate a trip.
      (await selectByKey('trips', 'id', id)).find(row => row.itemCount);
    if (!storedRow) {
      return null;
    }
    const tripRow = { ...storedRow, storeName: await readStoreName(storedRow) };
    const decodeWith = (rows: RawRow[]) =>
      decodeTrip(
        tripRow,
        rows.filter(row => row.tripId === id),
      );
    const trip = decodeWith(itemRows);
    if (trip?.isComplete) {
      return trip;
    }
    itemScan ??= await scanTable(sql, 'items', 'tripId');
    const scannedTrip = decodeWith([
      ...(await itemScan.readRows(id)),
      ...(await selectRowsByIndex(sql, 'items', 'tripId', [id])),
    ]);
    const indexedTrip = scannedTrip?.isComplete
      ? null
      : decodeWith(await selectByKey('items', 'tripId', id));
    return indexedTrip?.isComplete ? indexedTrip : scannedTrip;
  }

  let tripCount = 0;
  let incompleteTripCount = 0;
  for (let index = 0; index < tripIds.length; index += TRIPS_PER_BATCH) {
    await reportProgress(index / tripIds.length);
    const ids = tripIds.slice(index, index + TRIPS_PER_BATCH);
    const tripRows = await selectRowsByIndex(sql, 'trips', 'id', ids);
    const itemRows = await selectRowsByIndex(sql, 'items', 'tripId', ids);
    const trips: DecodedTrip[] = [];
    for (const id of ids) {
      const trip = await readTrip(id, tripRows, itemRows);
      if (trip) {
        trips.push(trip);
      }
    }
    tripCount += trips.length;
    incompleteTripCount += trips.filter(trip => !trip.isComplete).length;
    await onBatch(trips.map(trip => trip.record));
  }
  // A damaged id differs between table and index, so their union counts it twice.
  const knownCount = Math.max(tripScan.keys.length, indexedIds.length);
  const lostTripCount = Math.max(0, knownCount - tripCount);
  return { tripCount, incompleteTripCount, lostTripCount };
}
