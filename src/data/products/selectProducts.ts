import type { KnownProduct } from '../../modules/products/types';
import type { SqlExecutor, SqlValue } from '../../services/sql';

/** Runs a statement whose `lastPurchase` column is a `buildPurchaseQuery`. */
export async function selectProducts<
  Product extends Pick<KnownProduct, 'lastPurchase'>,
>(
  sql: SqlExecutor,
  statement: string,
  parameters: SqlValue[],
): Promise<Product[]> {
  const rows = await sql.execute<{ lastPurchase: string | null }>(
    statement,
    parameters,
  );
  return rows.map(
    row =>
      ({
        ...row,
        lastPurchase: JSON.parse(row.lastPurchase ?? 'null'),
      }) as Product,
  );
}
