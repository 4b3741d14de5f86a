import { z } from 'zod';
import {
  MAX_AMOUNT_MINOR,
  MAX_PERCENT,
  MAX_QUANTITY,
  MIN_QUANTITY,
  QUANTITY_DECIMALS,
} from '../money/limits';
import { countCharacters } from '../trips/limits';

/** An item's id names its photo file, so an id can contain no path syntax. */
export const idSchema = z.string().regex(/^[0-9a-z]{1,64}$/);
export const counterSchema = z.int32().nonnegative();
/** A sum over lines, which can exceed the maximum of one amount. */
export const sumSchema = z.int().nonnegative();
export const amountSchema = sumSchema.max(MAX_AMOUNT_MINOR);

export const quantitySchema = z
  .number()
  .min(MIN_QUANTITY)
  .max(MAX_QUANTITY)
  .refine(value => Number(value.toFixed(QUANTITY_DECIMALS)) === value);

export const percentSchema = z
  .string()
  .regex(/^\d{1,3}(\.\d{1,8})?$/)
  .refine(text => Number(text) <= MAX_PERCENT);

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
export function reportAt(field: string): z.core.$ZodCustomParams {
  return { path: [field], when: ({ issues }) => issues.length === 0 };
}
