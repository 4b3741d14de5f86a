import { sumLines } from '../checkout/lineSums';
import { calculateLineTotals } from '../checkout/lineTotals';
import { getRepeatFields } from '../checkout/repeatPurchase';
import { calculateTripTotals } from '../checkout/tripTotals';
import type {
  FractionDigits,
  PricedLine,
  TripPricing,
} from '../checkout/types';
import { convertQuantity, UNIT_SIZES } from '../checkout/units';
import { MAX_QUANTITY } from '../money/limits';
import type { Purchase } from '../products/types';
import { createItemDraft } from '../trips/items';
import type { TaxPreferences } from '../trips/taxRates';
import type { ItemDraft, TripWithItems } from '../trips/types';
import { getEntryName } from './entryMatching';
import type { ListEntry } from './types';

const UNTAXED_TRIP = { taxRates: [], adjustments: [], isTaxedByDefault: false };

/** The entry's quantity in the unit in which its product is sold. */
function getSaleQuantity(
  { quantity, saleUnit }: ListEntry,
  purchase: Purchase,
): number {
  const convertedQuantity = convertQuantity(
    quantity,
    saleUnit,
    purchase.saleUnit,
  );
  if (convertedQuantity !== null) {
    return convertedQuantity;
  }
  // "6 bananas" gives no weight, so the last one stands in for it.
  if (purchase.saleUnit !== 'each' || saleUnit === 'each') {
    return purchase.quantity;
  }
  const { amount, unit } = UNIT_SIZES[saleUnit];
  const packCount =
    purchase.packageSize?.unit === unit
      ? (quantity * amount) / purchase.packageSize.amount
      : 1;
  return Math.min(Math.max(1, Math.round(packCount)), MAX_QUANTITY);
}

/** The item that buys `entry` at its last price; null without one. */
export function createEntryItem(
  entry: ListEntry,
  trip: TaxPreferences = UNTAXED_TRIP,
): ItemDraft | null {
  if (!entry.product?.lastPurchase) {
    return null;
  }
  const { productKey, lastPurchase } = entry.product;
  return createItemDraft(
    {
      ...getRepeatFields(lastPurchase, trip),
      name: getEntryName(entry),
      productKey,
      quantity: getSaleQuantity(entry, lastPurchase),
    },
    trip,
  );
}

export function estimateEntries(
  entries: ListEntry[],
  activeTrip: TripWithItems | null,
  fractionDigits: FractionDigits,
) {
  const trip = activeTrip?.trip ?? UNTAXED_TRIP;
  const lines = calculateLineTotals(
    entries.flatMap(entry => createEntryItem(entry, trip) ?? []),
    fractionDigits,
  );
  const calculateTotal = (pricedLines: PricedLine[], pricing: TripPricing) =>
    calculateTripTotals(sumLines(pricedLines), pricing, fractionDigits)
      .totalMinor;
  return {
    /** With tax and deposits; null when no entry has a price. */
    totalMinor:
      lines.length > 0
        ? calculateTotal(lines, { ...trip, adjustments: [] })
        : null,
    unpricedCount: entries.length - lines.length,
    /** By how much the entries would take the active trip over its limit. */
    excessMinor:
      activeTrip && lines.length > 0
        ? Math.max(
            0,
            calculateTotal([...activeTrip.items, ...lines], trip) -
              activeTrip.trip.budgetMinor,
          )
        : 0,
  };
}
