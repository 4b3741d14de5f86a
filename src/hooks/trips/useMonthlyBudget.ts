import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { calculateMonthSpending } from '../../modules/budget/monthlyBudget';
import { getMonthKey } from '../../modules/history/months';
import { createMonthQuery } from '../../store/homeQueries';
import { useRuntime } from '../shared/contexts';
import { usePreferences } from '../shared/usePreferences';
import { useToday } from '../shared/useToday';

/** `spending` is undefined until the current month has loaded. */
export function useMonthlyBudget() {
  const { storage, activeTripStore } = useRuntime();
  const { monthlyBudgetMinor: budgetMinor } = usePreferences();
  const activeTrip = useStore(activeTripStore, state => state.activeTrip?.trip);
  const today = useToday();
  const month = getMonthKey(today);
  const query = useQuery({
    ...createMonthQuery(storage, month),
    placeholderData: keepPreviousData,
  });
  return {
    query,
    activeTrip,
    spending:
      query.data &&
      calculateMonthSpending(query.data, { activeTrip, budgetMinor, today }),
  };
}
