import { getRepeatFields } from '../checkout/repeatPurchase';
import { createTagPricing } from '../priceTags/tagPricing';
import type { PriceCandidate } from '../priceTags/types';
import type { KnownProduct } from '../products/types';
import { createItemDraft } from '../trips/items';
import { canRaiseQuantity, findMatchingItem } from '../trips/matchingItem';
import type { Item, ItemDraft, Trip } from '../trips/types';
import { isSameProduct } from '../liveReading/tagIdentity';
import type { FrameReading } from '../liveReading/types';

/** A tag that was added since the scanner opened. */
export interface AddedTag {
  itemId: string;
  reading: FrameReading;
}

interface TagDraftSources {
  reading: FrameReading;
  candidate: PriceCandidate;
  product: KnownProduct | null;
  trip: Trip;
  listEntry?: { name: string; quantity: number };
}

/** The tag gives the pricing; a known product gives its spelling, identity and tax choice. */
export function createTagDraft({
  reading,
  candidate,
  product,
  trip,
  listEntry,
}: TagDraftSources): ItemDraft {
  const pricing = createTagPricing(reading, candidate);
  const { taxRateIndex, packageSize } = createItemDraft(
    product?.lastPurchase ? getRepeatFields(product.lastPurchase, trip) : {},
    trip,
  );
  return createItemDraft({
    ...pricing,
    ...(listEntry &&
      pricing.saleUnit === 'each' && {
        quantity: Math.max(listEntry.quantity, pricing.quantity),
      }),
    name: listEntry?.name ?? product?.name ?? reading.suggestedName,
    productKey: product ? product.productKey : reading.gtin,
    packageSize: reading.packageSize ?? packageSize,
    taxRateIndex,
    source: 'ocr',
  });
}

/**
 * The item whose quantity `draft` raises. `addedTags` also identify a tag whose
 * name is missing, read differently or replaced by the shopper.
 */
export function findTagItem(
  items: Item[],
  draft: ItemDraft,
  reading: FrameReading,
  addedTags: AddedTag[],
): Item | undefined {
  return (
    findMatchingItem(items, draft) ??
    items.find(
      item =>
        canRaiseQuantity(item, draft) &&
        addedTags.some(
          tag => tag.itemId === item.id && isSameProduct(tag.reading, reading),
        ),
    )
  );
}
