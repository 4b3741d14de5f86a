import { useController } from 'react-hook-form';
import { useNumberInput } from '../../hooks/shared/formInputs';
import { createStyleHook } from '../../theme/appTheme';
import { FormField } from '../ui/fields/FormField';
import { TextField } from '../ui/fields/TextField';
import type { FirstFieldProps } from '../ui/overlays/FormSheet';
import { AppText } from '../ui/primitives/AppText';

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
  const { inputProps, error } = useNumberInput(
    useController<Record<typeof name, string>>({ name }),
    maxDecimals,
  );
  return (
    <FormField isInline label={props.label} error={error}>
      <TextField
        {...inputProps}
        {...props}
        placeholder="0"
        textAlign="right"
        hasError={error !== undefined}
        trailing={<AppText color="mutedText">%</AppText>}
        frameStyle={styles.field}
      />
    </FormField>
  );
}

const useStyles = createStyleHook(({ fontScale }) => ({
  field: { width: 120 * fontScale },
}));
