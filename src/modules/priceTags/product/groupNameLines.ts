import { distance } from 'fastest-levenshtein';
import { getCenter, getGaps, mergeFrames } from '../../geometry/frames';
import { createShapeKey } from '../../products/nameMatching';
import type { TagLine } from '../lines/normalizeLines';
import type { NameLine } from './nameLines';

const MAX_NAME_LINE_COUNT = 3;
/** Multiples of a line's height, within which another line continues it. */
const MAX_LINE_GAP = 0.7;
const MAX_UNALIGNED_GAP = 0.15;
const MAX_MISALIGNMENT = 1.2;
const MAX_ROW_OFFSET = 0.4;
const MAX_HEIGHT_RATIO = 1.6;
/** A heading of one word needs the smaller line below it. */
const MAX_HEADING_RATIO = 2;
/** As a share of the narrower line. */
const MIN_UNALIGNED_OVERLAP = 0.4;
const MAX_PITCH_RATIO = 1.25;
const MAX_MISREAD_RATIO = 0.3;

function getRatio(first: number, second: number): number {
  return Math.max(first / second, second / first);
}

/** Compares the mean width of a character. False without frames. */
function hasEqualPitch(line: TagLine, next: TagLine): boolean {
  const getPitch = ({ frame, printedText }: TagLine) =>
    (frame?.width ?? NaN) / printedText.length;
  return getRatio(getPitch(line), getPitch(next)) <= MAX_PITCH_RATIO;
}

/** An engine's padding varies a line's height far more than its width. */
function hasSimilarPrint(line: TagLine, next: TagLine): boolean {
  const isHeading =
    line.height > next.height && !line.printedText.includes(' ');
  const maxRatio = isHeading ? MAX_HEADING_RATIO : MAX_HEIGHT_RATIO;
  return (
    getRatio(line.height, next.height) <= maxRatio || hasEqualPitch(line, next)
  );
}

/** The position of `next` relative to `line`, in line heights. Null for unlike print. */
function getOffsets(line: TagLine, next: TagLine) {
  const height = Math.min(line.height, next.height);
  if (!hasSimilarPrint(line, next)) {
    return null;
  }
  if (!line.frame || !next.frame) {
    const offsetY = next.lineIndex - line.lineIndex;
    return {
      offsetY,
      gapX: 0,
      gapY: offsetY - 1,
      misalignment: 0,
      overlapRatio: 1,
    };
  }
  const center = getCenter(line.frame);
  const nextCenter = getCenter(next.frame);
  const gaps = getGaps(line.frame, next.frame);
  return {
    offsetY: (nextCenter.y - center.y) / height,
    gapX: gaps.x / height,
    gapY: gaps.y / height,
    overlapRatio: -gaps.x / Math.min(line.frame.width, next.frame.width),
    misalignment:
      Math.min(
        Math.abs(line.frame.left - next.frame.left),
        Math.abs(center.x - nextCenter.x),
      ) / height,
  };
}

function continuesRow(line: TagLine, next: TagLine): boolean {
  const offsets = getOffsets(line, next);
  return (
    offsets !== null &&
    Math.abs(offsets.offsetY) < MAX_ROW_OFFSET &&
    Math.abs(offsets.gapX) < MAX_LINE_GAP
  );
}

function isUpperCase({ printedText }: TagLine): boolean {
  return !/[a-z]{3}/.test(printedText);
}

/** True when `next` is directly below `line`: aligned with it, or touching it in equal print. */
function continuesBlock(line: TagLine, next: TagLine): boolean {
  const offsets = getOffsets(line, next);
  if (!offsets) {
    return false;
  }
  return offsets.misalignment < MAX_MISALIGNMENT
    ? offsets.gapY < MAX_LINE_GAP
    : offsets.gapY < MAX_UNALIGNED_GAP &&
        offsets.overlapRatio > MIN_UNALIGNED_OVERLAP &&
        hasEqualPitch(line, next) &&
        isUpperCase(line) === isUpperCase(next);
}

function chainLines(
  lines: NameLine[],
  edge: 'left' | 'top',
  isContinuation: (line: TagLine, next: TagLine) => boolean,
): NameLine[][] {
  const getPosition = (line: TagLine) => line.frame?.[edge] ?? line.lineIndex;
  const chains: NameLine[][] = [];
  for (const line of [...lines].sort(
    (first, second) => getPosition(first) - getPosition(second),
  )) {
    const chain = chains.find(members =>
      members.slice(-1).every(last => isContinuation(last, line)),
    );
    if (chain) {
      chain.push(line);
    } else {
      chains.push([line]);
    }
  }
  return chains;
}

function joinRow(line: NameLine, next: NameLine): NameLine {
  return {
    ...line,
    printedText: `${line.printedText} ${next.printedText}`,
    text: `${line.text} ${next.text}`,
    frame: line.frame && next.frame && mergeFrames(line.frame, next.frame),
    rating: Math.min(line.rating, next.rating),
  };
}

/** A tag can print the brand on its own above or below a name that contains it. */
function removeRepeatedRows(block: NameLine[]): NameLine[] {
  const keys = block.map(({ printedText }) => createShapeKey(printedText));
  return block.filter((_, index) => {
    const key = keys[index] ?? '';
    return ![keys[index - 1], keys[index + 1]].some(
      (other = '') =>
        other.length > key.length &&
        (other.includes(key) ||
          distance(key, other.slice(0, key.length)) <=
            key.length * MAX_MISREAD_RATIO),
    );
  });
}

/** Joins the pieces of each row, and returns the first rows of each block of text. */
export function groupNameLines(lines: NameLine[]): NameLine[][] {
  const rows = chainLines(lines, 'left', continuesRow).map(row =>
    row.reduce(joinRow),
  );
  return chainLines(rows, 'top', continuesBlock).map(block =>
    removeRepeatedRows(block).slice(0, MAX_NAME_LINE_COUNT),
  );
}
