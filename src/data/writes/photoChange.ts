import { getPhotoFileName } from '../../modules/backup/itemRecord';
import type { Item } from '../../modules/trips/types';
import { hasErrorCode, ignoreError } from '../errors';
import { identifyError } from '../identifyError';
import type { StorageContext } from '../storageContext';
import type { ItemWriteResult, PhotoChange } from '../types';

type PhotoFields = Pick<Item, 'id' | 'photoFileName' | 'photoRevision'>;

function toPhotoFailure(error: unknown): ItemWriteResult['photoFailure'] {
  return hasErrorCode(error, 'diskFull') ? 'diskFull' : 'unreadable';
}

/** Stages a new photo, runs `commit`, and only then changes the photo file. */
export async function commitWithPhoto(
  { fileSystem, photoFiles }: StorageContext,
  { id, photoFileName, photoRevision }: PhotoFields,
  photoChange: PhotoChange,
  commit: (photo: PhotoFields) => Promise<ItemWriteResult>,
): Promise<ItemWriteResult> {
  const currentPhoto = { id, photoFileName, photoRevision };
  const nextPhoto = {
    id,
    photoFileName: getPhotoFileName(id),
    photoRevision: photoRevision + 1,
  };
  if (photoChange.type === 'remove' && photoFileName !== null) {
    // The new revision tells a restore that the photo was removed, not lost.
    const result = await commit({ ...nextPhoto, photoFileName: null });
    await photoFiles.deleteFile(photoFileName);
    return result;
  }
  if (photoChange.type !== 'replace') {
    return commit(currentPhoto);
  }
  const photoFailure = await photoFiles
    .stageImage(nextPhoto, photoChange.sourcePath)
    .then(
      () => null,
      async error => toPhotoFailure(await identifyError(error, fileSystem)),
    );
  try {
    const result = await commit(photoFailure ? currentPhoto : nextPhoto);
    return { ...result, photoFailure };
  } finally {
    await photoFiles.resolveStagedFiles().catch(ignoreError);
  }
}
