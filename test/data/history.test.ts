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
    averageTripMinor: 0,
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
    { month: '2026-03', totalMinor: 200, discountMinor: 0, tripCount: 2 },
    { month: '2026-01', totalMinor: 400, discountMinor: 0, tripCount: 4 },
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
