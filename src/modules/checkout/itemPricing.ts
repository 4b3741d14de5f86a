import { MAX_QUANTITY, MIN_QUANTITY } from '../money/limits';
import { ExactDecimal } from '../money/minorUnits';
import type { ItemPricing } from './types';

export const DEFAULT_PRICING: ItemPricing = {
  unitPriceMinor: 0,
  quantity: 1,
  saleUnit: 'each',
  discountType: 'none',
  discountValue: '0',
  offer: null,
  offerGroup: null,
  depositMinor: 0,
  taxRateIndex: null,
  referencePriceMinor: null,
};

type LineQuantity = Pick<ItemPricing, 'quantity' | 'saleUnit'>;

/** False for a weight or volume, including a fractional quantity without a unit. */
export function isCountedLine({ quantity, saleUnit }: LineQuantity): boolean {
  return saleUnit === 'each' && Number.isInteger(quantity);
}

export function countUnits(line: LineQuantity): number {
  return isCountedLine(line) ? line.quantity : 1;
}

/** Returns null when `quantity + step` is outside the quantity limits. */
export function stepQuantity(quantity: number, step: number): number | null {
  const result = new ExactDecimal(quantity).plus(step).toNumber();
  return result >= MIN_QUANTITY && result <= MAX_QUANTITY ? result : null;
}
