import { insertSampleHistory } from '../../dev/sampleData/insertSampleHistory';
import { createRandom } from '../../dev/sampleData/random';
import { restoreBackupBytes } from './support/backupFiles';
import { expectIntegrity, readState } from './support/deviceState';
import {
  copyServices,
  createStorageServices,
  DATABASE_NAME,
  openTestDevice,
  PAGE_SIZE,
  rescueServices,
  TRANSFER_OPTIONS,
} from './support/testDevice';

const TRIP_COUNT = 80;
/** `DAMAGE_TRIALS=all` runs 200 bit flips and 50 zeroed pages, and prints the counts. */
const RUNS_ALL_TRIALS = process.env.DAMAGE_TRIALS === 'all';

let intactServices;
let intactTrips;

/** A product's id depends on the other trips. */
async function readTrip({ storage }, id) {
  const stored = await storage.trips.getTrip(id).catch(() => null);
  return JSON.stringify(stored, (key, value) =>
    key === 'productId' ? undefined : value,
  );
}

async function listIntactIds(device) {
  const ids = [];
  for (const [id, expectedTrip] of intactTrips) {
    if ((await readTrip(device, id)) === expectedTrip) {
      ids.push(id);
    }
  }
  return ids;
}

beforeAll(async () => {
  intactServices = createStorageServices();
  jest.useFakeTimers({ now: Date.parse('2027-01-07'), advanceTimers: true });
  await insertSampleHistory(intactServices, {
    monthCount: 12,
    tripCount: TRIP_COUNT,
  });
  jest.useRealTimers();
  const device = await openTestDevice(intactServices);
  intactTrips = new Map();
  for (const { id } of (await readState(device)).trips) {
    intactTrips.set(id, await readTrip(device, id));
  }
});

function flipBit(bytes, random) {
  const index = random.getInteger(0, bytes.length - 1);
  const bit = 2 ** random.getInteger(0, 7);
  bytes[index] += Math.floor(bytes[index] / bit) % 2 ? -bit : bit;
}

function zeroPage(bytes, random) {
  const start = random.getInteger(0, bytes.length / PAGE_SIZE - 1) * PAGE_SIZE;
  bytes.fill(0, start, start + PAGE_SIZE);
}

/** Resolves the ids that queries return unchanged, or null when start-up fails. */
async function expectBackupRestores(services) {
  const device = await openTestDevice(services).catch(() => null);
  if (!device) {
    return null;
  }
  const readableIds = await listIntactIds(device);
  const { path, tripCount } =
    await device.storage.backups.createBackup(TRANSFER_OPTIONS);
  const target = await openTestDevice();
  const bytes = device.fileSystem.files.get(path);
  expect((await restoreBackupBytes(target, bytes)).tripCount).toBe(tripCount);
  expect(await listIntactIds(target)).toEqual(
    expect.arrayContaining(readableIds),
  );
  await Promise.all([device.storage.close(), target.storage.close()]);
  return readableIds;
}

async function runTrial(damageBytes) {
  const services = copyServices(intactServices);
  const bytes = services.sqlDriver.copyFiles().get(DATABASE_NAME);
  damageBytes(bytes);
  services.sqlDriver.writeFile(DATABASE_NAME, bytes);
  const readableIds = await expectBackupRestores(copyServices(services));

  const report = await rescueServices(services);
  const device = await openTestDevice(services);
  const intactIds = await listIntactIds(device);
  expect(intactIds).toEqual(expect.arrayContaining(readableIds ?? []));
  await expectIntegrity(device);
  await device.storage.history.getOverview();
  await device.storage.close();
  return {
    restoredBackups: readableIds ? 1 : 0,
    tripsReadableByQuery: readableIds?.length ?? 0,
    tripsRescuedIntact: intactIds.length,
    tripsRescued: report.tripCount,
    reportedIncomplete: report.incompleteTripCount,
    reportedLost: report.lostTripCount,
  };
}

test.each([
  ['bit flips', flipBit, 200],
  ['zeroed pages', zeroPage, 50],
])(
  'after %s, backup and rescue keep every readable trip',
  async (name, damageBytes, fullTrialCount) => {
    const random = createRandom(1);
    const trialCount = RUNS_ALL_TRIALS ? fullTrialCount : 8;
    const totals = {};
    for (let index = 0; index < trialCount; index++) {
      const counts = await runTrial(bytes => damageBytes(bytes, random));
      for (const [key, count] of Object.entries(counts)) {
        totals[key] = (totals[key] ?? 0) + count;
      }
    }
    if (RUNS_ALL_TRIALS) {
      console.log(`${trialCount} ${name}, ${TRIP_COUNT} trips each`, totals);
    }
  },
  1_800_000,
);
