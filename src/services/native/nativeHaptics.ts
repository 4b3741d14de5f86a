import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../device';

const FEEDBACK_TYPE_BY_EFFECT = {
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const;

export function createNativeHaptics(): Haptics {
  return { triggerEffect: effect => trigger(FEEDBACK_TYPE_BY_EFFECT[effect]) };
}
