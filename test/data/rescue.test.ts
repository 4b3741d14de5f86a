import { Buffer } from 'node:buffer';
import { createNextGeneration } from '../../src/data/database/generations';
import { createBackupBytes, restoreBackupBytes } from './support/backupFiles';
import {
  expectErrorCode,
  findFilesMatching,
  readState,
} from './support/deviceState';
import { failAtEachStep, interceptSteps } from './support/faults';
import {
  createFixtureServices,
  editDatabase,
  readExpectedState,
} from './support/fixtureDevice';
import {
  copyServices,
  DATABASE_NAME,
  openTestDevice,
  PAGE_SIZE,
  rescueServices,
  TRANSFER_OPTIONS,
} from './support/testDevice';

const NO_LOSSES = {
  tripCount: 3,
  incompleteTripCount: 0,
  lostTripCount: 0,
  lostPhotoCount: 0,
  hasLostRecords: false,
};

let intactDevice;
let intactState;
let services;

beforeAll(async () => {
  intactDevice = await openTestDevice();
  const { settings, products, shoppingList } = intactDevice.storage;
  await settings.updateSettings({
    onboardingDone: true,
    monthlyBudgetMinor: 900,
  });
  await intactDevice.completeTrip({ taxRates: ['8'] }, [
    { photo: 'first', taxRateIndex: 0 },
    { notes: 'Second' },
  ]);
  await intactDevice.completeTrip({ storeName: null });
  const { item } = await intactDevice.addItem(
    (await intactDevice.startTrip()).id,
    { name: 'Milk' },
  );
  await products.renameProduct(item.productId, 'Whole milk');
  await shoppingList.addEntries([{ name: 'Eggs' }]);
  intactState = await readState(intactDevice);
});

beforeEach(() => {
  services = copyServices(intactDevice);
});

const readDatabase = () => services.sqlDriver.copyFiles().get(DATABASE_NAME);
const readCurrentState = async () => readState(await openTestDevice(services));

async function zeroRootPage(name) {
  const [{ rootpage }] = await intactDevice.connection.execute(
    'SELECT rootpage FROM sqlite_schema WHERE name = ?',
    [name],
  );
  services.sqlDriver.writeFile(
    DATABASE_NAME,
    readDatabase().fill(0, (rootpage - 1) * PAGE_SIZE, rootpage * PAGE_SIZE),
  );
}

test.each([
  'sqlite_autoindex_trips_1',
  'sqlite_autoindex_items_2',
  'itemsBySearchKey',
  'products',
  'productIdentities',
])(
  'damage to %s costs nothing, and the old file stays as it is',
  async name => {
    await zeroRootPage(name);
    const expectedBytes = readDatabase();
    expect(await rescueServices(services)).toEqual(NO_LOSSES);
    expect(await readCurrentState()).toEqual(intactState);
    expect(Buffer.compare(readDatabase(), expectedBytes)).toBe(0);
    expect(findFilesMatching(services, /^first$/)).toHaveLength(1);
  },
);

test.each([
  ['trips', { tripCount: 0, lostTripCount: 3 }],
  ['listEntries', { tripCount: 3, hasLostRecords: true }],
])('damage to %s is reported', async (name, expectedReport) => {
  await zeroRootPage(name);
  expect(await rescueServices(services)).toMatchObject(expectedReport);
});

test('a damaged table definition costs nothing', async () => {
  const bytes = Buffer.from(readDatabase());
  bytes.write('TABLF', bytes.indexOf('TABLE items'));
  services.sqlDriver.writeFile(DATABASE_NAME, bytes);
  await expectErrorCode(openTestDevice(services), 'damagedDatabase');
  expect(await rescueServices(services)).toEqual(NO_LOSSES);
  expect(await readCurrentState()).toEqual(intactState);
  expect(Buffer.compare(readDatabase(), bytes)).toBe(0);
});

test('a file that is no database gives an empty, usable one', async () => {
  services.sqlDriver.writeFile(DATABASE_NAME, readDatabase().fill(7));
  expect((await rescueServices(services)).tripCount).toBe(0);
  expect((await readCurrentState()).trips).toEqual([]);
});

test('a file that is cut short keeps the trips in what remains', async () => {
  services.sqlDriver.writeFile(
    DATABASE_NAME,
    readDatabase().slice(0, -PAGE_SIZE),
  );
  await expectErrorCode(openTestDevice(services), 'damagedDatabase');
  await rescueServices(services);
  expect((await readCurrentState()).trips).toHaveLength(3);
});

