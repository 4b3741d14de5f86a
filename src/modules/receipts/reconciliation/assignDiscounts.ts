import { sumValues } from '../../checkout/amounts';
import type { MinorAmount } from '../../money/types';
import { groupBy, sortBy } from '../../collections';
import { compareNames, MIN_NAME_SIMILARITY } from './compareNames';
import { listOwnDiscounts } from './listBundles';
import { getDifference, sumAmounts, type PairingState } from './pairingState';
import type { IndexedLine, Pairing } from './types';

const MAX_COMPARED_PAIRINGS = 40;
/** With more, some subset would match a discount by chance. */
const MAX_SUBSET_PAIRINGS = 6;

function listFreeDiscounts(state: PairingState): IndexedLine[] {
  return state.listFreeLines().filter(line => line.kind === 'discount');
}

function listOvercharges(state: PairingState): Pairing[] {
  return state.pairings.filter(
    pairing =>
      pairing.charges[0]?.kind === 'item' && getDifference(pairing) > 0,
  );
}

export function expectsSaving({ charges }: Pairing): boolean {
  return charges.some(charge => charge.savedMinor > 0);
}

/** Moves the parts of `others` into `target`, and leaves them empty. */
function mergePairings([target, ...others]: Pairing[]): void {
  for (const other of others) {
    target?.charges.push(...other.charges.splice(0));
    target?.lines.push(...other.lines.splice(0));
  }
}

/** A till need not split a shared saving over its items as the trip does. */
function mergeOfferGroups(state: PairingState): void {
  const getOfferKey = ({ charges }: Pairing) =>
    charges[0]?.groupKeys.find(key => key.startsWith('offer'));
  const differing = state.pairings.filter(
    pairing => getOfferKey(pairing) && getDifference(pairing) !== 0,
  );
  groupBy(differing, getOfferKey).forEach(mergePairings);
}

function assignByAmount(state: PairingState): void {
  const discounts = listFreeDiscounts(state);
  // An offer that applies twice is printed twice.
  const repeats = [...groupBy(discounts, line => line.text).values()];
  const byAmount = groupBy(
    [...discounts.map(line => [line]), ...repeats],
    sumAmounts,
  );
  for (const pairing of sortBy(listOvercharges(state), other =>
    expectsSaving(other) ? 0 : 1,
  )) {
    byAmount
      .get(-getDifference(pairing))
      ?.find(lines => lines.every(state.isFree))
      ?.forEach(line => state.addLine(pairing, line));
  }
}

/** One "Savings" line, or several, can stand for the offers of many items. */
function assignAsSum(state: PairingState): void {
  const discounts = listFreeDiscounts(state);
  const pairings = listOvercharges(state).filter(expectsSaving);
  const [target] = pairings;
  if (
    target &&
    sumValues(pairings.map(getDifference)) + sumAmounts(discounts) === 0
  ) {
    mergePairings(pairings);
    discounts.forEach(line => state.addLine(target, line));
  }
}

/** A subset of `pairings` for each sum of their differences. */
function indexSubsets(pairings: Pairing[]): Map<MinorAmount, Pairing[]> {
  const subsets = new Map<MinorAmount, Pairing[]>([[0, []]]);
  for (const pairing of pairings) {
    for (const [sumMinor, subset] of [...subsets]) {
      const nextMinor = sumMinor + getDifference(pairing);
      subsets.set(nextMinor, subsets.get(nextMinor) ?? [...subset, pairing]);
    }
  }
  return subsets;
}

/**
 * Tags can show reduced prices for which the till prints the full prices and one
 * discount. That discount is free, or exceeds the saving of the item above it.
 */
function assignSharedDiscounts(state: PairingState): void {
  const overcharges = listOvercharges(state);
  const subsets = indexSubsets(overcharges.slice(0, MAX_SUBSET_PAIRINGS));
  subsets.set(sumValues(overcharges.map(getDifference)), overcharges);
  const findCovered = (surplusMinor: MinorAmount) => {
    const subset = subsets.get(-surplusMinor) ?? [];
    return subset.every(pairing => getDifference(pairing) > 0) ? subset : [];
  };
  const discounts = listFreeDiscounts(state);
  for (const lines of [discounts, ...discounts.map(line => [line])]) {
    const [target, ...others] = findCovered(sumAmounts(lines));
    if (target && lines.every(state.isFree)) {
      mergePairings([target, ...others]);
      lines.forEach(line => state.addLine(target, line));
    }
  }
  for (const pairing of state.pairings) {
    if (
      getDifference(pairing) < 0 &&
      pairing.lines.some(line => line.kind === 'discount')
    ) {
      mergePairings([...findCovered(getDifference(pairing)), pairing]);
    }
  }
}

function assignByName(state: PairingState): void {
  const pairings = listOvercharges(state).slice(0, MAX_COMPARED_PAIRINGS);
  for (const discount of listFreeDiscounts(state)) {
    const words = state.getWords(discount.text);
    const pairing = pairings.find(
      ({ lines }) =>
        compareNames(words, state.getWords(lines[0]?.text ?? null)) >=
        MIN_NAME_SIMILARITY,
    );
    if (pairing) {
      state.addLine(pairing, discount);
    }
  }
}

function assignByPosition(state: PairingState): void {
  for (const pairing of state.pairings) {
    pairing.lines
      .flatMap(line => listOwnDiscounts(state, line))
      .forEach(line => state.addLine(pairing, line));
  }
}

/** Adds each free discount to the pairing that it was given for. */
export function assignDiscounts(state: PairingState): void {
  mergeOfferGroups(state);
  assignByAmount(state);
  assignAsSum(state);
  assignSharedDiscounts(state);
  assignByName(state);
  assignByPosition(state);
  assignAsSum(state);
}
