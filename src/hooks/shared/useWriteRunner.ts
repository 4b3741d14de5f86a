import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime, useToastRef } from './contexts';
import { describeError } from './describeError';
import { retainNotices, showNotices } from './notices';

/**
 * Returns a function that resolves the result of a write, or shows its failure and
 * resolves null. A success removes the notice of an earlier failure.
 */
export function useWriteRunner() {
  const { t } = useTranslation();
  const { checkForDamage } = useRuntime();
  const toastRef = useToastRef();
  return useCallback(
    async <Result>(write: Promise<Result>): Promise<Result | null> => {
      try {
        const result = await write;
        if (toastRef.current.notices.some(notice => notice.isFailure)) {
          retainNotices(toastRef.current, notice => !notice.isFailure);
        }
        return result;
      } catch (error) {
        const text = describeError(t, error) ?? t('errors.notSaved');
        const { notices, position } = toastRef.current;
        showNotices([{ text, tone: 'danger', isFailure: true }], {
          position,
          retainedNotices: notices.filter(notice => notice.onUndo),
        });
        checkForDamage(error);
        return null;
      }
    },
    [checkForDamage, t, toastRef],
  );
}
