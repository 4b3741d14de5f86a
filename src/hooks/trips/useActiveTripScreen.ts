import { useCallback } from 'react';
import { messages } from '../../i18n/messages';
import { countUnpricedItems } from '../../modules/trips/items';
import { MAX_ITEMS_PER_TRIP } from '../../modules/trips/limits';
import type { Item, TripDraft } from '../../modules/trips/types';
import { useStackNavigation } from '../../navigation/routes';
import { useDeleteItem } from '../items/useDeleteItem';
import { useDialogStore, useRuntime } from '../shared/contexts';
import { hideNotices, showNotices } from '../shared/notices';
import { useAmountFormatter } from '../shared/usePreferences';
import { useWriteRunner } from '../shared/useWriteRunner';
import { useActiveTrip } from './useActiveTrip';
import { useTripWriter } from './useTripWriter';

const text = messages.trip;

export function useActiveTripScreen() {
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
      confirmLabel: messages.common.discard,
      dismissLabel: text.keepShopping,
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
        text.emptyFinishTitle,
        `${text.emptyFinishBody}${isReopened ? `\n\n${text.discardReopenedBody}` : ''}`,
      );
    }
    const summary = text.finishBody(
      items.length,
      formatAmount(trip.totalMinor),
    );
    const isConfirmed = await showDialog({
      title: text.finishTitle,
      body:
        unpricedCount > 0
          ? `${summary}\n\n${text.unpricedWarning(unpricedCount)}`
          : summary,
      confirmLabel: text.finishAction,
      dismissLabel: text.keepShopping,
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
              text: messages.errors.itemLimitReached(MAX_ITEMS_PER_TRIP),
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
        text.discardTitle,
        isReopened ? text.discardReopenedBody : text.discardBody,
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
