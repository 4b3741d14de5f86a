import dayjs from 'dayjs';
import type { ItemRecord } from '../backup/itemRecord';
import type { TripRecord } from '../backup/records';
import { sumLines } from '../checkout/lineSums';
import type { Offer, SaleUnit } from '../checkout/types';

/** An `amount` is in minor units, a `date` is "2027-01-07" and a `time` is "17:45". */
export const COLUMN_TYPES = {
  tripId: 'text',
  date: 'date',
  time: 'time',
  store: 'text',
  status: 'text',
  currency: 'text',
  unitCount: 'number',
  limit: 'amount',
  subtotal: 'amount',
  coupon: 'amount',
  tax: 'amount',
  fees: 'amount',
  vouchers: 'amount',
  total: 'amount',
  paid: 'amount',
  spent: 'amount',
  deposit: 'amount',
  saved: 'amount',
  item: 'text',
  quantity: 'number',
  saleUnit: 'text',
  unitPrice: 'amount',
  offer: 'text',
  discount: 'amount',
  netPrice: 'amount',
  taxRate: 'number',
  packSize: 'number',
  packUnit: 'text',
  code: 'text',
  notes: 'text',
} as const;

export type Column = keyof typeof COLUMN_TYPES;
export type Row = Partial<Record<Column, string | number | null>>;

/** The words in the cells of an export. */
export interface RowLabels {
  currencySymbol: string;
  tripStates: Record<TripRecord['state'], string>;
  /** The unit of whatever is counted. */
  each: string;
  getItemTitle(item: ItemRecord): string;
  describeOffer(offer: Offer, saleUnit: SaleUnit): string;
}

export function createTripRow(trip: TripRecord, labels: RowLabels): Row {
  const localTime = dayjs(trip.completedAt ?? trip.startedAt);
  const { unitCount, netMinor } = sumLines(trip.items);
  return {
    tripId: trip.id,
    date: localTime.format('YYYY-MM-DD'),
    time: localTime.format('HH:mm'),
    store: trip.storeName,
    status: labels.tripStates[trip.state],
    currency: labels.currencySymbol,
    unitCount,
    limit: trip.budgetMinor,
    subtotal: netMinor,
    coupon: trip.couponMinor,
    tax: trip.taxMinor,
    deposit: trip.depositTotalMinor,
    fees: trip.feeMinor,
    vouchers: trip.voucherMinor,
    total: trip.totalMinor,
    paid: trip.paidMinor,
    spent: trip.paidMinor ?? trip.totalMinor,
    saved: trip.savedMinor,
  };
}

export function createItemRow(
  item: ItemRecord,
  trip: TripRecord,
  labels: RowLabels,
): Row {
  const { needsPrice, offer, packageSize, saleUnit, taxRateIndex } = item;
  return {
    item: labels.getItemTitle(item),
    quantity: item.quantity,
    saleUnit: saleUnit === 'each' ? labels.each : saleUnit,
    unitPrice: needsPrice ? null : item.unitPriceMinor,
    offer: offer && labels.describeOffer(offer, saleUnit),
    discount: needsPrice ? null : item.grossMinor - item.netMinor,
    netPrice: needsPrice ? null : item.netMinor,
    deposit: item.depositTotalMinor || null,
    saved: item.savedMinor || null,
    taxRate: taxRateIndex === null ? null : trip.taxRates[taxRateIndex],
    packSize: packageSize?.amount,
    packUnit: packageSize?.unit === 'count' ? labels.each : packageSize?.unit,
    code: item.codeValue,
    notes: item.notes,
  };
}
