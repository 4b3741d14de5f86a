import { Buffer } from 'node:buffer';
import { readSharedRecords } from '../../../src/data/backup/sharedRecords';
import type { StorageServices, TestDevice } from './testDevice';

/** Everything that the user can see, photo content included. */
export async function readState({
  storage,
  connection,
  readPhoto,
}: TestDevice) {
  const settings = await storage.settings.getSettings();
  const trips = [];
  for (const row of await connection.execute(
    'SELECT id FROM trips ORDER BY id',
  )) {
    const { trip, items } = await storage.trips.getTrip(row.id);
    trips.push({
      ...trip,
      items: items.map(item => ({ ...item, photo: readPhoto(item) })),
    });
  }
  return {
    trips,
    storeNames: await storage.trips.suggestStoreNames('', 1000),
    settings,
    ...(await readSharedRecords(connection)).sharedRecords,
  };
}

export async function expectIntegrity({ connection }: TestDevice) {
  expect(await connection.execute('PRAGMA integrity_check')).toEqual([
    { integrity_check: 'ok' },
  ]);
  expect(await connection.execute('PRAGMA foreign_key_check')).toEqual([]);
}

export function expectErrorCode(promise: Promise<unknown>, code: string) {
  return expect(promise).rejects.toMatchObject({ name: 'StorageError', code });
}

/** The database, journal and app files whose bytes match `pattern`. */
export function findFilesMatching(services: StorageServices, pattern: RegExp) {
  const appFiles = [...services.fileSystem.files].filter(([path]) =>
    path.startsWith('/app/'),
  );
  return [...services.sqlDriver.copyFiles(), ...appFiles]
    .filter(([, bytes]) => pattern.test(Buffer.from(bytes).toString('latin1')))
    .map(([name]) => name);
}
