import { mergeSource } from '../restore/mergeSource';
import type { BackupSummary, ConflictChoice } from '../restore/types';
import type { StorageContext } from '../storageContext';
import type { TransferOptions } from '../types';
import { openBackupReader } from './backupReader';
import { createProgressReporter } from './progress';

/** Validates every record and changes nothing. */
export async function inspectBackup(
  context: StorageContext,
  path: string,
  options: TransferOptions,
): Promise<BackupSummary> {
  const reportProgress = createProgressReporter(options);
  const source = await openBackupReader(context, path, reportProgress);
  return mergeSource(context, source, { reportProgress, isDryRun: true });
}

export async function restoreBackup(
  context: StorageContext,
  path: string,
  options: TransferOptions,
  conflictChoice?: ConflictChoice,
): Promise<BackupSummary> {
  const reportProgress = createProgressReporter(options);
  const source = await openBackupReader(context, path, reportProgress);
  return mergeSource(context, source, { reportProgress, conflictChoice });
}
