import {
  calculateReportTotals,
  getReportSpan,
} from '../../modules/analytics/report';
import type {
  AnalyticsRange,
  AnalyticsReport,
  ExpensiveItem,
  PriceChange,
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
import { TRIP_IN_RANGE } from '../products/fragments';
import { ITEM_PRODUCT_ID } from '../products/identityRows';
import { selectPriceChanges } from '../products/priceChanges';
import { selectValue } from '../rows/statements';
import type { StorageContext } from '../storageContext';
import { selectHistorySpan, selectMonthSummaries } from './history';
import { getSettings } from './settings';

const TOP_STORE_COUNT = 5;
const EXPENSIVE_ITEM_COUNT = 10;

type NullableFields<Name extends string> = Record<Name, string | null>;

function selectTopStores(sql: SqlExecutor, { start, end }: TimeRange) {
  return sql.execute<StoreSpending>(
    `SELECT (SELECT name FROM stores WHERE storeKey = trips.storeKey) AS storeName,
       sum(spentMinor) AS totalMinor, count(*) AS tripCount
     FROM trips INDEXED BY tripsByCompletion WHERE ${TRIP_IN_RANGE}
     GROUP BY storeKey ORDER BY 2 DESC, storeKey NULLS LAST LIMIT ${TOP_STORE_COUNT}`,
    [start, end],
  );
}

/**
 * Reads the price index downwards once: each statement resumes after the last
 * result and skips the items that share a product or a name with a result.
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
  const searchKeys: (string | null)[] = [];
  while (tripIds?.min && items.length < EXPENSIVE_ITEM_COUNT) {
    const previous = items[items.length - 1];
    const [row] = await sql.execute<
      ExpensiveItem & NullableFields<'searchKey'>
    >(
      `SELECT items.id, tripId, itemNumber, unitPriceMinor, saleUnit, searchKey,
         ${ITEM_PRODUCT_ID} AS productId,
         ifnull((SELECT name FROM productEdits WHERE identityKey = items.identityKey), name) AS name,
         (SELECT name FROM stores WHERE storeKey = trips.storeKey) AS storeName,
         completedAt AS purchasedAt
       FROM items INDEXED BY itemsByPrice CROSS JOIN trips ON trips.id = tripId
       WHERE needsPrice = 0 AND ${TRIP_IN_RANGE} AND +tripId BETWEEN ?3 AND ?4
         AND (unitPriceMinor, tripId, itemNumber) < (?5, ?6, ?7)
         AND (searchKey IN (SELECT value FROM json_each(?8))) IS NOT TRUE
         AND (productId IN (SELECT value FROM json_each(?9))) IS NOT TRUE
       ORDER BY unitPriceMinor DESC, tripId DESC, itemNumber DESC LIMIT 1`,
      [
        start,
        end,
        tripIds.min,
        tripIds.max,
        previous?.unitPriceMinor ?? MAX_AMOUNT_MINOR + 1,
        previous?.tripId ?? '',
        previous?.itemNumber ?? 0,
        JSON.stringify(searchKeys),
        JSON.stringify(items.map(item => item.productId)),
      ],
    );
    if (!row) {
      break;
    }
    const { searchKey, ...item } = row;
    items.push(item);
    searchKeys.push(searchKey);
  }
  return items;
}

async function selectReportSpan(
  { database, getCurrentTime }: StorageContext,
  range: AnalyticsRange,
) {
  return getReportSpan(
    range,
    getMonthKey(getCurrentTime()),
    await selectHistorySpan(database),
  );
}

export async function getReport(
  context: StorageContext,
  range: AnalyticsRange,
): Promise<AnalyticsReport> {
  const { database } = context;
  const { fractionDigits } = await getSettings(context);
  const span = await selectReportSpan(context, range);
  const timeRange = getMonthRange(...span);
  const months = await selectMonthSummaries(database, listMonths(...span));
  const overBudgetTripCount = await selectValue<number>(
    database,
    `SELECT count(*) FROM trips WHERE ${TRIP_IN_RANGE} AND spentMinor > budgetMinor`,
    [timeRange.start, timeRange.end],
  );
  return {
    ...calculateReportTotals(months, fractionDigits),
    overBudgetTripCount: overBudgetTripCount ?? 0,
    topStores: await selectTopStores(database, timeRange),
    expensiveItems: await selectExpensiveItems(database, timeRange),
  };
}

/** The largest rises, then the largest falls. Each product appears with its largest change. */
export async function listPriceChanges(
  context: StorageContext,
  range: AnalyticsRange,
): Promise<PriceChange[]> {
  const span = await selectReportSpan(context, range);
  return selectPriceChanges(context.database, getMonthRange(...span));
}
