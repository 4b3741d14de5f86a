import { z } from 'zod';
import { multiplyAmount } from '../checkout/amounts';
import { DEFAULT_PRICING, isCountedLine } from '../checkout/itemPricing';
import { deriveUnitPrice } from '../checkout/offers';
import type { DiscountType, ItemPricing, SaleUnit } from '../checkout/types';
import {
  formatAmount,
  formatDecimal,
  formatPlainAmount,
} from '../money/formatNumber';
import { MAX_AMOUNT_MINOR } from '../money/limits';
import { toDecimalText, toMinorAmount } from '../money/minorUnits';
import type { CurrencyFormat } from '../money/types';
import { MAX_ITEM_NAME_LENGTH, MAX_NOTES_LENGTH } from '../trips/limits';
import type { ItemDraft } from '../trips/types';
import {
  createAmountSchema,
  createOptionalTextSchema,
  createPercentSchema,
  createQuantitySchema,
  formatQuantityInput,
} from './fieldSchemas';
import { toZodIssue } from './issues';
import {
  createOfferSchema,
  toOfferFormValues,
  type OfferFormValues,
} from './offerForm';

export interface ItemFormValues extends Pick<
  ItemDraft,
  | 'saleUnit'
  | 'offerGroup'
  | 'taxRateIndex'
  | 'referencePriceMinor'
  | 'packageSize'
> {
  unitPrice: string;
  quantity: string;
  discount: { type: DiscountType; value: string };
  offer: OfferFormValues;
  /** Null hides the field. */
  deposit: string | null;
  name: string;
  notes: string;
}

type PricingFormOutput = ItemPricing & Pick<ItemDraft, 'needsPrice'>;
export type ItemFormOutput = PricingFormOutput &
  Pick<ItemDraft, 'name' | 'notes' | 'packageSize'>;

interface ItemFormOptions {
  format: CurrencyFormat;
  saleUnit: SaleUnit;
  /** A blank price then gives `needsPrice` instead of an error. */
  isPriceOptional: boolean;
}

export const itemNameSchema = createOptionalTextSchema(MAX_ITEM_NAME_LENGTH);

/** Returns the violation of a rule that spans several fields. */
function findPricingIssue(pricing: ItemPricing, format: CurrencyFormat) {
  const { unitPriceMinor, quantity, offer, discountType } = pricing;
  const grossMinor = multiplyAmount(unitPriceMinor, quantity, 2);
  if (grossMinor > MAX_AMOUNT_MINOR) {
    const maximum = formatAmount(MAX_AMOUNT_MINOR, format);
    return toZodIssue({ reason: 'lineTotalTooLarge', values: { maximum } }, [
      'quantity',
    ]);
  }
  if (offer && offer.type !== 'quantityTier' && !isCountedLine(pricing)) {
    return toZodIssue({ reason: 'offerNeedsPieces' }, ['quantity']);
  }
  const roundedGrossMinor = multiplyAmount(
    unitPriceMinor,
    quantity,
    format.fractionDigits,
  );
  if (
    discountType === 'fixed' &&
    toMinorAmount(pricing.discountValue) > roundedGrossMinor
  ) {
    const gross = formatAmount(roundedGrossMinor, format);
    return toZodIssue({ reason: 'discountTooLarge', values: { gross } }, [
      'discount',
      'value',
    ]);
  }
  return null;
}

function createDiscountSchema(format: CurrencyFormat) {
  return z.discriminatedUnion('type', [
    z.object({
      type: z.literal('none'),
      value: z.string().transform(() => DEFAULT_PRICING.discountValue),
    }),
    z.object({
      type: z.literal('percent'),
      value: createPercentSchema(format, 'discountRequired').transform(String),
    }),
    z.object({
      type: z.literal('fixed'),
      value: createAmountSchema(format, 'discountRequired').transform(
        toDecimalText,
      ),
    }),
  ]);
}

function createPricingSchema({
  format,
  saleUnit,
  isPriceOptional,
}: ItemFormOptions) {
  const amount = createAmountSchema(format, 'priceRequired');
  const optionalAmount = z
    .string()
    .nullable()
    .transform(text => text?.trim() || null)
    .pipe(amount.nullable());
  return z
    .object({
      unitPrice: isPriceOptional ? optionalAmount : amount,
      quantity: createQuantitySchema(format, saleUnit),
      offer: createOfferSchema(format, saleUnit),
      discount: createDiscountSchema(format),
      deposit: optionalAmount,
      offerGroup: z.string().nullable(),
      taxRateIndex: z.number().nullable(),
      referencePriceMinor: z.number().nullable(),
    })
    .transform(
      (
        { unitPrice, discount, deposit, ...fields },
        context,
      ): PricingFormOutput => {
        const priceMinor =
          unitPrice ??
          (fields.offer?.type === 'multiBuy'
            ? deriveUnitPrice(fields.offer, format.fractionDigits)
            : null);
        const pricing = {
          ...fields,
          saleUnit,
          unitPriceMinor: priceMinor ?? 0,
          needsPrice: priceMinor === null,
          discountType: discount.type,
          discountValue: discount.value,
          depositMinor: deposit ?? 0,
        };
        const issue = findPricingIssue(pricing, format);
        if (issue) {
          context.addIssue(issue);
        }
        return pricing;
      },
    );
}

/** `pricingSchema` alone gives the live net price, whatever the text fields hold. */
export function createItemFormSchemas(options: ItemFormOptions) {
  const pricingSchema = createPricingSchema(options);
  const detailSchema = z.object({
    name: itemNameSchema,
    notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
    packageSize: z.custom<ItemDraft['packageSize']>(),
  });
  const formSchema: z.ZodType<ItemFormOutput, ItemFormValues> = z.preprocess(
    (values: ItemFormValues) => values,
    pricingSchema.and(detailSchema),
  );
  return { pricingSchema, formSchema };
}

export function toItemFormValues(
  draft: ItemDraft,
  format: CurrencyFormat,
): ItemFormValues {
  const { discountType, discountValue, depositMinor } = draft;
  return {
    unitPrice: draft.needsPrice
      ? ''
      : formatPlainAmount(draft.unitPriceMinor, format),
    saleUnit: draft.saleUnit,
    quantity: formatQuantityInput(draft, format),
    discount: {
      type: discountType,
      value: {
        none: '',
        percent: formatDecimal(discountValue, format.decimalDelimiter),
        fixed: formatPlainAmount(toMinorAmount(discountValue), format),
      }[discountType],
    },
    offer: toOfferFormValues(draft, format),
    offerGroup: draft.offerGroup,
    deposit: depositMinor > 0 ? formatPlainAmount(depositMinor, format) : null,
    taxRateIndex: draft.taxRateIndex,
    referencePriceMinor: draft.referencePriceMinor,
    packageSize: draft.packageSize,
    name: draft.name ?? '',
    notes: draft.notes ?? '',
  };
}
