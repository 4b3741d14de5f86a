import { createId } from '../../src/data/rows/createId';
import type { ItemRecord, TripRecord } from '../../src/modules/backup/records';
import { evaluateWarnings } from '../../src/modules/budget/budgetWarnings';
import {
  calculateNetMinor,
  NO_DISCOUNT,
} from '../../src/modules/money/pricing';
import { INDICATOR_STYLES } from '../../src/modules/trips/types';
import {
  EVERYDAY_PRODUCTS,
  OCCASIONAL_PRODUCTS,
  SAMPLE_STORES,
  type SampleProduct,
} from './catalog';
import type { Random } from './random';

const MILLISECONDS_PER_ITEM = 95_000;
const BUDGET_STEP_MINOR = 500;
const NOTES = ['For Sunday lunch', 'Check the date', 'Cheaper than last time'];
const NO_WARNINGS = { hasWarnedNearLimit: false, hasWarnedOverLimit: false };

function createSeededId(random: Random, time: Date): string {
  const getDigits = () => random.getInteger(36 ** 5, 36 ** 6 - 1).toString(36);
  return createId(time, getDigits() + getDigits());
}

/** Repeats a product only when the catalog is exhausted. */
function pickProducts(random: Random, count: number): SampleProduct[] {
  const products: SampleProduct[] = [];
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

function pickDiscount(random: Random, product: SampleProduct) {
  if (random.getBoolean(0.09)) {
    const discountValue = random.pickElement(['10', '15', '20', '25', '50']);
    return { discountType: 'percent', discountValue } as const;
  }
  return product.priceMinor > 250 && random.getBoolean(0.1)
    ? ({ discountType: 'fixed', discountValue: '0.50' } as const)
    : NO_DISCOUNT;
}

function createSampleItem(
  random: Random,
  product: SampleProduct,
  position: { itemNumber: number; time: Date; priceFactor: number },
): ItemRecord {
  const { name, priceMinor, ean13 } = product;
  const codeValue = random.getBoolean(0.6) ? ean13 : null;
  return {
    id: createSeededId(random, position.time),
    itemNumber: position.itemNumber,
    name,
    unitPriceMinor:
      Math.round((priceMinor * position.priceFactor) / 10) * 10 - 1,
    quantity: ean13
      ? random.pickElement([1, 1, 1, 1, 1, 1, 1, 2, 2, 3])
      : random.getInteger(300, 1400) / 1000,
    ...pickDiscount(random, product),
    notes: random.getBoolean(0.03) ? random.pickElement(NOTES) : null,
    codeValue,
    codeFormat: codeValue ? 'ean-13' : null,
    productKey: codeValue && `0${codeValue}`,
    source: codeValue ? 'code' : random.pickElement(['ocr', 'ocr', 'manual']),
    needsPrice: false,
    photoFileName: null,
    photoRevision: 0,
    createdAt: position.time.toISOString(),
  };
}

export function createSampleTrip(
  random: Random,
  completionTime: Date,
  itemCount: number,
): TripRecord {
  const { name: storeName, priceFactor } = random.pickElement(SAMPLE_STORES);
  const getItemTime = (itemNumber: number) =>
    new Date(
      completionTime.getTime() -
        (itemCount + 1 - itemNumber) * MILLISECONDS_PER_ITEM,
    );
  const items = pickProducts(random, itemCount).map((product, index) =>
    createSampleItem(random, product, {
      itemNumber: index + 1,
      time: getItemTime(index + 1),
      priceFactor,
    }),
  );
  const totalMinor = items.reduce(
    (sum, item) => sum + calculateNetMinor(item),
    0,
  );
  const plannedMinor = (totalMinor * random.getInteger(84, 140)) / 100;
  const budgetMinor =
    Math.ceil(plannedMinor / BUDGET_STEP_MINOR) * BUDGET_STEP_MINOR;
  return {
    id: createSeededId(random, getItemTime(0)),
    storeName,
    budgetMinor,
    indicatorStyle: random.pickElement(INDICATOR_STYLES),
    state: 'completed',
    startedAt: getItemTime(0).toISOString(),
    completedAt: completionTime.toISOString(),
    ...evaluateWarnings({ totalMinor, budgetMinor }, NO_WARNINGS).flags,
    lastItemNumber: itemCount,
    items,
  };
}
