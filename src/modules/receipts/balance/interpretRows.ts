import type { Row } from '../rows/types';
import { COSTS } from './costs';
import { interpretAmount } from './interpretAmount';
import { hasRole, isSumRow } from './roles';
import { createTally, isRunningSum, updateTally, type Tally } from './tally';
import type { Entry } from './types';

const MAX_ROUNDING_SHARE = 0.05;

/** An amount that matches the sum above it confirms a misread label, and is no rounding. */
function refineRole(row: Row, tally: Tally): Row {
  const gapMinor = Math.abs((row.amountMinor ?? 0) - tally.subtotalMinor);
  if (
    row.role === 'rounding' &&
    gapMinor < MAX_ROUNDING_SHARE * tally.subtotalMinor
  ) {
    return { ...row, role: 'amountDue', isRoleCertain: true };
  }
  return row.isNearMatch && isSumRow(row) && isRunningSum(row, tally)
    ? { ...row, isRoleCertain: true }
    : row;
}

/** Gives each row its most likely meaning, and the others that it could have. */
export function interpretRows(rows: Row[]): Entry[] {
  const tally = createTally();
  const sumRows = rows.filter(row => isSumRow(row) && row.amountMinor);
  let sumRowIndex = 0;
  return rows.map((printedRow, index) => {
    sumRowIndex += printedRow === sumRows[sumRowIndex] ? 1 : 0;
    tally.nextSumMinor = sumRows[sumRowIndex]?.amountMinor ?? 0;
    const row = refineRole(printedRow, tally);
    const entry = {
      ...interpretAmount(row, tally),
      row,
      index,
      isRunningSum: isRunningSum(row, tally),
    };
    const canBeCharge =
      entry.amountMinor !== 0 ||
      (row.amountMinor === null &&
        row.isInColumn &&
        (entry.kind === 'tax' ||
          !row.isRoleCertain ||
          hasRole(row, 'discount', 'deposit', 'fee')));
    for (const variantMinor of canBeCharge ? row.variantsMinor : []) {
      const amountMinor =
        row.isRoleCertain && row.role === 'discount'
          ? -Math.abs(variantMinor)
          : variantMinor;
      const cost = row.amountMinor === null ? COSTS.possible : COSTS.unlikely;
      entry.alternatives.push({ amountMinor, cost });
    }
    updateTally(tally, entry);
    return entry;
  });
}
