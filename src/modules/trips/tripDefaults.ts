import type { StorePreferences, Trip } from './types';

export const DEFAULT_TRIP_FIELDS: StorePreferences &
  Pick<Trip, 'adjustments' | 'paidMinor'> = {
  taxRates: [],
  isTaxedByDefault: true,
  usesCardPrices: false,
  adjustments: [],
  paidMinor: null,
};
