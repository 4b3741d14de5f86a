import type { Frame } from '../../geometry/types';
import type { Token } from '../amounts/extractTokens';
import type { TagLine, TextRegion } from '../lines/normalizeLines';
import { getFramingWeight } from '../lines/textLayout';

const BARCODE_NUMBER = /\d{12}/;
/** A price is typically this many times taller than the digits of a barcode. */
const PRICE_HEIGHT_RATIO = 2.5;

/**
 * The text around which to look for the name: the largest price, or a barcode number
 * in its stead where that price is missing, small or outside the framing box.
 */
export function locateTag(
  price: Token | undefined,
  lines: TagLine[],
  framingBox?: Frame,
): TextRegion | undefined {
  if (price && price.prominence * getFramingWeight(price, framingBox) >= 1) {
    return price;
  }
  const barcode = lines.find(
    line =>
      BARCODE_NUMBER.test(line.text) &&
      getFramingWeight(line, framingBox) > 0.5,
  );
  return barcode
    ? { ...barcode, height: barcode.height * PRICE_HEIGHT_RATIO }
    : price;
}
