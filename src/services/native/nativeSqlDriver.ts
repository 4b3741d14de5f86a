import { readdir, unlink } from 'react-native-fs';
import {
  NitroSQLite,
  open,
  type NitroSQLiteConnection,
} from 'react-native-nitro-sqlite';
import { createSqlConnection } from '../createSqlConnection';
import type { SqlConnection, SqlDriver } from '../sql';
import {
  DATABASE_DIRECTORY,
  DATABASE_LOCATION,
  prepareDataDirectories,
} from './dataDirectories';

/** Only the native side's refusal names this type; JavaScript's does not. */
const STALE_CONNECTION_MESSAGE = /\[DatabaseCannotBeOpened\].*is already open/;

/** A native connection outlives a reload of the JavaScript that opened it. */
function openConnection(name: string): NitroSQLiteConnection {
  const options = { name, location: DATABASE_LOCATION };
  try {
    return open(options);
  } catch (error) {
    if (!STALE_CONNECTION_MESSAGE.test(String(error))) {
      throw error;
    }
    NitroSQLite.native.close(name);
    return open(options);
  }
}

/** The library's `transaction` is unused: it commits on the JavaScript thread. */
function adaptConnection(connection: NitroSQLiteConnection): SqlConnection {
  return createSqlConnection({
    execute: async (statement, parameters) =>
      (await connection.executeAsync(statement, parameters)).rows._array,
    close: async () => connection.close(),
  });
}

export function createNativeSqlDriver(): SqlDriver {
  return {
    async openDatabase(name) {
      await prepareDataDirectories();
      return adaptConnection(openConnection(name));
    },
    async listFileNames() {
      await prepareDataDirectories();
      return readdir(DATABASE_DIRECTORY);
    },
    deleteFile: name => unlink(`${DATABASE_DIRECTORY}/${name}`),
  };
}
