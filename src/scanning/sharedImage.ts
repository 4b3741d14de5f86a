import { deleteTemporaryFile } from '../services/deleteTemporaryFile';
import type { FileSystem } from '../services/fileSystem';

/** A reference-counted temporary file. The last `release` deletes it. */
export interface SharedImage {
  path: string;
  retain(): void;
  release(): Promise<void>;
}

/** The caller holds the first reference. */
export function createSharedImage(
  fileSystem: FileSystem,
  path: string,
): SharedImage {
  let referenceCount = 1;
  return {
    path,
    retain() {
      referenceCount += 1;
    },
    async release() {
      referenceCount -= 1;
      if (referenceCount === 0) {
        await deleteTemporaryFile(fileSystem, path);
      }
    },
  };
}
