import { sumValues } from '../../checkout/amounts';
import type { MinorAmount } from '../../money/types';
import { groupBy, sortBy } from '../../collections';
import { sumAmounts, type PairingState } from './pairingState';
import type { Charge, IndexedLine } from './types';

/** Charges or lines that may correspond to the other side only as a whole. */
export interface Bundle<Part> {
  parts: Part[];
  amountMinor: MinorAmount;
  words: string[];
}

export type ChargeBundle = Bundle<Charge>;
export interface LineBundle extends Bundle<IndexedLine> {
  /** The discounts printed below `parts` that the bundle leaves out. */
  omittedDiscountCount: number;
}

/** Bounds the bundles of one name, which a receipt can repeat on every line. */
const MAX_REPEATS = 24;

/** Each free charge alone, then those that share a group key, a name or, unnamed, an amount. */
export function listChargeBundles(state: PairingState): ChargeBundle[] {
  const charges = state.listFreeCharges();
  const memberships = charges.flatMap(charge =>
    [
      ...charge.groupKeys,
      `${charge.kind} ${charge.name ?? charge.amountMinor}`,
    ].map(key => ({ key, charge })),
  );
  const groups = [...groupBy(memberships, ({ key }) => key).values()]
    .filter(group => group.length > 1)
    .map(group => group.map(({ charge }) => charge));
  return [...charges.map(charge => [charge]), ...groups].map(parts => ({
    parts,
    amountMinor: sumAmounts(parts),
    words: state.getWords(parts[0]?.name ?? null),
  }));
}

/** The free discounts that are printed directly below `line`. */
function listDiscountsBelow(
  state: PairingState,
  line: IndexedLine,
): IndexedLine[] {
  const discounts = [];
  for (let index = line.index + 1; ; index++) {
    const next = state.lines[index];
    if (!next || !['discount', 'deposit'].includes(next.kind)) {
      return discounts;
    }
    if (next.kind === 'discount' && state.isFree(next)) {
      discounts.push(next);
    }
  }
}

/** Discounts below the last item can be for the whole basket, so they are not its own. */
export function listOwnDiscounts(
  state: PairingState,
  line: IndexedLine,
): IndexedLine[] {
  return line.kind === 'item' && line !== state.lastItemLine
    ? listDiscountsBelow(state, line)
    : [];
}

/** Runs of `lines` whose length is one of `sizes`, and all of them together. */
function listRuns(lines: IndexedLine[], sizes: number[]): IndexedLine[][] {
  const runs = sizes
    .filter(size => size > 1 && size < lines.length && size <= MAX_REPEATS)
    .flatMap(size =>
      lines.slice(size - 1).map((_, index) => lines.slice(index, index + size)),
    );
  return lines.length > 1 ? [...runs, lines] : [];
}

/** Each free line alone, then repeats of one name; each with and without its discounts. */
export function listLineBundles(state: PairingState): LineBundle[] {
  const lines = state.listFreeLines();
  const sizes = [
    ...new Set(state.listFreeCharges().map(charge => charge.unitCount)),
  ];
  const repeats = groupBy(
    lines.filter(line => line.amountMinor > 0),
    line => state.getWords(line.text).join(''),
  );
  const runs = [...repeats.values()].flatMap(group => listRuns(group, sizes));
  const bundles = [...lines.map(line => [line]), ...runs].flatMap(run => {
    const discounts = run.flatMap(line =>
      line.kind === 'item' ? listDiscountsBelow(state, line) : [],
    );
    const discountCounts = new Set([
      discounts.length,
      Math.min(1, discounts.length),
      0,
    ]);
    return [...discountCounts].map(count => {
      const parts = [...run, ...discounts.slice(0, count)];
      const words = state.getWords(run[0]?.text ?? null);
      return {
        parts,
        amountMinor: sumAmounts(parts),
        words,
        omittedDiscountCount: discounts.length - count,
      };
    });
  });
  // Of two equal lines, a full price takes the one that has no discount.
  return sortBy(bundles, bundle => bundle.omittedDiscountCount);
}

/** The free items at the amount that a till prints before it deducts their saving. */
export function listGrossBundles(state: PairingState): ChargeBundle[] {
  return listChargeBundles(state).flatMap(bundle => {
    const savedMinor =
      bundle.parts.length === 1 ? bundle.parts[0]?.savedMinor : 0;
    return savedMinor
      ? { ...bundle, amountMinor: bundle.amountMinor + savedMinor }
      : [];
  });
}

export function countItemLines({ parts }: LineBundle): number {
  return parts.filter(line => line.amountMinor > 0).length;
}

/** More lines than units mean that the till counted one too many. */
export function hasEnoughUnits(
  charges: ChargeBundle,
  lines: LineBundle,
): boolean {
  return (
    countItemLines(lines) <=
    sumValues(charges.parts.map(part => part.unitCount))
  );
}

/** 0 for equal amounts, and 1 or more for amounts of different sign. */
export function measureAmountGap(
  charges: ChargeBundle,
  lines: LineBundle,
): number {
  const largest = Math.max(
    1,
    Math.abs(charges.amountMinor),
    Math.abs(lines.amountMinor),
  );
  return Math.abs(charges.amountMinor - lines.amountMinor) / largest;
}
