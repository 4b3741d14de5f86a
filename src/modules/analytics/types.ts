import type { MonthSummary } from '../history/types';
import type { MinorAmount } from '../money/types';
import type { Item, ProductPurchase } from '../trips/types';

/** A month count that includes the current month, or all history. */
export const ANALYTICS_RANGES = [3, 6, 12, 'all'] as const;
export type AnalyticsRange = (typeof ANALYTICS_RANGES)[number];

export interface StoreSpending {
  /** Null groups the trips without a store. */
  storeName: string | null;
  totalMinor: MinorAmount;
  tripCount: number;
}

export type ExpensiveItem = ProductPurchase &
  Pick<Item, 'id' | 'tripId' | 'itemNumber'>;

export interface AnalyticsReport {
  /** Oldest first, from the first month in range with a trip; empty months included. */
  months: MonthSummary[];
  totalMinor: MinorAmount;
  tripCount: number;
  averageTripMinor: MinorAmount;
  overBudgetTripCount: number;
  /** At most five, by descending total. */
  topStores: StoreSpending[];
  /** At most ten, by descending unit price; one per product. */
  expensiveItems: ExpensiveItem[];
}
