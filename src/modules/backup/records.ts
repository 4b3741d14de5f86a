import { z } from 'zod';
import { CODE_FORMATS } from '../codes/types';
import {
  MAX_AMOUNT_MINOR,
  MAX_PERCENT,
  MAX_QUANTITY,
  MIN_QUANTITY,
  QUANTITY_DECIMALS,
} from '../money/limits';
import { calculateGrossMinor, isDiscountAboveGross } from '../money/pricing';
import { DISCOUNT_TYPES, type ItemPricing } from '../money/types';
import {
  countCharacters,
  MAX_CODE_LENGTH,
  MAX_ITEM_NAME_LENGTH,
  MAX_ITEMS_PER_TRIP,
  MAX_NOTES_LENGTH,
  MAX_STORE_NAME_LENGTH,
} from '../trips/limits';
import { INDICATOR_STYLES, ITEM_SOURCES } from '../trips/types';

/** An item's id names its photo file, so an id can contain no path syntax. */
const idSchema = z.string().regex(/^[0-9a-z]{1,64}$/);
const counterSchema = z.int32().nonnegative();
const amountSchema = z.int().nonnegative().max(MAX_AMOUNT_MINOR);

/** The years 1900–2199. */
export const timestampSchema = z.iso
  .datetime({ precision: 3 })
  .regex(/^(19|20|21)/);

export function createTextSchema(maxLength: number) {
  return z
    .string()
    .refine(
      text => text.length <= maxLength || countCharacters(text) <= maxLength,
    );
}

/** Attributes a cross-field rule to `field`, and skips it after an earlier issue. */
function reportAt(field: string): z.core.$ZodCustomParams {
  return { path: [field], when: ({ issues }) => issues.length === 0 };
}

function hasValidDiscount(pricing: ItemPricing): boolean {
  return pricing.discountType === 'percent'
    ? Number(pricing.discountValue) <= MAX_PERCENT
    : !isDiscountAboveGross(pricing);
}

export function getPhotoFileName(itemId: string): string {
  return `${itemId}.jpg`;
}

/** Also validates each saved item, so that every stored item can be restored. */
export const itemRecordSchema = z
  .object({
    id: idSchema,
    itemNumber: counterSchema.positive(),
    name: createTextSchema(MAX_ITEM_NAME_LENGTH).nullable(),
    unitPriceMinor: amountSchema,
    quantity: z
      .number()
      .min(MIN_QUANTITY)
      .max(MAX_QUANTITY)
      .refine(value => Number(value.toFixed(QUANTITY_DECIMALS)) === value),
    discountType: z.enum(DISCOUNT_TYPES),
    discountValue: z.string().regex(/^\d{1,9}(\.\d{1,2})?$/),
    notes: createTextSchema(MAX_NOTES_LENGTH).nullable(),
    codeValue: createTextSchema(MAX_CODE_LENGTH).nullable(),
    codeFormat: z.enum(CODE_FORMATS).nullable(),
    productKey: createTextSchema(MAX_CODE_LENGTH).nullable(),
    source: z.enum(ITEM_SOURCES),
    needsPrice: z.boolean(),
    photoFileName: z.string().nullable(),
    photoRevision: counterSchema,
    createdAt: timestampSchema,
  })
  .refine(
    item => calculateGrossMinor(item) <= MAX_AMOUNT_MINOR,
    reportAt('quantity'),
  )
  .refine(hasValidDiscount, reportAt('discountValue'))
  .refine(
    item => !item.needsPrice || item.unitPriceMinor === 0,
    reportAt('needsPrice'),
  )
  .refine(
    item => [null, getPhotoFileName(item.id)].includes(item.photoFileName),
    reportAt('photoFileName'),
  );

export const tripRecordSchema = z
  .object({
    id: idSchema,
    storeName: createTextSchema(MAX_STORE_NAME_LENGTH).nullable(),
    budgetMinor: amountSchema.positive(),
    indicatorStyle: z.enum(INDICATOR_STYLES),
    state: z.enum(['active', 'completed']),
    startedAt: timestampSchema,
    completedAt: timestampSchema.nullable(),
    hasWarnedNearLimit: z.boolean(),
    hasWarnedOverLimit: z.boolean(),
    lastItemNumber: counterSchema,
    items: z.array(itemRecordSchema).max(MAX_ITEMS_PER_TRIP),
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

/** Records omit every derived value: net prices, totals, counts and keys. */
export type ItemRecord = z.infer<typeof itemRecordSchema>;
export type TripRecord = z.infer<typeof tripRecordSchema>;

const RECORD_FIELDS = Object.keys({
  ...tripRecordSchema.shape,
  ...itemRecordSchema.shape,
});

/** Writes JSON without the fields of `trip` that are not part of a record. */
export function serializeTripRecord(trip: TripRecord): string {
  return JSON.stringify(trip, RECORD_FIELDS);
}
