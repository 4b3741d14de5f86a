import { MAX_AMOUNT_MINOR } from '../../src/modules/money/limits';
import {
  MAX_CODE_LENGTH,
  MAX_ITEM_NAME_LENGTH,
  MAX_ITEMS_PER_TRIP,
  MAX_NOTES_LENGTH,
} from '../../src/modules/trips/limits';
import { expectErrorCode, readState } from './support/deviceState';
import { openTestDevice } from './support/testDevice';

let device;
let trip;
beforeEach(async () => {
  device = await openTestDevice();
  trip = await device.startTrip();
});

test.each([
  [{ unitPriceMinor: 890, quantity: 0.175 }, 156, 0],
  [{ unitPriceMinor: 201, quantity: 0.5 }, 101, 0],
  [{ unitPriceMinor: 150000 }, 150000, 0],
  [{ unitPriceMinor: MAX_AMOUNT_MINOR }, MAX_AMOUNT_MINOR, 0],
  [{ unitPriceMinor: 0, needsPrice: true }, 0, 0],
  [
    {
      unitPriceMinor: 167,
      quantity: 3,
      offer: { type: 'multiBuy', count: 3, totalMinor: 500 },
    },
    500,
    0,
  ],
  [{ quantity: 30, discountType: 'percent', discountValue: '10' }, 2700, 300],
])(
  '%j has netMinor=%d, also when saved unchanged',
  async (fields, netMinor, discountMinor) => {
    const added = await device.addItem(trip.id, fields);
    expect(added.item).toMatchObject({ ...fields, netMinor });
    expect(added.trip).toMatchObject({ totalMinor: netMinor, discountMinor });
    expect(
      await device.storage.items.updateItem(added.item.id, added.item),
    ).toEqual({ ...added, warning: null });
  },
);

test('text up to each limit is stored verbatim', async () => {
  const fields = {
    name: '🍎'.repeat(MAX_ITEM_NAME_LENGTH),
    notes: `'); DROP TABLE items; --"\\u0041\n`.padEnd(MAX_NOTES_LENGTH, '%'),
    codeValue: '\u001d01'.padEnd(MAX_CODE_LENGTH, ' '),
    productKey: '00012345000065',
  };
  expect((await device.addItem(trip.id, fields)).item).toMatchObject(fields);
});

test('NUL and an unpaired surrogate truncate no text; blank text is null', async () => {
  const { item } = await device.addItem(trip.id, {
    name: '\0a\ud83db',
    notes: ' ',
  });
  expect(item).toMatchObject({ name: '\ufffda\ufffdb', notes: null });
});

test.each([
  ['\u200b', null],
  [' \u2060\u00ad\ufe0f ', null],
  ['\u3164\u2800', null],
  ['\u{e0041}', null],
  ['👨\u200d🍳', '👨\u200d🍳'],
  ['?', '?'],
])('the name %j is stored as %j', async (name, expectedName) => {
  expect((await device.addItem(trip.id, { name })).item.name).toBe(
    expectedName,
  );
  const result = await device.storage.trips.updateTrip(trip.id, {
    storeName: name,
  });
  expect(result.trip.storeName).toBe(expectedName);
});

test.each([
  ['name', { name: 'x'.repeat(MAX_ITEM_NAME_LENGTH + 1) }],
  ['unitPriceMinor', { unitPriceMinor: -1 }],
  ['quantity', { quantity: 0 }],
  ['quantity', { quantity: 1.0005 }],
  ['quantity', { unitPriceMinor: MAX_AMOUNT_MINOR, quantity: 2 }],
  ['count', { offer: { type: 'multiBuy', count: 0, totalMinor: 500 } }],
  ['discountValue', { discountType: 'percent', discountValue: '101' }],
  ['needsPrice', { needsPrice: true }],
])('an invalid %s is refused (%#)', async (field, fields) => {
  await expect(device.addItem(trip.id, fields, 'photo')).rejects.toThrow(field);
  expect(await device.storage.trips.getActiveTrip()).toEqual({
    trip,
    items: [],
  });
  expect(device.listAppFiles()).toEqual([]);
});

test('item numbers are never reused, and Undo restores the position once', async () => {
  await device.addItem(trip.id);
  const { item } = await device.addItem(trip.id);
  await device.storage.items.deleteItem(item.id);
  await device.restart();
  await device.addItem(trip.id);
  await device.storage.items.restoreItems(item.tripId, [item]);
  await device.storage.items.restoreItems(item.tripId, [item]);
  const { items } = await device.storage.trips.getActiveTrip();
  expect(items).toMatchObject([{ itemNumber: 3 }, item, { itemNumber: 1 }]);
});

test('concurrent additions queue up to the item limit, which Undo also obeys', async () => {
  const { item } = await device.addItem(trip.id);
  await device.storage.items.deleteItem(item.id);
  const results = await Promise.all(
    Array.from({ length: MAX_ITEMS_PER_TRIP }, () => device.addItem(trip.id)),
  );
  expect(results.at(-1).trip.totalMinor).toBe(100 * MAX_ITEMS_PER_TRIP);
  await expectErrorCode(device.addItem(trip.id), 'itemLimitReached');
  await expectErrorCode(
    device.storage.items.restoreItems(item.tripId, [item]),
    'itemLimitReached',
  );
});

test('the items of a completed trip are read-only', async () => {
  const { item } = await device.addItem(trip.id, {}, 'original');
  await device.storage.trips.finishTrip(trip.id);
  const expectedState = await readState(device);
  const { updateItem, deleteItem } = device.storage.items;
  await expectErrorCode(device.addItem(trip.id), 'notFound');
  await expectErrorCode(
    updateItem(item.id, { quantity: 2 }, device.createPhoto('new')),
    'notFound',
  );
  await expectErrorCode(deleteItem(item.id), 'notFound');
  expect(await readState(device)).toEqual(expectedState);
});
