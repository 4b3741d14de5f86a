import { useEffect, useState } from 'react';
import { useToastRef } from '../shared/contexts';
import { hideNotices, retainNotices } from '../shared/notices';
import { useStackNavigation, type StackRoutes } from '../shared/routes';
import { useExclusiveAction } from '../shared/useExclusiveAction';
import { useActiveTrip } from '../trips/useActiveTrip';
import { useCodeDetection } from './useCodeDetection';
import { useCodeProposal, type CodeProposal } from './useCodeProposal';
import { useScannedItemWriter } from './useScannedItemWriter';

/** After an Add, the same product cannot be added again for this long. */
const LOCK_TIMEOUT_MS = 1000;
const RETURN_TO_CAMERA = { returnTo: 'CodeScanner' } as const;

export function useCodeScanning() {
  const navigation = useStackNavigation();
  const toastRef = useToastRef();
  const writer = useScannedItemWriter(useActiveTrip().trip.id);
  const { detection, handleCode, restoreDetection } = useCodeDetection();
  const proposal = useCodeProposal(detection);
  const [lockedProductKey, setLockedProductKey] = useState<string | null>(null);

  // An earlier toast would cover the panel. The warning of the editor's Save still applies.
  useEffect(() => {
    retainNotices(
      { ...toastRef.current, position: 'top' },
      ({ tone }) => tone === 'warning' || tone === 'danger',
    );
  }, [toastRef]);

  useEffect(() => {
    const timer = setTimeout(() => setLockedProductKey(null), LOCK_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [lockedProductKey]);

  function openEditor(params: StackRoutes['ItemEditor']) {
    hideNotices();
    navigation.replace('ItemEditor', params);
  }

  function editProduct({ fields, matchingItem }: CodeProposal) {
    openEditor({
      ...RETURN_TO_CAMERA,
      ...(matchingItem?.needsPrice
        ? { itemId: matchingItem.id }
        : { newItem: { ...fields, unitPriceMinor: undefined, offer: null } }),
    });
  }

  const addProduct = useExclusiveAction(
    async ({ fields, draft, matchingItem, needsWeight }: CodeProposal) => {
      setLockedProductKey(draft.productKey);
      if (needsWeight) {
        return openEditor({ ...RETURN_TO_CAMERA, newItem: fields });
      }
      return draft.needsPrice && !matchingItem
        ? writer.addAndEdit({ draft }, RETURN_TO_CAMERA)
        : writer.addWithUndo({ draft, matchingItem });
    },
  );

  return {
    proposal,
    isLocked: proposal?.product.productKey === lockedProductKey,
    rejection:
      detection?.parsedCode.status === 'rejected'
        ? detection.parsedCode.reason
        : undefined,
    handleCode,
    restoreDetection,
    addProduct,
    editProduct,
    typePrice: () => openEditor({}),
  };
}
