import { PaddleOcrService, type OrtModule } from 'paddleocr';
import type { Size } from '../../src/modules/geometry/types';
import type { RecognizedLine } from '../../src/modules/priceTags/types';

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
  /** Line frames only; PP-OCR has no word frames. */
  recognizeLines(image: RgbaImage): Promise<RecognizedLine[]>;
}

const DETECTION_MAX_EDGE = 960;

/** Wraps PP-OCRv4. Uses no DOM or Node API, so it runs in a worker and in Node. */
export async function createOcrEngine({
  ort,
  detectionModel,
  recognitionModel,
  dictionary,
}: OcrEngineOptions): Promise<OcrEngine> {
  const service = await PaddleOcrService.createInstance({
    // paddleocr declares looser tensor signatures than onnxruntime's overloads.
    ort: ort as unknown as OrtModule,
    detection: {
      modelBuffer: detectionModel,
      channelOrder: 'bgr',
      maxSideLength: DETECTION_MAX_EDGE,
    },
    recognition: {
      modelBuffer: recognitionModel,
      channelOrder: 'bgr',
      // The model's last class is the space, which the dictionary file omits.
      charactersDictionary: [...dictionary.split(/\r?\n/), ' '],
    },
  });

  return {
    async recognizeLines({ data, width, height }) {
      const results = await service.recognize({
        data: new Uint8Array(data.buffer, data.byteOffset, data.byteLength),
        width,
        height,
      });
      return results
        .filter(({ text }) => text.trim() !== '')
        .map(({ text, box }) => ({
          text,
          height: box.height,
          frame: {
            left: box.x,
            top: box.y,
            width: box.width,
            height: box.height,
          },
        }));
    },
  };
}
