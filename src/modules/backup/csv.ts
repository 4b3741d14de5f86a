import dayjs from 'dayjs';
import Papa from 'papaparse';
import { formatDecimal, formatPlainAmount } from '../money/formatNumber';
import { calculateDiscountMinor } from '../money/pricing';
import type { AmountSyntax, MinorAmount } from '../money/types';
import type { Item, TripWithItems } from '../trips/types';
import { csvText } from './csvColumns';

type CsvRow = Record<keyof typeof csvText.columns, string | null>;

const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
/** Papa prefixes a matching field with an apostrophe, which marks it as text. */
const FORMULA_START = /^\s*[=+\-@＝＋－＠]/;

function formatRows(rows: CsvRow[], syntax: AmountSyntax): string {
  const text = Papa.unparse(rows, {
    columns: Object.keys(csvText.columns),
    header: false,
    delimiter: syntax.decimalDelimiter === ',' ? ';' : ',',
    newline: LINE_END,
    escapeFormulae: FORMULA_START,
    // An import that also splits at another separator must not start a formula.
    quotes: (field: string) => /[,;\t]\D/.test(field),
  });
  return text && text + LINE_END;
}

export function formatCsvHeader(syntax: AmountSyntax): string {
  return BYTE_ORDER_MARK + formatRows([csvText.columns], syntax);
}

/** One line per item, in the order in which the items were added. */
export function formatCsvTrip(
  { trip, items }: TripWithItems,
  syntax: AmountSyntax,
): string {
  const localTime = dayjs(trip.completedAt ?? trip.startedAt);
  const tripFields = {
    date: localTime.format('YYYY-MM-DD'),
    time: localTime.format('HH:mm'),
    store: trip.storeName,
    currency: syntax.currencySymbol,
    tripLimit: formatPlainAmount(trip.budgetMinor, syntax),
    tripStatus: csvText.tripStates[trip.state],
  };
  const formatPrice = (item: Item, amountMinor: MinorAmount) =>
    item.needsPrice ? null : formatPlainAmount(amountMinor, syntax);
  const rows = items.map(item => ({
    item: item.name ?? `Item ${item.itemNumber}`,
    quantity: formatDecimal(item.quantity, syntax.decimalDelimiter),
    unitPrice: formatPrice(item, item.unitPriceMinor),
    discount: formatPrice(item, calculateDiscountMinor(item)),
    netPrice: formatPrice(item, item.netMinor),
    code: item.codeValue,
    notes: item.notes,
    ...tripFields,
  }));
  return formatRows(rows.reverse(), syntax);
}
