import './mocks/nativeModules';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { DeviceEventEmitter } from 'react-native';
import type { CameraHandle } from '../../src/services/camera';
import { createNativeCamera } from '../../src/services/native/nativeCamera';

export const camera = createNativeCamera();
export const WIDE_DEVICE = {
  id: 'wide',
  position: 'back',
  hardwareLevel: 'full',
  physicalDevices: ['wide-angle-camera'],
  neutralZoom: 1,
  hasTorch: true,
  supportsFocus: true,
  formats: [
    [640, 480, 4032, 3024],
    [1920, 1080, 1920, 1080],
    [1920, 1080, 4224, 2376],
    [4032, 3024, 8064, 6048],
  ].map(([videoWidth, videoHeight, photoWidth, photoHeight]) => ({
    videoWidth,
    videoHeight,
    photoWidth,
    photoHeight,
  })),
};

export function setDevices(devices) {
  act(() => DeviceEventEmitter.emit('CameraDevicesChanged', devices));
}

export function renderCamera({ devices = [WIDE_DEVICE], ...overrides } = {}) {
  const props = {
    ref: createRef<CameraHandle>(),
    onReady: jest.fn(),
    onUnavailable: jest.fn(),
    onStopped: jest.fn(),
  };
  setDevices(devices);
  render(<camera.View isActive isTorchOn={false} {...props} {...overrides} />);
  return props;
}

export function emitViewEvent(name, nativeEvent = {}) {
  act(() => screen.root.props[name]({ nativeEvent }));
}

beforeEach(() => {
  jest.useFakeTimers();
  // The test renderer assigns no view tags.
  jest
    .spyOn(require('react-native'), 'findNodeHandle', 'get')
    .mockReturnValue(() => 1);
});
