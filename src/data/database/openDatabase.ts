import type { SqlConnection, SqlExecutor } from '../../services/sql';
import { ignoreError, StorageError } from '../errors';
import { listPhotoFileNames } from '../files/photoFiles';
import { rethrowIdentified } from '../identifyError';
import { selectValue } from '../rows/statements';
import { getDatabaseName, type GenerationServices } from './generations';
import { migrateDatabase, MIGRATIONS } from './migrations';

const CONNECTION_PRAGMAS = [
  // Also syncs the journal's directory, so a commit survives a power loss.
  'synchronous = EXTRA',
  // On iOS, fsync alone leaves the data in the drive's cache.
  'fullfsync = ON',
  'secure_delete = ON',
  // SQLite finds no writable temporary directory on Android.
  'temp_store = MEMORY',
  // Up to 16 MB, so that a restore or deletion of many trips rewrites few index pages.
  'cache_size = -16000',
];

/** Parses the schema and reads the root page of each table, in constant time. */
const PROBE_STATEMENT = `SELECT
  (SELECT theme FROM settings), (SELECT name FROM stores),
  (SELECT indicatorStyle FROM trips), (SELECT source FROM items)`;

export async function readUserVersion(sql: SqlExecutor): Promise<number> {
  const version = Number(await selectValue(sql, 'PRAGMA user_version'));
  if (version > MIGRATIONS.length) {
    throw new StorageError(
      'newerDatabase',
      `user_version must be at most ${MIGRATIONS.length}, received ${version}`,
    );
  }
  return version;
}

/** Rejects for a database that this release must not write to. */
async function readSchemaVersion(
  database: SqlConnection,
  listPhotos: () => Promise<string[]>,
): Promise<number> {
  const version = await readUserVersion(database);
  if (version > 0) {
    return version;
  }
  // A file truncated to nothing looks new; only its photos show otherwise.
  const hasTables = await selectValue(database, 'SELECT 1 FROM sqlite_schema');
  if (hasTables || (await listPhotos()).length > 0) {
    throw new StorageError(
      'damagedDatabase',
      `user_version is ${version}, but tables or photos exist`,
    );
  }
  return 0;
}

/** Opens and migrates a generation's database. Closes it again on any failure. */
export async function openDatabase(
  { sqlDriver, fileSystem }: GenerationServices,
  generation: number,
  currentTime = new Date(),
): Promise<SqlConnection> {
  const database = await sqlDriver.openDatabase(getDatabaseName(generation));
  try {
    const version = await readSchemaVersion(database, () =>
      listPhotoFileNames(fileSystem, generation),
    );
    for (const pragma of CONNECTION_PRAGMAS) {
      await database.execute(`PRAGMA ${pragma}`);
    }
    if (version < MIGRATIONS.length) {
      await migrateDatabase(database, version, currentTime);
    }
    // Set after migrating, so that rebuilding a table cascades no deletion.
    await database.execute('PRAGMA foreign_keys = ON');
    await database.execute(PROBE_STATEMENT);
    return database;
  } catch (error) {
    return rethrowIdentified(error, fileSystem, database).finally(() =>
      database.close().catch(ignoreError),
    );
  }
}
