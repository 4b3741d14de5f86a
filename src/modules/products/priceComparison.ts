import type { MinorAmount } from '../money/types';
import type { Purchase, ScannedProduct } from './types';

type Price = Pick<Purchase, 'unitPriceMinor' | 'saleUnit'>;

export interface PriceComparison {
  /** `price` less the last price; null when there is none in the same unit. */
  differenceMinor: MinorAmount | null;
  /** The lowest recent price at another named store, when it is below `price`. */
  cheaperPurchase: Purchase | null;
}

/** Lowest price first. Omits the purchases in another unit than `saleUnit`. */
export function sortComparablePrices(
  purchases: Purchase[],
  saleUnit: Price['saleUnit'],
): Purchase[] {
  return purchases
    .filter(purchase => purchase.saleUnit === saleUnit)
    .sort((first, second) => first.unitPriceMinor - second.unitPriceMinor);
}

/** A free item is no shelf price, so nothing is compared with it. */
export function compareWithHistory(
  price: Price,
  { lastPurchase, recentPrices }: ScannedProduct,
): PriceComparison {
  const cheaperPurchase = sortComparablePrices(
    recentPrices,
    price.saleUnit,
  ).find(
    ({ isSameStore, storeName, unitPriceMinor }) =>
      !isSameStore &&
      storeName !== null &&
      unitPriceMinor > 0 &&
      unitPriceMinor < price.unitPriceMinor,
  );
  return {
    differenceMinor:
      lastPurchase?.unitPriceMinor && lastPurchase.saleUnit === price.saleUnit
        ? price.unitPriceMinor - lastPurchase.unitPriceMinor
        : null,
    cheaperPurchase: cheaperPurchase ?? null,
  };
}
