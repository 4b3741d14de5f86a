import initializeSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlValue } from '../../src/services/sql';
import { executeStatement } from '../sql/executeStatement';

declare const FileSystemSyncAccessHandle: {
  prototype: Awaited<
    ReturnType<FileSystemFileHandle['createSyncAccessHandle']>
  >;
};

const ACQUIRE_TIMEOUT_MS = 15_000;
const RETRY_INTERVAL_MS = 50;
const POOL_OPTIONS = {
  initialCapacity: 12,
  forceReinitIfPreviouslyFailed: true,
  // By default a failed installation deletes the pool with its databases.
  preserveOnInitFailure: true,
  // Failures reach the caller as exceptions.
  verbosity: 0,
};

/** Retries because the previous page's worker can hold the files after a reload. */
async function acquirePool() {
  const sqlite = await initializeSqlite();
  const deadline = performance.now() + ACQUIRE_TIMEOUT_MS;
  for (;;) {
    try {
      return await sqlite.installOpfsSAHPoolVfs(POOL_OPTIONS);
    } catch (error) {
      const isLocked =
        error instanceof Error && error.name === 'NoModificationAllowedError';
      if (!isLocked || performance.now() > deadline) {
        throw error;
      }
      await new Promise(resolve => setTimeout(resolve, RETRY_INTERVAL_MS));
    }
  }
}

/** Returns a state whose `isFull` fails every write that would enlarge a file. */
function installDiskSimulation() {
  const disk = { isFull: false };
  const { prototype } = FileSystemSyncAccessHandle;
  const { write } = prototype;
  prototype.write = function (bytes, options) {
    if (disk.isFull && options.at + bytes.byteLength > this.getSize()) {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    }
    return write.call(this, bytes, options);
  };
  return disk;
}

const disk = installDiskSimulation();
const poolPromise = acquirePool();
const databases = new Map<string, Database>();

function getDatabase(name: string): Database {
  const database = databases.get(name);
  if (!database) {
    throw new Error(`Database ${name} is not open`);
  }
  return database;
}

const sqliteApi = {
  async openDatabase(name: string) {
    const pool = await poolPromise;
    databases.set(name, new pool.OpfsSAHPoolDb(`/${name}`));
  },

  execute(
    name: string,
    statement: string,
    parameters: SqlValue[],
    isDiskFull: boolean,
  ) {
    disk.isFull = isDiskFull;
    return executeStatement(getDatabase(name), statement, parameters);
  },

  closeDatabase(name: string) {
    getDatabase(name).close();
    databases.delete(name);
  },

  async listFileNames() {
    return (await poolPromise).getFileNames().map(path => path.slice(1));
  },

  async deleteFile(name: string) {
    (await poolPromise).unlink(`/${name}`);
  },
};

export type SqliteApi = typeof sqliteApi;

expose(sqliteApi);
