import type { SaleUnit } from '../checkout/types';
import { convertQuantity } from '../checkout/units';
import { parseSaleQuantity } from '../measures/parseSaleQuantity';
import type { CurrencyFormat } from '../money/types';
import { createItemDraft } from '../trips/items';
import type { ItemDraft } from '../trips/types';
import { formatQuantityInput } from './fieldSchemas';
import { toItemFormValues, type ItemFormValues } from './itemForm';

/** The fields that a tag or a suggestion supplies. */
export type Prefill = Partial<ItemDraft>;

/**
 * A weight is converted to the new unit, and a typed number is kept. The default
 * count of 1 is no weight, so it becomes blank.
 */
export function changeSaleUnit(
  values: Pick<ItemFormValues, 'saleUnit' | 'quantity'>,
  saleUnit: SaleUnit,
  format: CurrencyFormat,
) {
  if (saleUnit === values.saleUnit) {
    return { saleUnit, quantity: values.quantity };
  }
  if (saleUnit === 'each') {
    return { saleUnit, quantity: '1' };
  }
  const { value } = parseSaleQuantity(values.quantity, values.saleUnit);
  const quantity = value && convertQuantity(value, values.saleUnit, saleUnit);
  const typedText = values.quantity === '1' ? '' : values.quantity;
  return {
    saleUnit,
    quantity: quantity
      ? formatQuantityInput({ quantity, saleUnit }, format)
      : typedText,
  };
}

/** A value is the shopper's own unless it is the default or came from `previousPrefill`. */
function createMerger(
  values: ItemFormValues,
  prefill: Prefill,
  previousPrefill: Prefill,
  format: CurrencyFormat,
) {
  const toValues = (fields: Prefill) =>
    toItemFormValues(createItemDraft(fields), format);
  const next = toValues(prefill);
  const replaceableValues = [toValues({}), toValues(previousPrefill)];
  function preferTyped<Name extends keyof ItemFormValues>(name: Name) {
    const isTyped =
      values[name] !== '' &&
      replaceableValues.every(
        other => JSON.stringify(other[name]) !== JSON.stringify(values[name]),
      );
    return (isTyped ? values : next)[name];
  }
  return { next, preferTyped };
}

/** What the tag prints replaces the form's pricing; a typed name, quantity and discount stay. */
export function applyScannedTag(
  values: ItemFormValues,
  tag: Prefill,
  previousTag: Prefill,
  format: CurrencyFormat,
): Partial<ItemFormValues> {
  const { next, preferTyped } = createMerger(values, tag, previousTag, format);
  const name = preferTyped('name') || values.name;
  if (next.unitPrice === '') {
    return { name };
  }
  const saleUnit =
    next.saleUnit === 'each' ? preferTyped('saleUnit') : next.saleUnit;
  const isCounted = saleUnit === 'each' && values.saleUnit === 'each';
  const hasWeight = next.saleUnit !== 'each' && tag.quantity !== undefined;
  return {
    name,
    unitPrice: next.unitPrice,
    ...changeSaleUnit(hasWeight ? next : values, saleUnit, format),
    ...(isCounted && { quantity: preferTyped('quantity') }),
    offer: tag.offer ? next.offer : preferTyped('offer'),
    deposit: next.deposit ?? preferTyped('deposit'),
    referencePriceMinor: next.referencePriceMinor,
    packageSize: next.packageSize ?? preferTyped('packageSize'),
  };
}

/** Fills the name, and whatever else the shopper has not typed or scanned. */
export function applySuggestion(
  values: ItemFormValues,
  suggestion: Prefill,
  previousSuggestion: Prefill,
  format: CurrencyFormat,
): Partial<ItemFormValues> {
  const { next, preferTyped } = createMerger(
    values,
    suggestion,
    previousSuggestion,
    format,
  );
  return {
    name: next.name,
    unitPrice: preferTyped('unitPrice'),
    ...changeSaleUnit(values, preferTyped('saleUnit'), format),
    deposit: preferTyped('deposit'),
    packageSize: preferTyped('packageSize'),
    ...(suggestion.taxRateIndex !== undefined && {
      taxRateIndex: suggestion.taxRateIndex,
    }),
  };
}
