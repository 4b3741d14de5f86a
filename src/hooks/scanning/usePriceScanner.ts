import { useEffect, useState } from 'react';
import { ignoreError } from '../../data/errors';
import { isSameTag } from '../../modules/liveReading/tagIdentity';
import type { ScannedItem } from '../../modules/scannedItems/previewAddition';
import type { TagEdits } from '../../modules/scannedItems/tagForm';
import type { AddedTag } from '../../modules/scannedItems/tagItems';
import type { ItemDraft } from '../../modules/trips/types';
import { keepTagPicture } from '../../scanning/receipts/keepTagPicture';
import { useRuntime, useServices } from '../shared/contexts';
import { hideNotices } from '../shared/notices';
import { useStackNavigation } from '../shared/routes';
import { useActiveTrip } from '../trips/useActiveTrip';
import type { PriceScannerParams } from './priceScannerParams';
import { useCameraSession } from './useCameraSession';
import { useLiveReading } from './useLiveReading';
import { usePriceCapture } from './usePriceCapture';
import { useScannedItemWriter } from './useScannedItemWriter';

export type PriceScanner = ReturnType<typeof usePriceScanner>;

export function usePriceScanner(params: PriceScannerParams) {
  const navigation = useStackNavigation();
  const services = useServices();
  const { storage, activeTripStore } = useRuntime();
  const { trip } = useActiveTrip();
  const writer = useScannedItemWriter(trip.id);
  const [listEntry, setListEntry] = useState(params.listEntry);
  const [addedTags, setAddedTags] = useState<AddedTag[]>([]);
  /** Null until the shopper captures or uses the panel; from then on no frame changes it. */
  const [edits, setEdits] = useState<TagEdits | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const session = useCameraSession();
  const { capture, startCapture, discardCapture } = usePriceCapture(session);
  const live = useLiveReading(session, {
    isLocked: edits !== null || isAdding,
  });

  const { vote, image } = capture ?? live.result ?? {};
  const candidates = vote?.reading.candidates ?? [];
  const cardIndex = candidates.findIndex(({ label }) => label === 'loyalty');
  const selectedIndex =
    edits?.selectedIndex ?? (trip.usesCardPrices ? Math.max(cardIndex, 0) : 0);
  const selectedCandidate = candidates[selectedIndex];

  // An earlier toast would cover the panel.
  useEffect(hideNotices, []);

  function editTag(changes: TagEdits = {}) {
    setEdits(current => ({ ...current, ...changes }));
  }

  function resumeCamera() {
    discardCapture();
    setEdits(null);
    setIsAdding(false);
    live.restart();
  }

  function rememberCardChoice() {
    if (
      selectedIndex > 0 &&
      selectedCandidate?.label === 'loyalty' &&
      !trip.usesCardPrices
    ) {
      activeTripStore
        .getState()
        .updateTrip(trip.id, { usesCardPrices: true })
        .catch(ignoreError);
    }
  }

  function openEditor(fields: Partial<ItemDraft>) {
    hideNotices();
    setIsAdding(true);
    if (params.target === 'editor') {
      navigation.popTo('ItemEditor', { scannedTag: fields }, { merge: true });
    } else {
      navigation.replace('ItemEditor', { newItem: fields });
    }
  }

  async function addItem(
    write: typeof writer.addWithUndo,
    scannedItem: ScannedItem,
  ) {
    setIsAdding(true);
    image?.retain();
    const item = await write(scannedItem);
    const pictureWrite =
      item &&
      image &&
      keepTagPicture({ services, storage }, item.id, image.path);
    Promise.resolve(pictureWrite).then(image?.release);
    if (item && vote) {
      rememberCardChoice();
      setListEntry(undefined);
      setAddedTags(tags => [
        ...tags,
        { itemId: item.id, reading: vote.reading },
      ]);
    }
    setIsAdding(item !== null);
    return item !== null;
  }

  return {
    target: params.target,
    session,
    capture,
    live,
    vote,
    edits,
    listEntry,
    addedTags,
    selectedIndex,
    selectedCandidate,
    editTag,
    selectCandidate: (index: number) =>
      editTag({ selectedIndex: index, price: undefined }),
    /** A typed name and quantity stay, unless the photo shows another tag. */
    startCapture() {
      setEdits({ name: edits?.name, quantity: edits?.quantity });
      startCapture(({ reading }) => {
        if (vote && !isSameTag(vote.reading, reading)) {
          setEdits({});
        }
      });
    },
    resumeCamera,
    typePrice: (fields?: Partial<ItemDraft>) =>
      openEditor(
        fields ?? {
          ...listEntry,
          name:
            edits?.name ??
            listEntry?.name ??
            vote?.reading.suggestedName ??
            null,
        },
      ),
    async sendToEditor({ draft }: ScannedItem) {
      rememberCardChoice();
      const { quantity, ...fields } = draft;
      // Without a quantity, the editor asks for the weight.
      openEditor(draft.saleUnit === 'each' ? { ...fields, quantity } : fields);
      return true;
    },
    addAndEdit: (item: ScannedItem) => addItem(writer.addAndEdit, item),
    async addAndResume(item: ScannedItem) {
      const isAdded = await addItem(writer.addWithUndo, item);
      if (isAdded) {
        resumeCamera();
      }
      return isAdded;
    },
  };
}
