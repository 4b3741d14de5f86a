import {
  findSimilarEntry,
  getEntryName,
  matchEntries,
} from '../../../src/modules/shoppingList/entryMatching';
import {
  createEntryItem,
  estimateEntries,
} from '../../../src/modules/shoppingList/entryPricing';
import { parseListText } from '../../../src/modules/shoppingList/parseListText';
import { createBackupBytes, restoreBackupBytes } from '../support/backupFiles';
import { failAtEachStep, interceptSteps } from '../support/faults';
import { copyServices, openTestDevice } from '../support/testDevice';

const BARCODE = '04006381333931';

async function openList(text, purchases = []) {
  const device = await openTestDevice();
  const pastTrip =
    purchases.length > 0 ? await device.completeTrip({}, purchases) : null;
  const addText = listText =>
    device.storage.shoppingList.addEntries(parseListText(listText));
  await addText(text);
  return { device, pastTrip, addText, ...device.storage };
}

async function readOpenEntries({ storage }) {
  const entries = await storage.shoppingList.getEntries('Corner Market');
  return matchEntries(entries, await storage.trips.getActiveTrip()).openEntries;
}

const readOpenNames = async device =>
  (await readOpenEntries(device)).map(getEntryName);

test('the list holds each product once, and Undo reverts an addition', async () => {
  const { device, addText, shoppingList } = await openList(
    'milk\nEggs\n2x MILK',
  );
  const entries = await readOpenEntries(device);
  expect(entries).toMatchObject([
    { name: 'milk', quantity: 3 },
    { name: 'Eggs', quantity: 1 },
  ]);

  const change = await addText('Milk\n6 eggs\ntea');
  expect((await readOpenEntries(device)).map(entry => entry.quantity)).toEqual([
    1, 3, 6,
  ]);
  await shoppingList.undoListChange(change);
  expect(await readOpenEntries(device)).toEqual(entries);
});

test('Undo restores a deleted entry at its position', async () => {
  const { device, shoppingList } = await openList('milk, eggs, tea');
  const [, eggs] = await readOpenEntries(device);
  await shoppingList.undoListChange(
    await shoppingList.deleteEntries([eggs.id]),
  );
  expect(await readOpenNames(device)).toEqual(['milk', 'eggs', 'tea']);
});

test('an addition beyond 500 entries is refused whole', async () => {
  const names = Array.from({ length: 499 }, (_, index) => `Entry ${index}`);
  const { device, addText } = await openList(names.join('\n'));
  await expect(addText('milk, eggs')).rejects.toMatchObject({
    code: 'listLimitReached',
  });
  await addText('milk, Entry 7');
  expect(await readOpenEntries(device)).toHaveLength(500);
});

test.each([
  ['its name', { name: 'MILK' }, ['Oat drink']],
  ['its name and a size', { name: 'Milk 1 L' }, ['Oat drink']],
  ['its barcode', { name: 'Barista', productKey: BARCODE }, ['milk']],
  ['no similar name', { name: 'Milk chocolate' }, ['milk', 'Oat drink']],
])('an entry is ticked off by %s', async (_, item, expectedNames) => {
  const { device } = await openList('milk\noat drink', [
    { name: 'Oat drink', productKey: BARCODE },
  ]);
  await device.addItem((await device.startTrip()).id, item);
  expect(await readOpenNames(device)).toEqual(expectedNames);
});

test('a similar item ticks an entry off once the shopper confirms it', async () => {
  const { device, shoppingList } = await openList('oil\nmilk');
  const { item } = await device.addItem((await device.startTrip()).id, {
    name: 'Whole milk 1 L',
  });
  const entries = await readOpenEntries(device);
  expect(findSimilarEntry(entries, 'Toilet roll')).toBeUndefined();
  await shoppingList.setEntryProduct(
    findSimilarEntry(entries, item.name).id,
    item.productId,
  );
  expect(await readOpenNames(device)).toEqual(['oil']);
});

