import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../../theme/tokens';

/** Spreads its children along a line, and wraps those that do not fit. */
export function Row({ style, ...props }: ViewProps) {
  return <View style={[styles.row, style]} {...props} />;
}

/** A child's share of its `Row`'s free width. */
export const rowItem = StyleSheet.create({
  grow: { flexGrow: 10 },
  /** For a secondary button, which should widen only when it is alone on its line. */
  growLeast: { flexGrow: 1 },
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
