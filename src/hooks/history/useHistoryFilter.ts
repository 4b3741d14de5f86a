import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import type { MonthKey } from '../../modules/history/types';
import type { ProductOrder } from '../../modules/products/types';
import { useHistoryOverview } from './useTripHistory';

export const HISTORY_VIEWS = ['trips', 'products'] as const;

interface Selection {
  view: (typeof HISTORY_VIEWS)[number];
  /** Applies to both views, so a search among trips leads on to its products. */
  searchText: string;
  month: MonthKey | null;
  order: ProductOrder;
}

export type HistoryFilterState = ReturnType<typeof useHistoryFilter>;

const NO_FILTER = { searchText: '', month: null };

export function useHistoryFilter() {
  const { params } = useRoute();
  const overview = useHistoryOverview();
  const [selection, setSelection] = useState<Selection>({
    ...NO_FILTER,
    view: 'trips',
    order: 'mostBought',
  });
  const updateFilter = (changes: Partial<Selection>) =>
    setSelection(current => ({ ...current, ...changes }));

  // "See all" passes new `params`. An old filter must not hide a new trip either.
  const tripCount = overview?.tripCount ?? Infinity;
  const [previous, setPrevious] = useState({ params, tripCount });
  if (params !== previous.params || tripCount !== previous.tripCount) {
    setPrevious({ params, tripCount });
    if (params && params !== previous.params) {
      updateFilter({ ...NO_FILTER, view: 'trips' });
    } else if (tripCount > previous.tripCount) {
      updateFilter(NO_FILTER);
    }
  }
  // The selected month's last trip can be deleted or reopened.
  if (selection.month && overview?.months.includes(selection.month) === false) {
    updateFilter({ month: null });
  }

  return {
    ...selection,
    overview,
    updateFilter,
    clearFilter: () => updateFilter(NO_FILTER),
  };
}
