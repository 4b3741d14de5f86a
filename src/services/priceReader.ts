import type { RecognizedLine } from '../modules/priceTags/types';

export interface RecognitionOptions {
  /**
   * The long edge, in pixels, of the copy in which text is located. Lines are
   * read at the image's own resolution. A hint: ML Kit and Vision take none.
   */
  detectionEdge?: number;
}

export interface PriceReader {
  /** `imagePath` must be an existing, upright image. */
  readLines(
    imagePath: string,
    options?: RecognitionOptions,
  ): Promise<RecognizedLine[]>;
}
