import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState, useWindowDimensions } from 'react-native';
import { calculateFramingBox } from '../../modules/geometry/framingBox';
import type { Point } from '../../modules/geometry/types';
import type { CameraHandle } from '../../services/camera';
import { useServices } from '../shared/contexts';
import { useMeasuredSize } from '../shared/useMeasuredSize';
import { useCameraExit } from './useCameraExit';

export type CameraSession = ReturnType<typeof useCameraSession>;

type CameraStatus =
  'requesting' | 'denied' | 'starting' | 'ready' | 'unavailable';

/** The camera's permission, life cycle, torch and geometry, for every camera screen. */
export function useCameraSession(calculateBox = calculateFramingBox) {
  const { camera } = useServices();
  const handle = useRef<CameraHandle>(null);
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<CameraStatus>(() =>
    camera.hasPermission() ? 'starting' : 'requesting',
  );
  const [isInForeground, setIsInForeground] = useState(true);
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const windowSize = useWindowDimensions();
  const [measuredSize, handleLayout] = useMeasuredSize();
  const viewSize = measuredSize ?? windowSize;
  const hasCamera = status === 'starting' || status === 'ready';
  const isVisible = isFocused && isInForeground;
  const { isExiting, onStopped } = useCameraExit({
    isRunning: hasCamera && isVisible,
  });

  useEffect(() => {
    const applyPermission = (isGranted: boolean) =>
      setStatus(current =>
        isGranted ? (current === 'ready' ? current : 'starting') : 'denied',
      );
    if (!camera.hasPermission()) {
      camera
        .requestPermission()
        .then(applyPermission, () => setStatus('unavailable'));
    }
    const subscription = AppState.addEventListener('change', appState => {
      setIsInForeground(appState === 'active');
      if (appState === 'active') {
        applyPermission(camera.hasPermission());
      }
    });
    return () => subscription.remove();
  }, [camera]);

  function getHandle(): CameraHandle {
    if (!handle.current) {
      throw new Error('A capture requires a mounted camera view');
    }
    return handle.current;
  }

  return {
    status,
    hasCamera,
    hasTorch,
    geometry: {
      viewSize,
      framingBox: calculateBox(viewSize),
    },
    handleLayout,
    viewProps: {
      ref: handle,
      isActive: isVisible && !isExiting,
      isTorchOn,
      onStopped,
      onReady: useCallback((capabilities: { hasTorch: boolean }) => {
        setHasTorch(capabilities.hasTorch);
        setStatus('ready');
      }, []),
      onUnavailable: useCallback(() => setStatus('unavailable'), []),
    },
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    restartCamera: () => setStatus('starting'),
    openSystemSettings: () => camera.openSystemSettings(),
    focusAt: (point: Point) => handle.current?.focusAt(point),
    capturePhoto: async () => getHandle().capturePhoto(),
    captureSnapshot: async () => getHandle().captureSnapshot(),
  };
}
