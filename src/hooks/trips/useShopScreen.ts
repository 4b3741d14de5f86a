import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { getMonthKey } from '../../modules/history/months';
import { queryKeys } from '../../store/queryKeys';
import { useRuntime } from '../shared/contexts';

const RECENT_TRIP_COUNT = 3;

export function useShopScreen() {
  const { storage, activeTripStore } = useRuntime();
  const summaryQuery = useQuery({
    queryKey: queryKeys.createHistoryKey('home'),
    async queryFn() {
      const [currentMonth, { entries }] = await Promise.all([
        storage.history.getMonthSummary(getMonthKey(new Date())),
        storage.history.listTrips(
          { searchText: '', month: null },
          { cursor: null, limit: RECENT_TRIP_COUNT },
        ),
      ]);
      return { currentMonth, recentTrips: entries };
    },
  });
  return {
    summaryQuery,
    activeTrip: useStore(activeTripStore, state => state.activeTrip?.trip),
  };
}
