import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { parseCode } from '../../modules/codes/parseCode';
import type { ItemDraft } from '../../modules/trips/types';
import { queryKeys } from '../../store/queryKeys';
import { useRuntime } from '../shared/contexts';
import { usePreferences, useRegion } from '../shared/usePreferences';

/** What an item's code and earlier purchases tell about its price. */
export function useProductHistory(
  draft: ItemDraft & { id?: string },
  storeName: string | null,
) {
  const { id: excludedItemId, productKey, codeFormat, codeValue } = draft;
  const { items } = useRuntime().storage;
  const syntax = usePreferences();
  const region = useRegion();
  const parsedCode = useMemo(
    () =>
      codeFormat && codeValue
        ? parseCode(
            { format: codeFormat, value: codeValue },
            { region, syntax },
          )
        : null,
    [codeFormat, codeValue, region, syntax],
  );
  const product = parsedCode?.status === 'product' ? parsedCode : null;
  const purchaseQuery = useQuery({
    queryKey: queryKeys.createPurchaseKey(
      'lastPurchase',
      productKey,
      storeName,
      excludedItemId,
    ),
    queryFn:
      productKey === null || product?.isWeighedGoods
        ? skipToken
        : () =>
            items.findLastPurchase({ productKey, storeName, excludedItemId }),
  });
  return { product, lastPurchase: purchaseQuery.data ?? null };
}
