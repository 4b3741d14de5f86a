import { createRandom } from '../../../dev/sampleData/random';
import {
  createBackupBytes,
  inspectBackupBytes,
  restoreBackupBytes,
} from '../support/backupFiles';
import { expectIntegrity, readState } from '../support/deviceState';
import { createModel, runRandomAction } from '../support/randomActions';
import { openTestDevice, TRANSFER_OPTIONS } from '../support/testDevice';

let source;
let target;
let item;
let firstBackup;
beforeEach(async () => {
  source = await openTestDevice();
  target = await openTestDevice();
  ({ item } = await source.addItem((await source.startTrip()).id, {}, 'first'));
  firstBackup = await createBackupBytes(source);
});

const editItem = (device, name) =>
  device.storage.items.updateItem(item.id, { name }, device.createPhoto(name));
const readItem = async device => (await readState(device)).trips[0].items[0];
const addEntry = (device, name) =>
  device.storage.shoppingList.addEntries([{ name }]);

/** Also expects the confirmation to have predicted the result. */
async function restore(bytes) {
  const summary = await inspectBackupBytes(target, bytes);
  expect(await restoreBackupBytes(target, bytes)).toEqual(summary);
  return summary;
}

test('a newer copy replaces its ancestor whatever the clock, and an older one changes nothing', async () => {
  source.setTime('2001-01-01');
  await editItem(source, 'edited');
  await source.addItem(item.tripId, {}, 'second');
  await source.storage.trips.finishTrip(item.tripId);
  await restore(firstBackup);
  expect(
    (await restore(await createBackupBytes(source))).tripCounts.updated,
  ).toBe(1);
  expect((await restore(firstBackup)).tripCounts.unchanged).toBe(1);
  expect(await readState(target)).toEqual(await readState(source));
});

test("where both changed, the phone's copy stays unless the backup's is chosen", async () => {
  await restore(firstBackup);
  await editItem(target, 'phone');
  await editItem(source, 'backup');
  const bytes = await createBackupBytes(source);
  expect((await restore(bytes)).tripCounts.conflicting).toBe(1);
  expect(await readItem(target)).toMatchObject({
    name: 'phone',
    photo: 'phone',
  });
  await restoreBackupBytes(target, bytes, TRANSFER_OPTIONS, 'backup');
  expect(await readItem(target)).toMatchObject({
    name: 'backup',
    photo: 'backup',
  });
  expect((await restore(bytes)).tripCounts.unchanged).toBe(1);
});

test('an edit of a restored older copy conflicts with a later backup of the same phone', async () => {
  await editItem(source, 'second');
  await editItem(source, 'third');
  const laterBackup = await createBackupBytes(source);
  await source.storage.trips.deleteTrip(item.tripId);
  await restoreBackupBytes(source, firstBackup);
  await editItem(source, 'branch');
  expect(
    (await restoreBackupBytes(source, laterBackup)).tripCounts.conflicting,
  ).toBe(1);
});

test('a lost photo comes back and a removed one does not', async () => {
  await source.fileSystem.deletePath(
    source.storage.getPhotoPath(item.photoFileName),
  );
  await source.storage.items.updateItem(item.id, { quantity: 2 });
  await restore(firstBackup);
  await restore(await createBackupBytes(source));
  expect(await readItem(target)).toMatchObject({ quantity: 2, photo: 'first' });

  await restoreBackupBytes(source, firstBackup);
  expect((await readItem(source)).photo).toBe('first');
  await source.storage.items.updateItem(item.id, {}, { type: 'remove' });
  await restoreBackupBytes(source, firstBackup);
  await restore(await createBackupBytes(source));
  expect([source.listAppFiles(), target.listAppFiles()]).toEqual([[], []]);
});

