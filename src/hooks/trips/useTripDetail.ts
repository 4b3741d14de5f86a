import { useQuery } from '@tanstack/react-query';
import { messages } from '../../i18n/messages';
import { useStackNavigation } from '../../navigation/routes';
import { useDialogStore, useRuntime } from '../shared/contexts';
import { showNotices } from '../shared/notices';
import { useFinalAction } from '../shared/useExclusiveAction';
import { useWriteRunner } from '../shared/useWriteRunner';
import { useHasActiveTrip } from './useActiveTrip';

const text = messages.tripDetail;

export function useTripDetail(tripId: string) {
  const navigation = useStackNavigation();
  const { storage, activeTripStore } = useRuntime();
  const { reopenTrip, deleteTrip } = activeTripStore.getState();
  const { showDialog } = useDialogStore().getState();
  const hasActiveTrip = useHasActiveTrip();
  const runWrite = useWriteRunner();
  const tripQuery = useQuery({
    queryKey: ['trip', tripId],
    queryFn: () => storage.trips.getTrip(tripId),
  });

  const requestReopen = useFinalAction(async () => {
    if (hasActiveTrip) {
      return showDialog({
        title: text.reopenBlockedTitle,
        body: text.reopenBlockedBody,
        dismissLabel: messages.common.ok,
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
      title: text.deleteTitle,
      body: text.deleteBody,
      confirmLabel: messages.common.delete,
      dismissLabel: messages.common.cancel,
      isDestructive: true,
    });
    if (isConfirmed && (await runWrite(deleteTrip(tripId))) !== null) {
      navigation.goBack();
      showNotices([{ text: text.deleted, tone: 'success' }]);
    }
  }

  return { tripQuery, requestReopen, requestDelete };
}
