import type { Database } from '@sqlite.org/sqlite-wasm';

export interface MemoryDisk {
  /** A file's content is the first `size` bytes of its `buffer`. */
  files: Map<string, { buffer: Uint8Array; size: number }>;
  /** While true, every write fails with SQLITE_FULL. */
  isFull: boolean;
}

export type OpenMemoryDatabase = (disk: MemoryDisk, name: string) => Database;

export function loadMemorySqlite(): Promise<OpenMemoryDatabase>;
