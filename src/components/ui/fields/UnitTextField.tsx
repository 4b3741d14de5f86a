import type { ComponentProps } from 'react';
import type { FormInput } from '../../../hooks/shared/formInputs';
import { AppText } from '../primitives/AppText';
import { TextField } from './TextField';

export interface UnitTextFieldProps extends Pick<
  ComponentProps<typeof TextField>,
  'label' | 'placeholder' | 'autoFocus' | 'frameStyle'
> {
  input: FormInput;
  /** A currency symbol, "%" or a unit of measure. */
  unit?: string;
  unitPosition?: 'before' | 'after';
}

/** A short number field whose text sits against its unit. */
export function UnitTextField({
  input: { inputProps, error },
  unit,
  unitPosition = 'after',
  ...props
}: UnitTextFieldProps) {
  const unitText = <AppText color="mutedText">{unit}</AppText>;
  const layouts = {
    before: { leading: unitText, textAlign: 'left' },
    after: { trailing: unitText, textAlign: 'right' },
    none: { textAlign: 'center' },
  } as const;
  return (
    <TextField
      {...inputProps}
      {...layouts[unit === undefined ? 'none' : unitPosition]}
      accessibilityHint={unit}
      placeholder="0"
      hasError={error !== undefined}
      {...props}
    />
  );
}
