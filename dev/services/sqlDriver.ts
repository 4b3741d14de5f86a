import { Mutex } from 'async-mutex';
import { createSqlConnection } from '../../src/services/createSqlConnection';
import type { SqlDriver } from '../../src/services/sql';
import { freeDiskSpace, type PreviewStore } from '../previewStore';
import type { CallWorker } from '../workers/connectWorker';
import type { SqliteApi } from '../workers/sqlite.worker';

export interface PreviewSqlDriver extends SqlDriver {
  /** Resolves when the databases that are open at the call have closed. */
  waitUntilClosed(): Promise<void>;
}

export function createSqlDriver(
  callSqlite: CallWorker<SqliteApi>,
  store: PreviewStore,
): PreviewSqlDriver {
  /** A database's lock is held for as long as it is open. */
  const locksByName = new Map<string, Mutex>();

  return {
    async openDatabase(name) {
      if (locksByName.get(name)?.isLocked()) {
        throw new Error(`Database ${name} is already open`);
      }
      const lock = new Mutex();
      locksByName.set(name, lock);
      const releaseLock = await lock.acquire();
      try {
        await callSqlite(api => api.openDatabase(name));
      } catch (error) {
        releaseLock();
        throw error;
      }
      return createSqlConnection({
        async execute(statement, parameters) {
          const { diskFull } = store.getState();
          const rows = await callSqlite(api =>
            api.execute(name, statement, parameters, diskFull),
          );
          // No other statement shrinks a database file.
          if (statement === 'VACUUM') {
            freeDiskSpace(store);
          }
          return rows;
        },
        close: () =>
          callSqlite(api => api.closeDatabase(name)).finally(releaseLock),
      });
    },
    listFileNames: () => callSqlite(api => api.listFileNames()),
    async deleteFile(name) {
      await callSqlite(api => api.deleteFile(name));
      freeDiskSpace(store);
    },
    async waitUntilClosed() {
      await Promise.all(
        [...locksByName.values()].map(lock => lock.waitForUnlock()),
      );
    },
  };
}
