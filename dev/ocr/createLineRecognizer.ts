import type { InferenceSession, Tensor } from 'onnxruntime-web';
import type { Image } from 'paddleocr';

export interface RecognizedCharacter {
  text: string;
  /** The character's centre along the line, from 0 to 1. */
  position: number;
  probability: number;
  /** The highest probability of a space since the previous character. */
  spaceProbability: number;
}

const INPUT_HEIGHT = 48;
/** The model reads a line worse without some empty input after it. */
const TRAILING_PADDING = 32;
/**
 * The model emits one character per 8 pixels and needs a blank between equal
 * ones, so a short line is widened to keep its narrow characters.
 */
const SHORT_LINE = { maxWidth: 176, stretch: 1.5 };
const MID_GRAY = 127.5;
const BLANK_CLASS = 0;

function getInputWidth(crop: Image): number {
  const width = (INPUT_HEIGHT * crop.width) / crop.height;
  const { maxWidth, stretch } = SHORT_LINE;
  return Math.ceil(Math.max(width, Math.min(width * stretch, maxWidth)));
}

function findMaxIndex(values: Float32Array): number {
  let maxIndex = 0;
  for (let index = 1; index < values.length; index++) {
    if (values[index]! > values[maxIndex]!) {
      maxIndex = index;
    }
  }
  return maxIndex;
}

/** Greedy CTC decoding. `contentRatio` is the share of the input that is not padding. */
function decodeCharacters(
  output: Tensor,
  alphabet: string[],
  contentRatio: number,
): RecognizedCharacter[] {
  const [, stepCount = 0, classCount = 0] = output.dims;
  const spaceClass = classCount - 1;
  const characters: RecognizedCharacter[] = [];
  let previousClass = BLANK_CLASS;
  let spaceProbability = 0;
  for (let step = 0; step < stepCount; step++) {
    const probabilities = (output.data as Float32Array).subarray(
      step * classCount,
      (step + 1) * classCount,
    );
    const bestClass = findMaxIndex(probabilities);
    spaceProbability = Math.max(spaceProbability, probabilities[spaceClass]!);
    if (![BLANK_CLASS, spaceClass, previousClass].includes(bestClass)) {
      characters.push({
        text: alphabet[bestClass - 1] ?? '',
        position: (step + 0.5) / stepCount / contentRatio,
        probability: probabilities[bestClass]!,
        spaceProbability,
      });
      spaceProbability = 0;
    }
    previousClass = bestClass;
  }
  return characters;
}

/**
 * Reads one cropped line at its own width. paddleocr's recognizer pads every
 * line to the widest one, and reports neither positions nor weak spaces.
 */
export function createLineRecognizer(
  ort: { Tensor: typeof Tensor },
  session: InferenceSession,
  dictionary: string,
) {
  const alphabet = dictionary.split(/\r?\n/);
  return async (crop: Image): Promise<RecognizedCharacter[]> => {
    const width = getInputWidth(crop);
    const input = crop
      .resize({ width, height: INPUT_HEIGHT, filter: 'triangle' })
      .padding({
        right: TRAILING_PADDING,
        color: Array(4).fill(MID_GRAY),
      });
    const values = input.tensor({
      mean_values: [MID_GRAY, MID_GRAY, MID_GRAY],
      norm_values: [1 / MID_GRAY, 1 / MID_GRAY, 1 / MID_GRAY],
      channel_order: 'bgr',
    });
    const [output] = Object.values(
      await session.run({
        x: new ort.Tensor('float32', values, [1, 3, input.height, input.width]),
      }),
    );
    return decodeCharacters(output!, alphabet, width / input.width);
  };
}
