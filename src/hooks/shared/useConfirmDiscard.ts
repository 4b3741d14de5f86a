import { Keyboard } from 'react-native';
import { messages } from '../../i18n/messages';
import { useDialogStore } from './contexts';

/** Returns a function that resolves whether unsaved changes may be dropped. */
export function useConfirmDiscard() {
  const { showDialog } = useDialogStore().getState();
  return () => {
    Keyboard.dismiss();
    return showDialog({
      ...messages.unsavedChanges,
      confirmLabel: messages.common.discard,
      isDestructive: true,
    });
  };
}
