import { stepQuantity } from '../../modules/checkout/itemPricing';
import { planAdditions } from '../../modules/shoppingList/entryMerging';
import type {
  EntryDraft,
  EntryFields,
  EntryRecord,
  ListEntry,
} from '../../modules/shoppingList/types';
import type { SqlExecutor } from '../../services/sql';
import { selectKnownProducts } from '../products/recall';
import { createId } from '../rows/createId';
import type { StorageContext } from '../storageContext';
import {
  assertEntryCount,
  selectEntries,
  selectEntryRecords,
  writeListChange,
  type ListChange,
} from './entryRows';

export function getEntries(
  { database }: StorageContext,
  storeName: string | null,
): Promise<ListEntry[]> {
  return selectEntries(database, storeName);
}

async function resolveDrafts(
  sql: SqlExecutor,
  drafts: EntryDraft[],
): Promise<EntryFields[]> {
  const options = { storeName: null };
  const wholeNames = drafts.map(draft => ({ name: draft.sourceText }));
  const productsByText = await selectKnownProducts(sql, wholeNames, options);
  const productsByName = await selectKnownProducts(sql, drafts, options);
  return drafts.map((draft, index) => {
    const product = productsByText[index] ?? productsByName[index];
    const { quantity = 1, saleUnit = 'each' }: Partial<EntryDraft> =
      productsByText[index] ? {} : draft;
    return {
      name: product?.name ?? draft.name,
      productId: product?.productId ?? null,
      quantity,
      saleUnit,
    };
  });
}

/** New entries go to the top, in the order of `drafts`. Adds all of them or none. */
export function addEntries(
  { database, getCurrentTime }: StorageContext,
  drafts: EntryDraft[],
): Promise<ListChange> {
  const currentTime = getCurrentTime();
  assertEntryCount(drafts.length);
  return database.transaction(async tx => {
    const entries = await selectEntries(tx, null);
    const { newFields, raisedEntries } = planAdditions(
      entries,
      await resolveDrafts(tx, drafts),
    );
    assertEntryCount(entries.length + newFields.length);
    const firstPosition = (entries[0]?.position ?? 0) - newFields.length;
    const newEntries = newFields.map((fields, index) => ({
      ...fields,
      id: createId(currentTime),
      position: firstPosition + index,
      createdAt: currentTime.toISOString(),
    }));
    return writeListChange(tx, {
      removedEntries: entries.filter(({ id }) =>
        raisedEntries.some(entry => entry.id === id),
      ),
      addedEntries: [...newEntries, ...raisedEntries],
    });
  });
}

/** Replaces each of the entries `entryIds` with the results of `getReplacements`. */
function replaceEntries(
  { database }: StorageContext,
  entryIds: string[],
  getReplacements: (entry: EntryRecord) => EntryRecord[],
): Promise<ListChange> {
  return database.transaction(async tx => {
    const removedEntries = (await selectEntryRecords(tx)).filter(({ id }) =>
      entryIds.includes(id),
    );
    return writeListChange(tx, {
      removedEntries,
      addedEntries: removedEntries.flatMap(getReplacements),
    });
  });
}

export function deleteEntries(context: StorageContext, entryIds: string[]) {
  return replaceEntries(context, entryIds, () => []);
}

/** A step beyond the quantity limits changes nothing. */
export function stepEntryQuantity(
  context: StorageContext,
  entryId: string,
  step: number,
) {
  return replaceEntries(context, [entryId], entry => [
    {
      ...entry,
      quantity: stepQuantity(entry.quantity, step) ?? entry.quantity,
    },
  ]);
}

export function setEntryProduct(
  context: StorageContext,
  entryId: string,
  productId: string,
) {
  return replaceEntries(context, [entryId], entry => [{ ...entry, productId }]);
}

export function undoListChange(
  { database }: StorageContext,
  { removedEntries, addedEntries }: ListChange,
): Promise<ListChange> {
  return database.transaction(tx =>
    writeListChange(tx, {
      removedEntries: addedEntries,
      addedEntries: removedEntries,
    }),
  );
}
