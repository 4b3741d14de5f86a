import { strToU8 } from 'fflate';
import { formatCsvHeader, formatCsvTrip } from '../../modules/backup/csv';
import {
  BACKUP_HEADER,
  getBackupFileName,
  getCsvFileName,
  getPhotoEntryName,
  getTripEntryName,
  MANIFEST_ENTRY_NAME,
  preferencesSchema,
  type BackupManifest,
} from '../../modules/backup/format';
import { tripRecordSchema } from '../../modules/backup/records';
import type { Item, Trip } from '../../modules/trips/types';
import type { SqlExecutor } from '../../services/sql';
import { getSettings } from '../operations/settings';
import type { TransferOptions } from '../types';
import { selectItems } from '../rows/itemRows';
import { selectValue } from '../rows/statements';
import { selectTrips } from '../rows/tripRows';
import type { StorageContext } from '../storageContext';
import { createProgressReporter, type ReportProgress } from './progress';
import { createZipWriter, type ZipWriter } from './zipWriter';

type StoredTrip = Trip & { revision: string };

const TRIPS_PER_QUERY = 10;
const CHUNK_TEXT_LENGTH = 128_000;

interface TripExporter {
  serializeTrip(trip: StoredTrip, items: Item[]): Promise<string> | string;
  writeChunk(serializedTrips: string[]): Promise<void>;
}

/** Serializes every trip, oldest first, holding one chunk of text at a time. */
async function exportTrips(
  sql: SqlExecutor,
  reportProgress: ReportProgress,
  { serializeTrip, writeChunk }: TripExporter,
): Promise<void> {
  const tripCount = await selectValue(sql, 'SELECT count(*) FROM trips');
  let chunk = { texts: [] as string[], textLength: 0 };
  let exportedCount = 0;
  let trips: StoredTrip[] = [];
  do {
    trips = await selectTrips<StoredTrip>(
      sql,
      `WHERE id > ? ORDER BY id LIMIT ${TRIPS_PER_QUERY}`,
      [trips[trips.length - 1]?.id ?? ''],
      'lastItemNumber, revision, sequence',
    );
    const pageItems = await selectItems(
      sql,
      'tripId IN (SELECT value FROM json_each(?))',
      [JSON.stringify(trips.map(trip => trip.id))],
    );
    for (const trip of trips) {
      await reportProgress(exportedCount++ / Number(tripCount));
      const items = pageItems.filter(item => item.tripId === trip.id);
      const text = await serializeTrip(trip, items);
      chunk.texts.push(text);
      chunk.textLength += text.length;
      if (chunk.textLength >= CHUNK_TEXT_LENGTH) {
        await writeChunk(chunk.texts);
        chunk = { texts: [], textLength: 0 };
      }
    }
  } while (trips.length === TRIPS_PER_QUERY);
  if (chunk.textLength > 0) {
    await writeChunk(chunk.texts);
  }
  await reportProgress(1);
}

/** Resolves false when the photo's file is missing or empty. */
async function addPhotoEntry(
  { fileSystem, photoFiles }: StorageContext,
  zip: ZipWriter,
  photoFileName: string,
): Promise<boolean> {
  const path = photoFiles.getPath(photoFileName);
  const size =
    (await fileSystem.exists(path)) && (await fileSystem.getFileSize(path));
  if (!size) {
    return false;
  }
  const bytes = await fileSystem.readBytes(path, 0, size);
  await zip.addEntry(getPhotoEntryName(photoFileName), bytes, 'store');
  return true;
}

export async function createBackup(
  context: StorageContext,
  options: TransferOptions,
): Promise<string> {
  const { database, fileSystem, photoFiles, temporaryFiles } = context;
  const reportProgress = createProgressReporter(options);
  const currentTime = context.getCurrentTime();
  const manifest: BackupManifest = {
    ...BACKUP_HEADER,
    createdAt: currentTime.toISOString(),
    tripFileCount: 0,
    settings: preferencesSchema.parse(await getSettings(context)),
  };
  await photoFiles.resolveStagedFiles();

  return temporaryFiles.createFile(
    getBackupFileName(currentTime),
    async path => {
      const zip = createZipWriter(fileSystem, path);
      const addJsonEntry = (name: string, json: string) =>
        zip.addEntry(name, strToU8(json), 'deflate');

      await exportTrips(database, reportProgress, {
        async serializeTrip(trip, items) {
          for (const item of items) {
            if (item.photoFileName !== null) {
              await reportProgress();
              if (!(await addPhotoEntry(context, zip, item.photoFileName))) {
                item.photoFileName = null;
              }
            }
          }
          return JSON.stringify(
            tripRecordSchema.parse({
              ...trip,
              revision: JSON.parse(trip.revision),
              items: items.reverse(),
            }),
          );
        },
        writeChunk: records =>
          addJsonEntry(
            getTripEntryName(++manifest.tripFileCount),
            `[${records}]`,
          ),
      });
      await addJsonEntry(
        MANIFEST_ENTRY_NAME,
        JSON.stringify(manifest, null, 2),
      );
      await zip.close();
    },
  );
}

export async function createCsvExport(
  context: StorageContext,
  options: TransferOptions,
): Promise<string> {
  const { database, fileSystem, temporaryFiles } = context;
  const settings = await getSettings(context);
  const fileName = getCsvFileName(context.getCurrentTime());

  return temporaryFiles.createFile(fileName, async path => {
    const appendText = (text: string) =>
      fileSystem.appendBytes(path, strToU8(text));
    await appendText(formatCsvHeader(settings));
    await exportTrips(database, createProgressReporter(options), {
      serializeTrip: (trip, items) => formatCsvTrip({ trip, items }, settings),
      writeChunk: texts => appendText(texts.join('')),
    });
  });
}
