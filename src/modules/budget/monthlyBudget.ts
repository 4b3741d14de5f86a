import dayjs from 'dayjs';
import { getMonthKey } from '../history/months';
import type { MonthSummary } from '../history/types';
import type { MinorAmount } from '../money/types';
import type { Trip } from '../trips/types';
import { calculateBudgetStatus } from './budgetStatus';

export type MonthSpending = ReturnType<typeof calculateMonthSpending>;

interface MonthContext {
  activeTrip: Trip | undefined;
  budgetMinor: MinorAmount | null;
  today: Date;
}

/** Includes the active trip, unless it was reopened from another month. */
export function calculateMonthSpending(
  summary: MonthSummary,
  { activeTrip, budgetMinor, today }: MonthContext,
) {
  const activeMinor =
    activeTrip && getMonthKey(activeTrip.completedAt ?? today) === summary.month
      ? activeTrip.spentMinor
      : 0;
  const totalMinor = summary.totalMinor + activeMinor;
  return {
    ...summary,
    totalMinor,
    includesActiveTrip: activeMinor > 0,
    /** Includes today. */
    remainingDayCount: dayjs(today).daysInMonth() - today.getDate() + 1,
    budgetStatus:
      budgetMinor === null
        ? null
        : calculateBudgetStatus({ totalMinor, budgetMinor }),
  };
}
