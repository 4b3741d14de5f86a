import { View } from 'react-native';
import { createStyleHook } from '../../../theme/appTheme';
import { radius, size, space, type TextVariant } from '../../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  /** A second, smaller line. */
  detail?: string;
  icon?: IconName;
  /** Makes the chip a radio button; without it the chip is a plain button. */
  isSelected?: boolean;
  textVariant?: TextVariant;
}

export function Chip({
  label,
  detail,
  icon,
  isSelected,
  textVariant = 'label',
  style,
  ...props
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onBrand' : 'secondaryText';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={detail ? `${label}, ${detail}` : label}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      {icon && <Icon name={icon} color={color} size={18} />}
      <View style={styles.text}>
        <AppText variant={textVariant} color={color} numberOfLines={2}>
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText variant="small" color={color}>
            {detail}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  chip: {
    minHeight: size.touchTarget,
    minWidth: size.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.field,
  },
  selected: {
    backgroundColor: palette.brandFill,
    borderColor: palette.brandFill,
  },
  text: { flexShrink: 1, alignItems: 'center' },
}));
