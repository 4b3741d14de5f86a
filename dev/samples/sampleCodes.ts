import type { WriterOptions } from 'zxing-wasm/full';
import type { CodeSampleId } from '../previewOptions';
import type { Sample, TextElement } from './types';

type Label = Omit<Sample, 'productColor'>;

function createCaption(text: string, y: number): TextElement {
  return { text, x: 150, y, size: 17, weight: 'Bold', align: 'center' };
}

function createLinearLabel(
  title: string,
  payload: string,
  format: WriterOptions['format'],
): Label {
  return {
    texts: [createCaption(title, 28), createCaption(payload, 162)],
    code: {
      payload,
      writerOptions: { format },
      frame: { left: 31, top: 42, width: 237.5, height: 98 },
    },
  };
}

function createMatrixLabel(
  title: string,
  payload: string,
  writerOptions: WriterOptions,
): Label {
  return {
    texts: [createCaption(title, 28)],
    code: {
      payload,
      writerOptions,
      frame: { left: 90, top: 45, width: 120, height: 120 },
    },
  };
}

export const SAMPLE_CODES: Record<CodeSampleId, Sample> = {
  ean13: {
    productColor: '#c79a3c',
    ...createLinearLabel('Oat drink', '4006381333931', 'EAN13'),
  },
  secondEan13: {
    productColor: '#2f7f8a',
    ...createLinearLabel('Penne 500 g', '9520123456788', 'EAN13'),
  },
  upcA: {
    productColor: '#a8642a',
    ...createLinearLabel('Peanut butter 16 oz', '012345000065', 'UPCA'),
  },
  weighedLabel: {
    productColor: '#b8505c',
    ...createLinearLabel('Sliced turkey $7.49', '212345807491', 'UPCA'),
  },
  itf14: {
    productColor: '#8a6d4b',
    ...createLinearLabel('Penne, 12 × 500 g', '19520123456785', 'ITF'),
  },
  dataBar: {
    productColor: '#5d9a3e',
    ...createLinearLabel('Apples', '(01)00896247001111', 'DataBar'),
  },
  jsonQr: {
    productColor: '#d6a019',
    ...createMatrixLabel(
      'Wildflower honey',
      '{"name":"Wildflower honey","price":7.25}',
      { format: 'QRCode' },
    ),
  },
  gs1DataMatrix: {
    productColor: '#7c4fb0',
    ...createMatrixLabel(
      'Mature cheddar €5.45',
      '(01)09521234543213(3922)545(10)A17',
      { format: 'DataMatrix', options: 'gs1,forceSquare' },
    ),
  },
  wifiQr: {
    productColor: '#56657f',
    ...createMatrixLabel(
      'Free Wi-Fi',
      'WIFI:T:WPA;S:Shop guests;P:example-password;;',
      { format: 'QRCode' },
    ),
  },
};
