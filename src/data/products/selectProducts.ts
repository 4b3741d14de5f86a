import type { KnownProduct, Purchase } from '../../modules/products/types';
import type { SqlExecutor, SqlValue } from '../../services/sql';
import { assertStoredTimestamps } from '../rows/columns';

/** Reads the result of a `buildPurchaseQuery`. */
export function parsePurchase(json: string): Purchase {
  const purchase: Purchase = JSON.parse(json);
  assertStoredTimestamps(purchase.purchasedAt);
  return purchase;
}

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
        lastPurchase: row.lastPurchase && parsePurchase(row.lastPurchase),
      }) as Product,
  );
}
