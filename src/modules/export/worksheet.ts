import type { TripRecord } from '../backup/records';
import {
  COLUMN_TYPES,
  createItemRow,
  createTripRow,
  type Column,
  type Row,
  type RowLabels,
} from './rows';
import { escapeText, openPart, STYLE_INDEXES } from './workbook';

export interface SpreadsheetLabels extends RowLabels {
  sheets: Record<Sheet['id'], string>;
  getColumnTitle(column: Column): string;
}

interface Sheet {
  id: 'trips' | 'items';
  /** At most 26, so that one letter names each. */
  columns: Column[];
  createRows(trip: TripRecord, labels: RowLabels): Row[];
}

/** No amount repeats within a sheet, so every column of totals can be summed. */
export const SHEETS: [Sheet, Sheet] = [
  {
    id: 'trips',
    columns: [
      'date',
      'time',
      'store',
      'spent',
      'currency',
      'limit',
      'unitCount',
      'subtotal',
      'coupon',
      'tax',
      'deposit',
      'fees',
      'vouchers',
      'total',
      'paid',
      'saved',
      'status',
      'tripId',
    ],
    createRows: (trip, labels) => [createTripRow(trip, labels)],
  },
  {
    id: 'items',
    columns: [
      'date',
      'store',
      'item',
      'quantity',
      'saleUnit',
      'unitPrice',
      'discount',
      'netPrice',
      'deposit',
      'saved',
      'offer',
      'taxRate',
      'packSize',
      'packUnit',
      'code',
      'notes',
      'tripId',
    ],
    createRows(trip, labels) {
      const { date, store, tripId } = createTripRow(trip, labels);
      return trip.items.map(item => ({
        ...createItemRow(item, trip, labels),
        date,
        store,
        tripId,
      }));
    },
  },
];

/** In characters. */
const COLUMN_WIDTHS: Partial<Record<Column, number>> = {
  store: 22,
  item: 32,
  offer: 22,
  code: 18,
  notes: 32,
  tripId: 24,
};
const MIN_COLUMN_WIDTH = 12;
const DAY_MS = 86_400_000;
/** The serial number of 1970-01-01. */
const EPOCH_DAY = 25_569;

function convertToNumber(column: Column, value: string | number): number {
  switch (COLUMN_TYPES[column]) {
    case 'amount':
      return Number(value) / 100;
    case 'date':
      return Date.parse(`${value}T00:00Z`) / DAY_MS + EPOCH_DAY;
    case 'time':
      return Date.parse(`1970-01-01T${value}Z`) / DAY_MS;
    default:
      return Number(value);
  }
}

/** Produces a worksheet's XML in pieces: `formatStart`, each `formatTrip`, then `end`. */
export function createSheetFormatter(
  { columns, createRows }: Sheet,
  labels: SpreadsheetLabels,
) {
  let rowNumber = 0;

  function formatRow(row: Row, isHeader: boolean): string {
    rowNumber += 1;
    const cells = columns.map((column, index) => {
      const value = row[column] ?? null;
      if (value === null) {
        return '';
      }
      const style = isHeader ? 'header' : COLUMN_TYPES[column];
      const reference = String.fromCharCode(65 + index) + rowNumber;
      const attributes = `r="${reference}" s="${STYLE_INDEXES[style]}"`;
      return style === 'header' || style === 'text'
        ? `<c ${attributes} t="inlineStr"><is><t xml:space="preserve">${escapeText(String(value))}</t></is></c>`
        : `<c ${attributes}><v>${convertToNumber(column, value)}</v></c>`;
    });
    return `<row r="${rowNumber}">${cells.join('')}</row>`;
  }

  return {
    formatStart() {
      const titles: Row = {};
      const widths = columns.map((column, index) => {
        const title = labels.getColumnTitle(column);
        titles[column] = title;
        const width = Math.max(
          COLUMN_WIDTHS[column] ?? MIN_COLUMN_WIDTH,
          title.length + 3,
        );
        return `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`;
      });
      return (
        `${openPart('worksheet')}<sheetViews><sheetView workbookViewId="0">` +
        '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>' +
        `</sheetView></sheetViews><cols>${widths.join('')}</cols>` +
        `<sheetData>${formatRow(titles, true)}`
      );
    },
    formatTrip: (trip: TripRecord) =>
      createRows(trip, labels)
        .map(row => formatRow(row, false))
        .join(''),
    end: '</sheetData></worksheet>',
  };
}
