import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { queryKeys } from '../../store/queryKeys';
import { useRuntime } from '../shared/contexts';

const MAX_STORE_SUGGESTIONS = 6;

export function useStoreSuggestions(searchText: string): string[] {
  const { trips } = useRuntime().storage;
  const { data = [] } = useQuery({
    queryKey: queryKeys.createPurchaseKey('storeSuggestions', searchText),
    queryFn: () => trips.suggestStoreNames(searchText, MAX_STORE_SUGGESTIONS),
    placeholderData: keepPreviousData,
  });
  return data;
}

/** The limit and tax of the latest trip to `storeName`; null for a new store. */
export function useStorePreferences(storeName: string) {
  const { trips } = useRuntime().storage;
  const { data = null } = useQuery({
    queryKey: queryKeys.createPurchaseKey('storePreferences', storeName),
    queryFn: () => trips.getStorePreferences(storeName),
  });
  return data;
}
