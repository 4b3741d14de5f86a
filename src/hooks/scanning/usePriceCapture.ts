import { useEffect, useRef } from 'react';
import { hasErrorCode } from '../../data/errors';
import { identifyError } from '../../data/identifyError';
import type { VoteResult } from '../../modules/liveReading/types';
import { voteOnReadings } from '../../modules/liveReading/voteOnReadings';
import { scanPriceTag } from '../../scanning/scanPriceTag';
import type { SharedImage } from '../../scanning/sharedImage';
import { useServices } from '../shared/contexts';
import { usePreferences } from '../shared/usePreferences';
import type { CameraSession } from './useCameraSession';
import { useImageState } from './useImageState';

/** The image arrives before `vote`. */
interface Capture {
  image?: SharedImage;
  imageUri?: string;
  vote?: VoteResult;
  /** Why `vote` is empty, when the picture is not the cause. */
  failure?: 'diskFull' | 'camera' | 'recognition';
}

/** `capture` is null while the camera is live. */
export function usePriceCapture({ geometry, capturePhoto }: CameraSession) {
  const services = useServices();
  const { fileSystem } = services;
  const syntax = usePreferences();
  const [capture, setCapture] = useImageState<Capture>();
  const controller = useRef<AbortController | null>(null);

  useEffect(() => () => controller.current?.abort(), []);

  /** `onVote` runs just before a result is displayed. */
  async function startCapture(onVote: (vote: VoteResult) => void) {
    if (controller.current) {
      return;
    }
    controller.current = new AbortController();
    const { signal } = controller.current;
    let fields: Capture = {};
    function updateCapture(changes: Capture) {
      fields = { ...fields, ...changes };
      if (!signal.aborted) {
        setCapture(fields);
      }
    }
    updateCapture({});
    let step: Capture['failure'] = 'camera';
    try {
      const photo = { ...geometry, path: await capturePhoto() };
      step = 'recognition';
      const vote = await scanPriceTag(services, {
        photo,
        syntax,
        signal,
        async onImageReady(image) {
          const imageUri = await fileSystem.getImageUri(image.path, 0);
          updateCapture({ image, imageUri });
        },
      });
      if (!signal.aborted) {
        onVote(vote);
      }
      updateCapture({ vote });
    } catch (error) {
      const cause = await identifyError(error, fileSystem);
      updateCapture({
        vote: voteOnReadings([]),
        failure: hasErrorCode(cause, 'diskFull') ? 'diskFull' : step,
      });
    }
  }

  function discardCapture() {
    controller.current?.abort();
    controller.current = null;
    setCapture(null);
  }

  return { capture, startCapture, discardCapture };
}
