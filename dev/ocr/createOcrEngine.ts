import {
  DetectionService,
  Image,
  type OrtInferenceSession,
  type OrtModule,
} from 'paddleocr';
import type { Point, Size } from '../../src/modules/geometry/types';
import type { RecognizedLine } from '../../src/modules/priceTags/types';
import type { RecognitionOptions } from '../../src/services/priceReader';
import { assembleLine, type Quadrilateral } from './assembleLine';
import {
  createLineRecognizer,
  type RecognizedCharacter,
} from './createLineRecognizer';
import { cropLetterbox } from './cropLetterbox';

interface OcrEngineOptions {
  ort: Pick<typeof import('onnxruntime-web'), 'InferenceSession' | 'Tensor'>;
  detectionModel: ArrayBuffer;
  recognitionModel: ArrayBuffer;
  /** The recognition model's characters, one per line. */
  dictionary: string;
}

interface RgbaImage extends Size {
  data: Uint8Array | Uint8ClampedArray;
}

export interface OcrEngine {
  /** The lines from top to bottom. A word's frame is as tall as its line. */
  recognizeLines(
    image: RgbaImage,
    options?: RecognitionOptions,
  ): Promise<RecognizedLine[]>;
}

const DEFAULT_DETECTION_EDGE = 960;
const MIN_BOX_SCORE = 0.5;
/** PaddleOCR's own default for dropping a line. */
const MIN_MEAN_PROBABILITY = 0.5;
/** A box that is less tall than this multiple of its width holds one upright character. */
const MIN_VERTICAL_TEXT_RATIO = 3;
/** `cropRotated` turns a box on its side from 1.5 times as tall as wide. */
const ROTATED_WIDTH_RATIO = 1.35;

function getEdgeLength(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** The detector starts at the image's top left. Vertical text is read downwards. */
function orientCorners(cornerPoints: Quadrilateral): Quadrilateral {
  const [topLeft, topRight, bottomRight, bottomLeft] = cornerPoints;
  const aspectRatio =
    getEdgeLength(topLeft, bottomLeft) / getEdgeLength(topLeft, topRight);
  return aspectRatio < MIN_VERTICAL_TEXT_RATIO
    ? cornerPoints
    : [topRight, bottomRight, bottomLeft, topLeft];
}

function cropLine(image: Image, cornerPoints: Quadrilateral): Image {
  const crop = image.cropRotated(cornerPoints);
  const [topLeft, topRight] = cornerPoints;
  const isRotated =
    crop.width > getEdgeLength(topLeft, topRight) * ROTATED_WIDTH_RATIO;
  return isRotated ? crop.rotateClockwise() : crop;
}

function isLegible(characters: RecognizedCharacter[]): boolean {
  const total = characters.reduce(
    (sum, { probability }) => sum + probability,
    0,
  );
  return total > characters.length * MIN_MEAN_PROBABILITY;
}

/** Wraps PP-OCRv4. Uses no DOM or Node API, so it runs in a worker and in Node. */
export async function createOcrEngine({
  ort,
  detectionModel,
  recognitionModel,
  dictionary,
}: OcrEngineOptions): Promise<OcrEngine> {
  // paddleocr declares looser tensor signatures than onnxruntime's overloads.
  const detector = new DetectionService(
    ort as unknown as OrtModule,
    (await ort.InferenceSession.create(
      detectionModel,
    )) as unknown as OrtInferenceSession,
    { channelOrder: 'bgr', boxScoreThreshold: MIN_BOX_SCORE },
  );
  const recognizeCharacters = createLineRecognizer(
    ort,
    await ort.InferenceSession.create(recognitionModel),
    dictionary,
  );

  return {
    async recognizeLines({ data, width, height }, options) {
      const bytes = new Uint8Array(
        data.buffer,
        data.byteOffset,
        data.byteLength,
      );
      const { content, left, top } = cropLetterbox(
        new Image(width, height, 4, bytes),
      );
      const boxes = await detector.run(content, {
        maxSideLength: options?.detectionEdge ?? DEFAULT_DETECTION_EDGE,
      });
      const lines: RecognizedLine[] = [];
      for (const { points } of boxes.sort(
        (first, second) => first.y - second.y,
      )) {
        const contentPoints = orientCorners(points!);
        const cornerPoints = contentPoints.map(({ x, y }) => ({
          x: x + left,
          y: y + top,
        })) as Quadrilateral;
        const characters = await recognizeCharacters(
          cropLine(content, contentPoints),
        );
        if (isLegible(characters)) {
          lines.push(assembleLine(cornerPoints, characters));
        }
      }
      return lines;
    },
  };
}
