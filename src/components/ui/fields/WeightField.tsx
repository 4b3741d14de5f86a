import { useTranslation } from 'react-i18next';
import type { FormInput } from '../../../hooks/shared/formInputs';
import {
  getScaleUnit,
  type MeasuredUnit,
} from '../../../modules/checkout/units';
import { createStyleHook } from '../../../theme/appTheme';
import type { BareInputProps } from './BareInput';
import { FormField } from './FormField';
import { UnitTextField } from './UnitTextField';

interface WeightFieldProps extends Pick<
  BareInputProps,
  'autoFocus' | 'onSubmitEditing'
> {
  input: FormInput;
  saleUnit: MeasuredUnit;
}

/** A weight or volume in the scale's own unit: grams for a price per 100 g. */
export function WeightField({ input, saleUnit, ...props }: WeightFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(saleUnit === 'l' ? 'pricing.volume' : 'pricing.weight');
  const unit = t(`pricing.units.${getScaleUnit(saleUnit)}`);
  return (
    <FormField isInline label={label} error={input.error}>
      <UnitTextField
        {...props}
        input={input}
        label={label}
        unit={unit}
        frameStyle={styles.field}
      />
    </FormField>
  );
}

const useStyles = createStyleHook(({ fontScale }) => ({
  field: { width: Math.max(188, 120 * fontScale), maxWidth: '100%' },
}));
