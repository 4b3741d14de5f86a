import { timestampSchema } from '../../modules/backup/records';
import type { IsoTimestamp } from '../../modules/trips/types';
import { StorageError } from '../errors';

/** The app writes only valid timestamps, so any other stored value is damage. */
export function requireTimestamp(storedValue: string): IsoTimestamp {
  if (!timestampSchema.safeParse(storedValue).success) {
    throw new StorageError(
      'damagedDatabase',
      `Expected an ISO timestamp, received ${storedValue}`,
    );
  }
  return storedValue;
}
