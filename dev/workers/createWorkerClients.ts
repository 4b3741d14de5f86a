import type { BarcodeApi } from './barcode.worker';
import { connectWorker } from './connectWorker';
import type { FilesApi } from './files.worker';
import type { OcrApi } from './ocr.worker';
import type { SqliteApi } from './sqlite.worker';

/** Vite bundles a worker only when its URL and options are literals. */
export function createWorkerClients() {
  return {
    callSqlite: connectWorker<SqliteApi>(
      () =>
        new Worker(new URL('./sqlite.worker.ts', import.meta.url), {
          type: 'module',
        }),
    ),
    callFiles: connectWorker<FilesApi>(
      () =>
        new Worker(new URL('./files.worker.ts', import.meta.url), {
          type: 'module',
        }),
    ),
    callOcr: connectWorker<OcrApi>(
      () =>
        new Worker(new URL('./ocr.worker.ts', import.meta.url), {
          type: 'module',
        }),
    ),
    callBarcode: connectWorker<BarcodeApi>(
      () =>
        new Worker(new URL('./barcode.worker.ts', import.meta.url), {
          type: 'module',
        }),
    ),
  };
}
