import Papa from 'papaparse';
import type { TripRecord } from '../backup/records';
import { formatDecimal, formatPlainAmount } from '../money/formatNumber';
import type { AmountSyntax } from '../money/types';
import { createCsvLabels, CSV_HEADERS } from './csvLabels';
import {
  COLUMN_TYPES,
  createItemRow,
  createTripRow,
  type Column,
  type Row,
} from './rows';

const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
/** Papa prefixes a matching field with an apostrophe, which marks it as text. */
const FORMULA_START = /^\s*[=+\-@＝＋－＠]/;

function getSeparator({ decimalDelimiter }: AmountSyntax): string {
  return decimalDelimiter === ',' ? ';' : ',';
}

function formatField(row: Row, column: Column, syntax: AmountSyntax) {
  const value = row[column] ?? null;
  if (value === null) {
    return null;
  }
  switch (COLUMN_TYPES[column]) {
    case 'amount':
      return formatPlainAmount(Number(value), syntax);
    case 'number':
      return formatDecimal(value, syntax.decimalDelimiter);
    default:
      return value;
  }
}

/** Unquoted: a reader that keeps the byte-order mark would also keep a quote after it. */
export function formatCsvHeader(syntax: AmountSyntax): string {
  const titles = [...CSV_HEADERS.values()];
  return BYTE_ORDER_MARK + titles.join(getSeparator(syntax)) + LINE_END;
}

/** One line per item. Quotes keep a field whole in an import that splits at both separators. */
export function formatCsvTrip(trip: TripRecord, syntax: AmountSyntax): string {
  const columns = [...CSV_HEADERS.keys()];
  const labels = createCsvLabels(syntax);
  const tripRow = createTripRow(trip, labels);
  const tripFields = columns.map(column =>
    formatField(tripRow, column, syntax),
  );
  const lines = trip.items.map(item => {
    const row = createItemRow(item, trip, labels);
    return columns.map((column, index) =>
      column in row ? formatField(row, column, syntax) : tripFields[index],
    );
  });
  const text = Papa.unparse(lines, {
    delimiter: getSeparator(syntax),
    newline: LINE_END,
    escapeFormulae: FORMULA_START,
    quotes: true,
  });
  return text && text + LINE_END;
}
