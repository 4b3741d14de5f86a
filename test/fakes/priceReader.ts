import type { RecognizedLine } from '../../src/modules/priceTags/types';
import type { PriceReader } from '../../src/services/priceReader';
import { stackLines } from '../modules/priceTags/tagLines';

/** Resolves every image to `lines`. */
export function createFakePriceReader(lines: RecognizedLine[]): PriceReader {
  return { readLines: async () => lines };
}

/** The lines of a `stackLines` layout without frames, so that they count as in the framing box. */
export function createTagLines(layout: string): RecognizedLine[] {
  return stackLines(layout).map(({ text, height }) => ({ text, height }));
}
