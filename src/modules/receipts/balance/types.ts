import type { MinorAmount } from '../../money/types';
import type { Row } from '../rows/types';
import type { ReceiptLineKind } from '../types';

/** What one row adds to the total. */
export interface Entry {
  row: Row;
  index: number;
  kind: ReceiptLineKind;
  /** In the most likely reading; 0 for a row that is no charge. */
  amountMinor: MinorAmount;
  alternatives: { amountMinor: MinorAmount; cost: number }[];
  /** Entries with the same key are likely to be misjudged together. */
  groupKey: string | null;
  /** True when the row's amount is the sum of the charges above it. */
  isRunningSum: boolean;
}
