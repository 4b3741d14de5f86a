import { sumValues } from '../../checkout/amounts';
import { groupBy, sortBy } from '../collections';
import { compareNames, MIN_NAME_SIMILARITY } from './compareNames';
import { listDiscountsBelow } from './listBundles';
import { getDifference, sumAmounts, type PairingState } from './pairingState';
import type { IndexedLine, Pairing } from './types';

const MAX_COMPARED_PAIRINGS = 40;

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

/** Discounts below the last item can be for the whole basket, so they stay on their own. */
function assignByPosition(state: PairingState): void {
  const lastItem = state.lines.filter(line => line.kind === 'item').pop();
  for (const pairing of state.pairings) {
    pairing.lines
      .filter(line => line.kind === 'item' && line !== lastItem)
      .flatMap(line => listDiscountsBelow(state, line))
      .forEach(line => state.addLine(pairing, line));
  }
}

/** Adds each free discount to the pairing that it was given for. */
export function assignDiscounts(state: PairingState): void {
  mergeOfferGroups(state);
  assignByAmount(state);
  assignAsSum(state);
  assignByName(state);
  assignByPosition(state);
  assignAsSum(state);
}
