import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MinorAmount } from '../../modules/money/types';
import {
  applyCorrection,
  createReview,
  transferCorrections,
  type Correction,
} from '../../modules/receipts/corrections';
import type { Addition } from '../../modules/receipts/createAddition';
import { listCharges } from '../../modules/receipts/listCharges';
import { reconcileReceipt } from '../../modules/receipts/reconcileReceipt';
import type { ReceiptReading } from '../../modules/receipts/types';
import { createItemDraft } from '../../modules/trips/items';
import type { TripWithItems } from '../../modules/trips/types';
import { queryKeys } from '../../store/queryKeys';
import { useUnsavedChangesGuard } from '../items/useUnsavedChangesGuard';
import { useRuntime } from '../shared/contexts';
import { showNotices } from '../shared/notices';
import { useWriteRunner } from '../shared/useWriteRunner';

export type ReceiptCheck = ReturnType<typeof useReceiptCheck>;

function useTagPicturePaths() {
  const { storage } = useRuntime();
  const { data } = useQuery({
    queryKey: queryKeys.createPurchaseKey('tagPictures'),
    queryFn: () => storage.tagPictures.getTagPicturePaths(),
    // Pictures expire, and are stored after the write that invalidates this key.
    staleTime: 0,
  });
  return data ?? {};
}

function useReview(scannedReading: ReceiptReading | undefined) {
  const initialReview = useMemo(
    () => createReview(scannedReading),
    [scannedReading],
  );
  const [state, setState] = useState({ initialReview, review: initialReview });
  const review = useMemo(
    () =>
      state.initialReview === initialReview
        ? state.review
        : transferCorrections(
            state.review,
            state.initialReview.reading,
            initialReview.reading,
          ),
    [initialReview, state],
  );
  return {
    ...review,
    hasCorrectedLines:
      review.reading.lines.some(
        (line, index) =>
          line.amountMinor !== initialReview.reading.lines[index]?.amountMinor,
      ) || Object.keys(review.overrides).length > 0,
    correctReading: (correction: Correction) =>
      setState({ initialReview, review: applyCorrection(review, correction) }),
  };
}

export function useReceiptCheck(
  { trip, items }: TripWithItems,
  scannedReading: ReceiptReading | undefined,
) {
  const { t } = useTranslation();
  const { addItem, updateTrip } = useRuntime().activeTripStore.getState();
  const runWrite = useWriteRunner();
  const { reading, overrides, hasCorrectedLines, correctReading } =
    useReview(scannedReading);
  const guard = useUnsavedChangesGuard({ hasChanges: hasCorrectedLines });
  const comparisons = useMemo(
    () =>
      reconcileReceipt(reading, listCharges({ trip, items }), overrides).filter(
        // Removed lines, and lines that a void cancels.
        ({ charges, chargedMinor }) => charges.length > 0 || chargedMinor !== 0,
      ),
    [items, overrides, reading, trip],
  );

  async function addToTrip(addition: Addition) {
    const result = await runWrite<unknown>(
      'item' in addition
        ? addItem(trip.id, createItemDraft(addition.item, trip), undefined, {
            tripState: 'completed',
          })
        : updateTrip(trip.id, {
            adjustments: [...trip.adjustments, addition.adjustment],
          }),
    );
    if (result !== null) {
      showNotices([{ text: t('receipt.added'), tone: 'success' }], {
        position: 'top',
      });
    }
    return result !== null;
  }

  /** Null keeps the calculated total. */
  function closeWithPaidTotal(paidMinor: MinorAmount | null) {
    return guard.runWrite(async () => {
      if (
        paidMinor === trip.paidMinor ||
        (await runWrite(updateTrip(trip.id, { paidMinor })))
      ) {
        guard.closeScreen();
      }
    });
  }

  return {
    trip,
    itemsById: useMemo(
      () => new Map(items.map(item => [item.id, item])),
      [items],
    ),
    tagPicturePaths: useTagPicturePaths(),
    reading,
    comparisons: reading.lines.length > 0 ? comparisons : [],
    isClosing: guard.isWriting,
    correctReading,
    addToTrip,
    closeWithPaidTotal,
  };
}
