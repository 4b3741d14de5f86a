import { expose } from 'comlink';
import {
  prepareZXingModule,
  readBarcodes,
  writeBarcode,
  type ReadResult,
  type WriterOptions,
} from 'zxing-wasm/full';
import wasmUrl from 'zxing-wasm/full/zxing_full.wasm?url';
import type { CodeFormat, ScannedCode } from '../../src/modules/codes/types';

const CODE_FORMATS_BY_ZXING_NAME = [
  ['QRCode', 'qr'],
  ['EAN13', 'ean-13'],
  ['EAN8', 'ean-8'],
  ['UPCA', 'upc-a'],
  ['UPCE', 'upc-e'],
  ['Code128', 'code-128'],
  ['DataMatrix', 'data-matrix'],
  ['ITF', 'itf'],
  ['DataBar', 'gs1-data-bar'],
] as const satisfies [string, CodeFormat][];

prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

/** zxing expands UPC payloads to 13 digits; Android reports them as printed. */
function toScannedCode(result: ReadResult): ScannedCode | null {
  if (result.format === 'UPCE') {
    const extra: { UPCE: string } = JSON.parse(result.extra);
    return { format: 'upc-e', value: extra.UPCE };
  }
  if (result.symbology === 'EANUPC' && /^0\d{12}$/.test(result.text)) {
    return { format: 'upc-a', value: result.text.slice(1) };
  }
  const format = CODE_FORMATS_BY_ZXING_NAME.find(
    ([name]) => name === result.format || name === result.symbology,
  )?.[1];
  return format ? { format, value: result.text } : null;
}

const barcodeApi = {
  async loadEngine() {
    await prepareZXingModule({ fireImmediately: true });
  },

  async decodeCode(pixels: ImageData) {
    const [result] = await readBarcodes(pixels, {
      formats: CODE_FORMATS_BY_ZXING_NAME.map(([name]) => name),
      maxNumberOfSymbols: 1,
      // The default mode rewrites GS1 element strings with parentheses.
      textMode: 'Plain',
    });
    return result ? toScannedCode(result) : null;
  },

  /** Resolves one byte per module, 0 where it is dark. */
  async encodeSymbol(payload: string, options: WriterOptions) {
    const { symbol, error } = await writeBarcode(payload, options);
    if (error) {
      throw new Error(
        `Cannot encode ${payload} as ${options.format}: ${error}`,
      );
    }
    return symbol;
  },
};

export type BarcodeApi = typeof barcodeApi;

expose(barcodeApi);
