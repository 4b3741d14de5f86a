import { calculateFramingBox } from '../geometry/framingBox';
import type { Frame, Size } from '../geometry/types';

/** Room for the status bar with the top bar, and for the panel. */
const TOP_MARGIN = 116;
const BOTTOM_MARGIN = 236;

/** The scanners' aiming frame, as tall as the view allows. */
export function calculateReceiptBox(viewSize: Size): Frame {
  const box = calculateFramingBox(viewSize);
  const height = viewSize.height - TOP_MARGIN - BOTTOM_MARGIN;
  return height > box.height ? { ...box, top: TOP_MARGIN, height } : box;
}
