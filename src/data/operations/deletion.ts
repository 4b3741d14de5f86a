import { deleteGenerations } from '../database/generations';
import { hasErrorCode, ignoreError } from '../errors';
import { identifyError } from '../identifyError';
import { deleteUnusedProductEdits } from '../products/editRows';
import { refreshProducts } from '../products/refreshProducts';
import {
  deleteAllTagPictures,
  sweepTagPictures,
} from '../receipts/tagPictureFiles';
import { selectValue } from '../rows/statements';
import { shoppingListSection } from '../shoppingList/listBackup';
import type { StorageContext } from '../storageContext';
import type { TransferOptions } from '../types';

type OnProgress = TransferOptions['onProgress'];

const TRIPS_PER_STATEMENT = 100;
/** The share of the progress bar that the trips take. */
const TRIP_PROGRESS_RATIO = 0.8;

/** Deletes unreferenced pictures and earlier launches' temporary files. */
export async function deleteOrphanFiles(
  context: StorageContext,
): Promise<void> {
  await context.temporaryFiles.deleteStaleFiles();
  await context.photoFiles.deleteOrphans();
  await sweepTagPictures(context);
}

/** Items and stores follow by cascade and trigger; `secure_delete` zeroes them. */
async function deleteRowsAndPhotos(
  { database, photoFiles }: StorageContext,
  onProgress?: OnProgress,
) {
  await database.transaction(async tx => {
    const tripCount = Number(
      await selectValue(tx, 'SELECT count(*) FROM trips'),
    );
    for (let index = 0; index < tripCount; index += TRIPS_PER_STATEMENT) {
      onProgress?.((index / tripCount) * TRIP_PROGRESS_RATIO);
      await tx.execute(
        `DELETE FROM trips WHERE id IN (SELECT id FROM trips LIMIT ${TRIPS_PER_STATEMENT})`,
      );
    }
    await shoppingListSection.deleteRecords(tx);
    await refreshProducts(tx);
    await deleteUnusedProductEdits(tx);
    await tx.execute('DELETE FROM backupSources');
    await tx.execute('UPDATE settings SET dismissedReminderTripCount = 0');
  });
  onProgress?.(TRIP_PROGRESS_RATIO);
  await photoFiles.deleteAllFiles();
  await database.execute('VACUUM').catch(ignoreError);
  onProgress?.(1);
}

/** Keeps the settings. Also rejects when the rows are gone but a photo remains. */
export async function deleteAllData(
  context: StorageContext,
  onProgress?: OnProgress,
): Promise<void> {
  const { database, fileSystem, photoFiles, temporaryFiles } = context;
  // Nothing sweeps set-aside data, so it must be gone before the rows are.
  await deleteGenerations(
    context,
    generation => generation < context.generation,
  );
  await temporaryFiles.deleteAllFiles();
  await deleteAllTagPictures(fileSystem);
  try {
    await deleteRowsAndPhotos(context, onProgress);
  } catch (error) {
    if (
      !hasErrorCode(
        await identifyError(error, fileSystem, database),
        'diskFull',
      )
    ) {
      throw error;
    }
    // A full disk has no room for the journal, which here protects little else.
    await photoFiles.deleteAllFiles();
    await database.execute('PRAGMA journal_mode = MEMORY');
    await deleteRowsAndPhotos(context, onProgress).finally(() =>
      database.execute('PRAGMA journal_mode = DELETE'),
    );
  }
}
