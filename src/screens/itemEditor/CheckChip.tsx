import type { ComponentProps } from 'react';
import { Chip } from '../../components/ui/primitives/Chip';

interface CheckChipProps extends Pick<
  ComponentProps<typeof Chip>,
  'label' | 'icon' | 'testID'
> {
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function CheckChip({
  isChecked,
  icon,
  onChange,
  ...props
}: CheckChipProps) {
  return (
    <Chip
      {...props}
      role="checkbox"
      icon={isChecked ? 'check' : icon}
      isSelected={isChecked}
      onPress={() => onChange(!isChecked)}
    />
  );
}
