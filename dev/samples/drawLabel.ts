import type { BarcodeSymbol } from 'zxing-wasm/full';
import type { Frame } from '../../src/modules/geometry/types';
import {
  createDrawingContext,
  scaleSize,
  type DrawingContext,
} from '../canvas';
import type { BarcodeApi } from '../workers/barcode.worker';
import type { CallWorker } from '../workers/connectWorker';
import { LABEL_SIZE, type Sample, type TextElement } from './types';

const PIXELS_PER_UNIT = 4;
const PAPER_COLOR = '#fdfcf5';
const HIGHLIGHT_COLOR = '#ffe14d';
const INK_COLOR = '#141414';

function getFont({ size, weight = 'Regular' }: TextElement): string {
  return `${size}px Inter-${weight}`;
}

function drawText(context: DrawingContext, element: TextElement) {
  const { text, x, y, size, align = 'left', isStruck } = element;
  context.font = getFont(element);
  context.textAlign = align;
  context.fillText(text, x, y);
  if (isStruck) {
    context.fillRect(x, y - 0.38 * size, context.measureText(text).width, 1.5);
  }
}

function drawSymbol(
  context: DrawingContext,
  symbol: BarcodeSymbol,
  frame: Frame,
) {
  const modules = createDrawingContext(symbol);
  modules.fillStyle = INK_COLOR;
  symbol.data.forEach((value, index) => {
    if (value === 0) {
      modules.fillRect(
        index % symbol.width,
        Math.floor(index / symbol.width),
        1,
        1,
      );
    }
  });
  context.imageSmoothingEnabled = false;
  context.drawImage(
    modules.canvas,
    frame.left,
    frame.top,
    frame.width,
    frame.height,
  );
}

export async function drawLabel(
  { highlight, texts, code }: Sample,
  callBarcode: CallWorker<BarcodeApi>,
): Promise<ImageBitmap> {
  await Promise.all(texts.map(text => document.fonts.load(getFont(text))));
  const context = createDrawingContext(scaleSize(LABEL_SIZE, PIXELS_PER_UNIT));
  context.scale(PIXELS_PER_UNIT, PIXELS_PER_UNIT);
  context.fillStyle = PAPER_COLOR;
  context.roundRect(0, 0, LABEL_SIZE.width, LABEL_SIZE.height, 6);
  context.fill();
  if (highlight) {
    context.fillStyle = HIGHLIGHT_COLOR;
    context.fillRect(
      highlight.left,
      highlight.top,
      highlight.width,
      highlight.height,
    );
  }
  context.fillStyle = INK_COLOR;
  texts.forEach(text => drawText(context, text));
  if (code) {
    const symbol = await callBarcode(api =>
      api.encodeSymbol(code.payload, code.writerOptions),
    );
    drawSymbol(context, symbol, code.frame);
  }
  return context.canvas.transferToImageBitmap();
}
