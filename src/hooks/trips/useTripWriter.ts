import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { ToastPosition } from 'react-native-toast-message';
import type { ItemWriteResult, TripWriteResult } from '../../data/repositories';
import { calculateBudgetStatus } from '../../modules/budget/budgetStatus';
import { formatAmount } from '../../modules/money/formatNumber';
import type { ActiveTripState } from '../../store/activeTripStore';
import { useRuntime, useServices } from '../shared/contexts';
import { describeBalance } from '../shared/descriptions';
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
  const { t } = useTranslation();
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
        const text = t(`budget.${warning}`, {
          amount: formatAmount(status.differenceMinor, settings),
        });
        notices.push({ text, tone: WARNING_FEEDBACK[warning].tone });
      }
      if (photoFailure) {
        notices.push({
          text: t(`errors.photoFailures.${photoFailure}`),
          tone: 'warning',
        });
      }
      if (createNotice) {
        notices.push(createNotice(result));
      }
      const announcement = t('budget.announcement', {
        total: formatAmount(trip.totalMinor, settings),
        balance: describeBalance(t, status, settings),
      });
      showNotices(notices, { position, announcement });
      haptics.triggerEffect(
        warning ? WARNING_FEEDBACK[warning].effect : 'selection',
      );
      return result;
    },
    [activeTripStore, haptics, runWrite, settings, t],
  );
}
