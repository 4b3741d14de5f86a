import {
  calculateReportTotals,
  getReportSpan,
} from '../../modules/analytics/report';
import type {
  AnalyticsRange,
  AnalyticsReport,
  ExpensiveItem,
  StoreSpending,
} from '../../modules/analytics/types';
import {
  getMonthKey,
  getMonthRange,
  listMonths,
  type TimeRange,
} from '../../modules/history/months';
import { MAX_AMOUNT_MINOR } from '../../modules/money/limits';
import type { SqlExecutor } from '../../services/sql';
import { selectValue } from '../rows/statements';
import type { StorageContext } from '../storageContext';
import { selectHistorySpan, selectMonthSummaries } from './history';

const TOP_STORE_COUNT = 5;
const EXPENSIVE_ITEM_COUNT = 10;
const TRIP_IN_RANGE =
  "state = 'completed' AND completedAt >= ?1 AND completedAt < ?2";

type NullableFields<Name extends string> = Record<Name, string | null>;

function selectTopStores(sql: SqlExecutor, { start, end }: TimeRange) {
  return sql.execute<StoreSpending>(
    `SELECT (SELECT name FROM stores WHERE storeKey = trips.storeKey) AS storeName,
       sum(totalMinor) AS totalMinor, count(*) AS tripCount
     FROM trips INDEXED BY tripsByCompletion WHERE ${TRIP_IN_RANGE}
     GROUP BY storeKey ORDER BY 2 DESC, storeKey NULLS LAST LIMIT ${TOP_STORE_COUNT}`,
    [start, end],
  );
}

/**
 * Reads the price index downwards once: each statement resumes after the last
 * result and skips the items that share a product key or a name with a result.
 */
async function selectExpensiveItems(
  sql: SqlExecutor,
  { start, end }: TimeRange,
): Promise<ExpensiveItem[]> {
  // These bounds reject most items outside the range without reading their trip.
  const [tripIds] = await sql.execute<NullableFields<'min' | 'max'>>(
    `SELECT min(id) AS min, max(id) AS max FROM trips WHERE ${TRIP_IN_RANGE}`,
    [start, end],
  );
  const items: ExpensiveItem[] = [];
  const productKeys: (string | null)[] = [];
  const searchKeys: (string | null)[] = [];
  while (tripIds?.min && items.length < EXPENSIVE_ITEM_COUNT) {
    const previous = items[items.length - 1];
    const [row] = await sql.execute<
      ExpensiveItem & NullableFields<'productKey' | 'searchKey'>
    >(
      `SELECT items.id, tripId, itemNumber, name, unitPriceMinor, productKey, searchKey,
         (SELECT name FROM stores WHERE storeKey = trips.storeKey) AS storeName,
         completedAt AS purchasedAt
       FROM items INDEXED BY itemsByPrice CROSS JOIN trips ON trips.id = tripId
       WHERE needsPrice = 0 AND ${TRIP_IN_RANGE} AND +tripId BETWEEN ?3 AND ?4
         AND (unitPriceMinor, tripId, itemNumber) < (?5, ?6, ?7)
         AND (productKey IN (SELECT value FROM json_each(?8))) IS NOT TRUE
         AND (searchKey IN (SELECT value FROM json_each(?9))) IS NOT TRUE
       ORDER BY unitPriceMinor DESC, tripId DESC, itemNumber DESC LIMIT 1`,
      [
        start,
        end,
        tripIds.min,
        tripIds.max,
        previous?.unitPriceMinor ?? MAX_AMOUNT_MINOR + 1,
        previous?.tripId ?? '',
        previous?.itemNumber ?? 0,
        JSON.stringify(productKeys),
        JSON.stringify(searchKeys),
      ],
    );
    if (!row) {
      break;
    }
    const { productKey, searchKey, ...item } = row;
    items.push(item);
    productKeys.push(productKey);
    searchKeys.push(searchKey);
  }
  return items;
}

export async function getReport(
  { database, getCurrentTime }: StorageContext,
  range: AnalyticsRange,
): Promise<AnalyticsReport> {
  const span = getReportSpan(
    range,
    getMonthKey(getCurrentTime()),
    await selectHistorySpan(database),
  );
  const timeRange = getMonthRange(...span);
  const months = await selectMonthSummaries(database, listMonths(...span));
  const overBudgetTripCount = await selectValue<number>(
    database,
    `SELECT count(*) FROM trips WHERE ${TRIP_IN_RANGE} AND totalMinor > budgetMinor`,
    [timeRange.start, timeRange.end],
  );
  return {
    ...calculateReportTotals(months),
    overBudgetTripCount: overBudgetTripCount ?? 0,
    topStores: await selectTopStores(database, timeRange),
    expensiveItems: await selectExpensiveItems(database, timeRange),
  };
}
