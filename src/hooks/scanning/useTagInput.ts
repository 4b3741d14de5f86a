import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { useNumberInput } from '../shared/formInputs';
import type { PriceScanner } from './usePriceScanner';

const FIELD_STATE = {
  invalid: false,
  isTouched: false,
  isDirty: false,
  isValidating: false,
};

interface TagInputOptions {
  name: 'price' | 'quantity';
  value: string;
  maxDecimals: number;
  error: string | undefined;
  isSubmitted: boolean;
}

/** A number field of the panel. Focusing it counts as an edit. */
export function useTagInput(
  editTag: PriceScanner['editTag'],
  { name, value, maxDecimals, error, isSubmitted }: TagInputOptions,
) {
  const input = useRef<TextInput>(null);
  const field = {
    value,
    ref: (instance: TextInput | null) => {
      input.current = instance;
    },
    onChange: (text: string) => editTag({ [name]: text }),
    onBlur: () => undefined,
  };
  const { inputProps, isFocused } = useNumberInput(
    { field, fieldState: FIELD_STATE },
    maxDecimals,
  );
  return {
    error: isSubmitted || (value !== '' && !isFocused) ? error : undefined,
    requestFocus: () => input.current?.focus(),
    inputProps: {
      ...inputProps,
      onFocus() {
        inputProps.onFocus();
        editTag();
      },
    },
  };
}
