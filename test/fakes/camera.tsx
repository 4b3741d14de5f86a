import { randomUUID } from 'node:crypto';
import { useEffect, useImperativeHandle } from 'react';
import type { Camera, CameraViewProps } from '../../src/services/camera';
import type { FileSystem } from '../../src/services/fileSystem';

interface FakeCamera extends Camera {
  isGranted: boolean;
  /** While false, snapshots fail and only Capture reads a tag. */
  hasSnapshots: boolean;
  captureSnapshot(): Promise<string>;
  /** The props of the most recent render. */
  viewProps?: CameraViewProps;
}

export function createFakeCamera(fileSystem: FileSystem): FakeCamera {
  async function capturePhoto() {
    const path = `${fileSystem.temporaryDirectory}/${randomUUID()}.jpg`;
    await fileSystem.appendBytes(path, Uint8Array.of(0xff, 0xd8));
    return path;
  }

  function View(props: CameraViewProps) {
    const { ref, isActive, onReady, onStopped } = props;
    camera.viewProps = props;
    useImperativeHandle(ref, () => ({
      capturePhoto,
      captureSnapshot: () => camera.captureSnapshot(),
      focusAt: async () => {},
    }));
    useEffect(() => onReady({ hasTorch: true }), [onReady]);
    useEffect(() => {
      if (!isActive) {
        onStopped();
      }
    }, [isActive, onStopped]);
    return null;
  }

  const camera: FakeCamera = {
    isGranted: true,
    hasSnapshots: false,
    captureSnapshot: jest.fn(() =>
      camera.hasSnapshots
        ? capturePhoto()
        : Promise.reject(
            new Error('captureSnapshot requires hasSnapshots=true'),
          ),
    ),
    hasPermission: () => camera.isGranted,
    requestPermission: async () => camera.isGranted,
    openSystemSettings: jest.fn(),
    View,
  };
  return camera;
}
