import type { MinorAmount } from '../money/types';
import { sumLines } from './lineSums';
import { calculateLineTotals } from './lineTotals';
import { calculateTripTotals } from './tripTotals';
import type {
  FractionDigits,
  ItemPricing,
  LineTotals,
  PricedLine,
  TripPricing,
} from './types';

export interface Basket {
  trip: TripPricing;
  /** Newest first. */
  items: (PricedLine & { id: string })[];
}

export interface LinePreview extends LineTotals {
  tripTotalMinor: MinorAmount;
}

/**
 * The totals that saving `pricing` would give, as a new line or in place of the
 * item `replacedItemId`. Only the offer groups that it leaves or joins are
 * recalculated; every other line keeps its stored amounts.
 */
export function previewLine(
  { trip, items }: Basket,
  pricing: ItemPricing,
  fractionDigits: FractionDigits,
  replacedItemId?: string,
): LinePreview {
  const replacedItem = items.find(item => item.id === replacedItemId);
  const groups = [pricing.offerGroup, replacedItem?.offerGroup];
  const isAffected = (item: PricedLine) =>
    item === replacedItem ||
    (item.offerGroup !== null && groups.includes(item.offerGroup));
  const affectedLines = items
    .filter(isAffected)
    .map(item => (item === replacedItem ? pricing : item))
    .reverse()
    .concat(replacedItem ? [] : [pricing]);
  const pricedLines = calculateLineTotals(affectedLines, fractionDigits);
  const sums = sumLines([
    ...items.filter(item => !isAffected(item)),
    ...pricedLines,
  ]);
  return {
    ...sumLines(
      pricedLines.filter((_, index) => affectedLines[index] === pricing),
    ),
    tripTotalMinor: calculateTripTotals(sums, trip, fractionDigits).totalMinor,
  };
}
