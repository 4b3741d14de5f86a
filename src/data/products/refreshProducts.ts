import { calculateFrequencyScore } from '../../modules/products/frequencyScore';
import { listLookupKeys } from '../../modules/products/lookupKeys';
import { createSearchKey } from '../../modules/text/textKeys';
import type { SqlExecutor } from '../../services/sql';
import { insertRows } from '../rows/statements';
import {
  buildLastPriceQuery,
  buildProductItems,
  buildPurchaseTime,
  HAS_SHELF_PRICE,
  LATEST_FIRST,
} from './fragments';
import { takeStaleIdentities, updateIdentities } from './identityRows';

const IDENTITIES_PER_BATCH = 1000;
const SCORED_PURCHASE_COUNT = 24;

interface ProductFacts {
  id: string;
  name: string | null;
  previousName: string | null;
  /** Null when no item of the product is left. */
  purchaseCount: number | null;
  /** A JSON array. */
  recentSequences: string;
  changeRatio: number | null;
  changeStartedAt: string | null;
}

function selectProductFacts(tx: SqlExecutor, productIds: string[]) {
  const fromItems = buildProductItems('value');
  const lastTime = buildPurchaseTime('lastTrip');
  return tx.execute<ProductFacts>(
    `SELECT value AS id,
       coalesce((SELECT name FROM productEdits WHERE identityKey = value),
         (SELECT name ${fromItems} AND name IS NOT NULL ${LATEST_FIRST})) AS name,
       (SELECT name FROM products WHERE products.id = value) AS previousName,
       (SELECT sum(purchaseCount) FROM productIdentities WHERE productId = value)
         AS purchaseCount,
       (SELECT json_group_array(tripSequence) FROM (
         SELECT tripSequence ${fromItems}
         ${LATEST_FIRST} LIMIT ${SCORED_PURCHASE_COUNT})) AS recentSequences,
       1.0 * (lastItem.unitPriceMinor - firstItem.unitPriceMinor) / firstItem.unitPriceMinor
         AS changeRatio,
       (SELECT ${buildPurchaseTime()} FROM trips WHERE trips.id = firstItem.tripId)
         AS changeStartedAt
     FROM json_each(?)
     LEFT JOIN items AS lastItem ON lastItem.unitPriceMinor > 0
       AND lastItem.rowid = ${buildLastPriceQuery('value')}
     LEFT JOIN trips AS lastTrip ON lastTrip.id = lastItem.tripId
     LEFT JOIN items AS firstItem ON firstItem.rowid = (
       SELECT items.rowid
       ${buildProductItems('value', { storeTest: 'IS lastItem.storeKey', joinsTrips: true })}
         AND saleUnit = lastItem.saleUnit AND unitPriceMinor > 0 AND ${HAS_SHELF_PRICE}
         AND tripSequence >= unixepoch(${lastTime}, '-1 year', '-1 day') * 1000
         AND tripSequence < lastItem.tripSequence
         AND ${buildPurchaseTime()} BETWEEN date(${lastTime}, '-1 year') AND ${lastTime}
       ORDER BY tripSequence, itemNumber LIMIT 1)`,
    [JSON.stringify(productIds)],
  );
}

function listLookupRows(productId: string, name: string | null) {
  return (name === null ? [] : listLookupKeys(name)).map(lookupKey => ({
    lookupKey,
    productId,
  }));
}

async function updateLookup(tx: SqlExecutor, products: ProductFacts[]) {
  const renamedProducts = products.filter(
    ({ name, previousName }) => name !== previousName,
  );
  const previousRows = renamedProducts.flatMap(({ id, previousName }) =>
    listLookupRows(id, previousName),
  );
  if (previousRows.length > 0) {
    await tx.execute(
      `DELETE FROM productLookup WHERE (lookupKey, productId) IN
         (SELECT value ->> 'lookupKey', value ->> 'productId' FROM json_each(?))`,
      [JSON.stringify(previousRows)],
    );
  }
  await insertRows(
    tx,
    'productLookup',
    renamedProducts.flatMap(({ id, name }) => listLookupRows(id, name)),
  );
}

async function updateProducts(tx: SqlExecutor, productIds: string[]) {
  const products = (await selectProductFacts(tx, productIds)).map(product =>
    product.purchaseCount === null ? { ...product, name: null } : product,
  );
  await tx.execute(
    'DELETE FROM products WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(productIds)],
  );
  await insertRows(
    tx,
    'products',
    products
      .filter(product => product.purchaseCount !== null)
      .map(({ id, name, purchaseCount, recentSequences, ...product }) => ({
        id,
        name,
        searchKey: name && createSearchKey(name),
        purchaseCount,
        frequencyScore: calculateFrequencyScore(JSON.parse(recentSequences)),
        changeRatio: product.changeRatio,
        changeStartedAt: product.changeStartedAt,
      })),
  );
  await updateLookup(tx, products);
}

/**
 * Derives the products whose items or edits changed since the last call. Must run in
 * every transaction that writes items or changes or deletes a trip.
 */
export async function refreshProducts(tx: SqlExecutor): Promise<void> {
  let identities;
  do {
    identities = await takeStaleIdentities(tx, IDENTITIES_PER_BATCH);
    if (identities.length > 0) {
      await updateProducts(tx, await updateIdentities(tx, identities));
    }
  } while (identities.length === IDENTITIES_PER_BATCH);
}
