import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../../theme/palettes';
import { AmountText, Caption } from './AppText';

interface FigureProps {
  label: string;
  value: string;
  color?: ColorName;
}

/** A captioned value that shares a `Row` with others. */
export function Figure({ label, value, color }: FigureProps) {
  return (
    <View accessible style={styles.figure}>
      <Caption>{label}</Caption>
      <AmountText variant="heading" color={color}>
        {value}
      </AmountText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: '48%', maxWidth: '100%', gap: 2 },
});
