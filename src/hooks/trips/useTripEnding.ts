import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../modules/money/formatNumber';
import type { TripWithItems } from '../../modules/trips/types';
import { useDialogStore, useRuntime } from '../shared/contexts';
import { listTotalWarnings } from '../shared/descriptions';
import { hideNotices } from '../shared/notices';
import { replaceScreens, useStackNavigation } from '../shared/routes';
import { usePreferences } from '../shared/usePreferences';
import { useWriteRunner } from '../shared/useWriteRunner';

/** Finishing and discarding the active trip, each after a confirmation. */
export function useTripEnding({ trip, items }: TripWithItems) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { finishTrip, deleteTrip } = useRuntime().activeTripStore.getState();
  const { showDialog } = useDialogStore().getState();
  const format = usePreferences();
  const runWrite = useWriteRunner();
  const [isEnding, setIsEnding] = useState(false);
  const isReopened = trip.completedAt !== null;

  /** Closes every screen that shows the trip, wherever the user went during the write. */
  async function endTrip(
    write: Promise<unknown>,
    ...nextScreens: Parameters<typeof replaceScreens>
  ) {
    setIsEnding(true);
    if ((await runWrite(write)) === null) {
      setIsEnding(false);
    } else {
      hideNotices();
      navigation.dispatch(replaceScreens(...nextScreens));
    }
  }

  async function offerDiscard(title: string, ...paragraphs: string[]) {
    const isConfirmed = await showDialog({
      title,
      body: paragraphs.join('\n\n'),
      confirmLabel: t('common.discard'),
      dismissLabel: t('trip.keepShopping'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await endTrip(deleteTrip(trip.id));
    }
  }

  async function requestFinish() {
    if (items.length === 0) {
      return offerDiscard(
        t('trip.emptyFinishTitle'),
        t('trip.emptyFinishBody'),
        ...(isReopened ? [t('trip.discardReopenedBody')] : []),
      );
    }
    const warnings = listTotalWarnings(t, { trip, items }, format);
    const summary = t('trip.finishBody', {
      count: trip.unitCount,
      total: formatAmount(trip.totalMinor, format),
    });
    const isConfirmed = await showDialog({
      title: t('trip.finishTitle'),
      body: [summary, ...warnings].join('\n\n'),
      confirmLabel: t('trip.finishAction'),
      dismissLabel: t('trip.keepShopping'),
    });
    if (isConfirmed) {
      await endTrip(finishTrip(trip.id), {
        name: 'TripDetail',
        params: { tripId: trip.id, isJustFinished: true },
      });
    }
  }

  return {
    isEnding,
    requestFinish,
    requestDiscard: () =>
      offerDiscard(
        t('trip.discardTitle'),
        t(isReopened ? 'trip.discardReopenedBody' : 'trip.discardBody'),
      ),
  };
}
