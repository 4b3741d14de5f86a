import type { Row } from '../rows/types';
import { COSTS } from './costs';
import { interpretAmount } from './interpretAmount';
import { hasRole } from './roles';
import { createTally, isRunningSum, updateTally } from './tally';
import type { Entry } from './types';

/** Gives each row its most likely meaning, and the others that it could have. */
export function interpretRows(rows: Row[]): Entry[] {
  const tally = createTally();
  return rows.map((row, index) => {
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
    for (const amountMinor of canBeCharge ? row.variantsMinor : []) {
      const cost = row.amountMinor === null ? COSTS.possible : COSTS.unlikely;
      entry.alternatives.push({ amountMinor, cost });
    }
    updateTally(tally, entry);
    return entry;
  });
}
