import type Decimal from 'decimal.js';
import { ExactDecimal } from '../money/minorUnits';
import type { MinorAmount } from '../money/types';
import {
  allocateAmount,
  calculatePercentage,
  roundToStep,
  sumValues,
} from './amounts';
import {
  deriveUnitPrice,
  getSetSize,
  getTierPrice,
  type SetOffer,
} from './offers';
import type { FractionDigits, ItemPricing, Offer } from './types';

/** Consecutive units of one price. */
type UnitRun = Pick<ItemPricing, 'unitPriceMinor' | 'quantity'>;

export interface OfferSaving {
  exactMinor: Decimal.Value;
  /** The part of `exactMinor` that only undoes the rounding of a derived unit price. */
  roundingMinor: MinorAmount;
}

function calculateRunGross(run: UnitRun): MinorAmount {
  return run.unitPriceMinor * run.quantity;
}

/**
 * Cuts the units, by descending price, into consecutive full sets. Identical
 * sets are run-length encoded, so the cost is independent of the quantities.
 */
function splitIntoSets(lines: UnitRun[], setSize: number) {
  const sets: { runs: UnitRun[]; repeatCount: number }[] = [];
  let openRuns: UnitRun[] = [];
  let missingCount = setSize;
  for (const { unitPriceMinor, quantity } of [...lines].sort(
    (a, b) => b.unitPriceMinor - a.unitPriceMinor,
  )) {
    let remainingCount = quantity;
    while (remainingCount >= missingCount) {
      const repeatCount =
        missingCount === setSize ? Math.floor(remainingCount / setSize) : 1;
      const lastRun = { unitPriceMinor, quantity: missingCount };
      sets.push({ runs: [...openRuns, lastRun], repeatCount });
      remainingCount -= missingCount * repeatCount;
      openRuns = [];
      missingCount = setSize;
    }
    if (remainingCount > 0) {
      openRuns.push({ unitPriceMinor, quantity: remainingCount });
      missingCount -= remainingCount;
    }
  }
  return sets;
}

/** `runs` is one full set by descending price. */
function calculateSetSaving(
  offer: SetOffer,
  runs: UnitRun[],
  fractionDigits: FractionDigits,
): MinorAmount {
  if (offer.type === 'multiBuy') {
    const grossMinor = sumValues(runs.map(calculateRunGross));
    return Math.max(0, grossMinor - offer.totalMinor);
  }
  let unitCount = 0;
  let savingMinor = 0;
  for (const { unitPriceMinor, quantity } of runs) {
    unitCount += quantity;
    const reducedCount = Math.min(quantity, unitCount - offer.buyCount);
    if (reducedCount > 0) {
      const reduction = calculatePercentage(unitPriceMinor, offer.percent);
      savingMinor += reducedCount * roundToStep(reduction, fractionDigits);
    }
  }
  return savingMinor;
}

function calculateSetSavings(
  offer: SetOffer,
  lines: UnitRun[],
  fractionDigits: FractionDigits,
): OfferSaving[] {
  const derivedPriceMinor =
    offer.type === 'multiBuy' ? deriveUnitPrice(offer, fractionDigits) : 0;
  let savingMinor = 0;
  let reportedMinor = 0;
  for (const { runs, repeatCount } of splitIntoSets(lines, getSetSize(offer))) {
    const amountMinor =
      repeatCount * calculateSetSaving(offer, runs, fractionDigits);
    savingMinor += amountMinor;
    if (runs.some(run => run.unitPriceMinor > derivedPriceMinor)) {
      reportedMinor += amountMinor;
    }
  }
  const weights = lines.map(calculateRunGross);
  const reportedShares = allocateAmount(reportedMinor, weights, fractionDigits);
  return allocateAmount(savingMinor, weights, fractionDigits).map(
    (exactMinor, index) => ({
      exactMinor,
      roundingMinor: exactMinor - (reportedShares[index] ?? 0),
    }),
  );
}

/** Each line's share of the offer. `lines` is one offer group, oldest first. */
export function calculateOfferSavings(
  offer: Offer,
  lines: UnitRun[],
  fractionDigits: FractionDigits,
): OfferSaving[] {
  if (offer.type !== 'quantityTier') {
    return calculateSetSavings(offer, lines, fractionDigits);
  }
  const groupQuantity = ExactDecimal.sum(
    ...lines.map(line => line.quantity),
  ).toNumber();
  return lines.map(({ unitPriceMinor, quantity }) => ({
    exactMinor: ExactDecimal.mul(
      unitPriceMinor - getTierPrice(offer, unitPriceMinor, groupQuantity),
      quantity,
    ),
    roundingMinor: 0,
  }));
}
