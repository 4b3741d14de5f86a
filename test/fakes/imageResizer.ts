import { randomUUID } from 'node:crypto';
import type { FileSystem } from '../../src/services/fileSystem';
import type { ImageResizer } from '../../src/services/images';

/** Copies the source's bytes and reports the size of a 3:4 portrait image. */
export function createFakeImageResizer(fileSystem: FileSystem): ImageResizer {
  return {
    async resizeImage(sourcePath, { maxEdge }) {
      const size = await fileSystem.getFileSize(sourcePath);
      const bytes = await fileSystem.readBytes(sourcePath, 0, size);
      const path = `${fileSystem.temporaryDirectory}/${randomUUID()}.jpg`;
      await fileSystem.appendBytes(path, bytes);
      return { path, width: Math.round(maxEdge * 0.75), height: maxEdge };
    },
  };
}
