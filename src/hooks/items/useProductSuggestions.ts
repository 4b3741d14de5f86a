import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { queryKeys } from '../../store/queryKeys';
import { useRuntime } from '../shared/contexts';

interface SuggestionQuery {
  /** Blank text suggests frequent products. */
  searchText: string;
  storeName: string | null;
  limit: number;
  excludedTripId?: string;
}

export function useProductSuggestions(query: SuggestionQuery) {
  const { products } = useRuntime().storage;
  const { data = [] } = useQuery({
    queryKey: queryKeys.createPurchaseKey('suggestions', query),
    queryFn: () => products.suggestProducts(query),
    placeholderData: keepPreviousData,
  });
  return data;
}
