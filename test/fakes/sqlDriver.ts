import { executeStatement } from '../../dev/sql/executeStatement';
import { createSqlConnection } from '../../src/services/createSqlConnection';
import type { SqlDriver } from '../../src/services/sql';
import type { MemoryDisk, OpenMemoryDatabase } from '../setup/memorySqlite';

/** Set by test/setup/sqliteEnvironment.js. */
declare const openMemoryDatabase: OpenMemoryDatabase;

export interface FakeSqlDriver extends SqlDriver {
  /** Called before each statement, BEGIN and COMMIT included. Throw to fail it. */
  onStatement(statement: string): void;
  /** Copies the database and journal files as a kill would leave them. */
  copyFiles(): Map<string, Uint8Array>;
  writeFile(name: string, bytes: Uint8Array): void;
  disk: MemoryDisk;
}

/** Real SQLite on in-memory files that outlive their connections. */
export function createFakeSqlDriver(
  openSqliteDatabase = openMemoryDatabase,
): FakeSqlDriver {
  const disk: MemoryDisk = { files: new Map(), isFull: false };
  const openNames = new Set<string>();

  const driver: FakeSqlDriver = {
    async openDatabase(name) {
      if (openNames.has(name)) {
        throw new Error(`Database ${name} is already open`);
      }
      const database = openSqliteDatabase(disk, name);
      openNames.add(name);
      return createSqlConnection({
        async execute(statement, parameters) {
          driver.onStatement(statement);
          return executeStatement(database, statement, parameters);
        },
        async close() {
          database.close();
          openNames.delete(name);
        },
      });
    },
    listFileNames: async () => [...disk.files.keys()],
    async deleteFile(name) {
      if (openNames.has(name) || !disk.files.delete(name)) {
        throw new Error(`${name} is open or missing`);
      }
    },
    onStatement() {},
    copyFiles: () =>
      new Map(
        Array.from(disk.files, ([name, { buffer, size }]) => [
          name,
          buffer.slice(0, size),
        ]),
      ),
    writeFile(name, bytes) {
      const buffer = new Uint8Array(bytes);
      disk.files.set(name, { buffer, size: buffer.length });
    },
    disk,
  };
  return driver;
}
