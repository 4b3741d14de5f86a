import { MAX_QUANTITY } from '../money/limits';
import { ExactDecimal } from '../money/minorUnits';
import { createNameKey } from '../products/identity';
import type { EntryFields, EntryRecord, ListEntry } from './types';

function getEntryKey({
  productId,
  name,
}: Pick<EntryFields, 'productId' | 'name'>): string {
  return productId ?? (createNameKey(name) || name);
}

/** Adds up the quantities of a product that occurs several times in one unit. */
function sumDuplicates(additions: EntryFields[]): Map<string, EntryFields> {
  const sums = new Map<string, EntryFields>();
  for (const addition of additions) {
    const key = getEntryKey(addition);
    const sum = sums.get(key);
    if (!sum) {
      sums.set(key, { ...addition });
    } else if (sum.saleUnit === addition.saleUnit) {
      sum.quantity = Math.min(
        ExactDecimal.add(sum.quantity, addition.quantity).toNumber(),
        MAX_QUANTITY,
      );
    }
  }
  return sums;
}

/**
 * The list holds each product once. A listed one only has its quantity raised to
 * the added one, so adding the same entries again changes nothing.
 */
export function planAdditions(entries: ListEntry[], additions: EntryFields[]) {
  const newFields = sumDuplicates(additions);
  const raisedEntries: EntryRecord[] = [];
  for (const entry of entries) {
    const key = getEntryKey({
      name: entry.name,
      productId: entry.product?.productId ?? null,
    });
    const addition = newFields.get(key);
    newFields.delete(key);
    if (
      addition?.saleUnit === entry.saleUnit &&
      addition.quantity > entry.quantity
    ) {
      raisedEntries.push({ ...entry, quantity: addition.quantity });
    }
  }
  return { newFields: [...newFields.values()], raisedEntries };
}
