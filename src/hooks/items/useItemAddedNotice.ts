import { useTranslation } from 'react-i18next';
import type { Item } from '../../modules/trips/types';
import { getItemTitle } from '../shared/descriptions';
import type { Notice } from '../shared/notices';
import { useAmountFormatter } from '../shared/usePreferences';
import { useTripWriter } from '../trips/useTripWriter';

/** Returns the `createNotice` option of a write that adds an item, with Undo. */
export function useItemAddedNotice() {
  const { t } = useTranslation();
  const formatAmount = useAmountFormatter();
  const writeTrip = useTripWriter();
  return ({ item }: { item: Item }): Notice => ({
    text: `${t('item.added', { description: formatAmount(item.netMinor) })} · ${getItemTitle(t, item)}`,
    tone: 'success',
    onUndo: () => writeTrip(actions => actions.deleteItem(item.id)),
  });
}
