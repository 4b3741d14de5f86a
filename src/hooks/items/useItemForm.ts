import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useController, useForm } from 'react-hook-form';
import {
  createItemFormSchemas,
  toItemFormValues,
} from '../../modules/forms/itemForm';
import {
  PERCENT_DECIMALS,
  QUANTITY_DECIMALS,
} from '../../modules/money/limits';
import type { DiscountType } from '../../modules/money/types';
import type { ItemDraft } from '../../modules/trips/types';
import { toTextInput, useNumberInput } from '../shared/formInputs';
import { useErrorMap } from '../shared/useErrorMap';
import { usePreferences } from '../shared/usePreferences';

export type ItemFields = ReturnType<typeof useItemForm>['fields'];

export function useItemForm(
  draft: ItemDraft,
  { isPriceOptional }: { isPriceOptional: boolean },
) {
  const format = usePreferences();
  const { formSchema, pricingSchema } = useMemo(
    () => createItemFormSchemas({ format, isPriceOptional }),
    [format, isPriceOptional],
  );
  const form = useForm({
    defaultValues: toItemFormValues(draft, format),
    resolver: zodResolver(formSchema, { error: useErrorMap() }),
  });
  const { control } = form;
  // These fields' messages depend on the gross price, so they are validated again with it.
  const rules = { deps: ['quantity' as const, 'discountValue' as const] };
  const discountType = useController({
    control,
    rules,
    name: 'discountType',
  }).field;

  const fields = {
    unitPrice: useNumberInput(
      useController({ control, rules, name: 'unitPrice' }),
      format.fractionDigits,
    ),
    name: toTextInput(useController({ control, name: 'name' })),
    quantity: useNumberInput(
      useController({ control, rules, name: 'quantity' }),
      QUANTITY_DECIMALS,
    ),
    discountValue: useNumberInput(
      useController({ control, name: 'discountValue' }),
      discountType.value === 'fixed' ? format.fractionDigits : PERCENT_DECIMALS,
    ),
    notes: toTextInput(useController({ control, name: 'notes' })),
    discountType: discountType.value,
    setDiscountType: (type: DiscountType) => discountType.onChange(type),
  };

  return {
    form,
    fields,
    /** Undefined while a pricing field is invalid. */
    pricing: pricingSchema.safeParse(form.getValues()).data,
  };
}
