import type { FileSystem } from '../../services/fileSystem';
import { ignoreError } from '../errors';
import { deleteIfExists, listNamesIfExists } from '../files/optionalPaths';
import { selectValues } from '../rows/statements';
import type { StorageContext } from '../storageContext';

interface TagPictureFile {
  name: string;
  path: string;
  itemId: string;
  storedAtMs: number;
}

const RETENTION_MS = 14 * 24 * 60 * 60 * 1000;
/** The name holds all that is known of a picture, so no row or backup refers to one. */
const FILE_NAME = /^tag-([0-9a-z]+)-(\d+)\.jpg$/;

export function getTagPictureDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.documentDirectory}/tagPictures`;
}

export function createTagPictureName(itemId: string, time: Date): string {
  return `tag-${itemId}-${Math.max(0, time.getTime())}.jpg`;
}

export async function listTagPictures(
  fileSystem: FileSystem,
  directory = getTagPictureDirectory(fileSystem),
): Promise<TagPictureFile[]> {
  const names = await listNamesIfExists(fileSystem, directory);
  return names.flatMap(name => {
    const [, itemId, time] = FILE_NAME.exec(name) ?? [];
    const path = `${directory}/${name}`;
    return itemId ? [{ name, path, itemId, storedAtMs: Number(time) }] : [];
  });
}

/** A picture stored while the clock was set far ahead expires too. */
export function isExpired(file: TagPictureFile, currentTime: Date): boolean {
  return Math.abs(currentTime.getTime() - file.storedAtMs) > RETENTION_MS;
}

async function moveTagPicture(
  fileSystem: FileSystem,
  itemId: string,
  { source, destination }: { source: string; destination: string },
): Promise<void> {
  const files = await listTagPictures(fileSystem, source);
  const file = files.find(candidate => candidate.itemId === itemId);
  if (file) {
    await fileSystem.moveFile(file.path, `${destination}/${file.name}`);
  }
}

/**
 * Moves a deleted item's picture to the temporary directory, where Undo finds
 * it and the next launch deletes it. Never rejects.
 */
export function discardTagPicture(
  { fileSystem }: StorageContext,
  itemId: string,
): Promise<void> {
  return moveTagPicture(fileSystem, itemId, {
    source: getTagPictureDirectory(fileSystem),
    destination: fileSystem.temporaryDirectory,
  }).catch(ignoreError);
}

/** Reverses `discardTagPicture`. Never rejects. */
export function restoreTagPicture(
  { fileSystem }: StorageContext,
  itemId: string,
): Promise<void> {
  return moveTagPicture(fileSystem, itemId, {
    source: fileSystem.temporaryDirectory,
    destination: getTagPictureDirectory(fileSystem),
  }).catch(ignoreError);
}

async function deleteUnusedPictures({
  database,
  fileSystem,
  getCurrentTime,
}: StorageContext): Promise<void> {
  const files = await listTagPictures(fileSystem);
  if (files.length === 0) {
    return;
  }
  const existingItemIds = new Set(
    await selectValues<string>(
      database,
      'SELECT id FROM items WHERE id IN (SELECT value FROM json_each(?))',
      [JSON.stringify(files.map(file => file.itemId))],
    ),
  );
  const currentTime = getCurrentTime();
  for (const file of files) {
    if (!existingItemIds.has(file.itemId) || isExpired(file, currentTime)) {
      await fileSystem.deletePath(file.path);
    }
  }
}

/** Deletes expired pictures and those of deleted items. Never rejects: the next sweep retries. */
export function sweepTagPictures(context: StorageContext): Promise<void> {
  return deleteUnusedPictures(context).catch(ignoreError);
}

export function deleteAllTagPictures(fileSystem: FileSystem): Promise<void> {
  return deleteIfExists(fileSystem, getTagPictureDirectory(fileSystem));
}
