/**
 * Replaces the native half of each library, so that its own JavaScript still
 * runs. Import this module before any adapter.
 */
import { NativeModules, Platform } from 'react-native';
import { fileModule, resetDisk } from './fileModule';

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: () => require('./sqliteModule').sqliteModule,
  },
}));

export const nativeModules = {
  RNFSManager: fileModule,
  ImageResizer: { createResizedImage: jest.fn() },
  ImagePicker: { launchCamera: jest.fn(), launchImageLibrary: jest.fn() },
  TextRecognition: { recognize: jest.fn() },
  RNHapticFeedback: { trigger: jest.fn() },
  RNDocumentPicker: {
    pick: jest.fn(),
    keepLocalCopy: jest.fn(),
    saveDocument: jest.fn(),
    writeDocuments: jest.fn(),
  },
  CameraView: {
    getCameraPermissionStatus: jest.fn(),
    requestCameraPermission: jest.fn(),
    takePhoto: jest.fn(),
    takeSnapshot: jest.fn(),
    focus: jest.fn(),
  },
  CameraDevices: {
    getConstants: () => ({ availableCameraDevices: [] }),
    addListener() {},
    removeListeners() {},
  },
  RNLocalize: {
    getLocales: () => [
      { languageCode: 'de', countryCode: 'CH', languageTag: 'de-CH' },
      { languageCode: 'en', countryCode: 'GB', languageTag: 'en-GB' },
    ],
    getCountry: jest.fn(() => 'CH'),
    getCurrencies: () => ['CHF', 'GBP'],
    getNumberFormatSettings: () => ({
      decimalSeparator: '.',
      groupingSeparator: '’',
    }),
    uses24HourClock: () => true,
  },
};

Object.assign(NativeModules, nativeModules);

beforeEach(() => {
  jest.clearAllMocks();
  resetDisk();
});

export function describeEachPlatform(
  defineTests: (platform: 'android' | 'ios') => void,
) {
  describe.each(['android', 'ios'] as const)('on %s', platform => {
    beforeEach(() => {
      jest.replaceProperty(Platform, 'OS', platform);
    });
    defineTests(platform);
  });
}
