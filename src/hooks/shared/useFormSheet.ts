import { useRef } from 'react';
import { useFinalAction } from './useExclusiveAction';
import { useSheet, type SheetController } from './useSheet';

/**
 * Controls a sheet that closes after a successful write, and cannot be dismissed
 * while one is pending. `onClosed` receives null after that write.
 */
export function useFormSheet<Values>(
  getValues: () => Values,
  onClosed: (unsavedValues: Values | null) => void,
) {
  const status = useRef<'editing' | 'saving' | 'saved'>('editing');
  const sheet = useSheet(() =>
    onClosed(status.current === 'saved' ? null : getValues()),
  );
  const closeAfterWrite = useFinalAction(
    async (write: () => Promise<boolean>) => {
      status.current = 'saving';
      const isSaved = await write();
      status.current = isSaved ? 'saved' : 'editing';
      if (isSaved) {
        sheet.closeSheet();
      }
      return isSaved;
    },
  );
  const controller: SheetController = {
    ...sheet,
    canDismiss: () => status.current === 'editing',
  };
  return { controller, closeAfterWrite };
}
