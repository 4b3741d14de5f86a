import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount, formatDecimal } from '../../modules/money/formatNumber';
import type { Item, ItemDraft } from '../../modules/trips/types';
import { getItemTitle } from '../shared/descriptions';
import { hideNotices } from '../shared/notices';
import { useStackNavigation } from '../shared/routes';
import { usePreferences } from '../shared/usePreferences';
import { useTripWriter } from '../trips/useTripWriter';

/** The writes that both scanners make. Each resolves whether it succeeded. */
export function useScannedItemWriter(tripId: string) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const settings = usePreferences();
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
            text: `${t('item.added', { description: formatAmount(item.netMinor, settings) })} · ${getItemTitle(t, item)}`,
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
            text: t('item.quantityRaised', {
              name: getItemTitle(t, item),
              quantity: formatDecimal(quantity, settings.decimalDelimiter),
            }),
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
