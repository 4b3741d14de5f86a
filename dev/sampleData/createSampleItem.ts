import { createId } from '../../src/data/rows/createId';
import type { ItemRecord } from '../../src/modules/backup/itemRecord';
import { DEFAULT_PRICING } from '../../src/modules/checkout/itemPricing';
import { calculateSingleLine } from '../../src/modules/checkout/lineTotals';
import { getNextOfferQuantity } from '../../src/modules/checkout/offers';
import type { ItemPricing } from '../../src/modules/checkout/types';
import type { SampleProduct } from './catalog';
import type { Random } from './random';

const YEAR_MS = 365 * 24 * 3600 * 1000;
const NOTES = ['For Sunday lunch', 'Check the date', 'Cheaper than last time'];
/** A product's change in the last year; before that, all rose by `YEARLY_INFLATION`. */
const RECENT_CHANGES = [0.06, 0, 0.11, -0.09, 0.04, 0.23, 0.02, -0.04, 0.08];
const YEARLY_INFLATION = 0.03;

export function createSeededId(random: Random, time: Date): string {
  const getDigits = () => random.getInteger(36 ** 5, 36 ** 6 - 1).toString(36);
  return createId(time, getDigits() + getDigits());
}

/** Ends in 9, so the price moves in steps, as on a shelf. */
function calculatePrice(
  { name, priceMinor }: SampleProduct,
  time: Date,
  priceFactor: number,
): number {
  const yearCount = (Date.now() - time.getTime()) / YEAR_MS;
  const recentChange = RECENT_CHANGES[name.length % RECENT_CHANGES.length] ?? 0;
  const divisor =
    (1 + recentChange) ** Math.min(yearCount, 1) *
    (1 + YEARLY_INFLATION) ** Math.max(yearCount - 1, 0);
  return Math.round((priceMinor * priceFactor) / divisor / 10) * 10 - 1;
}

function pickReduction(
  random: Random,
  { offer, priceMinor, ean13 }: SampleProduct,
): Partial<ItemPricing> {
  if (offer && random.getBoolean(0.5)) {
    return { offer, quantity: getNextOfferQuantity(offer, 1) ?? 1 };
  }
  if (random.getBoolean(0.09)) {
    const discountValue = random.pickElement(['10', '15', '20', '25', '50']);
    return { discountType: 'percent', discountValue };
  }
  return ean13 && priceMinor > 250 && random.getBoolean(0.1)
    ? { discountType: 'fixed', discountValue: '0.50' }
    : {};
}

export function createSampleItem(
  random: Random,
  product: SampleProduct,
  position: { itemNumber: number; time: Date; priceFactor: number },
): ItemRecord {
  const { name, ean13, depositMinor = 0, packageSize = null } = product;
  const codeValue = random.getBoolean(0.6) ? ean13 : null;
  const pricing: ItemPricing = {
    ...DEFAULT_PRICING,
    unitPriceMinor: calculatePrice(
      product,
      position.time,
      position.priceFactor,
    ),
    saleUnit: ean13 ? 'each' : 'kg',
    quantity: ean13
      ? random.pickElement([1, 1, 1, 1, 1, 1, 1, 2, 2, 3])
      : random.getInteger(300, 1400) / 1000,
    depositMinor,
    ...pickReduction(random, product),
  };
  return {
    id: createSeededId(random, position.time),
    itemNumber: position.itemNumber,
    name,
    packageSize,
    notes: random.getBoolean(0.03) ? random.pickElement(NOTES) : null,
    codeValue,
    codeFormat: codeValue ? 'ean-13' : null,
    productKey: codeValue && `0${codeValue}`,
    source: codeValue ? 'code' : random.pickElement(['ocr', 'ocr', 'manual']),
    needsPrice: false,
    photoFileName: null,
    photoRevision: 0,
    createdAt: position.time.toISOString(),
    ...pricing,
    ...calculateSingleLine(pricing, 2),
  };
}
