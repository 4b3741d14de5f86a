import type { Frame, Size } from './types';

const MAX_BOX_WIDTH = 420;

/** The scanners' aiming frame, in view coordinates: above the centre, clear of the result panel. */
export function calculateFramingBox(viewSize: Size): Frame {
  const width = Math.min(viewSize.width * 0.86, MAX_BOX_WIDTH);
  const height = width * 0.7;
  return {
    width,
    height,
    left: (viewSize.width - width) / 2,
    top: viewSize.height * 0.36 - height / 2,
  };
}
