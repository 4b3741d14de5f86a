import type { ProductCode, ScannedCode } from '../codes/types';
import { createItemDraft } from './items';
import type { Item, ItemDraft, ProductPurchase } from './types';

/** The payload's own name and price take precedence over `lastPurchase`. */
export function createCodeDraft(
  code: ScannedCode,
  product: ProductCode,
  lastPurchase: ProductPurchase | null,
  fallbackName: string,
): ItemDraft {
  const recalledPriceMinor = product.isWeighedGoods
    ? undefined
    : lastPurchase?.unitPriceMinor;
  return createItemDraft({
    name: product.explicitName ?? lastPurchase?.name ?? fallbackName,
    unitPriceMinor: product.priceMinor ?? recalledPriceMinor,
    codeValue: code.value,
    codeFormat: code.format,
    productKey: product.productKey,
    source: 'code',
  });
}

/** The item whose quantity rises instead of adding `draft`: the same product at the same price. */
export function findMatchingItem(
  items: Item[],
  draft: ItemDraft,
  { isWeighedGoods }: ProductCode,
): Item | undefined {
  if (isWeighedGoods) {
    return undefined;
  }
  return items.find(
    item =>
      item.needsPrice === draft.needsPrice &&
      item.productKey === draft.productKey &&
      item.unitPriceMinor === draft.unitPriceMinor,
  );
}
