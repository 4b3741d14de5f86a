import { useTranslation } from 'react-i18next';
import type { TransferOptions } from '../../data/repositories';
import { useDialogStore } from '../shared/contexts';

/** Returns a function that runs a cancellable task behind a progress dialog and settles once that is hidden. */
export function useProgressTask() {
  const { t } = useTranslation();
  const { showDialog, setProgress, dismissDialog } =
    useDialogStore().getState();

  return async function runTask<Result>(
    title: string,
    task: (options: TransferOptions) => Promise<Result>,
  ) {
    const controller = new AbortController();
    const dialogHidden = showDialog({
      title,
      progress: 0,
      dismissLabel: t('common.cancel'),
      onDismiss: () => controller.abort(),
    });
    try {
      return await task({ signal: controller.signal, onProgress: setProgress });
    } finally {
      dismissDialog();
      await dialogHidden;
    }
  };
}
