import { MAX_AMOUNT_MINOR } from '../../src/modules/money/limits';
import { createItemDraft } from '../../src/modules/trips/items';
import { MAX_STORE_NAME_LENGTH } from '../../src/modules/trips/limits';
import { expectErrorCode, readState } from './support/deviceState';
import {
  createTripDraft,
  DEFAULT_SETTINGS,
  openTestDevice,
} from './support/testDevice';

let device;
beforeEach(async () => {
  setTimeZone('UTC');
  device = await openTestDevice();
});

const suggestStores = (text = '') =>
  device.storage.trips.suggestStoreNames(text, 10);
const updateTrip = (trip, fields) =>
  device.storage.trips.updateTrip(trip.id, createTripDraft(fields));

test('settings start as the defaults, merge changes and refuse a bad value', async () => {
  const { getSettings, updateSettings } = device.storage.settings;
  expect(await getSettings()).toEqual(DEFAULT_SETTINGS);
  await updateSettings({ decimalDelimiter: ',' });
  await updateSettings({ onboardingDone: true });
  await expect(updateSettings({ currencySymbol: 'EUROS' })).rejects.toThrow(
    'CHECK',
  );
  await device.restart();
  expect(await device.storage.settings.getSettings()).toEqual({
    ...DEFAULT_SETTINGS,
    decimalDelimiter: ',',
    onboardingDone: true,
  });
});

describe('trips', () => {
  test.each([15_000_000_000, MAX_AMOUNT_MINOR])(
    'an active trip with budgetMinor=%d survives a restart',
    async budgetMinor => {
      const { id } = await device.startTrip({ budgetMinor });
      const { trip, item } = await device.addItem(id);
      await device.restart();
      expect(await device.storage.trips.getActiveTrip()).toEqual({
        trip: { ...trip, budgetMinor },
        items: [item],
      });
    },
  );

  test.each([
    { budgetMinor: 0 },
    { budgetMinor: 10.5 },
    { budgetMinor: MAX_AMOUNT_MINOR + 1 },
    { storeName: 'x'.repeat(MAX_STORE_NAME_LENGTH + 1) },
  ])('the draft %j is refused and leaves no store', async fields => {
    await expect(device.startTrip(fields)).rejects.toThrow(
      Object.keys(fields)[0],
    );
    expect(await readState(device)).toMatchObject({
      trips: [],
      storeNames: [],
    });
  });

  test('only one trip is active, also after a double tap', async () => {
    const completedTrip = await device.completeTrip();
    const results = [device.startTrip(), device.startTrip()];
    await expectErrorCode(results[1], 'activeTripExists');
    expect(await results[0]).toMatchObject({ state: 'active' });
    await expectErrorCode(
      device.storage.trips.reopenTrip(completedTrip.id),
      'activeTripExists',
    );
  });

  test('an empty or missing trip cannot be finished', async () => {
    const trip = await device.startTrip();
    const { finishTrip, getTrip } = device.storage.trips;
    await expectErrorCode(finishTrip(trip.id), 'emptyTrip');
    await expectErrorCode(finishTrip('missing'), 'notFound');
    expect(await getTrip(trip.id)).toEqual({ trip, items: [] });
  });

  test.each(['2027-01-31T18:00Z', '2027-02-01T09:00Z'])(
    'finishing again at %s keeps completedAt',
    async time => {
      const { id } = await device.completeTrip({ time: '2027-01-31T17:00Z' });
      await device.storage.trips.reopenTrip(id);
      device.setTime(time);
      await device.storage.trips.finishTrip(id);
      const { trip } = await device.storage.trips.getTrip(id);
      expect(trip.completedAt).toBe('2027-01-31T17:00:00.000Z');
    },
  );
});

describe('budget warnings', () => {
  const addPrice = async (trip, unitPriceMinor) =>
    (await device.addItem(trip.id, { unitPriceMinor })).warning;

  test('each fires once, also across a restart', async () => {
    const trip = await device.startTrip({ budgetMinor: 2000 });
    expect(await addPrice(trip, 1000)).toBeNull();
    expect(await addPrice(trip, 900)).toBe('nearLimit');
    await device.restart();
    expect(await addPrice(trip, 100)).toBeNull();
    expect(await addPrice(trip, 1)).toBe('overLimit');
    expect(await addPrice(trip, 1)).toBeNull();
  });

  test('correcting or deleting a misread price re-arms both', async () => {
    const trip = await device.startTrip({ budgetMinor: 2000 });
    const { item } = await device.addItem(trip.id, { unitPriceMinor: 19900 });
    await device.storage.items.updateItem(item.id, { unitPriceMinor: 199 });
    const misread = await device.addItem(trip.id, { unitPriceMinor: 19900 });
    expect(misread.warning).toBe('overLimit');
    await device.storage.items.deleteItem(misread.item.id);
    expect(await addPrice(trip, 1700)).toBe('nearLimit');
    expect(await addPrice(trip, 300)).toBe('overLimit');
  });

  test('raising the limit re-arms them and lowering it can fire one', async () => {
    const trip = await device.startTrip({ budgetMinor: 1000 });
    expect(await addPrice(trip, 1100)).toBe('overLimit');
    expect((await updateTrip(trip, { budgetMinor: 2000 })).warning).toBeNull();
    expect(await addPrice(trip, 700)).toBe('nearLimit');
    expect((await updateTrip(trip, { budgetMinor: 1500 })).warning).toBe(
      'overLimit',
    );
  });
});

