import { queryOptions } from '@tanstack/react-query';
import type { Storage } from '../data/repositories';
import type { MonthKey } from '../modules/history/types';
import { queryKeys } from './queryKeys';

const RECENT_TRIP_COUNT = 3;
/** Keeps a result that was prefetched at launch until Home has mounted. */
const GC_TIME_MS = 5000;

export function createMonthQuery({ history }: Storage, month: MonthKey) {
  return queryOptions({
    queryKey: queryKeys.createHistoryKey('month', month),
    queryFn: () => history.getMonthSummary(month),
    gcTime: GC_TIME_MS,
  });
}

export function createRecentTripsQuery({ history }: Storage) {
  return queryOptions({
    queryKey: queryKeys.createHistoryKey('recentTrips'),
    queryFn: () =>
      history.listTrips(
        { searchText: '', month: null },
        { cursor: null, limit: RECENT_TRIP_COUNT },
      ),
    gcTime: GC_TIME_MS,
  });
}
