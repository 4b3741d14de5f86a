import type { TFunction } from 'i18next';
import { StorageError } from '../../data/errors';
import {
  MAX_BACKUP_ENTRY_COUNT,
  MAX_BACKUP_UNPACKED_BYTES,
} from '../../modules/backup/limits';
import { MAX_ITEMS_PER_TRIP } from '../../modules/trips/limits';

const BYTES_PER_GIGABYTE = 2 ** 30;

/** Returns the user-visible cause of `error`, or null when the cause is unknown. */
export function describeError(t: TFunction, error: unknown): string | null {
  if (!(error instanceof StorageError)) {
    return null;
  }
  switch (error.code) {
    case 'itemLimitReached':
      return t('errors.itemLimitReached', { maximum: MAX_ITEMS_PER_TRIP });
    case 'invalidBackupRecord':
      return t('errors.invalidBackupRecord', {
        location: error.recordPath ?? '',
      });
    case 'backupTooLarge':
      return t('errors.backupTooLarge', {
        entryCount: MAX_BACKUP_ENTRY_COUNT,
        gigabytes: MAX_BACKUP_UNPACKED_BYTES / BYTES_PER_GIGABYTE,
      });
    default:
      return t(`errors.${error.code}`);
  }
}
