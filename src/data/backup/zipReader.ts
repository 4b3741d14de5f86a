import { Inflate } from 'fflate';
import { sumValues } from '../../modules/checkout/amounts';
import type { FileSystem } from '../../services/fileSystem';
import { hasErrorCode, StorageError } from '../errors';
import {
  readDataOffset,
  readZipDirectory,
  type ReadRange,
  type ZipEntry,
} from './zipDirectory';
import {
  assertWithinLimits,
  calculateCrc32,
  COMPRESSION_METHODS,
} from './zipFormat';

/** An entry that cannot be unpacked causes `encryptedBackup` or `unsupportedCompression`. */
interface ZipReader {
  entryNames: string[];
  unpackedBytes: number;
  /** Rejects with `truncatedBackup` when the entry is missing or fails its checksum. */
  readEntry(name: string): Promise<Uint8Array>;
  /** The unpacked size according to the directory, or null for a missing entry. */
  getEntrySize(name: string): number | null;
  /** Resolves false, having written nothing, when the entry is missing or fails its checksum. */
  extractEntry(name: string, destinationPath: string): Promise<boolean>;
}

/** Deflate expands at most 1,032 times, which bounds the memory of one step. */
const INFLATE_CHUNK_SIZE = 32_768;

/** Returns null when `packedBytes` is invalid or expands beyond `size`. */
function inflateBytes(packedBytes: Uint8Array, size: number) {
  const bytes = new Uint8Array(size);
  let writtenSize = 0;
  const stream = new Inflate(chunk => {
    bytes.set(chunk, writtenSize);
    writtenSize += chunk.length;
  });
  try {
    for (let start = 0; start < packedBytes.length;) {
      const end = start + INFLATE_CHUNK_SIZE;
      stream.push(packedBytes.subarray(start, end), end >= packedBytes.length);
      start = end;
    }
    return bytes.subarray(0, writtenSize);
  } catch {
    return null;
  }
}

function assertSupported({ name, method, isEncrypted }: ZipEntry): void {
  if (isEncrypted) {
    throw new StorageError('encryptedBackup', `${name} is encrypted`);
  }
  if (!Object.values(COMPRESSION_METHODS).includes(method)) {
    throw new StorageError(
      'unsupportedCompression',
      `${name} must be stored or deflated, received method=${method}`,
    );
  }
}

/** Resolves null when the content fails its size or CRC-32 check. */
async function unpackEntry(readRange: ReadRange, entry: ZipEntry) {
  assertWithinLimits({ entryBytes: entry.size });
  const offset = await readDataOffset(readRange, entry);
  const packedBytes = await readRange(offset, entry.packedSize);
  const isStored = entry.method === COMPRESSION_METHODS.store;
  const bytes = isStored ? packedBytes : inflateBytes(packedBytes, entry.size);
  return bytes?.length === entry.size && calculateCrc32(bytes) === entry.crc32
    ? { bytes, offset, isStored }
    : null;
}

/** A damaged local header can point outside the file. */
function ignoreInvalidRange(error: unknown): null {
  if (hasErrorCode(error, 'truncatedBackup')) {
    return null;
  }
  throw error;
}

/** Holds one entry's content in memory at a time. */
export async function openZipReader(
  fileSystem: FileSystem,
  path: string,
): Promise<ZipReader> {
  const fileSize = await fileSystem.getFileSize(path);
  const readRange: ReadRange = async (offset, length) => {
    if (offset + length > fileSize) {
      throw new StorageError(
        'truncatedBackup',
        `offset=${offset} plus length=${length} exceeds fileSize=${fileSize}`,
      );
    }
    assertWithinLimits({ entryBytes: length });
    return length === 0
      ? new Uint8Array()
      : fileSystem.readBytes(path, offset, length);
  };

  const entries = await readZipDirectory(readRange, fileSize);
  const unpackedBytes = sumValues(entries.map(entry => entry.size));
  assertWithinLimits({ unpackedBytes });
  const entriesByName = new Map(entries.map(entry => [entry.name, entry]));

  function findEntry(name: string) {
    const entry = entriesByName.get(name);
    if (entry) {
      assertSupported(entry);
    }
    return entry;
  }

  async function readContent(name: string) {
    const entry = findEntry(name);
    return entry && unpackEntry(readRange, entry).catch(ignoreInvalidRange);
  }

  return {
    entryNames: [...entriesByName.keys()],
    unpackedBytes,
    getEntrySize: name => findEntry(name)?.size ?? null,
    async readEntry(name) {
      const content = await readContent(name);
      if (!content) {
        throw new StorageError(
          'truncatedBackup',
          `${name} is missing or corrupt`,
        );
      }
      return content.bytes;
    },
    async extractEntry(name, destinationPath) {
      const content = await readContent(name);
      if (!content) {
        return false;
      }
      const { bytes, offset, isStored } = content;
      const source = { path, offset, length: bytes.length };
      await (isStored
        ? fileSystem.appendFileRange(destinationPath, source)
        : fileSystem.appendBytes(destinationPath, bytes));
      return true;
    },
  };
}
