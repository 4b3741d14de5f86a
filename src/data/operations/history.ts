import { sumValues } from '../../modules/checkout/amounts';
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
import { createSearchKey } from '../../modules/text/textKeys';
import type { SqlExecutor } from '../../services/sql';
import { buildSearch } from '../products/search';
import { assertStoredTimestamps } from '../rows/columns';
import { selectValues } from '../rows/statements';
import { selectTrips } from '../rows/tripRows';
import type { StorageContext } from '../storageContext';

const ALL_TIME: TimeRange = { start: '0000', end: '9999' };

/** Resolves null when no trip is completed. */
export async function selectHistorySpan(
  sql: SqlExecutor,
): Promise<MonthSpan | null> {
  const [firstTime = null, lastTime = null] = await selectValues<string | null>(
    sql,
    `SELECT min(completedAt) FROM trips WHERE state = 'completed'
     UNION ALL SELECT max(completedAt) FROM trips WHERE state = 'completed'`,
  );
  assertStoredTimestamps(firstTime, lastTime);
  return firstTime === null || lastTime === null
    ? null
    : [getMonthKey(firstTime), getMonthKey(lastTime)];
}

/** One summary for each of `months`, in the same order. */
export function selectMonthSummaries(
  sql: SqlExecutor,
  months: MonthKey[],
): Promise<MonthSummary[]> {
  return sql.execute(
    `SELECT value ->> 'month' AS month,
       coalesce(sum(spentMinor), 0) AS totalMinor,
       coalesce(sum(savedMinor), 0) AS savedMinor,
       count(completedAt) AS tripCount
     FROM json_each(?) AS months LEFT JOIN trips ON state = 'completed'
       AND completedAt >= value ->> 'start' AND completedAt < value ->> 'end'
     GROUP BY months.rowid ORDER BY months.rowid`,
    [JSON.stringify(months.map(month => ({ month, ...getMonthRange(month) })))],
  );
}

/** The unknown store's search key is bound to ?5, and the words from ?6. */
function buildTripSearch(searchText: string) {
  const { parameters, buildConditions } = buildSearch(searchText, 6);
  const storeConditions = buildConditions('ifnull(stores.searchKey, ?5)');
  const itemConditions = buildConditions('items.searchKey');
  const fromItems =
    'FROM items INDEXED BY itemsBySearchKey WHERE tripId = trips.id';
  const conditions = itemConditions.map(
    (condition, index) =>
      `AND (${storeConditions[index]} OR EXISTS (SELECT 1 ${fromItems} AND ${condition}))`,
  );
  // A word that the store matches says little about which item was meant.
  const scores = itemConditions.map(
    (condition, index) =>
      `${condition} * iif(${storeConditions[index]}, 1, 100)`,
  );
  return {
    parameters,
    conditions: conditions.join(' '),
    matchedItemQuery: `(SELECT name ${fromItems} AND (${itemConditions.join(' OR ')})
      ORDER BY ${scores.join(' + ')} DESC)`,
  };
}

export async function listTrips(
  { database }: StorageContext,
  { searchText, unknownStoreName = '', month }: HistoryFilter,
  { cursor, limit }: { cursor: HistoryCursor | null; limit: number },
): Promise<HistoryPage> {
  const { start, end } = month === null ? ALL_TIME : getMonthRange(month);
  const { completedAt, id } = cursor ?? { completedAt: end, id: '' };
  const { parameters, conditions, matchedItemQuery } =
    buildTripSearch(searchText);
  const searchParameters = conditions
    ? [createSearchKey(unknownStoreName), ...parameters]
    : [];
  const trips = await selectTrips<HistoryEntry>(
    database,
    `WHERE state = 'completed' AND completedAt >= ?1 AND (completedAt, id) < (?2, ?3)
       ${conditions} ORDER BY completedAt DESC, id DESC LIMIT ?4`,
    [start, completedAt, id, limit + 1, ...searchParameters],
    `${conditions ? matchedItemQuery : 'NULL'} AS matchedItemName`,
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
    tripCount: sumValues(summaries.map(summary => summary.tripCount)),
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
  return summary ?? { month, totalMinor: 0, savedMinor: 0, tripCount: 0 };
}
