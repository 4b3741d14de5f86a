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
  type PhotoFile,
} from 'react-native-vision-camera';
import { findCodeFormat } from '../../modules/codes/codeFormat';
import type { ScannedCode } from '../../modules/codes/types';
import type { CameraViewProps } from '../camera';
import {
  getCaptureProps,
  getDeviceFilter,
  listCodeTypes,
} from './cameraConfiguration';
import { convertUriToPath } from './fileUri';
import { TEMPORARY_DIRECTORY, makeTemporaryDirectory } from './temporaryFiles';

const SNAPSHOT_QUALITY = 90;
/** Android lists no device until CameraX has initialized. */
const DEVICE_TIMEOUT_MS = 3000;
/** CameraX keeps retrying while another screen or app holds the camera. */
const BUSY_TIMEOUT_MS = 10_000;
const BUSY_ERROR_CODES = [
  'device/camera-already-in-use',
  'system/max-cameras-in-use',
];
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

/** Calls `onTimeout` once `isWaiting` has been true for `timeoutMs`. */
function useTimeout(
  isWaiting: boolean,
  timeoutMs: number,
  onTimeout: () => void,
) {
  const reportTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (!isWaiting) {
      return undefined;
    }
    const timer = setTimeout(() => reportTimeout(), timeoutMs);
    return () => clearTimeout(timer);
  }, [isWaiting, timeoutMs]);
}

export function NativeCameraView({
  ref,
  isActive,
  isTorchOn,
  onReady,
  onUnavailable,
  onStopped,
  onCodeScanned,
}: CameraViewProps) {
  const cameraRef = useRef<Camera>(null);
  // Android drops a torch request that arrives while the session is stopped.
  const [isStreaming, setIsStreaming] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const device = useCameraDevice('back', getDeviceFilter());
  const codeScanner = useCodeScanner({
    codeTypes: listCodeTypes(),
    onCodeScanned: codes =>
      codes.flatMap(convertCode).forEach(code => onCodeScanned?.(code)),
  });

  useTimeout(!device, DEVICE_TIMEOUT_MS, onUnavailable);
  useTimeout(isBusy && isActive, BUSY_TIMEOUT_MS, onUnavailable);

  async function captureFile(
    takeImage: (camera: Camera) => Promise<PhotoFile>,
  ) {
    await makeTemporaryDirectory();
    // A stopped session would return its last frame as a snapshot.
    if (!cameraRef.current?.props.isActive) {
      throw new Error('A capture requires a mounted camera with isActive=true');
    }
    return convertUriToPath((await takeImage(cameraRef.current)).path);
  }

  useImperativeHandle(ref, () => ({
    capturePhoto: () =>
      captureFile(camera =>
        camera.takePhoto({
          path: TEMPORARY_DIRECTORY,
          enableShutterSound: false,
        }),
      ),
    async captureSnapshot() {
      if (!isStreaming) {
        throw new Error('captureSnapshot requires a session that has started');
      }
      return captureFile(camera =>
        camera.takeSnapshot({
          path: TEMPORARY_DIRECTORY,
          quality: SNAPSHOT_QUALITY,
        }),
      );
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
      {...(onCodeScanned ? { codeScanner } : getCaptureProps(device))}
      torch={isTorchOn && isStreaming && device.hasTorch ? 'on' : 'off'}
      zoom={device.neutralZoom}
      resizeMode="cover"
      outputOrientation="preview"
      // A SurfaceView ignores clipping and screen transitions.
      androidPreviewViewType="texture-view"
      onInitialized={() => onReady({ hasTorch: device.hasTorch })}
      onStarted={() => {
        setIsStreaming(true);
        setIsBusy(false);
      }}
      onStopped={() => {
        setIsStreaming(false);
        onStopped?.();
      }}
      onError={({ code }) => {
        if (BUSY_ERROR_CODES.includes(code)) {
          setIsBusy(true);
        } else if (!NON_FATAL_ERROR_CODES.includes(code)) {
          onUnavailable();
        }
      }}
    />
  );
}
