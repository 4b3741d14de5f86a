import { INITIAL_SCHEMA } from '../../../src/data/database/initialSchema';
import { executeStatements } from '../../../src/data/rows/statements';
import { estimateTripSequence } from '../../../src/modules/products/tripSequence';
import { createBackupBytes, restoreBackupBytes } from '../support/backupFiles';
import {
  createStorageServices,
  DATABASE_NAME,
  openTestDevice,
} from '../support/testDevice';

const buyMilk = (device, time, unitPriceMinor) =>
  device.completeTrip({ time }, [{ name: 'Milk', unitPriceMinor }]);

async function getLastPrice({ storage }) {
  const product = await storage.products.recallProduct(
    { name: 'Milk' },
    { storeName: 'Corner Market' },
  );
  return product.lastPurchase.unitPriceMinor;
}

test.each(['2037-01-02', '2001-01-01'])(
  'the last price is the latest purchase although the clock once said %s',
  async wrongTime => {
    const device = await openTestDevice();
    await buyMilk(device, '2027-01-01', 100);
    await buyMilk(device, wrongTime, 200);
    expect(await getLastPrice(device)).toBe(200);
    await buyMilk(device, '2027-01-03', 300);
    expect(await getLastPrice(device)).toBe(300);

    const newDevice = await openTestDevice();
    await restoreBackupBytes(newDevice, await createBackupBytes(device));
    expect(await getLastPrice(newDevice)).toBe(300);
    await buyMilk(newDevice, '2027-01-08', 400);
    expect(await getLastPrice(newDevice)).toBe(400);
  },
);

test.each(['2027-01-02', '2037-01-02'])(
  'a backup with a trip of %s does not outrank a later purchase on this phone',
  async time => {
    const device = await openTestDevice();
    await buyMilk(device, time, 200);
    device.setTime('2027-01-03');
    const newDevice = await openTestDevice();
    await buyMilk(newDevice, '2027-01-08', 400);
    await restoreBackupBytes(newDevice, await createBackupBytes(device));
    expect(await getLastPrice(newDevice)).toBe(400);
  },
);

test('the last price follows a changed date', async () => {
  const device = await openTestDevice();
  await buyMilk(device, '2027-01-01', 100);
  const { id } = await buyMilk(device, '2027-01-05', 200);
  const moveTrip = day =>
    device.storage.trips.updateTrip(id, {
      completedAt: `${day}T12:00:00.000Z`,
    });
  await moveTrip('2026-12-24');
  expect(await getLastPrice(device)).toBe(100);
  await moveTrip('2027-01-02');
  expect(await getLastPrice(device)).toBe(200);
});

test('schema 1 gets products, search keys and an order despite a wrong clock', async () => {
  const services = createStorageServices();
  const database = await services.sqlDriver.openDatabase(DATABASE_NAME);
  await executeStatements(database, [
    ...INITIAL_SCHEMA,
    'PRAGMA user_version = 1',
    ...[
      ['ｲｵﾝ', '2027-01-01T10:00:00.000Z', 100],
      ['イオン', '2037-01-02T10:00:00.000Z', 200],
      ['a–z', '2027-01-03T10:00:00.000Z', 300],
    ].flatMap(([store, time, price]) => [
      `INSERT INTO stores VALUES ('${store}', '${store}', '${store}')`,
      `INSERT INTO trips VALUES
         ('t${price}', '${store}', 900, 'bar', 'completed', '${time}', '${time}', 0, 0, 0, 0, 0, 0)`,
      `INSERT INTO items VALUES ('i${price}', 't${price}', '${store}', 1, 'Milk', 'milk', ${price},
         1000, 'none', '0', 0, ${price}, NULL, NULL, NULL, NULL, 'manual', 0, NULL, 0, '${time}')`,
    ]),
  ]);
  await database.close();

  const { storage } = await openTestDevice(services);
  const { trip, items } = await storage.trips.getTrip('t100');
  expect(trip.storeName).toBe('イオン');
  const purchases = await storage.products.listPurchases(items[0].productId, {
    offset: 0,
    limit: 9,
  });
  expect(purchases).toMatchObject([
    { unitPriceMinor: 300, storeName: 'a–z' },
    { unitPriceMinor: 200, storeName: 'イオン' },
    { unitPriceMinor: 100, storeName: 'イオン' },
  ]);
  const { entries } = await storage.history.listTrips(
    { searchText: 'ｲｵﾝ milk', month: null },
    { cursor: null, limit: 9 },
  );
  expect(entries).toHaveLength(2);
});

test('a trip dated after its backup precedes the trips with credible dates', () => {
  const estimateSequence = year =>
    estimateTripSequence(`${year}-01-01T00:00:00.000Z`, '2027-06-01');
  expect(estimateSequence(2037)).toBeLessThan(estimateSequence(2026));
  expect(estimateSequence(2026)).toBeLessThan(estimateSequence(2027));
});
