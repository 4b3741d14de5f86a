import { Mutex } from 'async-mutex';
import type { Settings } from '../modules/settings/types';
import type { Services } from '../services/services';
import {
  commitRescue,
  discardIncompleteGeneration,
  findCurrentGeneration,
  writeMarker,
  type GenerationServices,
} from './database/generations';
import { openDatabase } from './database/openDatabase';
import { ignoreError } from './errors';
import { createPhotoFiles } from './files/photoFiles';
import { openTemporaryFiles } from './files/temporaryFiles';
import { rethrowIdentified } from './identifyError';
import { updateSettings } from './operations/settings';
import { createRepositories, type Storage } from './repositories';
import { mergeGeneration } from './salvage/mergeGeneration';
import type { StorageContext } from './storageContext';
import type { ReadReport, TransferOptions } from './types';

type StorageServices = GenerationServices & Pick<Services, 'imageResizer'>;

interface StorageOptions {
  /** Apply until the first `updateSettings`. */
  defaultSettings: Settings;
  getCurrentTime?: () => Date;
}

async function openContext(
  services: StorageServices,
  { defaultSettings, getCurrentTime = () => new Date() }: StorageOptions,
  generation: number,
): Promise<StorageContext> {
  const { sqlDriver, fileSystem } = services;
  const temporaryFiles = await openTemporaryFiles(fileSystem);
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
  const { fileSystem } = services;
  try {
    const [generation] = await Promise.all([
      findCurrentGeneration(services),
      fileSystem.makeDirectory(fileSystem.documentDirectory),
    ]);
    const context = await openContext(services, options, generation);
    const queue = new Mutex();
    // Reads queue too, so none sees a row whose photo is not yet in position.
    return createRepositories(context, task =>
      queue.runExclusive(() =>
        task().catch(error =>
          rethrowIdentified(error, fileSystem, context.database),
        ),
      ),
    );
  } catch (error) {
    return rethrowIdentified(error, fileSystem);
  }
}

/**
 * Copies everything readable into a new generation, which becomes current only
 * once it is complete. Close an open `Storage` first.
 */
export async function rescueStorage(
  services: StorageServices,
  options: StorageOptions & TransferOptions,
): Promise<ReadReport> {
  const { fileSystem } = services;
  try {
    const generation = await discardIncompleteGeneration(services);
    await writeMarker(fileSystem, 'rescuing', generation);
    const context = await openContext(services, options, generation + 1);
    const report = await updateSettings(context, { onboardingDone: true })
      .then(() => mergeGeneration(context, generation, options))
      .finally(() => context.database.close());
    await commitRescue(fileSystem, generation);
    await context.photoFiles.deleteOriginals(generation).catch(ignoreError);
    return report;
  } catch (error) {
    // The free space must be read before the incomplete copy is deleted.
    return rethrowIdentified(error, fileSystem).finally(() =>
      discardIncompleteGeneration(services).catch(ignoreError),
    );
  }
}
