import type { MinorAmount } from '../../money/types';
import type { RowRole } from '../../vocabulary/receipts/types';

export interface RoleMatch {
  role: RowRole | null;
  /** False when the phrase could also be part of a product name: "Colgate Total". */
  isRoleCertain: boolean;
  /** True when the label differs from a phrase only as misreading would: "TOIAL", "SUMME EVR". */
  isNearMatch?: boolean;
}

export interface Row extends RoleMatch {
  text: string;
  /** `text` before the amount that ends it. */
  label: string;
  /** The amount that ends the row, with its printed sign. */
  amountMinor: MinorAmount | null;
  /** Other readings of the row's last number, should it be misread. */
  variantsMinor: MinorAmount[];
  /** Every amount in the row, unsigned. */
  amountsMinor: MinorAmount[];
  /** False for an amount printed left of its neighbours' amounts. */
  isInColumn: boolean;
  /** True for the 1.99 of "2 @ 1.99" and of "1.99/kg". */
  isUnitPrice: boolean;
}
