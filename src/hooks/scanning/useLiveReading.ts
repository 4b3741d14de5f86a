import { Mutex } from 'async-mutex';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { selectDisplayedVote } from '../../modules/liveReading/selectDisplayedVote';
import type { VoteResult } from '../../modules/liveReading/types';
import { getPriceMinor } from '../../modules/liveReading/voteOnReadings';
import type { PriceCandidate } from '../../modules/priceTags/types';
import { runLiveReading, type LiveUpdate } from '../../scanning/runLiveReading';
import type { SharedImage } from '../../scanning/sharedImage';
import { useServices } from '../shared/contexts';
import { usePreferences } from '../shared/usePreferences';
import type { CameraSession } from './useCameraSession';
import { useImageState } from './useImageState';

/** A press is delivered after its touch has ended. */
const RELEASE_DELAY_MS = 300;

interface LiveResult {
  vote: VoteResult;
  image: SharedImage | null;
}

function getStablePrice(vote: VoteResult | null | undefined) {
  return vote?.status === 'stable' ? getPriceMinor(vote.reading) : undefined;
}

/** Reads frames while the camera runs. `isLocked` stops that and keeps the result. */
export function useLiveReading(
  session: CameraSession,
  { isLocked }: { isLocked: boolean },
) {
  const services = useServices();
  const settings = usePreferences();
  const [result, setResult] = useImageState<LiveResult>();
  const [visibleCandidates, setVisibleCandidates] = useState<PriceCandidate[]>(
    [],
  );
  const [isPaused, setIsPaused] = useState(false);
  const [runCount, setRunCount] = useState(0);
  /** Keeps one frame in flight when a run follows an aborted one. */
  const [runLock] = useState(() => new Mutex());
  const touchEndTime = useRef(0);
  const isRunning =
    settings.isLiveReadingOn &&
    session.status === 'ready' &&
    session.viewProps.isActive &&
    !isLocked &&
    !isPaused;

  const captureFrame = useEffectEvent(async () => ({
    ...session.geometry,
    path: await session.captureSnapshot(),
  }));
  const handleUpdate = useEffectEvent((update: LiveUpdate) => {
    if (isLocked || Date.now() < touchEndTime.current + RELEASE_DELAY_MS) {
      return;
    }
    const displayedVote = result?.vote ?? null;
    const vote = selectDisplayedVote(displayedVote, update.vote, update.frames);
    if (vote !== displayedVote) {
      setResult(vote && { vote, image: update.image });
    }
    if (
      ![undefined, getStablePrice(displayedVote)].includes(getStablePrice(vote))
    ) {
      services.haptics.triggerEffect('selection');
    }
    setVisibleCandidates(update.frames.at(-1)?.candidates ?? []);
  });

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;
    runLock.runExclusive(async () => {
      await runLiveReading(services, {
        captureFrame: () => captureFrame(),
        onUpdate: update => handleUpdate(update),
        syntax: settings,
        signal,
      });
      setIsPaused(!signal.aborted);
    });
    return () => controller.abort();
  }, [isRunning, runCount, runLock, services, settings]);

  // Without frames, nothing says that the tag is still in view.
  const isInterrupted = !isRunning && !isLocked;
  useEffect(() => {
    if (isInterrupted) {
      setResult(null);
    }
  }, [isInterrupted, setResult]);

  return {
    result,
    /** The prices of the latest frame, with their current positions. */
    visibleCandidates: isRunning ? visibleCandidates : [],
    isPaused,
    setIsTouched(isTouched: boolean) {
      touchEndTime.current = isTouched
        ? Infinity
        : Math.min(touchEndTime.current, Date.now());
    },
    /** Forgets the result and every vote. */
    restart() {
      touchEndTime.current = 0;
      setResult(null);
      setIsPaused(false);
      setRunCount(count => count + 1);
    },
  };
}
