import { roundToStep, sumValues } from '../checkout/amounts';
import type { FractionDigits } from '../checkout/types';
import { addMonths } from '../history/months';
import type { MonthKey, MonthSpan, MonthSummary } from '../history/types';
import { ExactDecimal } from '../money/minorUnits';
import type { AnalyticsRange } from './types';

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

/** Drops the leading empty months and totals the rest. */
export function calculateReportTotals(
  summaries: MonthSummary[],
  fractionDigits: FractionDigits,
) {
  const firstIndex = summaries.findIndex(month => month.tripCount > 0);
  const months = firstIndex < 0 ? [] : summaries.slice(firstIndex);
  const totalMinor = sumValues(months.map(month => month.totalMinor));
  const tripCount = sumValues(months.map(month => month.tripCount));
  const calculateAverage = (count: number) =>
    roundToStep(ExactDecimal.div(totalMinor, count || 1), fractionDigits);
  return {
    months,
    totalMinor,
    savedMinor: sumValues(months.map(month => month.savedMinor)),
    tripCount,
    averageTripMinor: calculateAverage(tripCount),
    averageMonthMinor: calculateAverage(months.length),
  };
}

/** A whole percentage that never rounds some to none or to all: "0", "<1", "23", ">99". */
export function formatPercentage(ratio: number): string {
  const percent = Math.round(100 * ratio);
  if (ratio > 0 && ratio < 0.01) {
    return '<1';
  }
  return percent === 100 && ratio < 1 ? '>99' : String(percent);
}
