import { useEffect } from 'react';
import { messages } from '../../i18n/messages';
import { formatAmount, formatDecimal } from '../../modules/money/formatNumber';
import { getItemTitle } from '../../modules/trips/items';
import type { Item, ItemDraft } from '../../modules/trips/types';
import { useStackNavigation } from '../../navigation/routes';
import { hideNotices } from '../shared/notices';
import { usePreferences } from '../shared/usePreferences';
import { useTripWriter } from '../trips/useTripWriter';

/** The writes that both scanners make. Each resolves whether it succeeded. */
export function useScannedItemWriter(tripId: string) {
  const navigation = useStackNavigation();
  const settings = usePreferences();
  const writeTrip = useTripWriter();

  // An earlier toast would cover the scanner's panel.
  useEffect(hideNotices, []);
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

  return {
    async addAndEdit(draft: ItemDraft) {
      hideNotices();
      const result = await writeTrip(actions => actions.addItem(tripId, draft));
      if (result) {
        navigation.replace('ItemEditor', { itemId: result.item.id });
      }
      return result !== null;
    },

    async addWithUndo(draft: ItemDraft) {
      const result = await writeTrip(
        actions => actions.addItem(tripId, draft),
        {
          position: 'top',
          createNotice: ({ item }) => ({
            text: `${messages.item.added(formatAmount(item.netMinor, settings))} · ${getItemTitle(item)}`,
            tone: 'success',
            onUndo: () => writeTrip(actions => actions.deleteItem(item.id)),
          }),
        },
      );
      return result !== null;
    },

    async setQuantityWithUndo(item: Item, quantity: number) {
      const result = await writeTrip(
        actions => actions.updateItem(item.id, { quantity }),
        {
          position: 'top',
          createNotice: () => ({
            text: messages.item.quantityRaised(
              getItemTitle(item),
              formatDecimal(quantity, settings.decimalDelimiter),
            ),
            tone: 'success',
            onUndo: () =>
              writeTrip(actions =>
                actions.updateItem(item.id, { quantity: item.quantity }),
              ),
          }),
        },
      );
      return result !== null;
    },
  };
}
