import type { SqlExecutor, SqlValue } from '../../services/sql';
import { hasErrorCode } from '../errors';
import { isCorruptionError } from '../identifyError';

/** A row whose values are not validated. */
export type RawRow = Record<string, unknown>;

export interface TableScan {
  keys: string[];
  readRows(key: string): Promise<RawRow[]>;
}

type ScanPosition = [afterRowId: number, limit: number];

/** What a damaged schema entry or record length causes. */
const INDIRECT_DAMAGE = /no such (table|column)|too big/;
const ROWS_PER_QUERY = 50;
/** The scan ends when this many consecutive rowids are unreadable. */
const MAX_UNREADABLE_SPAN = 10_000_000;

/** Resolves null when `read` meets damage. Any other failure rejects, so it loses nothing. */
export function readUnlessDamaged<Value>(
  read: Promise<Value>,
): Promise<Value | null> {
  return read.catch(error => {
    if (
      hasErrorCode(error, 'damagedDatabase') ||
      isCorruptionError(error) ||
      INDIRECT_DAMAGE.test(String(error))
    ) {
      return null;
    }
    throw error;
  });
}

/** Takes every value from the table, because a damaged index can point to any row. */
export async function selectRowsByIndex(
  sql: SqlExecutor,
  table: string,
  keyColumn: string,
  keys: SqlValue[],
): Promise<RawRow[]> {
  const rows = await readUnlessDamaged(
    sql.execute<RawRow>(
      `SELECT * FROM ${table} WHERE rowid IN (SELECT rowid FROM ${table}
         WHERE ${keyColumn} IN (SELECT value FROM json_each(?)))`,
      [JSON.stringify(keys)],
    ),
  );
  return rows ?? [];
}

/**
 * Reads `table` without its indexes, stepping over damaged pages. Keeps only the
 * positions at which each value of `keyColumn` occurs, to read them again.
 */
export async function scanTable(
  sql: SqlExecutor,
  table: string,
  keyColumn: string,
): Promise<TableScan> {
  const readPage = (position: ScanPosition) =>
    readUnlessDamaged(
      sql.execute<RawRow>(
        `SELECT rowid, * FROM ${table} WHERE rowid > ? ORDER BY rowid LIMIT ?`,
        position,
      ),
    );
  const positionsByKey = new Map<string, Set<ScanPosition>>();
  let position: ScanPosition = [0, ROWS_PER_QUERY];
  let unreadableSpan = 0;

  while (unreadableSpan < MAX_UNREADABLE_SPAN) {
    const [afterRowId, limit]: ScanPosition = position;
    const rows = await readPage(position);
    for (const row of rows ?? []) {
      const key = String(row[keyColumn]);
      const positions = positionsByKey.get(key) ?? new Set();
      positionsByKey.set(key, positions.add(position));
    }
    if (rows && rows.length < limit) {
      break;
    }
    // One damaged rowid must not make the scan skip rows or run backwards.
    const lastRowId = rows
      ? Math.min(...rows.slice(-2).map(row => Number(row.rowid)))
      : 0;
    if (lastRowId > afterRowId) {
      position = [lastRowId, Math.min(limit * 2, ROWS_PER_QUERY)];
      unreadableSpan = 0;
    } else if (!rows && limit > 1) {
      position = [afterRowId, 1];
    } else {
      // The step grows with the damaged range, and overshoots it by at most 1%.
      const step = 1 + Math.floor(unreadableSpan / 100);
      position = [afterRowId + step, limit];
      unreadableSpan += step;
    }
  }

  return {
    keys: [...positionsByKey.keys()],
    async readRows(key) {
      const rows: RawRow[] = [];
      for (const keyPosition of positionsByKey.get(key) ?? []) {
        rows.push(...((await readPage(keyPosition)) ?? []));
      }
      return rows.filter(row => row[keyColumn] === key);
    },
  };
}
