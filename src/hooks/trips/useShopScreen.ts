import { useQuery } from '@tanstack/react-query';
import { createRecentTripsQuery } from '../../store/homeQueries';
import { useRuntime } from '../shared/contexts';
import { useMonthlyBudget } from './useMonthlyBudget';

export function useShopScreen() {
  const { storage } = useRuntime();
  const { query: monthQuery, spending, activeTrip } = useMonthlyBudget();
  const tripQuery = useQuery(createRecentTripsQuery(storage));
  return {
    activeTrip,
    spending,
    recentTrips: tripQuery.data?.entries,
    pendingQuery: spending ? tripQuery : monthQuery,
  };
}
