import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { AnalyticsRange } from '../../modules/analytics/types';
import { queryKeys } from '../../store/queryKeys';
import { useRuntime } from '../shared/contexts';
import { usePreferences } from '../shared/usePreferences';

export function useSpendingReport() {
  const { analytics } = useRuntime().storage;
  const { fractionDigits } = usePreferences();
  const [range, setRange] = useState<AnalyticsRange>(6);
  const reportQuery = useQuery({
    queryKey: queryKeys.createHistoryKey('analytics', range, fractionDigits),
    queryFn: () => analytics.getReport(range),
    placeholderData: keepPreviousData,
  });
  return { range, setRange, reportQuery };
}

/** Apart from the report, which does not wait for this scan of every item in `range`. */
export function usePriceChanges(range: AnalyticsRange) {
  const { analytics } = useRuntime().storage;
  return useQuery({
    queryKey: queryKeys.createHistoryKey('priceChanges', range),
    queryFn: () => analytics.listPriceChanges(range),
    placeholderData: keepPreviousData,
  });
}
