import { z } from 'zod';
import type { ItemPricing, Offer, SaleUnit } from '../checkout/types';
import { formatDecimal, formatPlainAmount } from '../money/formatNumber';
import type { CurrencyFormat } from '../money/types';
import {
  createCountSchema,
  createPositiveAmountSchema,
  createPositivePercentSchema,
  createQuantitySchema,
  formatQuantityInput,
} from './fieldSchemas';

/** Holds the fields of every type, so that switching the type loses no text. */
export interface OfferFormValues {
  type: Offer['type'] | 'none';
  count: string;
  totalMinor: string;
  buyCount: string;
  getCount: string;
  percent: string;
  tiers: { minQuantity: string; unitPriceMinor: string }[];
}

export const EMPTY_TIER = { minQuantity: '', unitPriceMinor: '' };

const EMPTY_OFFER: OfferFormValues = {
  type: 'none',
  count: '',
  totalMinor: '',
  buyCount: '1',
  getCount: '1',
  percent: '100',
  tiers: [EMPTY_TIER],
};

export function createOfferSchema(format: CurrencyFormat, saleUnit: SaleUnit) {
  const count = createCountSchema();
  const amount = createPositiveAmountSchema(format);
  const percent = createPositivePercentSchema(format);
  const tier = z.object({
    minQuantity:
      saleUnit === 'each' ? count : createQuantitySchema(format, saleUnit),
    unitPriceMinor: amount,
  });
  return z
    .discriminatedUnion('type', [
      z.object({ type: z.literal('none') }),
      z.object({ type: z.literal('multiBuy'), count, totalMinor: amount }),
      z.object({
        type: z.literal('buyGet'),
        buyCount: count,
        getCount: count,
        percent,
      }),
      z.object({ type: z.literal('quantityTier'), tiers: z.array(tier) }),
    ])
    .transform((offer): Offer | null => (offer.type === 'none' ? null : offer));
}

export function toOfferFormValues(
  { offer, saleUnit }: ItemPricing,
  format: CurrencyFormat,
): OfferFormValues {
  switch (offer?.type) {
    case undefined:
      return EMPTY_OFFER;
    case 'multiBuy':
      return {
        ...EMPTY_OFFER,
        type: offer.type,
        count: String(offer.count),
        totalMinor: formatPlainAmount(offer.totalMinor, format),
      };
    case 'buyGet':
      return {
        ...EMPTY_OFFER,
        type: offer.type,
        buyCount: String(offer.buyCount),
        getCount: String(offer.getCount),
        percent: formatDecimal(offer.percent, format.decimalDelimiter),
      };
    case 'quantityTier':
      return {
        ...EMPTY_OFFER,
        type: offer.type,
        tiers: offer.tiers.map(tier => ({
          minQuantity: formatQuantityInput(
            { quantity: tier.minQuantity, saleUnit },
            format,
          ),
          unitPriceMinor: formatPlainAmount(tier.unitPriceMinor, format),
        })),
      };
  }
}
