import {
  getUnitCount,
  hasRole,
  isExplicitAmount,
  isPrice,
  isUnqualified,
} from '../amounts/amount';
import { canShareTag } from '../lines/textLayout';
import type { PriceLabel } from '../types';
import type { ScoredAmount } from './scoreAmounts';

export interface RankedPrice extends ScoredAmount {
  label: PriceLabel;
}

/** Below this share of another amount's score, an amount is negligible. */
export const MIN_RELATIVE_SCORE = 0.4;
const MAX_PRICE_COUNT = 8;
/** How many times a conditional price its regular price can be, without and with a label. */
const MAX_REGULAR_RATIOS = { unlabelled: 2.2, labelled: 10 };
const LABELLED_REGULAR_WEIGHT = 1.6;
const TRAILING_LABELS: PriceLabel[] = ['previous', 'mealDeal'];

/** The label of a price that not every shopper pays for one unit. */
function getConditionLabel({ context }: ScoredAmount): PriceLabel {
  const role = context?.role;
  return role === 'loyalty' ||
    role === 'quantityTier' ||
    role === 'multiBuy' ||
    role === 'beforeTax'
    ? role
    : null;
}

/** The distinct prices among `amounts`, which are sorted by score. */
export function selectPrices(amounts: ScoredAmount[]): ScoredAmount[] {
  const bestScore =
    amounts.find(amount => isPrice(amount) || amount.context?.measure)?.score ??
    0;
  const hasCondition = amounts.some(getConditionLabel);
  return amounts
    .filter(
      amount =>
        isPrice(amount) &&
        amount.score > 0 &&
        (isExplicitAmount(amount) ||
          amount.score >= bestScore * MIN_RELATIVE_SCORE ||
          (hasCondition &&
            hasRole(amount, 'regular', 'single', 'reference') &&
            amount.amountMinor === amount.valuesMinor[0])),
    )
    .filter(
      (price, index, prices) =>
        index ===
        prices.findIndex(
          other =>
            other.amountMinor === price.amountMinor &&
            getUnitCount(other) === getUnitCount(price),
        ),
    )
    .slice(0, MAX_PRICE_COUNT);
}

/** What one unit costs on the tag of `conditional`, without its condition. */
function findRegularPrice(
  conditional: ScoredAmount,
  prices: ScoredAmount[],
): ScoredAmount | undefined {
  const isLabelled = (price: ScoredAmount) =>
    hasRole(price, 'regular', 'single', 'reference');
  const getWeight = (price: ScoredAmount) =>
    price.score * (price.context ? LABELLED_REGULAR_WEIGHT : 1);
  return prices
    .filter(price => {
      const ratio =
        (price.amountMinor * getUnitCount(conditional)) /
        conditional.amountMinor;
      return (
        (isLabelled(price) || isUnqualified(price)) &&
        price.token !== conditional.token &&
        canShareTag(price.token, conditional.token) &&
        ratio >= 1 &&
        ratio <= MAX_REGULAR_RATIOS[price.context ? 'labelled' : 'unlabelled']
      );
    })
    .sort((first, second) => getWeight(second) - getWeight(first))[0];
}

function getLabel(price: ScoredAmount, prices: ScoredAmount[]): PriceLabel {
  const role = price.context?.role;
  if (role === 'previous' || role === 'regular' || role === 'mealDeal') {
    return role;
  }
  const isSuperseded =
    role === 'reference' &&
    prices.some(
      other =>
        isUnqualified(other) &&
        other.score >= price.score * MIN_RELATIVE_SCORE &&
        (other.amountMinor < price.amountMinor || other.score > price.score),
    );
  return isSuperseded ? 'previous' : getConditionLabel(price);
}

/**
 * Labels and orders `prices`, which are sorted by score. The first is what one
 * unit costs without a card, even where a conditional price is printed larger.
 */
export function rankPrices(prices: ScoredAmount[]): RankedPrice[] {
  const labelled = prices.map(price => ({
    ...price,
    label: getLabel(price, prices),
  }));
  const current = labelled.filter(
    ({ label }) => !TRAILING_LABELS.includes(label),
  );
  const trailing = labelled.filter(price => !current.includes(price));
  const [topCandidate] = current;
  if (!topCandidate) {
    return trailing.filter(({ label }) => label === 'previous');
  }
  const regular = getConditionLabel(topCandidate)
    ? findRegularPrice(topCandidate, current)
    : topCandidate;
  if (!regular) {
    return [...current, ...trailing];
  }
  const others = current.filter(price => price !== regular);
  const hasReducedPrice = others.some(
    price =>
      hasRole(price, 'loyalty', 'quantityTier') &&
      canShareTag(price.token, regular.token),
  );
  return [
    { ...regular, label: hasReducedPrice ? 'regular' : null },
    ...others,
    ...trailing,
  ];
}
