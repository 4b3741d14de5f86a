import type { z } from 'zod';
import {
  itemRecordSchema,
  version1ItemSchema,
} from '../../modules/backup/itemRecord';
import {
  tripRecordSchema,
  version1TripSchema,
  type TripRecord,
} from '../../modules/backup/records';
import { replaceInvalidFields } from '../../modules/backup/replaceInvalidFields';
import { upgradeTripRecord } from '../../modules/backup/upgradeTripRecord';
import { timestampSchema } from '../../modules/backup/valueSchemas';
import { sumLines } from '../../modules/checkout/lineSums';
import { calculateTripTotals } from '../../modules/checkout/tripTotals';
import { DEFAULT_TRIP_FIELDS } from '../../modules/trips/tripDefaults';
import type { RawRow } from './scanTable';

export interface DecodedTrip {
  record: TripRecord;
  isComplete: boolean;
}

const BOOLEAN_COLUMNS = [
  'hasWarnedNearLimit',
  'hasWarnedOverLimit',
  'isTaxedByDefault',
  'usesCardPrices',
  'needsPrice',
];
const JSON_COLUMNS = [
  'taxRates',
  'adjustments',
  'taxes',
  'revision',
  'offer',
  'packageSize',
];

/** Invalid JSON stays text, which the record's schema rejects. */
function decodeColumns(row: RawRow): RawRow {
  const fields = { ...row };
  fields.quantity = Number(row.quantityThousandths) / 1000;
  for (const column of BOOLEAN_COLUMNS.filter(name => name in row)) {
    fields[column] = row[column] === 1;
  }
  for (const column of JSON_COLUMNS.filter(name => row[name])) {
    try {
      fields[column] = JSON.parse(String(row[column]));
    } catch {}
  }
  return fields;
}

function parseRecord(
  trip: RawRow,
  items: unknown[],
  version: 1 | 2,
): TripRecord | undefined {
  if (version === 2) {
    return tripRecordSchema.safeParse({ ...trip, items }).data;
  }
  const { data } = version1TripSchema.safeParse({ ...trip, items });
  return data && upgradeTripRecord(data, new Date().toISOString());
}

/** Drops the items whose price is invalid, and clears any other invalid field. */
function repairItems<Item>(
  items: RawRow[],
  schema: z.ZodType<Item>,
  createdAt: unknown,
): Item[] {
  let itemNumber = 0;
  return items.flatMap(fields => {
    const item = replaceInvalidFields(fields, itemRecordSchema.shape, {
      itemNumber,
      createdAt,
      source: 'manual',
      name: null,
      notes: null,
      codeValue: null,
      codeFormat: null,
      productKey: null,
      photoFileName: null,
      offer: null,
      offerGroup: null,
      packageSize: null,
      saleUnit: 'each',
      discountType: 'none',
      discountValue: '0',
    });
    itemNumber = Math.max(itemNumber + 1, item.itemNumber);
    return schema.safeParse({ ...item, itemNumber }).data ?? [];
  });
}

/** The empty revision makes a restore offer an intact copy instead of skipping it. */
function repairRecord(fields: RawRow, itemFields: RawRow[], version: 1 | 2) {
  const time = [fields.completedAt, fields.startedAt, itemFields[0]?.createdAt]
    .map(value => timestampSchema.safeParse(value).data)
    .find(Boolean);
  const trip = replaceInvalidFields(fields, tripRecordSchema.shape, {
    ...DEFAULT_TRIP_FIELDS,
    storeName: null,
    state: 'completed',
    indicatorStyle: 'bar',
    startedAt: time,
    completedAt: time,
    lastItemNumber: 0,
    sequence: 0,
  });
  const pricedItems = repairItems(itemFields, itemRecordSchema, time);
  const items =
    version === 1
      ? repairItems(itemFields, version1ItemSchema, time)
      : pricedItems;
  const hasCents = [fields.totalMinor, fields.taxMinor].some(
    amountMinor => Number(amountMinor) % 100 !== 0,
  );
  const repaired = {
    ...trip,
    ...calculateTripTotals(sumLines(pricedItems), trip, hasCents ? 2 : 0),
    completedAt: trip.completedAt ?? (trip.state === 'active' ? null : time),
    lastItemNumber: Math.max(
      trip.lastItemNumber,
      ...items.map(item => item.itemNumber),
    ),
    revision: {},
  };
  return parseRecord(repaired, items, version);
}

/** Returns null when no valid trip can be made of the rows. */
export function decodeTrip(
  tripRow: RawRow,
  itemRows: RawRow[],
): DecodedTrip | null {
  const trip = decodeColumns(tripRow);
  const items = [...new Map(itemRows.map(row => [row.id, row])).values()]
    .map(decodeColumns)
    .sort((a, b) => Number(a.itemNumber) - Number(b.itemNumber));
  // A database whose migration failed still has the rows of version 1.
  const version = 'taxRates' in trip ? 2 : 1;
  const record = parseRecord(trip, items, version);
  if (record && items.length === trip.itemCount) {
    return { record, isComplete: true };
  }
  const repairedRecord = items.length > 0 && repairRecord(trip, items, version);
  return repairedRecord ? { record: repairedRecord, isComplete: false } : null;
}
