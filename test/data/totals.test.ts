import { expectErrorCode } from './support/deviceState';
import { openTestDevice } from './support/testDevice';

const THREE_FOR_FIVE = { type: 'multiBuy', count: 3, totalMinor: 500 };

let device;
let tripId;
beforeEach(async () => {
  device = await openTestDevice();
  tripId = (await device.startTrip()).id;
});

const addItem = async fields => (await device.addItem(tripId, fields)).item;
const updateTrip = async changes =>
  (await device.storage.trips.updateTrip(tripId, changes)).trip;
const readColumn = async field =>
  (await device.storage.trips.getTrip(tripId)).items
    .map(item => item[field])
    .reverse();

test('a multi-buy follows concurrent quantity steps and survives a restart', async () => {
  const { id } = await addItem({ unitPriceMinor: 189, offer: THREE_FOR_FIVE });
  const results = await Promise.all(
    [1, 1, 1, 2].map(step => device.storage.items.stepItemQuantity(id, step)),
  );
  expect(results.map(({ trip }) => trip.totalMinor)).toEqual([
    378, 500, 689, 1000,
  ]);
  await device.restart();
  expect((await device.storage.trips.getActiveTrip()).trip).toMatchObject({
    totalMinor: 1000,
    savedMinor: 134,
    unitCount: 6,
    itemCount: 1,
  });
});

test.each([
  [{}, -1, 'quantityOutOfRange'],
  [{ quantity: 9999 }, 1, 'quantityOutOfRange'],
  [{ unitPriceMinor: 99_999_999_999 }, 1, 'quantityOutOfRange'],
  [
    { quantity: 2, discountType: 'fixed', discountValue: '1.50' },
    -1,
    'discountAboveGross',
  ],
])('%j refuses a step of %d with %s', async (fields, step, code) => {
  const { id } = await addItem(fields);
  await expectErrorCode(device.storage.items.stepItemQuantity(id, step), code);
});

test('joining and leaving a group reprices and returns all its lines', async () => {
  await addItem({ unitPriceMinor: 50 });
  const first = await addItem({
    unitPriceMinor: 200,
    quantity: 2,
    offer: THREE_FOR_FIVE,
  });
  const second = await addItem({ unitPriceMinor: 200, offer: THREE_FOR_FIVE });
  const { updateItem } = device.storage.items;
  const { changedItems } = await updateItem(second.id, {}, undefined, {
    groupWithItemId: first.id,
  });
  expect(changedItems.map(item => item.netMinor)).toEqual([167, 333]);
  const { trip, item } = await updateItem(second.id, { offer: null });
  expect(await readColumn('netMinor')).toEqual([50, 400, 200]);
  expect([trip.totalMinor, item.offerGroup]).toEqual([650, null]);
});

test('lines follow their tax rate as rates are added, edited and removed', async () => {
  await addItem({ unitPriceMinor: 1000 });
  expect((await updateTrip({ taxRates: ['10'] })).taxMinor).toBe(100);
  await updateTrip({ taxRates: ['10', '2'] });
  await addItem({ unitPriceMinor: 1000, taxRateIndex: 1 });
  await addItem({ unitPriceMinor: 1000 });
  expect((await updateTrip({ taxRates: ['8', '2'] })).taxMinor).toBe(100);
  expect((await updateTrip({ taxRates: ['2'] })).taxMinor).toBe(20);
  expect(await readColumn('taxRateIndex')).toEqual([null, 0, null]);
  expect((await updateTrip({ taxRates: [] })).totalMinor).toBe(3000);
});

test('with cents off, only a line whose pricing changes is rounded again', async () => {
  const { items, trips, settings } = device.storage;
  const first = await addItem({
    unitPriceMinor: 49800,
    discountType: 'percent',
    discountValue: '20',
  });
  const second = await addItem({ unitPriceMinor: 19800, quantity: 2.37 });
  const { totalMinor } = await updateTrip({ taxRates: ['8'] });
  expect(totalMinor).toBe(93707);
  await trips.finishTrip(tripId);

  await settings.updateSettings({ fractionDigits: 0 });
  await trips.reopenTrip(tripId);
  await items.updateItem(first.id, {
    ...first,
    taxRateIndex: 0,
    name: 'Tea',
    discountValue: '20.0',
  });
  expect(
    (await updateTrip({ budgetMinor: 1, taxRates: ['8'] })).totalMinor,
  ).toBe(totalMinor);

  await items.updateItem(second.id, { quantity: 2.38 });
  await items.restoreItems(tripId, [(await items.deleteItem(first.id)).item]);
  expect(await readColumn('netMinor')).toEqual([39840, 47100]);
});
