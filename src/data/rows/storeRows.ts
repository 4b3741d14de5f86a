import { toStorableText } from '../../modules/text/storableText';
import { createSearchKey, createStoreKey } from '../../modules/text/textKeys';
import type { SqlExecutor } from '../../services/sql';
import { insertRows } from './statements';

/** Returns null for a missing or blank name. */
export function getStoreKey(storeName: string | null): string | null {
  return toStorableText(createStoreKey(storeName ?? ''));
}

/** Adds the missing stores. An existing one keeps its spelling unless `replacesSpelling`. */
export function insertStores(
  tx: SqlExecutor,
  storeNames: (string | null)[],
  { replacesSpelling = false } = {},
): Promise<void> {
  const rows = [...new Set(storeNames)].map(name => ({
    storeKey: getStoreKey(name),
    name: toStorableText(name?.trim()),
    searchKey: createSearchKey(toStorableText(name) ?? ''),
  }));
  return insertRows(
    tx,
    'stores',
    rows.filter(row => row.storeKey !== null),
    replacesSpelling
      ? 'ON CONFLICT DO UPDATE SET name = excluded.name'
      : 'ON CONFLICT DO NOTHING',
  );
}
