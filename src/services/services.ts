import type { Camera } from './camera';
import type { FlagStorage, Haptics, SystemPreferences } from './device';
import type { DocumentPicker } from './documentPicker';
import type { FileSystem } from './fileSystem';
import type { ImageResizer, PhotoPicker } from './images';
import type { PriceReader } from './priceReader';
import type { SqlDriver } from './sql';

/** Everything that the app needs from the device. The entry point supplies it. */
export interface Services {
  sqlDriver: SqlDriver;
  flagStorage: FlagStorage;
  fileSystem: FileSystem;
  imageResizer: ImageResizer;
  photoPicker: PhotoPicker;
  camera: Camera;
  priceReader: PriceReader;
  haptics: Haptics;
  systemPreferences: SystemPreferences;
  documentPicker: DocumentPicker;
}
