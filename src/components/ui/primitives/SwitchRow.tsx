import { View } from 'react-native';
import { createStyleHook } from '../../../theme/appTheme';
import { radius, size, space } from '../../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({ label, detail, value, onChange }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={detail}
      onPress={() => onChange(!value)}
    >
      <View style={styles.row}>
        <AppText style={styles.label}>{label}</AppText>
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={styles.thumb} />
        </View>
      </View>
      {detail !== undefined && (
        <AppText variant="detail" color="mutedText">
          {detail}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  row: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  label: { flex: 1 },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.full,
    backgroundColor: palette.neutralOutline,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: palette.brandFill },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.full,
    backgroundColor: palette.onBrand,
  },
}));
