import { useController } from 'react-hook-form';
import { useNumberInput } from '../../hooks/shared/formInputs';
import { createStyleHook } from '../../theme/appTheme';
import { FormField } from '../ui/fields/FormField';
import { UnitTextField } from '../ui/fields/UnitTextField';
import type { FirstFieldProps } from '../ui/overlays/FormSheet';

interface PercentFieldProps extends Partial<FirstFieldProps> {
  name: 'firstTaxRate' | 'secondTaxRate' | 'percent';
  label: string;
  maxDecimals: number;
}

export function PercentField({
  name,
  maxDecimals,
  ...props
}: PercentFieldProps) {
  const styles = useStyles();
  const input = useNumberInput(
    useController<Record<typeof name, string>>({ name }),
    maxDecimals,
  );
  return (
    <FormField isInline label={props.label} error={input.error}>
      <UnitTextField
        {...props}
        input={input}
        unit="%"
        frameStyle={styles.field}
      />
    </FormField>
  );
}

const useStyles = createStyleHook(({ fontScale }) => ({
  field: { width: 120 * fontScale },
}));
