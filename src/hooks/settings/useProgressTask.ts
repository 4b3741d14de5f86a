import { useTranslation } from 'react-i18next';
import type { TransferOptions } from '../../data/types';
import { useDialogStore } from '../shared/contexts';

/** Both functions run a task behind a progress dialog and settle once that is hidden. */
export function useProgressTask() {
  const { t } = useTranslation();
  const { showDialog, setProgress, dismissDialog } =
    useDialogStore().getState();

  async function runBlockingTask<Result>(
    request: Parameters<typeof showDialog>[0],
    task: (onProgress: TransferOptions['onProgress']) => Promise<Result>,
  ) {
    const dialogHidden = showDialog({ ...request, progress: 0 });
    try {
      return await task(setProgress);
    } finally {
      dismissDialog();
      await dialogHidden;
    }
  }

  /** Offers Cancel. */
  function runTask<Result>(
    title: string,
    task: (options: TransferOptions) => Promise<Result>,
  ) {
    const controller = new AbortController();
    return runBlockingTask(
      {
        title,
        dismissLabel: t('common.cancel'),
        onDismiss: () => controller.abort(),
      },
      onProgress => task({ signal: controller.signal, onProgress }),
    );
  }

  return { runTask, runBlockingTask };
}
