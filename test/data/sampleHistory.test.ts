import { insertSampleHistory } from '../../dev/sampleData/insertSampleHistory';
import { readState } from './support/deviceState';
import { createStorageServices, openTestDevice } from './support/testDevice';

test('sample history covers its months and can be added to a used database', async () => {
  const services = createStorageServices();
  await insertSampleHistory(services, { monthCount: 12, tripCount: 60 });
  await insertSampleHistory(services, { monthCount: 12, tripCount: 60 });
  const device = await openTestDevice(services);
  device.setTime(Date.now());
  const report = await device.storage.analytics.getReport(12);
  expect(report.tripCount).toBe(120);
  expect(report.months).toHaveLength(12);
  expect(report.overBudgetTripCount).toBeGreaterThan(5);
  expect(report.overBudgetTripCount).toBeLessThan(50);

  const { trips } = await readState(device);
  expect(trips.some(trip => trip.storeName === null)).toBe(true);
  const codes = trips.flatMap(trip =>
    trip.items.flatMap(item => item.codeValue ?? []),
  );
  const calculateChecksum = code =>
    [...code].reduce(
      (sum, digit, index) => sum + digit * (index % 2 ? 3 : 1),
      0,
    ) % 10;
  expect(new Set(codes.map(calculateChecksum))).toEqual(new Set([0]));
});
