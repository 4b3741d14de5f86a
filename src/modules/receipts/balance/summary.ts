import type { MinorAmount } from '../../money/types';
import { groupBy } from '../../collections';
import { hasName } from '../rows/words';
import {
  EVIDENCE,
  getPrintedAmount,
  listAdjustedSubtotals,
  rateLabel,
  ratePayments,
} from './evidence';
import { isPaymentRow, isSumRow, isTotalRow } from './roles';
import type { Entry } from './types';

const MAX_TOTAL_ROWS = 4;

function canBeTotal(entry: Entry): boolean {
  const { row, isRunningSum } = entry;
  return (
    getPrintedAmount(entry) !== 0 &&
    (!row.isRoleCertain ||
      isSumRow(row) ||
      isPaymentRow(row) ||
      (row.role === 'information' && isRunningSum))
  );
}

/** The parts of a receipt that bear on every candidate. */
export function summarizeEntries(entries: Entry[]) {
  const printed = entries.filter(canBeTotal);
  const firstSumIndex = printed.find(entry => rateLabel(entry) > 0)?.index ?? 0;
  const payments = printed.filter(
    ({ row, index, amountMinor, isRunningSum }) =>
      isPaymentRow(row) &&
      amountMinor === 0 &&
      (index >= firstSumIndex || (isRunningSum && row.isRoleCertain)),
  );
  const paymentIndex =
    payments.find(({ index }) => index >= firstSumIndex)?.index ??
    entries.length;
  const body = entries.slice(0, paymentIndex);
  return {
    printed,
    paymentIndex,
    cardPayment: payments.slice(0, 1).find(({ row }) => row.role === 'payment'),
    charges: body.filter(entry => entry.amountMinor !== 0),
    totals: body
      .filter(
        entry => isTotalRow(entry.row) && rateLabel(entry) > EVIDENCE.subtotal,
      )
      .filter(entry => entry.row.isRoleCertain || getPrintedAmount(entry) !== 0)
      .slice(-MAX_TOTAL_ROWS),
    paymentEvidence: ratePayments(payments, entries),
    adjustedSubtotals: listAdjustedSubtotals(body),
    occurrences: groupBy(
      entries.flatMap(({ row }) => [...new Set(row.amountsMinor)]),
      amount => amount,
    ),
  };
}

export type Summary = ReturnType<typeof summarizeEntries>;

export function rateConfirmation(
  summary: Summary,
  totalMinor: MinorAmount,
): number {
  const amount = Math.abs(totalMinor);
  const isRepeated = (summary.occurrences.get(amount)?.length ?? 0) > 1;
  return (
    summary.paymentEvidence.get(amount) ??
    (isRepeated ? EVIDENCE.repetition : 0)
  );
}

/** True when later charges, a later total or the payment show that `entry` was not final. */
export function isSuperseded(summary: Summary, entry: Entry): boolean {
  const { charges, totals, cardPayment } = summary;
  const amount = getPrintedAmount(entry);
  const laterCharges = charges.filter(({ index }) => index > entry.index);
  // Unknown rows in the footer read as items too, but repeat the total.
  const continuesWithItems =
    laterCharges.some(
      ({ kind, row }) => kind === 'item' && hasName(row.label),
    ) && !laterCharges.some(({ amountMinor }) => amountMinor === amount);
  const canReplace = (later: Entry) =>
    getPrintedAmount(later) !== amount && getPrintedAmount(later) > amount / 2;
  if (
    rateLabel(entry) < EVIDENCE.total &&
    (continuesWithItems || (cardPayment && canReplace(cardPayment)))
  ) {
    return true;
  }
  return totals.some(later => {
    const laterAmount = getPrintedAmount(later);
    const chargesBetween = laterCharges.filter(
      ({ index }) => index < later.index,
    );
    if (laterAmount === 0) {
      return chargesBetween.some(
        ({ kind }) => kind !== 'tax' || rateLabel(later) > rateLabel(entry),
      );
    }
    return (
      later.index > entry.index &&
      canReplace(later) &&
      (chargesBetween.length > 0 ||
        rateLabel(later) > rateLabel(entry) ||
        rateLabel(later) === EVIDENCE.amountDue ||
        rateConfirmation(summary, laterAmount) >= EVIDENCE.payment)
    );
  });
}
