import {
  MAX_LIST_ENTRIES,
  type EntryRecord,
  type ListEntry,
} from '../../modules/shoppingList/types';
import { toStorableText } from '../../modules/text/storableText';
import type { SqlExecutor } from '../../services/sql';
import { StorageError } from '../errors';
import { selectKnownProducts } from '../products/recall';
import { insertRows } from '../rows/statements';

export function assertEntryCount(entryCount: number): void {
  if (entryCount > MAX_LIST_ENTRIES) {
    throw new StorageError(
      'listLimitReached',
      `entryCount=${entryCount} exceeds the maximum of ${MAX_LIST_ENTRIES}`,
    );
  }
}

export function selectEntryRecords(sql: SqlExecutor): Promise<EntryRecord[]> {
  return sql.execute(
    `SELECT id, position, name, productId, quantityThousandths / 1000.0 AS quantity, saleUnit, createdAt
     FROM listEntries ORDER BY position, id`,
  );
}

/** The products' last prices prefer `storeName`. */
export async function selectEntries(
  sql: SqlExecutor,
  storeName: string | null,
): Promise<ListEntry[]> {
  const records = await selectEntryRecords(sql);
  const products =
    records.length > 0
      ? await selectKnownProducts(sql, records, { storeName })
      : [];
  return records.map((record, index) => ({
    ...record,
    product: products[index] ?? null,
  }));
}

/** Skips a record whose id exists. */
export function insertEntryRecords(
  tx: SqlExecutor,
  records: EntryRecord[],
): Promise<void> {
  const rows = records.map(record => ({
    id: record.id,
    position: record.position,
    name: toStorableText(record.name),
    productId: toStorableText(record.productId),
    quantityThousandths: Math.round(record.quantity * 1000),
    saleUnit: record.saleUnit,
    createdAt: record.createdAt,
  }));
  return insertRows(tx, 'listEntries', rows, 'ON CONFLICT DO NOTHING');
}

/** Exchanging the two lists undoes the change. */
export interface ListChange {
  removedEntries: EntryRecord[];
  addedEntries: EntryRecord[];
}

export async function writeListChange(
  tx: SqlExecutor,
  change: ListChange,
): Promise<ListChange> {
  await tx.execute(
    'DELETE FROM listEntries WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(change.removedEntries.map(entry => entry.id))],
  );
  await insertEntryRecords(tx, change.addedEntries);
  return change;
}
