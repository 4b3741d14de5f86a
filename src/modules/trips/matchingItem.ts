import { isCountedLine } from '../checkout/itemPricing';
import { getOfferKey } from '../checkout/offers';
import { MAX_QUANTITY } from '../money/limits';
import { createNameKey } from '../products/identity';
import type { Item, ItemDraft } from './types';

function isSameProduct(item: Item, draft: ItemDraft): boolean {
  if (item.productKey && draft.productKey) {
    return item.productKey === draft.productKey;
  }
  return (
    item.name !== null &&
    draft.name !== null &&
    createNameKey(item.name) === createNameKey(draft.name)
  );
}

function createPriceKey(line: ItemDraft): string {
  return [
    line.needsPrice,
    line.unitPriceMinor,
    line.depositMinor,
    line.offer && getOfferKey(line.offer),
  ].join();
}

/**
 * True when both are counted and have the same price. False for a discounted item,
 * because a reduced sticker or a coupon does not extend to further units.
 */
export function canRaiseQuantity(item: Item, draft: ItemDraft): boolean {
  return (
    [item, draft].every(isCountedLine) &&
    item.discountType === 'none' &&
    item.quantity + draft.quantity <= MAX_QUANTITY &&
    createPriceKey(item) === createPriceKey(draft)
  );
}

/** The item whose quantity rises instead of adding `draft`. */
export function findMatchingItem(
  items: Item[],
  draft: ItemDraft,
): Item | undefined {
  return items.find(
    item => canRaiseQuantity(item, draft) && isSameProduct(item, draft),
  );
}
