import { getLongEdge } from '../../src/modules/geometry/frames';
import { calculateFramingBox } from '../../src/modules/geometry/framingBox';
import type { Size } from '../../src/modules/geometry/types';
import {
  createDrawingContext,
  scaleSize,
  type DrawingContext,
} from '../canvas';
import { drawShelf, type ShelfStock } from '../samples/drawShelf';

// A scene has its view's aspect ratio, so `cover` crops nothing.
const SAMPLE_SCENE_EDGE = 2048;
const MAX_PICTURE_SCENE_EDGE = 2560;

export function drawSampleScene(
  viewSize: Size,
  stock: ShelfStock | null,
): DrawingContext {
  const scale = SAMPLE_SCENE_EDGE / getLongEdge(viewSize);
  const scene = createDrawingContext(scaleSize(viewSize, scale));
  scene.scale(scale, scale);
  drawShelf(scene, {
    viewSize,
    framingBox: calculateFramingBox(viewSize),
    stock,
  });
  return scene;
}

/**
 * Shows the whole picture on black, centred on the framing box as far as it
 * fits. The picture keeps its own pixels unless the scene would be too large.
 */
export function drawPictureScene(
  viewSize: Size,
  picture: CanvasImageSource,
  pictureSize: Size,
): DrawingContext {
  const nativeScale = Math.max(
    pictureSize.width / viewSize.width,
    pictureSize.height / viewSize.height,
  );
  const scale = Math.min(
    nativeScale,
    MAX_PICTURE_SCENE_EDGE / getLongEdge(viewSize),
  );
  const sceneSize = scaleSize(viewSize, scale);
  const { width, height } = scaleSize(pictureSize, scale / nativeScale);
  const box = calculateFramingBox(viewSize);
  const centerY = (box.top + box.height / 2) * scale;
  const left = Math.round((sceneSize.width - width) / 2);
  const top = Math.max(0, Math.round(centerY - height / 2));

  const scene = createDrawingContext(sceneSize);
  scene.fillRect(0, 0, sceneSize.width, sceneSize.height);
  // A code with a transparent background needs white behind it.
  scene.fillStyle = 'white';
  scene.fillRect(left, top, width, height);
  scene.drawImage(picture, left, top, width, height);
  return scene;
}
