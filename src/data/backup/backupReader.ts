import { strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';
import {
  BACKUP_HEADER,
  getPhotoEntryName,
  getTripEntryName,
  headerSchema,
  MANIFEST_ENTRY_NAME,
  manifestSchema,
  SHARED_RECORDS_ENTRY_NAME,
} from '../../modules/backup/format';
import {
  tripRecordSchema,
  version1TripSchema,
} from '../../modules/backup/records';
import { upgradeTripRecord } from '../../modules/backup/upgradeTripRecord';
import { StorageError } from '../errors';
import type { RestoreSource } from '../restore/types';
import type { StorageContext } from '../storageContext';
import type { ReportProgress } from './progress';
import { NO_SHARED_RECORDS, sharedRecordsSchema } from './sharedRecords';
import { openZipReader } from './zipReader';

const BYTE_ORDER_MARK = [0xef, 0xbb, 0xbf];

export function createRecordError(
  entryName: string,
  issue: { path: PropertyKey[]; message: string; code?: string },
): StorageError {
  const recordPath = `${entryName} ${z.core.toDotPath(issue.path)}`.trim();
  const hasTooManyItems =
    issue.code === 'too_big' && recordPath.endsWith('.items');
  return new StorageError(
    hasTooManyItems ? 'backupTripTooLong' : 'invalidBackupRecord',
    `${recordPath}: ${issue.message}`,
    recordPath,
  );
}

/** Hermes has no strict decoder, but only valid UTF-8 survives a round trip. */
function decodeUtf8(entryName: string, entryBytes: Uint8Array): string {
  const hasMark = BYTE_ORDER_MARK.every(
    (byte, index) => entryBytes[index] === byte,
  );
  const bytes = entryBytes.subarray(hasMark ? BYTE_ORDER_MARK.length : 0);
  try {
    const text = strFromU8(bytes);
    const encodedBytes = strToU8(text);
    const isRoundTrip =
      encodedBytes.length === bytes.length &&
      (text.length === bytes.length ||
        encodedBytes.every((byte, index) => byte === bytes[index]));
    // UTF-16 without a byte-order mark is valid UTF-8 with NULs.
    if (isRoundTrip && !text.includes('\0')) {
      return text;
    }
  } catch {}
  throw new StorageError(
    'invalidBackupEncoding',
    `${entryName} is not valid UTF-8`,
    entryName,
  );
}

/** Invalid JSON gives undefined, which every schema rejects. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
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

function parseManifest(json: unknown) {
  const version = headerSchema.safeParse(json).data?.version;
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
  return validateEntry(MANIFEST_ENTRY_NAME, json, manifestSchema);
}

/** Progress is the share of the archive's unpacked bytes that has been passed. */
export async function openBackupReader(
  { fileSystem }: StorageContext,
  path: string,
  reportProgress: ReportProgress,
): Promise<RestoreSource> {
  const zip = await openZipReader(fileSystem, path);
  const rootPrefix = findRootPrefix(zip.entryNames);
  const getPhotoPath = (name: string) => rootPrefix + getPhotoEntryName(name);
  let passedByteCount = 0;

  async function passEntry(name: string) {
    await reportProgress(passedByteCount / zip.unpackedBytes);
    const size = zip.getEntrySize(name) ?? 0;
    passedByteCount += size;
    return size > 0;
  }

  async function readJson(entryName: string) {
    await passEntry(rootPrefix + entryName);
    const bytes = await zip.readEntry(rootPrefix + entryName);
    return parseJson(decodeUtf8(entryName, bytes));
  }

  async function readEntry<Value>(name: string, schema: z.ZodType<Value>) {
    return validateEntry(name, await readJson(name), schema);
  }

  const manifest = parseManifest(await readJson(MANIFEST_ENTRY_NAME));
  const tripFileSchema = z.array(
    manifest.version === 1
      ? version1TripSchema.transform(trip =>
          upgradeTripRecord(trip, manifest.createdAt),
        )
      : tripRecordSchema,
  );
  return {
    manifest,
    isBackup: true,
    sharedRecords:
      manifest.version === 1
        ? NO_SHARED_RECORDS
        : await readEntry(SHARED_RECORDS_ENTRY_NAME, sharedRecordsSchema),
    async readTrips(onBatch) {
      for (let index = 0; index < manifest.tripFileCount; index++) {
        const entryName = getTripEntryName(index + 1);
        await reportProgress(index / manifest.tripFileCount);
        await onBatch(await readEntry(entryName, tripFileSchema), entryName);
      }
    },
    hasPhoto: photoFileName => passEntry(getPhotoPath(photoFileName)),
    extractPhoto: (photoFileName, destinationPath) =>
      zip.extractEntry(getPhotoPath(photoFileName), destinationPath),
  };
}
