import { createStyleHook } from '../../../theme/appTheme';
import { radius, size } from '../../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'style'> {
  icon: IconName;
  iconSize?: number;
  label: string;
  variant?: 'outlined' | 'filled' | 'plain';
}

export function IconButton({
  icon,
  iconSize,
  label,
  variant = 'outlined',
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant]]}
      {...props}
    >
      <Icon
        name={icon}
        size={iconSize}
        color={variant === 'filled' ? 'onBrand' : 'text'}
      />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  outlined: {
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.border,
  },
  filled: { backgroundColor: palette.brandFill },
  plain: {},
}));
