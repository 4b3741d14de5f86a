import { randomUUID } from 'node:crypto';
import { useEffect, useImperativeHandle } from 'react';
import type { Camera, CameraViewProps } from '../../src/services/camera';
import type { FileSystem } from '../../src/services/fileSystem';

interface FakeCamera extends Camera {
  isGranted: boolean;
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
    const { ref, onReady } = props;
    camera.viewProps = props;
    useImperativeHandle(ref, () => ({ capturePhoto, focusAt: async () => {} }));
    useEffect(() => onReady({ hasTorch: true }), [onReady]);
    return null;
  }

  const camera: FakeCamera = {
    isGranted: true,
    hasPermission: () => camera.isGranted,
    requestPermission: async () => camera.isGranted,
    openSystemSettings: jest.fn(),
    View,
  };
  return camera;
}
