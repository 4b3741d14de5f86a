import { DEFAULT_PRICING } from '../checkout/itemPricing';
import { getDefaultTaxRateIndex, type TaxPreferences } from './taxRates';
import type { Item, ItemDraft } from './types';

/**
 * A draft without `unitPriceMinor` needs a price, and one without `taxRateIndex`
 * takes the default of `trip`.
 */
export function createItemDraft(
  fields: Partial<ItemDraft> = {},
  trip?: TaxPreferences,
): ItemDraft {
  return {
    name: null,
    notes: null,
    ...DEFAULT_PRICING,
    taxRateIndex: trip ? getDefaultTaxRateIndex(trip) : null,
    packageSize: null,
    codeValue: null,
    codeFormat: null,
    productKey: null,
    source: 'manual',
    needsPrice: fields.unitPriceMinor === undefined,
    ...fields,
    unitPriceMinor: fields.unitPriceMinor ?? 0,
  };
}

export function countUnpricedItems(items: Item[]): number {
  return items.filter(item => item.needsPrice).length;
}
