import type { BudgetWarning } from '../modules/budget/budgetWarnings';
import type { Item, Trip } from '../modules/trips/types';

export interface TripWriteResult {
  trip: Trip;
  /** The budget warning that the write triggered. */
  warning: BudgetWarning | null;
  /** Every item that the write inserted or updated, such as an offer group. */
  changedItems: Item[];
}

export interface ItemWriteResult extends TripWriteResult {
  item: Item;
  /** Set when the new photo was not stored. `item` then has its earlier one, if any. */
  photoFailure: 'diskFull' | 'unreadable' | null;
}

/** `sourcePath` is only read; the caller deletes it. */
export type PhotoChange =
  | { type: 'keep' }
  | { type: 'remove' }
  | { type: 'replace'; sourcePath: string };

export interface TransferOptions {
  /** Aborting rejects with the `cancelled` code and changes nothing. */
  signal: AbortSignal;
  /** `ratio` increases from 0 to 1. */
  onProgress(ratio: number): void;
}

/** The outcome of reading every trip of a database that may be damaged. */
export interface TripCounts {
  /** The trips that were read, incomplete ones included. */
  tripCount: number;
  /** Read without some of their items or values. */
  incompleteTripCount: number;
  lostTripCount: number;
}

export interface ReadReport extends TripCounts {
  lostPhotoCount?: number;
  /** Whether a product edit or a shopping list entry was left out. */
  hasLostRecords?: boolean;
}

export interface ExportResult extends ReadReport {
  /** A temporary file that the caller deletes. */
  path: string;
}
