import { getLongEdge } from '../../src/modules/geometry/frames';
import type { Size } from '../../src/modules/geometry/types';
import { calculateReceiptBox } from '../../src/modules/receipts/receiptBox';
import {
  createDrawingContext,
  scaleSize,
  type DrawingContext,
} from '../canvas';
import type { ReceiptRow } from './sampleReceipt';

const SCENE_EDGE = 2048;
const PAPER_WIDTH = 280;
const MARGIN = 18;
const ROW_HEIGHT = 19;
const SKEW_RADIANS = -0.02;
const SECTION_ROWS = 36;
const OVERLAP_ROWS = 5;
export const RECEIPT_FONTS = {
  regular: '13px Inter-Regular',
  bold: '15px Inter-Bold',
};

/** The rows in one photo of a long receipt. An index past the last section gives the last one. */
export function selectSection(
  rows: ReceiptRow[],
  sectionIndex: number,
): ReceiptRow[] {
  const startIndex = Math.min(
    sectionIndex * (SECTION_ROWS - OVERLAP_ROWS),
    Math.max(0, rows.length - SECTION_ROWS),
  );
  return rows.slice(startIndex, startIndex + SECTION_ROWS);
}

/** Draws `rows` on paper that lies slightly askew on a table, inside the framing box. */
export function drawReceiptScene(
  viewSize: Size,
  rows: ReceiptRow[],
): DrawingContext {
  const sceneScale = SCENE_EDGE / getLongEdge(viewSize);
  const scene = createDrawingContext(scaleSize(viewSize, sceneScale));
  scene.scale(sceneScale, sceneScale);
  scene.fillStyle = '#6B5744';
  scene.fillRect(0, 0, viewSize.width, viewSize.height);

  const box = calculateReceiptBox(viewSize);
  const paperHeight = rows.length * ROW_HEIGHT + 2 * MARGIN;
  const paperScale =
    0.94 * Math.min(box.width / PAPER_WIDTH, box.height / paperHeight);
  scene.translate(box.left + box.width / 2, box.top + box.height / 2);
  scene.rotate(SKEW_RADIANS);
  scene.scale(paperScale, paperScale);
  scene.translate(-PAPER_WIDTH / 2, -paperHeight / 2);
  scene.fillStyle = '#F7F5EF';
  scene.fillRect(0, 0, PAPER_WIDTH, paperHeight);

  scene.fillStyle = '#22242B';
  rows.forEach(({ text, amount = '', style }, index) => {
    const baseline = MARGIN + (index + 0.75) * ROW_HEIGHT;
    const left = style === 'indented' ? 2 * MARGIN : MARGIN;
    scene.font = style === 'bold' ? RECEIPT_FONTS.bold : RECEIPT_FONTS.regular;
    scene.textAlign = style === 'centered' ? 'center' : 'left';
    scene.fillText(
      text,
      style === 'centered' ? PAPER_WIDTH / 2 : left,
      baseline,
    );
    scene.textAlign = 'right';
    scene.fillText(amount, PAPER_WIDTH - MARGIN, baseline);
  });
  return scene;
}
