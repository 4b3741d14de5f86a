import type { MinorAmount } from '../../money/types';
import type { Row } from '../rows/types';
import { hasName } from '../rows/words';
import { isPaymentRow, isSumRow } from './roles';
import type { Entry } from './types';

/** What the rows above add up to. */
export interface Tally {
  chargeCount: number;
  sumMinor: MinorAmount;
  /** Since the last sum row: a department's total repeats it. */
  sectionMinor: MinorAmount;
  /** As printed in the last sum row. */
  subtotalMinor: MinorAmount;
  /** As printed in the next sum row; 0 when none follows. */
  nextSumMinor: MinorAmount;
  taxMinor: MinorAmount;
  discountMinor: MinorAmount;
  /** The last item less the discounts that followed it. */
  lastItemMinor: MinorAmount;
  lastAmountMinor: MinorAmount;
  /** True from a sum row until the next item. */
  isInSummary: boolean;
  isPaid: boolean;
}

/** Taxes and fees raise a subtotal by less than this factor. */
const MAX_SUM_GROWTH = 1.5;

export function createTally(): Tally {
  return {
    chargeCount: 0,
    sumMinor: 0,
    sectionMinor: 0,
    subtotalMinor: 0,
    nextSumMinor: 0,
    taxMinor: 0,
    discountMinor: 0,
    lastItemMinor: 0,
    lastAmountMinor: 0,
    isInSummary: false,
    isPaid: false,
  };
}

export function isRunningSum(row: Row, tally: Tally): boolean {
  const { sumMinor, taxMinor, chargeCount, isInSummary, nextSumMinor } = tally;
  // An item can cost as much as those above it, and the next sum then includes it.
  const isItem =
    row.role === null &&
    !isInSummary &&
    nextSumMinor > MAX_SUM_GROWTH * sumMinor &&
    hasName(row.label);
  return (
    !isItem &&
    chargeCount >=
      (isSumRow(row) || (isPaymentRow(row) && row.isRoleCertain) || isInSummary
        ? 1
        : 2) &&
    (row.amountMinor === sumMinor || row.amountMinor === sumMinor + taxMinor)
  );
}

export function updateTally(tally: Tally, entry: Entry): void {
  const { row, kind, amountMinor } = entry;
  if (kind === 'tax') {
    tally.taxMinor += amountMinor;
  } else if (amountMinor !== 0) {
    tally.chargeCount += 1;
    tally.sumMinor += amountMinor;
    tally.sectionMinor += amountMinor;
    tally.discountMinor += kind === 'discount' ? amountMinor : 0;
    tally.lastItemMinor =
      amountMinor + (amountMinor < 0 ? tally.lastItemMinor : 0);
    tally.lastAmountMinor = amountMinor;
    tally.isInSummary &&= kind !== 'item' || !hasName(row.label);
  } else if (row.amountMinor && tally.chargeCount > 0) {
    tally.isPaid ||=
      tally.isInSummary &&
      isPaymentRow(row) &&
      (row.isRoleCertain || row.amountMinor >= tally.sumMinor);
    if (isSumRow(row)) {
      tally.sectionMinor = 0;
      tally.subtotalMinor = row.amountMinor;
    }
    tally.isInSummary ||= isSumRow(row) || entry.isRunningSum;
  }
}
