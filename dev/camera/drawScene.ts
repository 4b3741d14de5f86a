import type { Frame, Size } from '../../src/modules/geometry/types';
import {
  createDrawingContext,
  scaleSize,
  type DrawingContext,
} from '../canvas';
import { drawShelf, type ShelfStock } from '../samples/drawShelf';

/** A scene has its view's aspect ratio, so `cover` crops nothing. */
const SCENE_LONG_EDGE = 2048;

/** The scanners' framing box, in view coordinates. */
function getFramingBox(viewSize: Size): Frame {
  const width = Math.min(0.86 * viewSize.width, 420);
  const height = 0.7 * width;
  return {
    left: (viewSize.width - width) / 2,
    top: 0.36 * viewSize.height - height / 2,
    width,
    height,
  };
}

/** A black scene whose drawing coordinates are those of the view. */
function createScene(viewSize: Size): DrawingContext {
  const scale = SCENE_LONG_EDGE / Math.max(viewSize.width, viewSize.height);
  const { width, height } = scaleSize(viewSize, scale);
  const scene = createDrawingContext({ width, height });
  scene.fillRect(0, 0, width, height);
  scene.scale(width / viewSize.width, height / viewSize.height);
  return scene;
}

export function drawSampleScene(
  viewSize: Size,
  stock: ShelfStock | null,
): DrawingContext {
  const scene = createScene(viewSize);
  drawShelf(scene, { viewSize, framingBox: getFramingBox(viewSize), stock });
  return scene;
}

/** Shows the whole picture, centred on the framing box as far as it fits. */
export function drawPictureScene(
  viewSize: Size,
  picture: CanvasImageSource,
  pictureSize: Size,
): DrawingContext {
  const scene = createScene(viewSize);
  const box = getFramingBox(viewSize);
  const { width, height } = scaleSize(
    pictureSize,
    Math.min(
      viewSize.width / pictureSize.width,
      viewSize.height / pictureSize.height,
    ),
  );
  const left = (viewSize.width - width) / 2;
  const top = Math.max(0, box.top + (box.height - height) / 2);
  scene.fillStyle = 'white';
  scene.fillRect(left, top, width, height);
  scene.drawImage(picture, left, top, width, height);
  return scene;
}
