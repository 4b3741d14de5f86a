import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStackNavigation } from '../shared/routes';

/** A session that never started reports no stop. */
const STOP_TIMEOUT_MS = 500;

/**
 * Delays the screen's removal until its camera has stopped, because iOS
 * freezes for seconds when a running session is destroyed.
 */
export function useCameraExit({ isRunning }: { isRunning: boolean }) {
  const navigation = useStackNavigation();
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  const [hasStopped, setHasStopped] = useState(false);
  const isExiting = exitAction !== null;

  usePreventRemove(isRunning, ({ data }) =>
    setExitAction(current => current ?? data.action),
  );
  // The next screen's `KeyboardAvoidingView` misses a keyboard that is already open.
  useEffect(
    () => navigation.addListener('beforeRemove', () => Keyboard.dismiss()),
    [navigation],
  );
  useEffect(() => {
    if (!exitAction) {
      return;
    }
    if (hasStopped) {
      navigation.dispatch(exitAction);
      return;
    }
    const timer = setTimeout(() => setHasStopped(true), STOP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [exitAction, hasStopped, navigation]);

  return { isExiting, onStopped: () => setHasStopped(isExiting) };
}
