import type { FileSystem } from '../services/fileSystem';
import { StorageError } from './errors';

const DAMAGED_DATABASE =
  /disk image is malformed|malformed database schema|file is not a database|unsupported file format|no such (table|column)/;
/** The wording of SQLite, Android and iOS. */
const DISK_FULL = /disk is full|ENOSPC|NSCOCOAERRORDOMAIN640/;
/** Below this, a full disk also appears as "disk I/O error" or "unable to open". */
const MIN_FREE_BYTES = 1_000_000;

/** Resolves a `StorageError` when the cause of `error` is known, else `error`. */
export async function identifyError(
  error: unknown,
  fileSystem: FileSystem,
): Promise<unknown> {
  if (error instanceof StorageError) {
    return error;
  }
  const { code = '' }: { code?: unknown } = Object(error);
  const message = `${error} ${code}`.trim();
  if (DAMAGED_DATABASE.test(message)) {
    return new StorageError('damagedDatabase', message);
  }
  const isDiskFull =
    DISK_FULL.test(message) ||
    (await fileSystem.getFreeBytes().catch(() => Infinity)) < MIN_FREE_BYTES;
  return isDiskFull ? new StorageError('diskFull', message) : error;
}
