import type { PriceChange } from '../../modules/analytics/types';
import type { TimeRange } from '../../modules/history/months';
import type { SqlExecutor } from '../../services/sql';
import {
  buildProductItems,
  HAS_SHELF_PRICE,
  LATEST_FIRST,
  TRIP_IN_RANGE,
} from './fragments';

const CHANGES_PER_DIRECTION = 3;
const SEQUENCE_IN_RANGE = `tripSequence BETWEEN
  (SELECT minSequence FROM bounds) AND (SELECT maxSequence FROM bounds)`;

/**
 * Compares each product's last price at a store with its first one there in the same
 * unit. Seeks both in an index, so the items between them are not read.
 */
export function selectPriceChanges(
  sql: SqlExecutor,
  { start, end }: TimeRange,
): Promise<PriceChange[]> {
  const fromItems = buildProductItems('pairs.productId', {
    storeTest: 'IS pairs.storeKey',
  });
  // With a join to trips, SQLite would sort every price instead of stopping at the first.
  const fromPrices = `${fromItems}
      AND ${SEQUENCE_IN_RANGE} AND unitPriceMinor > 0 AND ${HAS_SHELF_PRICE}
      AND (SELECT ${TRIP_IN_RANGE} FROM trips WHERE trips.id = tripId)`;
  return sql.execute(
    `WITH bounds AS MATERIALIZED (
       SELECT min(sequence) AS minSequence, max(sequence) AS maxSequence
       FROM trips WHERE ${TRIP_IN_RANGE}),
     pairs AS (
       SELECT DISTINCT productId, storeKey FROM products
       CROSS JOIN productIdentities ON productId = products.id
       CROSS JOIN items INDEXED BY itemsByIdentityAndStore USING (identityKey)
       WHERE products.purchaseCount > 1 AND ${SEQUENCE_IN_RANGE}),
     prices AS MATERIALIZED (
       SELECT pairs.*, saleUnit, unitPriceMinor,
         (SELECT unitPriceMinor ${fromPrices} AND saleUnit = lastItem.saleUnit
          ORDER BY tripSequence, itemNumber) AS firstPriceMinor
       FROM pairs CROSS JOIN items AS lastItem
         ON lastItem.rowid = (SELECT items.rowid ${fromPrices} ${LATEST_FIRST})),
     ratios AS (
       SELECT *, 1.0 * (unitPriceMinor - firstPriceMinor) / firstPriceMinor AS changeRatio
       FROM prices WHERE unitPriceMinor <> firstPriceMinor),
     changes AS (
       SELECT *, row_number() OVER (PARTITION BY changeRatio > 0
         ORDER BY magnitude DESC, productId) AS position
       FROM (SELECT *, max(abs(changeRatio)) AS magnitude FROM ratios GROUP BY productId))
     SELECT productId, (SELECT name FROM products WHERE id = productId) AS name,
       (SELECT name FROM stores WHERE storeKey = changes.storeKey) AS storeName,
       saleUnit, firstPriceMinor, unitPriceMinor, changeRatio
     FROM changes WHERE position <= ${CHANGES_PER_DIRECTION}
     ORDER BY changeRatio < 0, position`,
    [start, end],
  );
}
