import { Image } from 'paddleocr';
import type { Frame } from '../../src/modules/geometry/types';

/** The brightest channel value that JPEG noise gives a black pixel. */
const MAX_PADDING_VALUE = 12;

/** The bounds of the pixels that are not black; the whole image when all are. */
function findContentFrame({ data, width, height }: Image): Frame {
  let left = width;
  let top = height;
  let right = -1;
  let bottom = -1;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const offset = (y * width + x) * 4;
      const value = Math.max(
        data[offset] ?? 0,
        data[offset + 1] ?? 0,
        data[offset + 2] ?? 0,
      );
      if (value > MAX_PADDING_VALUE) {
        left = Math.min(left, x);
        right = Math.max(right, x);
        top = Math.min(top, y);
        bottom = y;
      }
    }
  }
  return right < 0
    ? { left: 0, top: 0, width, height }
    : { left, top, width: right - left + 1, height: bottom - top + 1 };
}

/** Removes the black bars of an RGBA image, which would take most of the detector's resolution. */
export function cropLetterbox(image: Image) {
  const { left, top, width, height } = findContentFrame(image);
  // `Image.crop` copies pixel by pixel, which is slow.
  const bytes = new Uint8Array(width * height * 4);
  for (let row = 0; row < height; row++) {
    const offset = ((top + row) * image.width + left) * 4;
    bytes.set(image.data.subarray(offset, offset + width * 4), row * width * 4);
  }
  return { content: new Image(width, height, 4, bytes), left, top };
}
