import { groupBy, sortBy } from '../../collections';
import {
  hasEnoughUnits,
  listChargeBundles,
  listGrossBundles,
  listLineBundles,
  measureAmountGap,
  type ChargeBundle,
  type LineBundle,
} from './listBundles';
import { matchNames } from './matchNames';
import type { PairingState } from './pairingState';

/** Bounds the options tried per charge, which keeps a long receipt linear. */
const MAX_CANDIDATES = 24;
/** Unnamed amounts further apart than this factor are taken for different products. */
const MAX_PRICE_RATIO = 2;

function pairEqualAmounts(
  state: PairingState,
  chargeBundles: ChargeBundle[],
  lineBundles: LineBundle[],
): void {
  const byAmount = groupBy(
    [...lineBundles].reverse(),
    bundle => bundle.amountMinor,
  );
  for (const charges of chargeBundles) {
    const candidates = byAmount.get(charges.amountMinor) ?? [];
    const skipped = [];
    while (
      charges.parts.every(state.isFree) &&
      skipped.length < MAX_CANDIDATES
    ) {
      const lines = candidates.pop();
      if (!lines) {
        break;
      }
      if (hasEnoughUnits(charges, lines)) {
        state.addPairing({ charges: charges.parts, lines: lines.parts });
      } else {
        skipped.unshift(lines);
      }
    }
    candidates.push(...skipped);
  }
}

/**
 * Pairs equal amounts whose names do not match. A charge that has a line of its
 * name takes no line of another product: that amount is a coincidence.
 */
export function pairByAmount(state: PairingState): void {
  const recognizedParts = new Set<unknown>(
    matchNames(state, { requiresEqualAmounts: false }).flatMap(
      ({ charges, lines }) => [...charges, ...lines],
    ),
  );
  const isRecognized = ({ parts }: ChargeBundle | LineBundle) =>
    recognizedParts.has(parts[0]);
  const chargeBundles = listChargeBundles(state);
  const lineBundles = listLineBundles(state);
  pairEqualAmounts(
    state,
    chargeBundles.filter(charges => !isRecognized(charges)),
    sortBy(lineBundles, lines => (isRecognized(lines) ? 1 : 0)),
  );
  pairEqualAmounts(
    state,
    chargeBundles.filter(isRecognized),
    lineBundles.filter(
      lines => isRecognized(lines) || lines.words.length === 0,
    ),
  );
}

/** After the names are used up, any equal amount pairs, also one before a saving. */
export function pairRemainingAmounts(state: PairingState): void {
  pairEqualAmounts(
    state,
    [...listChargeBundles(state), ...listGrossBundles(state)],
    listLineBundles(state),
  );
}

/** Pairs a charge and a line of which one has no name, when neither has another option. */
export function pairByElimination(state: PairingState): void {
  const chargeBundles = listChargeBundles(state).filter(
    ({ parts }) => parts.length === 1,
  );
  const lineBundles = listLineBundles(state);
  if (chargeBundles.length > MAX_CANDIDATES) {
    return;
  }
  const getLineKey = ({ parts: [line] }: LineBundle) =>
    `${line?.text} ${line?.amountMinor}`;
  const matches = chargeBundles.flatMap(charges =>
    sortBy(lineBundles, lines => measureAmountGap(charges, lines))
      .filter(
        lines =>
          (charges.words.length === 0 || lines.words.length === 0) &&
          (charges.parts[0]?.kind !== 'item' ||
            lines.parts[0]?.kind === 'item') &&
          hasEnoughUnits(charges, lines) &&
          measureAmountGap(charges, lines) <= 1 - 1 / MAX_PRICE_RATIO,
      )
      .map(lines => ({ charges, lines, lineKey: getLineKey(lines) })),
  );
  const byCharge = groupBy(matches, match => match.charges);
  const byLine = groupBy(matches, match => match.lineKey);
  for (const [charges, options] of byCharge) {
    const [best] = options;
    if (
      best &&
      options.every(option => option.lineKey === best.lineKey) &&
      byLine.get(best.lineKey)?.every(option => option.charges === charges)
    ) {
      state.addPairing({ charges: charges.parts, lines: best.lines.parts });
    }
  }
}
