import { useState } from 'react';

export type SheetController = ReturnType<typeof useSheet>;

/** Controls a sheet that opens on mount. `onClosed` should unmount it. */
export function useSheet(onClosed: () => void) {
  const [closeRequest, setCloseRequest] = useState<{
    afterClose?(): void;
  } | null>(null);
  return {
    isOpen: closeRequest === null,
    canDismiss: (): boolean => true,
    /** `afterClose` runs once the sheet is hidden, when iOS can present another modal. */
    closeSheet: (afterClose?: () => void) =>
      setCloseRequest(current =>
        current?.afterClose ? current : { afterClose },
      ),
    handleHidden() {
      onClosed();
      closeRequest?.afterClose?.();
    },
  };
}
