import dayjs from 'dayjs';
import {
  findCurrentGeneration,
  type GenerationServices,
} from '../../src/data/database/generations';
import { openDatabase } from '../../src/data/database/openDatabase';
import { refreshProducts } from '../../src/data/products/refreshProducts';
import { selectValue } from '../../src/data/rows/statements';
import { insertTrips } from '../../src/data/rows/tripRows';
import { insertEntryRecords } from '../../src/data/shoppingList/entryRows';
import {
  createRareProduct,
  EVERYDAY_PRODUCTS,
  OCCASIONAL_PRODUCTS,
  SAMPLE_LIST,
} from './catalog';
import { createSampleTrip } from './createSampleTrip';
import { createRandom, type Random } from './random';

interface SampleHistoryOptions {
  /** The trips are spread over this many months, the current one included. */
  monthCount: number;
  tripCount: number;
  /** Varies from 4 to 28 when omitted. */
  itemsPerTrip?: number;
  /** Products that were bought once extend the catalog to this many. */
  productCount?: number;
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

/** The share of the rare products that the trip at `tripIndex` includes. */
function listRareProducts(
  { tripCount, productCount = 0 }: SampleHistoryOptions,
  tripIndex: number,
) {
  const rareCount =
    productCount - EVERYDAY_PRODUCTS.length - OCCASIONAL_PRODUCTS.length;
  const getOffset = (index: number) =>
    Math.floor((rareCount * index) / tripCount);
  return Array.from(
    { length: getOffset(tripIndex + 1) - getOffset(tripIndex) },
    (_, index) => createRareProduct(getOffset(tripIndex) + index),
  );
}

function createListEntries() {
  return Object.entries(SAMPLE_LIST).map(([name, quantity], index) => ({
    id: `sample${index}`,
    position: index + 1,
    name,
    productId: null,
    quantity,
    saleUnit: Number.isInteger(quantity) ? ('each' as const) : ('kg' as const),
    createdAt: new Date().toISOString(),
  }));
}

/** Adds completed trips and a shopping list to the current database, which must be closed. */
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
      let tripIndex = 0;
      const createTrip = (time: Date) =>
        createSampleTrip(
          random,
          time,
          options.itemsPerTrip ?? random.getInteger(4, 28),
          listRareProducts(options, tripIndex++),
        );
      while (times.length > 0) {
        await insertTrips(tx, times.splice(0, TRIPS_PER_BATCH).map(createTrip));
      }
      await refreshProducts(tx);
      await insertEntryRecords(tx, createListEntries());
    });
  } finally {
    await database.close();
  }
}
