import { groupBy, sortBy } from '../collections';
import {
  assignDiscounts,
  expectsSaving,
} from './reconciliation/assignDiscounts';
import { listOwnDiscounts } from './reconciliation/listBundles';
import { matchNames } from './reconciliation/matchNames';
import {
  pairByAmount,
  pairByElimination,
  pairRemainingAmounts,
} from './reconciliation/pairBundles';
import {
  createPairingState,
  getDifference,
  sumAmounts,
  type PairingState,
} from './reconciliation/pairingState';
import type {
  Charge,
  Comparison,
  ComparisonStatus,
  Pairing,
  PairingOverrides,
} from './reconciliation/types';
import type { ReceiptReading } from './types';

function applyOverrides(
  state: PairingState,
  overrides: PairingOverrides,
): void {
  const lines = state.lines.filter(line => line.index in overrides);
  groupBy(lines, line => overrides[line.index] ?? line.index).forEach(
    (group, chargeId) => {
      const charges = state
        .listFreeCharges()
        .filter(({ id }) => id === chargeId);
      state.addPairing({ charges, lines: group });
    },
  );
}

/** Taxes and deposits are compared as sums, however the till itemizes them. */
function pairByKind(state: PairingState, kind: 'tax' | 'deposit'): void {
  const charges = state
    .listFreeCharges()
    .filter(charge => charge.kind === kind);
  const lines = state
    .listFreeLines()
    .filter(line => line.kind === kind && line.amountMinor > 0);
  // A deposit can also be part of its item's line.
  if (kind === 'tax' || (charges.length > 0 && lines.length > 0)) {
    state.addPairing({ charges, lines });
  }
}

/** Pairs each free line with the void or discount that cancels it. */
function pairVoids(state: PairingState): void {
  const lines = state.listFreeLines();
  const byAmount = groupBy(lines, line => line.amountMinor);
  for (const line of lines.filter(({ kind }) => kind === 'item')) {
    const name = state.getWords(line.text).join('');
    const reversal = byAmount
      .get(-line.amountMinor)
      ?.find(
        other =>
          state.isFree(other) &&
          (other.index === line.index + 1 ||
            state.getWords(other.text).join('') === name),
      );
    if (reversal) {
      state.addPairing({ charges: [], lines: [line, reversal] });
    }
  }
}

function pairRemainder(state: PairingState): void {
  for (const line of state.listFreeLines()) {
    const discounts = listOwnDiscounts(state, line);
    state.addPairing({ charges: [], lines: [line, ...discounts] });
  }
  groupBy(state.listFreeCharges(), charge =>
    charge.kind === 'deposit' ? charge.kind : charge,
  ).forEach(charges => state.addPairing({ charges, lines: [] }));
}

function getStatus(
  pairing: Pairing,
  {
    isBalanced,
    hasUnassignedDiscount,
  }: Record<'isBalanced' | 'hasUnassignedDiscount', boolean>,
): ComparisonStatus {
  const { charges, lines } = pairing;
  const differenceMinor = getDifference(pairing);
  const needsPrice = charges.some(charge => charge.amountMinor === null);
  if (differenceMinor === 0 && !needsPrice) {
    return 'matching';
  }
  if (!isBalanced || needsPrice || lines.some(line => line.isDoubtful)) {
    return 'unconfirmed';
  }
  if (charges.length === 0 || lines.length === 0) {
    return charges.length === 0 ? 'onlyOnReceipt' : 'notOnReceipt';
  }
  if (differenceMinor < 0) {
    return 'chargedLess';
  }
  // The missing saving could be part of that discount.
  return hasUnassignedDiscount && expectsSaving(pairing)
    ? 'unconfirmed'
    : 'chargedMore';
}

/**
 * Pairs a receipt's lines with a trip's charges; each occurs in exactly one
 * comparison. Equal amounts pair before similar names do, so a name that was
 * read one row off cannot produce an overcharge.
 */
export function reconcileReceipt(
  { lines, isBalanced }: ReceiptReading,
  charges: Charge[],
  overrides: PairingOverrides = {},
): Comparison[] {
  const state = createPairingState(
    charges,
    lines.map((line, index) => ({ ...line, index })),
  );
  applyOverrides(state, overrides);
  pairByKind(state, 'tax');
  pairByKind(state, 'deposit');
  matchNames(state, { requiresEqualAmounts: true }).forEach(state.addPairing);
  pairByAmount(state);
  matchNames(state, { requiresEqualAmounts: false }).forEach(state.addPairing);
  pairRemainingAmounts(state);
  pairVoids(state);
  pairByElimination(state);
  assignDiscounts(state);
  pairRemainder(state);

  const pairings = state.pairings.filter(
    pairing => pairing.charges.length + pairing.lines.length > 0,
  );
  const unassignedDiscountMinor = sumAmounts(
    pairings.flatMap(pairing =>
      pairing.charges.length === 0 && pairing.lines[0]?.kind === 'discount'
        ? pairing.lines
        : [],
    ),
  );
  return sortBy(
    pairings,
    pairing => pairing.lines[0]?.index ?? lines.length,
  ).map(pairing => ({
    ...pairing,
    status: getStatus(pairing, {
      isBalanced,
      hasUnassignedDiscount:
        getDifference(pairing) + unassignedDiscountMinor <= 0,
    }),
    expectedMinor: sumAmounts(pairing.charges),
    chargedMinor: sumAmounts(pairing.lines),
  }));
}
