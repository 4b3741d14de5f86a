import type { MonthKey } from '../history/types';
import type { MinorAmount } from '../money/types';

interface AxisTick {
  index: number;
  month: MonthKey;
  /** False when the year alone labels the tick. */
  showsMonthName: boolean;
  /** Set on the first tick of each year, when the axis spans more than one. */
  year: string | null;
}

/** From this length, `months` holds at least two Januaries and month names would repeat. */
const YEAR_TICK_MONTH_COUNT = 24;

/** Selects at most `maxCount` evenly spaced ticks, counting back from the latest. */
export function selectAxisTicks(
  months: MonthKey[],
  maxCount: number,
): AxisTick[] {
  const getYear = (month?: MonthKey) => month?.slice(0, 4) ?? null;
  const showsMonthName = months.length < YEAR_TICK_MONTH_COUNT;
  const spansYears = getYear(months[0]) !== getYear(months[months.length - 1]);
  const ticks = months
    .map((month, index) => ({ index, month, showsMonthName }))
    .filter(({ month }) => showsMonthName || month.endsWith('-01'));
  const stride = Math.ceil(ticks.length / maxCount);
  return ticks
    .map((tick, position) => {
      const year = getYear(tick.month);
      const startsYear = year !== getYear(ticks[position - stride]?.month);
      return { ...tick, year: spansYears && startsYear ? year : null };
    })
    .filter((_tick, position) => (ticks.length - 1 - position) % stride === 0);
}

/** Three or four round amounts, ascending, that enclose `amountsMinor`. */
export function selectAmountTicks(
  amountsMinor: MinorAmount[],
  minStepMinor: MinorAmount,
): MinorAmount[] {
  const lowestMinor = Math.min(...amountsMinor);
  const highestMinor = Math.max(...amountsMinor);
  // The second term keeps a change of one cent from filling the chart.
  const minStep = Math.max(
    (highestMinor - lowestMinor) / 2,
    highestMinor / 25,
    minStepMinor,
  );
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step =
    magnitude * ([1, 2, 5].find(factor => factor * magnitude >= minStep) ?? 10);
  const first = Math.max(0, Math.ceil(lowestMinor / step) - 1);
  const last = Math.max(first + 2, Math.ceil(highestMinor / step));
  return Array.from(
    { length: last - first + 1 },
    (_, index) => (first + index) * step,
  );
}
