import { createIdentityKey } from '../../modules/products/identity';
import type {
  KnownProduct,
  ProductReference,
} from '../../modules/products/types';
import { toStorableText } from '../../modules/text/storableText';
import type { SqlExecutor } from '../../services/sql';
import { getStoreKey } from '../rows/storeRows';
import type { StorageContext } from '../storageContext';
import { buildLastPriceQuery, buildPurchaseQuery } from './fragments';
import { buildProductIdQuery } from './identityRows';
import { selectProducts } from './selectProducts';

/** The identity keys of a reference: its id, its code, its code at this store, its name. */
const REFERENCE_KEYS = [
  'value ->> 0',
  'value ->> 1',
  "(value ->> 1) || ':' || ifnull(?1, '')",
  'value ->> 2',
];

interface RecallOptions {
  storeName: string | null;
  /** `lastPurchase` is neither this item nor in this trip. */
  excludedItemId?: string;
  excludedTripId?: string;
}

/** The columns of a `KnownProduct` in `products`, with the store's key in ?1. */
export function buildKnownProductColumns(condition?: string): string {
  const rowId = `coalesce(
    ${buildLastPriceQuery('products.id', { condition, storeTest: '= ?1' })},
    ${buildLastPriceQuery('products.id', { condition })})`;
  return `products.id AS productId, products.name,
    (SELECT productKey FROM productIdentities CROSS JOIN items USING (identityKey)
     WHERE productId = products.id AND productIdentities.identityKey NOT GLOB 'n:*'
       AND (baseIdentityKey GLOB 'c:*' OR storeKey IS ?1)) AS productKey,
    ${buildPurchaseQuery(rowId, '?1')} AS lastPurchase`;
}

/** One result for each of `references`, in the same order. */
export async function selectKnownProducts(
  sql: SqlExecutor,
  references: ProductReference[],
  { storeName, excludedItemId = '', excludedTripId = '' }: RecallOptions,
): Promise<(KnownProduct | null)[]> {
  const identityKeys = references.map(({ productId, productKey, name }) => [
    productId,
    createIdentityKey({ productKey: toStorableText(productKey) }),
    createIdentityKey({ name: toStorableText(name) }),
  ]);
  const products = await selectProducts<KnownProduct>(
    sql,
    `SELECT ${buildKnownProductColumns('items.id <> ?2 AND tripId <> ?3')}
     FROM json_each(?4) AS reference LEFT JOIN products ON products.id = coalesce(
       ${REFERENCE_KEYS.map(buildProductIdQuery)},
       (SELECT productId FROM productIdentities WHERE nameIdentityKey = value ->> 2
        ORDER BY firstSequence, identityKey))
     ORDER BY reference.rowid`,
    [
      getStoreKey(storeName),
      excludedItemId,
      excludedTripId,
      JSON.stringify(identityKeys),
    ],
  );
  return products.map(product => (product.productId ? product : null));
}

export function recallProducts(
  { database }: StorageContext,
  references: ProductReference[],
  options: RecallOptions,
): Promise<(KnownProduct | null)[]> {
  return selectKnownProducts(database, references, options);
}

export async function recallProduct(
  { database }: StorageContext,
  reference: ProductReference,
  options: RecallOptions,
): Promise<KnownProduct | null> {
  return (await selectKnownProducts(database, [reference], options))[0] ?? null;
}
