import { createNextGeneration } from '../../src/data/database/generations';
import { createItemDraft } from '../../src/modules/trips/items';
import { createBackupBytes, restoreBackupBytes } from './support/backupFiles';
import { expectErrorCode, readState } from './support/deviceState';
import { interceptSteps, failAtEachStep } from './support/faults';
import { readStateAfterRestart, serializeState } from './support/restartState';
import {
  copyServices,
  createStorageServices,
  createTripDraft,
  openTestDevice,
} from './support/testDevice';

/** Triggers a budget warning and needs a new database page. */
const CHANGES = { unitPriceMinor: 5000, codeValue: 'x'.repeat(8000) };

const WRITE_TIME = '2027-01-07T13:00Z';
const OFFER = { type: 'multiBuy', count: 2, totalMinor: 150 };

let idleServices;
let shoppingServices;
let completedTrip;
let item;
let backupBytes;
let laterBackupBytes;

beforeAll(async () => {
  const source = await openTestDevice();
  await source.storage.settings.updateSettings({ theme: 'dark' });
  await source.completeTrip({ storeName: 'Restored', time: '2026-05-01' }, [
    { ...CHANGES, photo: 'restored 1' },
    { photo: 'restored 2' },
  ]);
  backupBytes = await createBackupBytes(source);

  const device = await openTestDevice();
  await device.completeTrip({ storeName: 'Secret 1' }, [
    { photo: 'set aside' },
  ]);
  await createNextGeneration(device);
  await device.restart();
  completedTrip = await device.completeTrip(
    { storeName: 'Secret 2', time: '2026-06-01' },
    [{ name: 'Secret', photo: 'kept 1' }, { photo: 'kept 2' }],
  );
  idleServices = copyServices(device);
  const trip = await device.startTrip({ storeName: 'Secret 3' });
  ({ item } = await device.addItem(
    trip.id,
    { productKey: 'secret', offer: OFFER },
    'old',
  ));
  await device.storage.shoppingList.addEntries([{ name: 'Secret entry' }]);
  shoppingServices = copyServices(device);

  const otherPhone = await openTestDevice();
  await restoreBackupBytes(otherPhone, await createBackupBytes(device));
  await otherPhone.storage.items.updateItem(
    item.id,
    {},
    otherPhone.createPhoto('later'),
  );
  await otherPhone.storage.trips.finishTrip(trip.id);
  laterBackupBytes = await createBackupBytes(otherPhone);
});

const addItem = device => device.addItem(item.tripId, CHANGES);
const updateItem = (device, photoChange?) =>
  device.storage.items.updateItem(item.id, CHANGES, photoChange);
const deleteItem = device => device.storage.items.deleteItem(item.id);
const deleteAllData = device => device.storage.deleteAllData();
const replacePhoto = device => updateItem(device, device.createPhoto('new'));
const addWithOptions = (device, tripId, options) =>
  device.storage.items.addItem(
    tripId,
    createItemDraft({ unitPriceMinor: 100, offer: OFFER }),
    undefined,
    options,
  );
const mergeBackup = device =>
  restoreBackupBytes(device, laterBackupBytes, undefined, 'backup');
const restoreBackup = device => restoreBackupBytes(device, backupBytes);

/** `writeWithoutPhoto` gives the expected state when `write` reports a photo failure. */
const SCENARIOS = {
  updateSettings: {
    write: device => device.storage.settings.updateSettings({ theme: 'light' }),
  },
  startTrip: { isIdle: true, write: device => device.startTrip() },
  updateTrip: {
    write: device =>
      device.storage.trips.updateTrip(
        item.tripId,
        createTripDraft({ budgetMinor: 50 }),
      ),
  },
  finishTrip: { write: device => device.storage.trips.finishTrip(item.tripId) },
  reopenTrip: {
    isIdle: true,
    write: device => device.storage.trips.reopenTrip(completedTrip.id),
  },
  deleteTrip: {
    write: device => device.storage.trips.deleteTrip(completedTrip.id),
  },
  addItem: { write: addItem },
  addItemWithPhoto: {
    write: device => device.addItem(item.tripId, CHANGES, 'new'),
    writeWithoutPhoto: addItem,
  },
  updateItem: { write: updateItem },
  replacePhoto: {
    write: replacePhoto,
    writeWithoutPhoto: updateItem,
  },
  removePhoto: { write: device => updateItem(device, { type: 'remove' }) },
  deleteItem: { write: deleteItem },
  restoreItems: {
    prepare: deleteItem,
    write: device => device.storage.items.restoreItems(item.tripId, [item]),
  },
  stepItemQuantity: {
    write: device => device.storage.items.stepItemQuantity(item.id, 1),
  },
  joinOfferGroup: {
    write: device =>
      addWithOptions(device, item.tripId, { groupWithItemId: item.id }),
  },
  addToFinishedTrip: {
    write: device =>
      addWithOptions(device, completedTrip.id, { tripState: 'completed' }),
  },
  updateFinishedTrip: {
    write: device =>
      device.storage.trips.updateTrip(completedTrip.id, {
        completedAt: '2026-03-01T10:00:00.000Z',
        paidMinor: 250,
        taxRates: ['8'],
        adjustments: [{ type: 'fee', amountMinor: 10 }],
      }),
  },
  mergeNewerCopy: { write: mergeBackup },
  mergeConflictingCopy: { prepare: replacePhoto, write: mergeBackup },
  deleteAllData: { write: deleteAllData },
  restoreBackup: { write: restoreBackup },
  restoreBackupWithSettings: { prepare: deleteAllData, write: restoreBackup },
};

