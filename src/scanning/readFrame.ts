import {
  mapImageFrameToView,
  mapViewFrameToImage,
} from '../modules/geometry/coverMapping';
import { getLongEdge } from '../modules/geometry/frames';
import type { Frame, Size } from '../modules/geometry/types';
import { createTextKey } from '../modules/liveReading/tagIdentity';
import type { FrameReading } from '../modules/liveReading/types';
import type { AmountSyntax } from '../modules/money/types';
import { parsePriceTag } from '../modules/priceTags/parsePriceTag';
import { mapCandidateFrames } from '../modules/priceTags/tagPricing';
import type { RecognizedLine } from '../modules/priceTags/types';
import type { RecognitionOptions } from '../services/priceReader';
import type { Services } from '../services/services';
import { createSharedImage, type SharedImage } from './sharedImage';

export type ScanServices = Pick<
  Services,
  'fileSystem' | 'imageResizer' | 'priceReader'
>;

/** A temporary image file, and the view that displayed it with `cover`. */
export interface CameraFrame {
  path: string;
  viewSize: Size;
  /** In view coordinates. */
  framingBox: Frame;
}

export type ScaledImage = SharedImage & Size & RecognitionOptions;

const JPEG_QUALITY = 92;
/**
 * Successive passes, by the framing box's long edge in pixels. An engine repeats
 * its mistakes at one scale, so only different scales confirm a price. The first
 * two are the cheapest, since they settle most tags.
 */
const PASSES = [
  { boxEdge: 704, detectionRatio: 0.7, canEnlarge: false },
  { boxEdge: 480, detectionRatio: 0.7, canEnlarge: true },
  { boxEdge: 544, detectionRatio: 1, canEnlarge: true },
  { boxEdge: 864, detectionRatio: 1, canEnlarge: true },
  { boxEdge: 640, detectionRatio: 1, canEnlarge: true },
  { boxEdge: 1024, detectionRatio: 1, canEnlarge: true },
] as const;
const MAX_DETECTION_EDGE = 960;

/** Writes the upright copy of `frame` for the pass `passIndex`. The caller releases it. */
export async function scaleCameraFrame(
  { fileSystem, imageResizer }: ScanServices,
  { path, viewSize, framingBox }: CameraFrame,
  passIndex: number,
): Promise<ScaledImage> {
  const { boxEdge, detectionRatio, canEnlarge } =
    PASSES[passIndex % PASSES.length] ?? PASSES[0];
  const scale = boxEdge / getLongEdge(framingBox);
  const maxEdge = Math.round(getLongEdge(viewSize) * scale);
  const image = await imageResizer.resizeImage(path, {
    maxEdge,
    quality: JPEG_QUALITY,
    canEnlarge,
  });
  return {
    ...image,
    ...createSharedImage(fileSystem, image.path),
    detectionEdge: Math.min(
      MAX_DETECTION_EDGE,
      Math.round(maxEdge * detectionRatio),
    ),
  };
}

/** `framingBox` is in the coordinates of `lines`. */
export function parseFrame(
  lines: RecognizedLine[],
  syntax: AmountSyntax,
  framingBox: Frame | undefined,
): FrameReading {
  const reading = parsePriceTag(lines, { syntax, framingBox });
  const textKey = createTextKey(lines, framingBox, reading.suggestedName);
  return { ...reading, textKey };
}

/** Runs one engine pass. Candidate frames are in view coordinates. */
export async function readFrame(
  { priceReader }: ScanServices,
  image: ScaledImage,
  { viewSize, framingBox }: CameraFrame,
  syntax: AmountSyntax,
): Promise<FrameReading> {
  const reading = parseFrame(
    await priceReader.readLines(image.path, {
      detectionEdge: image.detectionEdge,
    }),
    syntax,
    mapViewFrameToImage(framingBox, image, viewSize),
  );
  return mapCandidateFrames(reading, frame =>
    mapImageFrameToView(frame, image, viewSize),
  );
}
