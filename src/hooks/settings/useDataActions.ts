import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../store/queryKeys';
import { useDialogStore, useRuntime } from '../shared/contexts';
import { describeRescue } from './describeLosses';
import { useDataActionRunner, type DataAction } from './useDataActionRunner';
import { useProgressTask } from './useProgressTask';

/** "Delete all data", and the rescue of what "Start afresh" set aside. */
export function useDataActions() {
  const { t } = useTranslation();
  const { storage, reloadState, checkForDamage } = useRuntime();
  const { showDialog } = useDialogStore().getState();
  const runAction = useDataActionRunner(checkForDamage);
  const { runTask, runBlockingTask } = useProgressTask();
  const { data: hasUnrescuedData = false } = useQuery({
    queryKey: queryKeys.createHistoryKey('earlierGenerations'),
    queryFn: () => storage.backups.hasUnrescuedData(),
  });

  const rescueEarlierGenerations: DataAction = async () => {
    const report = await runTask(t('recovery.rescuing'), options =>
      storage.backups.rescueEarlierGenerations(options).finally(reloadState),
    );
    return describeRescue(t, report);
  };

  const deleteAllData: DataAction = async () => {
    const isConfirmed = await showDialog({
      title: t('data.deleteAllTitle'),
      body: t('data.deleteAllBody'),
      confirmLabel: t('data.deleteAllAction'),
      dismissLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return null;
    }
    await runBlockingTask(
      { title: t('data.deleting'), body: t('data.deletingBody') },
      // The rows can be gone even when deleting a photo fails.
      onProgress => storage.deleteAllData(onProgress).finally(reloadState),
    );
    return { title: t('data.deletedAll') };
  };

  return {
    hasUnrescuedData,
    rescueEarlierGenerations: () =>
      runAction(rescueEarlierGenerations, t('recovery.rescueFailed')),
    deleteAllData: () => runAction(deleteAllData, t('data.deleteAllFailed')),
  };
}
