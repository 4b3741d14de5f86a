import { getCenter, getGaps, mergeFrames } from '../../geometry/frames';
import type { TagLine } from '../lines/normalizeLines';
import type { NameLine } from './nameLines';

const MAX_NAME_LINE_COUNT = 3;
/** Multiples of a line's height, within which another line continues it. */
const MAX_LINE_GAP = 0.7;
const MAX_MISALIGNMENT = 1.2;
const MAX_ROW_OFFSET = 0.4;
const MAX_HEIGHT_RATIO = 1.6;

/** The position of `next` relative to `line`, in line heights. Null for unlike print. */
function getOffsets(line: TagLine, next: TagLine) {
  const height = Math.min(line.height, next.height);
  if (Math.max(line.height, next.height) > height * MAX_HEIGHT_RATIO) {
    return null;
  }
  if (!line.frame || !next.frame) {
    const offsetY = next.lineIndex - line.lineIndex;
    return { offsetY, gapX: 0, gapY: offsetY - 1, misalignment: 0 };
  }
  const center = getCenter(line.frame);
  const nextCenter = getCenter(next.frame);
  const gaps = getGaps(line.frame, next.frame);
  return {
    offsetY: (nextCenter.y - center.y) / height,
    gapX: gaps.x / height,
    gapY: gaps.y / height,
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

/** True when `next` is directly below `line`, and aligned left or centred with it. */
function continuesBlock(line: TagLine, next: TagLine): boolean {
  const offsets = getOffsets(line, next);
  return (
    offsets !== null &&
    offsets.gapY < MAX_LINE_GAP &&
    offsets.misalignment < MAX_MISALIGNMENT
  );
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
    frame: line.frame && next.frame && mergeFrames(line.frame, next.frame),
    rating: Math.min(line.rating, next.rating),
  };
}

/** Joins the pieces of each row, and returns the first rows of each block of text. */
export function groupNameLines(lines: NameLine[]): NameLine[][] {
  const rows = chainLines(lines, 'left', continuesRow).map(row =>
    row.reduce(joinRow),
  );
  return chainLines(rows, 'top', continuesBlock).map(block =>
    block.slice(0, MAX_NAME_LINE_COUNT),
  );
}
