import type { AmountSyntax } from '../../money/types';
import { findMedian, sliceAround, sortBy } from '../../collections';
import { getWidth } from '../layout/fragments';
import type { FragmentRow } from '../layout/types';
import { readAmounts } from './readAmounts';
import type { RoleMatch, Row } from './types';

interface RowContext {
  syntax: AmountSyntax;
  matchRole(label: string): RoleMatch;
}

const COLUMN_RADIUS = 4;
/** In characters. */
const COLUMN_TOLERANCE = 5.5;
/** Two labelled amounts in one row: "TAX .93 BAL 45.44". */
const LABELLED_PAIR = /^(\D{3,}\d*[.,]\d\d) ?([A-Za-z]\D{2,}[\d.,]+\D*)$/;

/** The x coordinate of character `index` of the fragments, joined by spaces. */
function locateCharacter(fragments: FragmentRow, index: number): number {
  let remainingLength = index;
  for (const fragment of fragments) {
    if (remainingLength <= fragment.text.length) {
      const share = remainingLength / fragment.text.length;
      return fragment.left + share * getWidth(fragment);
    }
    remainingLength -= fragment.text.length + 1;
  }
  return Infinity;
}

function splitLabelledPair(text: string, { matchRole }: RowContext): string[] {
  const parts = LABELLED_PAIR.exec(text)?.slice(1) ?? [];
  return parts.length > 0 && parts.every(part => matchRole(part).isRoleCertain)
    ? parts
    : [text];
}

/** Reads each row's amounts and role, and whether its amount is in the column. */
export function readRows(
  fragmentRows: FragmentRow[],
  context: RowContext,
): Row[] {
  const characterWidth = findMedian(
    fragmentRows
      .flat()
      .map(fragment => getWidth(fragment) / fragment.text.length),
  );
  const entries = fragmentRows.flatMap(fragments => {
    const rowText = fragments.map(fragment => fragment.text).join(' ');
    return splitLabelledPair(rowText, context).map(text => {
      const { endIndex, ...amounts } = readAmounts(text, context.syntax);
      const role = context.matchRole(amounts.label);
      return {
        row: { text, ...amounts, ...role, isInColumn: true },
        amountRight: locateCharacter(fragments, endIndex),
      };
    });
  });
  const amountRights = entries
    .filter(({ row }) => row.amountMinor !== null)
    .map(entry => entry.amountRight);

  let amountIndex = 0;
  return entries.map(({ row, amountRight }) => {
    const nearbyRights = sliceAround(amountRights, amountIndex, COLUMN_RADIUS);
    // The second largest, so that one outlier cannot move the column.
    const columnRight = sortBy(nearbyRights, right => -right)[1] ?? -Infinity;
    amountIndex += row.amountMinor === null ? 0 : 1;
    const tolerance = Math.max(1, COLUMN_TOLERANCE * characterWidth);
    return { ...row, isInColumn: amountRight >= columnRight - tolerance };
  });
}
