import { Inflate } from 'fflate';
import type { FileSystem } from '../../services/fileSystem';
import { StorageError } from '../errors';
import {
  readPackedBytes,
  readZipDirectory,
  type ReadRange,
  type ZipEntry,
} from './zipDirectory';
import {
  assertWithinLimits,
  calculateCrc32,
  COMPRESSION_METHODS,
} from './zipFormat';

interface ZipReader {
  entryNames: string[];
  unpackedBytes: number;
  /** Rejects with `truncatedBackup` when the entry is missing or fails its checksum. */
  readEntry(name: string): Promise<Uint8Array>;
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

async function unpackEntry(readRange: ReadRange, entry: ZipEntry) {
  const { name, method, isEncrypted, size } = entry;
  if (isEncrypted || !Object.values(COMPRESSION_METHODS).includes(method)) {
    throw new StorageError(
      'notBackup',
      `${name} is unreadable: isEncrypted=${isEncrypted}, method=${method}`,
    );
  }
  assertWithinLimits({ entryBytes: size });
  const packedBytes = await readPackedBytes(readRange, entry);
  const bytes =
    method === COMPRESSION_METHODS.deflate
      ? inflateBytes(packedBytes, size)
      : packedBytes;
  return bytes?.length === size && calculateCrc32(bytes) === entry.crc32
    ? bytes
    : null;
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
  const unpackedBytes = entries.reduce((sum, entry) => sum + entry.size, 0);
  assertWithinLimits({ unpackedBytes });
  const entriesByName = new Map(entries.map(entry => [entry.name, entry]));

  return {
    entryNames: [...entriesByName.keys()],
    unpackedBytes,
    async readEntry(name) {
      const entry = entriesByName.get(name);
      const bytes = entry && (await unpackEntry(readRange, entry));
      if (!bytes) {
        throw new StorageError(
          'truncatedBackup',
          `${name} is missing or corrupt`,
        );
      }
      return bytes;
    },
  };
}
