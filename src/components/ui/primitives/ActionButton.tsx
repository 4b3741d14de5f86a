import { createStyleHook } from '../../../theme/appTheme';
import type { ColorName } from '../../../theme/palettes';
import { radius, size, space } from '../../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { surface: 'filled', color: 'onBrand' },
  destructive: { surface: 'destructive', color: 'onBrand' },
  secondary: { surface: 'outlined', color: 'text' },
  accent: { surface: 'outlined', color: 'brandText' },
  danger: { surface: 'outlined', color: 'dangerText' },
  link: { surface: 'plain', color: 'brandText' },
} as const satisfies Record<string, { surface: string; color: ColorName }>;

/** Buttons are pinned outside scroll views, so their labels grow less than content. */
const MAX_LABEL_SCALE = 1.5;

interface ActionButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  /** A small pill for headers and inline actions. */
  isCompact?: boolean;
}

export function ActionButton({
  label,
  icon,
  variant = 'primary',
  isCompact,
  style,
  ...props
}: ActionButtonProps) {
  const styles = useStyles();
  const { surface, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[surface],
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} color={color} size={isCompact ? 18 : 20} />}
      <AppText
        variant={isCompact ? 'label' : 'strong'}
        color={color}
        maxScale={MAX_LABEL_SCALE}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  button: {
    minHeight: size.control,
    minWidth: size.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  compact: { minHeight: size.touchTarget, borderRadius: radius.full, gap: 6 },
  label: { flexShrink: 1 },
  filled: {
    backgroundColor: palette.brandFill,
    boxShadow: `0 4px 14px ${palette.brandShadow}`,
  },
  destructive: { backgroundColor: palette.destructiveFill },
  outlined: {
    backgroundColor: palette.field,
    borderWidth: 1,
    borderColor: palette.border,
  },
  plain: { paddingHorizontal: space.xs },
}));
