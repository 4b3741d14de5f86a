import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  toItemFormValues,
  type ItemFormOutput,
} from '../../modules/forms/itemForm';
import { createItemDraft } from '../../modules/trips/items';
import type { Item } from '../../modules/trips/types';
import { getFallbackName } from '../scanning/codeNames';
import { useToastRef } from '../shared/contexts';
import { retainNotices } from '../shared/notices';
import { useStackNavigation } from '../shared/routes';
import { usePreferences } from '../shared/usePreferences';
import { useActiveTrip } from '../trips/useActiveTrip';
import { useTripWriter } from '../trips/useTripWriter';
import type { ItemEditorParams } from './itemEditorParams';
import { useDeleteItem } from './useDeleteItem';
import { useItemForm } from './useItemForm';
import { useItemPrefill } from './useItemPrefill';
import { useLinePreview } from './useLinePreview';
import { usePhotoDraft } from './usePhotoDraft';
import { useKnownProduct, useProductCode } from './useProductHistory';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

export function useItemEditor({
  itemId,
  newItem,
  scannedTag,
  returnTo,
}: ItemEditorParams) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const format = usePreferences();
  const activeTrip = useActiveTrip();
  const { trip } = activeTrip;
  // A snapshot keeps the screen unchanged while it closes after Save or Delete.
  const [item] = useState(() =>
    activeTrip.items.find(({ id }) => id === itemId),
  );
  const draft = item ?? createItemDraft(newItem, trip);
  const needsWeight =
    draft.saleUnit !== 'each' && (item ?? newItem)?.quantity === undefined;
  const form = useItemForm(
    {
      ...toItemFormValues(draft, format),
      ...(needsWeight && { quantity: '' }),
    },
    { needsPrice: item?.needsPrice ?? false },
  );
  const toastRef = useToastRef();
  // The Undo of an addition could delete the item that is being edited.
  useEffect(
    () =>
      retainNotices(
        toastRef.current,
        notice => !notice.onUndo || notice.deletedItems !== undefined,
      ),
    [toastRef],
  );
  const photo = usePhotoDraft(item);
  const productCode = useProductCode(draft);
  const prefill = useItemPrefill(form, {
    trip,
    scannedTag,
    initialScan: {
      ...(draft.source === 'ocr' && draft),
      quantity: 1,
      name: productCode && getFallbackName(t, productCode),
    },
  });
  // A manual item has its key from a suggestion, which another name no longer means.
  const isOwnKey = draft.source !== 'manual' || form.values.name === draft.name;
  const productKey = (isOwnKey && draft.productKey) || prefill.productKey;
  const knownProduct = useKnownProduct(
    { productKey, name: productKey === null ? form.values.name : null },
    { storeName: trip.storeName, excludedItemId: item?.id },
  );

  const { isWriting, runWrite, closeScreen } = useUnsavedChangesGuard({
    hasChanges: form.formState.isDirty || photo.change.type !== 'keep',
  });
  // After its write the line is in the trip, and would otherwise count twice.
  const basket = useRef(activeTrip);
  basket.current = isWriting ? basket.current : activeTrip;
  const line = useLinePreview(basket.current, form.pricing, item?.id);

  const writeTrip = useTripWriter();
  const deleteItem = useDeleteItem();
  const [lastAddedItem, setLastAddedItem] = useState<Item>();

  function submitItem(onSaved: (savedItem: Item) => void) {
    return form.handleSubmit((output: ItemFormOutput) =>
      runWrite(async () => {
        const groupMember = line.joinedGroup?.members[0];
        const fields = {
          ...output,
          productKey,
          offerGroup: groupMember?.offerGroup ?? null,
        };
        const grouping = { groupWithItemId: groupMember?.id };
        const result = await writeTrip(actions =>
          item
            ? actions.updateItem(item.id, fields, photo.change, grouping)
            : actions.addItem(
                trip.id,
                { ...draft, ...fields },
                photo.change,
                grouping,
              ),
        );
        if (result) {
          onSaved(result.item);
        }
      }),
    )();
  }

  function startNextItem(savedItem: Item) {
    navigation.replaceParams({});
    form.reset(toItemFormValues(createItemDraft({}, trip), format));
    photo.resetPhoto();
    prefill.resetPrefill();
    setLastAddedItem(savedItem);
  }

  return {
    trip,
    form,
    line,
    photo,
    prefill,
    knownProduct,
    productCode,
    isWriting,
    lastAddedItem,
    isNewItem: !item,
    /** A product that is already listed without a price leads with "Scan price" instead of the keyboard. */
    shouldFocusPrice:
      !item &&
      form.values.unitPrice === '' &&
      scannedTag?.unitPriceMinor === undefined,
    saveItem: () =>
      submitItem(() =>
        closeScreen(returnTo && (() => navigation.replace(returnTo))),
      ),
    saveAndAddNext: () => submitItem(startNextItem),
    deleteItem: () =>
      runWrite(async () => {
        if (item && (await deleteItem(item.id))) {
          closeScreen();
        }
      }),
  };
}
