import type { WarningFlags } from '../budget/budgetWarnings';
import type { CodeFormat } from '../codes/types';
import type { ItemPricing, MinorAmount } from '../money/types';

export const INDICATOR_STYLES = ['bar', 'gradient'] as const;
export type IndicatorStyle = (typeof INDICATOR_STYLES)[number];

export const ITEM_SOURCES = ['ocr', 'code', 'manual'] as const;
type ItemSource = (typeof ITEM_SOURCES)[number];

/** The output of `Date.prototype.toISOString`, so text order is time order. */
export type IsoTimestamp = string;

export interface TripDraft {
  storeName: string | null;
  budgetMinor: MinorAmount;
  indicatorStyle: IndicatorStyle;
}

export interface Trip extends TripDraft, WarningFlags {
  id: string;
  state: 'active' | 'completed';
  startedAt: IsoTimestamp;
  /** Non-null on an active trip only when the trip was reopened. */
  completedAt: IsoTimestamp | null;
  /** The sum of the items' net prices, current after every write. */
  totalMinor: MinorAmount;
  /** The sum of the items' discounts, current after every write. */
  discountMinor: MinorAmount;
  itemCount: number;
}

export interface ItemDraft extends ItemPricing {
  name: string | null;
  notes: string | null;
  codeValue: string | null;
  codeFormat: CodeFormat | null;
  productKey: string | null;
  source: ItemSource;
  /** When true, `unitPriceMinor` is 0. */
  needsPrice: boolean;
}

export interface Item extends ItemDraft {
  id: string;
  tripId: string;
  /** The N of "Item N": increases within a trip and is never reused. */
  itemNumber: number;
  netMinor: MinorAmount;
  /** `<id>.jpg`, relative to the photo directory. */
  photoFileName: string | null;
  photoRevision: number;
  createdAt: IsoTimestamp;
}

export interface TripWithItems {
  trip: Trip;
  /** Ordered by descending `itemNumber`. */
  items: Item[];
}

/** An earlier, priced purchase of a product. */
export interface ProductPurchase {
  name: string | null;
  unitPriceMinor: MinorAmount;
  storeName: string | null;
  purchasedAt: IsoTimestamp;
}
