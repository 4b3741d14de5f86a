import { productEditsSchema } from '../../modules/products/productEdits';
import type { SqlExecutor } from '../../services/sql';
import { StorageError } from '../errors';
import { selectValue, selectValues } from '../rows/statements';
import type { StorageContext } from '../storageContext';
import { mergeProductEdits } from './editRows';
import { buildProductIdQuery } from './identityRows';
import { refreshProducts } from './refreshProducts';

async function requireIdentityKeys(sql: SqlExecutor, productId: string) {
  const identityKeys = await selectValues<string>(
    sql,
    `SELECT identityKey FROM productIdentities WHERE productId = ${buildProductIdQuery('?')}`,
    [productId],
  );
  if (identityKeys.length === 0) {
    throw new StorageError('notFound', `No product has id ${productId}`);
  }
  return identityKeys;
}

/** Records one edit for every identity of `productIds`. */
function editProducts(
  { database, getCurrentTime }: StorageContext,
  productIds: string[],
  name: string | null,
): Promise<void> {
  return database.transaction(async tx => {
    const lastRevision = await selectValue<number>(
      tx,
      'SELECT max(revision) FROM productEdits',
    );
    // The time keeps the revisions of different phones apart; the order needs no clock.
    const revision = Math.max(
      getCurrentTime().getTime(),
      (lastRevision ?? 0) + 1,
    );
    for (const productId of productIds) {
      const identityKeys = await requireIdentityKeys(tx, productId);
      await mergeProductEdits(
        tx,
        productEditsSchema.parse(
          identityKeys.map(identityKey => ({ identityKey, name, revision })),
        ),
      );
    }
    await refreshProducts(tx);
  });
}

/** Items keep the names that they were bought under, and those still find the product. */
export function renameProduct(
  context: StorageContext,
  productId: string,
  name: string,
): Promise<void> {
  return editProducts(context, [productId], name);
}

/** Makes one product named `name` out of `productIds`. */
export function mergeProducts(
  context: StorageContext,
  productIds: string[],
  name: string,
): Promise<void> {
  return editProducts(context, productIds, name);
}

/** Withdraws every rename and merge of the product. */
export function resetProduct(
  context: StorageContext,
  productId: string,
): Promise<void> {
  return editProducts(context, [productId], null);
}
