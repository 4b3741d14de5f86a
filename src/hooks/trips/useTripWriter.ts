import { useCallback } from 'react';
import type { ToastPosition } from 'react-native-toast-message';
import type { ItemWriteResult, TripWriteResult } from '../../data/repositories';
import { messages } from '../../i18n/messages';
import {
  describeBalance,
  calculateBudgetStatus,
} from '../../modules/budget/budgetStatus';
import { formatAmount } from '../../modules/money/formatNumber';
import type { ActiveTripState } from '../../store/activeTripStore';
import { useRuntime, useServices } from '../shared/contexts';
import { showNotices, type Notice } from '../shared/notices';
import { usePreferences } from '../shared/usePreferences';
import { useWriteRunner } from '../shared/useWriteRunner';

const WARNING_FEEDBACK = {
  nearLimit: { tone: 'warning', effect: 'warning' },
  overLimit: { tone: 'danger', effect: 'error' },
} as const;

interface WriteOptions<Result> {
  createNotice?(result: Result): Notice;
  position?: ToastPosition;
}

/**
 * Returns a function that changes the active trip and reports the outcome: the
 * new total, a budget warning, a dropped photo, or a failure (it then resolves null).
 */
export function useTripWriter() {
  const { haptics } = useServices();
  const { activeTripStore } = useRuntime();
  const settings = usePreferences();
  const runWrite = useWriteRunner();

  return useCallback(
    async <Result extends TripWriteResult & Partial<ItemWriteResult>>(
      write: (actions: ActiveTripState) => Promise<Result>,
      { createNotice, position }: WriteOptions<Result> = {},
    ): Promise<Result | null> => {
      const result = await runWrite(write(activeTripStore.getState()));
      if (!result) {
        return null;
      }
      const { trip, warning, photoFailure } = result;
      const status = calculateBudgetStatus(trip);
      const notices: Notice[] = [];
      if (warning) {
        const text = messages.budget[warning](
          formatAmount(status.differenceMinor, settings),
        );
        notices.push({ text, tone: WARNING_FEEDBACK[warning].tone });
      }
      if (photoFailure) {
        notices.push({
          text: messages.errors.photoFailures[photoFailure],
          tone: 'warning',
        });
      }
      if (createNotice) {
        notices.push(createNotice(result));
      }
      const announcement = messages.budget.announcement(
        formatAmount(trip.totalMinor, settings),
        describeBalance(status, settings),
      );
      showNotices(notices, { position, announcement });
      haptics.triggerEffect(
        warning ? WARNING_FEEDBACK[warning].effect : 'selection',
      );
      return result;
    },
    [activeTripStore, haptics, runWrite, settings],
  );
}
