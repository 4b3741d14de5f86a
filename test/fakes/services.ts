import type { DeviceLocale } from '../../src/modules/settings/types';
import type { Services } from '../../src/services/services';
import { createFakeCamera } from './camera';
import { createFakeFileSystem } from './fileSystem';
import { createFakeImageResizer } from './imageResizer';
import { createFakePriceReader } from './priceReader';
import { createFakeSqlDriver } from './sqlDriver';

export const US_LOCALE: DeviceLocale = {
  languageTag: 'en-US',
  region: 'US',
  currencyCode: 'USD',
  decimalSeparator: '.',
  uses24HourClock: false,
};

export function createFakeServices() {
  const fileSystem = createFakeFileSystem();
  const flags = new Map<string, string>();
  return {
    fileSystem,
    sqlDriver: createFakeSqlDriver(),
    flagStorage: {
      getString: key => flags.get(key),
      setString: (key, value) => flags.set(key, value),
    },
    imageResizer: createFakeImageResizer(fileSystem),
    photoPicker: { pickPhoto: jest.fn() },
    camera: createFakeCamera(fileSystem),
    priceReader: createFakePriceReader([{ text: '$4.99', height: 80 }]),
    haptics: { triggerEffect: jest.fn() },
    systemPreferences: { getLocale: () => US_LOCALE, useFontScale: () => 1 },
    documentPicker: { saveDocument: jest.fn(), pickDocument: jest.fn() },
  } satisfies Services;
}
