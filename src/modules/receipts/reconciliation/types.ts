import type { MinorAmount } from '../../money/types';
import type { ReceiptLine } from '../types';

/** One part of a trip's total, as the shopper expects to find it on the receipt. */
export interface Charge {
  /** For an item, the item's id. */
  id: string;
  kind: 'item' | 'deposit' | 'tax' | 'fee' | 'coupon' | 'voucher';
  /** Null when there is none that a till could have printed. */
  name: string | null;
  /** Negative for a coupon or voucher; null for an item that needs a price. */
  amountMinor: MinorAmount | null;
  /** The number of lines that the item can be printed on; 1 for a weighed item. */
  unitCount: number;
  /** What offers, discounts and card prices take off. A till can print it separately. */
  savedMinor: MinorAmount;
  /** Charges with the same key can be printed together, or share one saving. */
  groupKeys: string[];
}

export interface IndexedLine extends ReceiptLine {
  /** In the reading's `lines`. */
  index: number;
}

export interface Pairing {
  charges: Charge[];
  lines: IndexedLine[];
}

export const COMPARISON_STATUSES = [
  'chargedMore',
  'chargedLess',
  'onlyOnReceipt',
  'notOnReceipt',
  /** The amounts differ, but the reading is too doubtful to say that the till did. */
  'unconfirmed',
  'matching',
] as const;
export type ComparisonStatus = (typeof COMPARISON_STATUSES)[number];

export interface Comparison extends Pairing {
  status: ComparisonStatus;
  expectedMinor: MinorAmount;
  chargedMinor: MinorAmount;
}

/** The shopper's own pairings: a charge's id, or null for none, by line index. */
export type PairingOverrides = Record<number, string | null>;
