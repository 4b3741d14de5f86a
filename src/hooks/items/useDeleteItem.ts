import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getItemTitle } from '../shared/descriptions';
import { useTripWriter } from '../trips/useTripWriter';

/** Returns a function that deletes an item, offers Undo and resolves whether it succeeded. */
export function useDeleteItem() {
  const { t } = useTranslation();
  const writeTrip = useTripWriter();
  return useCallback(
    async (itemId: string) => {
      const result = await writeTrip(actions => actions.deleteItem(itemId), {
        createNotice: ({ item }) => ({
          text: t('item.removed', { name: getItemTitle(t, item) }),
          tone: 'neutral',
          onUndo: () => writeTrip(actions => actions.restoreItem(item)),
        }),
      });
      return result !== null;
    },
    [t, writeTrip],
  );
}
