import { addMonths } from '../history/months';
import type { MonthKey, MonthSpan, MonthSummary } from '../history/types';
import { ExactDecimal } from '../money/minorUnits';
import type { AnalyticsRange, AnalyticsReport } from './types';

/** `all` also covers trips dated after `currentMonth` by a wrong clock. */
export function getReportSpan(
  range: AnalyticsRange,
  currentMonth: MonthKey,
  historySpan: MonthSpan | null,
): MonthSpan {
  if (range !== 'all') {
    return [addMonths(currentMonth, 1 - range), currentMonth];
  }
  const [firstMonth, lastMonth] = historySpan ?? [currentMonth, currentMonth];
  return [firstMonth, lastMonth > currentMonth ? lastMonth : currentMonth];
}

/** Drops the leading empty months and totals the rest. The average rounds half up. */
export function calculateReportTotals(
  months: MonthSummary[],
): Pick<
  AnalyticsReport,
  'months' | 'totalMinor' | 'tripCount' | 'averageTripMinor'
> {
  const totalMinor = months.reduce((sum, month) => sum + month.totalMinor, 0);
  const tripCount = months.reduce((sum, month) => sum + month.tripCount, 0);
  if (tripCount === 0) {
    return { months: [], totalMinor, tripCount, averageTripMinor: 0 };
  }
  const average = new ExactDecimal(totalMinor).dividedBy(tripCount);
  return {
    months: months.slice(months.findIndex(month => month.tripCount > 0)),
    totalMinor,
    tripCount,
    averageTripMinor: average.round().toNumber(),
  };
}
