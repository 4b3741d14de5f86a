import type { ItemPricing, PackageSize } from '../checkout/types';
import type { IsoTimestamp } from '../trips/types';

/** An item of a trip, seen as a price of its product. */
export interface Purchase extends Pick<
  ItemPricing,
  | 'unitPriceMinor'
  | 'saleUnit'
  | 'quantity'
  | 'offer'
  | 'depositMinor'
  | 'taxRateIndex'
> {
  tripId: string;
  needsPrice: boolean;
  packageSize: PackageSize | null;
  itemId: string;
  storeName: string | null;
  /** The store is the `storeName` of the query. */
  isSameStore: boolean;
  purchasedAt: IsoTimestamp;
  /** The trip had tax rates, so a null `taxRateIndex` was the shopper's choice. */
  hasTaxChoice: boolean;
}

/** The first field that names a known product applies. */
export interface ProductReference {
  /** Stays valid after a rename, a merge and a restore. */
  productId?: string | null;
  productKey?: string | null;
  name?: string | null;
}

export interface KnownProduct {
  productId: string;
  name: string | null;
  /** A code key that identifies the product at the store of the query. */
  productKey: string | null;
  /** The latest purchase with a shelf price, preferring the store of the query. */
  lastPurchase: Purchase | null;
}

export interface ScannedProduct extends KnownProduct {
  /** The latest price at each store where the product was bought recently. */
  recentPrices: Purchase[];
}

export const PRODUCT_ORDERS = ['mostBought', 'biggestRise', 'name'] as const;
export type ProductOrder = (typeof PRODUCT_ORDERS)[number];

export interface ProductSummary extends Omit<KnownProduct, 'productKey'> {
  purchaseCount: number;
  /**
   * The last price against the first in the year before it, at the same store and in
   * the same unit: 0.25 is a rise by a quarter. Null without such a purchase.
   */
  changeRatio: number | null;
  /** The time of the purchase that `changeRatio` compares with. */
  changeStartedAt: IsoTimestamp | null;
}

export type PricePoint = Pick<
  Purchase,
  'purchasedAt' | 'unitPriceMinor' | 'storeName'
>;

export interface ProductDetail extends ProductSummary {
  /** The product was renamed or merged. */
  isEdited: boolean;
  /** The latest priced purchase at each store, latest first. */
  storePrices: Purchase[];
  /** The prices of the year up to `lastPurchase`, in its unit, oldest first. */
  pricePoints: PricePoint[];
  /** The product was also bought before that year. */
  hasEarlierPurchases: boolean;
}
