import type { ItemRecord } from '../../modules/backup/itemRecord';
import type { TripRecord } from '../../modules/backup/records';
import { createIdentityKey } from '../../modules/products/identity';
import { toStorableText } from '../../modules/text/storableText';
import { createSearchKey } from '../../modules/text/textKeys';
import type { Item } from '../../modules/trips/types';
import type { SqlExecutor, SqlValue } from '../../services/sql';
import { StorageError } from '../errors';
import { ITEM_PRODUCT_ID } from '../products/identityRows';
import {
  assertStoredTimestamps,
  parseJsonColumn,
  toJsonColumn,
} from './columns';
import { insertRows, type ColumnValues, type RowOf } from './statements';
import { getStoreKey } from './storeRows';

/** The columns that an edit can change. */
export function toItemColumns(item: ItemRecord): ColumnValues {
  const name = toStorableText(item.name?.trim());
  const productKey = toStorableText(item.productKey);
  return {
    name,
    searchKey: name && createSearchKey(name),
    baseIdentityKey: createIdentityKey({ name, productKey }),
    unitPriceMinor: item.unitPriceMinor,
    quantityThousandths: Math.round(item.quantity * 1000),
    saleUnit: item.saleUnit,
    discountType: item.discountType,
    discountValue: item.discountValue,
    offer: toJsonColumn(item.offer),
    offerGroup: item.offerGroup,
    depositMinor: item.depositMinor,
    taxRateIndex: item.taxRateIndex,
    referencePriceMinor: item.referencePriceMinor,
    packageSize: toJsonColumn(item.packageSize),
    grossMinor: item.grossMinor,
    netMinor: item.netMinor,
    savedMinor: item.savedMinor,
    depositTotalMinor: item.depositTotalMinor,
    notes: toStorableText(item.notes?.trim()),
    codeValue: toStorableText(item.codeValue),
    codeFormat: item.codeFormat,
    productKey,
    source: item.source,
    needsPrice: item.needsPrice,
    photoFileName: item.photoFileName,
    photoRevision: item.photoRevision,
  };
}

export function insertItems(
  tx: SqlExecutor,
  trips: Pick<TripRecord, 'id' | 'storeName' | 'sequence' | 'items'>[],
): Promise<void> {
  const rows = trips.flatMap(trip => {
    const storeKey = getStoreKey(trip.storeName);
    return trip.items.map(item => ({
      id: item.id,
      tripId: trip.id,
      storeKey,
      tripSequence: trip.sequence,
      itemNumber: item.itemNumber,
      createdAt: item.createdAt,
      ...toItemColumns(item),
    }));
  });
  return insertRows(tx, 'items', rows);
}

function parseItemRow(row: RowOf<Item>): Item {
  assertStoredTimestamps(row.createdAt);
  return {
    ...row,
    offer: parseJsonColumn(row.offer),
    packageSize: parseJsonColumn(row.packageSize),
    needsPrice: row.needsPrice === 1,
  };
}

/** Each trip's items are in descending `itemNumber` order. */
export async function selectItems(
  sql: SqlExecutor,
  condition: string,
  parameters: SqlValue[],
): Promise<Item[]> {
  const rows = await sql.execute<RowOf<Item>>(
    `SELECT id, tripId, itemNumber, name, unitPriceMinor,
       quantityThousandths / 1000.0 AS quantity, saleUnit, discountType, discountValue,
       offer, offerGroup, depositMinor, taxRateIndex, referencePriceMinor, packageSize,
       grossMinor, netMinor, savedMinor, depositTotalMinor, notes, codeValue, codeFormat,
       productKey, source, needsPrice, photoFileName, photoRevision, createdAt,
       ${ITEM_PRODUCT_ID} AS productId
     FROM items WHERE ${condition} ORDER BY tripId DESC, itemNumber DESC`,
    parameters,
  );
  return rows.map(parseItemRow);
}

export async function selectItemsById(
  sql: SqlExecutor,
  items: { id: string }[],
): Promise<Item[]> {
  return items.length === 0
    ? []
    : selectItems(sql, 'id IN (SELECT value FROM json_each(?))', [
        JSON.stringify(items.map(item => item.id)),
      ]);
}

export async function requireItem(
  sql: SqlExecutor,
  itemId: string,
): Promise<Item> {
  const [item] = await selectItems(sql, 'id = ?', [itemId]);
  if (!item) {
    throw new StorageError('notFound', `No item has id ${itemId}`);
  }
  return item;
}
