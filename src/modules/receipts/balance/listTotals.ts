import { distance } from 'fastest-levenshtein';
import type { MinorAmount } from '../../money/types';
import { groupBy, sortBy } from '../../collections';
import { EVIDENCE, getPrintedAmount, rateLabel } from './evidence';
import { isSumRow } from './roles';
import {
  isSuperseded,
  rateConfirmation,
  summarizeEntries,
  type Summary,
} from './summary';
import type { Entry } from './types';

export interface TotalCandidate {
  totalMinor: MinorAmount;
  /** The rows at which the charges may end, the most likely first; none for an amount that is not printed. */
  endIndexes: number[];
  paymentIndex: number;
  /** How strongly the receipt marks the amount as its total, whatever the items sum to. */
  evidence: number;
  /** True when the subtotal or a payment gives the same amount or, without payments, any other row. */
  isConfirmed: boolean;
  isLabelled: boolean;
}

const MAX_CANDIDATES = 4;
const MAX_END_INDEXES = 3;
const MAX_CASH_ROUNDING_MINOR = 9;

function createCandidate(
  summary: Summary,
  totalMinor: MinorAmount,
  group: Entry[],
): TotalCandidate {
  const { paymentIndex, adjustedSubtotals } = summary;
  const totals = summary.totals.filter(getPrintedAmount);
  const rateEntry = (entry: Entry) =>
    rateLabel(entry) +
    (entry.index > paymentIndex && summary.totals.length > 0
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
      (entry ||
        (confirmation >= EVIDENCE.payment &&
          Math.abs(getPrintedAmount(total) - totalMinor) >
            MAX_CASH_ROUNDING_MINOR)),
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
  // A smaller, unlabelled amount below the last total is a part of its payment.
  const lastTotalIndex =
    summary.totals
      .slice(-1)
      .find(
        total =>
          total.row.isRoleCertain && getPrintedAmount(total) > totalMinor,
      )?.index ?? Infinity;
  const endEntries = [
    misreadTotal,
    ...sortedGroup.filter(({ row }) => isSumRow(row)),
    group.find(
      ({ index }) => index > firstChargeIndex && index <= lastTotalIndex,
    ),
  ];
  return {
    totalMinor,
    endIndexes: [...new Set(endEntries.flatMap(end => end?.index ?? []))].slice(
      0,
      MAX_END_INDEXES,
    ),
    paymentIndex,
    isLabelled: labelEvidence >= EVIDENCE.uncertainTotal,
    isConfirmed:
      confirmation >
        (summary.paymentEvidence.size > 0 ? EVIDENCE.repetition : 0) ||
      adjustedSubtotals.includes(totalMinor),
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
