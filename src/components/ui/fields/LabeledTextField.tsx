import type { TextInputProps } from 'react-native';
import type { FormInput } from '../../../hooks/shared/formInputs';
import { FormField } from './FormField';
import { TextField } from './TextField';

interface LabeledTextFieldProps extends Pick<
  TextInputProps,
  'placeholder' | 'multiline' | 'autoCapitalize' | 'autoCorrect'
> {
  label: string;
  input: FormInput;
}

export function LabeledTextField({
  input: { inputProps, error },
  ...props
}: LabeledTextFieldProps) {
  return (
    <FormField label={props.label} error={error}>
      <TextField {...inputProps} {...props} hasError={error !== undefined} />
    </FormField>
  );
}
