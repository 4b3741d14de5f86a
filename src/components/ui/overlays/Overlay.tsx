import { useId, useState, type PropsWithChildren } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { createStyleHook } from '../../../theme/appTheme';
import { ANIMATION_DURATION_MS } from '../../../theme/tokens';
import { acceptTap } from '../primitives/doubleTap';
import { OverlayToastHost } from './ToastLayer';

/** `onModalHide` precedes the native dismissal, during which iOS cannot present another view controller. */
const HIDDEN_EVENT = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

const TRANSITIONS = {
  slide: {
    animationIn: 'slideInUp',
    animationOut: 'slideOutDown',
    animationInTiming: ANIMATION_DURATION_MS,
    animationOutTiming: 200,
  },
  fade: {
    animationIn: 'fadeIn',
    animationOut: 'fadeOut',
    animationInTiming: 120,
    animationOutTiming: 100,
  },
} as const;

interface OverlayProps extends PropsWithChildren {
  label: string;
  transition: keyof typeof TRANSITIONS;
  isOpen: boolean;
  /** Called for Android's back button and a tap outside the content. */
  onDismiss(): void;
  onShown?(): void;
  onHidden(): void;
}

/** A modal that opens on mount and always calls `onHidden` after `isOpen` becomes false. */
export function Overlay({
  label,
  transition,
  isOpen,
  onDismiss,
  onShown,
  onHidden,
  children,
}: OverlayProps) {
  const styles = useStyles();
  const backdropId = useId();
  const [hasShown, setHasShown] = useState(false);
  const animation = TRANSITIONS[useReducedMotion() ? 'fade' : transition];
  return (
    <Modal
      {...animation}
      useNativeDriver
      aria-label={label}
      isVisible={isOpen || !hasShown}
      backdropOpacity={1}
      backdropTransitionInTiming={animation.animationInTiming}
      backdropTransitionOutTiming={animation.animationOutTiming}
      customBackdrop={<View style={styles.backdrop} />}
      onBackButtonPress={onDismiss}
      onModalShow={() => {
        setHasShown(true);
        onShown?.();
      }}
      {...{ [HIDDEN_EVENT]: onHidden }}
      style={styles.modal}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={event =>
          acceptTap(event.nativeEvent, backdropId) && onDismiss()
        }
        style={StyleSheet.absoluteFill}
      />
      {children}
      {isOpen && <OverlayToastHost />}
    </Modal>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: palette.backdrop },
}));
