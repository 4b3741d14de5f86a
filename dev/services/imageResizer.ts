import { getLongEdge } from '../../src/modules/geometry/frames';
import type { ImageResizer } from '../../src/services/images';
import { encodeJpeg, rasterizeBitmap, scaleSize } from '../canvas';
import type { PreviewFileSystem } from './fileSystem';

export function createImageResizer(
  fileSystem: PreviewFileSystem,
): ImageResizer {
  return {
    async resizeImage(sourcePath, { maxEdge, quality, canEnlarge }) {
      fileSystem.assertFreeSpace();
      // Decoding applies the EXIF orientation; a canvas keeps no metadata.
      const bitmap = await createImageBitmap(
        await fileSystem.readBlob(sourcePath),
      );
      const scale = maxEdge / getLongEdge(bitmap);
      const size = scaleSize(bitmap, canEnlarge ? scale : Math.min(1, scale));
      const jpeg = await encodeJpeg(rasterizeBitmap(bitmap, size), quality);
      return {
        ...size,
        path: await fileSystem.writeTemporaryFile(jpeg, 'jpg'),
      };
    },
  };
}
