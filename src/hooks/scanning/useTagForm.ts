import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { getQuantityDecimals } from '../../modules/forms/fieldSchemas';
import { createItemFormSchemas } from '../../modules/forms/itemForm';
import { createTagFormValues } from '../../modules/scannedItems/tagForm';
import {
  createTagDraft,
  findTagItem,
} from '../../modules/scannedItems/tagItems';
import type { FrameReading } from '../../modules/liveReading/types';
import { parseSaleQuantity } from '../../modules/measures/parseSaleQuantity';
import { getTypedDecimals } from '../../modules/money/parseNumber';
import type { PriceCandidate } from '../../modules/priceTags/types';
import {
  previewAddition,
  type ScannedItem,
} from '../../modules/scannedItems/previewAddition';
import { queryKeys } from '../../store/queryKeys';
import { useRuntime } from '../shared/contexts';
import { useErrorMap } from '../shared/useErrorMap';
import { useFinalAction } from '../shared/useExclusiveAction';
import { usePreferences } from '../shared/usePreferences';
import { useActiveTrip } from '../trips/useActiveTrip';
import type { PriceScanner } from './usePriceScanner';
import { useTagInput } from './useTagInput';

export type TagForm = ReturnType<typeof useTagForm>;

function useScannedProduct({ gtin, suggestedName }: FrameReading) {
  const { products } = useRuntime().storage;
  const { id: tripId, storeName } = useActiveTrip().trip;
  const reference = { productKey: gtin, name: suggestedName };
  const options = { storeName, tripId };
  const { data = null } = useQuery({
    queryKey: queryKeys.createPurchaseKey('scannedProduct', reference, options),
    queryFn: () => products.recallScannedProduct(reference, options),
  });
  return data;
}

/** The panel's fields: the tag's values under the shopper's edits, with the editor's rules. */
export function useTagForm(
  { edits, editTag, listEntry, addedTags, target, typePrice }: PriceScanner,
  reading: FrameReading,
  candidate: PriceCandidate,
) {
  const format = usePreferences();
  const { trip, items } = useActiveTrip();
  const product = useScannedProduct(reading);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { saleUnit } = reading;
  const isPriceOptional = candidate.quantity > 1;
  const { formSchema } = useMemo(
    () => createItemFormSchemas({ format, saleUnit, isPriceOptional }),
    [format, saleUnit, isPriceOptional],
  );

  const tagDraft = createTagDraft({
    reading,
    candidate,
    product,
    trip,
    listEntry,
  });
  const { values, priceText } = createTagFormValues(
    tagDraft,
    candidate,
    edits ?? {},
    {
      format,
      needsWeight: saleUnit !== 'each' && target === 'trip',
    },
  );
  const { data, error } = formSchema.safeParse(values, {
    error: useErrorMap(),
  });
  const findError = (...names: string[]) =>
    error?.issues.find(({ path }) => names.includes(String(path[0])))?.message;
  // Another name is another product, unless the tag prints its code.
  const productKey =
    data?.name === tagDraft.name ? tagDraft.productKey : reading.gtin;
  const draft = data && { ...tagDraft, ...data, productKey };
  const scannedItem: ScannedItem | undefined = draft && {
    draft,
    matchingItem: findTagItem(
      items,
      draft,
      reading,
      draft.name === tagDraft.name ? addedTags : [],
    ),
  };

  const priceInput = useTagInput(editTag, {
    name: 'price',
    value: priceText,
    maxDecimals: getTypedDecimals(format),
    error: findError('unitPrice', 'offer'),
    isSubmitted,
  });
  const quantityInput = useTagInput(editTag, {
    name: 'quantity',
    value: values.quantity,
    maxDecimals: getQuantityDecimals(saleUnit),
    error: findError('quantity'),
    isSubmitted,
  });

  return {
    product,
    tagDraft,
    values,
    /** Undefined while a field is invalid. */
    scannedItem,
    previewItem: (item: ScannedItem) =>
      previewAddition({ trip, items }, item, format.fractionDigits),
    nameError: findError('name'),
    priceInput,
    quantityInput,
    submit: useFinalAction(
      async (write: (item: ScannedItem) => Promise<boolean>) => {
        setIsSubmitted(true);
        if (findError('quantity')) {
          quantityInput.requestFocus();
        }
        return scannedItem !== undefined && write(scannedItem);
      },
    ),
    /** Opens the editor with everything but the price and its offer. */
    typePrice() {
      const { packageSize, taxRateIndex } = tagDraft;
      const { value: quantity } = parseSaleQuantity(values.quantity, saleUnit);
      typePrice({
        name: values.name,
        saleUnit,
        packageSize,
        taxRateIndex,
        productKey,
        depositMinor: values.deposit ? tagDraft.depositMinor : 0,
        ...(quantity !== undefined && { quantity }),
      });
    },
  };
}
