import {
  getPhotoFileName,
  itemRecordSchema,
  type ItemRecord,
} from '../../modules/backup/records';
import { MAX_ITEMS_PER_TRIP } from '../../modules/trips/limits';
import type { Item, ItemDraft } from '../../modules/trips/types';
import type { SqlExecutor } from '../../services/sql';
import { hasErrorCode, ignoreError, StorageError } from '../errors';
import { identifyError } from '../identifyError';
import type { ItemWriteResult, PhotoChange } from '../repositories';
import { createId } from '../rows/createId';
import { insertItems, selectItems, toItemColumns } from '../rows/itemRows';
import { selectValue, updateRow } from '../rows/statements';
import { requireActiveTrip, updateWarningFlags } from '../rows/tripRows';
import type { StorageContext } from '../storageContext';

const KEEP_PHOTO: PhotoChange = { type: 'keep' };

async function requireItem(sql: SqlExecutor, itemId: string): Promise<Item> {
  const [item] = await selectItems(sql, 'id = ?', [itemId]);
  if (!item) {
    throw new StorageError('notFound', `No item has id ${itemId}`);
  }
  return item;
}

/** Rejects, which rolls the write back, unless the item's trip is active. */
async function completeWrite(
  tx: SqlExecutor,
  item: Item,
): Promise<ItemWriteResult> {
  const result = await updateWarningFlags(tx, item.tripId);
  return { ...result, item, photoFailure: null };
}

async function insertItem(tx: SqlExecutor, tripId: string, item: ItemRecord) {
  const trip = await requireActiveTrip(tx, tripId);
  if (trip.itemCount >= MAX_ITEMS_PER_TRIP) {
    throw new StorageError(
      'itemLimitReached',
      `Trip ${tripId} has the maximum of ${MAX_ITEMS_PER_TRIP} items`,
    );
  }
  await insertItems(tx, [{ ...trip, items: [item] }]);
}

/** Stages a new photo, commits `writeRow`, and only then changes the photo file. */
async function saveItem(
  { database, fileSystem, photoFiles }: StorageContext,
  item: ItemRecord,
  photoChange: PhotoChange,
  writeRow: (tx: SqlExecutor, item: ItemRecord) => Promise<void>,
): Promise<ItemWriteResult> {
  const photoFileName = getPhotoFileName(item.id);
  const commit = (record: ItemRecord) =>
    database.transaction(async tx => {
      await writeRow(tx, itemRecordSchema.parse(record));
      return completeWrite(tx, await requireItem(tx, item.id));
    });

  if (photoChange.type === 'keep') {
    return commit(item);
  }
  if (photoChange.type === 'remove') {
    const result = await commit({ ...item, photoFileName: null });
    await photoFiles.deleteFile(photoFileName);
    return result;
  }
  const photoRevision = item.photoRevision + 1;
  const itemWithPhoto = { ...item, photoFileName, photoRevision };
  const photoFailure = await photoFiles
    .stageImage(itemWithPhoto, photoChange.sourcePath)
    .then(
      () => null,
      async error => toPhotoFailure(await identifyError(error, fileSystem)),
    );
  try {
    const result = await commit(photoFailure ? item : itemWithPhoto);
    return { ...result, photoFailure };
  } finally {
    await photoFiles.resolveStagedFiles().catch(ignoreError);
  }
}

function toPhotoFailure(error: unknown): ItemWriteResult['photoFailure'] {
  return hasErrorCode(error, 'diskFull') ? 'diskFull' : 'unreadable';
}

export async function addItem(
  context: StorageContext,
  tripId: string,
  draft: ItemDraft,
  photoChange: PhotoChange = KEEP_PHOTO,
): Promise<ItemWriteResult> {
  const currentTime = context.getCurrentTime();
  const lastItemNumber = await selectValue<number>(
    context.database,
    'SELECT lastItemNumber FROM trips WHERE id = ?',
    [tripId],
  );
  const item = {
    ...draft,
    id: createId(currentTime),
    itemNumber: (lastItemNumber ?? 0) + 1,
    photoFileName: null,
    photoRevision: 0,
    createdAt: currentTime.toISOString(),
  };
  return saveItem(context, item, photoChange, (tx, record) =>
    insertItem(tx, tripId, record),
  );
}

export async function updateItem(
  context: StorageContext,
  itemId: string,
  changes: Partial<ItemDraft>,
  photoChange: PhotoChange = KEEP_PHOTO,
): Promise<ItemWriteResult> {
  const storedItem = await requireItem(context.database, itemId);
  // A whole, possibly outdated `Item` is assignable to `changes`.
  const { id, photoFileName, photoRevision } = storedItem;
  const item = { ...storedItem, ...changes, id, photoFileName, photoRevision };
  return saveItem(context, item, photoChange, (tx, record) =>
    updateRow(tx, 'items', id, toItemColumns(record)),
  );
}

export function deleteItem(
  { database, photoFiles }: StorageContext,
  itemId: string,
): Promise<ItemWriteResult> {
  photoFiles.retainFile(getPhotoFileName(itemId));
  return database.transaction(async tx => {
    const item = await requireItem(tx, itemId);
    await tx.execute('DELETE FROM items WHERE id = ?', [itemId]);
    return completeWrite(tx, item);
  });
}

/** Restoring an item that exists changes nothing, so a double tap on Undo is safe. */
export function restoreItem(
  { database }: StorageContext,
  item: Item,
): Promise<ItemWriteResult> {
  return database.transaction(async tx => {
    const [storedItem] = await selectItems(tx, 'id = ?', [item.id]);
    if (!storedItem) {
      await insertItem(tx, item.tripId, item);
    }
    return completeWrite(tx, storedItem ?? item);
  });
}
