import { createIdentityKey } from '../../modules/products/identity';
import type { SqlExecutor } from '../../services/sql';
import { insertRows, selectValues } from '../rows/statements';
import { LATEST_FIRST } from './fragments';

/** A subquery for the id of the product that has the identity in the expression `identityKey`. */
export function buildProductIdQuery(identityKey: string): string {
  return `(SELECT productId FROM productIdentities AS known
    WHERE known.identityKey = ${identityKey})`;
}

export const ITEM_PRODUCT_ID = buildProductIdQuery('items.identityKey');

interface StaleIdentity {
  identityKey: string;
  previousProductId: string | null;
  /** The name from an edit, or else of the latest named item. */
  name: string | null;
  revision: number | null;
  purchaseCount: number;
  firstSequence: number | null;
}

/** Removes up to `limit` identities from the stale set, and resolves their current facts. */
export function takeStaleIdentities(
  tx: SqlExecutor,
  limit: number,
): Promise<StaleIdentity[]> {
  const fromEdit = `FROM productEdits
    WHERE identityKey = staleIdentities.identityKey AND name IS NOT NULL`;
  const fromItems = `FROM items INDEXED BY itemsByIdentity
    WHERE identityKey = staleIdentities.identityKey`;
  return tx.execute(
    `DELETE FROM staleIdentities
     WHERE identityKey IN (SELECT identityKey FROM staleIdentities LIMIT ${limit})
     RETURNING identityKey,
       ${buildProductIdQuery('staleIdentities.identityKey')} AS previousProductId,
       coalesce((SELECT name ${fromEdit}),
         (SELECT name ${fromItems} AND name IS NOT NULL ${LATEST_FIRST})) AS name,
       (SELECT revision ${fromEdit}) AS revision,
       countChange + coalesce((SELECT purchaseCount FROM productIdentities
         WHERE identityKey = staleIdentities.identityKey), 0) AS purchaseCount,
       (SELECT min(tripSequence) ${fromItems}) AS firstSequence`,
  );
}

/** The identities of one edit share the smallest of their keys. */
function buildGroupKey(identity: string): string {
  return `coalesce((SELECT min(identityKey) FROM productIdentities AS sibling
    WHERE sibling.revision = ${identity}.revision), ${identity}.identityKey)`;
}

/** An unedited name joins the earliest code or edited product that has this name. */
const ASSIGN_PRODUCT_IDS = `UPDATE productIdentities SET productId = coalesce(
    (SELECT ${buildGroupKey('named')} FROM productIdentities AS named
     WHERE productIdentities.revision IS NULL
       AND named.nameIdentityKey = productIdentities.identityKey
     ORDER BY named.firstSequence, named.identityKey),
    ${buildGroupKey('productIdentities')})
  WHERE productId IN (SELECT value FROM json_each(?)) RETURNING productId`;

/** Stores `identities`, and resolves the ids of the products that they leave or join. */
export async function updateIdentities(
  tx: SqlExecutor,
  identities: StaleIdentity[],
): Promise<string[]> {
  const rows = identities
    .filter(identity => identity.purchaseCount > 0)
    .map(({ previousProductId, name, ...identity }) => {
      const nameIdentityKey = createIdentityKey({ name });
      return {
        ...identity,
        productId: previousProductId ?? identity.identityKey,
        nameIdentityKey:
          nameIdentityKey === identity.identityKey ? null : nameIdentityKey,
      };
    });
  await tx.execute(
    'DELETE FROM productIdentities WHERE identityKey IN (SELECT value FROM json_each(?))',
    [JSON.stringify(identities.map(identity => identity.identityKey))],
  );
  await insertRows(tx, 'productIdentities', rows);
  const relatedIds = await selectValues<string>(
    tx,
    `SELECT productId FROM productIdentities
     WHERE identityKey IN (SELECT value FROM json_each(?))
       OR revision IN (SELECT value FROM json_each(?))`,
    [
      JSON.stringify(
        rows.flatMap(row => [row.identityKey, row.nameIdentityKey]),
      ),
      JSON.stringify(rows.map(row => row.revision)),
    ],
  );
  const previousIds = identities
    .flatMap(identity => identity.previousProductId ?? [])
    .concat(relatedIds);
  const currentIds = await selectValues<string>(tx, ASSIGN_PRODUCT_IDS, [
    JSON.stringify(previousIds),
  ]);
  return [...new Set([...previousIds, ...currentIds])];
}
