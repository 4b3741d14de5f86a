import { strFromU8 } from 'fflate';
import { StorageError } from '../errors';
import { assertWithinLimits } from './zipFormat';

/** Rejects with `truncatedBackup` for a range outside the file. */
export type ReadRange = (offset: number, length: number) => Promise<Uint8Array>;

export interface ZipEntry {
  name: string;
  isEncrypted: boolean;
  method: number;
  crc32: number;
  packedSize: number;
  size: number;
  headerOffset: number;
}

// Signatures, sizes and field offsets follow PKWARE's APPNOTE, section 4.3.
const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
const END_RECORD_SIGNATURE = 0x06054b50;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const LOCAL_HEADER_SIZE = 30;
const DIRECTORY_HEADER_SIZE = 46;
const END_RECORD_SIZE = 22;
const MAX_COMMENT_SIZE = 0xffff;
const ZIP64_LOCATOR_SIZE = 20;
const ZIP64_END_RECORD_SIZE = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;

/** Little-endian. A byte outside `bytes` counts as 0. */
function readUint(bytes: Uint8Array, offset: number, byteCount: number) {
  let value = 0;
  for (let index = offset + byteCount - 1; index >= offset; index--) {
    value = value * 256 + (bytes[index] ?? 0);
  }
  return value;
}

async function readEndRecord(readRange: ReadRange, fileSize: number) {
  const tailSize = Math.min(
    fileSize,
    ZIP64_LOCATOR_SIZE + END_RECORD_SIZE + MAX_COMMENT_SIZE,
  );
  const tail = await readRange(fileSize - tailSize, tailSize);
  let start = tailSize - END_RECORD_SIZE;
  while (start >= 0 && readUint(tail, start, 4) !== END_RECORD_SIGNATURE) {
    start--;
  }
  if (start < 0) {
    const head = await readRange(0, Math.min(fileSize, 4));
    const isZip = readUint(head, 0, 4) === LOCAL_HEADER_SIGNATURE;
    throw new StorageError(
      isZip ? 'truncatedBackup' : 'notBackup',
      'The file has no zip end record',
    );
  }
  const locatorStart = start - ZIP64_LOCATOR_SIZE;
  if (readUint(tail, locatorStart, 4) !== ZIP64_LOCATOR_SIGNATURE) {
    return {
      entryCount: readUint(tail, start + 10, 2),
      size: readUint(tail, start + 12, 4),
      offset: readUint(tail, start + 16, 4),
    };
  }
  const recordOffset = readUint(tail, locatorStart + 8, 8);
  const record = await readRange(recordOffset, ZIP64_END_RECORD_SIZE);
  return {
    entryCount: readUint(record, 32, 8),
    size: readUint(record, 40, 8),
    offset: readUint(record, 48, 8),
  };
}

function findZip64Values(header: Uint8Array, start: number, end: number) {
  let offset = start;
  while (offset < end && readUint(header, offset, 2) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + readUint(header, offset + 2, 2);
  }
  return offset + 4;
}

function parseDirectoryHeader(header: Uint8Array) {
  if (readUint(header, 0, 4) !== DIRECTORY_HEADER_SIGNATURE) {
    throw new StorageError('truncatedBackup', 'Invalid zip directory header');
  }
  const nameEnd = DIRECTORY_HEADER_SIZE + readUint(header, 28, 2);
  const extraEnd = nameEnd + readUint(header, 30, 2);
  let zip64Offset = findZip64Values(header, nameEnd, extraEnd);

  /** Each placeholder consumes the next Zip64 value, so the call order matters. */
  function readExtendedField(offset: number) {
    const value = readUint(header, offset, 4);
    if (value !== ZIP64_PLACEHOLDER) {
      return value;
    }
    zip64Offset += 8;
    return readUint(header, zip64Offset - 8, 8);
  }

  // Latin-1 decodes any bytes, and the names that are looked up are ASCII.
  const name = strFromU8(header.subarray(DIRECTORY_HEADER_SIZE, nameEnd), true);
  const entry: ZipEntry = {
    name: name.replace(/\\/g, '/'),
    isEncrypted: readUint(header, 8, 2) % 2 === 1,
    method: readUint(header, 10, 2),
    crc32: readUint(header, 16, 4),
    size: readExtendedField(24),
    packedSize: readExtendedField(20),
    headerOffset: readExtendedField(42),
  };
  return { entry, headerSize: extraEnd + readUint(header, 32, 2) };
}

/**
 * Reads the central directory. fflate's `unzip` needs the whole file in memory,
 * and its `Unzip` stream ends a stored photo at any bytes that resemble a header.
 */
export async function readZipDirectory(
  readRange: ReadRange,
  fileSize: number,
): Promise<ZipEntry[]> {
  const { entryCount, size, offset } = await readEndRecord(readRange, fileSize);
  assertWithinLimits({ entryCount });
  let remainingBytes = await readRange(offset, size);
  return Array.from({ length: entryCount }, () => {
    const { entry, headerSize } = parseDirectoryHeader(remainingBytes);
    remainingBytes = remainingBytes.subarray(headerSize);
    return entry;
  });
}

export async function readDataOffset(
  readRange: ReadRange,
  { headerOffset }: ZipEntry,
): Promise<number> {
  const header = await readRange(headerOffset, LOCAL_HEADER_SIZE);
  const headerSize =
    LOCAL_HEADER_SIZE + readUint(header, 26, 2) + readUint(header, 28, 2);
  return headerOffset + headerSize;
}
