import type { MonthKey } from '../history/types';

interface AxisTick {
  index: number;
  month: MonthKey;
  /** Set when the tick is labelled with its year instead of its month. */
  year?: string;
}

/** From this length, `months` holds at least two Januaries and month names would repeat. */
const YEAR_TICK_MONTH_COUNT = 24;

/** Selects at most `maxCount` evenly spaced ticks, counting back from the latest. */
export function selectAxisTicks(
  months: MonthKey[],
  maxCount: number,
): AxisTick[] {
  const monthTicks = months.map((month, index) => ({ index, month }));
  const ticks =
    months.length < YEAR_TICK_MONTH_COUNT
      ? monthTicks
      : monthTicks
          .filter(({ month }) => month.endsWith('-01'))
          .map(tick => ({ ...tick, year: tick.month.slice(0, 4) }));
  const stride = Math.ceil(ticks.length / maxCount);
  return ticks.filter(
    (_tick, position) => (ticks.length - 1 - position) % stride === 0,
  );
}
