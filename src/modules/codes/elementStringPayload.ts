import { parseBarcode } from 'gs1-barcode-parser-mod';
import type { AmountSyntax } from '../money/types';
import { GTIN_AI, readGs1Elements, type Gs1Element } from './gs1Elements';
import type { ProductDetails } from './productDetails';

const GROUP_SEPARATOR = '\u001d';
const BRACKETED_AI = /^\(\d{2,4}\)/;

function splitSegments(payload: string): string[] {
  return BRACKETED_AI.test(payload)
    ? payload.replace(/[^!-~]/g, '').split(/(?=\(\d{2,4}\))/)
    : payload.split(GROUP_SEPARATOR);
}

function parseSegment(segment: string): Gs1Element[] {
  try {
    return parseBarcode(segment).parsedCodeItems.map(({ ai, raw }) => [
      ai,
      raw,
    ]);
  } catch {
    // An unknown or truncated element does not invalidate the GTIN before it.
    const gtin = /^01(\d{14})/.exec(segment)?.[1];
    return gtin === undefined ? [] : [[GTIN_AI, gtin]];
  }
}

/**
 * Returns null unless `payload` is a GS1 element string. Decoders can omit the
 * GS1 prefix; a valid GTIN then distinguishes it from a serial number.
 */
export function readElementStringPayload(
  payload: string,
  syntax: AmountSyntax,
  { hasGs1Prefix }: { hasGs1Prefix: boolean },
): ProductDetails | null {
  if (!/^\(?\d{2}/.test(payload)) {
    return null;
  }
  const details = readGs1Elements(
    splitSegments(payload).flatMap(parseSegment),
    syntax,
  );
  const isDeclared = hasGs1Prefix || BRACKETED_AI.test(payload);
  return details.gtin || (isDeclared && details.priceMinor) ? details : null;
}
