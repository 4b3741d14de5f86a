import type { ScannedCode } from '../../src/modules/codes/types';
import type { Size } from '../../src/modules/geometry/types';
import type { DrawingContext } from '../canvas';
import type { CameraFeed, CameraSession } from './cameraFeed';

export interface Viewfinder {
  /** Redraws the canvas if the picture or the view's size has changed. */
  updateScene(): DrawingContext;
  /** Decodes each scene once, however often it is asked. */
  readCode(): Promise<ScannedCode | null>;
}

/** Shows a camera session on `canvas`. */
export function createViewfinder(
  canvas: HTMLCanvasElement,
  session: CameraSession,
  feed: CameraFeed,
): Viewfinder {
  let viewSize: Size = { width: canvas.width, height: canvas.height };
  let scene: DrawingContext | undefined;
  let decodedCode: Promise<ScannedCode | null> | undefined;

  function updateScene() {
    const { clientWidth: width, clientHeight: height } = canvas;
    // A screen that is covered by another has no size.
    const isResized =
      width * height > 0 &&
      (width !== viewSize.width || height !== viewSize.height);
    if (isResized) {
      viewSize = { width, height };
    }
    if (!scene || isResized || session.isLive) {
      scene = session.drawScene(viewSize);
      decodedCode = undefined;
      canvas.width = scene.canvas.width;
      canvas.height = scene.canvas.height;
      canvas.getContext('2d')?.drawImage(scene.canvas, 0, 0);
    }
    return scene;
  }

  return {
    updateScene,
    readCode: () => (decodedCode ??= feed.decodeScene(scene ?? updateScene())),
  };
}
