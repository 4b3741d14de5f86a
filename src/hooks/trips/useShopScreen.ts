import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../../store/queryKeys';
import { useRuntime } from '../shared/contexts';
import { useMonthlyBudget } from './useMonthlyBudget';

const RECENT_TRIP_COUNT = 3;

export function useShopScreen() {
  const { history } = useRuntime().storage;
  const { query: monthQuery, spending, activeTrip } = useMonthlyBudget();
  const tripQuery = useQuery({
    queryKey: queryKeys.createHistoryKey('recentTrips'),
    queryFn: () =>
      history.listTrips(
        { searchText: '', month: null },
        { cursor: null, limit: RECENT_TRIP_COUNT },
      ),
  });
  return {
    activeTrip,
    spending,
    recentTrips: tripQuery.data?.entries,
    pendingQuery: spending ? tripQuery : monthQuery,
  };
}
