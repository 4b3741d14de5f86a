import type { MonthSummary } from '../history/types';
import type { MinorAmount } from '../money/types';
import type { Purchase } from '../products/types';
import type { Item } from '../trips/types';

/** A month count that includes the current month, or all history. */
export const ANALYTICS_RANGES = [3, 6, 12, 'all'] as const;
export type AnalyticsRange = (typeof ANALYTICS_RANGES)[number];

export interface StoreSpending {
  /** Null groups the trips without a store. */
  storeName: string | null;
  totalMinor: MinorAmount;
  tripCount: number;
}

export type ExpensiveItem = Pick<
  Purchase,
  'tripId' | 'storeName' | 'purchasedAt' | 'unitPriceMinor' | 'saleUnit'
> &
  Pick<Item, 'id' | 'itemNumber' | 'name' | 'productId'>;

/** The first and the last price of a product in a range, at one store and in one unit. */
export interface PriceChange extends Pick<
  Purchase,
  'storeName' | 'unitPriceMinor' | 'saleUnit'
> {
  productId: string;
  name: string | null;
  firstPriceMinor: MinorAmount;
  /** 0.25 is a rise by a quarter. */
  changeRatio: number;
}

export interface AnalyticsReport {
  /** Oldest first, from the first month in range with a trip; empty months included. */
  months: MonthSummary[];
  totalMinor: MinorAmount;
  savedMinor: MinorAmount;
  tripCount: number;
  averageTripMinor: MinorAmount;
  /** The mean over `months`. */
  averageMonthMinor: MinorAmount;
  overBudgetTripCount: number;
  /** At most five, by descending total. */
  topStores: StoreSpending[];
  /** At most ten, by descending unit price; one per product. */
  expensiveItems: ExpensiveItem[];
}
