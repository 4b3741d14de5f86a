import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../../theme/palettes';
import { space } from '../../../theme/tokens';
import { AmountText, Caption } from './AppText';

interface FigureProps {
  label: string;
  value: string;
  color?: ColorName;
  /** The first of two figures in a `Row`; the second then starts at the centre if it can. */
  isLeading?: boolean;
  /** Smaller type, for three figures in a `Row`. */
  isCompact?: boolean;
}

/** A captioned value. */
export function Figure({
  label,
  value,
  color,
  isLeading,
  isCompact,
}: FigureProps) {
  return (
    <View
      accessible
      style={[styles.figure, isLeading ? styles.leading : styles.trailing]}
    >
      <Caption>{label}</Caption>
      <AmountText variant={isCompact ? 'strong' : 'heading'} color={color}>
        {value}
      </AmountText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { maxWidth: '100%', gap: 2 },
  leading: { minWidth: '48%', paddingRight: space.sm },
  trailing: { flexGrow: 1 },
});
