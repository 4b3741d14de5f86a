import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Item } from '../../modules/trips/types';
import { useToastRef } from '../shared/contexts';
import { getItemTitle } from '../shared/descriptions';
import type { Notice } from '../shared/notices';
import { useTripWriter } from '../trips/useTripWriter';

/**
 * Returns a function that deletes an item and resolves whether it succeeded. While
 * Undo is on offer, further deletions join it.
 */
export function useDeleteItem() {
  const { t } = useTranslation();
  const toastRef = useToastRef();
  const writeTrip = useTripWriter();
  return useCallback(
    async (itemId: string) => {
      function createNotice(item: Item): Notice {
        const deletedItems = toastRef.current.notices
          .flatMap(notice => notice.deletedItems ?? [])
          .concat(item);
        const names = deletedItems.map(entry => getItemTitle(t, entry));
        return {
          text: t('item.removed', { name: names.join(', ') }),
          tone: 'neutral',
          deletedItems,
          onUndo: () =>
            writeTrip(actions =>
              actions.restoreItems(item.tripId, deletedItems),
            ),
        };
      }
      const result = await writeTrip(actions => actions.deleteItem(itemId), {
        createNotice: ({ item }) => createNotice(item),
      });
      return result !== null;
    },
    [t, toastRef, writeTrip],
  );
}
