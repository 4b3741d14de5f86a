import TextRecognition, {
  TextRecognitionScript,
  type TextLine,
} from '@react-native-ml-kit/text-recognition';
import type { RecognizedLine } from '../../modules/priceTags/types';
import type { SystemPreferences } from '../device';
import type { PriceReader } from '../priceReader';
import { convertPathToUri } from './fileUri';

/** Each of these ML Kit models reads Latin text as well. Vision detects the script. */
const SCRIPT_BY_REGION: Record<string, TextRecognitionScript> = {
  CN: TextRecognitionScript.CHINESE,
  HK: TextRecognitionScript.CHINESE,
  MO: TextRecognitionScript.CHINESE,
  TW: TextRecognitionScript.CHINESE,
  JP: TextRecognitionScript.JAPANESE,
  KR: TextRecognitionScript.KOREAN,
  NP: TextRecognitionScript.DEVANAGARI,
};

function convertLine(line: TextLine): RecognizedLine {
  return {
    text: line.text,
    height: line.frame?.height ?? 0,
    frame: line.frame,
    cornerPoints: line.cornerPoints,
    elements: line.elements,
  };
}

/**
 * The native module behind `TextRecognition` is ML Kit on Android and
 * ios/VisionTextRecognition on iOS.
 */
export function createNativePriceReader(
  systemPreferences: SystemPreferences,
): PriceReader {
  return {
    async readLines(imagePath) {
      const { region } = systemPreferences.getLocale();
      const { blocks } = await TextRecognition.recognize(
        convertPathToUri(imagePath),
        SCRIPT_BY_REGION[region] ?? TextRecognitionScript.LATIN,
      );
      return blocks.flatMap(block => block.lines.map(convertLine));
    },
  };
}
