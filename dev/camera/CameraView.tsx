import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { ScannedCode } from '../../src/modules/codes/types';
import type { CameraViewProps } from '../../src/services/camera';
import type { PreviewStore } from '../previewStore';
import type { CameraFeed } from './cameraFeed';
import { createViewfinder, type Viewfinder } from './viewfinder';

const FRAME_INTERVAL_MS = 40;
const SCAN_INTERVAL_MS = 150;

interface Props extends CameraViewProps {
  feed: CameraFeed;
  store: PreviewStore;
}

async function repeatUntilAborted(
  signal: AbortSignal,
  intervalMs: number,
  task: () => unknown,
) {
  while (!signal.aborted) {
    await task();
    await new Promise(resolve => setTimeout(resolve, intervalMs));
  }
}

export function CameraView({
  ref,
  isActive,
  isTorchOn,
  onReady,
  onUnavailable,
  onStopped,
  onCodeScanned,
  feed,
  store,
}: Props) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const viewfinderRef = useRef<Promise<Viewfinder | null>>(null);
  const selection = useStore(
    store,
    useShallow(({ cameraSource, sampleId, cameraMissing, cameraImage }) => ({
      cameraSource,
      sampleId,
      cameraMissing,
      cameraImage,
    })),
  );
  const reportReady = useEffectEvent(() => onReady({ hasTorch: true }));
  const reportUnavailable = useEffectEvent(onUnavailable);
  const reportStopped = useEffectEvent(() => onStopped?.());
  const reportCode = useEffectEvent((code: ScannedCode) =>
    onCodeScanned?.(code),
  );
  const isScanningCodes = useEffectEvent(() => onCodeScanned !== undefined);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!isActive || !canvas) {
      reportStopped();
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;
    const sessionPromise = feed.openSession(selection);
    viewfinderRef.current = sessionPromise.then(session => {
      if (signal.aborted) {
        return null;
      }
      if (!session) {
        reportUnavailable();
        return null;
      }
      const viewfinder = createViewfinder(canvas, session, feed);
      repeatUntilAborted(signal, FRAME_INTERVAL_MS, viewfinder.updateScene);
      repeatUntilAborted(signal, SCAN_INTERVAL_MS, async () => {
        const code = isScanningCodes() && (await viewfinder.readCode());
        if (code && !signal.aborted) {
          reportCode(code);
        }
      });
      reportReady();
      return viewfinder;
    });
    return () => {
      controller.abort();
      viewfinderRef.current = null;
      sessionPromise.then(session => session?.close());
    };
  }, [feed, isActive, selection]);

  useImperativeHandle(ref, () => {
    async function saveScene(method: 'updateScene' | 'drawSnapshot') {
      const viewfinder = await viewfinderRef.current;
      if (!viewfinder) {
        throw new Error('A capture requires an active camera session');
      }
      return feed.saveScene(viewfinder[method]());
    }
    return {
      capturePhoto: () => saveScene('updateScene'),
      captureSnapshot: () => saveScene('drawSnapshot'),
      // Every source has a fixed focus.
      focusAt: async () => undefined,
    };
  }, [feed]);

  return (
    <canvas
      ref={canvasRef}
      className="camera-view"
      data-torch={isTorchOn}
      aria-hidden
    />
  );
}
