import { Linking } from 'react-native';
import { Camera as VisionCamera } from 'react-native-vision-camera';
import type { Camera } from '../camera';
import { NativeCameraView } from './NativeCameraView';

function hasPermission(): boolean {
  return VisionCamera.getCameraPermissionStatus() === 'granted';
}

export function createNativeCamera(): Camera {
  return {
    hasPermission,
    // Android reports `denied` before the first request, so `denied` also asks.
    requestPermission: async () =>
      hasPermission() ||
      (await VisionCamera.requestCameraPermission()) === 'granted',
    openSystemSettings: () => Linking.openSettings(),
    View: NativeCameraView,
  };
}
