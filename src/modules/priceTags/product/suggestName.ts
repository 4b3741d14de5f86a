import { sumValues } from '../../checkout/amounts';
import { getCenter, getGaps } from '../../geometry/frames';
import type { Frame } from '../../geometry/types';
import { isExplicitAmount, type Amount } from '../amounts/amount';
import type { Caption } from '../amounts/applyCaptions';
import type { TagLine, TextRegion } from '../lines/normalizeLines';
import {
  canShareTag,
  getFramingWeight,
  getTextDistance,
  getWholeLine,
} from '../lines/textLayout';
import { CYRILLIC_SYMBOLS } from '../tagCurrency';
import type { PrintedSize } from './findSizes';
import { cleanNameText, countLetters, rateNameLine } from './nameLines';

interface NameSources {
  lines: TagLine[];
  amounts: Amount[];
  captions: Caption[];
  sizes: PrintedSize[];
  price: TextRegion;
  /** `TagCurrency.symbol` */
  symbol: string;
  framingBox?: Frame;
}

interface NameLine extends TagLine {
  rating: number;
}

/** Currencies of countries whose script the engines turn into Latin noise. */
const NON_LATIN_SYMBOLS = [
  ...CYRILLIC_SYMBOLS,
  ...['¥', '円', '元', '₩', '원', '฿', '₪', '֏', '₾'],
];
const TRAILING_PRICE = /\s\S*\d[.,]\d\d\b.*$/;
const ITEM_NUMBER = /\d{5}/;

const MAX_NAME_LINE_COUNT = 3;
const MAX_NAME_LENGTH = 90;
/** Length adds no evidence beyond that of a typical name. */
const TYPICAL_LETTER_COUNT = 20;
/** As a share of the price's height. Smaller is small print; much larger is packaging. */
const TYPICAL_HEIGHTS = { min: 0.3, max: 0.9 };
const WEIGHTS = { belowPrice: 0.8, withoutSize: 0.8, withoutItemNumber: 0.8 };
const MAX_ITEM_NUMBER_DISTANCE = 2.5;
const MIN_SCORE = 0.25;

/** Multiples of a line's height, within which the next line continues its name. */
const MAX_LINE_GAP = 0.7;
const MAX_MISALIGNMENT = 1.2;
const MAX_HEIGHT_RATIO = 1.6;

/** True when `next` starts directly below `line`, aligned left or centred, in like print. */
function isContinuation(line: TagLine, next: TagLine): boolean {
  const height = Math.min(line.height, next.height);
  if (Math.max(line.height, next.height) > height * MAX_HEIGHT_RATIO) {
    return false;
  }
  if (!line.frame || !next.frame) {
    return next.lineIndex === line.lineIndex + 1;
  }
  const center = getCenter(line.frame);
  const nextCenter = getCenter(next.frame);
  const misalignment = Math.min(
    Math.abs(line.frame.left - next.frame.left),
    Math.abs(center.x - nextCenter.x),
  );
  return (
    nextCenter.y > center.y + height / 4 &&
    getGaps(line.frame, next.frame).y < height * MAX_LINE_GAP &&
    misalignment < height * MAX_MISALIGNMENT
  );
}

function groupIntoBlocks(lines: NameLine[]): NameLine[][] {
  const getTop = (line: TagLine) => line.frame?.top ?? line.lineIndex;
  const blocks: NameLine[][] = [];
  for (const line of [...lines].sort((a, b) => getTop(a) - getTop(b))) {
    const block = blocks.find(blockLines =>
      blockLines.slice(-1).every(last => isContinuation(last, line)),
    );
    if (block) {
      block.push(line);
    } else {
      blocks.push([line]);
    }
  }
  return blocks.map(block => block.slice(0, MAX_NAME_LINE_COUNT));
}

function isBelow(line: TagLine, price: TextRegion): boolean {
  return line.frame && price.frame
    ? line.frame.top > getCenter(price.frame).y
    : line.lineIndex > price.lineIndex;
}

