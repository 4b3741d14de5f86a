import type { Services } from '../services';
import { createNativeCamera } from './nativeCamera';
import { createNativeDocumentPicker } from './nativeDocumentPicker';
import { createNativeFileSystem } from './nativeFileSystem';
import { createNativeFlagStorage } from './nativeFlagStorage';
import { createNativeHaptics } from './nativeHaptics';
import { createNativeImageResizer } from './nativeImageResizer';
import { createNativePhotoPicker } from './nativePhotoPicker';
import { createNativePriceReader } from './nativePriceReader';
import { createNativeSqlDriver } from './nativeSqlDriver';
import { createNativeSystemPreferences } from './nativeSystemPreferences';
import { deleteOrphanedLibraryOutput } from './temporaryFiles';

/** Call once per launch: it also starts deleting the previous process's output. */
export function createNativeServices(): Services {
  deleteOrphanedLibraryOutput();
  const camera = createNativeCamera();
  const systemPreferences = createNativeSystemPreferences();
  return {
    sqlDriver: createNativeSqlDriver(),
    flagStorage: createNativeFlagStorage(),
    fileSystem: createNativeFileSystem(),
    imageResizer: createNativeImageResizer(),
    photoPicker: createNativePhotoPicker(camera),
    camera,
    priceReader: createNativePriceReader(systemPreferences),
    haptics: createNativeHaptics(),
    systemPreferences,
    documentPicker: createNativeDocumentPicker(),
  };
}
