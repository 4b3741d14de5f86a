import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ItemFormOutput } from '../../modules/forms/itemForm';
import { createItemDraft } from '../../modules/trips/items';
import { getFallbackName } from '../scanning/codeNames';
import type { ScannedTag, StackRoutes } from '../shared/routes';
import { useFinalAction } from '../shared/useExclusiveAction';
import { useActiveTrip } from '../trips/useActiveTrip';
import { useTripWriter } from '../trips/useTripWriter';
import { useDeleteItem } from './useDeleteItem';
import { useItemForm } from './useItemForm';
import { usePhotoDraft } from './usePhotoDraft';
import { useProductHistory } from './useProductHistory';
import { useScannedPricing } from './useScannedPricing';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

export function useItemEditor({
  itemId,
  newItem,
  scannedTag,
}: StackRoutes['ItemEditor']) {
  const { t } = useTranslation();
  const { trip, items } = useActiveTrip();
  // A snapshot keeps the screen unchanged while it closes after Save or Delete.
  const [item] = useState(() => items.find(({ id }) => id === itemId));
  const draft = item ?? createItemDraft(newItem);
  const { form, fields, pricing } = useItemForm(draft, {
    isPriceOptional: item?.needsPrice ?? false,
  });
  const photo = usePhotoDraft(item);
  const { product, lastPurchase } = useProductHistory(draft, trip.storeName);
  const closeEditor = useUnsavedChangesGuard({
    hasChanges: form.formState.isDirty || photo.change.type !== 'keep',
  });
  const writeTrip = useTripWriter();
  const deleteItem = useDeleteItem();
  const applyPricing = useScannedPricing(form, draft);

  const applyScannedTag = useEffectEvent((tag: ScannedTag) => {
    const name = form.getValues('name');
    if (
      tag.name &&
      (name === '' || (product && name === getFallbackName(t, product)))
    ) {
      form.setValue('name', tag.name, { shouldDirty: true });
    }
    applyPricing(tag.pricing);
    if (tag.weightUnit !== undefined) {
      form.setFocus('quantity');
    }
  });
  useEffect(() => scannedTag && applyScannedTag(scannedTag), [scannedTag]);

  const closeAfterWrite = useFinalAction(
    async (write: () => Promise<unknown>) => {
      const hasSucceeded = Boolean(await write());
      if (hasSucceeded) {
        closeEditor();
      }
      return hasSucceeded;
    },
  );

  function writeItem(output: ItemFormOutput) {
    return writeTrip(actions =>
      item
        ? actions.updateItem(item.id, output, photo.change)
        : actions.addItem(trip.id, { ...draft, ...output }, photo.change),
    );
  }

  return {
    trip,
    fields,
    pricing,
    photo,
    lastPurchase,
    suggestedPriceMinor: product?.suggestedPriceMinor ?? null,
    /** A product that is already listed without a price leads with "Scan price" instead of the keyboard. */
    shouldFocusPrice: !item && !scannedTag,
    saveItem: form.handleSubmit(output =>
      closeAfterWrite(() => writeItem(output)),
    ),
    deleteItem: item && (() => closeAfterWrite(() => deleteItem(item.id))),
  };
}
