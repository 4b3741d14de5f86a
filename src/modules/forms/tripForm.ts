import { z } from 'zod';
import { formatPlainAmount } from '../money/formatNumber';
import type { CurrencyFormat } from '../money/types';
import { MAX_STORE_NAME_LENGTH } from '../trips/limits';
import { INDICATOR_STYLES, type Trip, type TripDraft } from '../trips/types';
import {
  createOptionalTextSchema,
  createPositiveAmountSchema,
} from './fieldSchemas';
import { createTaxFormSchema } from './tripTaxForm';

export type TripFormValues = z.input<ReturnType<typeof createTripSchema>>;
export type NewTripFormValues = z.input<ReturnType<typeof createNewTripSchema>>;
export type EditTripFormValues = z.input<
  ReturnType<typeof createEditTripSchema>
>;

const storeName = createOptionalTextSchema(MAX_STORE_NAME_LENGTH);

function createTripSchema(format: CurrencyFormat) {
  return z.object({
    budgetMinor: createPositiveAmountSchema(format, 'budgetRequired'),
    storeName,
    indicatorStyle: z.enum(INDICATOR_STYLES),
  });
}

/** Unless `isTaxEdited`, the draft omits the tax, so that the trip inherits its store's. */
export function createNewTripSchema(format: CurrencyFormat) {
  return createTripSchema(format)
    .extend({ isTaxEdited: z.boolean() })
    .and(createTaxFormSchema(format))
    .transform(
      ({ isTaxEdited, taxRates, isTaxedByDefault, ...draft }): TripDraft =>
        isTaxEdited ? { ...draft, taxRates, isTaxedByDefault } : draft,
    );
}

export function createEditTripSchema(format: CurrencyFormat) {
  return createTripSchema(format).extend({ usesCardPrices: z.boolean() });
}

export const finishedTripSchema = z.object({
  storeName,
  completedAt: z.string(),
});

export function toEditTripFormValues(
  trip: Trip,
  format: CurrencyFormat,
): EditTripFormValues {
  return {
    budgetMinor: formatPlainAmount(trip.budgetMinor, format),
    storeName: trip.storeName ?? '',
    indicatorStyle: trip.indicatorStyle,
    usesCardPrices: trip.usesCardPrices,
  };
}
