import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useController, useForm, type FieldPathByValue } from 'react-hook-form';
import {
  createItemFormSchemas,
  type ItemFormOutput,
  type ItemFormValues,
} from '../../modules/forms/itemForm';
import { useNumberInput, type NumberInput } from '../shared/formInputs';
import { useErrorMap } from '../shared/useErrorMap';
import { usePreferences } from '../shared/usePreferences';

export type ItemForm = ReturnType<typeof useItemForm>;
export type TextFieldPath = FieldPathByValue<ItemFormValues, string | null>;

export function useItemForm(
  defaultValues: ItemFormValues,
  { needsPrice }: { needsPrice: boolean },
) {
  const format = usePreferences();
  const parseOptions = { error: useErrorMap() };
  const form = useForm<ItemFormValues, unknown, ItemFormOutput>({
    defaultValues,
    resolver: (...parameters) =>
      zodResolver(formSchema, parseOptions)(...parameters),
  });
  const values: ItemFormValues = form.watch();
  const { saleUnit } = values;
  const isPriceOptional = needsPrice || values.offer.type === 'multiBuy';
  const { formSchema, pricingSchema } = useMemo(
    () => createItemFormSchemas({ format, saleUnit, isPriceOptional }),
    [format, saleUnit, isPriceOptional],
  );
  const { data: pricing, error } = pricingSchema.safeParse(
    values,
    parseOptions,
  );

  return {
    ...form,
    values,
    /** Undefined while a pricing field is invalid. */
    pricing,
    updateValues: (changes: Partial<ItemFormValues>) =>
      form.setValues(changes, { shouldDirty: true }),
    findPricingError: (name: TextFieldPath) =>
      error?.issues.find(issue => issue.path.join('.') === name)?.message,
  };
}

/** The start of "0.5" or "1/2". */
const INCOMPLETE_NUMBER = /^[0.,]*$|\/$/;

/** A pricing field. Before Save, it reports any text that further typing cannot complete. */
export function usePricingInput(
  { control, formState, findPricingError }: ItemForm,
  name: TextFieldPath,
  maxDecimals: number,
): NumberInput {
  const { field, fieldState } = useController({ control, name });
  const value = field.value ?? '';
  const input = useNumberInput(
    { field: { ...field, value }, fieldState },
    maxDecimals,
  );
  const isIncomplete =
    value === '' ||
    (input.isFocused && maxDecimals > 0 && INCOMPLETE_NUMBER.test(value));
  return {
    ...input,
    error:
      isIncomplete && !formState.isSubmitted
        ? undefined
        : findPricingError(name),
  };
}
