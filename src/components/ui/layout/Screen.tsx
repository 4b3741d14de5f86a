import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type PropsWithChildren, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardScroll } from '../../../hooks/shared/useKeyboardScroll';
import {
  createStyleHook,
  FontScaleLimitProvider,
} from '../../../theme/appTheme';
import { radius, size, space } from '../../../theme/tokens';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Pinned above the home indicator, or above the keyboard when it is open. */
  footer?: ReactNode;
}

/** The distance of bottom controls from the edge of the display. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom + space.xs, space.lg);
}

export function Screen({ header, footer, children }: ScreenProps) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const paddingBottom = useBottomMargin();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={styles.background}>
        <View style={[styles.circle, styles.greenCircle]} />
        <View style={[styles.circle, styles.violetCircle]} />
      </View>
      <View
        style={[
          styles.column,
          { paddingTop: top, paddingLeft: left, paddingRight: right },
        ]}
      >
        {header && <View style={styles.header}>{header}</View>}
        <View style={styles.body}>{children}</View>
        {footer && (
          <View style={[styles.footer, { paddingBottom }]}>
            <FontScaleLimitProvider>{footer}</FontScaleLimitProvider>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Props for a screen's scroll view or list: page margins, and room for the floating tab bar. */
function useScrollProps() {
  const styles = useStyles();
  const bottomMargin = useBottomMargin();
  const tabBarClearance =
    use(BottomTabBarHeightContext) === undefined ? 0 : size.tabBar + space.lg;
  return {
    contentContainerStyle: [
      styles.scrollContent,
      { paddingBottom: bottomMargin + tabBarClearance },
    ],
    keyboardShouldPersistTaps: 'handled' as const,
    showsVerticalScrollIndicator: false,
  };
}

/** Also limits a list to one screen of rows at first, and two screens on either side afterwards. */
export function useListProps() {
  return {
    ...useScrollProps(),
    initialNumToRender: 8,
    maxToRenderPerBatch: 6,
    windowSize: 5,
  };
}

export function ScreenScrollView({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { scrollView, content, handleLayout } = useKeyboardScroll();
  return (
    <ScrollView {...useScrollProps()} ref={scrollView} onLayout={handleLayout}>
      <View ref={content} style={styles.sections}>
        {children}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ palette, pageMargin }) => ({
  page: { flex: 1, backgroundColor: palette.page },
  background: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  circle: { position: 'absolute', borderRadius: radius.full },
  greenCircle: {
    width: 272,
    height: 272,
    top: -136,
    right: -72,
    backgroundColor: palette.greenGlow,
  },
  violetCircle: {
    width: 232,
    height: 232,
    bottom: 112,
    left: -112,
    backgroundColor: palette.violetGlow,
  },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.maxContentWidth,
    alignSelf: 'center',
  },
  header: {
    paddingHorizontal: pageMargin,
    paddingTop: space.lg,
    paddingBottom: space.md,
    gap: space.md,
  },
  body: { flex: 1 },
  footer: { paddingHorizontal: pageMargin, paddingTop: space.md },
  scrollContent: { flexGrow: 1, paddingHorizontal: pageMargin },
  sections: { flexGrow: 1, gap: space.md },
}));
