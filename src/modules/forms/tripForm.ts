import { z } from 'zod';
import { formatPlainAmount } from '../money/formatNumber';
import type { CurrencyFormat } from '../money/types';
import { MAX_STORE_NAME_LENGTH } from '../trips/limits';
import { INDICATOR_STYLES, type TripDraft } from '../trips/types';
import { createAmountSchema, createOptionalTextSchema } from './fieldSchemas';
import { toZodIssue } from './issues';

export type TripFormValues = z.input<ReturnType<typeof createTripFormSchema>>;

export function createTripFormSchema(format: CurrencyFormat) {
  return z
    .object({
      budget: createAmountSchema(format, 'budgetRequired').pipe(
        z
          .number()
          .refine(
            amountMinor => amountMinor > 0,
            toZodIssue({ reason: 'budgetRequired' }),
          ),
      ),
      storeName: createOptionalTextSchema(MAX_STORE_NAME_LENGTH),
      indicatorStyle: z.enum(INDICATOR_STYLES),
    })
    .transform(({ budget, ...fields }): TripDraft => ({
      ...fields,
      budgetMinor: budget,
    }));
}

export function toTripFormValues(
  trip: TripDraft,
  format: CurrencyFormat,
): TripFormValues {
  return {
    budget: formatPlainAmount(trip.budgetMinor, format),
    storeName: trip.storeName ?? '',
    indicatorStyle: trip.indicatorStyle,
  };
}
