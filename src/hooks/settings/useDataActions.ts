import { hasErrorCode } from '../../data/errors';
import type { BackupSummary } from '../../data/repositories';
import { messages } from '../../i18n/messages';
import { deleteTemporaryFile } from '../../services/deleteTemporaryFile';
import { useDialogStore, useRuntime, useServices } from '../shared/contexts';
import { describeError } from '../shared/describeError';
import { showNotices } from '../shared/notices';
import { useExclusiveAction } from '../shared/useExclusiveAction';
import { useDateFormatter } from '../shared/usePreferences';
import { useProgressTask } from './useProgressTask';
import { useUpdatePreferences } from './useUpdatePreferences';

const { backup: text, common } = messages;

/** Resolves the success message, or null when the user backed out. */
type DataAction = () => Promise<string | null>;

/** Backup, restore, CSV export and "Delete all data". */
export function useDataActions() {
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
    const path = await runTask(text.saving, storage.backups.createBackup);
    if (!(await saveDocument(path, 'application/zip'))) {
      return null;
    }
    await updatePreferences({ lastBackupAt: new Date().toISOString() });
    return text.saved;
  };

  const exportCsv: DataAction = async () => {
    const path = await runTask(text.exporting, storage.backups.createCsvExport);
    return (await saveDocument(path, 'text/csv')) ? text.exported : null;
  };

  function confirmRestore(summary: BackupSummary) {
    const contents = text.contents(formatDateTime(summary.createdAt), summary);
    if (summary.newTripCount === 0 && !summary.restoresSettings) {
      return showDialog({
        title: text.nothingNewTitle,
        body: `${contents}\n\n${text.nothingNewBody}`,
        dismissLabel: common.ok,
      });
    }
    const effect = summary.restoresSettings
      ? text.willRestoreSettings
      : text.willKeepExisting;
    return showDialog({
      title: text.restoreTitle,
      body: `${contents}\n\n${text.willAdd(summary.newTripCount)} ${effect}`,
      confirmLabel: text.restoreAction,
      dismissLabel: common.cancel,
    });
  }

  async function restoreFile(path: string) {
    const summary = await runTask(text.checking, options =>
      storage.backups.inspectBackup(path, options),
    );
    if (!(await confirmRestore(summary))) {
      return null;
    }
    const { newTripCount } = await runTask(text.restoring, options =>
      storage.backups.restoreBackup(path, options),
    );
    await reloadState();
    return text.restored(newTripCount);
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
      title: messages.settings.deleteAllTitle,
      body: messages.settings.deleteAllBody,
      confirmLabel: messages.settings.deleteAllAction,
      dismissLabel: common.cancel,
      isDestructive: true,
    });
    if (!isConfirmed) {
      return null;
    }
    // The rows can be gone even when deleting a photo fails.
    await storage.deleteAllData().finally(reloadState);
    return messages.settings.deletedAll;
  };

  const runAction = useExclusiveAction(
    async (action: DataAction, failureTitle: string) => {
      try {
        const successText = await action();
        if (successText) {
          showNotices([{ text: successText, tone: 'success' }]);
        }
      } catch (error) {
        const cause = describeError(error) ?? messages.errors.fileFailed;
        if (hasErrorCode(error, 'cancelled')) {
          showNotices([{ text: cause, tone: 'neutral' }]);
        } else {
          await showDialog({
            title: failureTitle,
            body: cause,
            dismissLabel: common.ok,
          });
          checkForDamage(error);
        }
      }
    },
  );

  return {
    saveBackup: () => runAction(saveBackup, text.saveFailed),
    restoreBackup: () => runAction(restoreBackup, text.restoreFailed),
    exportCsv: () => runAction(exportCsv, text.exportFailed),
    deleteAllData: () =>
      runAction(deleteAllData, messages.settings.deleteAllFailed),
  };
}
