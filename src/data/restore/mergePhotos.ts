import type { ItemRecord } from '../../modules/backup/itemRecord';
import type { TripOutcome } from '../../modules/backup/mergeRules';
import type { Item } from '../../modules/trips/types';
import { getSizeIfExists } from '../files/optionalPaths';
import { updateRow } from '../rows/statements';
import type { Merge, StoredItem } from './types';

type PhotoFields = Pick<Item, 'photoFileName' | 'photoRevision'>;

async function hasStoredPhoto({ context }: Merge, item: StoredItem) {
  const { fileSystem, photoFiles } = context;
  const path = item.photoFileName && photoFiles.getPath(item.photoFileName);
  return path !== null && (await getSizeIfExists(fileSystem, path)) > 0;
}

/** Resolves false when `item` has no photo, or the source has no intact one. */
async function stagePhoto(
  { context, source, isDryRun, summary }: Merge,
  item: ItemRecord,
): Promise<boolean> {
  const { photoFileName } = item;
  if (photoFileName === null) {
    return false;
  }
  const isStaged =
    (await source.hasPhoto(photoFileName)) &&
    (isDryRun ||
      (await source.extractPhoto(
        photoFileName,
        await context.photoFiles.prepareStagedPath(item),
      )));
  summary.lostPhotoCount += isStaged ? 0 : 1;
  return isStaged;
}

/** Stages the photo of an item that will be written, and resolves its fields. */
export async function mergeItemPhoto(
  merge: Merge,
  item: ItemRecord,
  storedItem: StoredItem | undefined,
  outcome: TripOutcome,
): Promise<PhotoFields> {
  const stored =
    storedItem && (await hasStoredPhoto(merge, storedItem)) ? storedItem : null;
  const hasEqualRevision = stored?.photoRevision === item.photoRevision;
  if (hasEqualRevision && outcome === 'updated') {
    return stored;
  }
  // A file staged with the stored revision would replace the photo after a rollback.
  const staged = {
    ...item,
    photoRevision: item.photoRevision + (hasEqualRevision ? 1 : 0),
  };
  if (item.photoFileName === null || (await stagePhoto(merge, staged))) {
    return staged;
  }
  return stored ?? { ...item, photoFileName: null };
}

/** Brings back the photo of a stored item that lost it without removing it. */
export async function recoverItemPhoto(
  merge: Merge,
  item: ItemRecord,
  storedItem: StoredItem | undefined,
): Promise<void> {
  if (
    storedItem?.photoRevision === item.photoRevision &&
    !(await hasStoredPhoto(merge, storedItem)) &&
    (await stagePhoto(merge, item))
  ) {
    merge.summary.recoveredPhotoCount += 1;
    if (!merge.isDryRun) {
      const { photoFileName } = item;
      await updateRow(merge.tx, 'items', item.id, { photoFileName });
    }
  }
}
