import dayjs from 'dayjs';
import type { MinorAmount } from '../money/types';
import type { Purchase, ScannedProduct } from './types';

const RECENT_DAY_COUNT = 90;

type Price = Pick<Purchase, 'unitPriceMinor' | 'saleUnit'>;

export interface PriceComparison {
  /** `price` less the last price; null when there is none in the same unit. */
  differenceMinor: MinorAmount | null;
  /** The lowest recent price at another named store, when it is below `price`. */
  cheaperPurchase: Purchase | null;
}

export function selectRecentPurchases(
  purchases: Purchase[],
  time: dayjs.ConfigType,
): Purchase[] {
  return purchases.filter(
    ({ purchasedAt }) =>
      Math.abs(dayjs(time).diff(purchasedAt, 'day')) <= RECENT_DAY_COUNT,
  );
}

/** Lowest price first. Omits other units, and free items, which had no shelf price. */
function sortComparablePrices(
  purchases: Purchase[],
  saleUnit: Price['saleUnit'] | undefined,
): Purchase[] {
  return purchases
    .filter(
      purchase => purchase.saleUnit === saleUnit && purchase.unitPriceMinor > 0,
    )
    .sort((first, second) => first.unitPriceMinor - second.unitPriceMinor);
}

/** The lowest prices in the unit and near the time of `purchases[0]`, unless none is higher. */
export function findCheapestPurchases(purchases: Purchase[]): Purchase[] {
  const prices = sortComparablePrices(
    selectRecentPurchases(purchases, purchases[0]?.purchasedAt),
    purchases[0]?.saleUnit,
  );
  const cheapestPurchases = prices.filter(
    purchase => purchase.unitPriceMinor === prices[0]?.unitPriceMinor,
  );
  return cheapestPurchases.length < prices.length ? cheapestPurchases : [];
}

export function compareWithHistory(
  { unitPriceMinor, saleUnit }: Price,
  { lastPurchase, recentPrices }: ScannedProduct,
): PriceComparison {
  const cheaperPurchase = sortComparablePrices(recentPrices, saleUnit).find(
    purchase =>
      !purchase.isSameStore &&
      purchase.storeName !== null &&
      purchase.unitPriceMinor < unitPriceMinor,
  );
  return {
    differenceMinor:
      lastPurchase?.unitPriceMinor && lastPurchase.saleUnit === saleUnit
        ? unitPriceMinor - lastPurchase.unitPriceMinor
        : null,
    cheaperPurchase: cheaperPurchase ?? null,
  };
}
