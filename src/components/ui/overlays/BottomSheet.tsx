import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  PanResponder,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SheetController } from '../../../hooks/shared/useSheet';
import {
  createStyleHook,
  FontScaleLimitProvider,
} from '../../../theme/appTheme';
import { radius, size, space } from '../../../theme/tokens';
import { useBottomMargin } from '../layout/Screen';
import { AppText } from '../primitives/AppText';
import { IconButton } from '../primitives/IconButton';
import { Overlay } from './Overlay';

const DISMISS_DISTANCE = 64;

interface BottomSheetProps extends PropsWithChildren {
  controller: SheetController;
  title: string;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  onShown?(): void;
}

function createDragHandler({ canDismiss, closeSheet }: SheetController) {
  const translateY = new Animated.Value(0);
  const { panHandlers } = PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderMove: (_event, { dy }) =>
      translateY.setValue(Math.max(0, dy)),
    onPanResponderEnd: (_event, { dy }) =>
      dy > DISMISS_DISTANCE && canDismiss()
        ? closeSheet()
        : translateY.setValue(0),
  });
  return { translateY, panHandlers };
}

export function BottomSheet({
  controller,
  title,
  footer,
  onShown,
  children,
}: BottomSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const marginTop = useSafeAreaInsets().top + space.lg;
  const paddingBottom = useBottomMargin();
  const dismissSheet = () => controller.canDismiss() && controller.closeSheet();
  const [{ translateY, panHandlers }] = useState(() =>
    createDragHandler(controller),
  );

  return (
    <Overlay
      label={title}
      transition="slide"
      isOpen={controller.isOpen}
      onDismiss={dismissSheet}
      onShown={onShown}
      onHidden={controller.handleHidden}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Animated.View
          style={[
            styles.sheet,
            { marginTop, paddingBottom, transform: [{ translateY }] },
          ]}
        >
          <View {...panHandlers}>
            <View style={styles.handle} />
            <View style={styles.titleRow}>
              <FontScaleLimitProvider>
                <AppText
                  role="heading"
                  variant="heading"
                  selectable={false}
                  style={styles.title}
                >
                  {title}
                </AppText>
              </FontScaleLimitProvider>
              <IconButton
                icon="close"
                variant="plain"
                label={t('common.close')}
                onPress={dismissSheet}
              />
            </View>
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createStyleHook(({ palette, pageMargin }) => ({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.card,
  },
  handle: {
    width: 40,
    height: 4,
    marginTop: 10,
    alignSelf: 'center',
    borderRadius: radius.full,
    backgroundColor: palette.border,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: pageMargin,
    paddingRight: space.sm,
  },
  title: { flex: 1, paddingVertical: space.sm },
  content: {
    paddingHorizontal: pageMargin,
    paddingVertical: space.sm,
    gap: space.md,
  },
  footer: {
    paddingHorizontal: pageMargin,
    paddingTop: space.sm,
    gap: space.sm,
  },
}));
