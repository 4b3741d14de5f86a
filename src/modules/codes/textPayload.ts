import { normalizeNumerals } from '../money/numerals';
import type { AmountSyntax, MinorAmount } from '../money/types';
import { isItemPrice } from './amountContext';
import { isPriceField, readFields } from './fields';
import { parseKeyValuePairs } from './keyValuePairs';
import { findMarkedAmounts } from './markedAmounts';
import { readFormattedPrice } from './prices';
import { getUniqueValue, type ProductDetails } from './productDetails';

/** A leading zero marks a date or a time: "05.27". */
const DECIMAL_AMOUNT = /^(?!0\d)[\d.,'\u00a0\u202f ]*[.,](\d{1,2}|-{1,2})$/;
const EMBEDDED_URL = /(:\/\/|www\.)\S*/gi;

function findPrice(payload: string, syntax: AmountSyntax): MinorAmount | null {
  const text = normalizeNumerals(payload);
  if (DECIMAL_AMOUNT.test(text)) {
    return readFormattedPrice(text, syntax);
  }
  const amounts = findMarkedAmounts(
    text.replace(EMBEDDED_URL, ''),
    syntax.currencySymbol,
  ).filter(isItemPrice);
  const localAmounts = amounts.filter(amount => amount.isLocalCurrency);
  return getUniqueValue(
    (localAmounts.length > 0 ? localAmounts : amounts).map(amount =>
      readFormattedPrice(amount.text, syntax),
    ),
  );
}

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
    : { ...details, priceMinor: findPrice(payload, syntax) };
}
