import { Mutex } from 'async-mutex';
import type { Settings } from '../modules/settings/types';
import type { Services } from '../services/services';
import { createBackup, createCsvExport } from './backup/exports';
import { inspectBackup, restoreBackup } from './backup/restore';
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
import { getReport } from './operations/analytics';
import { deleteAllData, deleteOrphanFiles } from './operations/deletion';
import * as history from './operations/history';
import * as items from './operations/items';
import { findLastPurchase } from './operations/purchases';
import { getSettings, updateSettings } from './operations/settings';
import * as trips from './operations/trips';
import type { Storage } from './repositories';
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
  const database = await openDatabase(services, generation);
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

  /** Reads queue too, so none sees a row whose photo is not yet in position. */
  function bindToQueue<Arguments extends unknown[], Result>(
    operation: (context: StorageContext, ...args: Arguments) => Promise<Result>,
  ) {
    return (...args: Arguments) =>
      queue.runExclusive(() =>
        operation(context, ...args).catch(rethrowIdentified),
      );
  }

  return {
    settings: {
      getSettings: bindToQueue(getSettings),
      updateSettings: bindToQueue(updateSettings),
    },
    trips: {
      getActiveTrip: bindToQueue(trips.getActiveTrip),
      getTrip: bindToQueue(trips.getTrip),
      startTrip: bindToQueue(trips.startTrip),
      updateTrip: bindToQueue(trips.updateTrip),
      finishTrip: bindToQueue(trips.finishTrip),
      reopenTrip: bindToQueue(trips.reopenTrip),
      deleteTrip: bindToQueue(trips.deleteTrip),
      suggestStoreNames: bindToQueue(trips.suggestStoreNames),
    },
    items: {
      addItem: bindToQueue(items.addItem),
      updateItem: bindToQueue(items.updateItem),
      deleteItem: bindToQueue(items.deleteItem),
      restoreItem: bindToQueue(items.restoreItem),
      findLastPurchase: bindToQueue(findLastPurchase),
    },
    history: {
      listTrips: bindToQueue(history.listTrips),
      getOverview: bindToQueue(history.getOverview),
      getMonthSummary: bindToQueue(history.getMonthSummary),
    },
    analytics: { getReport: bindToQueue(getReport) },
    backups: {
      createBackup: bindToQueue(createBackup),
      createCsvExport: bindToQueue(createCsvExport),
      inspectBackup: bindToQueue(inspectBackup),
      restoreBackup: bindToQueue(restoreBackup),
    },
    getPhotoPath: context.photoFiles.getPath,
    deleteOrphanFiles: bindToQueue(deleteOrphanFiles),
    deleteAllData: bindToQueue(deleteAllData),
    close: bindToQueue(({ database }) => database.close()),
  };
}

/**
 * Makes the next `openStorage` start empty and leaves the current database and
 * photos untouched. Close an open `Storage` first.
 */
export async function setAsideStorage(
  services: GenerationServices,
): Promise<void> {
  const { fileSystem } = services;
  const nextGeneration = (await findCurrentGeneration(services)) + 1;
  await fileSystem.makeDirectory(getPhotoDirectory(fileSystem, nextGeneration));
}
