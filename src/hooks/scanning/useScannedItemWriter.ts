import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScannedItem } from '../../modules/scannedItems/previewAddition';
import type { Item } from '../../modules/trips/types';
import type { ActiveTripState } from '../../store/activeTripStore';
import type { ItemEditorParams } from '../items/itemEditorParams';
import { useItemAddedNotice } from '../items/useItemAddedNotice';
import { useToastRef } from '../shared/contexts';
import { getItemTitle } from '../shared/descriptions';
import { hideNotices, retainNotices, type Notice } from '../shared/notices';
import { useStackNavigation } from '../shared/routes';
import { useTripWriter } from '../trips/useTripWriter';

/** The writes that both scanners make. Each resolves the item, or null after a failure. */
export function useScannedItemWriter(tripId: string) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const createAddedNotice = useItemAddedNotice();
  const toastRef = useToastRef();
  const writeTrip = useTripWriter();

  // Undo must not outlive the scanner, after which its item can be edited. A
  // replacing screen is exempt, because the write before it can show a warning.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data }) => {
        if (data.action.type !== 'REPLACE') {
          hideNotices();
        }
      }),
    [navigation],
  );

  function createRaisedNotice(item: Item, step: number): Notice {
    return {
      text: t('item.quantityRaised', {
        name: getItemTitle(t, item),
        quantity: item.quantity,
      }),
      tone: 'success',
      onUndo: () =>
        writeTrip(actions => actions.stepItemQuantity(item.id, -step)),
    };
  }

  function createWrite({ draft, matchingItem }: ScannedItem) {
    return (actions: ActiveTripState) =>
      matchingItem
        ? actions.stepItemQuantity(matchingItem.id, draft.quantity)
        : actions.addItem(tripId, draft);
  }

  return {
    async addAndEdit(
      scannedItem: ScannedItem,
      editorParams?: ItemEditorParams,
    ) {
      hideNotices();
      const result = await writeTrip(createWrite(scannedItem));
      if (result && navigation.isFocused()) {
        navigation.replace('ItemEditor', {
          ...editorParams,
          itemId: result.item.id,
        });
      }
      return result?.item ?? null;
    },

    async addWithUndo(scannedItem: ScannedItem) {
      const { draft, matchingItem } = scannedItem;
      const result = await writeTrip(createWrite(scannedItem), {
        position: 'top',
        createNotice: matchingItem
          ? ({ item }) => createRaisedNotice(item, draft.quantity)
          : createAddedNotice,
      });
      // The scanner was closed during the write.
      if (!navigation.isFocused()) {
        retainNotices(
          { notices: toastRef.current.notices },
          notice => !notice.onUndo,
        );
      }
      return result?.item ?? null;
    },
  };
}
