import { describeEachPlatform, nativeModules } from './mocks/nativeModules';
import { screen } from '@testing-library/react-native';
import { findCodeFormat } from '../../src/modules/codes/codeFormat';
import { TEMPORARY_DIRECTORY } from '../../src/services/native/temporaryFiles';
import { readText } from '../native/projectFiles';
import { CONTAINER_URI, createNativeError, disk } from './mocks/fileModule';
import { emitViewEvent, renderCamera } from './renderCamera';

const { CameraView } = nativeModules;
const CODE_TYPE_PARSERS = {
  android: 'android/src/main/java/com/mrousavy/camera/core/types/CodeType.kt',
  ios: 'ios/Core/Parsers/AVMetadataObject.ObjectType+descriptor.swift',
};

function startCamera(props?: object) {
  const { ref } = renderCamera(props);
  emitViewEvent('onStarted');
  return ref.current;
}

describe.each([
  ['capturePhoto', CameraView.takePhoto],
  ['captureSnapshot', CameraView.takeSnapshot],
])('%s', (method, nativeMethod) => {
  test('never reaches an inactive session', async () => {
    await expect(startCamera({ isActive: false })[method]()).rejects.toThrow(
      'isActive',
    );
    expect(nativeMethod).not.toHaveBeenCalled();
  });

  test('never reaches a view that unmounts during the call', async () => {
    const capture = startCamera()[method]();
    screen.unmount();
    await expect(capture).rejects.toThrow('mounted');
    expect(nativeMethod).not.toHaveBeenCalled();
  });

  test('rejects with the native error', async () => {
    const code = 'system/view-not-found';
    nativeMethod.mockRejectedValue(createNativeError(code, 'failed'));
    await expect(startCamera()[method]()).rejects.toMatchObject({ code });
  });

  describeEachPlatform(platform => {
    test('writes to the restored temporary directory and resolves a bare path', async () => {
      const path = `${TEMPORARY_DIRECTORY}/capture.jpg`;
      const uri = `${CONTAINER_URI}/Caches/temporary/capture.jpg`;
      nativeMethod.mockResolvedValue({
        path: { android: path, ios: uri }[platform],
      });

      expect(await startCamera()[method]()).toBe(path);
      expect(nativeMethod.mock.calls[0][1].path).toBe(TEMPORARY_DIRECTORY);
      expect(disk.entries.has(TEMPORARY_DIRECTORY)).toBe(true);
    });
  });
});

test('no stale frame is copied while the session is stopped', async () => {
  const { ref } = renderCamera();
  emitViewEvent('onStarted');
  emitViewEvent('onStopped');
  await expect(ref.current.captureSnapshot()).rejects.toThrow('started');
  expect(CameraView.takeSnapshot).not.toHaveBeenCalled();
});

describeEachPlatform(platform => {
  test('only iOS streams video, in the 1080p format with the largest photo', () => {
    renderCamera();
    const { photo, video, format, codeScannerOptions } = screen.root.props;
    expect({
      photo,
      video,
      photoWidth: format?.photoWidth,
      codeScannerOptions,
    }).toEqual(
      {
        android: { photo: true },
        ios: { photo: true, video: true, photoWidth: 4224 },
      }[platform],
    );
    expect(screen.root.props.enableBufferCompression).toBe(false);
  });

  test("requests each type in the platform's source that has a code format", () => {
    renderCamera({ onCodeScanned() {} });
    const source = readText(
      `node_modules/react-native-vision-camera/${CODE_TYPE_PARSERS[platform]}`,
    );
    const { photo, video, codeScannerOptions } = screen.root.props;
    expect([photo, video]).toEqual([undefined, undefined]);
    const parsedTypes = Array.from(
      source.matchAll(/"([\w-]+)"(?::| ->)/g),
      match => match[1],
    );
    expect([...codeScannerOptions.codeTypes].sort()).toEqual(
      parsedTypes.filter(findCodeFormat).sort(),
    );
  });

  test('reports decoded codes and skips the others', () => {
    const onCodeScanned = jest.fn();
    renderCamera({ onCodeScanned });

    emitViewEvent('onCodeScanned', {
      codes: [
        { type: 'qr', value: null },
        { type: 'unknown', value: '1' },
        {
          type: { android: 'upc-e', ios: 'upce' }[platform],
          value: '01234565',
        },
        { type: 'data-matrix', value: '\u001d0109506000134352' },
      ],
    });

    expect(onCodeScanned.mock.calls).toEqual([
      [{ format: 'upc-e', value: '01234565' }],
      [{ format: 'data-matrix', value: '\u001d0109506000134352' }],
    ]);
  });
});
