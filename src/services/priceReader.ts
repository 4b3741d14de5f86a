import type { RecognizedLine } from '../modules/priceTags/types';

export interface PriceReader {
  /** `imagePath` must be an existing, upright image. */
  readLines(imagePath: string): Promise<RecognizedLine[]>;
}
