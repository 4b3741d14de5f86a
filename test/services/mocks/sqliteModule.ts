import { executeStatement } from '../../../dev/sql/executeStatement';

export const sqliteDisk = { files: new Map(), isFull: false };
const databases = new Map();

function createException(type: string, message: string) {
  return new Error(`[NativeNitroSQLiteException][${type}] ${message}`);
}

function execute(name, statement, parameters = []) {
  try {
    return {
      results: executeStatement(databases.get(name), statement, parameters),
    };
  } catch (error) {
    throw createException('SqlExecutionError', error.message);
  }
}

/** nitro-sqlite's hybrid object (operations.cpp), over real SQLite. */
export const sqliteModule = {
  open: jest.fn((name: string) => {
    if (databases.has(name)) {
      throw createException(
        'DatabaseCannotBeOpened',
        `Database ${name} is already open. There is already a connection to the database.`,
      );
    }
    databases.set(name, globalThis.openMemoryDatabase(sqliteDisk, name));
  }),
  close(name: string) {
    databases.get(name).close();
    databases.delete(name);
  },
  execute,
  executeAsync: async (...parameters) => execute(...parameters),
};
