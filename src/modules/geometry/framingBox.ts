import type { Frame, Size } from './types';

const MAX_BOX_WIDTH = 420;
const MAX_HEIGHT_RATIO = 0.28;
/** Below the status bar and the scanner's top bar. */
const MIN_BOX_TOP = 132;

/** The scanners' aiming frame, in view coordinates: above the centre, clear of the result panel. */
export function calculateFramingBox(viewSize: Size): Frame {
  const width = Math.min(viewSize.width * 0.86, MAX_BOX_WIDTH);
  const height = Math.min(width * 0.7, viewSize.height * MAX_HEIGHT_RATIO);
  return {
    width,
    height,
    left: (viewSize.width - width) / 2,
    top: Math.max(MIN_BOX_TOP, viewSize.height * 0.36 - height / 2),
  };
}
