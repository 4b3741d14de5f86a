import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../../theme/tokens';

/** Spreads its children along a line, and wraps those that do not fit. */
export function Row({ style, ...props }: ViewProps) {
  return <View style={[styles.row, style]} {...props} />;
}

/** `grow` gives a child a share of its `Row`'s free width. */
export const rowItem = StyleSheet.create({
  grow: { flexGrow: 1 },
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
