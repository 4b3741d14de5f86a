import { sumValues } from '../../checkout/amounts';
import { getCenter } from '../../geometry/frames';
import type { Frame } from '../../geometry/types';
import type { Caption } from '../amounts/applyCaptions';
import {
  getBodyTextHeight,
  type TagLine,
  type TextRegion,
} from '../lines/normalizeLines';
import {
  canShareTag,
  getFramingWeight,
  getTextDistance,
  getWholeLine,
  isBefore,
} from '../lines/textLayout';
import { roundScore } from '../roundScore';
import { CYRILLIC_SYMBOLS } from '../tagCurrency';
import { findFoodInformation } from './findFoodInformation';
import type { PrintedSize } from './findSizes';
import { groupNameLines } from './groupNameLines';
import {
  cleanNameText,
  countLetters,
  isParagraph,
  isSplitSlogan,
  rateNameLine,
  type NameLine,
} from './nameLines';

interface NameSources {
  lines: TagLine[];
  /** Amounts and offer wording, which show how far the tag extends. */
  offerRegions: TextRegion[];
  captions: Caption[];
  sizes: PrintedSize[];
  price: TextRegion;
  /** `TagCurrency.symbol` */
  symbol: string;
  framingBox?: Frame;
}

/** Currencies of countries whose script the engines turn into Latin noise. */
const NON_LATIN_SYMBOLS = [
  ...CYRILLIC_SYMBOLS,
  ...['¥', '円', '元', '₩', '원', '฿', '₪', '֏', '₾'],
];
const TRAILING_PRICE = /\s\S*\d[.,]\d\d\b.*$/;
const ITEM_NUMBER = /\d{5}/;
const MIN_WORD_LENGTH = 3;

const MAX_NAME_LENGTH = 90;
/** Each further letter adds less evidence, and little beyond twice this count. */
const TYPICAL_LETTER_COUNT = 14;
/** As a share of the price's height. Smaller is small print; much larger is packaging. */
const TYPICAL_HEIGHTS = { min: 0.25, max: 0.9 };
/** As a multiple of the height of ordinary text. */
const HEADING_HEIGHT_RATIO = 1.5;
const WEIGHTS = {
  belowPrice: 0.8,
  withoutSize: 0.8,
  withoutItemNumber: 0.8,
  /** Illegible print usually yields one short run of letters. */
  singleWord: 0.8,
};
/** In heights of the price. A block this far away scores half. */
const HALF_SCORE_DISTANCE = 3.5;
const MAX_ITEM_NUMBER_DISTANCE = 2.5;
const MIN_SCORE = 0.22;

function isBelow(line: TagLine, price: TextRegion): boolean {
  return line.frame && price.frame
    ? line.frame.top > getCenter(price.frame).y
    : line.lineIndex > price.lineIndex;
}

/** The price and the `offerRegions` of its tag, all with the height of the price. */
function listAnchors({ offerRegions, price }: NameSources): TextRegion[] {
  return [
    price,
    ...offerRegions.filter(region => canShareTag(region, price)),
  ].map(anchor => ({ ...getWholeLine(anchor), height: price.height }));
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
  const wordCount = block
    .flatMap(({ printedText }) => printedText.split(/[ .,]/))
    .filter(word => word.length >= MIN_WORD_LENGTH).length;
  return (
    Math.sqrt(1 - Math.exp(-letterCount / TYPICAL_LETTER_COUNT)) *
    Math.min(1, height / TYPICAL_HEIGHTS.min, TYPICAL_HEIGHTS.max / height) *
    (1 / (1 + (distance / HALF_SCORE_DISTANCE) ** 2)) *
    Math.sqrt(getMean(line => getFramingWeight(line, framingBox))) *
    (block.every(line => isBelow(line, price)) ? WEIGHTS.belowPrice : 1) *
    (sizes.some(({ line }) => isNear(line, 1)) ? 1 : WEIGHTS.withoutSize) *
    (hasItemNumber ? 1 : WEIGHTS.withoutItemNumber) *
    (wordCount > 1 || letterCount > TYPICAL_LETTER_COUNT
      ? 1
      : WEIGHTS.singleWord)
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

/** On a pack's own label the name is above the food information, far from the price. */
function limitToHeading(sources: NameSources): NameSources {
  const { price, lines, framingBox } = sources;
  const information = findFoodInformation(price, lines, framingBox);
  if (!information) {
    return sources;
  }
  // Beside a price of this height, all but a heading is small print.
  const height =
    (getBodyTextHeight(lines) * HEADING_HEIGHT_RATIO) / TYPICAL_HEIGHTS.min;
  return {
    ...sources,
    lines: lines.filter(line => isBefore(line, information)),
    price: { ...information, height },
  };
}

/** The block of lines near the price that reads most like a product name, if any does. */
export function suggestName(
  tagSources: NameSources,
): { text: string; lines: TagLine[]; score: number } | null {
  const sources = limitToHeading(tagSources);
  const anchors = listAnchors(sources);
  const [best] = groupNameLines(listNameLines(anchors, sources))
    .filter(lines => lines.length === 1 || !isSplitSlogan(lines))
    .filter(lines => !isParagraph(lines))
    .map(lines => ({
      lines,
      score: roundScore(scoreBlock(lines, anchors, sources)),
    }))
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
