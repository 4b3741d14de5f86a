import { useState } from 'react';
import type { ItemDraft } from '../../modules/trips/types';
import { createItemDraft } from '../../modules/trips/items';
import { hideNotices } from '../shared/notices';
import {
  useStackNavigation,
  type ScannedTag,
  type StackRoutes,
} from '../shared/routes';
import { useActiveTrip } from '../trips/useActiveTrip';
import { useCameraSession } from './useCameraSession';
import { usePriceCapture } from './usePriceCapture';
import { useScannedItemWriter } from './useScannedItemWriter';

export type PriceScanner = ReturnType<typeof usePriceScanner>;

function toItemDraft({ name, pricing }: ScannedTag): ItemDraft {
  return createItemDraft({ ...pricing, name, source: 'ocr' });
}

export function usePriceScanner({ target }: StackRoutes['PriceScanner']) {
  const navigation = useStackNavigation();
  const { trip } = useActiveTrip();
  const session = useCameraSession();
  const { capture, startCapture, discardCapture } = usePriceCapture(session);
  const writer = useScannedItemWriter(trip.id);
  const [selectedIndex, selectCandidate] = useState(0);

  function resumeCamera() {
    discardCapture();
    selectCandidate(0);
  }

  function openEditor(parameters: StackRoutes['ItemEditor']) {
    hideNotices();
    if (target === 'editor') {
      navigation.popTo(
        'ItemEditor',
        { scannedTag: parameters.scannedTag },
        { merge: true },
      );
    } else {
      navigation.replace('ItemEditor', parameters);
    }
  }

  return {
    target,
    trip,
    session,
    capture,
    selectedIndex,
    selectCandidate,
    startCapture,
    resumeCamera,
    typePrice: (newItem?: Partial<ItemDraft>) => openEditor({ newItem }),
    sendToEditor: (scannedTag: ScannedTag) =>
      openEditor({ newItem: { source: 'ocr' }, scannedTag }),
    addAndEdit: (tag: ScannedTag) => writer.addAndEdit(toItemDraft(tag)),
    async addAndResume(tag: ScannedTag) {
      const isAdded = await writer.addWithUndo(toItemDraft(tag));
      if (isAdded) {
        resumeCamera();
      }
      return isAdded;
    },
  };
}
