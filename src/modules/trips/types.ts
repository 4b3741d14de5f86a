import type { WarningFlags } from '../budget/budgetWarnings';
import type {
  ItemPricing,
  LineTotals,
  PackageSize,
  TripPricing,
  TripTotals,
} from '../checkout/types';
import type { CodeFormat } from '../codes/types';
import type { MinorAmount } from '../money/types';

export const INDICATOR_STYLES = ['bar', 'gradient'] as const;
export type IndicatorStyle = (typeof INDICATOR_STYLES)[number];

export const ITEM_SOURCES = ['ocr', 'code', 'manual'] as const;
type ItemSource = (typeof ITEM_SOURCES)[number];

/** The output of `Date.prototype.toISOString`, so text order is time order. */
export type IsoTimestamp = string;

/** What a new trip inherits from the latest trip to the same store. */
export interface StorePreferences extends Pick<TripPricing, 'taxRates'> {
  /** Whether a new item starts with the first of `taxRates`. */
  isTaxedByDefault: boolean;
  usesCardPrices: boolean;
}

export interface TripDraft extends Partial<StorePreferences> {
  storeName: string | null;
  budgetMinor: MinorAmount;
  indicatorStyle: IndicatorStyle;
}

export interface Trip
  extends Required<TripDraft>, TripPricing, TripTotals, WarningFlags {
  id: string;
  state: 'active' | 'completed';
  startedAt: IsoTimestamp;
  /** Non-null on an active trip only when the trip was reopened. */
  completedAt: IsoTimestamp | null;
  /** The total on the receipt. */
  paidMinor: MinorAmount | null;
  /** `paidMinor`, or `totalMinor` without it. */
  spentMinor: MinorAmount;
  /** The number of lines. */
  itemCount: number;
  /** The displayed item count: units, with a weighed line as one. */
  unitCount: number;
}

export interface TripChanges extends Partial<
  TripDraft & Pick<Trip, 'adjustments' | 'paidMinor'>
> {
  /** Ignored when null, and for a trip that was never finished. */
  completedAt?: IsoTimestamp | null;
}

export interface ItemDraft extends ItemPricing {
  name: string | null;
  notes: string | null;
  codeValue: string | null;
  codeFormat: CodeFormat | null;
  productKey: string | null;
  packageSize: PackageSize | null;
  source: ItemSource;
  /** When true, `unitPriceMinor` is 0. */
  needsPrice: boolean;
}

export interface Item extends ItemDraft, LineTotals {
  id: string;
  tripId: string;
  /** The N of "Item N": increases within a trip and is never reused. */
  itemNumber: number;
  /** Null for an item with neither a name nor a code. */
  productId: string | null;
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
