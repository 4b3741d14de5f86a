import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { Keyboard } from 'react-native';
import { messages } from '../../i18n/messages';
import { useStackNavigation } from '../../navigation/routes';
import { useDialogStore } from '../shared/contexts';

/** Asks before the screen closes with changes. Returns a function that closes it without asking. */
export function useUnsavedChangesGuard({
  hasChanges,
}: {
  hasChanges: boolean;
}) {
  const navigation = useStackNavigation();
  const { showDialog } = useDialogStore().getState();
  const isClosing = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    Keyboard.dismiss();
    const canClose =
      isClosing.current ||
      (await showDialog({
        title: messages.itemEditor.unsavedTitle,
        body: messages.itemEditor.unsavedBody,
        confirmLabel: messages.common.discard,
        dismissLabel: messages.itemEditor.keepEditing,
        isDestructive: true,
      }));
    if (canClose) {
      navigation.dispatch(data.action);
    }
  });

  return function closeScreen() {
    isClosing.current = true;
    navigation.goBack();
  };
}
