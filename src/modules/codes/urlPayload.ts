import type { AmountSyntax } from '../money/types';
import { readFields } from './fields';
import { GTIN_AI, readGs1Elements } from './gs1Elements';
import { NO_DETAILS, type ProductDetails } from './productDetails';
import { parseQuery } from './query';

/** Captures the path and the query. A host without a scheme needs one of them. */
const URL_PARTS =
  /^(?:[a-z][a-z\d+.-]*:\/\/[^\s/?#]*|[a-z\d.-]+\.[a-z]{2,}(?=[/?]))(\/[^\s?#]*)?(?:\?([^#\n]*))?(?:#\S*)?$/i;

/** Any path prefix, the GTIN, then qualifier pairs such as /10/<lot>/21/<serial>. */
const DIGITAL_LINK_PATH =
  /\/(?:01|gtin)\/(\d{8,14})(?:\/(?:\d{2,4}|cpv|lot|ser)\/[^/]+){0,6}\/?$/i;

/** Returns null unless `payload` is a URL. Only named parameters hold a price. */
export function readUrlPayload(
  payload: string,
  syntax: AmountSyntax,
): ProductDetails | null {
  const match = URL_PARTS.exec(payload);
  if (!match) {
    return null;
  }
  const [, path = '', query = ''] = match;
  const parameters = parseQuery(query);
  const fields = readFields(parameters, syntax);
  const pathGtin = DIGITAL_LINK_PATH.exec(path)?.[1];
  const link = pathGtin
    ? readGs1Elements([[GTIN_AI, pathGtin], ...parameters], syntax)
    : NO_DETAILS;
  return {
    gtin: link.gtin ?? fields.gtin,
    name: fields.name,
    priceMinor: link.priceMinor ?? fields.priceMinor,
    isVariableMeasure: link.isVariableMeasure || fields.isVariableMeasure,
  };
}
