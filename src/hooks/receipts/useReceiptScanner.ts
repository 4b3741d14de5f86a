import { useEffect, useRef, useState } from 'react';
import { hasErrorCode } from '../../data/errors';
import { identifyError } from '../../data/identifyError';
import {
  scanReceiptSection,
  type ReceiptScan,
} from '../../scanning/receipts/scanReceiptSection';
import { useServices } from '../shared/contexts';
import { useExclusiveAction } from '../shared/useExclusiveAction';
import { usePreferences } from '../shared/usePreferences';

export type ReceiptScanner = ReturnType<typeof useReceiptScanner>;

type ScanFailure =
  'diskFull' | 'notReceipt' | 'nothingNew' | 'unreadable' | 'galleryDenied';

/** A price tag with offers and unit prices has up to four amounts. */
const MIN_LINES_WITHOUT_TOTAL = 5;

function findFailure(
  { reading }: ReceiptScan,
  earlierScan?: ReceiptScan,
): ScanFailure | null {
  if (earlierScan) {
    const hasProgress =
      reading.isBalanced ||
      reading.lines.length > earlierScan.reading.lines.length ||
      (earlierScan.reading.totalMinor === null && reading.totalMinor !== null);
    return hasProgress ? null : 'nothingNew';
  }
  return reading.totalMinor === null &&
    reading.lines.length < MIN_LINES_WITHOUT_TOTAL
    ? 'notReceipt'
    : null;
}

/** Reads one photo at a time. A scan that is cancelled, or outlives its screen, reports nothing. */
export function useReceiptScanner(onScanned: (scan: ReceiptScan) => void) {
  const services = useServices();
  const syntax = usePreferences();
  const [isReading, setIsReading] = useState(false);
  const [failure, setFailure] = useState<ScanFailure | null>(null);
  const currentRequest = useRef<object | null>(null);

  function stopReading() {
    currentRequest.current = null;
    setIsReading(false);
  }
  useEffect(() => stopReading, []);

  async function readPhoto(
    getPhotoPath: () => Promise<string>,
    earlierScan?: ReceiptScan,
  ) {
    if (currentRequest.current) {
      return;
    }
    const request = { earlierSections: earlierScan?.sections ?? [], syntax };
    currentRequest.current = request;
    setIsReading(true);
    setFailure(null);
    const outcome = await getPhotoPath()
      .then(photoPath =>
        scanReceiptSection(services, { ...request, photoPath }),
      )
      .then(
        scan => findFailure(scan, earlierScan) ?? scan,
        async error =>
          hasErrorCode(
            await identifyError(error, services.fileSystem),
            'diskFull',
          )
            ? ('diskFull' as const)
            : ('unreadable' as const),
      );
    if (currentRequest.current !== request) {
      return;
    }
    stopReading();
    if (typeof outcome === 'string') {
      services.haptics.triggerEffect('warning');
      setFailure(outcome);
    } else {
      services.haptics.triggerEffect('success');
      onScanned(outcome);
    }
  }

  async function choosePhoto(earlierScan?: ReceiptScan) {
    const result = await services.photoPicker
      .pickPhoto('gallery')
      .catch(() => null);
    if (result?.status === 'picked') {
      readPhoto(async () => result.path, earlierScan);
    } else if (result?.status !== 'cancelled') {
      setFailure(result?.status === 'denied' ? 'galleryDenied' : 'unreadable');
    }
  }

  return {
    isReading,
    failure,
    readPhoto,
    choosePhoto: useExclusiveAction(choosePhoto),
    stopReading,
    clearFailure: () => setFailure(null),
  };
}
