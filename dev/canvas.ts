import type { Size } from '../src/modules/geometry/types';

export type DrawingContext = OffscreenCanvasRenderingContext2D;

export function createDrawingContext({ width, height }: Size): DrawingContext {
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  });
  if (!context) {
    throw new Error(`No 2D context for a canvas of ${width}×${height}`);
  }
  context.imageSmoothingQuality = 'high';
  return context;
}

export function scaleSize({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Draws `bitmap` at `size` over white, which replaces transparency, and closes it. */
export function rasterizeBitmap(
  bitmap: ImageBitmap,
  size: Size = bitmap,
): DrawingContext {
  const context = createDrawingContext(size);
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  context.drawImage(bitmap, 0, 0, size.width, size.height);
  bitmap.close();
  return context;
}

export function readPixels(context: DrawingContext): ImageData {
  const { width, height } = context.canvas;
  return context.getImageData(0, 0, width, height);
}

/** `quality` is 0–100. */
export function encodeJpeg(
  context: DrawingContext,
  quality: number,
): Promise<Blob> {
  return context.canvas.convertToBlob({
    type: 'image/jpeg',
    quality: quality / 100,
  });
}
