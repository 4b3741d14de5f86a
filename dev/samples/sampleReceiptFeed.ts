import { useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { useRuntime } from '../../src/hooks/shared/contexts';
import type { StackRoutes } from '../../src/hooks/shared/routes';
import type { CameraFeed } from '../camera/cameraFeed';
import { drawReceiptScene, RECEIPT_FONTS, selectSection } from './drawReceipt';
import { createSampleReceipt } from './sampleReceipt';

/** On the receipt camera's screen, replaces the sample picture with a receipt for that screen's trip. */
export function useSampleReceiptFeed(feed: CameraFeed): CameraFeed {
  const { name, params } = useRoute();
  const { storage, settingsStore } = useRuntime();
  const receiptParams =
    name === 'ReceiptCamera' ? (params as StackRoutes['ReceiptCamera']) : null;
  const tripId = receiptParams?.tripId;
  const sectionIndex = receiptParams?.scan?.sections.length ?? 0;

  return useMemo(
    () => ({
      ...feed,
      async openSession(selection) {
        const showsSample =
          selection.cameraSource === 'sample' && !selection.cameraMissing;
        const trip =
          tripId && showsSample && (await storage.trips.getTrip(tripId));
        if (!trip) {
          return feed.openSession(selection);
        }
        await Promise.all(
          Object.values(RECEIPT_FONTS).map(font => document.fonts.load(font)),
        );
        const rows = createSampleReceipt(
          trip,
          settingsStore.getState().settings,
        );
        return {
          isLive: false,
          naturalViewSize: { width: 390, height: 844 },
          drawScene: viewSize =>
            drawReceiptScene(viewSize, selectSection(rows, sectionIndex)),
          close: () => undefined,
        };
      },
    }),
    [feed, sectionIndex, settingsStore, storage, tripId],
  );
}
