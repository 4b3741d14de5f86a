import { selectValue } from '../rows/statements';
import type { StorageContext } from '../storageContext';
import {
  createTagPictureName,
  getTagPictureDirectory,
  isExpired,
  listTagPictures,
} from './tagPictureFiles';

/**
 * Moves `imagePath` into storage in place of the item's earlier picture. Leaves
 * it where it is when the item has been deleted meanwhile.
 */
export async function storeTagPicture(
  { database, fileSystem, getCurrentTime }: StorageContext,
  itemId: string,
  imagePath: string,
): Promise<void> {
  const statement = 'SELECT id FROM items WHERE id = ?';
  if ((await selectValue(database, statement, [itemId])) === null) {
    return;
  }
  const directory = getTagPictureDirectory(fileSystem);
  await fileSystem.makeDirectory(directory);
  for (const file of await listTagPictures(fileSystem)) {
    if (file.itemId === itemId) {
      await fileSystem.deletePath(file.path);
    }
  }
  const name = createTagPictureName(itemId, getCurrentTime());
  await fileSystem.moveFile(imagePath, `${directory}/${name}`);
}

/** The path of every picture that has not expired, by item id. */
export async function getTagPicturePaths({
  fileSystem,
  getCurrentTime,
}: StorageContext): Promise<Record<string, string>> {
  const currentTime = getCurrentTime();
  const files = await listTagPictures(fileSystem);
  return Object.fromEntries(
    files
      .filter(file => !isExpired(file, currentTime))
      .map(file => [file.itemId, file.path]),
  );
}
