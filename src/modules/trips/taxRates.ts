import type { TripPricing } from '../checkout/types';
import type { StorePreferences } from './types';

export type TaxPreferences = Pick<
  StorePreferences,
  'taxRates' | 'isTaxedByDefault'
>;

/** The `taxRateIndex` of a new item. */
export function getDefaultTaxRateIndex(trip: TaxPreferences): number | null {
  return trip.isTaxedByDefault && trip.taxRates.length > 0 ? 0 : null;
}

/** An index that names none of the trip's rates means untaxed. */
export function resolveTaxRateIndex(
  taxRateIndex: number | null,
  { taxRates }: Pick<TripPricing, 'taxRates'>,
): number | null {
  return taxRateIndex !== null && taxRateIndex < taxRates.length
    ? taxRateIndex
    : null;
}

/**
 * An item's `taxRateIndex` after the rates change from `previousRates`. A first
 * rate applies the trip's default, an edited rate keeps its items, and the
 * items of a removed rate become untaxed.
 */
export function remapTaxRateIndex(
  taxRateIndex: number | null,
  previousRates: string[],
  trip: TaxPreferences,
): number | null {
  if (previousRates.length === 0) {
    return getDefaultTaxRateIndex(trip);
  }
  const [firstRate, secondRate] = trip.taxRates;
  const isFirstRateRemoved =
    secondRate === undefined &&
    firstRate !== undefined &&
    previousRates.indexOf(firstRate) === 1;
  if (isFirstRateRemoved) {
    return taxRateIndex === 1 ? 0 : null;
  }
  return resolveTaxRateIndex(taxRateIndex, trip);
}
