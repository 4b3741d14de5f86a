import type { RecognizedLine } from '../../src/modules/priceTags/types';
import type { PriceReader } from '../../src/services/priceReader';

/** Resolves every image to `lines`. */
export function createFakePriceReader(lines: RecognizedLine[]): PriceReader {
  return { readLines: async () => lines };
}
