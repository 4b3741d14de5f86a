import type { ScannedCode } from '../../src/modules/codes/types';
import { getCenter } from '../../src/modules/geometry/frames';
import { calculateFramingBox } from '../../src/modules/geometry/framingBox';
import type { Size } from '../../src/modules/geometry/types';
import { createDrawingContext, type DrawingContext } from '../canvas';
import type { CameraFeed, CameraSession } from './cameraFeed';
import { calculateHandPose } from './handMotion';

export interface Viewfinder {
  /** Redraws the canvas if the picture or the view's size has changed. */
  updateScene(): DrawingContext;
  /** The scene as displayed. From the first call on, a still picture moves as in a hand. */
  drawSnapshot(): DrawingContext;
  /** Decodes each scene once, however often it is asked. */
  readCode(): Promise<ScannedCode | null>;
}

/** In view coordinates. */
function createHandTransform(viewSize: Size, timeMs: number): DOMMatrix {
  const { offsetX, offsetY, rotationDegrees } = calculateHandPose(timeMs);
  const { x, y } = getCenter(calculateFramingBox(viewSize));
  return new DOMMatrix()
    .translate(x + offsetX * viewSize.width, y + offsetY * viewSize.width)
    .rotate(rotationDegrees)
    .translate(-x, -y);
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
  let motionStartTime: number | undefined;
  let transform = new DOMMatrix();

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
    if (motionStartTime !== undefined && !session.isLive) {
      transform = createHandTransform(viewSize, Date.now() - motionStartTime);
      canvas.style.transformOrigin = '0 0';
      canvas.style.transform = transform.toString();
    }
    return scene;
  }

  return {
    updateScene,
    drawSnapshot() {
      motionStartTime ??= Date.now();
      const picture = updateScene().canvas;
      const snapshot = createDrawingContext(picture);
      const scale = picture.width / viewSize.width;
      snapshot.imageSmoothingQuality = 'low';
      snapshot.setTransform(new DOMMatrix().scale(scale).multiply(transform));
      snapshot.drawImage(picture, 0, 0, viewSize.width, viewSize.height);
      return snapshot;
    },
    readCode: () => (decodedCode ??= feed.decodeScene(scene ?? updateScene())),
  };
}
