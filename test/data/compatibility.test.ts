import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import expectedState from '../fixtures/version1/expectedState.json';
import { restoreBackupBytes } from './support/backupFiles';
import { expectIntegrity, readState } from './support/deviceState';
import {
  createStorageServices,
  DATABASE_NAME,
  openTestDevice,
} from './support/testDevice';

const readFixture = name =>
  readFileSync(`${__dirname}/../fixtures/version1/${name}`);

function openVersion1Device() {
  const services = createStorageServices();
  const { directories, files, documentDirectory } = services.fileSystem;
  const photoDirectory = `${documentDirectory}/photos-1`;
  services.sqlDriver.writeFile(DATABASE_NAME, readFixture(DATABASE_NAME));
  directories.add(documentDirectory).add(photoDirectory);
  for (const { id, photo } of expectedState.trips.flatMap(trip => trip.items)) {
    if (photo) {
      files.set(`${photoDirectory}/${id}.jpg`, Buffer.from(photo));
    }
  }
  return openTestDevice(services);
}

test('a version 1 database opens whole and is searchable', async () => {
  const device = await openVersion1Device();
  await device.storage.deleteOrphanFiles();
  await expectIntegrity(device);
  expect(await readState(device)).toEqual(expectedState);
  const { entries } = await device.storage.history.listTrips(
    { searchText: 'feijao', month: null },
    { cursor: null, limit: 5 },
  );
  expect(entries).toMatchObject([{ matchedItemName: 'Feijão preto' }]);
});

test('a migrated version 1 database has the schema of a new one', async () => {
  const readSchema = ({ connection }) =>
    connection.execute('SELECT name, sql FROM sqlite_schema ORDER BY name');
  expect(await readSchema(await openVersion1Device())).toEqual(
    await readSchema(await openTestDevice()),
  );
});

test('a version 1 backup restores whole', async () => {
  const device = await openTestDevice();
  await restoreBackupBytes(device, readFixture('backup.zip'));
  expect(await readState(device)).toEqual({
    ...expectedState,
    settings: {
      ...expectedState.settings,
      onboardingDone: false,
      lastBackupAt: null,
    },
  });
});
