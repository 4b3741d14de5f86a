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

export function isPaymentRow(row: Row): boolean {
  return hasRole(row, 'payment', 'cash');
}
