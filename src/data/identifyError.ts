import type { FileSystem } from '../services/fileSystem';
import type { SqlExecutor } from '../services/sql';
import { StorageError } from './errors';
import { selectValue } from './rows/statements';

const CORRUPTION =
  /disk image is malformed|malformed database schema|file is not a database|unsupported file format/;
/** Errors of a statement that a damaged value can cause, but so can a bug. */
const STATEMENT_FAILURE =
  /constraint failed|malformed JSON|datatype mismatch|cannot store|too big|out of memory|integer overflow/;
/** The wording of SQLite, Android and iOS. */
const DISK_FULL = /disk is full|ENOSPC|NSCOCOAERRORDOMAIN640/;
/** Below this, a full disk also appears as "disk I/O error" or "unable to open". */
const MIN_FREE_BYTES = 1_000_000;

export function isCorruptionError(error: unknown): boolean {
  return CORRUPTION.test(String(error));
}

/** Reads the whole file. */
function failsIntegrityCheck(database: SqlExecutor): Promise<boolean> {
  return selectValue(database, 'PRAGMA integrity_check(1)').then(
    result => result !== 'ok',
    isCorruptionError,
  );
}

/**
 * Resolves a `StorageError` when the cause of `error` is known, else `error`.
 * Only SQLite's own error counts as damage.
 */
export async function identifyError(
  error: unknown,
  fileSystem: FileSystem,
  database?: SqlExecutor,
): Promise<unknown> {
  if (error instanceof StorageError) {
    return error;
  }
  const { code = '' }: { code?: unknown } = Object(error);
  const message = `${error} ${code}`.trim();
  if (
    isCorruptionError(message) ||
    (database &&
      STATEMENT_FAILURE.test(message) &&
      (await failsIntegrityCheck(database)))
  ) {
    return new StorageError('damagedDatabase', message);
  }
  const isDiskFull =
    DISK_FULL.test(message) ||
    (await fileSystem.getFreeBytes().catch(() => Infinity)) < MIN_FREE_BYTES;
  return isDiskFull ? new StorageError('diskFull', message) : error;
}

export async function rethrowIdentified(
  ...parameters: Parameters<typeof identifyError>
): Promise<never> {
  throw await identifyError(...parameters);
}
