import Resizer from '@bam.tech/react-native-image-resizer';
import type { ImageResizer } from '../images';
import { convertPathToUri } from './fileUri';
import { assertFreeSpace } from './freeSpace';
import { moveToTemporaryDirectory } from './temporaryFiles';

const ROTATION_DEGREES = 0;
/** iOS resolves any other value against its backed-up document directory. */
const DEFAULT_OUTPUT_DIRECTORY = null;
const KEEP_METADATA = false;

export function createNativeImageResizer(): ImageResizer {
  return {
    async resizeImage(sourcePath, { maxEdge, quality, canEnlarge }) {
      await assertFreeSpace();
      const { path, width, height } = await Resizer.createResizedImage(
        // Android ignores the EXIF orientation of a bare path.
        convertPathToUri(sourcePath),
        maxEdge,
        maxEdge,
        'JPEG',
        quality,
        ROTATION_DEGREES,
        DEFAULT_OUTPUT_DIRECTORY,
        KEEP_METADATA,
        { mode: 'contain', onlyScaleDown: !canEnlarge },
      );
      return { path: await moveToTemporaryDirectory(path), width, height };
    },
  };
}
