import type { AmountSyntax, MinorAmount } from '../money/types';

/** 2 rounds to 0.01; 0 rounds to whole currency units. */
export type FractionDigits = AmountSyntax['fractionDigits'];

/** Decimal text with `.`, from "0" to "100". */
type PercentText = string;

export const SALE_UNITS = ['each', 'kg', '100g', 'lb', 'oz', 'l'] as const;
export type SaleUnit = (typeof SALE_UNITS)[number];

export const DISCOUNT_TYPES = ['none', 'percent', 'fixed'] as const;
export type DiscountType = (typeof DISCOUNT_TYPES)[number];

export interface MultiBuyOffer {
  type: 'multiBuy';
  count: number;
  totalMinor: MinorAmount;
}

export interface BuyGetOffer {
  type: 'buyGet';
  buyCount: number;
  getCount: number;
  /** The reduction of each of the `getCount` units; "100" is free. */
  percent: PercentText;
}

export interface QuantityTierOffer {
  type: 'quantityTier';
  tiers: { minQuantity: number; unitPriceMinor: MinorAmount }[];
}

export type Offer = MultiBuyOffer | BuyGetOffer | QuantityTierOffer;

export interface ItemPricing {
  /** The price of one `saleUnit` bought alone. */
  unitPriceMinor: MinorAmount;
  /** The number of `saleUnit`s: 250 g of a `100g` item is 2.5. */
  quantity: number;
  saleUnit: SaleUnit;
  discountType: DiscountType;
  /** Decimal text with `.`: a percentage, an amount in major units, or "0". */
  discountValue: string;
  offer: Offer | null;
  /** Lines with equal `offerGroup` and equal `offer` count towards one offer. */
  offerGroup: string | null;
  /** Per unit; 0 without a deposit. */
  depositMinor: MinorAmount;
  /** An index into the trip's `taxRates`; null for an untaxed item. */
  taxRateIndex: number | null;
  /** A former or regular price per unit. It affects only `savedMinor`. */
  referencePriceMinor: MinorAmount | null;
}

export interface LineTotals {
  /** Before the offer and the discount, less a multi-buy's rounding excess. */
  grossMinor: MinorAmount;
  netMinor: MinorAmount;
  savedMinor: MinorAmount;
  depositTotalMinor: MinorAmount;
}

export interface PricedLine extends ItemPricing, LineTotals {}

/** The additive state from which a trip's totals follow in constant time. */
export interface LineSums extends LineTotals {
  /** The sum of `netMinor` per `taxRateIndex`, with `MAX_TAX_RATES` entries. */
  taxableMinor: MinorAmount[];
  /** A weighed line counts as one unit. */
  unitCount: number;
}

export type Adjustment =
  | { type: 'percentCoupon'; percent: PercentText }
  | { type: 'voucher'; amountMinor: MinorAmount; isBottleReturn?: boolean }
  | { type: 'fee'; amountMinor: MinorAmount };

export interface TripPricing {
  taxRates: PercentText[];
  adjustments: Adjustment[];
}

export interface TaxAmount {
  rate: PercentText;
  /** The rate's lines less the percent coupon, rounded for display. */
  baseMinor: MinorAmount;
  taxMinor: MinorAmount;
}

/** total = gross − discount − coupon + tax + depositTotal + fee − voucher. */
export interface TripTotals {
  grossMinor: MinorAmount;
  /** The lines' offers and discounts. */
  discountMinor: MinorAmount;
  couponMinor: MinorAmount;
  /** One entry per tax rate. */
  taxes: TaxAmount[];
  taxMinor: MinorAmount;
  depositTotalMinor: MinorAmount;
  feeMinor: MinorAmount;
  /** The part of the vouchers that the amount due absorbs. */
  voucherMinor: MinorAmount;
  totalMinor: MinorAmount;
  savedMinor: MinorAmount;
}

export const PACKAGE_UNITS = ['g', 'ml', 'count'] as const;

/** The total content of one pack: "6 × 1.5 l" is 9000 ml. */
export interface PackageSize {
  amount: number;
  unit: (typeof PACKAGE_UNITS)[number];
}
