import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { ToastPosition } from 'react-native-toast-message';
import type { ItemWriteResult, TripWriteResult } from '../../data/types';
import {
  calculateBudgetStatus,
  type BudgetStatus,
} from '../../modules/budget/budgetStatus';
import type { BudgetWarning } from '../../modules/budget/budgetWarnings';
import { formatAmount } from '../../modules/money/formatNumber';
import type { CurrencyFormat } from '../../modules/money/types';
import type { ActiveTripState } from '../../store/activeTripStore';
import { useRuntime, useServices, useToastRef } from '../shared/contexts';
import { describePhotoFailure } from '../shared/describeError';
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

function createWarningNotice(
  t: TFunction,
  warning: BudgetWarning,
  { differenceMinor }: BudgetStatus,
  format: CurrencyFormat,
): Notice {
  const text =
    differenceMinor === 0
      ? t('budget.atLimit')
      : t(`budget.${warning}`, {
          amount: formatAmount(differenceMinor, format),
        });
  return { text, warning, tone: WARNING_FEEDBACK[warning].tone };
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
  const toastRef = useToastRef();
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
      const { trip, warning } = result;
      const status = calculateBudgetStatus(trip);
      const notices: Notice[] = warning
        ? [createWarningNotice(t, warning, status, settings)]
        : [];
      const photoFailure = describePhotoFailure(t, result);
      if (photoFailure) {
        notices.push({ text: photoFailure, tone: 'warning' });
      }
      if (createNotice) {
        notices.push(createNotice(result));
      }
      const announcement = t('budget.announcement', {
        total: formatAmount(trip.totalMinor, settings),
        balance: describeBalance(t, status, settings),
      });
      // Other earlier notices are outdated. A visible warning that still applies gets the new amount.
      const retainedNotices = toastRef.current.notices.flatMap(notice => {
        if (!warning && notice.warning === status.level) {
          return createWarningNotice(t, notice.warning, status, settings);
        }
        return notice.deletedItems && !notices.some(next => next.deletedItems)
          ? notice
          : [];
      });
      showNotices(notices, { position, announcement, retainedNotices });
      haptics.triggerEffect(
        warning ? WARNING_FEEDBACK[warning].effect : 'selection',
      );
      return result;
    },
    [activeTripStore, haptics, runWrite, settings, t, toastRef],
  );
}
