import { describeEachPlatform, nativeModules } from './mocks/nativeModules';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createNativeError } from './mocks/fileModule';
import {
  camera,
  emitViewEvent,
  renderCamera,
  setDevices,
  WIDE_DEVICE,
} from './renderCamera';

const { CameraView } = nativeModules;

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

describeEachPlatform(platform => {
  test('chooses the main lens on Android, and a multi-lens device on iOS', () => {
    const physicalDevices = ['ultra-wide-angle-camera', 'wide-angle-camera'];
    renderCamera({
      devices: [
        { ...WIDE_DEVICE, id: 'ultra', physicalDevices: [physicalDevices[0]] },
        WIDE_DEVICE,
        { ...WIDE_DEVICE, id: 'dual', physicalDevices, neutralZoom: 2 },
      ],
    });
    expect(screen.root.props).toMatchObject({
      ...{
        android: { cameraId: 'wide', zoom: 1 },
        ios: { cameraId: 'dual', zoom: 2 },
      }[platform],
      outputOrientation: 'preview',
    });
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

describe.each(['device/camera-already-in-use', 'system/max-cameras-in-use'])(
  'after %s',
  code => {
    test('a session that CameraX reopens stays available', () => {
      const { onUnavailable } = renderCamera();
      emitViewEvent('onError', { code, message: 'in use' });
      emitViewEvent('onStarted');
      jest.runAllTimers();
      expect(onUnavailable).not.toHaveBeenCalled();
    });

    test('a camera that stays in use is reported after a timeout', () => {
      const { onUnavailable } = renderCamera();
      emitViewEvent('onError', { code, message: 'in use' });
      expect(onUnavailable).not.toHaveBeenCalled();
      jest.runAllTimers();
      expect(onUnavailable).toHaveBeenCalledTimes(1);
    });
  },
);

test('reports that the session has stopped', () => {
  const { onStopped } = renderCamera({ isActive: false });
  emitViewEvent('onStopped');
  expect(onStopped).toHaveBeenCalledTimes(1);
});
