import type { TripRecord } from '../../src/modules/backup/records';
import { evaluateWarnings } from '../../src/modules/budget/budgetWarnings';
import { sumLines } from '../../src/modules/checkout/lineSums';
import { calculateTripTotals } from '../../src/modules/checkout/tripTotals';
import type { Adjustment } from '../../src/modules/checkout/types';
import { DEFAULT_TRIP_FIELDS } from '../../src/modules/trips/tripDefaults';
import { INDICATOR_STYLES } from '../../src/modules/trips/types';
import {
  EVERYDAY_PRODUCTS,
  OCCASIONAL_PRODUCTS,
  SAMPLE_STORES,
  type SampleProduct,
} from './catalog';
import { createSampleItem, createSeededId } from './createSampleItem';
import type { Random } from './random';

const MILLISECONDS_PER_ITEM = 95_000;
const BUDGET_STEP_MINOR = 500;
const NO_WARNINGS = { hasWarnedNearLimit: false, hasWarnedOverLimit: false };
const ADJUSTMENTS: Adjustment[] = [
  { type: 'percentCoupon', percent: '5' },
  { type: 'voucher', amountMinor: 175, isBottleReturn: true },
  { type: 'fee', amountMinor: 20 },
];

/** Repeats a product only when the catalog is exhausted. */
function pickProducts(
  random: Random,
  count: number,
  requiredProducts: SampleProduct[],
): SampleProduct[] {
  const products = [...requiredProducts];
  while (products.length < count) {
    const product = random.pickElement(
      random.getBoolean(0.07) ? OCCASIONAL_PRODUCTS : EVERYDAY_PRODUCTS,
    );
    if (
      !products.includes(product) ||
      products.length >= EVERYDAY_PRODUCTS.length
    ) {
      products.push(product);
    }
  }
  return products;
}

export function createSampleTrip(
  random: Random,
  completionTime: Date,
  itemCount: number,
  requiredProducts: SampleProduct[] = [],
): TripRecord {
  const { name: storeName, priceFactor } = random.pickElement(SAMPLE_STORES);
  const products = pickProducts(random, itemCount, requiredProducts);
  const getItemTime = (itemNumber: number) =>
    new Date(
      completionTime.getTime() -
        (products.length + 1 - itemNumber) * MILLISECONDS_PER_ITEM,
    );
  const items = products.map((product, index) =>
    createSampleItem(random, product, {
      itemNumber: index + 1,
      time: getItemTime(index + 1),
      priceFactor,
    }),
  );
  const pricing = {
    ...DEFAULT_TRIP_FIELDS,
    adjustments: random.getBoolean(0.15)
      ? [random.pickElement(ADJUSTMENTS)]
      : [],
  };
  const totals = calculateTripTotals(sumLines(items), pricing, 2);
  const plannedMinor = (totals.totalMinor * random.getInteger(84, 140)) / 100;
  const budgetMinor =
    (Math.floor(plannedMinor / BUDGET_STEP_MINOR) + 1) * BUDGET_STEP_MINOR;
  const startTime = getItemTime(0);
  return {
    ...pricing,
    ...totals,
    id: createSeededId(random, startTime),
    storeName,
    budgetMinor,
    indicatorStyle: random.pickElement(INDICATOR_STYLES),
    state: 'completed',
    startedAt: startTime.toISOString(),
    completedAt: completionTime.toISOString(),
    ...evaluateWarnings({ ...totals, budgetMinor }, NO_WARNINGS).flags,
    revision: { sample: 1 },
    sequence: startTime.getTime(),
    lastItemNumber: items.length,
    items,
  };
}