/** The price and the amounts around it, which together show where the tag is. */
function listAnchors({ amounts, price }: NameSources): TextRegion[] {
  const tokens = amounts.filter(isExplicitAmount).map(({ token }) => token);
  return [price, ...tokens.filter(token => canShareTag(token, price))].map(
    anchor => ({ ...getWholeLine(anchor), height: price.height }),
  );
}

/** From 0 to 1. A size or an item number beside a text shows that it is on the tag. */
function scoreBlock(
  block: NameLine[],
  anchors: TextRegion[],
  { lines, sizes, price, framingBox }: NameSources,
): number {
  const getMean = (getValue: (line: NameLine) => number) =>
    sumValues(block.map(getValue)) / block.length;
  const isNear = (other: TagLine, maxDistance: number) =>
    block.some(line => getTextDistance(line, other) <= maxDistance);

  const letterCount = sumValues(
    block.map(line => countLetters(line.printedText) * line.rating ** 2),
  );
  const height = getMean(line => line.height) / price.height;
  const distances = anchors.map(anchor =>
    anchor.frame
      ? Math.min(...block.map(line => getTextDistance(anchor, line)))
      : 0,
  );
  const distance = ((distances[0] ?? 0) + Math.min(...distances)) / 2;
  const hasItemNumber = lines.some(
    line =>
      ITEM_NUMBER.test(line.text) && isNear(line, MAX_ITEM_NUMBER_DISTANCE),
  );
  return (
    Math.sqrt(Math.min(1, letterCount / TYPICAL_LETTER_COUNT)) *
    Math.min(1, height / TYPICAL_HEIGHTS.min, TYPICAL_HEIGHTS.max / height) *
    (1 / (1 + (distance / 2.5) ** 2)) *
    Math.sqrt(getMean(line => getFramingWeight(line, framingBox))) *
    (block.every(line => isBelow(line, price)) ? WEIGHTS.belowPrice : 1) *
    (sizes.some(({ line }) => isNear(line, 1)) ? 1 : WEIGHTS.withoutSize) *
    (hasItemNumber ? 1 : WEIGHTS.withoutItemNumber)
  );
}

/** "Bananas $0.59/lb" gives "Bananas". */
function removePrice(line: TagLine): TagLine {
  return {
    ...line,
    printedText: line.printedText.replace(TRAILING_PRICE, ''),
    text: line.text.replace(TRAILING_PRICE, ''),
  };
}

function listNameLines(
  anchors: TextRegion[],
  { lines, captions, price, symbol }: NameSources,
) {
  const isLatinNoise = NON_LATIN_SYMBOLS.includes(symbol);
  // "Cola regular" is a name that only ends like a caption.
  const captionLines = captions
    .filter(
      ({ line, context }) =>
        context.side === 'nearby' ||
        context.phrase.length * 2 > line.text.length,
    )
    .map(({ line }) => line);
  return lines
    .filter(
      line =>
        (!isLatinNoise || /[а-я]/.test(line.text)) &&
        anchors.some(anchor => canShareTag(line, anchor)) &&
        !captionLines.includes(line),
    )
    .map(line =>
      line.lineIndex === price.lineIndex ? removePrice(line) : line,
    )
    .map(line => ({ ...line, rating: rateNameLine(line) }))
    .filter(({ rating }) => rating > 0);
}

/** The block of lines near the price that reads most like a product name, if any does. */
export function suggestName(
  sources: NameSources,
): { text: string; lines: TagLine[]; score: number } | null {
  const anchors = listAnchors(sources);
  const [best] = groupIntoBlocks(listNameLines(anchors, sources))
    .map(lines => ({ lines, score: scoreBlock(lines, anchors, sources) }))
    .filter(({ score }) => score >= MIN_SCORE)
    .sort((first, second) => second.score - first.score);
  if (!best) {
    return null;
  }
  const text = best.lines
    .map(({ printedText }) => cleanNameText(printedText))
    .join(' ');
  return { ...best, text: text.slice(0, MAX_NAME_LENGTH).trim() };
}
