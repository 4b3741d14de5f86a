import type { AmountSyntax } from '../money/types';
import { countCharacters, MAX_CODE_LENGTH } from '../trips/limits';
import { readElementStringPayload } from './elementStringPayload';
import { shortenGtin } from './gtin';
import { readJsonPayload } from './jsonPayload';
import { containsSecret, isUnpricedPayload } from './nonProductPayload';
import { extractPayload, formatItemName, hasGs1Prefix } from './payloadText';
import { NO_DETAILS } from './productDetails';
import { readRetailPayload } from './retailPayload';
import { readTextPayload } from './textPayload';
import type { ParsedCode, ScannedCode } from './types';
import { readUrlPayload } from './urlPayload';
import { readWeighedLabel } from './weighedGoods';

/**
 * Reads the product key, name and price of `code`, and never throws. A result
 * with a `priceMinor` has `isWeighedGoods` false and no suggested price.
 */
export function parseCode(
  { format, value }: ScannedCode,
  syntax: AmountSyntax,
): ParsedCode {
  if (countCharacters(value) > MAX_CODE_LENGTH) {
    return { status: 'rejected', reason: 'tooLong' };
  }
  const payload = extractPayload(value);
  if (payload === '') {
    return { status: 'rejected', reason: 'empty' };
  }
  if (containsSecret(payload)) {
    return { status: 'rejected', reason: 'notProduct' };
  }

  const { gtin, name, priceMinor, isVariableMeasure } =
    readRetailPayload(payload, format) ??
    (isUnpricedPayload(payload) ? NO_DETAILS : null) ??
    readElementStringPayload(payload, syntax, {
      hasGs1Prefix: hasGs1Prefix(value),
    }) ??
    readJsonPayload(payload, syntax) ??
    readUrlPayload(payload, syntax) ??
    readTextPayload(payload, syntax);
  const label = gtin === null ? null : readWeighedLabel(gtin, syntax);
  const productKey = label?.productKey ?? gtin ?? payload;
  const isWeighedGoods =
    priceMinor === null && (label !== null || isVariableMeasure);

  return {
    status: 'product',
    productKey,
    gtin,
    explicitName: formatItemName(name ?? '') || null,
    fallbackName:
      gtin === null
        ? { kind: 'text', value: formatItemName(payload) }
        : { kind: 'code', value: shortenGtin(productKey) },
    priceMinor,
    isWeighedGoods,
    suggestedPriceMinor: isWeighedGoods ? (label?.priceMinor ?? null) : null,
  };
}
