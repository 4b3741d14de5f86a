import {
  compareWithHistory,
  findCheapestPurchases,
} from '../../../src/modules/products/priceComparison';
import { openTestDevice } from '../support/testDevice';

const GTIN = '09521234001005';
const OTHER_GTIN = '09521234001012';

let device;
let products;
beforeEach(async () => {
  device = await openTestDevice();
  products = device.storage.products;
});

const recallAt = (storeName, reference) =>
  products.recallProduct(reference, { storeName });
const suggestNames = async (searchText, options = {}) =>
  (
    await products.suggestProducts({
      searchText,
      storeName: null,
      limit: 3,
      ...options,
    })
  ).map(product => product.name);
const buyNames = (names, trip = {}) =>
  device.completeTrip(
    trip,
    names.map(name => ({ name })),
  );

test('a code recalls the last price, unit and offer, preferring the store', async () => {
  const details = {
    unitPriceMinor: 189,
    offer: { type: 'multiBuy', count: 3, totalMinor: 500 },
    depositMinor: 25,
    taxRateIndex: 0,
    packageSize: { amount: 500, unit: 'ml' },
  };
  await device.completeTrip({ storeName: 'A', taxRates: ['8'] }, [
    { productKey: GTIN, name: 'Cola', ...details },
  ]);
  await device.completeTrip({ storeName: 'B' }, [
    { productKey: GTIN, unitPriceMinor: 199 },
    { productKey: GTIN, unitPriceMinor: 0, needsPrice: true },
  ]);
  expect(await recallAt('a', { productKey: GTIN })).toMatchObject({
    name: 'Cola',
    lastPurchase: { ...details, isSameStore: true, hasTaxChoice: true },
  });
  expect(await recallAt('C', { name: 'COLA' })).toMatchObject({
    productKey: GTIN,
    lastPurchase: { unitPriceMinor: 199, storeName: 'B', hasTaxChoice: false },
  });
});

test('an unpriced item still gives its name', async () => {
  await device.completeTrip({}, [
    { productKey: GTIN, name: 'Cola', unitPriceMinor: 0, needsPrice: true },
  ]);
  expect(await recallAt(null, { productKey: GTIN })).toMatchObject({
    name: 'Cola',
    lastPurchase: null,
  });
});

test('a store-assigned code follows its trip to another store, and no further', async () => {
  const code = { productKey: '00000020450489' };
  const trip = await device.completeTrip({ storeName: 'A' }, [
    { ...code, name: 'Rolls' },
  ]);
  expect(await recallAt('A', code)).toMatchObject({ name: 'Rolls', ...code });
  expect(await recallAt('B', code)).toBeNull();
  expect((await recallAt('B', { name: 'Rolls' })).productKey).toBeNull();
  await device.storage.trips.updateTrip(trip.id, { storeName: 'B' });
  expect(await recallAt('A', code)).toBeNull();
  expect(await recallAt('B', code)).toMatchObject({ name: 'Rolls' });
});

test('a name joins the first code that has it, until that code is renamed', async () => {
  await buyNames(['Milk']);
  const trip = await device.startTrip();
  const { item } = await device.addItem(trip.id, {
    name: 'milk',
    productKey: GTIN,
  });
  expect(await products.countProducts()).toBe(1);
  await device.storage.items.updateItem(item.id, { name: 'Cream' });
  expect(await products.countProducts()).toBe(2);
  await device.addItem(trip.id, { name: 'Cream', productKey: OTHER_GTIN });
  expect(await products.countProducts()).toBe(3);
});

test('frequent products outrank former favourites and omit those in the trip', async () => {
  for (let day = 10; day < 20; day++) {
    await buyNames(['Nappies'], { time: `2022-01-${day}` });
  }
  await buyNames(['Milk', 'Eggs'], { time: '2026-12-20' });
  await buyNames(['Milk', 'Eggs'], { time: '2026-12-27' });
  await buyNames(['Milk', 'Nutella'], { time: '2027-01-03' });
  expect(await suggestNames('')).toEqual(['Milk', 'Eggs', 'Nutella']);
  const trip = await device.startTrip();
  await device.addItem(trip.id);
  await device.addItem(trip.id, { name: 'eggs' });
  expect(await suggestNames(' ', { excludedTripId: trip.id })).toEqual([
    'Milk',
    'Nutella',
    'Nappies',
  ]);
});

