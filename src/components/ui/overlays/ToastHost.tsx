import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { useToastRef } from '../../../hooks/shared/contexts';
import {
  retainNotices,
  type Notice,
  type NoticeToast,
} from '../../../hooks/shared/notices';
import { useExclusiveAction } from '../../../hooks/shared/useExclusiveAction';
import {
  createStyleHook,
  FontScaleLimitProvider,
  useAppTheme,
} from '../../../theme/appTheme';
import { radius, size, space } from '../../../theme/tokens';
import { useBottomMargin } from '../layout/Screen';
import { ActionButton } from '../primitives/ActionButton';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';

const TONE_ICONS = {
  neutral: { name: 'information-outline', color: 'secondaryText' },
  success: { name: 'check-circle', color: 'withinText' },
  warning: { name: 'alert', color: 'warningText' },
  danger: { name: 'alert-octagon', color: 'dangerText' },
} as const;

/** Clears the tab bar, a screen's footer and the scanners' top bar. */
const BAR_CLEARANCE = size.tabBar + space.md;

/** A notice that slides in would cross those bars and take their touches. */
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

function NoticeRow({ notice }: { notice: Notice }) {
  const { text, tone, onUndo } = notice;
  const { t } = useTranslation();
  const styles = useStyles();
  const toastRef = useToastRef();
  const { width } = useAppTheme();
  const runUndo = useExclusiveAction(async () => {
    const result = await onUndo?.();
    if (result !== null && result !== false) {
      retainNotices(toastRef.current, other => other !== notice);
    }
  });
  return (
    <View role="alert" style={[styles.notice, !onUndo && styles.passThrough]}>
      {!(onUndo && width < size.narrowDisplay) && (
        <Icon {...TONE_ICONS[tone]} size={20} />
      )}
      <AppText
        variant="detail"
        testID="user-text"
        numberOfLines={onUndo ? 3 : undefined}
        style={styles.text}
      >
        {text}
      </AppText>
      {onUndo && (
        <ActionButton
          label={t('common.undo')}
          variant="link"
          // Otherwise the toast's swipe handler takes a touch that moves by 2 points.
          cancelable={false}
          onPress={runUndo}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  notices: ({ isVisible, props }: ToastConfigParams<Partial<NoticeToast>>) => (
    <FontScaleLimitProvider isDark>
      {isVisible &&
        props.notices?.map(notice => (
          <NoticeRow key={notice.text} notice={notice} />
        ))}
    </FontScaleLimitProvider>
  ),
};

export function ToastHost() {
  const toastRef = useToastRef();
  const styles = useStyles();
  // The scanners' total then takes two lines.
  const { isStacked } = useAppTheme();
  const { top } = useSafeAreaInsets();
  const bottomMargin = useBottomMargin();
  return (
    <View style={styles.host}>
      <Toast
        type="notices"
        config={TOAST_CONFIG}
        animationConfig={NO_ANIMATION}
        topOffset={top + BAR_CLEARANCE + (isStacked ? space.xxl : 0)}
        bottomOffset={bottomMargin + BAR_CLEARANCE - space.sm}
        keyboardOffset={bottomMargin + BAR_CLEARANCE}
        onShow={({ props }) => {
          toastRef.current = props;
        }}
        onHide={() => {
          toastRef.current = { notices: [] };
        }}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ palette, contentWidth }) => ({
  host: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  notice: {
    width: contentWidth,
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginBottom: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.neutralOutline,
    backgroundColor: palette.field,
    boxShadow: `0 8px 24px ${palette.shadow}`,
  },
  passThrough: { pointerEvents: 'none' },
  text: { flex: 1, marginVertical: space.sm },
}));
