import {
  MAX_VOTING_FRAMES,
  stabilizeReadings,
} from '../modules/liveReading/stabilizeReadings';
import type { FrameReading, VoteResult } from '../modules/liveReading/types';
import { EMPTY_FRAME } from '../modules/liveReading/voteOnReadings';
import type { AmountSyntax } from '../modules/money/types';
import { deleteTemporaryFile } from '../services/deleteTemporaryFile';
import {
  readFrame,
  scaleCameraFrame,
  type CameraFrame,
  type ScaledImage,
  type ScanServices,
} from './readFrame';
import type { SharedImage } from './sharedImage';

export interface LiveUpdate {
  vote: VoteResult;
  /** The latest frames, oldest first. */
  frames: FrameReading[];
  /** The latest frame's picture; null when it failed. Retain it to keep it. */
  image: SharedImage | null;
}

interface LiveReadingRequest {
  /** The loop deletes each frame's file. */
  captureFrame(): Promise<CameraFrame>;
  syntax: AmountSyntax;
  signal: AbortSignal;
  onUpdate(update: LiveUpdate): void;
}

/** Leaves time for taps between frames, and limits the battery drain. */
const FRAME_DELAY_MS = 80;
/** Snapshots fail until the camera delivers frames, and while another app has it. */
const RETRY_DELAY_MS = 400;
const NO_TEXT_TIMEOUT_MS = 30_000;

/**
 * Reads one frame at a time and reports the vote after each. Resolves after an
 * abort, or after `NO_TEXT_TIMEOUT_MS` without text. Never rejects: a failed
 * frame counts as an empty one.
 */
export async function runLiveReading(
  services: ScanServices,
  { captureFrame, syntax, signal, onUpdate }: LiveReadingRequest,
): Promise<void> {
  let frames: FrameReading[] = [];
  let passIndex = 0;
  let lastTextTime = Date.now();

  while (!signal.aborted && Date.now() - lastTextTime < NO_TEXT_TIMEOUT_MS) {
    let image: ScaledImage | null = null;
    let reading = EMPTY_FRAME;
    let delayMs = FRAME_DELAY_MS;
    try {
      const frame = await captureFrame();
      image = await scaleCameraFrame(services, frame, passIndex++).finally(() =>
        deleteTemporaryFile(services.fileSystem, frame.path),
      );
      if (!signal.aborted) {
        reading = await readFrame(services, image, frame, syntax);
      }
    } catch {
      delayMs = RETRY_DELAY_MS;
    }
    if (reading.textKey !== '') {
      lastTextTime = Date.now();
    }
    frames = [...frames, reading].slice(-MAX_VOTING_FRAMES);
    if (!signal.aborted) {
      onUpdate({ vote: stabilizeReadings(frames), frames, image });
    }
    await image?.release();
    if (!signal.aborted) {
      await new Promise<void>(resolve => setTimeout(resolve, delayMs));
    }
  }
}
