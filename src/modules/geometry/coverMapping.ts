import type { Frame, Size } from './types';

function getCoverScale(imageSize: Size, viewSize: Size): number {
  return Math.max(
    viewSize.width / imageSize.width,
    viewSize.height / imageSize.height,
  );
}

function scaleAboutCenter(
  frame: Frame,
  scale: number,
  sourceSize: Size,
  targetSize: Size,
): Frame {
  return {
    left: (frame.left - sourceSize.width / 2) * scale + targetSize.width / 2,
    top: (frame.top - sourceSize.height / 2) * scale + targetSize.height / 2,
    width: frame.width * scale,
    height: frame.height * scale,
  };
}

/** Maps image pixels to a view that displays the image with `resizeMode="cover"`. */
export function mapImageFrameToView(
  frame: Frame,
  imageSize: Size,
  viewSize: Size,
): Frame {
  const scale = getCoverScale(imageSize, viewSize);
  return scaleAboutCenter(frame, scale, imageSize, viewSize);
}

/** The inverse of `mapImageFrameToView`. */
export function mapViewFrameToImage(
  frame: Frame,
  imageSize: Size,
  viewSize: Size,
): Frame {
  const scale = 1 / getCoverScale(imageSize, viewSize);
  return scaleAboutCenter(frame, scale, viewSize, imageSize);
}
