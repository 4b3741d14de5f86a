import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { parseCode } from '../../modules/codes/parseCode';
import type { ProductReference } from '../../modules/products/types';
import type { ItemDraft } from '../../modules/trips/types';
import { queryKeys } from '../../store/queryKeys';
import { useRuntime } from '../shared/contexts';
import { usePreferences } from '../shared/usePreferences';

/** What an item's code tells about its product. */
export function useProductCode({ codeFormat, codeValue }: ItemDraft) {
  const syntax = usePreferences();
  const code = useMemo(
    () =>
      codeFormat && codeValue
        ? parseCode({ format: codeFormat, value: codeValue }, syntax)
        : null,
    [codeFormat, codeValue, syntax],
  );
  return code?.status === 'product' ? code : null;
}

export function useKnownProduct(
  reference: ProductReference,
  options: { storeName: string | null; excludedItemId?: string },
) {
  const { products } = useRuntime().storage;
  const { data = null } = useQuery({
    queryKey: queryKeys.createPurchaseKey('knownProduct', reference, options),
    queryFn: () => products.recallProduct(reference, options),
    placeholderData: keepPreviousData,
  });
  return data;
}
