import { useId } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { acceptTap } from './doubleTap';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

function usePressedStyle() {
  return useReducedMotion() ? styles.dimmed : [styles.dimmed, styles.scaled];
}

/** A button by default. `onPress` receives no event, so any action can be passed directly. */
export function Touchable({ style, onPress, ...props }: TouchableProps) {
  const pressedStyle = usePressedStyle();
  // A control whose label changes has another action.
  const controlKey = useId() + props['aria-label'];
  return (
    <Pressable
      role="button"
      onPress={event => acceptTap(event.nativeEvent, controlKey) && onPress()}
      style={({ pressed }) => [
        style,
        pressed && pressedStyle,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.8 },
  scaled: { transform: [{ scale: 0.975 }] },
  disabled: { opacity: 0.45 },
});
