import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../data/errors';
import type { BackupSummary } from '../../data/repositories';
import { deleteTemporaryFile } from '../../services/deleteTemporaryFile';
import { useDialogStore, useRuntime, useServices } from '../shared/contexts';
import { describeError } from '../shared/describeError';
import { showNotices } from '../shared/notices';
import { useExclusiveAction } from '../shared/useExclusiveAction';
import { useDateFormatter } from '../shared/usePreferences';
import { useProgressTask } from './useProgressTask';
import { useUpdatePreferences } from './useUpdatePreferences';

/** Resolves the success message, or null when the user backed out. */
type DataAction = () => Promise<string | null>;

/** Backup, restore, CSV export and "Delete all data". */
export function useDataActions() {
  const { t } = useTranslation();
  const { documentPicker, fileSystem } = useServices();
  const { storage, reloadState, checkForDamage } = useRuntime();
  const { showDialog } = useDialogStore().getState();
  const { formatDateTime } = useDateFormatter();
  const updatePreferences = useUpdatePreferences();
  const runTask = useProgressTask();

  function saveDocument(path: string, mimeType: string) {
    return documentPicker
      .saveDocument(path, mimeType)
      .finally(() => deleteTemporaryFile(fileSystem, path));
  }

  const saveBackup: DataAction = async () => {
    const path = await runTask(
      t('backup.saving'),
      storage.backups.createBackup,
    );
    if (!(await saveDocument(path, 'application/zip'))) {
      return null;
    }
    await updatePreferences({ lastBackupAt: new Date().toISOString() });
    return t('backup.saved');
  };

  const exportCsv: DataAction = async () => {
    const path = await runTask(
      t('backup.exporting'),
      storage.backups.createCsvExport,
    );
    return (await saveDocument(path, 'text/csv')) ? t('backup.exported') : null;
  };

  function confirmRestore(summary: BackupSummary) {
    const contents = t('backup.contents', {
      date: formatDateTime(summary.createdAt),
      trips: t('common.trips', { count: summary.tripCount }),
      items: t('common.items', { count: summary.itemCount }),
      photos: t('backup.photos', { count: summary.photoCount }),
    });
    if (summary.newTripCount === 0 && !summary.restoresSettings) {
      return showDialog({
        title: t('backup.nothingNewTitle'),
        body: `${contents}\n\n${t('backup.nothingNewBody')}`,
        dismissLabel: t('common.ok'),
      });
    }
    const effect = summary.restoresSettings
      ? t('backup.willRestoreSettings')
      : t('backup.willKeepExisting');
    return showDialog({
      title: t('backup.restoreTitle'),
      body: `${contents}\n\n${t('backup.willAdd', { count: summary.newTripCount })} ${effect}`,
      confirmLabel: t('backup.restoreAction'),
      dismissLabel: t('common.cancel'),
    });
  }

  async function restoreFile(path: string) {
    const summary = await runTask(t('backup.checking'), options =>
      storage.backups.inspectBackup(path, options),
    );
    if (!(await confirmRestore(summary))) {
      return null;
    }
    const { newTripCount } = await runTask(t('backup.restoring'), options =>
      storage.backups.restoreBackup(path, options),
    );
    await reloadState();
    return t('backup.restored', { count: newTripCount });
  }

  const restoreBackup: DataAction = async () => {
    const path = await documentPicker.pickDocument();
    return (
      path &&
      restoreFile(path).finally(() => deleteTemporaryFile(fileSystem, path))
    );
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
    // The rows can be gone even when deleting a photo fails.
    await storage.deleteAllData().finally(reloadState);
    return t('data.deletedAll');
  };

  const runAction = useExclusiveAction(
    async (action: DataAction, failureTitle: string) => {
      try {
        const successText = await action();
        if (successText) {
          showNotices([{ text: successText, tone: 'success' }]);
        }
      } catch (error) {
        const cause = describeError(t, error) ?? t('errors.fileFailed');
        if (hasErrorCode(error, 'cancelled')) {
          showNotices([{ text: cause, tone: 'neutral' }]);
        } else {
          await showDialog({
            title: failureTitle,
            body: cause,
            dismissLabel: t('common.ok'),
          });
          checkForDamage(error);
        }
      }
    },
  );

  return {
    saveBackup: () => runAction(saveBackup, t('backup.saveFailed')),
    restoreBackup: () => runAction(restoreBackup, t('backup.restoreFailed')),
    exportCsv: () => runAction(exportCsv, t('backup.exportFailed')),
    deleteAllData: () => runAction(deleteAllData, t('data.deleteAllFailed')),
  };
}
