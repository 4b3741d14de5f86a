import type { MinorAmount } from '../money/types';
import type { IsoTimestamp, Trip } from '../trips/types';

/** A calendar month in the device's time zone, as "YYYY-MM". */
export type MonthKey = string;

/** Includes both ends. */
export type MonthSpan = [firstMonth: MonthKey, lastMonth: MonthKey];

export interface MonthSummary {
  month: MonthKey;
  /** The sum of the trips' `spentMinor`. */
  totalMinor: MinorAmount;
  savedMinor: MinorAmount;
  tripCount: number;
}

export interface HistoryFilter {
  /** Each word matches the store or an item; empty text matches every trip. */
  searchText: string;
  /** The name under which `searchText` finds the trips without a store. */
  unknownStoreName?: string;
  month: MonthKey | null;
}

export interface HistoryEntry extends Trip {
  completedAt: IsoTimestamp;
  /** The name of the item that best matches the filter's `searchText`. */
  matchedItemName: string | null;
}

export type HistoryCursor = Pick<HistoryEntry, 'completedAt' | 'id'>;

export interface HistoryPage {
  /** Newest first. */
  entries: HistoryEntry[];
  /** Unfiltered totals of each month that occurs in `entries`. */
  months: MonthSummary[];
  nextCursor: HistoryCursor | null;
}

export interface HistoryOverview {
  tripCount: number;
  /** The months that have a completed trip, newest first. */
  months: MonthKey[];
}
