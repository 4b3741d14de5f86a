import { createRandom } from '../../../../dev/sampleData/random';
import type { RecognizedLine } from '../../../../src/modules/priceTags/types';

export interface PhotoOptions {
  seed?: number;
  skewDegrees?: number;
  /** How far the right edge bends, in rows. */
  curlRows?: number;
  /** Drops spaces, swaps decimal marks and confuses O with 0. */
  hasNoise?: boolean;
  hasCornerPoints?: boolean;
}

const CHARACTER_WIDTH = 14;
const ROW_PITCH = 30;
const TEXT_HEIGHT = 27;
const PAPER_WIDTH = 50 * CHARACTER_WIDTH;

/** Simulates an engine's output for monospaced `rows`: one line per run of text, in any order. */
export function photographRows(
  rows: string[],
  {
    seed = 1,
    skewDegrees = 0,
    curlRows = 0,
    hasNoise = false,
    hasCornerPoints = true,
  }: PhotoOptions = {},
): RecognizedLine[] {
  const random = createRandom(seed);
  const angle = (skewDegrees * Math.PI) / 180;

  function projectPoint(x: number, flatY: number) {
    const bend = curlRows * ROW_PITCH * (x / PAPER_WIDTH) ** 2;
    const y = flatY + bend * Math.cos(flatY / 500) + random.getInteger(-1, 1);
    return {
      x: Math.round(x * Math.cos(angle) - y * Math.sin(angle)),
      y: Math.round(x * Math.sin(angle) + y * Math.cos(angle)),
    };
  }

  function addNoise(text: string) {
    const replaceSometimes =
      (probability: number, replacement: string) => (match: string) =>
        random.getBoolean(probability) ? replacement : match;
    return text
      .replace(/(?<=[A-Za-z]) (?=[A-Za-z])/g, replaceSometimes(0.4, ''))
      .replace(/(?<=\d) (?=[A-Z]$)/g, replaceSometimes(0.5, ''))
      .replace(/(?<=\d),(?=\d\d\b)/g, replaceSometimes(0.2, '.'))
      .replace(/(?<=\d),(?=\d\d\b)/g, replaceSometimes(0.2, ', '))
      .replace(/(?<=[A-Z])O(?=[A-Z])/g, replaceSometimes(0.15, '0'));
  }

  const lines = rows.flatMap((row, rowIndex) =>
    Array.from(row.matchAll(/\S+(?: \S+)*/g), ({ 0: text, index = 0 }) => {
      const [startX, topY] = [index * CHARACTER_WIDTH, rowIndex * ROW_PITCH];
      const endX = startX + text.length * CHARACTER_WIDTH;
      const cornerPoints = [
        projectPoint(startX, topY),
        projectPoint(endX, topY),
        projectPoint(endX, topY + TEXT_HEIGHT),
        projectPoint(startX, topY + TEXT_HEIGHT),
      ];
      const left = Math.min(...cornerPoints.map(({ x }) => x));
      const top = Math.min(...cornerPoints.map(({ y }) => y));
      const width = Math.max(...cornerPoints.map(({ x }) => x)) - left;
      const height = Math.max(...cornerPoints.map(({ y }) => y)) - top;
      return {
        text: hasNoise ? addNoise(text) : text,
        height,
        frame: { left, top, width, height },
        ...(hasCornerPoints && { cornerPoints }),
      };
    }),
  );
  // ML Kit returns block by block, so the column of amounts follows all names.
  const isAmount = (line: RecognizedLine) => /\d[.,]\d\d/.test(line.text);
  return [...lines.filter(line => !isAmount(line)), ...lines.filter(isAmount)];
}
