import { useTranslation } from 'react-i18next';
import type { ExportResult, TransferOptions } from '../../data/types';
import { deleteTemporaryFile } from '../../services/deleteTemporaryFile';
import { useRuntime, useServices } from '../shared/contexts';
import { describeLosses } from './describeLosses';
import { useDataActionRunner } from './useDataActionRunner';
import { useProgressTask } from './useProgressTask';
import { useSpreadsheetLabels } from './useSpreadsheetLabels';

const MIME_TYPES = {
  backup: 'application/zip',
  spreadsheet:
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

/** Saving a backup, a spreadsheet or a CSV file through the system's dialog. */
export function useExportActions() {
  const { t } = useTranslation();
  const { documentPicker, fileSystem } = useServices();
  const { storage, settingsStore, reloadHistory, checkForDamage } =
    useRuntime();
  const runAction = useDataActionRunner(checkForDamage);
  const { runTask } = useProgressTask();
  const labels = useSpreadsheetLabels();

  function saveFile(
    kind: keyof typeof MIME_TYPES,
    createFile: (options: TransferOptions) => Promise<ExportResult>,
    onSaved?: () => Promise<unknown>,
  ) {
    return runAction(
      async () => {
        const { path, ...report } = await runTask(
          t(`backup.files.${kind}.preparing`),
          createFile,
        );
        const isSaved = await documentPicker
          .saveDocument(path, MIME_TYPES[kind])
          .finally(() => deleteTemporaryFile(fileSystem, path));
        if (!isSaved) {
          return null;
        }
        await onSaved?.();
        const losses = describeLosses(t, report);
        return {
          title: t(`backup.files.${kind}.saved`),
          losses: losses && `${losses} ${t('backup.restIsSaved')}`,
        };
      },
      t(`backup.files.${kind}.failed`),
    );
  }

  return {
    saveBackup: () =>
      saveFile('backup', storage.backups.createBackup, () =>
        // The file is saved even when noting that fails.
        storage.backups
          .markBackupSaved()
          .then(settingsStore.getState().reloadSettings)
          .then(reloadHistory)
          .catch(checkForDamage),
      ),
    exportSpreadsheet: () =>
      saveFile('spreadsheet', options =>
        storage.backups.createSpreadsheetExport(labels, options),
      ),
    exportCsv: () => saveFile('csv', storage.backups.createCsvExport),
  };
}
