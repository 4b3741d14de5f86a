import { Buffer } from 'node:buffer';
import { openStorage, rescueStorage } from '../../../src/data/openStorage';
import type { Storage } from '../../../src/data/repositories';
import type { PhotoChange } from '../../../src/data/types';
import type { Settings } from '../../../src/modules/settings/types';
import { createItemDraft } from '../../../src/modules/trips/items';
import type { ItemDraft, TripDraft } from '../../../src/modules/trips/types';
import type { SqlConnection } from '../../../src/services/sql';
import { createFakeFileSystem } from '../../fakes/fileSystem';
import { createFakeImageResizer } from '../../fakes/imageResizer';
import { createFakeSqlDriver } from '../../fakes/sqlDriver';

export const DATABASE_NAME = 'tagtally-1.db';
export const PAGE_SIZE = 8192;

export const DEFAULT_SETTINGS: Settings = {
  language: 'auto',
  theme: 'auto',
  currencySymbol: '$',
  symbolPosition: 'before',
  decimalDelimiter: '.',
  fractionDigits: 2,
  defaultIndicator: 'bar',
  isLiveReadingOn: true,
  monthlyBudgetMinor: null,
  onboardingDone: false,
  lastBackupAt: null,
  dismissedReminderTripCount: 0,
};

export const TRANSFER_OPTIONS = {
  signal: new AbortController().signal,
  onProgress() {},
};

export function createTripDraft(fields: Partial<TripDraft> = {}): TripDraft {
  return {
    storeName: 'Corner Market',
    budgetMinor: 2000,
    indicatorStyle: 'bar',
    ...fields,
  };
}

export function createStorageServices(
  sqlDriver = createFakeSqlDriver(),
  fileSystem = createFakeFileSystem(),
) {
  const imageResizer = createFakeImageResizer(fileSystem);
  return { sqlDriver, fileSystem, imageResizer };
}

export type StorageServices = ReturnType<typeof createStorageServices>;

/** Copies every file as it is now, which is what a kill would leave. */
export function copyServices(
  source: StorageServices,
  rootDirectory = '/app',
): StorageServices {
  const sqlDriver = createFakeSqlDriver();
  const fileSystem = createFakeFileSystem({ rootDirectory });
  const movePath = (path: string) => path.replace('/app', rootDirectory);
  for (const [name, bytes] of source.sqlDriver.copyFiles()) {
    sqlDriver.writeFile(name, bytes);
  }
  for (const [path, bytes] of source.fileSystem.files) {
    fileSystem.files.set(movePath(path), bytes);
  }
  for (const path of source.fileSystem.directories) {
    fileSystem.directories.add(movePath(path));
  }
  return createStorageServices(sqlDriver, fileSystem);
}

export function rescueServices(
  services: StorageServices,
  options = TRANSFER_OPTIONS,
) {
  return rescueStorage(services, {
    ...options,
    defaultSettings: DEFAULT_SETTINGS,
  });
}

/** An open `Storage` with its services and a clock that advances 1 ms per reading. */
export async function openTestDevice(services = createStorageServices()) {
  let currentTimeMs = Date.parse('2027-01-07T12:00Z');

  async function launch() {
    const connections: SqlConnection[] = [];
    async function openDatabase(name: string) {
      const connection = await services.sqlDriver.openDatabase(name);
      connections.push(connection);
      [device.connection] = connections;
      return connection;
    }
    device.storage = await openStorage(
      { ...services, sqlDriver: { ...services.sqlDriver, openDatabase } },
      {
        defaultSettings: DEFAULT_SETTINGS,
        getCurrentTime: () => new Date(currentTimeMs++),
      },
    );
  }

  const device = {
    ...services,
    storage: {} as Storage,
    connection: {} as SqlConnection,
    setTime(time: string | number) {
      currentTimeMs = new Date(time).getTime();
    },
    async restart() {
      await device.storage.close();
      await launch();
    },
    /** The photo's bytes are `content` in Latin-1. */
    createPhoto(content: string): PhotoChange {
      const sourcePath = '/gallery.jpg';
      services.fileSystem.files.set(sourcePath, Buffer.from(content, 'latin1'));
      return { type: 'replace', sourcePath };
    },
    readPhoto({ photoFileName }: { photoFileName: string | null }) {
      const path = device.storage.getPhotoPath(photoFileName ?? '');
      const bytes = services.fileSystem.files.get(path);
      return bytes ? Buffer.from(bytes).toString('latin1') : null;
    },
    /** Omits the checksum cache. */
    listAppFiles: () =>
      [...services.fileSystem.files.keys()].filter(
        path => path.startsWith('/app/') && !path.endsWith('/checksums.json'),
      ),
    startTrip: (fields?: Partial<TripDraft>) =>
      device.storage.trips.startTrip(createTripDraft(fields)),
    addItem: (tripId: string, fields?: Partial<ItemDraft>, photo?: string) =>
      device.storage.items.addItem(
        tripId,
        createItemDraft({ source: 'manual', unitPriceMinor: 100, ...fields }),
        photo ? device.createPhoto(photo) : undefined,
      ),
    async completeTrip(
      { time, ...fields }: Partial<TripDraft> & { time?: string | number } = {},
      items: (Partial<ItemDraft> & { photo?: string })[] = [{}],
    ) {
      device.setTime(time ?? currentTimeMs);
      const trip = await device.startTrip(fields);
      for (const { photo, ...item } of items) {
        await device.addItem(trip.id, item, photo);
      }
      device.setTime(time ?? currentTimeMs);
      return device.storage.trips.finishTrip(trip.id);
    },
  };
  await launch();
  return device;
}

export type TestDevice = Awaited<ReturnType<typeof openTestDevice>>;
