import { describeEachPlatform, nativeModules } from './mocks/nativeModules';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { DeviceEventEmitter, Linking } from 'react-native';
import { CODE_FORMATS } from '../../src/modules/codes/types';
import type { CameraHandle } from '../../src/services/camera';
import { createNativeCamera } from '../../src/services/native/nativeCamera';
import { TEMPORARY_DIRECTORY } from '../../src/services/native/temporaryFiles';
import { CONTAINER_URI, createNativeError, disk } from './mocks/fileModule';

const { CameraView } = nativeModules;
const camera = createNativeCamera();
const WIDE_DEVICE = {
  id: 'wide',
  position: 'back',
  hardwareLevel: 'full',
  physicalDevices: ['wide-angle-camera'],
  neutralZoom: 1,
  hasTorch: true,
  supportsFocus: true,
};

function setDevices(devices) {
  act(() => DeviceEventEmitter.emit('CameraDevicesChanged', devices));
}

function renderCamera({ devices = [WIDE_DEVICE], ...overrides } = {}) {
  const props = {
    ref: createRef<CameraHandle>(),
    onReady: jest.fn(),
    onUnavailable: jest.fn(),
  };
  setDevices(devices);
  render(<camera.View isActive isTorchOn={false} {...props} {...overrides} />);
  return props;
}

function emitViewEvent(name, nativeEvent = {}) {
  act(() => screen.root.props[name]({ nativeEvent }));
}

beforeEach(() => {
  jest.useFakeTimers();
  // The test renderer assigns no view tags.
  jest
    .spyOn(require('react-native'), 'findNodeHandle', 'get')
    .mockReturnValue(() => 1);
});

test.each([
  ['Android before the first request', 'denied', 'granted', true],
  ['iOS before the first request', 'not-determined', 'granted', true],
  ['a permanent refusal', 'denied', 'denied', false],
  ['iOS parental controls', 'restricted', 'denied', false],
  ['an earlier grant', 'granted', undefined, true],
])('resolves the permission for %s', async (_, status, response, expected) => {
  CameraView.getCameraPermissionStatus.mockReturnValue(status);
  CameraView.requestCameraPermission.mockResolvedValue(response);
  expect(camera.hasPermission()).toBe(status === 'granted');
  expect(await camera.requestPermission()).toBe(expected);
});

test('opens the system settings', async () => {
  await camera.openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('prefers a multi-lens device at its neutral zoom', () => {
  const physicalDevices = ['ultra-wide-angle-camera', 'wide-angle-camera'];
  renderCamera({
    devices: [
      WIDE_DEVICE,
      { ...WIDE_DEVICE, id: 'dual', physicalDevices, neutralZoom: 2 },
    ],
  });
  expect(screen.root.props).toMatchObject({
    cameraId: 'dual',
    zoom: 2,
    photo: true,
    codeScannerOptions: undefined,
    outputOrientation: 'preview',
  });
});

test('reports a missing device only after a timeout', () => {
  const { onUnavailable } = renderCamera({ devices: [] });
  expect(onUnavailable).not.toHaveBeenCalled();
  jest.runAllTimers();
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('uses a device that Android lists late', () => {
  const { onReady, onUnavailable } = renderCamera({ devices: [] });
  setDevices([WIDE_DEVICE]);
  emitViewEvent('onInitialized');
  jest.runAllTimers();
  expect(onReady).toHaveBeenCalledWith({ hasTorch: true });
  expect(onUnavailable).not.toHaveBeenCalled();
});

test.each([
  [true, 'on'],
  [false, 'off'],
])(
  'with hasTorch=%s, the torch is %s while the session streams',
  (hasTorch, expected) => {
    renderCamera({ devices: [{ ...WIDE_DEVICE, hasTorch }], isTorchOn: true });
    expect(screen.root.props.torch).toBe('off');
    emitViewEvent('onStarted');
    expect(screen.root.props.torch).toBe(expected);
    emitViewEvent('onStopped');
    expect(screen.root.props.torch).toBe('off');
  },
);

test.each([
  ['session/recoverable-error', 0],
  ['device/flash-unavailable', 0],
  ['device/camera-already-in-use', 1],
  ['device/fatal-error', 1],
  ['unknown/unknown', 1],
])('the error %s calls onUnavailable %i times', (code, callCount) => {
  const { onUnavailable } = renderCamera();
  emitViewEvent('onError', { code, message: 'failed' });
  expect(onUnavailable).toHaveBeenCalledTimes(callCount);
});

test.each([true, false])(
  'focuses according to supportsFocus=%s and ignores cancellation',
  async supportsFocus => {
    CameraView.focus.mockRejectedValue(
      createNativeError('capture/focus-canceled', 'canceled'),
    );
    const { ref } = renderCamera({
      devices: [{ ...WIDE_DEVICE, supportsFocus }],
    });
    await ref.current.focusAt({ x: 10, y: 20 });
    expect(CameraView.focus.mock.calls).toEqual(
      supportsFocus ? [[1, { x: 10, y: 20 }]] : [],
    );
  },
);

test('never captures on an inactive session', async () => {
  const { ref } = renderCamera({ isActive: false });
  await expect(ref.current.capturePhoto()).rejects.toThrow('isActive');
  expect(CameraView.takePhoto).not.toHaveBeenCalled();
});

test('rejects when a capture fails', async () => {
  const code = 'capture/file-io-error';
  CameraView.takePhoto.mockRejectedValue(createNativeError(code, 'failed'));
  await expect(renderCamera().ref.current.capturePhoto()).rejects.toMatchObject(
    { code },
  );
});

describeEachPlatform(platform => {
  test('captures into the restored temporary directory and resolves a bare path', async () => {
    const path = `${TEMPORARY_DIRECTORY}/capture.jpg`;
    CameraView.takePhoto.mockResolvedValue({
      path: {
        android: path,
        ios: `${CONTAINER_URI}/Caches/temporary/capture.jpg`,
      }[platform],
      width: 4032,
      height: 3024,
    });

    expect(await renderCamera().ref.current.capturePhoto()).toBe(path);
    expect(CameraView.takePhoto.mock.calls[0][1].path).toBe(
      TEMPORARY_DIRECTORY,
    );
    expect(disk.entries.has(TEMPORARY_DIRECTORY)).toBe(true);
  });

  test('reports decoded codes and skips the others', () => {
    const onCodeScanned = jest.fn();
    renderCamera({ onCodeScanned });
    expect(screen.root.props).toMatchObject({
      photo: false,
      codeScannerOptions: { codeTypes: CODE_FORMATS },
    });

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
