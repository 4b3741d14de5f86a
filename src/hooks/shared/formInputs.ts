import { useState } from 'react';
import type { ControllerFieldState, RefCallBack } from 'react-hook-form';
import { normalizeTypedMarks } from '../../modules/money/typedNumber';
import { usePreferences } from './usePreferences';

/** The part of a `useController` result that a text field uses. */
interface TextController {
  field: {
    value: string;
    ref: RefCallBack;
    onChange(text: string): void;
    onBlur(): void;
  };
  fieldState: ControllerFieldState;
}

export type FormInput = ReturnType<typeof toTextInput>;
export type NumberInput = ReturnType<typeof useNumberInput>;

export function toTextInput({ field, fieldState }: TextController) {
  return {
    error: fieldState.error?.message,
    inputProps: {
      ref: field.ref,
      value: field.value,
      onChangeText: field.onChange,
      onBlur: field.onBlur,
    },
  };
}

/** Connects a form field to an input that displays either decimal mark as the configured one. */
export function useNumberInput(
  controller: TextController,
  maxDecimals: number,
) {
  const { decimalDelimiter } = usePreferences();
  const [isFocused, setIsFocused] = useState(false);
  const { error, inputProps } = toTextInput(controller);
  return {
    error,
    isFocused,
    inputProps: {
      ...inputProps,
      inputMode: 'decimal' as const,
      selectTextOnFocus: true,
      // A literal in the mask is inserted, and the pattern after it skips the mark that it replaces.
      mask: (text = '') =>
        normalizeTypedMarks(text, decimalDelimiter, maxDecimals)
          .split('')
          .map(character => (/[.,]/.test(character) ? character : /[^.,]/)),
      onFocus: () => setIsFocused(true),
      onBlur() {
        setIsFocused(false);
        inputProps.onBlur();
      },
    },
  };
}
