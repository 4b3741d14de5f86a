import {
  isStoreAssignedKey,
  isWeighedLabelKey,
  normalizeProductKey,
} from '../codes/productKeys';
import { foldText } from '../text/foldText';
import { removePunctuation } from '../text/textKeys';

/** Equal for names that differ only in case, accents, spaces or punctuation. */
export function createNameKey(name: string): string {
  return removePunctuation(foldText(name)).replace(/[\s%_]/g, '');
}

/**
 * Identifies an item by its code, or else by its name; null when it has neither.
 * Storage appends the store to a key that starts with "s:"; "s:w:" is a weighed label.
 */
export function createIdentityKey({
  name,
  productKey,
}: {
  name?: string | null;
  productKey?: string | null;
}): string | null {
  if (productKey) {
    const storePrefix = isWeighedLabelKey(productKey) ? 's:w' : 's';
    return `${isStoreAssignedKey(productKey) ? storePrefix : 'c'}:${normalizeProductKey(productKey)}`;
  }
  const nameKey = createNameKey(name ?? '');
  return nameKey ? `n:${nameKey}` : null;
}
