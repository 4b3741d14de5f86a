import { deriveUnitPrice } from '../checkout/offers';
import type { AmountSyntax } from '../money/types';
import { isExplicitAmount, isPriceRole } from './classifyAmounts';
import type { ScoredAmount } from './scoreAmounts';
import { isOnAnotherTag } from './textLayout';
import type { PriceCandidate, PriceLabel } from './types';
import { YEN_TAX_PERCENTAGES } from './vocabulary';

export interface RankedCandidate {
  amount: ScoredAmount;
  candidate: PriceCandidate;
}

const MAX_CANDIDATE_COUNT = 4;
/** Below this share of another amount's score, an amount is negligible. */
const MIN_RELATIVE_SCORE = 0.4;

function getOfferLabel({ context }: ScoredAmount): PriceLabel {
  const role = context?.role;
  return role === 'loyalty' || role === 'quantityTier' || role === 'multiBuy'
    ? role
    : null;
}

function isUnqualified({ context }: ScoredAmount): boolean {
  return !context || context.role === 'current';
}

function getLabel(amount: ScoredAmount, prices: ScoredAmount[]): PriceLabel {
  const plainPrice = prices.find(isUnqualified);
  const hasOffer = prices.some(getOfferLabel);
  const role = amount.context?.role;
  if (role === 'previous' || role === 'regular') {
    return role;
  }
  if (
    role === 'reference' &&
    plainPrice &&
    plainPrice.score >= amount.score * MIN_RELATIVE_SCORE
  ) {
    return 'previous';
  }
  const isRegular = hasOffer && (role === 'reference' || amount === plainPrice);
  return isRegular ? 'regular' : getOfferLabel(amount);
}

function getQuantity({ context }: ScoredAmount): number {
  return context?.quantity ?? 1;
}

function removeDuplicates(prices: ScoredAmount[]): ScoredAmount[] {
  return prices.filter(
    (price, index) =>
      index ===
      prices.findIndex(
        other =>
          other.amountMinor === price.amountMinor &&
          getQuantity(other) === getQuantity(price),
      ),
  );
}

/** Shops print the exact product, or round it to a whole yen in either direction. */
function isTaxIncludedPrice(gross: ScoredAmount, net: ScoredAmount): boolean {
  return YEN_TAX_PERCENTAGES.some(percentage => {
    const exactMinor = (net.amountMinor * (100 + percentage)) / 100;
    const toleranceMinor = gross.amountMinor % 100 === 0 ? 100 : 1;
    return Math.abs(gross.amountMinor - exactMinor) < toleranceMinor;
  });
}

/** True when the till more likely charges `price` than the taller `leader`. */
function isChargedInstead(
  price: ScoredAmount,
  leader: ScoredAmount,
  { currencySymbol, fractionDigits }: AmountSyntax,
): boolean {
  // Japanese tags print the price before tax largest.
  if (fractionDigits === 0 && /[¥円]/.test(currencySymbol)) {
    return isTaxIncludedPrice(price, leader);
  }
  // A tier below half price is that of a second unit only, or has lost a digit.
  return (
    leader.context?.role === 'quantityTier' &&
    price.context !== null &&
    ['regular', 'reference', 'current'].includes(price.context.role) &&
    leader.amountMinor * 2 < price.amountMinor
  );
}

function preferChargedPrice(
  prices: ScoredAmount[],
  syntax: AmountSyntax,
): ScoredAmount[] {
  const [leader, ...others] = prices;
  const charged =
    leader &&
    others.find(
      price =>
        price.amountMinor === price.valuesMinor[0] &&
        isChargedInstead(price, leader, syntax),
    );
  return charged
    ? [charged, ...prices.filter(price => price !== charged)]
    : prices;
}

/** Selects, labels and orders the chips. `amounts` are sorted by score. */
export function rankCandidates(
  amounts: ScoredAmount[],
  syntax: AmountSyntax,
): RankedCandidate[] {
  const bestScore =
    amounts.find(({ context }) => isPriceRole(context?.role) || context?.unit)
      ?.score ?? 0;
  const prices = removeDuplicates(
    amounts.filter(
      amount =>
        isPriceRole(amount.context?.role) &&
        (isExplicitAmount(amount) ||
          amount.score >= bestScore * MIN_RELATIVE_SCORE),
    ),
  );
  const ranked = preferChargedPrice(prices, syntax).map(amount => ({
    amount,
    candidate: {
      amountMinor: amount.amountMinor,
      quantity: getQuantity(amount),
      unitPriceMinor: deriveUnitPrice(
        { count: getQuantity(amount), totalMinor: amount.amountMinor },
        syntax.fractionDigits,
      ),
      offer:
        getQuantity(amount) > 1
          ? {
              type: 'multiBuy' as const,
              count: getQuantity(amount),
              totalMinor: amount.amountMinor,
            }
          : null,
      referencePriceMinor: null,
      confidence: amount.form.weight * Math.min(1, amount.score / bestScore),
      label: getLabel(amount, prices),
      frame: amount.token.frame,
    },
  }));
  return [
    ...ranked.filter(({ candidate }) => candidate.label !== 'previous'),
    ...ranked.filter(({ candidate }) => candidate.label === 'previous'),
  ].slice(0, MAX_CANDIDATE_COUNT);
}

/**
 * Returns the per-weight price of a tag whose `candidates` are only previous
 * prices, smaller inexplicit numbers and prices on neighbouring tags.
 */
export function findWeightPrice(
  amounts: ScoredAmount[],
  candidates: RankedCandidate[],
): ScoredAmount | undefined {
  const weightPrice = amounts.find(({ context }) => context?.unit);
  if (!weightPrice) {
    return undefined;
  }
  const hasItemPrice = candidates.some(({ amount }) => {
    const role = amount.context?.role;
    const isNeighbour =
      isOnAnotherTag(weightPrice.token, amount.token) &&
      amount.score < weightPrice.score * MIN_RELATIVE_SCORE;
    const isCurrentPrice =
      isExplicitAmount(amount) && role !== 'previous' && role !== 'reference';
    return (
      !isNeighbour &&
      (isCurrentPrice || amount.token.height >= weightPrice.token.height)
    );
  });
  return hasItemPrice ? undefined : weightPrice;
}
