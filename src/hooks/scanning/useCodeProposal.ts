import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { previewAddition } from '../../modules/scannedItems/previewAddition';
import {
  createCodeFields,
  needsWeight,
  selectProductItems,
  type CodeScan,
} from '../../modules/trips/codeItems';
import { createItemDraft } from '../../modules/trips/items';
import {
  canRaiseQuantity,
  findMatchingItem,
} from '../../modules/trips/matchingItem';
import { queryKeys } from '../../store/queryKeys';
import { useRuntime } from '../shared/contexts';
import { usePreferences } from '../shared/usePreferences';
import { useActiveTrip } from '../trips/useActiveTrip';
import { getFallbackName } from './codeNames';
import type { CodeDetection } from './useCodeDetection';

export type CodeProposal = NonNullable<ReturnType<typeof useCodeProposal>>;

/** Null without a product code, and until its product has been looked up. */
function useCodeScan(
  detection: CodeDetection | null,
  storeName: string | null,
): CodeScan | null {
  const { products } = useRuntime().storage;
  const product =
    detection?.parsedCode.status === 'product' ? detection.parsedCode : null;
  const productKey = product?.productKey;
  const { data = null, isFetchedAfterMount } = useQuery({
    queryKey: queryKeys.createPurchaseKey('code', productKey, storeName),
    queryFn: productKey
      ? () => products.recallProduct({ productKey }, { storeName })
      : skipToken,
  });
  return detection && product && isFetchedAfterMount
    ? { code: detection.code, product, knownProduct: data }
    : null;
}

/** What "Add" would do with the detected code. */
export function useCodeProposal(detection: CodeDetection | null) {
  const { t } = useTranslation();
  const { fractionDigits } = usePreferences();
  const { trip, items } = useActiveTrip();
  const scan = useCodeScan(detection, trip.storeName);
  const [declinedOfferKey, setDeclinedOfferKey] = useState<string | null>(null);
  if (!scan) {
    return null;
  }

  const { productKey } = scan.product;
  const recalledFields = createCodeFields(
    scan,
    trip,
    getFallbackName(t, scan.product),
  );
  const fields =
    declinedOfferKey === productKey
      ? { ...recalledFields, offer: null }
      : recalledFields;
  const draft = createItemDraft(fields, trip);
  const productItems = selectProductItems(items, scan);
  const matchingItem = scan.product.isWeighedGoods
    ? undefined
    : (findMatchingItem(items, draft) ??
      // A merged product can be in the trip under another code.
      productItems.find(item => canRaiseQuantity(item, draft)));
  const { tripTotalMinor } = previewAddition(
    { trip, items },
    { draft, matchingItem },
    fractionDigits,
  );

  return {
    ...scan,
    trip,
    fields,
    draft,
    matchingItem,
    productItems,
    needsWeight: needsWeight(scan),
    tripTotalMinor,
    recalledOffer: recalledFields.offer ?? null,
    toggleOffer: () => setDeclinedOfferKey(draft.offer ? productKey : null),
  };
}
