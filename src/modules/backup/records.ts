import { z } from 'zod';
import { MAX_TAX_RATES } from '../checkout/limits';
import { sumLines } from '../checkout/lineSums';
import type { PricedLine, TripTotals } from '../checkout/types';
import {
  MAX_ADJUSTMENTS_PER_TRIP,
  MAX_ITEMS_PER_TRIP,
  MAX_STORE_NAME_LENGTH,
} from '../trips/limits';
import { INDICATOR_STYLES } from '../trips/types';
import { itemRecordSchema, version1ItemSchema } from './itemRecord';
import {
  amountSchema,
  counterSchema,
  createTextSchema,
  idSchema,
  percentSchema,
  reportAt,
  sumSchema,
  timestampSchema,
} from './valueSchemas';

const adjustmentSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('percentCoupon'), percent: percentSchema }),
  z.object({
    type: z.literal('voucher'),
    amountMinor: amountSchema,
    isBottleReturn: z.boolean().optional(),
  }),
  z.object({ type: z.literal('fee'), amountMinor: amountSchema }),
]);

const DRAFT_FIELDS = {
  storeName: createTextSchema(MAX_STORE_NAME_LENGTH).nullable().default(null),
  budgetMinor: amountSchema.positive(),
  indicatorStyle: z.enum(INDICATOR_STYLES),
  startedAt: timestampSchema,
  completedAt: timestampSchema.nullable().default(null),
};

const CHECKOUT_FIELDS = {
  taxRates: z.array(percentSchema).max(MAX_TAX_RATES),
  adjustments: z
    .array(adjustmentSchema)
    .max(MAX_ADJUSTMENTS_PER_TRIP)
    .refine(
      entries =>
        entries.filter(entry => entry.type === 'percentCoupon').length <= 1,
    ),
  isTaxedByDefault: z.boolean(),
  usesCardPrices: z.boolean(),
  paidMinor: amountSchema.nullable().default(null),
};

/** Validates each saved trip, so that every stored trip can be restored. */
export const editableTripSchema = z.object({
  ...DRAFT_FIELDS,
  ...CHECKOUT_FIELDS,
});

export const version1TripSchema = z
  .object({
    id: idSchema,
    state: z.enum(['active', 'completed']),
    ...DRAFT_FIELDS,
    hasWarnedNearLimit: z.boolean(),
    hasWarnedOverLimit: z.boolean(),
    lastItemNumber: counterSchema,
    items: z.array(version1ItemSchema).max(MAX_ITEMS_PER_TRIP),
  })
  .refine(
    trip => trip.state === 'active' || trip.completedAt !== null,
    reportAt('completedAt'),
  )
  .refine(
    ({ state, items }) =>
      (state === 'active' || items.length > 0) &&
      new Set(items.map(item => item.itemNumber)).size === items.length,
    reportAt('items'),
  )
  .refine(
    trip => trip.items.every(item => item.itemNumber <= trip.lastItemNumber),
    reportAt('lastItemNumber'),
  );

/** Adds up stored amounts and recalculates none. */
function hasBalancedTotals(trip: TripTotals & { items: PricedLine[] }) {
  const sums = sumLines(trip.items);
  const chargedMinor =
    sums.netMinor + trip.taxMinor + sums.depositTotalMinor + trip.feeMinor;
  return (
    trip.grossMinor === sums.grossMinor &&
    trip.discountMinor === sums.grossMinor - sums.netMinor &&
    trip.depositTotalMinor === sums.depositTotalMinor &&
    trip.totalMinor === chargedMinor - trip.couponMinor - trip.voucherMinor
  );
}

export const tripRecordSchema = version1TripSchema
  .safeExtend({
    ...CHECKOUT_FIELDS,
    revision: z.record(idSchema, counterSchema),
    sequence: sumSchema,
    grossMinor: sumSchema,
    discountMinor: sumSchema,
    couponMinor: sumSchema,
    taxes: z
      .array(
        z.object({
          rate: percentSchema,
          baseMinor: sumSchema,
          taxMinor: sumSchema,
        }),
      )
      .max(MAX_TAX_RATES),
    taxMinor: sumSchema,
    depositTotalMinor: sumSchema,
    feeMinor: sumSchema,
    voucherMinor: sumSchema,
    totalMinor: sumSchema,
    savedMinor: sumSchema,
    items: z.array(itemRecordSchema).max(MAX_ITEMS_PER_TRIP),
  })
  .refine(hasBalancedTotals, reportAt('totalMinor'));

export type Version1TripRecord = z.infer<typeof version1TripSchema>;

/** Holds the calculated amounts too, because they are facts; omits counts and keys. */
export type TripRecord = z.infer<typeof tripRecordSchema>;

/** Omits null fields, which are a third of the text that a backup deflates. */
export function serializeTripRecord(trip: TripRecord): string {
  return JSON.stringify(trip, (_, value) => value ?? undefined);
}
