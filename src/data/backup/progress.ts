import { StorageError } from '../errors';
import type { TransferOptions } from '../types';

/** Rejects with `cancelled` once the signal is aborted. Omit `ratio` to check only that. */
export type ReportProgress = (ratio?: number) => Promise<void>;

const YIELD_INTERVAL_MS = 50;

/** Reports whole percents, and yields so that the screen paints and Cancel is handled. */
export function createProgressReporter({
  signal,
  onProgress,
}: TransferOptions): ReportProgress {
  let reportedPercent = -1;
  let lastYieldTime = Date.now();
  return async (ratio = 0) => {
    const percent = Math.floor(Math.min(ratio, 1) * 100);
    if (percent > reportedPercent) {
      reportedPercent = percent;
      onProgress(percent / 100);
    }
    if (Date.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      lastYieldTime = Date.now();
    }
    if (signal.aborted) {
      throw new StorageError('cancelled', `signal was aborted at ${percent}%`);
    }
  };
}
