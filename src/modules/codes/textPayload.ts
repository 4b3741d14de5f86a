import type { AmountSyntax } from '../money/types';
import { isPriceField, readFields } from './fields';
import { parseKeyValuePairs } from './keyValuePairs';
import type { ProductDetails } from './productDetails';
import { findTextPrice } from './textPrice';

/** Reads key-value pairs, then searches the text when none of them is a price field. */
export function readTextPayload(
  payload: string,
  syntax: AmountSyntax,
): ProductDetails {
  const fields = parseKeyValuePairs(payload);
  const details = readFields(fields, syntax);
  return details.isVariableMeasure ||
    fields.some(([name]) => isPriceField(name))
    ? details
    : { ...details, priceMinor: findTextPrice(payload, syntax) };
}
