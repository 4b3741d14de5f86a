import type { SqlExecutor } from '../../services/sql';

/** `productId` is no foreign key, because an entry outlives its product's trips. */
export async function createShoppingListSchema(tx: SqlExecutor): Promise<void> {
  await tx.execute(`CREATE TABLE listEntries (
    id TEXT PRIMARY KEY,
    position INTEGER NOT NULL,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 120),
    productId TEXT,
    quantityThousandths INTEGER NOT NULL CHECK (quantityThousandths BETWEEN 1 AND 9999000),
    saleUnit TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT`);
}
