import { ExactDecimal } from '../money/minorUnits';
import type { MinorAmount } from '../money/types';
import { roundToStep } from './amounts';
import type {
  BuyGetOffer,
  FractionDigits,
  ItemPricing,
  MultiBuyOffer,
  Offer,
  QuantityTierOffer,
} from './types';

/** An offer that applies to full sets of whole units. */
export type SetOffer = MultiBuyOffer | BuyGetOffer;

export function getSetSize(offer: SetOffer): number {
  return offer.type === 'multiBuy'
    ? offer.count
    : offer.buyCount + offer.getCount;
}

/** Equal offers have equal keys, whatever the order of their properties. */
export function getOfferKey(offer: Offer): string {
  switch (offer.type) {
    case 'multiBuy':
      return `${offer.count}=${offer.totalMinor}`;
    case 'buyGet':
      return `${offer.buyCount}+${offer.getCount}-${Number(offer.percent)}%`;
    case 'quantityTier':
      return offer.tiers
        .map(tier => `${tier.minQuantity}@${tier.unitPriceMinor}`)
        .sort()
        .join();
  }
}

/** The single price of a tag that prints only a multi-buy: 3 for 5.00 gives 1.67. */
export function deriveUnitPrice(
  { count, totalMinor }: Omit<MultiBuyOffer, 'type'>,
  fractionDigits: FractionDigits,
): MinorAmount {
  return roundToStep(
    ExactDecimal.div(totalMinor, count),
    fractionDigits,
    ExactDecimal.ROUND_UP,
  );
}

/** The lowest of `unitPriceMinor` and the prices of the tiers that `quantity` reaches. */
export function getTierPrice(
  { tiers }: QuantityTierOffer,
  unitPriceMinor: MinorAmount,
  quantity: number,
): MinorAmount {
  return Math.min(
    unitPriceMinor,
    ...tiers
      .filter(tier => quantity >= tier.minQuantity)
      .map(tier => tier.unitPriceMinor),
  );
}

/**
 * The quantity that completes the started set or reaches the next tier. Null
 * when every set is complete or no tier remains.
 */
export function getNextOfferQuantity(
  offer: Offer,
  quantity: number,
): number | null {
  if (offer.type === 'quantityTier') {
    const thresholds = offer.tiers
      .map(tier => tier.minQuantity)
      .filter(minQuantity => minQuantity > quantity);
    return thresholds.length > 0 ? Math.min(...thresholds) : null;
  }
  const setSize = getSetSize(offer);
  const nextQuantity = Math.ceil(quantity / setSize) * setSize;
  return nextQuantity > quantity ? nextQuantity : null;
}

/** How far the `lines` of one group are into `offer`. */
export function getOfferProgress(
  offer: Offer,
  lines: Pick<ItemPricing, 'unitPriceMinor' | 'quantity'>[],
) {
  const quantity = ExactDecimal.sum(...lines.map(line => line.quantity));
  const priceMinor = Math.max(...lines.map(line => line.unitPriceMinor));
  const isTier = offer.type === 'quantityTier';
  const threshold = isTier
    ? Math.min(...offer.tiers.map(tier => tier.minQuantity))
    : getSetSize(offer);
  return {
    /** Until the offer first applies. */
    missingQuantity: Math.max(0, -quantity.minus(threshold).toNumber()),
    /** The units outside full sets. */
    extraCount: isTier ? 0 : quantity.toNumber() % threshold,
    isCheaper: isTier
      ? getTierPrice(offer, priceMinor, Infinity) < priceMinor
      : offer.type === 'buyGet' || offer.totalMinor < offer.count * priceMinor,
  };
}
