import type { Frame, Size } from '../../src/modules/geometry/types';
import type { DrawingContext } from '../canvas';
import { LABEL_SIZE } from './types';

/** Lengths are in label units, with the origin at the label's centre. */
const FRAMING_BOX_WIDTH = 336;
const RAIL_HEIGHT = 212;
const SHELF_PITCH = 430;
const PACKAGE_PITCH = 128;

export interface ShelfStock {
  label: ImageBitmap;
  productColor: string;
}

interface ShelfOptions {
  viewSize: Size;
  framingBox: Frame;
  /** Null draws an empty shelf. */
  stock: ShelfStock | null;
}

/** Draws a jar that stands on the origin. It has no text for OCR to find. */
function drawPackage(context: DrawingContext, color: string) {
  const parts = [
    { fill: '#e9e4d8', width: 112, top: -156, height: 156, radius: 16 },
    { fill: color, width: 100, top: -176, height: 24, radius: 6 },
    { fill: color, width: 112, top: -122, height: 92, radius: 0 },
  ];
  const shading = context.createLinearGradient(-56, 0, 56, 0);
  shading.addColorStop(0, '#00000059');
  shading.addColorStop(0.3, '#ffffff1f');
  shading.addColorStop(1, '#00000080');
  for (const { fill, width, top, height, radius } of parts) {
    context.beginPath();
    context.roundRect(-width / 2, top, width, height, radius);
    for (const style of [fill, shading]) {
      context.fillStyle = style;
      context.fill();
    }
  }
}

/** Draws the rail around the origin, and the bay with its packages above it. */
function drawShelfLevel(
  context: DrawingContext,
  width: number,
  stock: ShelfStock | null,
) {
  const railTop = -RAIL_HEIGHT / 2;
  const bayHeight = SHELF_PITCH - RAIL_HEIGHT;
  const bands = [
    {
      top: railTop - bayHeight,
      height: SHELF_PITCH,
      from: '#14120f',
      to: '#6b6252',
    },
    { top: railTop, height: RAIL_HEIGHT, from: '#c4c8cf', to: '#5d6169' },
    {
      top: railTop + 7,
      height: RAIL_HEIGHT - 14,
      from: '#90949c',
      to: '#7b7f87',
    },
  ];
  for (const { top, height, from, to } of bands) {
    const gradient = context.createLinearGradient(0, top, 0, top + height);
    gradient.addColorStop(0, from);
    gradient.addColorStop(1, to);
    context.fillStyle = gradient;
    context.fillRect(-width / 2, top, width, height);
  }
  if (!stock) {
    return;
  }
  const lastIndex = Math.ceil(width / 2 / PACKAGE_PITCH);
  for (let index = -lastIndex; index <= lastIndex; index++) {
    context.save();
    context.translate(index * PACKAGE_PITCH, railTop);
    drawPackage(context, stock.productColor);
    context.restore();
  }
}

/** Fills the view with shelving, with the label inside the framing box. */
export function drawShelf(
  context: DrawingContext,
  { viewSize, framingBox, stock }: ShelfOptions,
): void {
  const scale = framingBox.width / FRAMING_BOX_WIDTH;
  context.translate(viewSize.width / 2, framingBox.top + framingBox.height / 2);
  context.scale(scale, scale);
  const lastLevel = Math.ceil(viewSize.height / scale / SHELF_PITCH);
  for (let level = -lastLevel; level <= lastLevel; level++) {
    context.save();
    context.translate(0, level * SHELF_PITCH);
    drawShelfLevel(context, viewSize.width / scale, stock);
    context.restore();
  }
  if (stock) {
    const { width, height } = LABEL_SIZE;
    context.drawImage(stock.label, -width / 2, -height / 2, width, height);
  }
}
