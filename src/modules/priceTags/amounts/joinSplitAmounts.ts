import { sortBy } from '../../collections';
import {
  getCenter,
  getDistance,
  getGaps,
  getRight,
  mergeFrames,
} from '../../geometry/frames';
import type { TagLine } from '../lines/normalizeLines';
import { getTextDistance, isInSameRow } from '../lines/textLayout';
import type { TagCurrency } from '../tagCurrency';
import { getDigits, type Token } from './extractTokens';

/** The last group is a raised digit that the engine also read with the integer. */
const INTEGER_PART = /^(\d{1,5}|\d{1,3}[.,']\d{3})([.,]\d)?$/;
/** Raised cents, or raised thousands in a currency without cents. */
const RAISED_PARTS = { 2: /^[.,]?\d\d$/, 0: /^[.,]?\d{3}$/, 3: /^[.,]?\d{3}$/ };
/** The rest of a percentage, a measure or a date. */
const NON_PRICE_SUFFIX = /^ ?(?:%|[gx]\b|[cm]l|oz|ct|\/?\d+(?:$|\/))/;

/** Multiples of the integer's height. */
const MIN_RAISED_HEIGHT = 0.22;
const MAX_RAISED_HEIGHT = 1.25;
/** A marked number as tall as the integer is an amount itself: "2", "$10". */
const MAX_MARKED_RAISED_HEIGHT = 0.85;
const MAX_GAP = 0.75;
/** Further apart, a number of nearly equal height is a second price. */
const MAX_SMALL_CENTS_HEIGHT = 0.7;
const MAX_TALL_CENTS_GAP = 0.35;
/** The share of a digit's width that padding around adjacent frames can cover. */
const MAX_PADDING_OVERLAP = 0.55;

function isRaisedPartOf(integer: Token, raised: Token): boolean {
  const heightRatio = raised.height / integer.height;
  const maxRatio =
    raised.marker === 'currency' && /^\d/.test(raised.text)
      ? MAX_MARKED_RAISED_HEIGHT
      : MAX_RAISED_HEIGHT;
  if (heightRatio < MIN_RAISED_HEIGHT || heightRatio > maxRatio) {
    return false;
  }
  if (!integer.frame || !raised.frame) {
    return raised.lineIndex === integer.lineIndex + 1;
  }
  const maxGap =
    heightRatio > MAX_SMALL_CENTS_HEIGHT ? MAX_TALL_CENTS_GAP : MAX_GAP;
  return (
    raised.frame.left > getCenter(integer.frame).x &&
    getGaps(integer.frame, raised.frame).x <= integer.height * maxGap &&
    isInSameRow(raised, integer)
  );
}

/** Removes the digits that an engine read twice where the two frames overlap. */
function removeRepeatedDigits(integer: Token, raised: Token): string {
  const [, integerText = '', fraction] = INTEGER_PART.exec(integer.text) ?? [];
  const digits = getDigits(integerText);
  if (fraction || !integer.frame || !raised.frame) {
    return digits;
  }
  const characterCount = digits.length + (integer.marker ? 1 : 0);
  const overlap = getRight(integer.frame) - raised.frame.left;
  if (
    overlap < (integer.frame.width / characterCount) * MAX_PADDING_OVERLAP ||
    !raised.text.includes(digits.slice(-1))
  ) {
    return digits;
  }
  const repeatedCount = digits.slice(1).endsWith(raised.text)
    ? raised.text.length
    : 1;
  return digits.slice(0, -repeatedCount) || digits;
}

function joinTokens(integer: Token, raised: Token): Token {
  const raisedDigits = getDigits(raised.text);
  const hasMark = /^[.,]/.test(raised.text) || /^[.,]/.test(integer.after);
  const mark = hasMark || raisedDigits.length === 3 ? '.' : ':';
  return {
    ...integer,
    text: `${removeRepeatedDigits(integer, raised)}${mark}${raisedDigits}`,
    marker: integer.marker || raised.marker ? 'currency' : null,
    after: raised.after,
    lineFrame: null,
    frame:
      integer.frame && raised.frame && mergeFrames(integer.frame, raised.frame),
  };
}

/** Applies a "¤", "¢" or "%" that the engine returned as a line of its own. */
function attachSign(token: Token, signLines: TagLine[]): Token {
  if (token.marker || /[a-z\d]/.test(token.before + token.after)) {
    return token;
  }
  const sign = signLines.find(({ frame, height, lineIndex }) =>
    frame && token.frame
      ? height <= token.height * MAX_RAISED_HEIGHT &&
        getGaps(frame, token.frame).y < 0 &&
        getDistance(frame, token.frame) <= token.height * MAX_GAP
      : Math.abs(lineIndex - token.lineIndex) === 1,
  )?.text;
  if (sign === '¤') {
    return { ...token, marker: 'currency' };
  }
  if (!sign || !/^\d\d?$/.test(token.text)) {
    return token;
  }
  return sign === '¢'
    ? { ...token, marker: 'subunit' }
    : { ...token, after: sign };
}

/** Reassembles amounts that an engine split into lines because their parts differ in size. */
export function joinSplitAmounts(
  tokens: Token[],
  lines: TagLine[],
  { decimalCount }: TagCurrency,
): Token[] {
  const integers = tokens.filter(
    ({ text, after }) => INTEGER_PART.test(text) && !/[a-z\d%/]/.test(after),
  );
  const raisedParts = tokens.filter(
    ({ text, before, after }) =>
      RAISED_PARTS[decimalCount].test(text) &&
      !/[a-z\d-]/.test(before) &&
      !NON_PRICE_SUFFIX.test(after),
  );

  // Nearest first: the "38" between "48" and a raised "49" is an integer itself.
  const pairs = sortBy(
    integers.flatMap(integer =>
      raisedParts
        .filter(raised => isRaisedPartOf(integer, raised))
        .map(raised => ({ integer, raised })),
    ),
    ({ integer, raised }) => getTextDistance(integer, raised),
  );
  const replacements = new Map<Token, Token[]>();
  for (const { integer, raised } of pairs) {
    if (!replacements.has(integer) && !replacements.has(raised)) {
      replacements.set(integer, [joinTokens(integer, raised)]).set(raised, []);
    }
  }

  const signLines = lines.filter(({ text }) => /^[¤¢%]$/.test(text));
  return tokens
    .flatMap(token => replacements.get(token) ?? token)
    .map(token => attachSign(token, signLines));
}
