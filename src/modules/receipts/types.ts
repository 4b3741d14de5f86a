import type { MinorAmount } from '../money/types';

export type ReceiptLineKind =
  | 'item'
  | 'discount'
  | 'deposit'
  | 'fee'
  | 'rounding'
  /** Only tax that the till adds to the prices. */
  | 'tax';

export interface ReceiptLine {
  kind: ReceiptLineKind;
  text: string;
  /** Negative for a discount or refund. */
  amountMinor: MinorAmount;
  /** The printed count or weight; null when none is printed. */
  quantity: number | null;
  /** True when another reading of this line balances equally well. */
  isDoubtful: boolean;
}

export interface ReceiptReading {
  /** In printed order. */
  lines: ReceiptLine[];
  totalMinor: MinorAmount | null;
  /** True when `lines` sum to a total that the receipt identifies as such. */
  isBalanced: boolean;
}
