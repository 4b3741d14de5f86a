import type { TFunction } from 'i18next';
import { StorageError } from '../../data/errors';
import type { ItemWriteResult } from '../../data/types';
import {
  MAX_BACKUP_ENTRY_COUNT,
  MAX_BACKUP_UNPACKED_BYTES,
} from '../../modules/backup/limits';
import { MAX_LIST_ENTRIES } from '../../modules/shoppingList/types';
import { MAX_ITEMS_PER_TRIP } from '../../modules/trips/limits';

const BYTES_PER_GIGABYTE = 2 ** 30;

/** Returns the user-visible cause of `error`, or null when the cause is unknown. */
export function describeError(t: TFunction, error: unknown): string | null {
  if (!(error instanceof StorageError)) {
    return null;
  }
  return t(`errors.${error.code}`, {
    maximum: MAX_ITEMS_PER_TRIP,
    maxListEntries: MAX_LIST_ENTRIES,
    location: error.recordPath ?? '',
    entryCount: MAX_BACKUP_ENTRY_COUNT,
    gigabytes: MAX_BACKUP_UNPACKED_BYTES / BYTES_PER_GIGABYTE,
  });
}

/** Returns null when the write stored its photo or had none to store. */
export function describePhotoFailure(
  t: TFunction,
  { photoFailure, item }: Partial<ItemWriteResult>,
): string | null {
  if (!photoFailure) {
    return null;
  }
  return item?.photoFileName
    ? t(`errors.photoReplaceFailures.${photoFailure}`)
    : t(`errors.photoFailures.${photoFailure}`);
}
