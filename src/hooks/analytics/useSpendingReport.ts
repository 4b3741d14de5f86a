import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { AnalyticsRange } from '../../modules/analytics/types';
import { queryKeys } from '../../store/queryKeys';
import { useRuntime } from '../shared/contexts';

export function useSpendingReport() {
  const { analytics } = useRuntime().storage;
  const [range, setRange] = useState<AnalyticsRange>(6);
  const reportQuery = useQuery({
    queryKey: queryKeys.createHistoryKey('analytics', range),
    queryFn: () => analytics.getReport(range),
    placeholderData: keepPreviousData,
  });
  return { range, setRange, reportQuery };
}
