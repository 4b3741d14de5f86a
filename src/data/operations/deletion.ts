import { deleteEarlierGenerations } from '../database/generations';
import { ignoreError } from '../errors';
import type { StorageContext } from '../storageContext';

export async function deleteOrphanFiles({
  photoFiles,
  temporaryFiles,
}: StorageContext): Promise<void> {
  await temporaryFiles.deleteStaleFiles();
  await photoFiles.deleteOrphans();
}

export async function deleteAllData(context: StorageContext): Promise<void> {
  const { database, generation, photoFiles, temporaryFiles } = context;
  // Nothing sweeps set-aside data, so it must be gone before the rows are.
  await deleteEarlierGenerations(context, generation);
  await temporaryFiles.deleteAllFiles();
  // Items and stores follow by cascade and trigger; secure_delete zeroes them.
  await database.execute('DELETE FROM trips');
  await photoFiles.deleteAllFiles();
  await database.execute('VACUUM').catch(ignoreError);
}
