import dayjs from 'dayjs';
import type {
  PricePoint,
  ProductDetail,
  ProductSummary,
  Purchase,
} from '../../modules/products/types';
import type { SqlExecutor } from '../../services/sql';
import { assertStoredTimestamps } from '../rows/columns';
import { selectValue, selectValues } from '../rows/statements';
import type { StorageContext } from '../storageContext';
import {
  buildProductItems,
  buildPurchaseQuery,
  buildPurchaseTime,
  HAS_SHELF_PRICE,
  LATEST_FIRST,
} from './fragments';
import { buildProductIdQuery } from './identityRows';
import { buildSummaryColumns } from './productList';
import { parsePurchase, selectProducts } from './selectProducts';
import { selectStorePrices } from './storePrices';

/** The prices in the unit of `lastPurchase`, from `startTime` to that purchase. */
async function selectPricePoints(
  sql: SqlExecutor,
  { productId, lastPurchase }: ProductSummary,
  startTime: dayjs.Dayjs,
): Promise<PricePoint[]> {
  // A trip's sequence is no earlier than its start, so it bounds the index range.
  const json =
    lastPurchase &&
    (await selectValue<string>(
      sql,
      `SELECT json_group_array(json_object('purchasedAt', ${buildPurchaseTime()},
         'unitPriceMinor', unitPriceMinor,
         'storeName', (SELECT name FROM stores WHERE storeKey = trips.storeKey))
         ORDER BY ${buildPurchaseTime()}, itemNumber)
       ${buildProductItems('?', { joinsTrips: true })}
         AND saleUnit = ? AND ${HAS_SHELF_PRICE}
         AND tripSequence >= ? AND ${buildPurchaseTime()} BETWEEN ? AND ?`,
      [
        productId,
        lastPurchase.saleUnit,
        startTime.subtract(1, 'week').valueOf(),
        startTime.toISOString().slice(0, 10),
        lastPurchase.purchasedAt,
      ],
    ));
  const points: PricePoint[] = JSON.parse(json ?? '[]');
  points.forEach(point => assertStoredTimestamps(point.purchasedAt));
  return points;
}

/** `productId` can be an id that the product had before a rename or a merge. */
export async function getProduct(
  { database }: StorageContext,
  productId: string,
): Promise<ProductDetail | null> {
  const [row] = await selectProducts<
    ProductSummary & { revision: number | null; firstSequence: number }
  >(
    database,
    `SELECT ${buildSummaryColumns()},
       (SELECT revision FROM productIdentities WHERE identityKey = id) AS revision,
       (SELECT min(firstSequence) FROM productIdentities WHERE productId = id) AS firstSequence
     FROM products WHERE id = ${buildProductIdQuery('?')}`,
    [productId],
  );
  if (!row) {
    return null;
  }
  const { revision, firstSequence, ...product } = row;
  const yearStart = dayjs(row.lastPurchase?.purchasedAt).subtract(1, 'year');
  return {
    ...product,
    isEdited: revision !== null,
    hasEarlierPurchases: yearStart.isAfter(firstSequence),
    storePrices: await selectStorePrices(database, product.productId),
    pricePoints: await selectPricePoints(database, product, yearStart),
  };
}

/** Like `ProductDetail.pricePoints`, since the first purchase. */
export function listAllPricePoints(
  { database }: StorageContext,
  product: ProductSummary,
): Promise<PricePoint[]> {
  return selectPricePoints(database, product, dayjs(0));
}

/** Latest first, unpriced purchases included. */
export async function listPurchases(
  { database }: StorageContext,
  productId: string,
  { offset, limit }: { offset: number; limit: number },
): Promise<Purchase[]> {
  const purchases = await selectValues<string>(
    database,
    `SELECT ${buildPurchaseQuery('itemRowId')} AS purchase FROM (
       SELECT rowid AS itemRowId, tripSequence, itemNumber
       ${buildProductItems(buildProductIdQuery('?1'))}
       ${LATEST_FIRST} LIMIT ?2 OFFSET ?3) ${LATEST_FIRST}`,
    [productId, limit, offset],
  );
  return purchases.map(parsePurchase);
}
