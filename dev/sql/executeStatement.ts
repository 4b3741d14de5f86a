import type { Database } from '@sqlite.org/sqlite-wasm';
import type { SqlValue } from '../../src/services/sql';

/** nitro-sqlite reads integers as doubles, and text up to its first NUL. */
function convertColumnValue(value: unknown): unknown {
  if (typeof value === 'string' && value.includes('\0')) {
    return value.slice(0, value.indexOf('\0'));
  }
  return typeof value === 'bigint' ? Number(value) : value;
}

/**
 * Runs `statement` as nitro-sqlite does: text after the first statement is
 * ignored, an `undefined` parameter throws and a missing one binds NULL.
 */
export function executeStatement(
  database: Database,
  statement: string,
  parameters: SqlValue[] = [],
): Record<string, unknown>[] {
  const undefinedIndex = parameters.findIndex(value => value === undefined);
  if (undefinedIndex !== -1) {
    throw new TypeError(`parameters[${undefinedIndex}] is undefined`);
  }
  const prepared = database.prepare(statement);
  try {
    if (parameters.length > 0) {
      prepared.bind(parameters);
    }
    const rows = [];
    let columnNames: string[] | undefined;
    while (prepared.step()) {
      columnNames ??= prepared.getColumnNames();
      const values = prepared.get([]);
      const row: Record<string, unknown> = {};
      columnNames.forEach((name, index) => {
        row[name] = convertColumnValue(values[index]);
      });
      rows.push(row);
    }
    return rows;
  } finally {
    prepared.finalize();
  }
}
