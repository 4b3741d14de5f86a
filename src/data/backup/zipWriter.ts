import { deflateSync, Zip, type ZipInputFile } from 'fflate';
import type { FileSystem } from '../../services/fileSystem';
import {
  assertWithinLimits,
  calculateCrc32,
  COMPRESSION_METHODS,
} from './zipFormat';

export interface ZipWriter {
  addEntry(
    name: string,
    bytes: Uint8Array,
    method: keyof typeof COMPRESSION_METHODS,
  ): Promise<void>;
  /** Appends the central directory. */
  close(): Promise<void>;
}

/** Appends each entry to `path` at once, so only entry metadata stays in memory. */
export function createZipWriter(
  fileSystem: FileSystem,
  path: string,
): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const totals = { entryCount: 0, unpackedBytes: 0 };
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    pendingChunks.push(chunk);
  });

  async function flushChunks() {
    for (const chunk of pendingChunks.splice(0)) {
      await fileSystem.appendBytes(path, chunk);
    }
  }

  return {
    async addEntry(name, bytes, method) {
      totals.entryCount += 1;
      totals.unpackedBytes += bytes.length;
      assertWithinLimits({ ...totals, entryBytes: bytes.length });
      // Zip retains each entry, and a ZipDeflate would retain its buffers too.
      const entry: ZipInputFile = {
        filename: name,
        size: bytes.length,
        crc: calculateCrc32(bytes),
        compression: COMPRESSION_METHODS[method],
      };
      zip.add(entry);
      const data = method === 'deflate' ? deflateSync(bytes) : bytes.slice();
      entry.ondata?.(null, data, true);
      await flushChunks();
    },
    async close() {
      zip.end();
      await flushChunks();
    },
  };
}
