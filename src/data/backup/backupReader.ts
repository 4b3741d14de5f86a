import { strFromU8 } from 'fflate';
import { z } from 'zod';
import {
  BACKUP_HEADER,
  getPhotoEntryName,
  headerSchema,
  MANIFEST_ENTRY_NAME,
  manifestSchema,
  type BackupManifest,
} from '../../modules/backup/format';
import {
  tripRecordSchema,
  version1TripSchema,
  type TripRecord,
} from '../../modules/backup/records';
import { upgradeTripRecord } from '../../modules/backup/upgradeTripRecord';
import type { FileSystem } from '../../services/fileSystem';
import { StorageError } from '../errors';
import type { ReportProgress } from './progress';
import { openZipReader } from './zipReader';

export interface BackupReader {
  manifest: BackupManifest;
  readTrips(entryName: string): Promise<TripRecord[]>;
  readPhoto(photoFileName: string): Promise<Uint8Array>;
}

export function createRecordError(
  entryName: string,
  { path, message }: { path: PropertyKey[]; message: string },
): StorageError {
  const recordPath = `${entryName} ${z.core.toDotPath(path)}`.trim();
  return new StorageError(
    'invalidBackupRecord',
    `${recordPath}: ${message}`,
    recordPath,
  );
}

/** Invalid JSON gives undefined, which every schema rejects. */
function parseJson(bytes: Uint8Array): unknown {
  try {
    // trim() also removes the byte-order mark that an editor can add.
    return JSON.parse(strFromU8(bytes).trim());
  } catch {
    return undefined;
  }
}

function validateEntry<Value>(
  entryName: string,
  json: unknown,
  schema: z.ZodType<Value>,
): Value {
  const result = schema.safeParse(json);
  if (!result.success) {
    const [issue = { path: [], message: 'Invalid' }] = result.error.issues;
    throw createRecordError(entryName, issue);
  }
  return result.data;
}

/** Zipping an unpacked backup again can nest it in a directory. */
function findRootPrefix(entryNames: string[]): string {
  const manifestNames = entryNames.filter(name =>
    `/${name}`.endsWith(`/${MANIFEST_ENTRY_NAME}`),
  );
  if (manifestNames[0] === undefined || manifestNames.length > 1) {
    throw new StorageError(
      'notBackup',
      `Expected one ${MANIFEST_ENTRY_NAME}, found ${manifestNames.length}`,
    );
  }
  return manifestNames[0].slice(0, -MANIFEST_ENTRY_NAME.length);
}

/** Progress is the share of the archive's unpacked bytes that has been read. */
export async function openBackupReader(
  fileSystem: FileSystem,
  path: string,
  reportProgress: ReportProgress,
): Promise<BackupReader> {
  const zip = await openZipReader(fileSystem, path);
  const rootPrefix = findRootPrefix(zip.entryNames);
  let readByteCount = 0;

  async function readEntry(entryName: string) {
    await reportProgress(readByteCount / zip.unpackedBytes);
    const bytes = await zip.readEntry(rootPrefix + entryName);
    readByteCount += bytes.length;
    return bytes;
  }

  const manifestJson = parseJson(await readEntry(MANIFEST_ENTRY_NAME));
  const version = headerSchema.safeParse(manifestJson).data?.version;
  if (version === undefined) {
    throw new StorageError(
      'notBackup',
      `${MANIFEST_ENTRY_NAME} does not declare format ${BACKUP_HEADER.format}`,
    );
  }
  if (version > BACKUP_HEADER.version) {
    throw new StorageError(
      'newerBackup',
      `version must be at most ${BACKUP_HEADER.version}, received ${version}`,
    );
  }

  return {
    manifest: validateEntry(MANIFEST_ENTRY_NAME, manifestJson, manifestSchema),
    async readTrips(entryName) {
      const json = parseJson(await readEntry(entryName));
      return version === 1
        ? validateEntry(entryName, json, z.array(version1TripSchema)).map(
            trip =>
              upgradeTripRecord(trip, Math.max(0, Date.parse(trip.startedAt))),
          )
        : validateEntry(entryName, json, z.array(tripRecordSchema));
    },
    readPhoto: photoFileName => readEntry(getPhotoEntryName(photoFileName)),
  };
}
