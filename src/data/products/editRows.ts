import type { ProductEdit } from '../../modules/products/productEdits';
import { toStorableText } from '../../modules/text/storableText';
import type { SqlExecutor } from '../../services/sql';
import { insertRows } from '../rows/statements';

const HAS_ITEMS = 'identityKey IN (SELECT identityKey FROM productIdentities)';

export function selectProductEdits(sql: SqlExecutor): Promise<ProductEdit[]> {
  return sql.execute(
    `SELECT identityKey, name, revision FROM productEdits
     WHERE +${HAS_ITEMS} ORDER BY identityKey`,
  );
}

/** The higher revision of each identity wins, so the order of calls does not matter. */
export async function mergeProductEdits(
  tx: SqlExecutor,
  edits: ProductEdit[],
): Promise<void> {
  await insertRows(
    tx,
    'productEdits',
    edits.map(edit => ({ ...edit, name: toStorableText(edit.name) })),
    `ON CONFLICT DO UPDATE SET name = excluded.name, revision = excluded.revision
     WHERE excluded.revision > revision`,
  );
  await insertRows(
    tx,
    'staleIdentities',
    edits.map(({ identityKey }) => ({ identityKey })),
    'ON CONFLICT DO NOTHING',
  );
}

/** Follows `refreshProducts`, except after deleting an item, which Undo can restore. */
export async function deleteUnusedProductEdits(tx: SqlExecutor): Promise<void> {
  await tx.execute(`DELETE FROM productEdits WHERE NOT ${HAS_ITEMS}`);
}
