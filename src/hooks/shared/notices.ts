import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast, { type ToastPosition } from 'react-native-toast-message';

export interface Notice {
  text: string;
  tone: 'neutral' | 'success' | 'warning' | 'danger';
  onUndo?(): void;
}

const NOTICE_TIMEOUT_MS = 4000;
const UNDO_TIMEOUT_MS = 7000;

interface NoticeOptions {
  position?: ToastPosition;
  /** Spoken after the notices, in the same utterance so that it does not interrupt them. */
  announcement?: string;
}

/** One toast holds all the notices of an action, so that Undo never replaces a budget warning. */
export function showNotices(
  notices: Notice[],
  {
    position = Keyboard.isVisible() ? 'top' : 'bottom',
    announcement = '',
  }: NoticeOptions = {},
): void {
  if (notices.length > 0) {
    Toast.show({
      position,
      props: { notices },
      visibilityTime: notices.some(notice => notice.onUndo)
        ? UNDO_TIMEOUT_MS
        : NOTICE_TIMEOUT_MS,
    });
  }
  AccessibilityInfo.announceForAccessibility(
    [...notices.map(notice => notice.text), announcement].join(' '),
  );
}

export function hideNotices(): void {
  Toast.hide();
}
