import dayjs from 'dayjs';
import {
  findCurrentGeneration,
  type GenerationServices,
} from '../../src/data/database/generations';
import { openDatabase } from '../../src/data/database/openDatabase';
import { selectValue } from '../../src/data/rows/statements';
import { insertTrips } from '../../src/data/rows/tripRows';
import { createSampleTrip } from './createSampleTrip';
import { createRandom, type Random } from './random';

interface SampleHistoryOptions {
  /** The trips are spread over this many months, the current one included. */
  monthCount: number;
  tripCount: number;
  /** Varies from 4 to 28 when omitted. */
  itemsPerTrip?: number;
}

const TRIPS_PER_BATCH = 50;

/** Ascending times within opening hours, none of them in the future. */
function createCompletionTimes(
  random: Random,
  { monthCount, tripCount }: SampleHistoryOptions,
): Date[] {
  const now = dayjs();
  const firstDay = now.startOf('month').subtract(monthCount - 1, 'month');
  const daysPerTrip = now.diff(firstDay, 'day') / tripCount;
  return Array.from({ length: tripCount }, (_, index) => {
    const position = index + random.getInteger(0, 99) / 100;
    const time = firstDay
      .add(Math.floor(position * daysPerTrip), 'day')
      .add(random.getInteger(10 * 3600, 20 * 3600), 'second');
    return (time.isAfter(now) ? now : time).toDate();
  }).sort((first, second) => first.getTime() - second.getTime());
}

/** Adds completed trips to the current database, which must be closed. */
export async function insertSampleHistory(
  services: GenerationServices,
  options: SampleHistoryOptions,
): Promise<void> {
  const generation = await findCurrentGeneration(services);
  const database = await openDatabase(services, generation);
  try {
    await database.transaction(async tx => {
      // Seeding from the stored rows gives a second call different trips and ids.
      const lastRowId = await selectValue(tx, 'SELECT max(rowid) FROM items');
      const random = createRandom(Number(lastRowId) + 1);
      const times = createCompletionTimes(random, options);
      const createTrip = (time: Date) =>
        createSampleTrip(
          random,
          time,
          options.itemsPerTrip ?? random.getInteger(4, 28),
        );
      while (times.length > 0) {
        await insertTrips(tx, times.splice(0, TRIPS_PER_BATCH).map(createTrip));
      }
    });
  } finally {
    await database.close();
  }
}
