import { toStorableText } from '../../modules/text/storableText';
import type { ProductPurchase } from '../../modules/trips/types';
import type { SqlValue } from '../../services/sql';
import type { PurchaseQuery } from '../repositories';
import { getStoreKey } from '../rows/storeRows';
import type { StorageContext } from '../storageContext';

export async function findLastPurchase(
  { database }: StorageContext,
  { productKey, storeName, excludedItemId = '' }: PurchaseQuery,
): Promise<ProductPurchase | null> {
  async function selectLatest(condition: string, parameters: SqlValue[]) {
    const [purchase] = await database.execute<ProductPurchase>(
      `SELECT items.name, unitPriceMinor, stores.name AS storeName, createdAt AS purchasedAt
       FROM items LEFT JOIN stores USING (storeKey)
       WHERE productKey = ? AND needsPrice = 0 AND id <> ? AND ${condition}
       ORDER BY createdAt DESC, items.rowid DESC LIMIT 1`,
      [toStorableText(productKey), excludedItemId, ...parameters],
    );
    return purchase ?? null;
  }

  const storeKey = getStoreKey(storeName);
  const sameStorePurchase =
    storeKey === null ? null : await selectLatest('storeKey = ?', [storeKey]);
  return sameStorePurchase ?? selectLatest('true', []);
}
