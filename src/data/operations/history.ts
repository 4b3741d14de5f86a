import {
  getMonthKey,
  getMonthRange,
  listMonths,
  type TimeRange,
} from '../../modules/history/months';
import type {
  HistoryCursor,
  HistoryEntry,
  HistoryFilter,
  HistoryOverview,
  HistoryPage,
  MonthKey,
  MonthSpan,
  MonthSummary,
} from '../../modules/history/types';
import type { SqlExecutor } from '../../services/sql';
import { buildSearch, selectValues } from '../rows/statements';
import { selectTrips } from '../rows/tripRows';
import type { StorageContext } from '../storageContext';

const ALL_TIME: TimeRange = { start: '0000', end: '9999' };

/** Resolves null when no trip is completed. */
export async function selectHistorySpan(
  sql: SqlExecutor,
): Promise<MonthSpan | null> {
  const [firstTime, lastTime] = await selectValues<string | null>(
    sql,
    `SELECT min(completedAt) FROM trips WHERE state = 'completed'
     UNION ALL SELECT max(completedAt) FROM trips WHERE state = 'completed'`,
  );
  return firstTime && lastTime
    ? [getMonthKey(firstTime), getMonthKey(lastTime)]
    : null;
}

/** One summary for each of `months`, in the same order. */
export function selectMonthSummaries(
  sql: SqlExecutor,
  months: MonthKey[],
): Promise<MonthSummary[]> {
  return sql.execute(
    `SELECT value ->> 'month' AS month,
       coalesce(sum(totalMinor), 0) AS totalMinor,
       coalesce(sum(discountMinor), 0) AS discountMinor,
       count(completedAt) AS tripCount
     FROM json_each(?) AS months LEFT JOIN trips ON state = 'completed'
       AND completedAt >= value ->> 'start' AND completedAt < value ->> 'end'
     GROUP BY months.rowid ORDER BY months.rowid`,
    [JSON.stringify(months.map(month => ({ month, ...getMonthRange(month) })))],
  );
}

export async function listTrips(
  { database }: StorageContext,
  { searchText, month }: HistoryFilter,
  { cursor, limit }: { cursor: HistoryCursor | null; limit: number },
): Promise<HistoryPage> {
  const { start, end } = month === null ? ALL_TIME : getMonthRange(month);
  const { completedAt, id } = cursor ?? { completedAt: end, id: '' };
  const { words, buildCondition } = buildSearch(searchText, 5);
  const matchedItemQuery = `(SELECT name FROM items INDEXED BY itemsBySearchKey
    WHERE tripId = trips.id AND ${buildCondition('searchKey')})`;
  const trips = await selectTrips<HistoryEntry>(
    database,
    `WHERE state = 'completed' AND completedAt >= ?1 AND (completedAt, id) < (?2, ?3)
       AND (${buildCondition('stores.searchKey')} OR matchedItemName IS NOT NULL)
     ORDER BY completedAt DESC, id DESC LIMIT ?4`,
    [start, completedAt, id, limit + 1, ...words],
    `${words.length > 0 ? matchedItemQuery : 'NULL'} AS matchedItemName`,
  );
  const entries = trips.slice(0, limit);
  const months = new Set(entries.map(entry => getMonthKey(entry.completedAt)));
  const lastEntry = trips.length > limit ? entries[limit - 1] : undefined;
  return {
    entries,
    months: await selectMonthSummaries(database, [...months]),
    nextCursor: lastEntry
      ? { completedAt: lastEntry.completedAt, id: lastEntry.id }
      : null,
  };
}

export async function getOverview({
  database,
}: StorageContext): Promise<HistoryOverview> {
  const span = await selectHistorySpan(database);
  const months = span ? listMonths(...span).reverse() : [];
  const summaries = await selectMonthSummaries(database, months);
  return {
    tripCount: summaries.reduce((sum, { tripCount }) => sum + tripCount, 0),
    months: summaries.flatMap(({ month, tripCount }) =>
      tripCount > 0 ? [month] : [],
    ),
  };
}

export async function getMonthSummary(
  { database }: StorageContext,
  month: MonthKey,
): Promise<MonthSummary> {
  const [summary] = await selectMonthSummaries(database, [month]);
  return summary ?? { month, totalMinor: 0, discountMinor: 0, tripCount: 0 };
}
