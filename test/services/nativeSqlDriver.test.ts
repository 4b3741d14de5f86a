import './mocks/nativeModules';
import { StorageError } from '../../src/data/errors';
import { createNativeFileSystem } from '../../src/services/native/nativeFileSystem';
import { createNativeSqlDriver } from '../../src/services/native/nativeSqlDriver';
import { CONTAINER, disk, writeFile } from './mocks/fileModule';
import { sqliteDisk, sqliteModule } from './mocks/sqliteModule';

const driver = createNativeSqlDriver();
let connection;

const selectRows = () => connection.execute('SELECT value FROM sample');

beforeEach(async () => {
  sqliteDisk.files.clear();
  sqliteDisk.isFull = false;
  connection = await driver.openDatabase('test.db');
  await connection.execute('CREATE TABLE sample (value)');
});

afterEach(() => connection.close());

test('opening excludes every persistent directory from iCloud backup', () => {
  expect(sqliteModule.open).toHaveBeenCalledWith('test.db', 'database');
  expect(disk.backupExclusions).toEqual(
    new Set([
      `${CONTAINER}/Documents/database`,
      `${CONTAINER}/Documents/mmkv`,
      createNativeFileSystem().documentDirectory,
    ]),
  );
});

test('binds parameters and resolves plain rows', async () => {
  expect(
    await connection.execute('SELECT ? AS a, ? AS b, ? AS c, ? AS d', [
      "it's",
      1.5,
      true,
      null,
    ]),
  ).toEqual([{ a: "it's", b: 1.5, c: 1, d: null }]);
  await expect(connection.execute('SELECT * FROM missing')).rejects.toThrow(
    'no such table',
  );
});

test('a transaction commits and resolves the result of its callback', async () => {
  const rows = await connection.transaction(tx =>
    tx.execute('INSERT INTO sample VALUES (?) RETURNING value', [7]),
  );
  expect(rows).toEqual([{ value: 7 }]);
  expect(await selectRows()).toEqual(rows);
});

test('a transaction rolls back and rejects with the same error object', async () => {
  const error = new StorageError('emptyTrip', 'itemCount must be positive');
  await expect(
    connection.transaction(async tx => {
      await tx.execute('INSERT INTO sample VALUES (1)');
      throw error;
    }),
  ).rejects.toBe(error);
  expect(await selectRows()).toEqual([]);
});

test('no statement of a transaction runs on the JavaScript thread', async () => {
  const execute = jest.spyOn(sqliteModule, 'execute');
  const executeAsync = jest.spyOn(sqliteModule, 'executeAsync');

  await connection.transaction(async () => {});
  await connection.transaction(tx => tx.execute('invalid')).catch(() => {});

  expect(execute).not.toHaveBeenCalled();
  expect(executeAsync.mock.calls.map(([, statement]) => statement)).toEqual([
    'BEGIN TRANSACTION',
    'COMMIT',
    'BEGIN TRANSACTION',
    'invalid',
    'ROLLBACK',
  ]);
});

test('a full disk keeps its SQLite message', async () => {
  sqliteDisk.isFull = true;
  await expect(
    connection.transaction(tx => tx.execute('INSERT INTO sample VALUES (1)')),
  ).rejects.toThrow('database or disk is full');
});

test('closing waits for queued statements', async () => {
  await Promise.all([
    connection.execute('INSERT INTO sample VALUES (1)'),
    connection.close(),
  ]);
  connection = await driver.openDatabase('test.db');
  expect(await selectRows()).toEqual([{ value: 1 }]);
});

test('a damaged database can be closed', async () => {
  sqliteDisk.files.set('damaged.db', {
    buffer: new Uint8Array(4096).fill(7),
    size: 4096,
  });
  const damaged = await driver.openDatabase('damaged.db');
  await expect(damaged.execute('PRAGMA user_version')).rejects.toThrow(
    'not a database',
  );
  await expect(damaged.close()).resolves.toBeUndefined();
});

test('an open name is rejected, and its connection keeps working', async () => {
  await expect(driver.openDatabase('test.db')).rejects.toThrow('already open');
  expect(await selectRows()).toEqual([]);
});

test('replaces a connection that a reload left inside a transaction', async () => {
  await connection.close();
  sqliteModule.open('test.db');
  sqliteModule.execute('test.db', 'BEGIN');
  sqliteModule.execute('test.db', 'INSERT INTO sample VALUES (1)');

  connection = await driver.openDatabase('test.db');

  expect(await selectRows()).toEqual([]);
});

test('lists and deletes files in the database directory', async () => {
  writeFile(`${CONTAINER}/Documents/database/old.db`);
  writeFile(`${CONTAINER}/Documents/database/old.db-journal`);
  await driver.deleteFile('old.db');
  expect(await driver.listFileNames()).toEqual(['old.db-journal']);
});
