import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDialogStore } from './contexts';

/** Returns a function that resolves whether unsaved changes may be dropped. */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  const { showDialog } = useDialogStore().getState();
  return () => {
    Keyboard.dismiss();
    return showDialog({
      title: t('unsavedChanges.title'),
      body: t('unsavedChanges.body'),
      dismissLabel: t('unsavedChanges.dismissLabel'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
  };
}
