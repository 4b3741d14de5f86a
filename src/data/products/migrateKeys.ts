import { createIdentityKey } from '../../modules/products/identity';
import { createSearchKey } from '../../modules/text/textKeys';
import type { SqlExecutor } from '../../services/sql';
import { insertRows } from '../rows/statements';
import { getStoreKey } from '../rows/storeRows';

const KEYS_PER_BATCH = 1000;

/** Recalculates the keys of schema 1, and joins the stores whose keys become equal. */
export async function migrateStoreKeys(tx: SqlExecutor): Promise<void> {
  const stores = await tx.execute<{ storeKey: string; name: string }>(
    'SELECT storeKey, name FROM stores',
  );
  for (const { storeKey, name } of stores) {
    const newStoreKey = getStoreKey(name);
    await tx.execute(
      'UPDATE OR IGNORE stores SET storeKey = ?, searchKey = ? WHERE storeKey = ?',
      [newStoreKey, createSearchKey(name), storeKey],
    );
    if (newStoreKey !== storeKey) {
      // The moveTripToStore trigger updates the items and deletes a duplicate store.
      await tx.execute('UPDATE trips SET storeKey = ? WHERE storeKey = ?', [
        newStoreKey,
        storeKey,
      ]);
    }
  }
}

/** Calculates the keys once for each distinct name and code, and writes each item once. */
export async function migrateItemKeys(tx: SqlExecutor): Promise<void> {
  await tx.execute(`CREATE TEMP TABLE itemKeys (
    name TEXT, productKey TEXT, searchKey TEXT, baseIdentityKey TEXT,
    UNIQUE (name, productKey))`);
  await tx.execute(`INSERT OR IGNORE INTO itemKeys (name, productKey)
    SELECT ifnull(name, ''), ifnull(productKey, '') FROM items`);
  let rows: { rowid: number; name: string; productKey: string }[] = [];
  do {
    rows = await tx.execute(
      `SELECT rowid, name, productKey FROM itemKeys
       WHERE rowid > ? ORDER BY rowid LIMIT ${KEYS_PER_BATCH}`,
      [rows[rows.length - 1]?.rowid ?? 0],
    );
    await insertRows(
      tx,
      'itemKeys',
      rows.map(({ name, productKey }) => ({
        name,
        productKey,
        searchKey: name ? createSearchKey(name) : null,
        baseIdentityKey: createIdentityKey({ name, productKey }),
      })),
      `ON CONFLICT DO UPDATE
       SET searchKey = excluded.searchKey, baseIdentityKey = excluded.baseIdentityKey`,
    );
  } while (rows.length === KEYS_PER_BATCH);
  await tx.execute(`UPDATE items SET
    tripSequence = ifnull((SELECT sequence FROM trips WHERE id = tripId), 0),
    (searchKey, baseIdentityKey) = (SELECT searchKey, baseIdentityKey FROM itemKeys
      WHERE name = ifnull(items.name, '') AND productKey = ifnull(items.productKey, ''))`);
  await tx.execute('DROP TABLE itemKeys');
}
