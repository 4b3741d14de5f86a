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
 * The item whose quantity rises instead of adding `draft`: the same product, counted,
 * at the same price. A discounted item never matches, because a reduced sticker or a
 * coupon does not extend to further units.
 */
export function findMatchingItem(
  items: Item[],
  draft: ItemDraft,
): Item | undefined {
  const priceKey = createPriceKey(draft);
  return items.find(
    item =>
      [item, draft].every(isCountedLine) &&
      item.discountType === 'none' &&
      item.quantity + draft.quantity <= MAX_QUANTITY &&
      createPriceKey(item) === priceKey &&
      isSameProduct(item, draft),
  );
}
