import type { RowRole } from '../../vocabulary/receipts/types';
import type { Row } from '../rows/types';

export function hasRole(row: Row, ...roles: RowRole[]): boolean {
  return row.role !== null && roles.includes(row.role);
}

export function isTotalRow(row: Row): boolean {
  return hasRole(row, 'total', 'amountDue');
}

export function isSumRow(row: Row): boolean {
  return isTotalRow(row) || row.role === 'subtotal';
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
        Math.abs(row.amountMinor ?? 0) - Math.abs(change.amountMinor ?? 0) ===
          total?.amountMinor
      );
    }),
  );
  return rows.map(row =>
    tenderRows.has(row) && !isSumRow(row)
      ? { ...row, role: 'cash', isRoleCertain: true }
      : row,
  );
}

export function isPaymentRow(row: Row): boolean {
  return hasRole(row, 'payment', 'cash');
}