test('deleting the item or discarding the trip unticks an entry', async () => {
  const { device, items, trips } = await openList('milk');
  const trip = await device.startTrip();
  const { item } = await device.addItem(trip.id, { name: 'Milk' });
  await items.deleteItem(item.id);
  expect(await readOpenNames(device)).toEqual(['milk']);
  await items.restoreItems(trip.id, [item]);
  expect(await readOpenNames(device)).toEqual([]);
  await trips.deleteTrip(trip.id);
  expect(await readOpenNames(device)).toEqual(['milk']);
});

test('finishing removes the bought entries, or changes nothing if it fails', async () => {
  const { device } = await openList('milk\neggs');
  const trip = await device.startTrip();
  await device.addItem(trip.id, { name: 'milk' });
  await failAtEachStep(1, async onStep => {
    const services = copyServices(device);
    const interceptor = interceptSteps(services);
    const { storage } = await openTestDevice(services);
    interceptor.onStep = onStep;
    await storage.trips.finishTrip(trip.id).catch(() => null);
    interceptor.onStep = () => null;
    const expectedNames = (await storage.trips.getActiveTrip())
      ? ['milk', 'eggs']
      : ['eggs'];
    expect(
      (await storage.shoppingList.getEntries(null)).map(getEntryName),
    ).toEqual(expectedNames);
  });
});

test('reopening a trip ticks off nothing that was listed after it', async () => {
  const { device, pastTrip, trips } = await openList('Milk', [
    { name: 'Milk' },
  ]);
  await trips.reopenTrip(pastTrip.id);
  expect(await readOpenNames(device)).toEqual(['Milk']);
  await trips.finishTrip(pastTrip.id);
  expect(await readOpenNames(device)).toEqual(['Milk']);
});

test('an entry stays, without a price, when its only trip is deleted', async () => {
  const { device, pastTrip, trips } = await openList('milk', [
    { name: 'Milk' },
  ]);
  await trips.deleteTrip(pastTrip.id);
  expect(await readOpenEntries(device)).toMatchObject([
    { name: 'Milk', product: null },
  ]);
});

test.each([
  ['7 Up', { name: '7 Up' }, { name: '7 Up', quantity: 1 }],
  [
    '3 tea',
    { name: 'Tea', offer: { type: 'multiBuy', count: 3, totalMinor: 200 } },
    { quantity: 3, offer: null },
  ],
  [
    '500 g ham',
    { name: 'Ham', saleUnit: 'kg' },
    { quantity: 0.5, saleUnit: 'kg' },
  ],
  [
    '6 bananas',
    { name: 'Bananas', saleUnit: 'kg', quantity: 1.2 },
    { quantity: 1.2 },
  ],
  [
    '2 kg flour',
    { name: 'Flour', packageSize: { amount: 500, unit: 'g' } },
    { quantity: 4, saleUnit: 'each' },
  ],
])('%j after %j is bought as %j', async (text, purchase, expected) => {
  const { device } = await openList(text, [purchase]);
  expect(createEntryItem((await readOpenEntries(device))[0])).toMatchObject(
    expected,
  );
});

test('the estimate includes deposits and tax, and adds nothing to the trip', async () => {
  const { device, trips } = await openList('6x water\nsaffron', [
    { name: 'Water', depositMinor: 25 },
  ]);
  const trip = await device.startTrip({ budgetMinor: 1000, taxRates: ['10'] });
  await device.addItem(trip.id, { unitPriceMinor: 300 });
  const activeTrip = await trips.getActiveTrip();
  expect(estimateEntries(await readOpenEntries(device), activeTrip, 2)).toEqual(
    {
      totalMinor: 810,
      unpricedCount: 1,
      excessMinor: 110,
    },
  );
  expect(activeTrip.trip.totalMinor).toBe(300);
});

test('the list survives a kill, and returns with a backup after Delete all data', async () => {
  const { device } = await openList('2 milk\n1.5 kg “Äpfel” 🍎', [
    { name: 'Milk' },
  ]);
  const entries = await readOpenEntries(device);
  expect(
    await readOpenEntries(await openTestDevice(copyServices(device))),
  ).toEqual(entries);

  const backup = await createBackupBytes(device);
  await device.storage.deleteAllData();
  expect(await readOpenEntries(device)).toEqual([]);
  await restoreBackupBytes(device, backup);
  await restoreBackupBytes(device, backup);
  expect(await readOpenEntries(device)).toEqual(entries);
});
