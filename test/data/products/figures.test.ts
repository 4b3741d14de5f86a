import { createRandom } from '../../../dev/sampleData/random';
import { createBackupBytes, restoreBackupBytes } from '../support/backupFiles';
import { copyServices, openTestDevice } from '../support/testDevice';
import { readProducts } from './readProducts';

const DAY_MS = 86_400_000;
const STORE_NAMES = ['A', 'B', 'C', null];
/** Each product with the ways in which its items are entered. Rye is merged into Bread. */
const ENTRIES = {
  bread: [{ name: 'Bread' }, { name: 'Rye' }],
  cafe500g: [{ name: 'Café 500 g' }, { name: 'CAFE 500G' }],
  cafe750g: [{ name: 'Café 750 g' }],
  cola: [{ name: 'Cola', productKey: '09521234001005' }, { name: 'cola' }],
  ...Object.fromEntries([...'defghijk'].map(name => [name, [{ name }]])),
};

async function createHistory(seed) {
  const device = await openTestDevice();
  const random = createRandom(seed);
  const trips = [];
  for (let index = 0; index < 70; index++) {
    const trip = {
      time: Date.UTC(2025, 0, 1, 12) + index * 10 * DAY_MS,
      storeName: random.pickElement(STORE_NAMES),
    };
    const items = Array.from({ length: 5 }, () => {
      const label = random.pickElement(Object.keys(ENTRIES));
      const needsPrice = random.getBoolean(0.1);
      return {
        label,
        ...random.pickElement(ENTRIES[label]),
        saleUnit: random.getBoolean(0.2) ? 'kg' : 'each',
        unitPriceMinor: needsPrice ? 0 : random.getInteger(1000, 3000),
        needsPrice,
      };
    });
    const { id } = await device.completeTrip(trip, items);
    trips.push({ ...trip, id, items });
  }
  const { storage } = device;
  const merged = await storage.products.recallProducts(ENTRIES.bread, {
    storeName: null,
  });
  await storage.products.mergeProducts(
    merged.map(product => product.productId),
    'Bread',
  );
  for (let count = 1; count <= 8; count++) {
    const [deletedTrip] = trips.splice(random.getInteger(0, 60), 1);
    await storage.trips.deleteTrip(deletedTrip.id);
    const trip = random.pickElement(trips);
    trip.time -= random.getInteger(1, 99) * DAY_MS + 2 ** count * 1000;
    trip.storeName = random.pickElement(STORE_NAMES);
    await storage.trips.updateTrip(trip.id, {
      completedAt: new Date(trip.time).toISOString(),
      storeName: trip.storeName,
    });
  }
  const purchases = trips
    .sort((first, second) => first.time - second.time)
    .flatMap(({ time, storeName, items }) =>
      items.map(item => ({ ...item, time, storeName })),
    );
  return { device, purchases };
}

const toPoint = ({ time, storeName, unitPriceMinor }) => ({
  purchasedAt: new Date(time).toISOString(),
  storeName,
  unitPriceMinor,
});
const isComparable = (first, second) =>
  ['label', 'storeName', 'saleUnit'].every(key => first[key] === second[key]);
const calculateChange = (first, last) =>
  (last.unitPriceMinor - first.unitPriceMinor) / first.unitPriceMinor;

function calculateProduct(purchases) {
  const prices = purchases.filter(purchase => !purchase.needsPrice);
  const last = prices.at(-1);
  const year = prices.filter(
    ({ time, saleUnit }) =>
      saleUnit === last.saleUnit && last.time - time < 365.4 * DAY_MS,
  );
  const first = year.find(
    price => isComparable(price, last) && price.time < last.time,
  );
  return {
    purchaseCount: purchases.length,
    purchases: purchases.map(toPoint).reverse(),
    lastPurchase: toPoint(last),
    changeRatio: first ? expect.closeTo(calculateChange(first, last), 9) : null,
    pricePoints: year.map(toPoint),
    storePrices: prices
      .filter(
        price =>
          price ===
          prices.findLast(other => other.storeName === price.storeName),
      )
      .map(toPoint)
      .reverse(),
  };
}

function calculatePriceChanges(purchases) {
  const prices = purchases.filter(purchase => !purchase.needsPrice);
  const changes = prices
    .filter(
      price =>
        price ===
        prices.findLast(
          ({ label, storeName }) =>
            label === price.label && storeName === price.storeName,
        ),
    )
    .map(price => ({
      label: price.label,
      storeName: price.storeName,
      changeRatio: calculateChange(
        prices.find(other => isComparable(other, price)),
        price,
      ),
    }))
    .sort((a, b) => Math.abs(b.changeRatio) - Math.abs(a.changeRatio))
    .filter(
      (change, _, all) =>
        change === all.find(other => other.label === change.label),
    )
    .map(({ storeName, changeRatio }) => ({ storeName, changeRatio }));
  return [1, -1].flatMap(sign =>
    changes.filter(change => sign * change.changeRatio > 0).slice(0, 3),
  );
}

test.each([1, 2])(
  'figures equal an independent calculation, also after a kill and a restore (seed %d)',
  async seed => {
    setTimeZone('UTC');
    const { device, purchases } = await createHistory(seed);
    const restoredDevice = await openTestDevice();
    await restoreBackupBytes(restoredDevice, await createBackupBytes(device));
    const killedDevice = await openTestDevice(copyServices(device));
    device.setTime('2027-01-07');

    for (const checkedDevice of [device, killedDevice, restoredDevice]) {
      expect(await readProducts(checkedDevice)).toMatchObject(
        Object.keys(ENTRIES).map(label =>
          calculateProduct(purchases.filter(entry => entry.label === label)),
        ),
      );
      expect(
        await checkedDevice.storage.analytics.listPriceChanges(12),
      ).toMatchObject(
        calculatePriceChanges(
          purchases.filter(({ time }) => time >= Date.UTC(2026, 1)),
        ),
      );
    }
  },
);
