import { Buffer } from 'node:buffer';
import { createRandom } from '../../../dev/sampleData/random';
import { createBackupBytes, restoreBackupBytes } from '../support/backupFiles';
import {
  copyServices,
  DATABASE_NAME,
  openTestDevice,
} from '../support/testDevice';
import { readProducts } from './readProducts';

let device;
let products;
let trips;
beforeEach(async () => {
  device = await openTestDevice();
  products = device.storage.products;
  trips = [
    await device.completeTrip({}, [{ name: 'Arabica' }, { name: 'Tea' }]),
    await device.completeTrip({}, [{ name: 'Beans' }, { name: 'Tea' }]),
  ];
});

const findId = async name =>
  (await products.recallProduct({ name }, { storeName: null }))?.productId;
const listCounts = async () =>
  (await readProducts(device)).map(
    ({ name, purchaseCount }) => `${name} ${purchaseCount}`,
  );
const mergeCoffee = async () =>
  products.mergeProducts(
    [await findId('Arabica'), await findId('Beans')],
    'Coffee',
  );
const readDatabaseText = () =>
  Buffer.from(device.sqlDriver.copyFiles().get(DATABASE_NAME)).toString();

test('every earlier name and id finds a merged product', async () => {
  const beansId = await findId('Beans');
  await mergeCoffee();
  await device.completeTrip({}, [{ name: 'beans' }, { name: 'COFFEE' }]);
  expect(await listCounts()).toEqual(['Coffee 4', 'Tea 2']);
  await products.renameProduct(beansId, 'Espresso');
  expect(await listCounts()).toEqual(['Espresso 4', 'Tea 2']);
  await products.resetProduct(beansId);
  expect(await listCounts()).toEqual([
    'Arabica 1',
    'beans 2',
    'COFFEE 1',
    'Tea 2',
  ]);
});

test('deleting a trip leaves no trace of the products that only it held', async () => {
  await mergeCoffee();
  await device.storage.trips.deleteTrip(trips[0].id);
  expect(await listCounts()).toEqual(['Coffee 1', 'Tea 1']);
  expect(readDatabaseText()).toMatch(/coffee/i);
  expect(/arabica/i.test(readDatabaseText())).toBe(false);
  await device.storage.deleteAllData();
  expect(await listCounts()).toEqual([]);
  expect(/coffee|beans/i.test(readDatabaseText())).toBe(false);
});

test('Undo brings back the name of a product with one item', async () => {
  const trip = await device.startTrip();
  const { item } = await device.addItem(trip.id, { name: 'Mlik' });
  await products.renameProduct(item.productId, 'Milk');
  await device.storage.items.deleteItem(item.id);
  expect(await findId('Milk')).toBeUndefined();
  await device.storage.items.restoreItems(trip.id, [item]);
  expect(await listCounts()).toContain('Milk 1');
});

test('backups restore renames and merges in either order', async () => {
  await products.renameProduct(await findId('Tea'), 'Assam');
  const olderBackup = await createBackupBytes(device);
  await mergeCoffee();
  await products.resetProduct(await findId('Tea'));
  const newerBackup = await createBackupBytes(device);
  for (const backups of [
    [olderBackup, newerBackup],
    [newerBackup, olderBackup],
  ]) {
    const newDevice = await openTestDevice();
    for (const bytes of backups) {
      await restoreBackupBytes(newDevice, bytes);
    }
    expect(await readProducts(newDevice)).toEqual(await readProducts(device));
  }
});

test('a kill at any statement of a merge leaves the products before it', async () => {
  const expectedProducts = await readProducts(device);
  const snapshots = [];
  device.sqlDriver.onStatement = () => snapshots.push(copyServices(device));
  await mergeCoffee();
  device.sqlDriver.onStatement = () => {};
  expect(snapshots.length).toBeGreaterThan(10);
  for (const services of snapshots) {
    expect(await readProducts(await openTestDevice(services))).toEqual(
      expectedProducts,
    );
  }
  device = await openTestDevice(copyServices(device));
  expect(await listCounts()).toEqual(['Coffee 2', 'Tea 2']);
});

test.each([1, 2, 3])(
  'products after random writes equal those derived afresh (seed %d)',
  async seed => {
    const random = createRandom(seed);
    const { items } = device.storage;
    const pickName = () => random.pickElement([...'abcdef']);
    const pickIdentity = () => ({
      name: random.getBoolean(0.85) ? pickName() : null,
      productKey: random.pickElement([null, null, null, 'x', 'y', '212345']),
    });
    const { id: tripId } = await device.startTrip();
    for (let step = 1; step <= 45; step++) {
      await device.addItem(tripId, pickIdentity());
      const tripItems = (await device.storage.trips.getTrip(tripId)).items;
      const { id, productId } = random.pickElement(tripItems);
      const otherId = random.pickElement(tripItems).productId ?? productId;
      await random.pickElement([
        () => items.updateItem(id, pickIdentity()),
        () => items.updateItem(id, pickIdentity()),
        () => items.deleteItem(id),
        () => items.deleteItem(id),
        () =>
          device.storage.trips.updateTrip(tripId, { storeName: pickName() }),
        () => productId && products.renameProduct(productId, pickName()),
        () => productId && products.mergeProducts([productId, otherId], 'g'),
        () => productId && products.resetProduct(productId),
      ])();
      if (step % 9 === 0) {
        const newDevice = await openTestDevice();
        await restoreBackupBytes(newDevice, await createBackupBytes(device));
        const readState = async checkedDevice => [
          await readProducts(checkedDevice),
          await checkedDevice.connection.execute('SELECT * FROM productLookup'),
        ];
        expect(await readState(device)).toEqual(await readState(newDevice));
      }
    }
  },
);