test("the phone's trip stays active, and the backup's goes to History", async () => {
  const trip = await target.startTrip({ storeName: 'Bakery' });
  expect((await restore(firstBackup)).finishesActiveTrip).toBe(true);
  expect((await target.storage.trips.getActiveTrip()).trip).toEqual(trip);
  expect(await target.storage.trips.getTrip(item.tripId)).toMatchObject({
    trip: { state: 'completed', completedAt: item.createdAt },
    items: [item],
  });
});

test('a phone in use gains the list, product names and a monthly budget', async () => {
  const { item: milk } = await source.addItem(item.tripId, { name: 'Milk' });
  await source.storage.products.renameProduct(milk.productId, 'Whole milk');
  await source.storage.settings.updateSettings({
    monthlyBudgetMinor: 40000,
    theme: 'dark',
  });
  await addEntry(source, 'Eggs');
  await addEntry(target, 'Rice');
  await target.completeTrip();
  expect(await restore(await createBackupBytes(source))).toMatchObject({
    restoresSettings: false,
    restoresMonthlyBudget: true,
    restoresShoppingList: true,
    otherCurrencySymbol: null,
  });
  const state = await readState(target);
  expect(state).toMatchObject({
    settings: { monthlyBudgetMinor: 40000, theme: 'auto' },
    productEdits: [{ name: 'Whole milk' }],
  });
  expect(state.shoppingList.map(entry => entry.name).sort()).toEqual([
    'Eggs',
    'Rice',
  ]);

  await source.storage.products.renameProduct(milk.productId, 'Fresh milk');
  expect(await restore(await createBackupBytes(source))).toMatchObject({
    tripCounts: { unchanged: 1 },
    restoresProductEdits: true,
  });
});

test('another currency is reported, and its monthly budget is not taken', async () => {
  await source.storage.settings.updateSettings({
    currencySymbol: '¥',
    monthlyBudgetMinor: 40000,
  });
  await target.completeTrip();
  expect(await restore(await createBackupBytes(source))).toMatchObject({
    otherCurrencySymbol: '¥',
    restoresMonthlyBudget: false,
  });
});

test('a finished trip is in no backup until one is saved, and again after a change', async () => {
  const { countTripsWithoutBackup, markBackupSaved } = source.storage.backups;
  expect(await countTripsWithoutBackup()).toBe(0);
  await source.storage.trips.finishTrip(item.tripId);
  await restore(await createBackupBytes(source));
  expect(await target.storage.backups.countTripsWithoutBackup()).toBe(0);
  expect(await countTripsWithoutBackup()).toBe(1);
  await markBackupSaved();
  expect(await countTripsWithoutBackup()).toBe(0);
  await source.storage.trips.updateTrip(item.tripId, { paidMinor: 5 });
  expect(await countTripsWithoutBackup()).toBe(1);
});

test.each([1, 2, 3, 4, 5, 6])(
  'the backups of one phone give the same state in any order: seed %d',
  async seed => {
    const random = createRandom(seed);
    const phone = await openTestDevice();
    const model = createModel();
    const backups = [];
    while (backups.length < 4) {
      for (let step = 0; step < 25; step++) {
        // Delete all data starts a new series of backups.
        await runRandomAction(phone, model, random, ['deleteAllData']);
      }
      backups.push(await createBackupBytes(phone));
    }
    async function restoreInOrder(getIndex) {
      const device = await openTestDevice();
      for (const remaining = [...backups]; remaining.length > 0;) {
        await restoreBackupBytes(
          device,
          remaining.splice(getIndex(remaining.length), 1)[0],
        );
      }
      await expectIntegrity(device);
      return readState(device);
    }

    const expectedState = await restoreInOrder(() => 0);
    const { settings, shoppingList } = await readState(phone);
    expect(expectedState).toMatchObject({ settings, shoppingList });
    expect(await restoreInOrder(count => count - 1)).toEqual(expectedState);
    for (let run = 0; run < 3; run++) {
      expect(
        await restoreInOrder(count => random.getInteger(0, count - 1)),
      ).toEqual(expectedState);
    }
  },
);
