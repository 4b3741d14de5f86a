import { TRANSFER_OPTIONS, type TestDevice } from './testDevice';

export const BACKUP_PATH = '/picked.zip';

/** Resolves the backup's bytes and deletes its temporary file. */
export async function createBackupBytes({ storage, fileSystem }: TestDevice) {
  const { path } = await storage.backups.createBackup(TRANSFER_OPTIONS);
  const bytes = fileSystem.files.get(path);
  await fileSystem.deletePath(path);
  return bytes;
}

export function restoreBackupBytes(
  { storage, fileSystem }: TestDevice,
  bytes: Uint8Array,
  options = TRANSFER_OPTIONS,
  conflictChoice?,
) {
  fileSystem.files.set(BACKUP_PATH, bytes);
  return storage.backups.restoreBackup(BACKUP_PATH, options, conflictChoice);
}

export function inspectBackupBytes(
  { storage, fileSystem }: TestDevice,
  bytes: Uint8Array,
) {
  fileSystem.files.set(BACKUP_PATH, bytes);
  return storage.backups.inspectBackup(BACKUP_PATH, TRANSFER_OPTIONS);
}
