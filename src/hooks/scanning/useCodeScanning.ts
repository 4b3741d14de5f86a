import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProductCode, ScannedCode } from '../../modules/codes/types';
import { stepQuantity } from '../../modules/money/pricing';
import {
  createCodeDraft,
  findMatchingItem,
} from '../../modules/trips/codeItems';
import type {
  Item,
  ItemDraft,
  ProductPurchase,
} from '../../modules/trips/types';
import { hideNotices } from '../shared/notices';
import { useStackNavigation } from '../shared/routes';
import { useExclusiveAction } from '../shared/useExclusiveAction';
import { useActiveTrip } from '../trips/useActiveTrip';
import { getFallbackName } from './codeNames';
import { useCodeDetection } from './useCodeDetection';
import { useScannedItemWriter } from './useScannedItemWriter';

/** The item that "Add" would create from the detected product code. */
export interface CodeOffer {
  code: ScannedCode;
  product: ProductCode;
  lastPurchase: ProductPurchase | null;
  draft: ItemDraft;
  matchingItem: Item | undefined;
  isLocked: boolean;
  acceptOffer(): void;
}

/** After an Add, the same product cannot be added again for this long. */
const LOCK_TIMEOUT_MS = 1000;

export function useCodeScanning() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { trip, items } = useActiveTrip();
  const writer = useScannedItemWriter(trip.id);
  const { detection, handleCode } = useCodeDetection(trip.storeName);
  const [lockedProductKey, setLockedProductKey] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setLockedProductKey(null), LOCK_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [lockedProductKey]);

  const addProduct = useExclusiveAction(
    (draft: ItemDraft, matchingItem: Item | undefined) => {
      setLockedProductKey(draft.productKey);
      const quantity = matchingItem && stepQuantity(matchingItem.quantity, 1);
      if (quantity) {
        return writer.setQuantityWithUndo(matchingItem, quantity);
      }
      return draft.needsPrice
        ? writer.addAndEdit(draft)
        : writer.addWithUndo(draft);
    },
  );

  function createOffer(): CodeOffer | null {
    if (detection?.parsedCode.status !== 'product') {
      return null;
    }
    const { code, parsedCode: product, lastPurchase } = detection;
    const draft = createCodeDraft(
      code,
      product,
      lastPurchase,
      getFallbackName(t, product),
    );
    const matchingItem = findMatchingItem(items, draft, product);
    return {
      code,
      product,
      lastPurchase,
      draft,
      matchingItem,
      isLocked: product.productKey === lockedProductKey,
      acceptOffer: () => addProduct(draft, matchingItem),
    };
  }
  const offer = createOffer();

  return {
    offer,
    rejection:
      detection?.parsedCode.status === 'rejected'
        ? detection.parsedCode.reason
        : undefined,
    handleCode,
    typePrice() {
      hideNotices();
      navigation.replace('ItemEditor', {
        newItem: { ...offer?.draft, needsPrice: true },
      });
    },
  };
}
