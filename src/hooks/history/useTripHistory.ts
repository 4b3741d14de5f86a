import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useDeferredValue, useMemo, useState } from 'react';
import type {
  HistoryCursor,
  HistoryEntry,
  HistoryPage,
  MonthKey,
  MonthSummary,
} from '../../modules/history/types';
import { getMonthKey } from '../../modules/history/months';
import { queryKeys } from '../../store/queryKeys';
import { useRuntime } from '../shared/contexts';

const PAGE_SIZE = 20;

export type TripHistory = ReturnType<typeof useTripHistory>;

export interface HistoryRow {
  entry: HistoryEntry;
  /** Set on the first row of each month. */
  monthSummary: MonthSummary | undefined;
}

function toHistoryRows(pages: HistoryPage[]): HistoryRow[] {
  let previousMonth: MonthKey | undefined;
  return pages.flatMap(({ entries, months }) =>
    entries.map(entry => {
      const month = getMonthKey(entry.completedAt);
      const monthSummary =
        month === previousMonth
          ? undefined
          : months.find(summary => summary.month === month);
      previousMonth = month;
      return { entry, monthSummary };
    }),
  );
}

export function useHistoryOverview() {
  const { history } = useRuntime().storage;
  return useQuery({
    queryKey: queryKeys.createHistoryKey('overview'),
    queryFn: () => history.getOverview(),
  }).data;
}

export function useTripHistory() {
  const { history } = useRuntime().storage;
  const [searchText, setSearchText] = useState('');
  const [month, selectMonth] = useState<MonthKey | null>(null);
  const filter = { searchText: useDeferredValue(searchText), month };

  const tripsQuery = useInfiniteQuery({
    queryKey: queryKeys.createHistoryKey('trips', filter),
    queryFn: ({ pageParam }) =>
      history.listTrips(filter, { cursor: pageParam, limit: PAGE_SIZE }),
    initialPageParam: null as HistoryCursor | null,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
  });
  const pages = tripsQuery.data?.pages;
  // Queries run in this order, and only the overview's cost grows with the history.
  const overview = useHistoryOverview();

  // The selected month's last trip can be deleted or reopened.
  if (month !== null && overview?.months.includes(month) === false) {
    selectMonth(null);
  }

  return {
    overview,
    tripsQuery,
    rows: useMemo(() => pages && toHistoryRows(pages), [pages]),
    searchText,
    month,
    setSearchText,
    selectMonth,
    loadNextPage() {
      if (tripsQuery.hasNextPage && !tripsQuery.isFetching) {
        tripsQuery.fetchNextPage();
      }
    },
    clearFilters() {
      setSearchText('');
      selectMonth(null);
    },
  };
}
