import { StyleSheet, View } from 'react-native';
import { size, space } from '../../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface MenuRowProps {
  icon: IconName;
  label: string;
  detail?: string;
  isDestructive?: boolean;
  onPress(): void;
}

export function MenuRow({
  icon,
  label,
  detail,
  isDestructive,
  onPress,
}: MenuRowProps) {
  const color = isDestructive ? 'dangerText' : 'text';
  return (
    <Touchable
      aria-label={detail ? `${label}, ${detail}` : label}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={icon} color={color} />
      <View style={styles.text}>
        <AppText color={color}>{label}</AppText>
        {detail !== undefined && (
          <AppText variant="detail" color="mutedText">
            {detail}
          </AppText>
        )}
      </View>
      <Icon name="chevron-right" color="mutedText" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  text: { flex: 1 },
});
