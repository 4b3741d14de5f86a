import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useStackNavigation } from '../shared/routes';
import { useConfirmDiscard } from '../shared/useConfirmDiscard';

/** Asks before the screen closes with changes. Returns a function that closes it without asking. */
export function useUnsavedChangesGuard({
  hasChanges,
}: {
  hasChanges: boolean;
}) {
  const navigation = useStackNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isClosing = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isClosing.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function closeScreen() {
    isClosing.current = true;
    navigation.goBack();
  };
}
