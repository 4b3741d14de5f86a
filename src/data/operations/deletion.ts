import { deleteEarlierGenerations } from '../database/generations';
import { ignoreError } from '../errors';
import { deleteUnusedProductEdits } from '../products/editRows';
import { refreshProducts } from '../products/refreshProducts';
import {
  deleteAllTagPictures,
  sweepTagPictures,
} from '../receipts/tagPictureFiles';
import type { StorageContext } from '../storageContext';

/** Deletes unreferenced pictures and earlier launches' temporary files. */
export async function deleteOrphanFiles(
  context: StorageContext,
): Promise<void> {
  await context.temporaryFiles.deleteStaleFiles();
  await context.photoFiles.deleteOrphans();
  await sweepTagPictures(context);
}

export async function deleteAllData(context: StorageContext): Promise<void> {
  const { database, generation, photoFiles, temporaryFiles } = context;
  // Nothing sweeps set-aside data, so it must be gone before the rows are.
  await deleteEarlierGenerations(context, generation);
  await temporaryFiles.deleteAllFiles();
  await deleteAllTagPictures(context.fileSystem);
  // Items and stores follow by cascade and trigger; secure_delete zeroes them.
  await database.transaction(async tx => {
    await tx.execute('DELETE FROM trips');
    await refreshProducts(tx);
    await deleteUnusedProductEdits(tx);
  });
  await photoFiles.deleteAllFiles();
  await database.execute('VACUUM').catch(ignoreError);
}
