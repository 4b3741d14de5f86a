import { mergePasses } from '../modules/priceTags/mergePasses';
import {
  parsePriceTag,
  type ParseOptions,
} from '../modules/priceTags/parsePriceTag';
import type {
  PriceTagReading,
  RecognizedLine,
} from '../modules/priceTags/types';
import { deleteTemporaryFile } from '../services/deleteTemporaryFile';
import type { ImageFile } from '../services/images';
import type { Services } from '../services/services';

export type ScanServices = Pick<
  Services,
  'fileSystem' | 'imageResizer' | 'priceReader'
>;

export const SCAN_JPEG_QUALITY = 92;
/** Text detectors miss very large digits, and find them in a smaller image. */
const SECOND_PASS_SCALE = 0.5;

async function addSecondPass(
  { fileSystem, imageResizer, priceReader }: ScanServices,
  image: ImageFile,
  firstLines: RecognizedLine[],
): Promise<RecognizedLine[]> {
  const scaledEdge = Math.max(image.width, image.height) * SECOND_PASS_SCALE;
  const smallImage = await imageResizer.resizeImage(image.path, {
    maxEdge: Math.round(scaledEdge),
    quality: SCAN_JPEG_QUALITY,
  });
  try {
    const secondLines = await priceReader.readLines(smallImage.path);
    return mergePasses(firstLines, secondLines, image.width / smallImage.width);
  } finally {
    await deleteTemporaryFile(fileSystem, smallImage.path);
  }
}

/**
 * Reads an upright image, and once more at a smaller scale unless the first
 * pass is confident. A failed second pass leaves the first one's reading.
 */
export async function readPriceTag(
  services: ScanServices,
  image: ImageFile,
  { signal, ...options }: ParseOptions & { signal: AbortSignal },
): Promise<PriceTagReading> {
  const firstLines = await services.priceReader.readLines(image.path);
  const { reading, isConfident } = parsePriceTag(firstLines, options);
  if (isConfident || signal.aborted) {
    return reading;
  }
  const lines = await addSecondPass(services, image, firstLines).catch(
    () => firstLines,
  );
  return parsePriceTag(lines, options).reading;
}
