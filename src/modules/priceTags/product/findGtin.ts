import { normalizeGtin } from '../../codes/gtin';
import { isStoreAssignedKey } from '../../codes/productKeys';
import { getDigits } from '../amounts/extractTokens';
import type { TagLine, TextRegion } from '../lines/normalizeLines';
import { canShareTag, getTextDistance } from '../lines/textLayout';

/**
 * One number in ten has a valid check digit by chance, so only the layouts of a GTIN
 * count: 13 digits, which a barcode groups as 1, 6 and 6, and any after their label.
 */
const GTIN_LAYOUTS =
  /(?<!\d)(?:0?\d ?\d{6} ?\d{6}|\d[ -]\d{5}[ -]\d{5}[ -]\d)(?!\d)|(?:ean|gtin|upc)\W{0,3}\d{8,14}/gi;
/** Outside North America, 12 digits are usually an EAN-13 that lost its first digit. */
const UPC_A = /(?<!\d ?)\d{12}(?!\d)/g;
const UPC_REGIONS = ['US', 'CA', 'PR'];
/** An item number that the shop padded to the length of a GTIN. */
const PADDED_NUMBER = /^0{4}/;

/** The valid GTIN nearest to `price`, as 14 digits. */
export function findGtin(
  lines: TagLine[],
  price: TextRegion,
  region = '',
): string | null {
  const gtins = lines
    .filter(line => /\d{5}/.test(line.printedText) && canShareTag(line, price))
    .sort(
      (first, second) =>
        getTextDistance(price, first) - getTextDistance(price, second),
    )
    .flatMap(({ printedText }) => [
      ...(printedText.match(GTIN_LAYOUTS) ?? []),
      ...((UPC_REGIONS.includes(region) && printedText.match(UPC_A)) || []),
    ])
    .map(getDigits)
    .filter(digits => !PADDED_NUMBER.test(digits))
    .map(normalizeGtin);
  return gtins.find(gtin => gtin && !isStoreAssignedKey(gtin)) ?? null;
}
