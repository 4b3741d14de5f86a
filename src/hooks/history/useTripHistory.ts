import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  HistoryCursor,
  HistoryEntry,
  HistoryFilter,
  HistoryPage,
  MonthKey,
  MonthSummary,
} from '../../modules/history/types';
import { getMonthKey } from '../../modules/history/months';
import { queryKeys } from '../../store/queryKeys';
import { useRuntime } from '../shared/contexts';

const PAGE_SIZE = 20;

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

export function useTripHistory({ searchText, month }: HistoryFilter) {
  const { t } = useTranslation();
  const { history } = useRuntime().storage;
  const filter = {
    searchText: useDeferredValue(searchText),
    unknownStoreName: t('trip.unknownStore'),
    month,
  };
  const tripsQuery = useInfiniteQuery({
    queryKey: queryKeys.createHistoryKey('trips', filter),
    queryFn: ({ pageParam }) =>
      history.listTrips(filter, { cursor: pageParam, limit: PAGE_SIZE }),
    initialPageParam: null as HistoryCursor | null,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
  });
  const pages = tripsQuery.data?.pages;
  return {
    tripsQuery,
    rows: useMemo(() => pages && toHistoryRows(pages), [pages]),
  };
}
