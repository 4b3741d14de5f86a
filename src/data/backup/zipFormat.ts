import { ZipPassThrough } from 'fflate';
import {
  MAX_BACKUP_ENTRY_BYTES,
  MAX_BACKUP_ENTRY_COUNT,
  MAX_BACKUP_UNPACKED_BYTES,
} from '../../modules/backup/limits';
import { StorageError } from '../errors';

export const COMPRESSION_METHODS = { store: 0, deflate: 8 };

/** fflate exposes CRC-32 only through this stream, and as a signed integer. */
export function calculateCrc32(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => {};
  stream.push(bytes, true);
  return stream.crc < 0 ? stream.crc + 2 ** 32 : stream.crc;
}

/** Applies to writing too, so that no saved backup is too large to restore. */
export function assertWithinLimits({
  entryCount = 0,
  unpackedBytes = 0,
  entryBytes = 0,
}): void {
  if (
    entryCount > MAX_BACKUP_ENTRY_COUNT ||
    unpackedBytes > MAX_BACKUP_UNPACKED_BYTES ||
    entryBytes > MAX_BACKUP_ENTRY_BYTES
  ) {
    throw new StorageError(
      'backupTooLarge',
      `entryCount=${entryCount}, unpackedBytes=${unpackedBytes} or entryBytes=${entryBytes} exceeds its limit`,
    );
  }
}
