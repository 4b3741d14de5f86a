import { useEffect, useEffectEvent, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import {
  toPricingFormValues,
  type ItemFormOutput,
  type ItemFormValues,
} from '../../modules/forms/itemForm';
import { parseQuantity } from '../../modules/money/parseNumber';
import { resizeBundle } from '../../modules/money/pricing';
import type { ItemPricing } from '../../modules/money/types';
import { isMultiBuyItem } from '../../modules/trips/items';
import type { ItemDraft } from '../../modules/trips/types';
import { usePreferences } from '../shared/usePreferences';

/**
 * Returns a function that fills the form from a tag. A multi-buy's discount only
 * corrects rounding, so it follows the quantity until the user edits the discount.
 */
export function useScannedPricing(
  form: UseFormReturn<ItemFormValues, unknown, ItemFormOutput>,
  draft: ItemDraft,
) {
  const format = usePreferences();
  const bundle = useRef<ItemPricing | null>(
    isMultiBuyItem(draft) ? draft : null,
  );

  function setValues(values: Partial<ItemFormValues>) {
    form.setValues(values, {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });
  }

  const handleEdit = useEffectEvent((fieldName: string | undefined) => {
    if (!bundle.current) {
      return;
    }
    if (fieldName === 'quantity') {
      const quantity = parseQuantity(form.getValues('quantity')).value ?? 1;
      const { discountType, discountValue } = toPricingFormValues(
        resizeBundle(bundle.current, quantity),
        format,
      );
      setValues({ discountType, discountValue });
    } else if (fieldName === 'unitPrice') {
      bundle.current = null;
      setValues({ discountType: 'none', discountValue: '' });
    } else if (fieldName?.startsWith('discount')) {
      bundle.current = null;
    }
  });
  useEffect(
    () =>
      form.watch(
        (_values, { name, type }) => type === 'change' && handleEdit(name),
      ).unsubscribe,
    [form],
  );

  return function applyPricing(pricing: ItemPricing) {
    const values = toPricingFormValues(pricing, format);
    const isBundle = pricing.quantity > 1;
    setValues(
      isBundle || bundle.current ? values : { unitPrice: values.unitPrice },
    );
    bundle.current = isBundle ? pricing : null;
  };
}