test('a malformed date is damage, and the rescue dates the trip by its start', async () => {
  await editDatabase(
    services,
    "UPDATE trips SET completedAt = '2027-0q-07' WHERE rowid = 1",
  );
  const { storage } = await openTestDevice(services);
  await expectErrorCode(storage.history.getOverview(), 'damagedDatabase');
  await storage.close();
  expect(await rescueServices(services)).toEqual({
    ...NO_LOSSES,
    incompleteTripCount: 1,
  });
  const [expectedTrip] = intactState.trips;
  expect((await readCurrentState()).trips[0]).toEqual({
    ...expectedTrip,
    completedAt: expectedTrip.startedAt,
  });
});

test('an invalid item costs only itself, and an earlier backup offers the whole trip', async () => {
  const earlierBackup = await createBackupBytes(
    await openTestDevice(copyServices(services)),
  );
  await editDatabase(
    services,
    "UPDATE items SET quantityThousandths = 0 WHERE notes = 'Second'",
  );
  const device = await openTestDevice();
  await restoreBackupBytes(
    device,
    await createBackupBytes(await openTestDevice(services)),
  );
  expect((await readState(device)).trips[0]).toMatchObject({
    totalMinor: 108,
    items: [{ photo: 'first' }],
  });
  await restoreBackupBytes(device, earlierBackup, TRANSFER_OPTIONS, 'backup');
  expect((await readState(device)).trips[0].totalMinor).toBe(208);
});

test('damage that fails the migration is rescued from version 1', async () => {
  services = createFixtureServices(1);
  await editDatabase(services, 'UPDATE trips SET totalMinor = -1');
  await expectErrorCode(openTestDevice(services), 'damagedDatabase');
  expect(await rescueServices(services)).toMatchObject({
    lostTripCount: 0,
    hasLostRecords: false,
  });
  expect((await readCurrentState()).trips).toMatchObject(
    readExpectedState(1).trips,
  );
});

test('a missing column is no damage, and a newer database is not rescued', async () => {
  await editDatabase(services, 'ALTER TABLE items RENAME source TO origin');
  await expect(openTestDevice(services)).rejects.not.toHaveProperty('code');
  await editDatabase(services, 'PRAGMA user_version = 99');
  await expectErrorCode(rescueServices(services), 'newerDatabase');
  await expectErrorCode(openTestDevice(services), 'newerDatabase');
});

test('what "Start afresh" set aside can be merged into the new trips', async () => {
  await createNextGeneration(services);
  const device = await openTestDevice(services);
  await device.completeTrip({ time: '2027-02-01' });
  const { hasUnrescuedData, rescueEarlierGenerations } = device.storage.backups;
  expect(await hasUnrescuedData()).toBe(true);
  expect(await rescueEarlierGenerations(TRANSFER_OPTIONS)).toEqual(NO_LOSSES);
  expect((await readState(device)).trips).toEqual([
    ...intactState.trips,
    expect.anything(),
  ]);
  expect(await hasUnrescuedData()).toBe(false);
});

describe('an interrupted rescue loses nothing', () => {
  async function expectIntactState(snapshot) {
    const device = await openTestDevice(snapshot);
    expect(await readState(device)).toEqual(intactState);
    await device.storage.close();
  }

  /** The statements that create the new schema all leave the same files. */
  function interceptRescueSteps(onStep) {
    interceptSteps(services).onStep = onStep;
    services.sqlDriver.onStatement = statement =>
      /^(CREATE|ALTER|DROP)/.test(statement) || onStep();
  }

  test('after a kill at any step', async () => {
    const snapshots = [];
    interceptRescueSteps(() => snapshots.push(copyServices(services)));
    await rescueServices(services);
    for (const snapshot of snapshots) {
      await expectIntactState(snapshot);
    }
    expect(await rescueServices(snapshots.at(-1))).toEqual(NO_LOSSES);
    await expectIntactState(snapshots.at(-1));
  });

  test('after a failure at any step', () =>
    failAtEachStep(1, async onStep => {
      services = copyServices(intactDevice);
      interceptRescueSteps(onStep);
      await Promise.allSettled([rescueServices(services)]);
      await expectIntactState(copyServices(services));
    }));

  test('on a full disk', async () => {
    services.fileSystem.freeBytes = 2;
    await expectErrorCode(rescueServices(services), 'diskFull');
    expect(await services.sqlDriver.listFileNames()).toEqual([DATABASE_NAME]);
    await expectIntactState(services);
  });
});
