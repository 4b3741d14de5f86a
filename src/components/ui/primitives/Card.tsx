import { View, type ViewProps } from 'react-native';
import { createStyleHook } from '../../../theme/appTheme';
import { radius, space } from '../../../theme/tokens';

export type CardTone = 'plain' | 'brand' | 'success' | 'warning' | 'danger';

export function Card({
  tone = 'plain',
  style,
  ...props
}: ViewProps & { tone?: CardTone }) {
  const styles = useStyles();
  return <View style={[styles.card, styles[tone], style]} {...props} />;
}

const useStyles = createStyleHook(({ palette }) => ({
  card: {
    padding: space.lg,
    gap: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  plain: { backgroundColor: palette.card, borderColor: palette.border },
  brand: { backgroundColor: palette.brandTint, borderColor: palette.brandText },
  success: { backgroundColor: palette.card, borderColor: palette.withinFill },
  warning: { backgroundColor: palette.card, borderColor: palette.warningFill },
  danger: {
    backgroundColor: palette.dangerTint,
    borderColor: palette.dangerFill,
  },
}));
