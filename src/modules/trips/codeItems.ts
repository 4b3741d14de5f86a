import { isCountedLine } from '../checkout/itemPricing';
import { getRepeatFields } from '../checkout/repeatPurchase';
import type { ProductCode, ScannedCode } from '../codes/types';
import type { KnownProduct, Purchase } from '../products/types';
import type { Item, ItemDraft, Trip } from './types';

export interface CodeScan {
  code: ScannedCode;
  product: ProductCode;
  knownProduct: KnownProduct | null;
}

/** An offer holds only at its own store. Unnamed stores can be the same one. */
function canRecallOffer(purchase: Purchase, trip: Trip): boolean {
  return purchase.isSameStore || !purchase.storeName || !trip.storeName;
}

function recallPricing(
  { product, knownProduct }: CodeScan,
  trip: Trip,
): Partial<ItemDraft> {
  const purchase = knownProduct?.lastPurchase;
  const unitPriceMinor = product.priceMinor ?? undefined;
  if (!purchase) {
    return { unitPriceMinor };
  }
  const fields = getRepeatFields(purchase, trip);
  const isPriceRecalled =
    !product.isWeighedGoods &&
    (unitPriceMinor === undefined ||
      (unitPriceMinor === purchase.unitPriceMinor && isCountedLine(purchase)));
  return isPriceRecalled
    ? {
        ...fields,
        offer: canRecallOffer(purchase, trip) ? purchase.offer : null,
      }
    : // The price is that of this package, whose weight can differ.
      { ...fields, unitPriceMinor, saleUnit: 'each', packageSize: null };
}

/**
 * The fields of an item for `scan`, without a quantity or a discount. The payload's
 * own name and price take precedence over those of the last purchase.
 */
export function createCodeFields(
  scan: CodeScan,
  trip: Trip,
  fallbackName: string,
): Partial<ItemDraft> {
  const { code, product, knownProduct } = scan;
  return {
    ...recallPricing(scan, trip),
    name: product.explicitName ?? knownProduct?.name ?? fallbackName,
    codeValue: code.value,
    codeFormat: code.format,
    productKey: product.productKey,
    source: 'code',
  };
}

/** True when the recalled price is per weight, so that one unit would be a whole kilo. */
export function needsWeight({ product, knownProduct }: CodeScan): boolean {
  const purchase = knownProduct?.lastPurchase;
  return purchase && product.priceMinor === null && !product.isWeighedGoods
    ? !isCountedLine(purchase)
    : false;
}

export function selectProductItems(items: Item[], scan: CodeScan): Item[] {
  return items.filter(item => item.productId === scan.knownProduct?.productId);
}
