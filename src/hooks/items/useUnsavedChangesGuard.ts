import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useStackNavigation } from '../shared/routes';
import { useConfirmDiscard } from '../shared/useConfirmDiscard';
import { useExclusiveAction } from '../shared/useExclusiveAction';

/**
 * Asks before the screen closes with changes. A pending write can no longer be
 * discarded, so the screen stays until it has settled.
 */
export function useUnsavedChangesGuard({
  hasChanges,
}: {
  hasChanges: boolean;
}) {
  const navigation = useStackNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isClosing = useRef(false);
  const [isWriting, setIsWriting] = useState(false);

  usePreventRemove(hasChanges || isWriting, async ({ data }) => {
    if (isClosing.current || (!isWriting && (await confirmDiscard()))) {
      navigation.dispatch(data.action);
    }
  });

  return {
    /** Stays true during the exit animation, in which the screen still receives taps. */
    isWriting,
    runWrite: useExclusiveAction(async (write: () => Promise<void>) => {
      if (!isClosing.current) {
        setIsWriting(true);
        await write().finally(() => setIsWriting(isClosing.current));
      }
    }),
    /** Runs `navigate` without asking. */
    closeScreen(navigate: () => void = navigation.goBack) {
      isClosing.current = true;
      navigate();
    },
  };
}
