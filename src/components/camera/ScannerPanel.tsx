import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { createStyleHook } from '../../theme/appTheme';
import { radius, size, space } from '../../theme/tokens';
import { Row } from '../ui/layout/Row';
import { useBottomMargin } from '../ui/layout/Screen';

interface ScannerPanelProps extends PropsWithChildren {
  /** Spoken by screen readers whenever it changes. */
  announcement?: string;
  /** Buttons that stay pinned while `children` scroll. */
  actions?: ReactNode;
}

export function ScannerPanel({
  announcement,
  actions,
  children,
}: ScannerPanelProps) {
  const styles = useStyles();
  const paddingBottom = useBottomMargin();
  useEffect(() => {
    if (announcement) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [announcement]);

  return (
    <View style={[styles.panel, { paddingBottom }]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {actions && <Row style={styles.actions}>{actions}</Row>}
    </View>
  );
}

const useStyles = createStyleHook(({ palette, pageMargin }) => ({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.maxContentWidth,
    paddingTop: space.md,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.card,
  },
  content: {
    paddingHorizontal: pageMargin,
    paddingTop: space.xs,
    paddingBottom: space.md,
    gap: 10,
  },
  actions: { paddingHorizontal: pageMargin },
}));
