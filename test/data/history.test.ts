import { listMonths } from '../../src/modules/history/months';
import { openTestDevice } from './support/testDevice';

let device;
beforeEach(async () => {
  setTimeZone('UTC');
  device = await openTestDevice();
});

const listTrips = (filter = {}, page = {}) =>
  device.storage.history.listTrips(
    { searchText: '', month: null, ...filter },
    { cursor: null, limit: 50, ...page },
  );

test('an active or reopened trip is not history', async () => {
  await device.storage.trips.reopenTrip((await device.completeTrip()).id);
  expect(await listTrips()).toEqual({
    entries: [],
    months: [],
    nextCursor: null,
  });
  expect(await device.storage.history.getOverview()).toEqual({
    tripCount: 0,
    months: [],
  });
  expect(await device.storage.analytics.getReport('all')).toEqual({
    months: [],
    totalMinor: 0,
    tripCount: 0,
    savedMinor: 0,
    averageTripMinor: 0,
    averageMonthMinor: 0,
    overBudgetTripCount: 0,
    topStores: [],
    expensiveItems: [],
  });
});

test('pages list each trip once, newest first, also with equal times', async () => {
  const expectedIds = [];
  for (const day of ['01-05', '01-05', '01-05', '01-05', '03-01', '03-02']) {
    expectedIds.push((await device.completeTrip({ time: `2026-${day}` })).id);
  }
  const firstPage = await listTrips({}, { limit: 3 });
  const lastPage = await listTrips(
    {},
    { limit: 3, cursor: firstPage.nextCursor },
  );
  const entries = [...firstPage.entries, ...lastPage.entries];
  expect(entries.map(entry => entry.id)).toEqual(expectedIds.sort().reverse());
  expect(lastPage.nextCursor).toBeNull();
  expect(firstPage.months).toEqual([
    { month: '2026-03', totalMinor: 200, savedMinor: 0, tripCount: 2 },
    { month: '2026-01', totalMinor: 400, savedMinor: 0, tripCount: 4 },
  ]);
  expect(await device.storage.history.getOverview()).toEqual({
    tripCount: 6,
    months: ['2026-03', '2026-01'],
  });
});

test.each([
  ['Asia/Tokyo', '2027-03', '2027-02'],
  ['America/Los_Angeles', '2027-02', '2027-03'],
])('2027-02-28T23:30Z in %s is in %s', async (timeZone, month, otherMonth) => {
  await device.completeTrip({ time: '2027-02-28T23:30Z' });
  setTimeZone(timeZone);
  const { getOverview, getMonthSummary } = device.storage.history;
  expect((await getOverview()).months).toEqual([month]);
  expect((await listTrips({ month })).entries).toHaveLength(1);
  expect((await listTrips({ month: otherMonth })).entries).toEqual([]);
  expect((await getMonthSummary(month)).totalMinor).toBe(100);
  expect((await getMonthSummary(otherMonth)).totalMinor).toBe(0);
});

test.each([
  ['feijao', [['Müller', 'Feijão preto']]],
  [' PRETO  feij', [['Müller', 'Feijão preto']]],
  ['muller', [['Müller', null]]],
  ['%', [[null, 'Cocoa 70%']]],
  ['_', []],
  ["o'b", [[null, 'O’Brien "best"']]],
  ['"', [[null, 'O’Brien "best"']]],
  ["' OR 1=1 --", []],
  [Array.from({ length: 2000 }, (_, index) => index).join(' '), []],
  [
    ' ',
    [
      [null, null],
      ['Müller', null],
    ],
  ],
])(
  'search %# reports the matching store and item',
  async (searchText, expected) => {
    await device.completeTrip({ storeName: 'Müller' }, [
      {},
      { name: 'Feijão preto' },
    ]);
    await device.completeTrip({ storeName: null }, [
      { name: 'Cocoa 70%' },
      { name: 'O’Brien "best"' },
    ]);
    const { entries } = await listTrips({ searchText });
    expect(
      entries.map(entry => [entry.storeName, entry.matchedItemName]),
    ).toEqual(expected);
  },
);

test.each([
  ['corner milk', [['Corner Market', 'Whole milk']]],
  ['corner beans', []],
  ['milk roll', [['Corner Market', expect.any(String)]]],
  ['trader joes', [['Trader Joe’s', null]]],
  ['cocacola', [['Trader Joe’s', 'Coca-Cola']]],
  ['oil', [['Trader Joe’s', 'Olive oil']]],
  ['ｲｵﾝ', [['イオンモール', null]]],
  ['牛乳', [['イオンモール', '低脂肪牛乳パック']]],
  ['unbekannt', [[null, null]]],
  ['unbekannt milch', [[null, 'Vollmilch']]],
])('search %j finds %j', async (searchText, expected) => {
  for (const [storeName, ...names] of [
    ['Corner Market', 'Whole milk', 'Corner cake', 'Toilet roll'],
    ['Trader Joe’s', 'Coca-Cola', 'Olive oil', 'Beans'],
    ['イオンモール', '低脂肪牛乳パック'],
    [null, 'Vollmilch'],
  ]) {
    await device.completeTrip(
      { storeName },
      names.map(name => ({ name })),
    );
  }
  const { entries } = await listTrips({
    searchText,
    unknownStoreName: 'Unbekanntes Geschäft',
  });
  expect(
    entries.map(entry => [entry.storeName, entry.matchedItemName]),
  ).toEqual(expected);
});

test('History and Analytics use the paid total', async () => {
  const { id } = await device.completeTrip({ budgetMinor: 1000 }, [
    { unitPriceMinor: 900, referencePriceMinor: 1800 },
  ]);
  await device.storage.trips.updateTrip(id, { paidMinor: 1077 });
  const spending = { totalMinor: 1077, savedMinor: 900 };
  expect((await listTrips()).months).toMatchObject([spending]);
  expect(await device.storage.analytics.getReport(3)).toMatchObject({
    ...spending,
    overBudgetTripCount: 1,
    topStores: [{ totalMinor: 1077 }],
  });
});

test('the average trip is whole with cents off', async () => {
  await device.storage.settings.updateSettings({ fractionDigits: 0 });
  for (const unitPriceMinor of [100_000, 100_000, 200_000]) {
    await device.completeTrip({}, [{ unitPriceMinor }]);
  }
  const report = await device.storage.analytics.getReport(3);
  expect(report.averageTripMinor).toBe(133_300);
});

test.each([
  '',
  'garbage',
  '2027-13-45T00:00:00.000Z',
  '9027-01-07T12:00:00.000Z',
])('the stored date %j is damage', async completedAt => {
  await device.completeTrip({}, [{ name: 'Milk' }]);
  await device.connection.execute('UPDATE trips SET completedAt = ?', [
    completedAt,
  ]);
  const { history, analytics, products } = device.storage;
  for (const runQuery of [
    history.getOverview,
    () => analytics.getReport('all'),
    () => products.recallProduct({ name: 'Milk' }, { storeName: null }),
  ]) {
    await expect(runQuery()).rejects.toMatchObject({ code: 'damagedDatabase' });
  }
});

test('listMonths ends for a month that is not a number', () => {
  expect(listMonths('2027-01', 'NaN-NaN')).toEqual([]);
  expect(listMonths('NaN-NaN', 'NaN-NaN')).toEqual([]);
});
