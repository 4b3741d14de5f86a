import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from './contexts';
import { describeError } from './describeError';
import { showNotices } from './notices';

/** Returns a function that resolves the result of a write, or shows its failure and resolves null. */
export function useWriteRunner() {
  const { t } = useTranslation();
  const { checkForDamage } = useRuntime();
  return useCallback(
    <Result>(write: Promise<Result>): Promise<Result | null> =>
      write.catch(error => {
        showNotices([
          {
            text: describeError(t, error) ?? t('errors.notSaved'),
            tone: 'danger',
          },
        ]);
        checkForDamage(error);
        return null;
      }),
    [checkForDamage, t],
  );
}
