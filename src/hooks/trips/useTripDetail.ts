import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { TripChanges } from '../../modules/trips/types';
import { queryKeys } from '../../store/queryKeys';
import { useDialogStore, useRuntime } from '../shared/contexts';
import { showNotices } from '../shared/notices';
import { replaceScreens, useStackNavigation } from '../shared/routes';
import { useFinalAction } from '../shared/useExclusiveAction';
import { useWriteRunner } from '../shared/useWriteRunner';
import { useHasActiveTrip } from './useActiveTrip';

export function useTripQuery(tripId: string) {
  const { storage } = useRuntime();
  return useQuery({
    queryKey: queryKeys.createHistoryKey('trip', tripId),
    queryFn: () => storage.trips.getTrip(tripId),
  });
}

export function useTripDetailActions(tripId: string) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { activeTripStore } = useRuntime();
  const { updateTrip, reopenTrip, deleteTrip } = activeTripStore.getState();
  const { showDialog } = useDialogStore().getState();
  const hasActiveTrip = useHasActiveTrip();
  const runWrite = useWriteRunner();

  const requestReopen = useFinalAction(async () => {
    if (hasActiveTrip) {
      return showDialog({
        title: t('tripDetail.reopenBlockedTitle'),
        body: t('tripDetail.reopenBlockedBody'),
        dismissLabel: t('common.ok'),
      });
    }
    const isReopened = (await runWrite(reopenTrip(tripId))) !== null;
    if (isReopened) {
      navigation.dispatch(replaceScreens({ name: 'ActiveTrip' }));
    }
    return isReopened;
  });

  async function requestDelete() {
    const isConfirmed = await showDialog({
      title: t('tripDetail.deleteTitle'),
      body: t('tripDetail.deleteBody'),
      confirmLabel: t('common.delete'),
      dismissLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed && (await runWrite(deleteTrip(tripId))) !== null) {
      // Back may have closed the screen during the write.
      if (navigation.isFocused()) {
        navigation.goBack();
      }
      showNotices([{ text: t('tripDetail.deleted'), tone: 'success' }]);
    }
  }

  return {
    updateTrip: async (changes: TripChanges) =>
      (await runWrite(updateTrip(tripId, changes))) !== null,
    requestReopen,
    requestDelete,
  };
}
