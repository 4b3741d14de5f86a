import { deflateSync, Zip, ZipDeflate, type ZipInputFile } from 'fflate';
import type { FileRange, FileSystem } from '../../services/fileSystem';
import {
  assertWithinLimits,
  calculateCrc32,
  COMPRESSION_METHODS,
} from './zipFormat';

/** On Hermes, the default level takes 40% longer for a 20% smaller entry. */
const DEFLATE_OPTIONS = { level: 1 } as const;

type WriteBytes = (bytes: Uint8Array) => Promise<void>;

export interface ZipWriter {
  /** Deflates `bytes`. */
  addEntry(name: string, bytes: Uint8Array): Promise<void>;
  /** Stores the file at `sourcePath`, which the file system copies natively. */
  addFile(name: string, sourcePath: string, crc32: number): Promise<void>;
  /** Deflates what `produce` writes, in constant memory. Exempt from the backup limits. */
  addStream<Result>(
    name: string,
    produce: (writeBytes: WriteBytes) => Promise<Result>,
  ): Promise<Result>;
  /** Appends the central directory. */
  close(): Promise<void>;
}

/** Appends each entry to `path` at once, so only entry metadata stays in memory. */
export function createZipWriter(
  fileSystem: FileSystem,
  path: string,
): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const sourcesByPlaceholder = new WeakMap<Uint8Array, FileRange>();
  const totals = { entryCount: 0, unpackedBytes: 0 };
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    pendingChunks.push(chunk);
  });

  async function flushChunks() {
    for (const chunk of pendingChunks.splice(0)) {
      const source = sourcesByPlaceholder.get(chunk);
      await (source
        ? fileSystem.appendFileRange(path, source)
        : fileSystem.appendBytes(path, chunk));
    }
  }

  // Zip retains each entry, and a ZipDeflate would retain its buffers too.
  function addPackedEntry(entry: ZipInputFile, data: Uint8Array<ArrayBuffer>) {
    totals.entryCount += 1;
    totals.unpackedBytes += entry.size;
    assertWithinLimits({ ...totals, entryBytes: entry.size });
    zip.add(entry);
    entry.ondata?.(null, data, true);
    return flushChunks();
  }

  return {
    addEntry: async (filename, bytes) =>
      addPackedEntry(
        {
          filename,
          size: bytes.length,
          crc: calculateCrc32(bytes),
          compression: COMPRESSION_METHODS.deflate,
        },
        deflateSync(bytes, DEFLATE_OPTIONS),
      ),
    async addFile(filename, sourcePath, crc) {
      const size = await fileSystem.getFileSize(sourcePath);
      // Zip reads only a chunk's length, and emits the same array.
      const placeholder = new Uint8Array(size);
      const source = { path: sourcePath, offset: 0, length: size };
      sourcesByPlaceholder.set(placeholder, source);
      const compression = COMPRESSION_METHODS.store;
      await addPackedEntry({ filename, size, crc, compression }, placeholder);
    },
    async addStream(name, produce) {
      const entry = new ZipDeflate(name, DEFLATE_OPTIONS);
      zip.add(entry);
      const result = await produce(bytes => {
        entry.push(bytes);
        return flushChunks();
      });
      entry.push(new Uint8Array(), true);
      await flushChunks();
      return result;
    },
    async close() {
      zip.end();
      await flushChunks();
    },
  };
}
