import { hasRoundingDiscount, NO_DISCOUNT } from '../money/pricing';
import type { Item, ItemDraft } from './types';

/** A draft without `unitPriceMinor` needs a price. */
export function createItemDraft(fields: Partial<ItemDraft> = {}): ItemDraft {
  return {
    name: null,
    notes: null,
    quantity: 1,
    ...NO_DISCOUNT,
    codeValue: null,
    codeFormat: null,
    productKey: null,
    source: 'manual',
    needsPrice: fields.unitPriceMinor === undefined,
    ...fields,
    unitPriceMinor: fields.unitPriceMinor ?? 0,
  };
}

/** No column marks a multi-buy, so it is inferred only for items that the price scanner added. */
export function isMultiBuyItem(item: ItemDraft): boolean {
  return item.source === 'ocr' && hasRoundingDiscount(item);
}

export function countUnpricedItems(items: Item[]): number {
  return items.filter(item => item.needsPrice).length;
}
