import { getTripEntryName } from '../../modules/backup/format';
import type { ItemRecord } from '../../modules/backup/itemRecord';
import type { TripRecord } from '../../modules/backup/records';
import type { SqlExecutor } from '../../services/sql';
import { ignoreError, StorageError } from '../errors';
import type { TransferOptions } from '../types';
import { refreshProducts } from '../products/refreshProducts';
import { mergeSettings } from '../rows/settingsRow';
import { selectValue, selectValues } from '../rows/statements';
import { insertTrips, selectActiveTripId } from '../rows/tripRows';
import type { StorageContext } from '../storageContext';
import {
  createRecordError,
  openBackupReader,
  type BackupReader,
} from './backupReader';
import { createProgressReporter } from './progress';

export interface BackupSummary {
  createdAt: string;
  tripCount: number;
  itemCount: number;
  photoCount: number;
  newTripCount: number;
  restoresSettings: boolean;
}

/** Receives the validated records that are not on the device. */
interface RestoreTarget {
  addTrips(trips: TripRecord[]): Promise<void>;
  addPhoto(item: ItemRecord, bytes: Uint8Array): Promise<void>;
}

async function selectStoredIds(
  sql: SqlExecutor,
  table: 'trips' | 'items',
  records: { id: string }[],
): Promise<Set<string>> {
  return new Set(
    await selectValues<string>(
      sql,
      `SELECT id FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(records.map(record => record.id))],
    ),
  );
}

/** Returns a function that rejects a second use of an id or of the active state. */
function createUniquenessCheck() {
  const usedKeys = new Set<string>();
  return (
    entryName: string,
    trips: TripRecord[],
    existingItemIds: Set<string>,
  ) => {
    function claimKey(key: string, path: PropertyKey[]) {
      if (usedKeys.has(key) || existingItemIds.has(key)) {
        throw createRecordError(entryName, {
          path,
          message: `${key} is not unique`,
        });
      }
      usedKeys.add(key);
    }
    trips.forEach((trip, tripIndex) => {
      claimKey(`trip ${trip.id}`, [tripIndex, 'id']);
      if (trip.state === 'active') {
        claimKey('state active', [tripIndex, 'state']);
      }
      trip.items.forEach((item, itemIndex) =>
        claimKey(item.id, [tripIndex, 'items', itemIndex, 'id']),
      );
    });
  };
}

/** Validates the whole backup, one trip file at a time. */
async function scanBackup(
  sql: SqlExecutor,
  { manifest, readTrips, readPhoto }: BackupReader,
  target?: RestoreTarget,
): Promise<BackupSummary> {
  const assertUnique = createUniquenessCheck();
  const summary = {
    createdAt: manifest.createdAt,
    tripCount: 0,
    itemCount: 0,
    photoCount: 0,
    newTripCount: 0,
    restoresSettings: !(await selectValue(sql, 'SELECT 1 FROM trips LIMIT 1')),
  };
  for (let fileNumber = 1; fileNumber <= manifest.tripFileCount; fileNumber++) {
    const entryName = getTripEntryName(fileNumber);
    const trips = await readTrips(entryName);
    const storedTripIds = await selectStoredIds(sql, 'trips', trips);
    const newTrips = trips.filter(trip => !storedTripIds.has(trip.id));
    const newItems = newTrips.flatMap(trip => trip.items);
    const existingItemIds = await selectStoredIds(sql, 'items', newItems);
    assertUnique(entryName, trips, existingItemIds);
    const activeTrip = newTrips.find(trip => trip.state === 'active');
    if (activeTrip && (await selectActiveTripId(sql))) {
      throw new StorageError(
        'activeTripExists',
        `Trip ${activeTrip.id} would be a second active trip`,
      );
    }
    await target?.addTrips(newTrips);
    summary.tripCount += trips.length;
    summary.newTripCount += newTrips.length;

    for (const trip of trips) {
      const photoTarget = storedTripIds.has(trip.id) ? undefined : target;
      for (const item of trip.items) {
        summary.itemCount += 1;
        if (item.photoFileName !== null) {
          summary.photoCount += 1;
          const bytes = await readPhoto(item.photoFileName);
          await photoTarget?.addPhoto(item, bytes);
        }
      }
    }
  }
  return summary;
}

export async function inspectBackup(
  { database, fileSystem }: StorageContext,
  path: string,
  options: TransferOptions,
): Promise<BackupSummary> {
  const reportProgress = createProgressReporter(options);
  const reader = await openBackupReader(fileSystem, path, reportProgress);
  const summary = await scanBackup(database, reader);
  await reportProgress(1);
  return summary;
}

export async function restoreBackup(
  { database, fileSystem, photoFiles, defaultSettings }: StorageContext,
  path: string,
  options: TransferOptions,
): Promise<BackupSummary> {
  const reportProgress = createProgressReporter(options);
  const reader = await openBackupReader(fileSystem, path, reportProgress);
  try {
    return await database.transaction(async tx => {
      const summary = await scanBackup(tx, reader, {
        addTrips: trips => insertTrips(tx, trips),
        addPhoto: photoFiles.stageBytes,
      });
      if (summary.restoresSettings) {
        await mergeSettings(tx, defaultSettings, reader.manifest.settings);
      }
      await refreshProducts(tx);
      await reportProgress(1);
      return summary;
    });
  } finally {
    await photoFiles.resolveStagedFiles().catch(ignoreError);
  }
}
