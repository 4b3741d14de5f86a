import { Mutex } from 'async-mutex';
import type { Settings } from '../modules/settings/types';
import type { Services } from '../services/services';
import {
  findCurrentGeneration,
  getPhotoDirectory,
  type GenerationServices,
} from './database/generations';
import { openDatabase } from './database/openDatabase';
import { ignoreError } from './errors';
import { createPhotoFiles } from './files/photoFiles';
import { openTemporaryFiles } from './files/temporaryFiles';
import { identifyError } from './identifyError';
import { createRepositories, type Storage } from './repositories';
import type { StorageContext } from './storageContext';

type StorageServices = GenerationServices & Pick<Services, 'imageResizer'>;

interface StorageOptions {
  /** Apply until the first `updateSettings`. */
  defaultSettings: Settings;
  getCurrentTime?: () => Date;
}

async function openContext(
  services: StorageServices,
  { defaultSettings, getCurrentTime = () => new Date() }: StorageOptions,
): Promise<StorageContext> {
  const { sqlDriver, fileSystem } = services;
  await fileSystem.makeDirectory(fileSystem.documentDirectory);
  const temporaryFiles = await openTemporaryFiles(fileSystem);
  const generation = await findCurrentGeneration(services);
  const database = await openDatabase(services, generation, getCurrentTime());
  const photoFiles = createPhotoFiles(services, database, generation);
  await photoFiles.resolveStagedFiles().catch(ignoreError);
  return {
    sqlDriver,
    fileSystem,
    generation,
    database,
    photoFiles,
    temporaryFiles,
    defaultSettings,
    getCurrentTime,
  };
}

/**
 * Rejects with `newerDatabase` or `damagedDatabase` without writing to the
 * database, and leaves it closed so that the call can be repeated.
 */
export async function openStorage(
  services: StorageServices,
  options: StorageOptions,
): Promise<Storage> {
  async function rethrowIdentified(error: unknown): Promise<never> {
    throw await identifyError(error, services.fileSystem);
  }

  const context = await openContext(services, options).catch(rethrowIdentified);
  const queue = new Mutex();
  // Reads queue too, so none sees a row whose photo is not yet in position.
  return createRepositories(context, task =>
    queue.runExclusive(() => task().catch(rethrowIdentified)),
  );
}

/**
 * Makes the next `openStorage` start empty and leaves the current database and
 * photos untouched. Close an open `Storage` first.
 */
export async function createNextGeneration(
  services: GenerationServices,
): Promise<void> {
  const { fileSystem } = services;
  const nextGeneration = (await findCurrentGeneration(services)) + 1;
  await fileSystem.makeDirectory(getPhotoDirectory(fileSystem, nextGeneration));
}
