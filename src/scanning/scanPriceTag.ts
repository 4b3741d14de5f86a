import {
  mapImageFrameToView,
  mapViewFrameToImage,
} from '../modules/geometry/coverMapping';
import type { Frame, Size } from '../modules/geometry/types';
import type { AmountSyntax } from '../modules/money/types';
import { EMPTY_READING } from '../modules/priceTags/tagPricing';
import type { PriceTagReading } from '../modules/priceTags/types';
import { deleteTemporaryFile } from '../services/deleteTemporaryFile';
import type { ImageFile } from '../services/images';
import {
  readPriceTag,
  SCAN_JPEG_QUALITY,
  type ScanServices,
} from './readPriceTag';

interface ScanRequest {
  /** Resolves to the path of a temporary file, which the scan deletes. */
  capturePhoto(): Promise<string>;
  viewSize: Size;
  /** In view coordinates. */
  framingBox: Frame;
  syntax: AmountSyntax;
  /** Abort when the image is no longer displayed; that deletes its file. */
  signal: AbortSignal;
  /** Receives the upright image before recognition starts. */
  onImageReady(imageUri: string): void;
}

const UPRIGHT_IMAGE = { maxEdge: 2048, quality: SCAN_JPEG_QUALITY };

async function captureUprightImage(
  { fileSystem, imageResizer }: ScanServices,
  request: ScanRequest,
): Promise<ImageFile> {
  const capturePath = await request.capturePhoto();
  try {
    return await imageResizer.resizeImage(capturePath, UPRIGHT_IMAGE);
  } finally {
    await deleteTemporaryFile(fileSystem, capturePath);
  }
}

/**
 * Captures and reads one tag. Candidate frames are in view coordinates. After
 * an abort no further engine pass starts and the result is to be ignored.
 */
export async function scanPriceTag(
  services: ScanServices,
  request: ScanRequest,
): Promise<PriceTagReading> {
  const { signal, syntax, viewSize } = request;
  const image = await captureUprightImage(services, request);
  const deleteImage = () =>
    deleteTemporaryFile(services.fileSystem, image.path);
  try {
    const imageUri = await services.fileSystem.getImageUri(image.path, 0);
    if (signal.aborted) {
      return EMPTY_READING;
    }
    request.onImageReady(imageUri);
    const reading = await readPriceTag(services, image, {
      signal,
      syntax,
      framingBox: mapViewFrameToImage(request.framingBox, image, viewSize),
    });
    return {
      ...reading,
      candidates: reading.candidates.map(({ frame, ...candidate }) => ({
        ...candidate,
        frame: frame && mapImageFrameToView(frame, image, viewSize),
      })),
    };
  } finally {
    // Registered last, so that the file outlives any engine pass that reads it.
    if (signal.aborted) {
      await deleteImage();
    } else {
      signal.addEventListener('abort', deleteImage);
    }
  }
}
