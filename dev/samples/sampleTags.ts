import type { TagSampleId } from '../previewOptions';
import type { Sample, TextElement } from './types';

function createTitle(text: string): TextElement {
  return { text, x: 16, y: 32, size: 19, weight: 'Bold' };
}

function createFootnote(text: string): TextElement {
  return { text, x: 16, y: 165, size: 13 };
}

function createPrice(
  text: string,
  layout: Pick<TextElement, 'x' | 'y' | 'size'>,
): TextElement {
  return { text, ...layout, weight: 'ExtraBold', align: 'right' };
}

export const SAMPLE_TAGS: Record<TagSampleId, Sample | null> = {
  plainTag: {
    productColor: '#3b74c4',
    texts: [
      createTitle('Greek yogurt 1 kg'),
      createPrice('€4.99', { x: 284, y: 110, size: 64 }),
    ],
    code: {
      payload: '9520000104993',
      writerOptions: { format: 'EAN13' },
      frame: { left: 18, top: 132, width: 142.5, height: 34 },
    },
  },
  raisedCentsTag: {
    productColor: '#8a4b2d',
    texts: [
      createTitle('Ground coffee 500 g'),
      { text: '7.99', x: 16, y: 84, size: 24, weight: 'Bold', isStruck: true },
      createPrice('6', { x: 226, y: 156, size: 92 }),
      createPrice('49', { x: 284, y: 119, size: 42 }),
      createFootnote('€12.98 / kg'),
    ],
  },
  multiBuyTag: {
    productColor: '#c8412f',
    highlight: { left: 0, top: 50, width: 300, height: 88 },
    texts: [
      createTitle('Chopped tomatoes 400 g'),
      createPrice('3 for €5.00', { x: 276, y: 111, size: 46 }),
      { text: '€1.89 each', x: 16, y: 166, size: 17, weight: 'Bold' },
    ],
  },
  freeUnitTag: {
    productColor: '#d9a520',
    highlight: { left: 0, top: 124, width: 300, height: 44 },
    texts: [
      createTitle('Corn flakes 500 g'),
      createPrice('€3.29', { x: 284, y: 104, size: 60 }),
      { text: 'Buy 1 get 1 free', x: 16, y: 155, size: 24, weight: 'Bold' },
    ],
  },
  quantityTierTag: {
    productColor: '#7a4fb0',
    highlight: { left: 0, top: 84, width: 300, height: 88 },
    texts: [
      createTitle('Basmati rice 1 kg'),
      { text: '€2.79 each', x: 16, y: 70, size: 22, weight: 'Bold' },
      { text: 'From 3 units', x: 16, y: 108, size: 17, weight: 'Bold' },
      createPrice('€2.49', { x: 284, y: 156, size: 52 }),
    ],
  },
  depositTag: {
    productColor: '#2f9bb0',
    texts: [
      createTitle('Sparkling water 1.5 L'),
      createPrice('€0.89', { x: 284, y: 114, size: 64 }),
      { text: 'Plus €0.25 deposit', x: 16, y: 163, size: 17 },
    ],
  },
  loyaltyTag: {
    productColor: '#6b8a2f',
    highlight: { left: 0, top: 46, width: 300, height: 96 },
    texts: [
      createTitle('Olive oil 750 ml'),
      {
        text: 'Member price',
        x: 284,
        y: 68,
        size: 16,
        weight: 'Bold',
        align: 'right',
      },
      createPrice('€6.50', { x: 284, y: 128, size: 56 }),
      { text: 'Regular price €8.25', x: 16, y: 167, size: 17 },
    ],
  },
  weightTag: {
    productColor: '#d9832b',
    texts: [
      createTitle('Loose clementines'),
      createPrice('€3.20 / kg', { x: 278, y: 114, size: 50 }),
      createFootnote('Grown in Spain'),
    ],
  },
  wornTag: {
    productColor: '#b0562f',
    texts: [
      createTitle('Peanut butter'),
      createPrice('35', { x: 200, y: 120, size: 60 }),
    ],
  },
  emptyShelf: null,
};
