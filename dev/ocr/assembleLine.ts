import { getBoundingFrame } from '../../src/modules/geometry/frames';
import type { Point } from '../../src/modules/geometry/types';
import type {
  RecognizedLine,
  RecognizedWord,
} from '../../src/modules/priceTags/types';
import type { RecognizedCharacter } from './createLineRecognizer';

/** Clockwise from the top left of the text. */
export type Quadrilateral = [Point, Point, Point, Point];

/** The model learnt mostly from Chinese, so a real space rarely wins its step. */
const MIN_SPACE_PROBABILITY = { besideLetter: 0.07, elsewhere: 0.3 };

function interpolatePoint(start: Point, end: Point, ratio: number): Point {
  return {
    x: start.x + (end.x - start.x) * ratio,
    y: start.y + (end.y - start.y) * ratio,
  };
}

function splitWords(characters: RecognizedCharacter[]) {
  const words: RecognizedCharacter[][] = [];
  for (const character of characters) {
    const word = words.at(-1);
    const hasLetter = /[a-z]/i.test(
      character.text + (word?.at(-1)?.text ?? ''),
    );
    const minProbability =
      MIN_SPACE_PROBABILITY[hasLetter ? 'besideLetter' : 'elsewhere'];
    if (word && character.spaceProbability < minProbability) {
      word.push(character);
    } else {
      words.push([character]);
    }
  }
  return words;
}

/** Gives a line the shape of a phone engine's: words with their own frames. */
export function assembleLine(
  cornerPoints: Quadrilateral,
  characters: RecognizedCharacter[],
): RecognizedLine {
  const [topLeft, topRight, bottomRight, bottomLeft] = cornerPoints;
  const halfPitch = 0.5 / characters.length;
  const elements = splitWords(characters).map(
    (word, index, words): RecognizedWord => {
      const start = index === 0 ? 0 : word[0]!.position - halfPitch;
      const end =
        index === words.length - 1 ? 1 : word.at(-1)!.position + halfPitch;
      const wordCorners = [
        interpolatePoint(topLeft, topRight, start),
        interpolatePoint(topLeft, topRight, end),
        interpolatePoint(bottomLeft, bottomRight, end),
        interpolatePoint(bottomLeft, bottomRight, start),
      ];
      return {
        text: word.map(({ text }) => text).join(''),
        frame: getBoundingFrame(wordCorners),
        cornerPoints: wordCorners,
      };
    },
  );
  const frame = getBoundingFrame(cornerPoints);
  return {
    text: elements.map(({ text }) => text).join(' '),
    height: frame.height,
    frame,
    cornerPoints,
    elements,
  };
}
