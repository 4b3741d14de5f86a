import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../../theme/appTheme';
import type { ColorName } from '../../../theme/palettes';
import { radius, space } from '../../../theme/tokens';
import { AppText } from './AppText';

const TONES = {
  neutral: { text: 'secondaryText', fill: 'border' },
  brand: { text: 'brandText', fill: 'brandTint' },
  success: { text: 'withinText', fill: 'withinTint' },
  warning: { text: 'warningText', fill: 'warningTint' },
  danger: { text: 'dangerText', fill: 'dangerTint' },
  solidDanger: { text: 'onBrand', fill: 'destructiveFill' },
} as const satisfies Record<string, { text: ColorName; fill: ColorName }>;

export interface BadgeProps {
  label: string;
  tone: keyof typeof TONES;
}

export function Badge({ label, tone }: BadgeProps) {
  const { palette } = useAppTheme();
  const { text, fill } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: palette[fill] }]}>
      <AppText variant="small" color={text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.control,
  },
});
