import { useEffect, useRef, useState } from 'react';
import { hasErrorCode } from '../../data/errors';
import { identifyError } from '../../data/identifyError';
import { EMPTY_READING } from '../../modules/priceTags/tagPricing';
import type { PriceTagReading } from '../../modules/priceTags/types';
import { scanPriceTag } from '../../scanning/scanPriceTag';
import { useServices } from '../shared/contexts';
import { usePreferences } from '../shared/usePreferences';
import type { CameraSession } from './useCameraSession';

/** `imageUri` and `reading` arrive in that order. */
interface Capture {
  imageUri?: string;
  reading?: PriceTagReading;
  /** The capture could not be written, so `reading` is empty. */
  isDiskFull?: boolean;
}

/** `capture` is null while the camera is live. */
export function usePriceCapture({ geometry, capturePhoto }: CameraSession) {
  const services = useServices();
  const syntax = usePreferences();
  const [capture, setCapture] = useState<Capture | null>(null);
  const controller = useRef<AbortController | null>(null);

  useEffect(() => () => controller.current?.abort(), []);

  async function startCapture() {
    if (controller.current) {
      return;
    }
    controller.current = new AbortController();
    const { signal } = controller.current;
    function updateCapture(fields: Capture) {
      if (!signal.aborted) {
        setCapture(current => ({ ...current, ...fields }));
      }
    }
    updateCapture({});
    const reading = await scanPriceTag(services, {
      ...geometry,
      capturePhoto,
      syntax,
      signal,
      onImageReady: imageUri => updateCapture({ imageUri }),
    }).catch(async error => {
      const cause = await identifyError(error, services.fileSystem);
      updateCapture({
        isDiskFull: hasErrorCode(cause, 'diskFull'),
      });
      return EMPTY_READING;
    });
    updateCapture({ reading });
  }

  function discardCapture() {
    controller.current?.abort();
    controller.current = null;
    setCapture(null);
  }

  return { capture, startCapture, discardCapture };
}
