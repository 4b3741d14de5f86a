import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/**
 * `KeyboardAvoidingView` ignores a keyboard that was open before it mounted. This
 * hook closes that keyboard, and returns true once a field may open it again.
 */
export function useKeyboardReset(): boolean {
  const [isReset, setIsReset] = useState(() => !Keyboard.isVisible());
  useEffect(() => {
    if (isReset) {
      return undefined;
    }
    const subscription = Keyboard.addListener('keyboardDidHide', () =>
      setIsReset(true),
    );
    setIsReset(!Keyboard.isVisible());
    Keyboard.dismiss();
    return () => subscription.remove();
  }, [isReset]);
  return isReset;
}
