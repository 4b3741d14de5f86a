import { useCallback } from 'react';
import { messages } from '../../i18n/messages';
import { getItemTitle } from '../../modules/trips/items';
import { useTripWriter } from '../trips/useTripWriter';

/** Returns a function that deletes an item, offers Undo and resolves whether it succeeded. */
export function useDeleteItem() {
  const writeTrip = useTripWriter();
  return useCallback(
    async (itemId: string) => {
      const result = await writeTrip(actions => actions.deleteItem(itemId), {
        createNotice: ({ item }) => ({
          text: messages.item.removed(getItemTitle(item)),
          tone: 'neutral',
          onUndo: () => writeTrip(actions => actions.restoreItem(item)),
        }),
      });
      return result !== null;
    },
    [writeTrip],
  );
}
