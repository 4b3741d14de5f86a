import { distance } from 'fastest-levenshtein';
import { groupBy, sortBy } from '../collections';
import type { Row } from './rows/types';
import { createTextKey } from './rows/words';

/** The upper section is kept before `endIndex`, and the lower one from `startIndex`. */
interface Seam {
  endIndex: number;
  startIndex: number;
  score: number;
}

/** More than one photo shows legibly. */
const MAX_OVERLAP_ROWS = 80;
const MAX_ERROR_RATE = 0.25;
const MIN_KEY_LENGTH = 4;
const MISMATCH_PENALTY = 0.3;
const MAX_JOINS = 12;

function describeRows(rows: Row[]) {
  return rows
    .map(({ text, amountMinor }, index) => ({
      index,
      amountMinor,
      key: createTextKey(text),
    }))
    .filter(({ key }) => key.length >= MIN_KEY_LENGTH);
}

function isSameText(first: string, second: string): boolean {
  const maxErrors = MAX_ERROR_RATE * Math.max(first.length, second.length);
  return (
    Math.abs(first.length - second.length) <= maxErrors &&
    distance(first, second) <= maxErrors
  );
}

/** Every shift at which the sections share rows, and the seam of no overlap. */
function listSeams(upper: Row[], lower: Row[]): Seam[] {
  const lowerRows = describeRows(lower).slice(0, MAX_OVERLAP_ROWS);
  const matches = describeRows(upper)
    .slice(-MAX_OVERLAP_ROWS)
    .flatMap(upperRow =>
      lowerRows
        .filter(
          ({ amountMinor, key }) =>
            amountMinor === upperRow.amountMinor &&
            isSameText(key, upperRow.key),
        )
        .map(({ index }) => ({ endIndex: upperRow.index, startIndex: index })),
    );
  const byShift = groupBy(matches, match => match.endIndex - match.startIndex);
  const seams = [...byShift].flatMap(([shift, group]) => {
    const overlapCount =
      Math.min(upper.length, lower.length + shift) - Math.max(0, shift);
    const score =
      group.length - MISMATCH_PENALTY * (overlapCount - group.length);
    // Rows at the edge of a photo are often cut, so the seam lies in the middle.
    const middleMatch = group[Math.floor(group.length / 2)];
    return middleMatch && score > 0 ? { ...middleMatch, score } : [];
  });
  return [...seams, { endIndex: upper.length, startIndex: 0, score: 0 }];
}

/**
 * The ways to join overlapping sections, the best match first. Repeated lines
 * match at several shifts, and only the balance can tell which one is right.
 */
export function joinSections(sections: Row[][]): Row[][] {
  let joins = [{ seams: [] as Seam[], score: 0 }];
  sections.slice(1).forEach((lower, index) => {
    const nextSeams = listSeams(sections[index] ?? [], lower);
    joins = sortBy(
      joins.flatMap(({ seams, score }) =>
        nextSeams.map(seam => ({
          seams: [...seams, seam],
          score: score + seam.score,
        })),
      ),
      join => -join.score,
    ).slice(0, MAX_JOINS);
  });
  return joins.map(({ seams }) =>
    seams.reduce((rows, { endIndex, startIndex }, index) => {
      const removedCount = (sections[index]?.length ?? 0) - endIndex;
      const lowerRows = sections[index + 1]?.slice(startIndex) ?? [];
      return [
        ...rows.slice(0, Math.max(0, rows.length - removedCount)),
        ...lowerRows,
      ];
    }, sections[0] ?? []),
  );
}
