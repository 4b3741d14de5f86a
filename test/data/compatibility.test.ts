import { Buffer } from 'node:buffer';
import { inspectBackupBytes, restoreBackupBytes } from './support/backupFiles';
import {
  expectErrorCode,
  expectIntegrity,
  readState,
} from './support/deviceState';
import {
  createFixtureServices,
  editDatabase,
  readExpectedState,
  readFixture,
} from './support/fixtureDevice';
import {
  copyServices,
  DATABASE_NAME,
  openTestDevice,
} from './support/testDevice';

const openFixture = version => openTestDevice(createFixtureServices(version));

describe.each([1, 2])('version %d', version => {
  const expectedState = readExpectedState(version);

  test('a database opens whole and is searchable', async () => {
    const device = await openFixture(version);
    await device.storage.deleteOrphanFiles();
    await expectIntegrity(device);
    expect(await readState(device)).toMatchObject(expectedState);
    const { entries } = await device.storage.history.listTrips(
      { searchText: 'feijao', month: null },
      { cursor: null, limit: 5 },
    );
    expect(entries).toMatchObject([{ matchedItemName: 'Feijão preto' }]);
  });

  test('an opened database has the schema of a new one', async () => {
    const readSchema = ({ connection }) =>
      connection.execute('SELECT name, sql FROM sqlite_schema ORDER BY name');
    expect(await readSchema(await openFixture(version))).toEqual(
      await readSchema(await openTestDevice()),
    );
  });

  test('a backup restores to what the database holds', async () => {
    const device = await openTestDevice();
    await restoreBackupBytes(device, readFixture(version, 'backup.zip'));
    const { settings, ...data } = await readState(await openFixture(version));
    expect(await readState(device)).toEqual({
      ...data,
      settings: { ...settings, onboardingDone: false, lastBackupAt: null },
    });
  });
});

describe('a version 1 backup beside migrated trips', () => {
  const countOutcomes = async device =>
    (await inspectBackupBytes(device, readFixture(1, 'backup.zip'))).tripCounts;
  const { trips } = readExpectedState(1);

  test('is an ancestor of the equal copy, also after an edit', async () => {
    const device = await openFixture(1);
    await device.storage.trips.updateTrip(trips[0].id, { budgetMinor: 1 });
    expect((await countOutcomes(device)).unchanged).toBe(trips.length);
  });

  test('has no order with a copy that version 1 changed', async () => {
    const services = createFixtureServices(1);
    await editDatabase(
      services,
      `UPDATE items SET notes = 'Changed' WHERE tripId = '${trips[0].id}'`,
    );
    expect(
      (await countOutcomes(await openTestDevice(services))).conflicting,
    ).toBe(1);
  });
});

describe('the migration to version 2', () => {
  /** Opening rolls a hot journal back. */
  async function expectVersion1Bytes(services) {
    await editDatabase(services, 'SELECT 1 FROM trips');
    const bytes = services.sqlDriver.copyFiles().get(DATABASE_NAME);
    expect(Buffer.compare(bytes, readFixture(1, DATABASE_NAME))).toBe(0);
  }

  test('leaves version 1 whole after a kill or a failure at any statement', async () => {
    const services = createFixtureServices(1);
    const snapshots = [];
    let statementCount = 0;
    services.sqlDriver.onStatement = statement => {
      snapshots.push(copyServices(services));
      statementCount ||= statement === 'COMMIT' ? snapshots.length : 0;
    };
    await openTestDevice(services);
    expect(statementCount).toBeGreaterThan(30);
    for (let index = 0; index < statementCount; index++) {
      await expectVersion1Bytes(snapshots[index]);
      let remainingCount = index;
      snapshots[index].sqlDriver.onStatement = () => {
        if (remainingCount-- === 0) {
          throw new Error('Injected failure');
        }
      };
      await expect(openTestDevice(snapshots[index])).rejects.toThrow(
        'Injected',
      );
      await expectVersion1Bytes(snapshots[index]);
    }
  });

  test('leaves version 1 whole on a full disk, and succeeds later', async () => {
    const services = createFixtureServices(1);
    services.sqlDriver.disk.isFull = true;
    await expectErrorCode(openTestDevice(services), 'diskFull');
    await expectVersion1Bytes(services);
    services.sqlDriver.disk.isFull = false;
    expect(await readState(await openTestDevice(services))).toMatchObject(
      readExpectedState(1),
    );
  });
});
