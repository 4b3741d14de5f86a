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
