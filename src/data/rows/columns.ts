import { timestampSchema } from '../../modules/backup/valueSchemas';
import { StorageError } from '../errors';

export function toJsonColumn(value: object | null): string | null {
  return value && JSON.stringify(value);
}

/** Every write stores valid JSON, so a parse error means damage. */
export function parseJsonColumn<Value>(text: string | null): Value {
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    throw new StorageError('damagedDatabase', `Invalid JSON column: ${text}`);
  }
}

/** Every write stores valid timestamps, so any other non-null value means damage. */
export function assertStoredTimestamps(...values: (string | null)[]): void {
  for (const value of values) {
    if (value !== null && !timestampSchema.safeParse(value).success) {
      throw new StorageError('damagedDatabase', `Invalid timestamp: ${value}`);
    }
  }
}
