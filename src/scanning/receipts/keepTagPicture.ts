import { ignoreError } from '../../data/errors';
import type { Storage } from '../../data/repositories';
import { deleteTemporaryFile } from '../../services/deleteTemporaryFile';
import type { Services } from '../../services/services';

interface TagPictureDependencies {
  services: Pick<Services, 'fileSystem' | 'imageResizer'>;
  storage: Pick<Storage, 'tagPictures'>;
}

const RESIZE_OPTIONS = { maxEdge: 800, quality: 75 };
/** A nearly full disk is left to the items themselves. */
const MIN_FREE_BYTES = 20_000_000;

async function storeResizedCopy(
  { services: { fileSystem, imageResizer }, storage }: TagPictureDependencies,
  itemId: string,
  imagePath: string,
): Promise<void> {
  if ((await fileSystem.getFreeBytes()) < MIN_FREE_BYTES) {
    return;
  }
  const image = await imageResizer.resizeImage(imagePath, RESIZE_OPTIONS);
  try {
    await storage.tagPictures.storeTagPicture(itemId, image.path);
  } finally {
    await deleteTemporaryFile(fileSystem, image.path);
  }
}

/**
 * Keeps a small copy of the picture that an item's price was read from.
 * `imagePath` must exist until this resolves. Never rejects.
 */
export function keepTagPicture(
  dependencies: TagPictureDependencies,
  itemId: string,
  imagePath: string,
): Promise<void> {
  return storeResizedCopy(dependencies, itemId, imagePath).catch(ignoreError);
}
