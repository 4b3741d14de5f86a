import { createStore } from 'zustand/vanilla';

interface DialogRequest {
  title: string;
  body?: string;
  /** Omitted for progress that cannot be cancelled. */
  dismissLabel?: string;
  /** Omitted for a dialog that only informs. */
  confirmLabel?: string;
  isDestructive?: boolean;
  /** From 0 to 1; displays a progress bar. */
  progress?: number;
  /** Called at dismissal, before the exit animation. */
  onDismiss?(): void;
}

interface DialogState {
  request: DialogRequest | null;
  isOpen: boolean;
  /**
   * Resolves whether the user confirmed, once the dialog is hidden: iOS cannot
   * present another modal before that. Resolves false while a dialog exists.
   */
  showDialog(request: DialogRequest): Promise<boolean>;
  setProgress(progress: number): void;
  confirmDialog(): void;
  dismissDialog(): void;
  handleHidden(): void;
}

export type DialogStore = ReturnType<typeof createDialogStore>;

export function createDialogStore() {
  let resolveAnswer: ((isConfirmed: boolean) => void) | undefined;
  let isConfirmed = false;

  return createStore<DialogState>((set, get) => ({
    request: null,
    isOpen: false,
    async showDialog(request) {
      if (get().request) {
        return false;
      }
      isConfirmed = false;
      set({ request, isOpen: true });
      return new Promise(resolve => {
        resolveAnswer = resolve;
      });
    },
    setProgress: progress =>
      set(({ request }) => ({ request: request && { ...request, progress } })),
    confirmDialog() {
      isConfirmed ||= get().isOpen;
      set({ isOpen: false });
    },
    dismissDialog() {
      get().request?.onDismiss?.();
      set({ isOpen: false });
    },
    handleHidden() {
      set({ request: null });
      resolveAnswer?.(isConfirmed);
    },
  }));
}
