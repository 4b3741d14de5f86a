import { preferencesSchema } from '../../modules/backup/format';
import type { SqlExecutor } from '../../services/sql';
import { createProgressReporter } from '../backup/progress';
import { NO_SHARED_RECORDS, readSharedRecords } from '../backup/sharedRecords';
import { getDatabaseName, getPhotoDirectory } from '../database/generations';
import { ignoreError } from '../errors';
import { getSizeIfExists } from '../files/optionalPaths';
import { mergeSource } from '../restore/mergeSource';
import { selectSettings } from '../rows/settingsRow';
import type { StorageContext } from '../storageContext';
import type { ReadReport, TransferOptions } from '../types';
import { prepareForSalvage } from './prepareForSalvage';
import { readTripRecords } from './readTripRecords';
import { readUnlessDamaged } from './scanTable';

interface OpenGeneration {
  sql: SqlExecutor;
  version: number | null;
  photoDirectory: string;
}

async function mergeDatabase(
  context: StorageContext,
  { sql, version, photoDirectory }: OpenGeneration,
  options: TransferOptions,
): Promise<ReadReport> {
  const { fileSystem, database, defaultSettings } = context;
  const reportProgress = createProgressReporter(options);
  const settings =
    (await readUnlessDamaged(selectSettings(sql, defaultSettings))) ??
    (await selectSettings(database, defaultSettings));
  const { sharedRecords, hasLostRecords } =
    version === 1
      ? { sharedRecords: NO_SHARED_RECORDS, hasLostRecords: false }
      : await readSharedRecords(sql);
  const getPhotoRange = async (photoFileName: string) => {
    const path = `${photoDirectory}/${photoFileName}`;
    return { path, offset: 0, length: await getSizeIfExists(fileSystem, path) };
  };
  let counts = { tripCount: 0, incompleteTripCount: 0, lostTripCount: 0 };

  const { lostPhotoCount } = await mergeSource(
    context,
    {
      manifest: {
        createdAt: context.getCurrentTime().toISOString(),
        settings: preferencesSchema.parse(settings),
      },
      sharedRecords,
      isBackup: false,
      async readTrips(onBatch) {
        counts = await readTripRecords(sql, reportProgress, onBatch);
      },
      hasPhoto: async name => (await getPhotoRange(name)).length > 0,
      async extractPhoto(name, path) {
        await reportProgress();
        await fileSystem.appendFileRange(path, await getPhotoRange(name));
        return true;
      },
    },
    { reportProgress },
  );
  return { ...counts, lostPhotoCount, hasLostRecords };
}

/** Copies what is readable in `generation`, which it does not change, into `context`. */
export async function mergeGeneration(
  context: StorageContext,
  generation: number,
  options: TransferOptions,
): Promise<ReadReport> {
  const sql = await context.sqlDriver.openDatabase(getDatabaseName(generation));
  try {
    const version = await prepareForSalvage(sql, context.database);
    const photoDirectory = getPhotoDirectory(context.fileSystem, generation);
    return await mergeDatabase(
      context,
      { sql, version, photoDirectory },
      options,
    );
  } finally {
    await sql.close().catch(ignoreError);
  }
}
