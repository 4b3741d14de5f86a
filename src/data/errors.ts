export type StorageErrorCode =
  | 'activeTripExists'
  | 'emptyTrip'
  | 'itemLimitReached'
  | 'listLimitReached'
  | 'quantityOutOfRange'
  | 'discountAboveGross'
  | 'notFound'
  | 'diskFull'
  | 'newerDatabase'
  | 'damagedDatabase'
  | 'cancelled'
  | 'notBackup'
  | 'encryptedBackup'
  | 'unsupportedCompression'
  | 'invalidBackupEncoding'
  | 'backupTripTooLong'
  | 'truncatedBackup'
  | 'newerBackup'
  | 'invalidBackupRecord'
  | 'backupTooLarge';

/** A failure with a cause that the interface can name. */
export class StorageError extends Error {
  readonly code: StorageErrorCode;
  /** For `invalidBackupRecord`: the location of the rejected field. */
  readonly recordPath: string | undefined;

  constructor(code: StorageErrorCode, message: string, recordPath?: string) {
    super(message);
    this.name = 'StorageError';
    this.code = code;
    this.recordPath = recordPath;
  }
}

export function hasErrorCode(error: unknown, code: StorageErrorCode): boolean {
  return error instanceof StorageError && error.code === code;
}

/** For clean-up whose failure must not change the result of a finished operation. */
export function ignoreError(): void {}
