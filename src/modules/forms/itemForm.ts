import { z } from 'zod';
import {
  formatAmount,
  formatDecimal,
  formatPlainAmount,
} from '../money/formatNumber';
import { MAX_AMOUNT_MINOR } from '../money/limits';
import { toDecimalText, toMinorAmount } from '../money/minorUnits';
import {
  calculateGrossMinor,
  isDiscountAboveGross,
  NO_DISCOUNT,
} from '../money/pricing';
import type { CurrencyFormat, DiscountType, ItemPricing } from '../money/types';
import { MAX_ITEM_NAME_LENGTH, MAX_NOTES_LENGTH } from '../trips/limits';
import type { ItemDraft } from '../trips/types';
import {
  createAmountSchema,
  createOptionalTextSchema,
  createPercentSchema,
  createQuantitySchema,
} from './fieldSchemas';
import { toZodIssue } from './issues';

interface PricingFormValues {
  unitPrice: string;
  quantity: string;
  discountType: DiscountType;
  discountValue: string;
}

export interface ItemFormValues extends PricingFormValues {
  name: string;
  notes: string;
}

export type PricingFormOutput = ItemPricing & Pick<ItemDraft, 'needsPrice'>;
export type ItemFormOutput = PricingFormOutput &
  Pick<ItemDraft, 'name' | 'notes'>;

interface ItemFormOptions {
  format: CurrencyFormat;
  /** A blank price then gives `needsPrice` instead of an error. */
  isPriceOptional: boolean;
}

export const itemNameSchema = createOptionalTextSchema(MAX_ITEM_NAME_LENGTH);

/** Returns the violation of a rule that spans several fields. */
function findPricingIssue(pricing: ItemPricing, format: CurrencyFormat) {
  const grossMinor = calculateGrossMinor(pricing);
  if (grossMinor > MAX_AMOUNT_MINOR) {
    const maximum = formatAmount(MAX_AMOUNT_MINOR, format);
    return toZodIssue({ reason: 'lineTotalTooLarge', values: { maximum } }, [
      'quantity',
    ]);
  }
  if (isDiscountAboveGross(pricing)) {
    const gross = formatAmount(grossMinor, format);
    return toZodIssue({ reason: 'discountTooLarge', values: { gross } }, [
      'discountValue',
    ]);
  }
  return null;
}

function createPricingSchema({
  format,
  isPriceOptional,
}: ItemFormOptions): z.ZodType<PricingFormOutput, PricingFormValues> {
  const unitPrice = z
    .string()
    .transform(text => (isPriceOptional && text.trim() === '' ? null : text))
    .pipe(createAmountSchema(format, 'priceRequired').nullable());
  const quantity = createQuantitySchema(format);
  const createVariant = <Type extends DiscountType>(
    type: Type,
    discountValue: z.ZodType<string, string>,
  ) =>
    z.object({
      unitPrice,
      quantity,
      discountType: z.literal(type),
      discountValue,
    });

  return z
    .discriminatedUnion('discountType', [
      createVariant(
        'none',
        z.string().transform(() => NO_DISCOUNT.discountValue),
      ),
      createVariant(
        'percent',
        createPercentSchema(format, 'discountRequired').transform(String),
      ),
      createVariant(
        'fixed',
        createAmountSchema(format, 'discountRequired').transform(toDecimalText),
      ),
    ])
    .transform(({ unitPrice: priceMinor, ...fields }, context) => {
      const pricing = {
        ...fields,
        unitPriceMinor: priceMinor ?? 0,
        needsPrice: priceMinor === null,
      };
      const issue = findPricingIssue(pricing, format);
      if (issue) {
        context.addIssue(issue);
      }
      return pricing;
    });
}

/** `pricingSchema` alone gives the live net price, whatever the text fields hold. */
export function createItemFormSchemas(options: ItemFormOptions) {
  const pricingSchema = createPricingSchema(options);
  const formSchema: z.ZodType<ItemFormOutput, ItemFormValues> =
    pricingSchema.and(
      z.object({
        name: itemNameSchema,
        notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
      }),
    );
  return { pricingSchema, formSchema };
}

export function toPricingFormValues(
  pricing: ItemPricing,
  format: CurrencyFormat,
): PricingFormValues {
  const { discountType, discountValue } = pricing;
  return {
    unitPrice: formatPlainAmount(pricing.unitPriceMinor, format),
    quantity: formatDecimal(pricing.quantity, format.decimalDelimiter),
    discountType,
    discountValue: {
      none: '',
      percent: formatDecimal(discountValue, format.decimalDelimiter),
      fixed: formatPlainAmount(toMinorAmount(discountValue), format),
    }[discountType],
  };
}

export function toItemFormValues(
  draft: ItemDraft,
  format: CurrencyFormat,
): ItemFormValues {
  return {
    ...toPricingFormValues(draft, format),
    ...(draft.needsPrice && { unitPrice: '' }),
    name: draft.name ?? '',
    notes: draft.notes ?? '',
  };
}
