import type { FrameReading, VoteResult } from '../modules/liveReading/types';
import { voteOnReadings } from '../modules/liveReading/voteOnReadings';
import type { AmountSyntax } from '../modules/money/types';
import { deleteTemporaryFile } from '../services/deleteTemporaryFile';
import {
  readFrame,
  scaleCameraFrame,
  type CameraFrame,
  type ScanServices,
} from './readFrame';
import type { SharedImage } from './sharedImage';

interface ScanRequest {
  /** The scan deletes its file. */
  photo: CameraFrame;
  syntax: AmountSyntax;
  signal: AbortSignal;
  /** Receives the upright image before recognition starts, and retains it to keep it. */
  onImageReady?(image: SharedImage): Promise<void>;
}

const MAX_PASS_COUNT = 4;
const MAX_PASS_COUNT_WITHOUT_TEXT = 2;

function needsFurtherPass(readings: FrameReading[]): boolean {
  const hasText = readings.some(({ textKey }) => textKey !== '');
  return (
    readings.length <
      (hasText ? MAX_PASS_COUNT : MAX_PASS_COUNT_WITHOUT_TEXT) &&
    voteOnReadings(readings).status !== 'stable'
  );
}

/**
 * Reads one photo, at further scales while the vote is not stable. A failed
 * further pass leaves the vote so far. After an abort no engine pass starts.
 */
export async function scanPriceTag(
  services: ScanServices,
  { photo, syntax, signal, onImageReady }: ScanRequest,
): Promise<VoteResult> {
  const readings: FrameReading[] = [];
  async function runPass() {
    const image = await scaleCameraFrame(services, photo, readings.length);
    try {
      if (readings.length === 0) {
        await onImageReady?.(image);
      }
      if (!signal.aborted) {
        readings.push(await readFrame(services, image, photo, syntax));
      }
    } finally {
      await image.release();
    }
  }

  try {
    while (!signal.aborted && needsFurtherPass(readings)) {
      await runPass();
    }
  } catch (error) {
    if (readings.length === 0) {
      throw error;
    }
  } finally {
    await deleteTemporaryFile(services.fileSystem, photo.path);
  }
  return voteOnReadings(readings);
}
