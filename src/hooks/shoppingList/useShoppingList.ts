import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { matchEntries } from '../../modules/shoppingList/entryMatching';
import { estimateEntries } from '../../modules/shoppingList/entryPricing';
import { queryKeys } from '../../store/queryKeys';
import { useRuntime } from '../shared/contexts';
import { usePreferences } from '../shared/usePreferences';

export type ShoppingList = ReturnType<typeof useShoppingList>;

/** The list, ticked off against the active trip and priced at its store. */
export function useShoppingList() {
  const { storage, activeTripStore } = useRuntime();
  const { fractionDigits } = usePreferences();
  const activeTrip = useStore(activeTripStore, state => state.activeTrip);
  const storeName = activeTrip?.trip.storeName ?? null;
  const query = useQuery({
    queryKey: queryKeys.createPurchaseKey('shoppingList', storeName),
    queryFn: () => storage.shoppingList.getEntries(storeName),
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });
  const entries = query.data;
  const list = useMemo(() => {
    const matches = matchEntries(entries ?? [], activeTrip);
    return {
      ...matches,
      estimate: estimateEntries(
        matches.openEntries,
        activeTrip,
        fractionDigits,
      ),
    };
  }, [entries, activeTrip, fractionDigits]);
  return { ...list, query, activeTrip, storeName };
}
