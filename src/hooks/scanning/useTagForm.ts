import { useQuery } from '@tanstack/react-query';
import { useMemo, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { getQuantityDecimals } from '../../modules/forms/fieldSchemas';
import { createItemFormSchemas } from '../../modules/forms/itemForm';
import { createTagFormValues } from '../../modules/scannedItems/tagForm';
import {
  createTagDraft,
  findTagItem,
} from '../../modules/scannedItems/tagItems';
import type { FrameReading } from '../../modules/liveReading/types';
import { parseSaleQuantity } from '../../modules/measures/parseSaleQuantity';
import { AMOUNT_DECIMALS } from '../../modules/money/limits';
import type { PriceCandidate } from '../../modules/priceTags/types';
import { queryKeys } from '../../store/queryKeys';
import { useRuntime } from '../shared/contexts';
import { useNumberInput } from '../shared/formInputs';
import { useErrorMap } from '../shared/useErrorMap';
import { useFinalAction } from '../shared/useExclusiveAction';
import { usePreferences } from '../shared/usePreferences';
import { useActiveTrip } from '../trips/useActiveTrip';
import type { PriceScanner } from './usePriceScanner';
import {
  previewAddition,
  type ScannedItem,
} from '../../modules/scannedItems/previewAddition';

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
  const inputs = useRef<Record<string, TextInput | null>>({});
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

  function useInput(
    name: 'price' | 'quantity',
    value: string,
    maxDecimals: number,
    message?: string,
  ) {
    const { inputProps, isFocused } = useNumberInput(
      {
        field: {
          value,
          ref: input => {
            inputs.current[name] = input;
          },
          onChange: text => editTag({ [name]: text }),
          onBlur: () => undefined,
        },
        fieldState: {},
      },
      maxDecimals,
    );
    return {
      error: isSubmitted || (value !== '' && !isFocused) ? message : undefined,
      inputProps: {
        ...inputProps,
        onFocus() {
          inputProps.onFocus();
          editTag();
        },
      },
    };
  }

  return {
    product,
    tagDraft,
    values,
    /** Undefined while a field is invalid. */
    scannedItem,
    previewItem: (item: ScannedItem) =>
      previewAddition({ trip, items }, item, format.fractionDigits),
    nameError: findError('name'),
    priceInput: useInput(
      'price',
      priceText,
      AMOUNT_DECIMALS,
      findError('unitPrice', 'offer'),
    ),
    quantityInput: useInput(
      'quantity',
      values.quantity,
      getQuantityDecimals(saleUnit),
      findError('quantity'),
    ),
    submit: useFinalAction(
      async (write: (item: ScannedItem) => Promise<boolean>) => {
        setIsSubmitted(true);
        if (findError('quantity')) {
          inputs.current.quantity?.focus();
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
