import { distance } from 'fastest-levenshtein';
import type { MinorAmount } from '../../money/types';
import { groupBy, sortBy } from '../collections';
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

export interface TotalCandidate {
  totalMinor: MinorAmount;
  /** The rows at which the charges may end, the most likely first; none for an amount that is not printed. */
  endIndexes: number[];
  paymentIndex: number;
  /** How strongly the receipt marks the amount as its total, whatever the items sum to. */
  evidence: number;
}

const MAX_CANDIDATES = 4;
const MAX_END_INDEXES = 3;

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
function summarizeEntries(entries: Entry[]) {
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
      .slice(-MAX_CANDIDATES),
    paymentEvidence: ratePayments(payments, entries),
    adjustedSubtotals: listAdjustedSubtotals(body),
    occurrences: groupBy(
      entries.flatMap(({ row }) => [...new Set(row.amountsMinor)]),
      amount => amount,
    ),
  };
}

type Summary = ReturnType<typeof summarizeEntries>;

function rateConfirmation(summary: Summary, totalMinor: MinorAmount): number {
  const amount = Math.abs(totalMinor);
  const isRepeated = (summary.occurrences.get(amount)?.length ?? 0) > 1;
  return (
    summary.paymentEvidence.get(amount) ??
    (isRepeated ? EVIDENCE.repetition : 0)
  );
}

/** True when later charges, a later total or the payment show that `entry` was not final. */
function isSuperseded(summary: Summary, entry: Entry): boolean {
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
      return chargesBetween.some(({ kind }) => kind !== 'tax');
    }
    return (
      later.index > entry.index &&
      canReplace(later) &&
      (chargesBetween.length > 0 ||
        rateLabel(later) > rateLabel(entry) ||
        rateConfirmation(summary, laterAmount) >= EVIDENCE.payment)
    );
  });
}

function createCandidate(
  summary: Summary,
  totalMinor: MinorAmount,
  group: Entry[],
): TotalCandidate {
  const { paymentIndex, adjustedSubtotals } = summary;
  const totals = summary.totals.filter(getPrintedAmount);
  const rateEntry = (entry: Entry) =>
    rateLabel(entry) +
    (entry.index > paymentIndex && totals.length > 0
      ? EVIDENCE.afterPayment
      : 0);
  const sortedGroup = sortBy(
    group.filter(entry => entry.amountMinor === 0 || rateLabel(entry) > 0),
    entry => -rateEntry(entry),
  );
  const [entry] = sortedGroup;
  const labelEvidence = Math.max(0, entry ? rateEntry(entry) : 0);
  const confirmation = rateConfirmation(summary, totalMinor);
  const misreadTotal = totals.find(
    total =>
      confirmation > 0 &&
      labelEvidence < EVIDENCE.total &&
      rateConfirmation(summary, getPrintedAmount(total)) === 0 &&
      !adjustedSubtotals.includes(getPrintedAmount(total)) &&
      distance(String(getPrintedAmount(total)), String(totalMinor)) === 1 &&
      (entry || confirmation >= EVIDENCE.payment),
  );
  // A coupon below the total is a means of payment, so what it leaves is no total.
  const isAdjustedSubtotal =
    adjustedSubtotals.includes(totalMinor) &&
    (labelEvidence > EVIDENCE.subtotal || totals.length === 0 || misreadTotal);
  const isFinal =
    !entry ||
    labelEvidence === 0 ||
    misreadTotal ||
    confirmation >= EVIDENCE.payment ||
    !isSuperseded(summary, entry);
  const firstChargeIndex = summary.charges[0]?.index ?? -1;
  const endEntries = [
    misreadTotal,
    ...sortedGroup.filter(({ row }) => isSumRow(row)),
    group.find(({ index }) => index > firstChargeIndex),
  ];
  return {
    totalMinor,
    endIndexes: [...new Set(endEntries.flatMap(end => end?.index ?? []))].slice(
      0,
      MAX_END_INDEXES,
    ),
    paymentIndex,
    evidence:
      labelEvidence +
      confirmation +
      (misreadTotal ? EVIDENCE.misreadTotal : 0) +
      (isAdjustedSubtotal ? EVIDENCE.subtotalPlusTax : 0) +
      (isFinal ? 0 : EVIDENCE.superseded),
  };
}

/** The amounts that could be the receipt's total, the best supported first. */
export function listTotals(entries: Entry[]): TotalCandidate[] {
  const summary = summarizeEntries(entries);
  const groups = groupBy(summary.printed, getPrintedAmount);
  const amounts = new Set([
    ...groups.keys(),
    ...summary.paymentEvidence.keys(),
    ...summary.adjustedSubtotals,
  ]);
  const candidates = [...amounts]
    .map(amount => createCandidate(summary, amount, groups.get(amount) ?? []))
    .filter(candidate => candidate.evidence >= EVIDENCE.subtotal);
  return sortBy(candidates, ({ evidence }) => -evidence).slice(
    0,
    MAX_CANDIDATES,
  );
}