describe.each(Object.entries(SCENARIOS))('%s', (_, scenario) => {
  const { isIdle, prepare, write, writeWithoutPhoto = write } = scenario;
  const states = {};

  async function openPreparedDevice() {
    const services = copyServices(isIdle ? idleServices : shoppingServices);
    const interceptor = interceptSteps(services);
    const device = await openTestDevice(services);
    await prepare?.(device);
    device.setTime(WRITE_TIME);
    return { device, interceptor };
  }

  beforeAll(async () => {
    const writes = {
      before() {},
      after: write,
      withoutPhoto: writeWithoutPhoto,
    };
    for (const [name, runWrite] of Object.entries(writes)) {
      const { device } = await openPreparedDevice();
      await runWrite(device);
      states[name] = await readStateAfterRestart(device);
    }
  });

  test('a kill at any step leaves the state before or after', async () => {
    const { device, interceptor } = await openPreparedDevice();
    const snapshots = [];
    interceptor.onStep = () => snapshots.push(copyServices(device));
    await write(device);
    expect(states.after).not.toBe(states.before);
    expect(snapshots.length).toBeGreaterThan(2);
    for (const snapshot of snapshots) {
      expect([states.before, states.after]).toContain(
        await readStateAfterRestart(snapshot),
      );
    }
  });

  test.each([1, Infinity])(
    '%d failures from any step leave the state that the result reports',
    async failureCount => {
      await failAtEachStep(failureCount, async onStep => {
        const { device, interceptor } = await openPreparedDevice();
        interceptor.onStep = onStep;
        let expectedState = await write(device).then(
          result => (result?.photoFailure ? states.withoutPhoto : states.after),
          () => states.before,
        );
        interceptor.onStep = () => {};
        if (write === deleteAllData && !(await readState(device)).trips[0]) {
          expectedState = states.after;
        }
        expect(await readStateAfterRestart(device)).toBe(expectedState);
        if (expectedState === states.before) {
          await expectRetrySucceeds(device);
        }
        await device.storage.close();
      });
    },
  );

  async function expectRetrySucceeds(device) {
    expect(serializeState(await readState(device))).toBe(states.before);
    device.setTime(WRITE_TIME);
    await write(device);
    expect(serializeState(await readState(device))).toBe(states.after);
  }

  if (write === deleteAllData) {
    test('succeeds on a full disk', async () => {
      const { device } = await openPreparedDevice();
      device.sqlDriver.disk.isFull = true;
      device.fileSystem.freeBytes = 0;
      await write(device);
      expect(await readStateAfterRestart(device)).toBe(states.after);
      expect(await device.connection.execute('PRAGMA journal_mode')).toEqual([
        { journal_mode: 'delete' },
      ]);
    });
    return;
  }

  test('a full disk is named and changes nothing', async () => {
    const { device } = await openPreparedDevice();
    device.sqlDriver.disk.isFull = true;
    await expectErrorCode(write(device), 'diskFull');
    expect(await readStateAfterRestart(device)).toBe(states.before);
    device.sqlDriver.disk.isFull = false;
    await expectRetrySucceeds(device);
  });
});

test.each([
  'addItem',
  'addItemWithPhoto',
  'updateItem',
  'replacePhoto',
  'restoreBackup',
])(
  '%s beyond max_page_count is a full disk and changes nothing',
  async name => {
    const device = await openTestDevice(copyServices(shoppingServices));
    await device.connection.execute('PRAGMA max_page_count = 1');
    await expectErrorCode(SCENARIOS[name].write(device), 'diskFull');
    expect(await readStateAfterRestart(device)).toBe(
      await readStateAfterRestart(shoppingServices),
    );
  },
);

test.each(['first launch', 'pending photo move'])(
  'a fault at any step of start-up loses nothing: %s',
  async name => {
    let initialServices = createStorageServices();
    if (name === 'pending photo move') {
      initialServices = await openTestDevice(copyServices(shoppingServices));
      initialServices.fileSystem.deletePath = () =>
        Promise.reject(new Error('EIO'));
      await SCENARIOS.replacePhoto.write(initialServices);
      await SCENARIOS.deleteTrip.write(initialServices);
    }
    const expectedState = await readStateAfterRestart(initialServices);
    for (const failureCount of [1, Infinity]) {
      await failAtEachStep(failureCount, async onStep => {
        const services = copyServices(initialServices);
        interceptSteps(services).onStep = onStep;
        await Promise.allSettled([
          openTestDevice(services).then(({ storage }) =>
            storage.deleteOrphanFiles(),
          ),
        ]);
        expect(await readStateAfterRestart(services)).toBe(expectedState);
      });
    }
  },
);
