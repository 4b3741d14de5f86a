import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../store/queryKeys';
import { useDialogStore, useRuntime } from '../shared/contexts';
import { showNotices } from '../shared/notices';
import { useStackNavigation } from '../shared/routes';
import { useFinalAction } from '../shared/useExclusiveAction';
import { useWriteRunner } from '../shared/useWriteRunner';
import { useHasActiveTrip } from './useActiveTrip';

export function useTripDetail(tripId: string) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { storage, activeTripStore } = useRuntime();
  const { reopenTrip, deleteTrip } = activeTripStore.getState();
  const { showDialog } = useDialogStore().getState();
  const hasActiveTrip = useHasActiveTrip();
  const runWrite = useWriteRunner();
  const tripQuery = useQuery({
    queryKey: queryKeys.createHistoryKey('trip', tripId),
    queryFn: () => storage.trips.getTrip(tripId),
  });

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
      navigation.replace('ActiveTrip');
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
      navigation.goBack();
      showNotices([{ text: t('tripDetail.deleted'), tone: 'success' }]);
    }
  }

  return { tripQuery, requestReopen, requestDelete };
}
