import type { AmountSyntax, MinorAmount } from '../money/types';
import { normalizeGtin } from './gtin';
import { isLocalCurrency, readScaledPrice } from './prices';
import {
  getUniqueValue,
  NO_DETAILS,
  type ProductDetails,
} from './productDetails';

export type Gs1Element = [applicationIdentifier: string, value: string];

export const GTIN_AI = '01';
/** The last digit is the number of decimals. */
const PRICE_AI = /^39[23]\d$/;
const PRICE_WITH_CURRENCY_AI = /^393\d$/;
const CURRENCY_CODE_LENGTH = 3;
/** Variable count, net weight, net volume and price per unit of measure. */
const VARIABLE_MEASURE_AI = /^(30|(31[056]|320|35[67]|36[01]|395)\d|8005)$/;

function readPrice(
  [ai, value]: Gs1Element,
  syntax: AmountSyntax,
): MinorAmount | null {
  const currency = PRICE_WITH_CURRENCY_AI.test(ai)
    ? value.slice(0, CURRENCY_CODE_LENGTH)
    : '';
  return currency === '' || isLocalCurrency(currency, syntax)
    ? readScaledPrice(
        value.slice(currency.length),
        Number(ai.slice(-1)),
        syntax,
      )
    : null;
}

/** An invalid GTIN marks `elements` as corrupt, so their price is discarded too. */
export function readGs1Elements(
  elements: Gs1Element[],
  syntax: AmountSyntax,
): ProductDetails {
  const gtins = elements
    .filter(([ai]) => ai === GTIN_AI)
    .map(([, value]) => normalizeGtin(value));
  const gtin = getUniqueValue(gtins);
  if (gtins.length > 0 && gtin === null) {
    return NO_DETAILS;
  }
  return {
    gtin,
    name: null,
    priceMinor: getUniqueValue(
      elements
        .filter(([ai]) => PRICE_AI.test(ai))
        .map(element => readPrice(element, syntax)),
    ),
    isVariableMeasure: elements.some(([ai]) => VARIABLE_MEASURE_AI.test(ai)),
  };
}
