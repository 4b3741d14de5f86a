import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { AppText } from '../../components/ui/primitives/AppText';
import { Icon, type IconName } from '../../components/ui/primitives/Icon';
import { Touchable } from '../../components/ui/primitives/Touchable';
import { createStyleHook, useAppTheme } from '../../theme/appTheme';
import { radius, space } from '../../theme/tokens';

/** Below this content width, at the default text size, the main label needs the icon's room. */
const MIN_WIDTH_FOR_ICON = 330;

function SideButton({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress(): void;
}) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.sideButton}>
      <Icon name={icon} />
      <AppText variant="small" isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

interface AddItemBarProps {
  onScanPrice(): void;
  onScanCode(): void;
  onAddManually(): void;
}

export function AddItemBar({
  onScanPrice,
  onScanCode,
  onAddManually,
}: AddItemBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { contentWidth, fontScale } = useAppTheme();
  return (
    <View style={styles.bar}>
      <SideButton
        icon="barcode-scan"
        label={t('trip.scanCode')}
        onPress={onScanCode}
      />
      <ActionButton
        icon={
          contentWidth / fontScale >= MIN_WIDTH_FOR_ICON
            ? 'line-scan'
            : undefined
        }
        label={t('trip.scanPrice')}
        onPress={onScanPrice}
        style={styles.mainButton}
      />
      <SideButton
        icon="pencil-plus-outline"
        label={t('trip.addManually')}
        onPress={onAddManually}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ palette, contentWidth }) => ({
  bar: { minHeight: 60, flexDirection: 'row', gap: space.sm },
  mainButton: { flex: 1, paddingHorizontal: space.xs },
  sideButton: {
    width: Math.max(contentWidth * 0.27, 88),
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.field,
  },
}));
