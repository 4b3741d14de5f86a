import type { AmountSyntax } from '../../modules/money/types';
import type { RecognizedLine } from '../../modules/priceTags/types';
import { parseReceipt } from '../../modules/receipts/parseReceipt';
import type { ReceiptReading } from '../../modules/receipts/types';
import { deleteTemporaryFile } from '../../services/deleteTemporaryFile';
import type { Services } from '../../services/services';

type ReceiptServices = Pick<
  Services,
  'fileSystem' | 'imageResizer' | 'priceReader'
>;

/** Held in memory only, because a receipt's text can include a card number. */
export interface ReceiptScan {
  sections: RecognizedLine[][];
  reading: ReceiptReading;
}

interface SectionRequest {
  /** A temporary file, which the scan deletes. */
  photoPath: string;
  earlierSections: RecognizedLine[][];
  syntax: AmountSyntax;
}

/** Sixty rows in one photo are still about 30 pixels high. */
const FIRST_PASS = { maxEdge: 2560, detectionEdge: 1920, canEnlarge: false };
/** Engines miss other characters at another scale. */
const SECOND_PASS = { maxEdge: 2000, detectionEdge: 1440, canEnlarge: true };
const JPEG_QUALITY = 95;

async function runPass(
  { fileSystem, imageResizer, priceReader }: ReceiptServices,
  { photoPath, earlierSections, syntax }: SectionRequest,
  { detectionEdge, ...size }: typeof FIRST_PASS,
): Promise<ReceiptScan> {
  const image = await imageResizer.resizeImage(photoPath, {
    ...size,
    quality: JPEG_QUALITY,
  });
  try {
    const lines = await priceReader.readLines(image.path, { detectionEdge });
    const sections = [...earlierSections, lines];
    return { sections, reading: parseReceipt(sections, syntax) };
  } finally {
    await deleteTemporaryFile(fileSystem, image.path);
  }
}

/**
 * Adds a photo to the sections of a receipt and reads them all. The photo is
 * read a second time when the receipt has a total and does not balance. No file
 * remains, whatever the outcome.
 */
export async function scanReceiptSection(
  services: ReceiptServices,
  request: SectionRequest,
): Promise<ReceiptScan> {
  try {
    const firstScan = await runPass(services, request, FIRST_PASS);
    if (firstScan.reading.isBalanced || firstScan.reading.totalMinor === null) {
      return firstScan;
    }
    const secondScan = await runPass(services, request, SECOND_PASS).catch(
      () => firstScan,
    );
    return secondScan.reading.isBalanced ? secondScan : firstScan;
  } finally {
    await deleteTemporaryFile(services.fileSystem, request.photoPath);
  }
}
