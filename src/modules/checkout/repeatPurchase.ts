import type { Purchase } from '../products/types';
import type { ItemDraft } from '../trips/types';
import type { TripPricing } from './types';

/** What a new item takes from an earlier purchase. Its offer and discount have expired. */
export function getRepeatFields(
  purchase: Purchase,
  { taxRates }: Pick<TripPricing, 'taxRates'>,
): Partial<ItemDraft> {
  const { unitPriceMinor, saleUnit, depositMinor, packageSize, taxRateIndex } =
    purchase;
  return {
    unitPriceMinor,
    saleUnit,
    depositMinor,
    packageSize,
    ...(purchase.hasTaxChoice &&
      taxRates.length > 0 && {
        taxRateIndex:
          taxRateIndex && Math.min(taxRateIndex, taxRates.length - 1),
      }),
  };
}
