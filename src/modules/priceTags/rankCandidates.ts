import type { AmountSyntax } from '../money/types';
import { isExplicitAmount, isPriceRole } from './classifyAmounts';
import type { ScoredAmount } from './scoreAmounts';
import type { PriceCandidate, PriceLabel } from './types';
import { YEN_TAX_PERCENTAGES } from './vocabulary';

export interface RankedCandidate {
  amount: ScoredAmount;
  candidate: PriceCandidate;
}

const MAX_CANDIDATE_COUNT = 4;
/** An inexplicit number is noise below this share of the best score. */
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
  if (role === 'reference' && plainPrice) {
    return 'previous';
  }
  const isRegular = hasOffer && (role === 'reference' || amount === plainPrice);
  return isRegular ? 'regular' : getOfferLabel(amount);
}

function getQuantity({ context }: ScoredAmount): number {
  return context?.quantity ?? 1;
}

function removeDuplicates(prices: ScoredAmount[]): ScoredAmount[] {
  const keys = prices.map(
    price => `${getQuantity(price)}/${price.amountMinor}`,
  );
  return prices.filter((_, index) => keys.indexOf(keys[index] ?? '') === index);
}

/** Shops print the exact product, or round it to a whole yen in either direction. */
function isTaxIncludedPrice(gross: ScoredAmount, net: ScoredAmount): boolean {
  return YEN_TAX_PERCENTAGES.some(percentage => {
    const exactMinor = (net.amountMinor * (100 + percentage)) / 100;
    const toleranceMinor = gross.amountMinor % 100 === 0 ? 100 : 1;
    return Math.abs(gross.amountMinor - exactMinor) < toleranceMinor;
  });
}

/** Japanese tags print the price before tax largest, but the till charges the other. */
function preferTaxIncludedPrice(prices: ScoredAmount[]): ScoredAmount[] {
  const [net, ...others] = prices;
  const gross = net && others.find(price => isTaxIncludedPrice(price, net));
  return gross ? [gross, ...prices.filter(price => price !== gross)] : prices;
}

/** Selects, labels and orders the chips. `amounts` are sorted by score. */
export function rankCandidates(
  amounts: ScoredAmount[],
  { currencySymbol, fractionDigits }: AmountSyntax,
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
  const isYen = fractionDigits === 0 && /[¥円]/.test(currencySymbol);
  const ranked = (isYen ? preferTaxIncludedPrice(prices) : prices).map(
    amount => ({
      amount,
      candidate: {
        amountMinor: amount.amountMinor,
        quantity: getQuantity(amount),
        label: getLabel(amount, prices),
        frame: amount.token.frame,
      },
    }),
  );
  return [
    ...ranked.filter(({ candidate }) => candidate.label !== 'previous'),
    ...ranked.filter(({ candidate }) => candidate.label === 'previous'),
  ].slice(0, MAX_CANDIDATE_COUNT);
}

/**
 * Returns the per-weight price of a tag whose `candidates` are only previous
 * prices and less prominent, inexplicit numbers.
 */
export function findWeightPrice(
  amounts: ScoredAmount[],
  candidates: RankedCandidate[],
): ScoredAmount | undefined {
  const weightPrice = amounts.find(({ context }) => context?.unit);
  const hasItemPrice = candidates.some(
    ({ amount, candidate }) =>
      amount.token.height >= (weightPrice?.token.height ?? 0) ||
      (isExplicitAmount(amount) &&
        candidate.label !== 'previous' &&
        amount.context?.role !== 'reference'),
  );
  return hasItemPrice ? undefined : weightPrice;
}