test('typing finds a rare product among hundreds of frequent ones', async () => {
  await buyNames(
    ['Nutella', 'Vollmilch', 'Toilet roll', 'Coca Cola', '低脂肪牛乳パック'],
    { time: '2020-01-01' },
  );
  const names = Array.from({ length: 300 }, (_, index) => `Tea ${index}`);
  await buyNames([...names, 'Kids menu'], { time: '2027-01-01' });
  expect(await suggestNames('Nu')).toEqual(['Nutella', 'Kids menu']);
  expect(await suggestNames('milch')).toEqual(['Vollmilch']);
  expect(await suggestNames('cocacola')).toEqual(['Coca Cola']);
  expect(await suggestNames('牛乳')).toEqual(['低脂肪牛乳パック']);
  expect(await suggestNames('tea 299')).toEqual(['Tea 299']);
  expect(await suggestNames('oil')).toEqual([]);
});

test('a misread tag is compared with last time and with other stores', async () => {
  for (const [time, storeName, unitPriceMinor] of [
    ['2026-03-01', 'Long ago', 499],
    ['2026-12-01', 'Here', 749],
    ['2026-12-12', 'Penny Pantry', 699],
  ]) {
    await device.completeTrip({ time, storeName }, [
      { name: 'Ground coffee 500 g', unitPriceMinor },
    ]);
  }
  const { id: tripId, storeName } = await device.startTrip({
    storeName: 'Here',
  });
  await device.addItem(tripId, { name: 'Ground coffee 500 g' });
  const scanName = name =>
    products.recallScannedProduct({ name }, { storeName, tripId });

  const product = await scanName('GROUND COFFFE 5OOG');
  expect(product.name).toBe('Ground coffee 500 g');
  expect(
    compareWithHistory({ unitPriceMinor: 799, saleUnit: 'each' }, product),
  ).toMatchObject({
    differenceMinor: 50,
    cheaperPurchase: { storeName: 'Penny Pantry', unitPriceMinor: 699 },
  });
  expect(
    compareWithHistory({ unitPriceMinor: 799, saleUnit: 'kg' }, product),
  ).toEqual({ differenceMinor: null, cheaperPurchase: null });
  expect(await scanName('Ground coffee 750 g')).toBeNull();
});

test('a weighed label recalls its name, and its package price is never compared', async () => {
  const label = { productKey: '212345', name: 'Minced beef' };
  await device.completeTrip({}, [{ ...label, unitPriceMinor: 749 }]);
  await device.completeTrip({}, [{ ...label, unitPriceMinor: 1208 }]);
  const product = await recallAt('Corner Market', { productKey: '212345' });
  expect(product).toMatchObject({ name: 'Minced beef', lastPurchase: null });
  expect(await products.getProduct(product.productId)).toMatchObject({
    purchaseCount: 2,
    changeRatio: null,
  });
  expect(await device.storage.analytics.listPriceChanges(3)).toEqual([]);
});

test('an old price is not called the cheapest', async () => {
  for (const [time, storeName, unitPriceMinor] of [
    ['2020-01-01', 'A', 99],
    ['2026-12-01', 'B', 149],
    ['2027-01-01', 'C', 159],
  ]) {
    await device.completeTrip({ time, storeName }, [
      { name: 'Milk', unitPriceMinor },
    ]);
  }
  const { productId } = await recallAt(null, { name: 'Milk' });
  const { storePrices } = await products.getProduct(productId);
  expect(findCheapestPurchases(storePrices)).toMatchObject([
    { storeName: 'B' },
  ]);
});
