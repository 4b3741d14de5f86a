import { GTIN_LENGTH } from './gtin';

/** UPC-A number system 2 and EAN-13 prefixes 20 to 29; captures up to the EAN-13's seventh digit. */
const IN_STORE_GTIN = /^00?(2\d{5,6})\d{6}$/;
/** UPC-A number system 4, and EAN-8 prefixes 0 and 2. */
const INTERNAL_GTIN = /^(?:004\d{11}|0{6}[02]\d{7})$/;
/** The prefix and item digits of a weighed label. */
const LABEL_KEY = /^2\d{5,7}$/;

/**
 * Reduces the GTIN of a weighed label to the digits that its packages usually share,
 * and returns any other key unchanged. Items of schema 1 have the whole GTIN as their key.
 */
export function normalizeProductKey(productKey: string): string {
  return productKey.length === GTIN_LENGTH
    ? productKey.replace(IN_STORE_GTIN, '$1')
    : productKey;
}

export function hasInStorePrefix(gtin: string): boolean {
  return IN_STORE_GTIN.test(gtin);
}

/** True for the key of a label whose price differs for each package. */
export function isWeighedLabelKey(productKey: string): boolean {
  return LABEL_KEY.test(normalizeProductKey(productKey));
}

/** True when `productKey` identifies a product only at the store that assigned it. */
export function isStoreAssignedKey(productKey: string): boolean {
  return isWeighedLabelKey(productKey) || INTERNAL_GTIN.test(productKey);
}
