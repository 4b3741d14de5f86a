import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { createStyleHook } from '../../theme/appTheme';
import { ANIMATION_DURATION_MS, radius, size, space } from '../../theme/tokens';
import { Row } from '../ui/layout/Row';
import { useBottomMargin } from '../ui/layout/Screen';

interface ScannerPanelProps extends PropsWithChildren {
  /** Spoken by screen readers whenever it changes. */
  announcement?: string;
  /** Buttons that stay pinned while `children` scroll. */
  actions?: ReactNode;
  /** A button over the picture, just above the panel. */
  floatingAction?: ReactNode;
  /** Reports when a finger or the mouse presses and leaves the panel. */
  onTouchChange?(isTouched: boolean): void;
  /** Ignores taps for a moment, since they were aimed at the previous panel. */
  isUnrequested?: boolean;
}

export function ScannerPanel({
  announcement,
  actions,
  floatingAction,
  onTouchChange,
  isUnrequested = false,
  children,
}: ScannerPanelProps) {
  const styles = useStyles();
  const paddingBottom = useBottomMargin();
  useEffect(() => {
    if (announcement) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [announcement]);

  const [isEntering, setIsEntering] = useState(isUnrequested);
  useEffect(() => {
    const timer = setTimeout(() => setIsEntering(false), ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  const handlePress = () => onTouchChange?.(true);
  const handleRelease = () => onTouchChange?.(false);

  return (
    <View style={styles.container}>
      {floatingAction}
      <View
        onTouchStart={handlePress}
        onTouchEnd={handleRelease}
        onTouchCancel={handleRelease}
        onPointerDown={handlePress}
        onPointerUp={handleRelease}
        onPointerLeave={handleRelease}
        style={[styles.panel, { paddingBottom }, isEntering && styles.entering]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {actions && <Row style={styles.actions}>{actions}</Row>}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ palette, pageMargin }) => ({
  container: {
    flexShrink: 1,
    width: '100%',
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.maxContentWidth,
    paddingTop: space.md,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.card,
  },
  entering: { pointerEvents: 'box-only' },
  content: {
    paddingHorizontal: pageMargin,
    paddingTop: space.xs,
    paddingBottom: space.md,
    gap: 10,
  },
  actions: { paddingHorizontal: pageMargin },
}));
