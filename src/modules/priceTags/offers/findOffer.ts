import { DEFAULT_PRICING } from '../../checkout/itemPricing';
import { MAX_OFFER_TIERS } from '../../checkout/limits';
import { calculateSingleLine } from '../../checkout/lineTotals';
import { getNextOfferQuantity } from '../../checkout/offers';
import type { FractionDigits, Offer } from '../../checkout/types';
import type { MinorAmount } from '../../money/types';
import { getUnitCount, hasRole } from '../amounts/amount';
import { canShareTag } from '../lines/textLayout';
import type { ScoredAmount } from '../ranking/scoreAmounts';
import type { PrintedPromotion } from './extractPromotion';

/** What a tag says about buying several units. */
export interface OfferSources {
  /** Highest score first. */
  prices: ScoredAmount[];
  promotion: PrintedPromotion | null;
  fractionDigits: FractionDigits;
}

/** An offer below this share of the single price has lost a digit. */
const MIN_PRICE_RATIO = 0.25;

/** The smallest quantity to which `offer` applies, and what it costs. */
export function calculateOfferSet(
  offer: Offer,
  unitPriceMinor: MinorAmount,
  fractionDigits: FractionDigits,
): { quantity: number; totalMinor: MinorAmount } {
  const quantity = getNextOfferQuantity(offer, 1) ?? 1;
  const { netMinor } = calculateSingleLine(
    { ...DEFAULT_PRICING, unitPriceMinor, offer, quantity },
    fractionDigits,
  );
  return { quantity, totalMinor: netMinor };
}

/** True when `quantity` units for `totalMinor` is a credible reduction of `unitPriceMinor`. */
export function isPlausibleReduction(
  { quantity, totalMinor }: { quantity: number; totalMinor: MinorAmount },
  unitPriceMinor: MinorAmount,
): boolean {
  const ratio = totalMinor / (quantity * unitPriceMinor);
  return ratio < 1 && ratio >= MIN_PRICE_RATIO;
}

export function createMultiBuy(price: ScoredAmount): Offer {
  const totalMinor = price.amountMinor;
  return { type: 'multiBuy', count: getUnitCount(price), totalMinor };
}

function listTierOffers(price: ScoredAmount, others: ScoredAmount[]): Offer[] {
  const tiers = others
    .filter(other => hasRole(other, 'quantityTier'))
    .map(({ context, amountMinor }) => ({
      minQuantity: context?.quantity ?? 1,
      unitPriceMinor: amountMinor,
    }))
    .filter(
      ({ minQuantity, unitPriceMinor }, index, all) =>
        minQuantity > 1 &&
        index === all.findIndex(tier => tier.minQuantity === minQuantity) &&
        isPlausibleReduction(
          { quantity: 1, totalMinor: unitPriceMinor },
          price.amountMinor,
        ),
    )
    .slice(0, MAX_OFFER_TIERS)
    .sort((first, second) => first.minQuantity - second.minQuantity);
  return tiers.length > 0 ? [{ type: 'quantityTier', tiers }] : [];
}

/** The offer that applies when one unit costs `price`. */
export function findOffer(
  price: ScoredAmount,
  { prices, promotion, fractionDigits }: OfferSources,
): Offer | null {
  const others = prices.filter(({ token }) => canShareTag(token, price.token));
  const printedOffers = [
    ...others.filter(other => hasRole(other, 'multiBuy')).map(createMultiBuy),
    ...listTierOffers(price, others),
  ];
  const statedOffers = promotion?.lines.some(line =>
    canShareTag(line, price.token),
  )
    ? [promotion.createOffer(price.amountMinor, fractionDigits)]
    : [];
  // Beside free units, a printed price is only their average. A stated saving or
  // percentage only describes it.
  const offers =
    statedOffers[0]?.type === 'buyGet' || printedOffers.length === 0
      ? statedOffers
      : printedOffers;
  const offer = offers.find(candidate =>
    isPlausibleReduction(
      calculateOfferSet(candidate, price.amountMinor, fractionDigits),
      price.amountMinor,
    ),
  );
  return offer ?? null;
}
