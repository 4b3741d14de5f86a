import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCodeScanner,
  type Code,
  type DeviceFilter,
} from 'react-native-vision-camera';
import { findCodeFormat } from '../../modules/codes/codeFormat';
import { CODE_FORMATS, type ScannedCode } from '../../modules/codes/types';
import type { CameraViewProps } from '../camera';
import { convertUriToPath } from './fileUri';
import { TEMPORARY_DIRECTORY, makeTemporaryDirectory } from './temporaryFiles';

/** A multi-lens iPhone switches to its ultra-wide lens to focus on a close tag. */
const DEVICE_FILTER: DeviceFilter = {
  physicalDevices: [
    'ultra-wide-angle-camera',
    'wide-angle-camera',
    'telephoto-camera',
  ],
};
/** Android lists no device until CameraX has initialized. */
const DEVICE_TIMEOUT_MS = 3000;
/** The session keeps running, or CameraX reopens it, after these errors. */
const NON_FATAL_ERROR_CODES = [
  'session/recoverable-error',
  'device/flash-not-available',
  'device/flash-unavailable',
];

function convertCode(code: Code): ScannedCode[] {
  const format = findCodeFormat(code.type);
  return format && typeof code.value === 'string'
    ? [{ format, value: code.value }]
    : [];
}

export function NativeCameraView({
  ref,
  isActive,
  isTorchOn,
  onReady,
  onUnavailable,
  onCodeScanned,
}: CameraViewProps) {
  const cameraRef = useRef<Camera>(null);
  // Android drops a torch request that arrives while the session is stopped.
  const [isStreaming, setIsStreaming] = useState(false);
  const device = useCameraDevice('back', DEVICE_FILTER);
  const codeScanner = useCodeScanner({
    codeTypes: [...CODE_FORMATS],
    onCodeScanned: codes =>
      codes.flatMap(convertCode).forEach(code => onCodeScanned?.(code)),
  });

  const reportMissingDevice = useEffectEvent(onUnavailable);
  useEffect(() => {
    if (device) {
      return undefined;
    }
    const timer = setTimeout(() => reportMissingDevice(), DEVICE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [device]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      await makeTemporaryDirectory();
      // On a stopped session, iOS raises an exception that ends the process.
      if (!cameraRef.current?.props.isActive) {
        throw new Error('capturePhoto requires a camera with isActive=true');
      }
      const photo = await cameraRef.current.takePhoto({
        path: TEMPORARY_DIRECTORY,
        enableShutterSound: false,
      });
      return convertUriToPath(photo.path);
    },
    async focusAt(point) {
      if (device?.supportsFocus) {
        // A newer request cancels this one; autofocus continues after any failure.
        await cameraRef.current?.focus(point).catch(() => undefined);
      }
    },
  }));

  if (!device) {
    return null;
  }
  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      photo={!onCodeScanned}
      codeScanner={onCodeScanned ? codeScanner : undefined}
      torch={isTorchOn && isStreaming && device.hasTorch ? 'on' : 'off'}
      zoom={device.neutralZoom}
      resizeMode="cover"
      outputOrientation="preview"
      // A SurfaceView ignores clipping and screen transitions.
      androidPreviewViewType="texture-view"
      onInitialized={() => onReady({ hasTorch: device.hasTorch })}
      onStarted={() => setIsStreaming(true)}
      onStopped={() => setIsStreaming(false)}
      onError={({ code }) => {
        if (!NON_FATAL_ERROR_CODES.includes(code)) {
          onUnavailable();
        }
      }}
    />
  );
}
