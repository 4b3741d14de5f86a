import { createRandom } from '../../dev/sampleData/random';
import { ANALYTICS_RANGES } from '../../src/modules/analytics/types';
import { openTestDevice } from './support/testDevice';

const HOUR_MS = 3_600_000;
const CURRENT_TIME = Date.parse('2024-11-30T20:00Z');
const MONTH_STARTS = [
  0, 1, 2, 3, 6, 9, 10, 11, 12, 14, 15, 16, 19, 21, 22, 23,
].map(index => Date.UTC(2023, index));
const DAYLIGHT_SAVING_CHANGES = [
  '2023-10-01T04:00Z',
  '2024-03-10T10:00Z',
  '2024-03-31T01:00Z',
  '2024-04-06T15:00Z',
  '2024-11-03T09:00Z',
].map(Date.parse);
const STORE_NAMES = [null, ...'ABCDEFG'];

let device;
const trips = [];

beforeAll(async () => {
  device = await openTestDevice();
  const random = createRandom(5);
  const pickLabel = () =>
    random.getBoolean(0.3) ? null : `P${random.getInteger(1, 14)}`;
  let itemCount = 0;
  while (trips.length < 300) {
    const boundary = random.pickElement([
      ...MONTH_STARTS,
      ...DAYLIGHT_SAVING_CHANGES,
    ]);
    const trip = {
      time:
        boundary +
        (random.getInteger(-30, 30) * HOUR_MS) / 2 -
        random.getInteger(0, 1),
      storeName: random.pickElement(STORE_NAMES),
      budgetMinor: random.getInteger(1, 300_000),
    };
    const items = Array.from({ length: random.getInteger(1, 3) }, () => {
      const needsPrice = random.getBoolean(0.1);
      const uniquePrice = random.getInteger(1, 99) * 1000 + itemCount++;
      return {
        name: pickLabel(),
        productKey: pickLabel(),
        unitPriceMinor: needsPrice ? 0 : uniquePrice,
        quantity: random.getInteger(1, 3),
        needsPrice,
      };
    });
    const { id } = await device.completeTrip(trip, items);
    trips.push({ ...trip, id, items });
  }
});

function summarizeTrips(selectedTrips) {
  return {
    totalMinor: selectedTrips
      .flatMap(trip => trip.items)
      .reduce((sum, item) => sum + item.unitPriceMinor * item.quantity, 0),
    tripCount: selectedTrips.length,
  };
}

function findExpensiveItems(selectedTrips) {
  const items = selectedTrips
    .flatMap(({ id, storeName, items: tripItems }) =>
      tripItems.map(item => ({ ...item, tripId: id, storeName })),
    )
    .filter(item => !item.needsPrice)
    .sort((first, second) => second.unitPriceMinor - first.unitPriceMinor);
  const products = [];
  for (const item of items) {
    const isListed = key =>
      item[key] && products.some(product => product[key] === item[key]);
    if (!isListed('name') && !isListed('productKey')) {
      products.push(item);
    }
  }
  return products
    .slice(0, 10)
    .map(({ name, unitPriceMinor, tripId, storeName }) => ({
      name,
      unitPriceMinor,
      tripId,
      storeName,
    }));
}

/** Uses Intl with an explicit zone, where the app uses Date with the process's zone. */
function calculateExpectedReport(timeZone, range) {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
  });
  const getMonthIndex = time => {
    const [month, year] = formatter.format(time).split('/').map(Number);
    return year * 12 + month - 1;
  };
  const currentIndex = getMonthIndex(CURRENT_TIME);
  const selectedTrips = trips
    .map(trip => ({ ...trip, monthIndex: getMonthIndex(trip.time) }))
    .filter(
      ({ monthIndex }) =>
        range === 'all' ||
        (monthIndex > currentIndex - range && monthIndex <= currentIndex),
    );
  const indexes = selectedTrips.map(trip => trip.monthIndex);
  const months = [];
  for (
    let index = Math.min(...indexes);
    index <= Math.max(currentIndex, ...indexes);
    index++
  ) {
    months.push({
      month: new Date(Date.UTC(2000, index - 24000)).toISOString().slice(0, 7),
      ...summarizeTrips(
        selectedTrips.filter(trip => trip.monthIndex === index),
      ),
    });
  }
  const { totalMinor, tripCount } = summarizeTrips(selectedTrips);
  return {
    months,
    totalMinor,
    tripCount,
    averageTripMinor: Math.round(totalMinor / tripCount),
    overBudgetTripCount: selectedTrips.filter(
      trip => summarizeTrips([trip]).totalMinor > trip.budgetMinor,
    ).length,
    topStores: STORE_NAMES.map(storeName => ({
      storeName,
      ...summarizeTrips(
        selectedTrips.filter(trip => trip.storeName === storeName),
      ),
    }))
      .sort((first, second) => second.totalMinor - first.totalMinor)
      .slice(0, 5),
    expensiveItems: findExpensiveItems(selectedTrips),
  };
}

// Asuncion skipped the first hour of October 2023; Lord Howe shifts by 30 minutes.
describe.each([
  'UTC',
  'Pacific/Pago_Pago',
  'America/Los_Angeles',
  'America/Asuncion',
  'America/St_Johns',
  'Europe/Berlin',
  'Asia/Tokyo',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
])('in %s', timeZone => {
  test.each(ANALYTICS_RANGES)(
    'range %s agrees with an independent calculation',
    async range => {
      setTimeZone(timeZone);
      device.setTime(CURRENT_TIME);
      expect(await device.storage.analytics.getReport(range)).toMatchObject(
        calculateExpectedReport(timeZone, range),
      );
    },
  );
});