describe('a finished trip', () => {
  test('changes its date, store and paid total while another is active', async () => {
    const { id } = await device.completeTrip({ time: '2027-01-05T10:00Z' });
    const activeTrip = await device.startTrip();
    const { trips, history } = device.storage;
    const changes = {
      completedAt: '2026-12-24T10:00:00.000Z',
      storeName: 'Bakery',
      paidMinor: 120,
    };
    await trips.updateTrip(id, changes);
    expect((await trips.getTrip(id)).trip).toMatchObject({
      ...changes,
      startedAt: changes.completedAt,
      totalMinor: 100,
      spentMinor: 120,
    });
    expect((await history.getOverview()).months).toEqual(['2026-12']);
    expect((await trips.getActiveTrip()).trip).toEqual(activeTrip);
    expect(
      (await trips.updateTrip(id, { paidMinor: null })).trip.spentMinor,
    ).toBe(100);
  });

  test('takes a missed line only on request, without a warning', async () => {
    const { id } = await device.completeTrip();
    const draft = createItemDraft({ unitPriceMinor: 5000 });
    const { addItem } = device.storage.items;
    await expectErrorCode(addItem(id, draft), 'notFound');
    expect(
      await addItem(id, draft, undefined, { tripState: 'completed' }),
    ).toMatchObject({
      trip: { state: 'completed', totalMinor: 5100 },
      warning: null,
    });
  });
});

describe('stores', () => {
  test('a new trip inherits from the latest one, also after a clock set to 2037', async () => {
    const preferences = {
      taxRates: ['8.875'],
      isTaxedByDefault: false,
      usesCardPrices: true,
    };
    await device.completeTrip({ time: '2037-01-01', taxRates: ['5'] });
    await device.completeTrip({
      time: '2027-01-07',
      budgetMinor: 4500,
      ...preferences,
    });
    await device.completeTrip({ storeName: 'Bakery' });
    const { getStorePreferences } = device.storage.trips;
    expect(await getStorePreferences('corner market ')).toEqual({
      budgetMinor: 4500,
      ...preferences,
    });
    expect(await getStorePreferences('Unknown')).toBeNull();
    expect(await device.startTrip()).toMatchObject(preferences);
  });

  test('"MÜLLER" and "müller " are one store, respelled only by Edit trip', async () => {
    await device.completeTrip({ storeName: 'MÜLLER' });
    const trip = await device.startTrip({ storeName: 'müller ' });
    expect(await suggestStores()).toEqual(['MÜLLER']);
    await updateTrip(trip, { storeName: ' Müller' });
    expect(await suggestStores()).toEqual(['Müller']);
  });

  test('suggestions match like search and list the latest first', async () => {
    for (const storeName of [
      'Marché',
      '100% Market',
      'Bakery',
      'marché',
      ' ',
    ]) {
      await device.completeTrip({ storeName });
    }
    expect(await suggestStores()).toEqual(['Marché', 'Bakery', '100% Market']);
    expect(await suggestStores('CHE')).toEqual(['Marché']);
    expect(await suggestStores('%')).toEqual(['100% Market']);
  });

  test('a store disappears with its last trip', async () => {
    const firstTrip = await device.completeTrip({ storeName: 'Bakery' });
    const secondTrip = await device.completeTrip({ storeName: 'Bakery' });
    const activeTrip = await device.startTrip({ storeName: 'Mistyped' });
    await updateTrip(activeTrip, { storeName: null });
    await device.storage.trips.deleteTrip(firstTrip.id);
    expect(await suggestStores()).toEqual(['Bakery']);
    await device.storage.trips.deleteTrip(secondTrip.id);
    expect(await suggestStores()).toEqual([]);
    expect(await device.connection.execute('SELECT id FROM items')).toEqual([]);
  });
});

test.each([
  ["UPDATE trips SET state = 'active'", 'UNIQUE'],
  ['UPDATE trips SET completedAt = NULL', 'CHECK'],
  ["UPDATE trips SET storeKey = 'missing'", 'FOREIGN KEY'],
  ["UPDATE trips SET budgetMinor = 'many'", 'cannot store TEXT'],
  ['UPDATE items SET tripId = id', 'FOREIGN KEY'],
  ['UPDATE items SET needsPrice = 1', 'CHECK'],
  ['UPDATE items SET quantityThousandths = 0', 'CHECK'],
  ["UPDATE items SET photoFileName = '/tmp/a.jpg'", 'CHECK'],
  ["INSERT INTO stores VALUES ('corner market', 'x', 'x')", 'UNIQUE'],
])('the schema refuses %s', async (statement, message) => {
  await device.completeTrip();
  await device.completeTrip();
  await device.restart();
  await expect(device.connection.execute(statement)).rejects.toThrow(message);
});
