import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { countUnpricedItems } from '../../modules/trips/items';
import { MAX_ITEMS_PER_TRIP } from '../../modules/trips/limits';
import type { Item, TripDraft } from '../../modules/trips/types';
import { useDeleteItem } from '../items/useDeleteItem';
import { useDialogStore, useRuntime } from '../shared/contexts';
import { hideNotices, showNotices } from '../shared/notices';
import { useStackNavigation } from '../shared/routes';
import { useAmountFormatter } from '../shared/usePreferences';
import { useWriteRunner } from '../shared/useWriteRunner';
import { useActiveTrip } from './useActiveTrip';
import { useTripWriter } from './useTripWriter';

export function useActiveTripScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { trip, items, budgetStatus } = useActiveTrip();
  const { finishTrip, deleteTrip } = useRuntime().activeTripStore.getState();
  const { showDialog } = useDialogStore().getState();
  const formatAmount = useAmountFormatter();
  const runWrite = useWriteRunner();
  const writeTrip = useTripWriter();
  const unpricedCount = countUnpricedItems(items);
  const isReopened = trip.completedAt !== null;

  async function offerDiscard(title: string, body: string) {
    const isConfirmed = await showDialog({
      title,
      body,
      confirmLabel: t('common.discard'),
      dismissLabel: t('trip.keepShopping'),
      isDestructive: true,
    });
    if (isConfirmed && (await runWrite(deleteTrip(trip.id))) !== null) {
      hideNotices();
      navigation.popToTop();
    }
  }

  async function requestFinish() {
    if (items.length === 0) {
      return offerDiscard(
        t('trip.emptyFinishTitle'),
        `${t('trip.emptyFinishBody')}${isReopened ? `\n\n${t('trip.discardReopenedBody')}` : ''}`,
      );
    }
    const summary = t('trip.finishBody', {
      count: items.length,
      total: formatAmount(trip.totalMinor),
    });
    const isConfirmed = await showDialog({
      title: t('trip.finishTitle'),
      body:
        unpricedCount > 0
          ? `${summary}\n\n${t('trip.unpricedWarning', { count: unpricedCount })}`
          : summary,
      confirmLabel: t('trip.finishAction'),
      dismissLabel: t('trip.keepShopping'),
    });
    if (isConfirmed && (await runWrite(finishTrip(trip.id)))) {
      hideNotices();
      navigation.replace('TripDetail', { tripId: trip.id });
    }
  }

  /** Refuses before the user scans or types an item that the trip cannot hold. */
  function requireCapacity(openScreen: () => void) {
    return items.length < MAX_ITEMS_PER_TRIP
      ? openScreen
      : () =>
          showNotices([
            {
              text: t('errors.itemLimitReached', {
                maximum: MAX_ITEMS_PER_TRIP,
              }),
              tone: 'warning',
            },
          ]);
  }

  return {
    trip,
    items,
    budgetStatus,
    unpricedCount,
    requestFinish,
    requestDiscard: () =>
      offerDiscard(
        t('trip.discardTitle'),
        isReopened ? t('trip.discardReopenedBody') : t('trip.discardBody'),
      ),
    updateTrip: async (draft: TripDraft) =>
      (await writeTrip(actions => actions.updateTrip(trip.id, draft))) !== null,
    deleteItem: useDeleteItem(),
    editItem: useCallback(
      (item: Item) => navigation.navigate('ItemEditor', { itemId: item.id }),
      [navigation],
    ),
    addActions: {
      onScanPrice: requireCapacity(() =>
        navigation.navigate('PriceScanner', { target: 'trip' }),
      ),
      onScanCode: requireCapacity(() => navigation.navigate('CodeScanner')),
      onAddManually: requireCapacity(() =>
        navigation.navigate('ItemEditor', {}),
      ),
    },
  };
}
