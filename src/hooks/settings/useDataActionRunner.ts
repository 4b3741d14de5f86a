import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../data/errors';
import { useDialogStore } from '../shared/contexts';
import { describeError } from '../shared/describeError';
import { showNotices } from '../shared/notices';
import { useExclusiveAction } from '../shared/useExclusiveAction';

/** Resolves its outcome, or null when there is none to display. */
export type DataAction = () => Promise<{
  title: string;
  /** Turns the toast into a dialog, so that it cannot be missed. */
  losses?: string;
} | null>;

/** Returns a function that runs one action at a time and displays its outcome. */
export function useDataActionRunner(onFailure?: (error: unknown) => void) {
  const { t } = useTranslation();
  const { showDialog } = useDialogStore().getState();
  const showMessage = (title: string, body: string) =>
    showDialog({ title, body, dismissLabel: t('common.ok') });

  return useExclusiveAction(
    async (action: DataAction, failureTitle: string) => {
      try {
        const outcome = await action();
        if (outcome?.losses) {
          await showMessage(outcome.title, outcome.losses);
        } else if (outcome) {
          showNotices([{ text: outcome.title, tone: 'success' }]);
        }
      } catch (error) {
        const cause = describeError(t, error) ?? t('errors.fileFailed');
        if (hasErrorCode(error, 'cancelled')) {
          showNotices([{ text: cause, tone: 'neutral' }]);
        } else {
          await showMessage(failureTitle, cause);
          onFailure?.(error);
        }
      }
    },
  );
}
