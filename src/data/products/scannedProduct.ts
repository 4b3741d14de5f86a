import { createShapeKeys } from '../../modules/products/lookupKeys';
import { findMisreadName } from '../../modules/products/nameMatching';
import { selectRecentPurchases } from '../../modules/products/priceComparison';
import type {
  ProductReference,
  ScannedProduct,
} from '../../modules/products/types';
import type { SqlExecutor } from '../../services/sql';
import type { StorageContext } from '../storageContext';
import { recallProduct } from './recall';
import { selectStorePrices } from './storePrices';

const NEIGHBOUR_COUNT = 8;

/** Compares `name` only with the names that sort beside it, forwards and backwards. */
async function selectMisreadProduct(sql: SqlExecutor, name: string) {
  const neighbourQueries = ['?1', '?2']
    .flatMap(key => [
      `>= ${key} ORDER BY lookupKey`,
      `< ${key} ORDER BY lookupKey DESC`,
    ])
    .map(
      clauses => `SELECT * FROM (SELECT productId FROM productLookup
        WHERE lookupKey ${clauses} LIMIT ${NEIGHBOUR_COUNT})`,
    );
  const candidates = await sql.execute<{ productId: string; name: string }>(
    `SELECT id AS productId, name FROM products
     WHERE id IN (${neighbourQueries.join(' UNION ALL ')}) ORDER BY +frequencyScore DESC`,
    createShapeKeys(name),
  );
  return findMisreadName(name, candidates);
}

/** Like `recallProduct`, but tolerates a misread name and ignores the prices of `tripId`. */
export async function recallScannedProduct(
  context: StorageContext,
  reference: ProductReference,
  trip: { storeName: string | null; tripId: string },
): Promise<ScannedProduct | null> {
  const { database, getCurrentTime } = context;
  const options = { storeName: trip.storeName, excludedTripId: trip.tripId };
  let product = await recallProduct(context, reference, options);
  if (!product && reference.name) {
    const match = await selectMisreadProduct(database, reference.name);
    product = match && (await recallProduct(context, match, options));
  }
  if (!product) {
    return null;
  }
  const storePrices = await selectStorePrices(
    database,
    product.productId,
    trip,
  );
  return {
    ...product,
    recentPrices: selectRecentPurchases(storePrices, getCurrentTime()),
  };
}
