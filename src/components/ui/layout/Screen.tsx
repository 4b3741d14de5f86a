import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardScroll } from '../../../hooks/shared/useKeyboardScroll';
import {
  createStyleHook,
  FontScaleLimitProvider,
} from '../../../theme/appTheme';
import { size, space } from '../../../theme/tokens';
import { PageBackground } from './PageBackground';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Pinned above the home indicator, or above the keyboard when it is open. */
  footer?: ReactNode;
  /** Blocks input during a write that closes the screen. */
  isBusy?: boolean;
}

/** The distance of bottom controls from the edge of the display. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom + space.xs, space.lg);
}

export function Screen({ header, footer, isBusy, children }: ScreenProps) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const paddingBottom = useBottomMargin();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <PageBackground />
      <View
        aria-busy={isBusy}
        style={[
          styles.column,
          isBusy && styles.busy,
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
  busy: { pointerEvents: 'none', opacity: 0.6 },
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
