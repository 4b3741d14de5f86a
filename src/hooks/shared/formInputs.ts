import { useRef, useState } from 'react';
import type { ControllerFieldState, RefCallBack } from 'react-hook-form';
import {
  applyTextEdit,
  normalizeDecimalMark,
  type TypedNumber,
} from '../../modules/money/typedNumber';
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
  const rules = { delimiter: usePreferences().decimalDelimiter, maxDecimals };
  const [isFocused, setIsFocused] = useState(false);
  const lastEdit = useRef<TypedNumber | null>(null);
  const { error, inputProps } = toTextInput(controller);

  // A literal in the mask is inserted, and the pattern after it skips the mark that it replaces.
  const createMask = (text = '') =>
    normalizeDecimalMark(text, rules)
      .split('')
      .map(character => (/[.,]/.test(character) ? character : /[^.,]/));

  return {
    error,
    isFocused,
    inputProps: {
      ...inputProps,
      inputMode: 'decimal' as const,
      selectTextOnFocus: true,
      mask: isFocused ? undefined : createMask,
      onChangeText(text: string) {
        const previous =
          lastEdit.current?.text === inputProps.value
            ? lastEdit.current
            : { text: inputProps.value, isMarkReplaced: false };
        lastEdit.current = applyTextEdit(previous, text, rules);
        inputProps.onChangeText(lastEdit.current.text);
      },
      onFocus: () => setIsFocused(true),
      onBlur() {
        setIsFocused(false);
        inputProps.onBlur();
      },
    },
  };
}
