import type { SqlExecutor } from '../../services/sql';
import { readUserVersion } from '../database/openDatabase';
import { readUnlessDamaged } from './scanTable';

async function selectTableDefinitions(sql: SqlExecutor) {
  const rows = await readUnlessDamaged(
    sql.execute<{ name: string; sql: string }>(
      "SELECT name, sql FROM sqlite_schema WHERE type = 'table'",
    ),
  );
  return new Map(rows?.map(row => [row.name, row.sql]));
}

/**
 * Makes as much of `damaged` readable as possible, and resolves its schema version.
 * A table definition that differs from the one in `intact` is replaced inside a
 * transaction that closing the connection rolls back.
 */
export async function prepareForSalvage(
  damaged: SqlExecutor,
  intact: SqlExecutor,
): Promise<number | null> {
  const execute = (...query: Parameters<SqlExecutor['execute']>) =>
    readUnlessDamaged(damaged.execute(...query));
  // SQLite then accepts a truncated file and skips an entry that it cannot parse.
  await execute('PRAGMA writable_schema = ON');
  await execute('PRAGMA temp_store = MEMORY');
  const version = await readUnlessDamaged(readUserVersion(damaged));
  if (version === (await readUserVersion(intact))) {
    const definitions = await selectTableDefinitions(damaged);
    await execute('BEGIN');
    for (const [name, definition] of await selectTableDefinitions(intact)) {
      if (definitions.has(name) && definitions.get(name) !== definition) {
        await execute('UPDATE sqlite_schema SET sql = ? WHERE name = ?', [
          definition,
          name,
        ]);
        await execute('PRAGMA writable_schema = RESET');
        await execute('PRAGMA writable_schema = ON');
      }
    }
  }
  await execute('PRAGMA query_only = ON');
  return version;
}
