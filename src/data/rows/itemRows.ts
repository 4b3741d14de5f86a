import type { ItemRecord } from '../../modules/backup/records';
import {
  calculateDiscountMinor,
  calculateNetMinor,
} from '../../modules/money/pricing';
import { toStorableText } from '../../modules/text/storableText';
import { createSearchKey } from '../../modules/text/textKeys';
import type { Item, Trip } from '../../modules/trips/types';
import type { SqlExecutor, SqlValue } from '../../services/sql';
import { insertRows, type ColumnValues, type RowOf } from './statements';
import { getStoreKey } from './storeRows';

/** The columns that an edit can change. */
export function toItemColumns(item: ItemRecord): ColumnValues {
  const name = toStorableText(item.name?.trim());
  return {
    name,
    searchKey: name && createSearchKey(name),
    unitPriceMinor: item.unitPriceMinor,
    quantityThousandths: Math.round(item.quantity * 1000),
    discountType: item.discountType,
    discountValue: item.discountValue,
    discountMinor:
      item.discountType === 'none' ? 0 : calculateDiscountMinor(item),
    netMinor: calculateNetMinor(item),
    notes: toStorableText(item.notes?.trim()),
    codeValue: toStorableText(item.codeValue),
    codeFormat: item.codeFormat,
    productKey: toStorableText(item.productKey),
    source: item.source,
    needsPrice: item.needsPrice,
    photoFileName: item.photoFileName,
    photoRevision: item.photoRevision,
  };
}

export function insertItems(
  tx: SqlExecutor,
  trips: (Pick<Trip, 'id' | 'storeName'> & { items: ItemRecord[] })[],
): Promise<void> {
  const rows = trips.flatMap(trip => {
    const storeKey = getStoreKey(trip.storeName);
    return trip.items.map(item => ({
      id: item.id,
      tripId: trip.id,
      storeKey,
      itemNumber: item.itemNumber,
      createdAt: item.createdAt,
      ...toItemColumns(item),
    }));
  });
  return insertRows(tx, 'items', rows);
}

/** Each trip's items are in descending `itemNumber` order. */
export async function selectItems(
  sql: SqlExecutor,
  condition: string,
  parameters: SqlValue[],
): Promise<Item[]> {
  const rows = await sql.execute<RowOf<Item>>(
    `SELECT id, tripId, itemNumber, name, unitPriceMinor,
       quantityThousandths / 1000.0 AS quantity, discountType, discountValue,
       netMinor, notes, codeValue, codeFormat, productKey, source, needsPrice,
       photoFileName, photoRevision, createdAt
     FROM items WHERE ${condition} ORDER BY tripId DESC, itemNumber DESC`,
    parameters,
  );
  return rows.map(row => ({ ...row, needsPrice: row.needsPrice === 1 }));
}
