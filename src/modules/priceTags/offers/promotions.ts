import { MAX_OFFER_TIERS } from '../../checkout/limits';
import type { FractionDigits, Offer } from '../../checkout/types';
import type { MinorAmount } from '../../money/types';

/** An offer that a tag states relative to the price of one unit. */
export type Promotion = (
  unitPriceMinor: MinorAmount,
  fractionDigits: FractionDigits,
) => Offer;

const FREE_PERCENT = 100;

export function createBuyGet(
  buyCount: number,
  getCount: number,
  percent = FREE_PERCENT,
): Promotion | null {
  return buyCount > 0 && getCount > 0
    ? () => ({ type: 'buyGet', buyCount, getCount, percent: String(percent) })
    : null;
}

/**
 * `count` units for the price of `otherCount`. More than half free is a multi-buy
 * that lost its currency sign: "5 for 1".
 */
export function createFreeUnits({
  count = 0,
  otherCount = 0,
}): Promotion | null {
  return otherCount * 2 >= count
    ? createBuyGet(otherCount, count - otherCount)
    : null;
}

/** `count` units for the price of `paidCount`, plus `extraMinor`. */
export function createSetPrice(
  count: number,
  paidCount: number,
  extraMinor: MinorAmount,
): Promotion | null {
  return count > 1
    ? unitPriceMinor => ({
        type: 'multiBuy',
        count,
        totalMinor: unitPriceMinor * paidCount + extraMinor,
      })
    : null;
}

export function createTier(
  minQuantity: number,
  getSaving: (...parameters: Parameters<Promotion>) => MinorAmount,
): Promotion | null {
  return minQuantity > 1
    ? (priceMinor, fractionDigits) => {
        const unitPriceMinor =
          priceMinor - getSaving(priceMinor, fractionDigits);
        return {
          type: 'quantityTier',
          tiers: [{ minQuantity, unitPriceMinor }],
        };
      }
    : null;
}

/** Appends the higher tiers of `next` to `promotion`, where both are quantity tiers. */
export function appendTiers(promotion: Promotion, next: Promotion): Promotion {
  return (...parameters) => {
    const offer = promotion(...parameters);
    const nextOffer = next(...parameters);
    if (offer.type !== 'quantityTier' || nextOffer.type !== 'quantityTier') {
      return offer;
    }
    const higherTiers = nextOffer.tiers.filter(
      ({ minQuantity, unitPriceMinor }) =>
        unitPriceMinor > 0 &&
        offer.tiers.every(tier => tier.minQuantity < minQuantity),
    );
    const tiers = [...offer.tiers, ...higherTiers].slice(0, MAX_OFFER_TIERS);
    return { ...offer, tiers };
  };
}
