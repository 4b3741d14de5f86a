import type { MinorAmount } from '../money/types';

/** What a payload states about a product. */
export interface ProductDetails {
  /** 14 digits with a valid check digit. */
  gtin: string | null;
  name: string | null;
  priceMinor: MinorAmount | null;
  /** The payload holds the weight, the count or the unit price of one package. */
  isVariableMeasure: boolean;
}

export const NO_DETAILS: ProductDetails = {
  gtin: null,
  name: null,
  priceMinor: null,
  isVariableMeasure: false,
};

/** Returns null when `values` is empty or holds different values. */
export function getUniqueValue<T>(values: T[]): T | null {
  return new Set(values).size === 1 ? (values[0] ?? null) : null;
}
