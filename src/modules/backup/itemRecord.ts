import { z } from 'zod';
import { multiplyAmount } from '../checkout/amounts';
import { MAX_TAX_RATES } from '../checkout/limits';
import { DISCOUNT_TYPES, PACKAGE_UNITS, SALE_UNITS } from '../checkout/types';
import { CODE_FORMATS } from '../codes/types';
import { MAX_AMOUNT_MINOR, MAX_PERCENT, MAX_QUANTITY } from '../money/limits';
import {
  MAX_CODE_LENGTH,
  MAX_ITEM_NAME_LENGTH,
  MAX_NOTES_LENGTH,
} from '../trips/limits';
import { ITEM_SOURCES } from '../trips/types';
import {
  amountSchema,
  counterSchema,
  createTextSchema,
  idSchema,
  percentSchema,
  quantitySchema,
  reportAt,
  sumSchema,
  timestampSchema,
} from './valueSchemas';

/** Above the editor's limit, so that raising that one needs no new format. */
const MAX_STORED_TIERS = 50;

/** Keeps every sum over a trip's lines a safe integer. */
const lineTotalSchema = sumSchema.max(10 * MAX_AMOUNT_MINOR);
const unitCountSchema = z.int().positive().max(MAX_QUANTITY);

const offerSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('multiBuy'),
    count: unitCountSchema,
    totalMinor: amountSchema,
  }),
  z.object({
    type: z.literal('buyGet'),
    buyCount: unitCountSchema,
    getCount: unitCountSchema,
    percent: percentSchema,
  }),
  z.object({
    type: z.literal('quantityTier'),
    tiers: z
      .array(
        z.object({ minQuantity: quantitySchema, unitPriceMinor: amountSchema }),
      )
      .min(1)
      .max(MAX_STORED_TIERS),
  }),
]);

export function getPhotoFileName(itemId: string): string {
  return `${itemId}.jpg`;
}

export function exceedsMaxAmount(line: {
  unitPriceMinor: number;
  quantity: number;
}): boolean {
  // The floating-point product spares almost every line the exact one.
  return (
    line.unitPriceMinor * line.quantity > MAX_AMOUNT_MINOR &&
    multiplyAmount(line.unitPriceMinor, line.quantity, 2) > MAX_AMOUNT_MINOR
  );
}

export const version1ItemSchema = z
  .object({
    id: idSchema,
    itemNumber: counterSchema.positive(),
    name: createTextSchema(MAX_ITEM_NAME_LENGTH).nullable().default(null),
    unitPriceMinor: amountSchema,
    quantity: quantitySchema,
    discountType: z.enum(DISCOUNT_TYPES),
    discountValue: z.string().regex(/^\d{1,9}(\.\d{1,8})?$/),
    notes: createTextSchema(MAX_NOTES_LENGTH).nullable().default(null),
    codeValue: createTextSchema(MAX_CODE_LENGTH).nullable().default(null),
    // A later release can add a symbology without raising the format's version.
    codeFormat: z
      .string()
      .nullable()
      .default(null)
      .transform(value => CODE_FORMATS.find(known => known === value) ?? null),
    productKey: createTextSchema(MAX_CODE_LENGTH).nullable().default(null),
    source: z.enum(ITEM_SOURCES),
    needsPrice: z.boolean(),
    photoFileName: z.string().nullable().default(null),
    photoRevision: counterSchema,
    createdAt: timestampSchema,
  })
  .refine(item => !exceedsMaxAmount(item), reportAt('quantity'))
  .refine(
    ({ discountType, discountValue }) =>
      discountType !== 'percent' || Number(discountValue) <= MAX_PERCENT,
    reportAt('discountValue'),
  )
  .refine(
    item => !item.needsPrice || item.unitPriceMinor === 0,
    reportAt('needsPrice'),
  )
  .refine(
    item => [null, getPhotoFileName(item.id)].includes(item.photoFileName),
    reportAt('photoFileName'),
  );

/** Also validates each saved item, so that every stored item can be restored. */
export const itemRecordSchema = version1ItemSchema
  .safeExtend({
    saleUnit: z.enum(SALE_UNITS),
    offer: offerSchema.nullable().default(null),
    offerGroup: idSchema.nullable().default(null),
    depositMinor: amountSchema,
    taxRateIndex: counterSchema.lt(MAX_TAX_RATES).nullable().default(null),
    referencePriceMinor: amountSchema.nullable().default(null),
    packageSize: z
      .object({ amount: z.number().positive(), unit: z.enum(PACKAGE_UNITS) })
      .nullable()
      .default(null),
    grossMinor: lineTotalSchema,
    netMinor: lineTotalSchema,
    savedMinor: lineTotalSchema,
    depositTotalMinor: lineTotalSchema,
  })
  .refine(item => item.netMinor <= item.grossMinor, reportAt('netMinor'));

export type ItemRecord = z.infer<typeof itemRecordSchema>;
