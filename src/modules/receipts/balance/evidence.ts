import { sumValues } from '../../checkout/amounts';
import type { MinorAmount } from '../../money/types';
import { isPaymentRow, isSumRow, isTotalRow } from './roles';
import type { Entry } from './types';

/** How strongly each observation marks an amount as the total. */
export const EVIDENCE = {
  amountDue: 5,
  total: 4,
  uncertainTotal: 2.5,
  subtotal: 1.5,
  payment: 3,
  /** Cash can be more than the total, with its change unread. */
  tender: 1.5,
  subtotalPlusTax: 2,
  /** The labelled total differs in one digit, and nothing confirms it. */
  misreadTotal: 2,
  repetition: 1,
  afterPayment: -2,
  superseded: -4,
};

/** Payments are printed with either sign. A total can have lost its decimal mark. */
export function getPrintedAmount({ row }: Entry): MinorAmount {
  if (!isSumRow(row)) {
    return Math.abs(row.amountMinor ?? 0);
  }
  const [variantMinor = 0] = row.variantsMinor;
  // A number of two digits is more often the count of items.
  const isVariantLikely =
    row.isInColumn && row.isRoleCertain && variantMinor >= 100;
  return row.amountMinor ?? (isVariantLikely ? variantMinor : 0);
}

export function rateLabel({ row, isRunningSum }: Entry): number {
  // Several amounts make a row of the tax table.
  if (isTotalRow(row) && row.amountsMinor.length <= 1) {
    if (!row.isRoleCertain) {
      return EVIDENCE.uncertainTotal;
    }
    return row.role === 'amountDue' ? EVIDENCE.amountDue : EVIDENCE.total;
  }
  return row.role === 'subtotal' || (isRunningSum && !isPaymentRow(row))
    ? EVIDENCE.subtotal
    : 0;
}

/** The evidence for each amount that the payments, less the change, come to. */
export function ratePayments(
  payments: Entry[],
  entries: Entry[],
): Map<MinorAmount, number> {
  const changeAmounts = entries
    .filter(({ row }) => row.role === 'change' && row.amountMinor !== null)
    .map(getPrintedAmount);
  const changeMinor = changeAmounts.find(Boolean) ?? 0;
  const amounts = [...new Set(payments.map(getPrintedAmount))];
  const paidAmounts = payments
    .filter(
      ({ row, isRunningSum }) =>
        changeAmounts.length > 0 || row.role === 'payment' || isRunningSum,
    )
    .map(getPrintedAmount)
    .concat(amounts.length > 1 ? sumValues(amounts) : [])
    .filter(amount => amount > changeMinor);
  return new Map([
    ...amounts.map(
      amount => [amount, changeMinor ? 0 : EVIDENCE.tender] as const,
    ),
    ...paidAmounts.map(
      amount => [amount - changeMinor, EVIDENCE.payment] as const,
    ),
  ]);
}

/** What each sum row comes to with the tax, discounts and fees right below it. */
export function listAdjustedSubtotals(entries: Entry[]): MinorAmount[] {
  const amounts = new Map<Entry, MinorAmount>();
  let subtotal: Entry | null = null;
  for (const entry of entries) {
    if (entry.amountMinor === 0) {
      subtotal =
        isSumRow(entry.row) && entry.row.amountMinor ? entry : subtotal;
    } else if (entry.kind === 'item') {
      subtotal = null;
    } else if (subtotal) {
      const sumMinor = amounts.get(subtotal) ?? getPrintedAmount(subtotal);
      amounts.set(subtotal, sumMinor + entry.amountMinor);
    }
  }
  return [...amounts.values()];
}
