import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast, { type ToastPosition } from 'react-native-toast-message';
import type { BudgetWarning } from '../../modules/budget/budgetWarnings';
import type { Item } from '../../modules/trips/types';

export interface Notice {
  text: string;
  tone: 'neutral' | 'success' | 'warning' | 'danger';
  /** The notice stays when this resolves null or false, so that Undo can be repeated. */
  onUndo?(): unknown;
  isFailure?: boolean;
  /** The budget level that `text` reports. */
  warning?: BudgetWarning;
  /** The items that `onUndo` restores. */
  deletedItems?: Item[];
}

export interface NoticeToast {
  notices: Notice[];
  position?: ToastPosition;
}

const NOTICE_TIMEOUT_MS = 4000;
const UNDO_TIMEOUT_MS = 7000;

interface NoticeOptions {
  position?: ToastPosition;
  /** Spoken after the notices, in the same utterance so that it does not interrupt them. */
  announcement?: string;
  /** Earlier notices that stay visible and are not spoken again. */
  retainedNotices?: Notice[];
}

export function hideNotices(): void {
  Toast.hide();
}

/** Replaces the toast. It holds all the notices of an action, so that Undo never replaces a budget warning. */
export function showNotices(
  newNotices: Notice[],
  {
    position = Keyboard.isVisible() ? 'top' : 'bottom',
    announcement = '',
    retainedNotices = [],
  }: NoticeOptions = {},
): void {
  const notices = [...newNotices, ...retainedNotices];
  if (notices.length === 0) {
    hideNotices();
  } else {
    Toast.show({
      position,
      props: { notices, position } satisfies NoticeToast,
      visibilityTime: notices.some(notice => notice.onUndo)
        ? UNDO_TIMEOUT_MS
        : NOTICE_TIMEOUT_MS,
    });
  }
  const utterance = [...newNotices.map(notice => notice.text), announcement]
    .join(' ')
    .trim();
  if (utterance) {
    AccessibilityInfo.announceForAccessibility(utterance);
  }
}

/** Displays those notices of `toast` that satisfy `shouldRetain`. */
export function retainNotices(
  { notices, position }: NoticeToast,
  shouldRetain: (notice: Notice) => boolean = () => true,
): void {
  showNotices([], { position, retainedNotices: notices.filter(shouldRetain) });
}
