import type { MinorAmount } from '../../money/types';
import type { RowRole } from '../../vocabulary/receipts/types';
import type { Row } from '../rows/types';

const MAX_ADJUSTMENT_ROWS = 3;

export function hasRole(row: Row, ...roles: RowRole[]): boolean {
  return row.role !== null && roles.includes(row.role);
}

export function isTotalRow(row: Row): boolean {
  return hasRole(row, 'total', 'amountDue');
}

export function isSumRow(row: Row): boolean {
  return isTotalRow(row) || row.role === 'subtotal';
}

/** Payments and change are printed with either sign. */
function getMagnitude(row: Row | undefined): MinorAmount {
  return Math.abs(row?.amountMinor ?? 0);
}

/** The amount between a total and its change is the tender, however it is labelled. */
export function inferTenderRows(rows: Row[]): Row[] {
  const amountRows = rows.filter(row => row.amountMinor !== null);
  const tenderRows = new Set(
    amountRows.filter((row, index) => {
      const [total, change] = [amountRows[index - 1], amountRows[index + 1]];
      return (
        !row.isRoleCertain &&
        change?.role === 'change' &&
        getMagnitude(row) - getMagnitude(change) === total?.amountMinor
      );
    }),
  );
  return rows.map(row =>
    tenderRows.has(row) && !isSumRow(row)
      ? { ...row, role: 'cash', isRoleCertain: true }
      : row,
  );
}

/**
 * The amount that the first payment settles is the total, however it is labelled,
 * when it follows another sum and that sum's adjustments.
 */
export function inferTotalRow(rows: Row[]): Row[] {
  const amountRows = rows.filter(row => row.amountMinor !== null);
  const paymentIndex = amountRows.findIndex(
    row => row.isRoleCertain && isPaymentRow(row),
  );
  const rowsAbove = amountRows.slice(0, Math.max(0, paymentIndex));
  const [payment, change] = amountRows.slice(paymentIndex);
  const total = rowsAbove.pop();
  const excessMinor = getMagnitude(payment) - (total?.amountMinor ?? 0);
  const isSettled =
    excessMinor === getMagnitude(change) ||
    (excessMinor === 0 && change?.role !== 'change');
  const summary = rowsAbove.slice(-MAX_ADJUSTMENT_ROWS - 1);
  const sum = summary.filter(isSumRow).pop();
  const isTotal =
    isSettled &&
    total?.amountsMinor.length === 1 &&
    !isPaymentRow(total) &&
    sum &&
    sum !== summary.pop() &&
    sum.amountMinor !== total.amountMinor;
  return rows.map(row =>
    isTotal && row === total
      ? { ...row, role: 'amountDue', isRoleCertain: true }
      : row,
  );
}

export function isPaymentRow(row: Row): boolean {
  return hasRole(row, 'payment', 'cash');
}
