import { createLazyValue } from '../../createLazyValue';
import { getCenter, getDistance, getGaps } from '../../geometry/frames';
import { compilePhrases } from '../../vocabulary/phrases';
import type { Caption } from '../amounts/applyCaptions';
import type { TagLine, TextRegion } from '../lines/normalizeLines';
import { CYRILLIC_SYMBOLS } from '../tagCurrency';

/** Currencies of countries whose script the engines turn into Latin noise. */
const NON_LATIN_CURRENCIES = [
  ...CYRILLIC_SYMBOLS,
  ...['¥', '円', '元', '₩', '원', '฿', '₪', '֏', '₾'],
];

const getSloganPattern = createLazyValue(
  () => new RegExp(compilePhrases(['{slogan}'])),
);

const LETTER = /[A-Za-zÀ-ÖØ-öø-ɏͰ-ӿḀ-ỿ]/g;
/** Signs of text that an engine could not read, tested on the printed line. */
const NOISE_PATTERNS = [
  // A character that product names do not contain.
  /[^\w À-ɏͰ-ӿḀ-ỿ.,'’&%+/()*!-]/,
  // A change of case inside a word: "ToMAToES".
  /\b[A-Za-z]?[a-z][A-Z]{2}|[A-Z]{2}[a-z]+[A-Z]|[A-Z]{2}[a-z]{3}|[a-z][A-Z][a-z]?[A-Z]/,
  // A digit inside a word, or an item number.
  /(?:^|[A-Za-z])\d[A-Za-z]{3}|\d{5}/,
  // The cut-off end of a word, or a sentence.
  /^[a-z]+$|(?: [a-z]+){3} .* /,
  // Words that ran together, or an unpronounceable run.
  /[a-z\d]{22}|[bcdfgjklmnpqvwxz]{5}|([a-z])\1\1/i,
];
const PRONOUNCEABLE_WORD = /(?=[a-z]*[aeiouy])[a-z]{4}|[α-ωа-я]{4}/;
const TRAILING_PRICE = /\s\S*\d[.,]\d\d\b.*$/;
const MIN_LETTER_RATIO = 0.5;
const MAX_NAME_LENGTH = 60;

/** Multiples of the price's height. */
const MAX_DISTANCE = 3;
const MAX_SHORT_TEXT_DISTANCE = 1.5;
const MAX_HORIZONTAL_GAP = 1.5;
const MIN_HEIGHT = 0.12;
/** Most tags print the name above the price. */
const BELOW_PRICE_WEIGHT = 0.6;
/** Short text is a logo when far from the price, and a misread barcode when below it. */
const MAX_SHORT_TEXT_LENGTH = 9;
/** Length adds no evidence beyond that of a typical name. */
const TYPICAL_NAME_LENGTH = 25;
/** Lines of one name have similar heights and less than this share of a line between them. */
const MAX_LINE_GAP = 0.5;
const MAX_LINE_HEIGHT_RATIO = 1.6;

function isNameLine({ printedText, text }: TagLine): boolean {
  const letterCount = printedText.match(LETTER)?.length ?? 0;
  return (
    printedText.length <= MAX_NAME_LENGTH &&
    letterCount >= printedText.length * MIN_LETTER_RATIO &&
    PRONOUNCEABLE_WORD.test(text) &&
    !/[¤¢]|\d[.,]\d\d(?! ?(?:l|kg|oz))/.test(text) &&
    !NOISE_PATTERNS.some(pattern => pattern.test(printedText)) &&
    !getSloganPattern().test(text)
  );
}

/** Returns 0 for a line too far from `price`, or too small, to name it. */
function scoreLine(line: TagLine, price: TextRegion): number {
  const [distance, horizontalGap, isBelow] =
    line.frame && price.frame
      ? [
          getDistance(line.frame, price.frame) / price.height,
          getGaps(line.frame, price.frame).x / price.height,
          line.frame.top > getCenter(price.frame).y,
        ]
      : [0, 0, line.lineIndex > price.lineIndex];
  const isShort = line.text.length <= MAX_SHORT_TEXT_LENGTH;
  const isOnTag =
    distance <= (isShort ? MAX_SHORT_TEXT_DISTANCE : MAX_DISTANCE) &&
    horizontalGap <= MAX_HORIZONTAL_GAP &&
    line.height >= price.height * MIN_HEIGHT &&
    (!isBelow || !isShort);
  const size = Math.sqrt(
    line.height * Math.min(line.text.length, TYPICAL_NAME_LENGTH),
  );
  return isOnTag
    ? (size * (isBelow ? BELOW_PRICE_WEIGHT : 1)) / (1 + distance / 2)
    : 0;
}

function isContinuation(line: TagLine, other: TagLine): boolean {
  const minHeight = Math.min(line.height, other.height);
  const maxHeight = Math.max(line.height, other.height);
  const gaps = line.frame && other.frame && getGaps(line.frame, other.frame);
  return (
    maxHeight <= minHeight * MAX_LINE_HEIGHT_RATIO &&
    (gaps
      ? gaps.x < 0 && gaps.y < minHeight * MAX_LINE_GAP
      : Math.abs(line.lineIndex - other.lineIndex) === 1)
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

/**
 * Returns up to two lines near `price` as printed, or null when none reads like
 * a product name. `symbol` is the folded currency symbol.
 */
export function suggestName(
  lines: TagLine[],
  captions: Caption[],
  price: TextRegion,
  symbol: string,
) {
  const isLatinNoise = NON_LATIN_CURRENCIES.includes(symbol);
  const [best, ...others] = lines
    .filter(line => captions.every(caption => caption.line !== line))
    .map(line =>
      line.lineIndex === price.lineIndex ? removePrice(line) : line,
    )
    .filter(line => !isLatinNoise || /[а-я]/.test(line.text))
    .map(line => ({ line, score: scoreLine(line, price) }))
    .filter(({ line, score }) => score > 0 && isNameLine(line))
    .sort((first, second) => second.score - first.score)
    .map(({ line }) => line);
  if (!best) {
    return null;
  }
  const getTop = (line: TagLine) => line.frame?.top ?? line.lineIndex;
  const name = [best, ...others.filter(line => isContinuation(best, line))]
    .slice(0, 2)
    .sort((first, second) => getTop(first) - getTop(second))
    .map(line => line.printedText.replace(/^[*.,-]+/, ''))
    .join(' ');
  return {
    text: name.length <= MAX_NAME_LENGTH ? name : best.printedText,
    lines: [best],
    score: Math.min(1, name.length / TYPICAL_NAME_LENGTH),
  };
}
