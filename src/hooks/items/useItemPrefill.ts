import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { getRepeatFields } from '../../modules/checkout/repeatPurchase';
import type { TripPricing } from '../../modules/checkout/types';
import {
  applyScannedTag,
  applySuggestion,
  type Prefill,
} from '../../modules/forms/itemPrefill';
import type { KnownProduct } from '../../modules/products/types';
import { usePreferences } from '../shared/usePreferences';
import type { ItemForm } from './useItemForm';

interface PrefillSources {
  trip: TripPricing;
  scannedTag: Prefill | undefined;
  /** The fields of the opened item that a scanner supplied. */
  initialScan: Prefill;
}

/** Fills the form from scanned tags and suggested products. */
export function useItemPrefill(
  form: ItemForm,
  { trip, scannedTag, initialScan }: PrefillSources,
) {
  const format = usePreferences();
  const previousScan = useRef(initialScan);
  const [suggestion, setSuggestion] = useState<Prefill>({});

  const handleScannedTag = useEffectEvent((tag: Prefill) => {
    form.updateValues(
      applyScannedTag(form.getValues(), tag, previousScan.current, format),
    );
    previousScan.current = tag;
  });
  useEffect(() => scannedTag && handleScannedTag(scannedTag), [scannedTag]);

  const { name } = form.values;
  const isSuggestedName = name === suggestion.name;
  const isStoredName =
    name !== '' && name === form.formState.defaultValues?.name;
  return {
    shouldSuggest: !isSuggestedName && !isStoredName,
    /** The code of the suggestion or tag whose name the form still holds. */
    productKey:
      [suggestion, scannedTag].find(
        source => source?.productKey && (source.name ?? '') === name,
      )?.productKey ?? null,
    selectProduct({ lastPurchase, ...product }: KnownProduct) {
      const fields = {
        ...product,
        ...(lastPurchase && getRepeatFields(lastPurchase, trip)),
      };
      form.updateValues(
        applySuggestion(form.getValues(), fields, suggestion, format),
      );
      setSuggestion(fields);
    },
    resetPrefill() {
      previousScan.current = {};
      setSuggestion({});
    },
  };
}
