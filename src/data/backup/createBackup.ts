import { strToU8 } from 'fflate';
import {
  BACKUP_HEADER,
  getBackupFileName,
  getPhotoEntryName,
  getTripEntryName,
  MANIFEST_ENTRY_NAME,
  manifestSchema,
  SHARED_RECORDS_ENTRY_NAME,
} from '../../modules/backup/format';
import type { ItemRecord } from '../../modules/backup/itemRecord';
import { serializeTripRecord } from '../../modules/backup/records';
import { getSizeIfExists } from '../files/optionalPaths';
import { mergeSettings, selectSettings } from '../rows/settingsRow';
import { selectValue } from '../rows/statements';
import { readUnlessDamaged } from '../salvage/scanTable';
import type { StorageContext } from '../storageContext';
import type { ExportResult, ReadReport, TransferOptions } from '../types';
import { exportTrips } from './exportTrips';
import { createOrigin } from './lineage';
import { createProgressReporter, type ReportProgress } from './progress';
import { readSharedRecords } from './sharedRecords';
import { openChecksumCache } from './zipChecksums';
import { createZipWriter } from './zipWriter';

async function writeBackup(
  context: StorageContext,
  path: string,
  reportProgress: ReportProgress,
): Promise<ReadReport> {
  const { database, fileSystem, photoFiles, defaultSettings } = context;
  const zip = createZipWriter(fileSystem, path);
  const checksums = await openChecksumCache(context);
  const addJsonEntry = (name: string, json: string) =>
    zip.addEntry(name, strToU8(json));
  let tripFileCount = 0;
  let lostPhotoCount = 0;

  async function addPhoto(item: ItemRecord, photoFileName: string) {
    const photoPath = photoFiles.getPath(photoFileName);
    await reportProgress();
    if ((await getSizeIfExists(fileSystem, photoPath)) > 0) {
      const crc32 = await checksums.getCrc32(photoPath);
      await zip.addFile(getPhotoEntryName(photoFileName), photoPath, crc32);
    } else {
      item.photoFileName = null;
      lostPhotoCount += 1;
    }
  }

  const counts = await exportTrips(database, reportProgress, {
    async serializeTrip(trip) {
      for (const item of trip.items) {
        if (item.photoFileName !== null) {
          await addPhoto(item, item.photoFileName);
        }
      }
      return serializeTripRecord(trip);
    },
    writeChunk: records =>
      addJsonEntry(getTripEntryName(++tripFileCount), `[${records}]`),
  });
  const { sharedRecords, hasLostRecords } = await readSharedRecords(database);
  await addJsonEntry(SHARED_RECORDS_ENTRY_NAME, JSON.stringify(sharedRecords));

  const origin = await readUnlessDamaged(createOrigin(database));
  const settings = await readUnlessDamaged(
    selectSettings(database, defaultSettings),
  );
  const manifest = manifestSchema.parse({
    ...BACKUP_HEADER,
    createdAt: context.getCurrentTime().toISOString(),
    origin: manifestSchema.shape.origin.safeParse(origin).data,
    tripFileCount,
    settings: settings ?? defaultSettings,
  });
  await addJsonEntry(MANIFEST_ENTRY_NAME, JSON.stringify(manifest, null, 2));
  await zip.close();
  await checksums.save();
  return { ...counts, lostPhotoCount, hasLostRecords };
}

/** Writes only records that a restore accepts, and reports what it left out. */
export async function createBackup(
  context: StorageContext,
  options: TransferOptions,
): Promise<ExportResult> {
  await context.photoFiles.resolveStagedFiles();
  return context.temporaryFiles.createFile(
    getBackupFileName(context.getCurrentTime()),
    path => writeBackup(context, path, createProgressReporter(options)),
  );
}

/** Follows `createBackup` once its file is saved outside the app. */
export function markBackupSaved({
  database,
  defaultSettings,
  getCurrentTime,
}: StorageContext): Promise<void> {
  return database.transaction(async tx => {
    await tx.execute('UPDATE trips SET isBackedUp = 1 WHERE isBackedUp = 0');
    await mergeSettings(tx, defaultSettings, {
      lastBackupAt: getCurrentTime().toISOString(),
      dismissedReminderTripCount: 0,
    });
  });
}

/** Counts the finished trips whose current state is in no backup. */
export async function countTripsWithoutBackup({
  database,
}: StorageContext): Promise<number> {
  const tripCount = await selectValue<number>(
    database,
    `SELECT count(*) FROM trips INDEXED BY tripsWithoutBackup
     WHERE isBackedUp = 0 AND state = 'completed'`,
  );
  return tripCount ?? 0;
}
