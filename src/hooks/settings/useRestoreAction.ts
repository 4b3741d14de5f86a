import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BackupSummary, ConflictChoice } from '../../data/restore/types';
import { deleteTemporaryFile } from '../../services/deleteTemporaryFile';
import { useRuntime, useServices } from '../shared/contexts';
import { describeLosses } from './describeLosses';
import { useDataActionRunner, type DataAction } from './useDataActionRunner';
import { useProgressTask } from './useProgressTask';

export interface RestoreRequest {
  summary: BackupSummary;
  /** Null cancels the restore. */
  onAnswer(conflictChoice: ConflictChoice | null): void;
}

/** `request` is set while the restore waits for its confirmation. */
export function useRestoreAction() {
  const { t } = useTranslation();
  const { documentPicker, fileSystem } = useServices();
  const { storage, reloadState, checkForDamage } = useRuntime();
  const runAction = useDataActionRunner(checkForDamage);
  const { runTask } = useProgressTask();
  const [request, setRequest] = useState<RestoreRequest | null>(null);

  async function restoreFile(path: string) {
    const summary = await runTask(t('backup.checking'), options =>
      storage.backups.inspectBackup(path, options),
    );
    const conflictChoice = await new Promise<ConflictChoice | null>(onAnswer =>
      setRequest({ summary, onAnswer }),
    );
    setRequest(null);
    if (conflictChoice === null) {
      return null;
    }
    const { tripCounts, lostPhotoCount } = await runTask(
      t('backup.restoring'),
      options =>
        storage.backups
          .restoreBackup(path, options, conflictChoice)
          .finally(reloadState),
    );
    const count =
      tripCounts.new +
      tripCounts.updated +
      (conflictChoice === 'backup' ? tripCounts.conflicting : 0);
    return {
      title:
        count > 0 ? t('backup.restored', { count }) : t('backup.restoredOther'),
      losses: describeLosses(t, { lostPhotoCount }),
    };
  }

  const restoreBackup: DataAction = async () => {
    const path = await documentPicker.pickDocument();
    return path === null
      ? null
      : restoreFile(path).finally(() => deleteTemporaryFile(fileSystem, path));
  };

  return {
    request,
    restoreBackup: () => runAction(restoreBackup, t('backup.restoreFailed')),
  };
}
