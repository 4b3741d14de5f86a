import { readdir, unlink } from 'react-native-fs';
import {
  NitroSQLite,
  open,
  type NitroSQLiteConnection,
  type Transaction,
} from 'react-native-nitro-sqlite';
import type { SqlConnection, SqlDriver, SqlExecutor, SqlValue } from '../sql';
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

function adaptExecutor(target: Pick<Transaction, 'executeAsync'>): SqlExecutor {
  return {
    async execute<Row>(statement: string, parameters?: SqlValue[]) {
      const { rows } = await target.executeAsync(statement, parameters);
      return rows._array as Row[];
    },
  };
}

function adaptConnection(connection: NitroSQLiteConnection): SqlConnection {
  const { execute } = adaptExecutor(connection);
  return {
    execute,

    transaction: callback =>
      connection.transaction(tx => callback(adaptExecutor(tx))),

    async close() {
      // `connection.close` throws unless the queue has drained.
      await execute('SELECT 1').catch(() => undefined);
      connection.close();
    },
  };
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
