import {
  mapImageFrameToView,
  mapViewFrameToImage,
} from '../modules/geometry/coverMapping';
import type { Frame, Size } from '../modules/geometry/types';
import { createTextKey } from '../modules/liveReading/tagIdentity';
import type { FrameReading } from '../modules/liveReading/types';
import type { AmountSyntax } from '../modules/money/types';
import { parsePriceTag } from '../modules/priceTags/parsePriceTag';
import type { RecognizedLine } from '../modules/priceTags/types';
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

export type ScaledImage = SharedImage & Size;

const JPEG_QUALITY = 92;
/**
 * The framing box's long edge in pixels, for successive passes. An engine
 * repeats its mistakes at one scale, so only different scales confirm a price.
 */
const FRAMING_BOX_EDGES = [704, 544, 864, 448, 1024, 624];

function getLongEdge({ width, height }: Size): number {
  return Math.max(width, height);
}

/** Writes the upright copy of `frame` for the pass `passIndex`. The caller releases it. */
export async function scaleCameraFrame(
  { fileSystem, imageResizer }: ScanServices,
  { path, viewSize, framingBox }: CameraFrame,
  passIndex: number,
): Promise<ScaledImage> {
  const boxEdge = FRAMING_BOX_EDGES[passIndex % FRAMING_BOX_EDGES.length]!;
  const scale = boxEdge / getLongEdge(framingBox);
  const image = await imageResizer.resizeImage(path, {
    maxEdge: Math.round(getLongEdge(viewSize) * scale),
    quality: JPEG_QUALITY,
    canEnlarge: true,
  });
  return { ...image, ...createSharedImage(fileSystem, image.path) };
}

/** `framingBox` is in the coordinates of `lines`. */
export function parseFrame(
  lines: RecognizedLine[],
  syntax: AmountSyntax,
  framingBox: Frame | undefined,
): FrameReading {
  return {
    ...parsePriceTag(lines, { syntax, framingBox }),
    textKey: createTextKey(lines, framingBox),
  };
}

/** Runs one engine pass. Candidate frames are in view coordinates. */
export async function readFrame(
  { priceReader }: ScanServices,
  image: ScaledImage,
  { viewSize, framingBox }: CameraFrame,
  syntax: AmountSyntax,
): Promise<FrameReading> {
  const reading = parseFrame(
    await priceReader.readLines(image.path),
    syntax,
    mapViewFrameToImage(framingBox, image, viewSize),
  );
  return {
    ...reading,
    candidates: reading.candidates.map(({ frame, ...candidate }) => ({
      ...candidate,
      frame: frame && mapImageFrameToView(frame, image, viewSize),
    })),
  };
}
