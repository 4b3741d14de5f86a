import type { Purchase } from '../../modules/products/types';
import type { SqlExecutor } from '../../services/sql';
import { selectValues } from '../rows/statements';
import { getStoreKey } from '../rows/storeRows';
import {
  buildLastPriceQuery,
  buildPurchaseQuery,
  LATEST_FIRST,
} from './fragments';
import { parsePurchase } from './selectProducts';

/** The latest priced purchase at each store outside the trip `tripId`, latest first. */
export async function selectStorePrices(
  sql: SqlExecutor,
  productId: string,
  { storeName = null as string | null, tripId = '' } = {},
): Promise<Purchase[]> {
  const rowId = buildLastPriceQuery('?1', {
    storeTest: 'IS store.storeKey',
    condition: 'tripId <> ?3',
  });
  const purchases = await selectValues<string>(
    sql,
    `SELECT ${buildPurchaseQuery('latest.rowid', '?2')} AS purchase
     FROM (SELECT storeKey FROM stores UNION SELECT NULL) AS store
     CROSS JOIN items AS latest ON latest.rowid = ${rowId} ${LATEST_FIRST}`,
    [productId, getStoreKey(storeName), tripId],
  );
  return purchases.map(parsePurchase);
}
