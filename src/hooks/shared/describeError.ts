import { StorageError } from '../../data/errors';
import { messages } from '../../i18n/messages';
import {
  MAX_BACKUP_ENTRY_COUNT,
  MAX_BACKUP_UNPACKED_BYTES,
} from '../../modules/backup/limits';
import { MAX_ITEMS_PER_TRIP } from '../../modules/trips/limits';

const BYTES_PER_GIGABYTE = 2 ** 30;

/** Returns the user-visible cause of `error`, or null when the cause is unknown. */
export function describeError(error: unknown): string | null {
  if (!(error instanceof StorageError)) {
    return null;
  }
  const { errors } = messages;
  switch (error.code) {
    case 'itemLimitReached':
      return errors.itemLimitReached(MAX_ITEMS_PER_TRIP);
    case 'invalidBackupRecord':
      return errors.invalidBackupRecord(error.recordPath ?? '');
    case 'backupTooLarge':
      return errors.backupTooLarge(
        MAX_BACKUP_ENTRY_COUNT,
        MAX_BACKUP_UNPACKED_BYTES / BYTES_PER_GIGABYTE,
      );
    default:
      return errors[error.code];
  }
}
