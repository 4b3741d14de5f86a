import type { Settings } from '../modules/settings/types';
import type { SqlConnection } from '../services/sql';
import type { GenerationServices } from './database/generations';
import type { PhotoFiles } from './files/photoFiles';
import type { TemporaryFiles } from './files/temporaryFiles';

/** The first parameter of every queued operation. */
export interface StorageContext extends GenerationServices {
  database: SqlConnection;
  generation: number;
  photoFiles: PhotoFiles;
  temporaryFiles: TemporaryFiles;
  defaultSettings: Settings;
  getCurrentTime(): Date;
}
