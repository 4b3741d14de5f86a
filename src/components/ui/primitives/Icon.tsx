import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { useAppTheme } from '../../../theme/appTheme';
import type { ColorName } from '../../../theme/palettes';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control that contains it carries the label. */
export function Icon({ name, color = 'text', size = 22 }: IconProps) {
  const { palette } = useAppTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={palette[color]}
    />
  );
}
