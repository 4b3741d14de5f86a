import { sortBy } from '../../collections';
import { canShareRow, getRowY } from './fragments';
import type { Fragment, FragmentRow } from './types';

const MAX_FRAGMENTS_PER_ROW = 8;
/** In text heights. */
const MAX_ROW_OFFSET = 0.5;

/** Rows from top to bottom, each from left to right. */
export function sortRows(rows: FragmentRow[]): FragmentRow[] {
  return sortBy(rows, getRowY).map(row => sortBy(row, ({ left }) => left));
}

/** Joins fragments at the same height, the best aligned first. */
export function groupRows(fragments: Fragment[]): FragmentRow[] {
  const sortedFragments = sortBy(fragments, fragment => fragment.y);
  const pairs = sortedFragments.flatMap((first, index) =>
    sortedFragments
      .slice(index + 1, index + MAX_FRAGMENTS_PER_ROW)
      .map(second => ({
        first,
        second,
        offset: second.y - first.y,
        maxOffset: MAX_ROW_OFFSET * Math.min(first.height, second.height),
      }))
      .filter(pair => pair.offset < pair.maxOffset),
  );
  const rows = new Map(fragments.map(fragment => [fragment, [fragment]]));
  for (const pair of sortBy(pairs, ({ offset }) => offset)) {
    const firstRow = rows.get(pair.first) ?? [];
    const secondRow = rows.get(pair.second) ?? [];
    if (
      firstRow !== secondRow &&
      Math.abs(getRowY(firstRow) - getRowY(secondRow)) < pair.maxOffset &&
      canShareRow(firstRow, secondRow)
    ) {
      const row = [...firstRow, ...secondRow];
      row.forEach(fragment => rows.set(fragment, row));
    }
  }
  return sortRows([...new Set(rows.values())]);
}
