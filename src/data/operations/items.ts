import {
  exceedsMaxAmount,
  getPhotoFileName,
  type ItemRecord,
} from '../../modules/backup/itemRecord';
import { multiplyAmount } from '../../modules/checkout/amounts';
import { stepQuantity } from '../../modules/checkout/itemPricing';
import { EMPTY_LINE_SUMS } from '../../modules/checkout/lineSums';
import { toMinorAmount } from '../../modules/money/minorUnits';
import { resolveTaxRateIndex } from '../../modules/trips/taxRates';
import type { Item, ItemDraft, Trip } from '../../modules/trips/types';
import { StorageError } from '../errors';
import {
  discardTagPicture,
  restoreTagPicture,
} from '../receipts/tagPictureFiles';
import { createId } from '../rows/createId';
import { requireItem, selectItemsById } from '../rows/itemRows';
import type { StorageContext } from '../storageContext';
import type { ItemWriteResult, PhotoChange, TripWriteResult } from '../types';
import { createSaveEdit, repriceOfferGroups } from '../writes/itemEdit';
import { commitWithPhoto } from '../writes/photoChange';
import {
  applyTripEdit,
  runTripTransaction,
  type TripTransaction,
} from '../writes/tripEdit';

interface SaveOptions {
  /** Joins that item's offer group, which is created when it has none. */
  groupWithItemId?: string;
}

interface AddOptions extends SaveOptions {
  /** The state that the trip must have; `active` when omitted. */
  tripState?: Trip['state'];
}

const KEEP_PHOTO: PhotoChange = { type: 'keep' };

async function saveItem(
  transaction: TripTransaction,
  draft: ItemRecord,
  previousItem: Item | null,
  { groupWithItemId }: SaveOptions,
): Promise<ItemWriteResult> {
  const result = await applyTripEdit(
    transaction,
    await createSaveEdit(transaction, draft, previousItem, groupWithItemId),
  );
  const item = await requireItem(transaction.tx, draft.id);
  return { ...result, item, photoFailure: null };
}

export function addItem(
  context: StorageContext,
  tripId: string,
  draft: ItemDraft,
  photoChange: PhotoChange = KEEP_PHOTO,
  options: AddOptions = {},
): Promise<ItemWriteResult> {
  const currentTime = context.getCurrentTime();
  const target = { tripId, state: options.tripState ?? 'active' };
  const id = createId(currentTime);
  const noPhoto = { id, photoFileName: null, photoRevision: 0 };
  return commitWithPhoto(context, noPhoto, photoChange, photo =>
    runTripTransaction(context, target, transaction => {
      const item = {
        ...draft,
        ...EMPTY_LINE_SUMS,
        ...photo,
        itemNumber: transaction.lastItemNumber + 1,
        createdAt: currentTime.toISOString(),
      };
      return saveItem(transaction, item, null, options);
    }),
  );
}

export async function updateItem(
  context: StorageContext,
  itemId: string,
  changes: Partial<ItemDraft>,
  photoChange: PhotoChange = KEEP_PHOTO,
  options: SaveOptions = {},
): Promise<ItemWriteResult> {
  const storedItem = await requireItem(context.database, itemId);
  // A whole, possibly outdated `Item` is assignable to `changes`.
  const { tripId, grossMinor, netMinor, savedMinor, depositTotalMinor } =
    storedItem;
  const totals = { grossMinor, netMinor, savedMinor, depositTotalMinor };
  return commitWithPhoto(context, storedItem, photoChange, photo =>
    runTripTransaction(context, { tripId, state: 'active' }, transaction => {
      const item = { ...storedItem, ...changes, ...totals, ...photo };
      return saveItem(transaction, item, storedItem, options);
    }),
  );
}

/** Adds `step` to the stored quantity, so that quick successive calls all count. */
export async function stepItemQuantity(
  context: StorageContext,
  itemId: string,
  step: number,
): Promise<ItemWriteResult> {
  const item = await requireItem(context.database, itemId);
  const quantity = stepQuantity(item.quantity, step);
  if (quantity === null || exceedsMaxAmount({ ...item, quantity })) {
    throw new StorageError(
      'quantityOutOfRange',
      `quantity=${item.quantity} plus step=${step} exceeds a limit`,
    );
  }
  const grossMinor = multiplyAmount(item.unitPriceMinor, quantity, 2);
  if (
    step < 0 &&
    item.discountType === 'fixed' &&
    toMinorAmount(item.discountValue) > grossMinor
  ) {
    throw new StorageError(
      'discountAboveGross',
      `discountValue=${item.discountValue} exceeds grossMinor=${grossMinor}`,
    );
  }
  return updateItem(context, itemId, { quantity });
}

/** The result's `item` is the argument for `restoreItems`. */
export async function deleteItem(
  context: StorageContext,
  itemId: string,
): Promise<ItemWriteResult> {
  const item = await requireItem(context.database, itemId);
  const edit = { previousItems: [item], nextItems: [] };
  context.photoFiles.retainFile(getPhotoFileName(itemId));
  const result = await runTripTransaction(
    context,
    { tripId: item.tripId, state: 'active' },
    async transaction =>
      applyTripEdit(transaction, await repriceOfferGroups(transaction, edit)),
  );
  await discardTagPicture(context, itemId);
  return { ...result, item, photoFailure: null };
}

/**
 * Undoes `deleteItem` for all of `items` or none, with their numbers, photos and
 * amounts. An item that exists is skipped, so a double tap on Undo is safe.
 */
export async function restoreItems(
  context: StorageContext,
  tripId: string,
  items: Item[],
): Promise<TripWriteResult> {
  const result = await runTripTransaction(
    context,
    { tripId, state: 'active' },
    async transaction => {
      const missingItems = new Map(items.map(item => [item.id, item]));
      for (const { id } of await selectItemsById(transaction.tx, items)) {
        missingItems.delete(id);
      }
      const nextItems = Array.from(missingItems.values(), item => ({
        ...item,
        taxRateIndex: resolveTaxRateIndex(item.taxRateIndex, transaction.trip),
      }));
      return applyTripEdit(
        transaction,
        await repriceOfferGroups(transaction, { previousItems: [], nextItems }),
      );
    },
  );
  for (const item of items) {
    await restoreTagPicture(context, item.id);
  }
  return result;
}
