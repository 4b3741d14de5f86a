import { useStore } from 'zustand';
import type { Services } from '../../src/services/services';
import { createCameraFeed, type CameraFeed } from '../camera/cameraFeed';
import { createCamera } from '../camera/createCamera';
import { FONT_SCALES } from '../previewOptions';
import { createPreviewStore, type PreviewStore } from '../previewStore';
import { createWorkerClients } from '../workers/createWorkerClients';
import { createDocumentPicker } from './documentPicker';
import { createFileSystem } from './fileSystem';
import { createFlagStorage } from './flagStorage';
import { createImageResizer } from './imageResizer';
import { getBrowserLocale } from './locale';
import { createPhotoPicker } from './photoPicker';
import { createSqlDriver, type PreviewSqlDriver } from './sqlDriver';

/** The simulated phone: the app's services and the controls behind the panel. */
export interface PreviewDevice {
  services: Services & { sqlDriver: PreviewSqlDriver };
  store: PreviewStore;
  cameraFeed: CameraFeed;
  /** Fetches everything that is otherwise fetched on first use. */
  preloadEngines(): Promise<void>;
}

export function createPreviewDevice(): PreviewDevice {
  const store = createPreviewStore();
  const { callSqlite, callFiles, callOcr, callBarcode } = createWorkerClients();
  const fileSystem = createFileSystem(callFiles, store);
  const cameraFeed = createCameraFeed(callBarcode, fileSystem, store);

  return {
    store,
    cameraFeed,
    services: {
      sqlDriver: createSqlDriver(callSqlite, store),
      fileSystem,
      imageResizer: createImageResizer(fileSystem),
      photoPicker: createPhotoPicker(cameraFeed, fileSystem, store),
      documentPicker: createDocumentPicker(fileSystem, store),
      camera: createCamera(cameraFeed, store),
      priceReader: {
        async readLines(imagePath, options) {
          const image = await fileSystem.readBlob(imagePath);
          return callOcr(api => api.readLines(image, options));
        },
      },
      flagStorage: createFlagStorage(),
      haptics: {
        triggerEffect: effect =>
          store.setState(state => ({
            hapticEffects: [...state.hapticEffects, effect],
          })),
      },
      systemPreferences: {
        getLocale: getBrowserLocale,
        useFontScale: () =>
          useStore(store, state => FONT_SCALES[state.textSize]),
      },
    },
    async preloadEngines() {
      try {
        await Promise.all([
          callSqlite(api => api.listFileNames()),
          callOcr(api => api.loadEngine()),
          callBarcode(api => api.loadEngine()),
          ...[...document.fonts].map(font => font.load()),
        ]);
        store.setState({ engineStatus: 'ready' });
      } catch (error) {
        store.setState({ engineStatus: 'failed' });
        throw error;
      }
    },
  };
}
