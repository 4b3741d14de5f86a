import { expandUpcE, GTIN_LENGTH, normalizeGtin } from './gtin';
import { NO_DETAILS, type ProductDetails } from './productDetails';
import { hasInStorePrefix } from './productKeys';
import type { CodeFormat } from './types';

const SHORT_CODE_LENGTH = 8;

function readGtin(payload: string, format: CodeFormat): string | null {
  const gtin = normalizeGtin(payload);
  const isShort = payload.length <= SHORT_CODE_LENGTH;
  switch (format) {
    case 'ean-13':
    case 'ean-8':
    case 'upc-a':
      return gtin;
    case 'itf':
    case 'gs1-data-bar':
      return payload.length === GTIN_LENGTH ? gtin : null;
    case 'upc-e':
      // Some decoders report a UPC-E already expanded.
      return isShort ? expandUpcE(payload) : gtin;
    default:
      // One date or timestamp in ten ("20270512") has a valid check digit.
      return gtin && !isShort && !hasInStorePrefix(gtin) ? gtin : null;
  }
}

/** Returns null unless `payload` is a GTIN and nothing else. */
export function readRetailPayload(
  payload: string,
  format: CodeFormat,
): ProductDetails | null {
  const gtin = readGtin(payload, format);
  return gtin === null ? null : { ...NO_DETAILS, gtin };
}
