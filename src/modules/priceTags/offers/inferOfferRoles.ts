import { createLazyValue } from '../../createLazyValue';
import { compilePhrases } from '../../vocabulary/phrases';
import {
  assignRole,
  getUnitCount,
  hasRole,
  isUnqualified,
} from '../amounts/amount';
import { canShareTag } from '../lines/textLayout';
import type { ScoredAmount } from '../ranking/scoreAmounts';
import {
  calculateOfferSet,
  isPlausibleReduction,
  type OfferSources,
} from './findOffer';

/** The range of a multi-buy's total, as a share of its units' single prices. */
const MIN_TOTAL_RATIO = 0.55;
const MAX_TOTAL_RATIO = 0.97;

const getMinimumPattern = createLazyValue(
  () => new RegExp(compilePhrases(['{minimumCount}, {quantityTier}'])),
);

/** "2 Stück 3,00" beside 1,79, unlike "10 Stück 2,99" beside its price per piece. */
function isMultiBuyTotal(
  price: ScoredAmount,
  quantity: number,
  others: ScoredAmount[],
): boolean {
  return (
    quantity > 1 &&
    others.every(other => other.amountMinor < price.amountMinor) &&
    others.some(other => {
      const ratio = price.amountMinor / (quantity * other.amountMinor);
      return (
        (isUnqualified(other) || hasRole(other, 'single', 'reference')) &&
        ratio >= MIN_TOTAL_RATIO &&
        ratio <= MAX_TOTAL_RATIO
      );
    })
  );
}

/** True when `price` is the total, the average or the last unit of the promotion on `single`. */
function isPromotionResult(
  price: ScoredAmount,
  single: ScoredAmount,
  { promotion, fractionDigits }: OfferSources,
): boolean {
  if (!promotion) {
    return false;
  }
  const { quantity, totalMinor } = calculateOfferSet(
    promotion.createOffer(single.amountMinor, fractionDigits),
    single.amountMinor,
    fractionDigits,
  );
  const lastUnitMinor = totalMinor - (quantity - 1) * single.amountMinor;
  return [totalMinor, totalMinor / quantity, lastUnitMinor].some(
    resultMinor => Math.abs(resultMinor - price.amountMinor) <= 1,
  );
}

/** "Must buy 5" describes "5 for $10", not the higher price of one unit beside it. */
function exceedsMultiBuyRate(
  price: ScoredAmount,
  others: ScoredAmount[],
): boolean {
  return (
    hasRole(price, 'quantityTier') &&
    others.some(
      other =>
        hasRole(other, 'multiBuy') &&
        getUnitCount(other) === price.context?.quantity &&
        other.amountMinor / getUnitCount(other) < price.amountMinor - 1,
    )
  );
}

/** Where "ab 2 Stück je 1,49" is the only current price, one unit costs the 1,99 of "statt 1,99". */
function isReplacedByTier(
  price: ScoredAmount,
  others: ScoredAmount[],
): boolean {
  return (
    hasRole(price, 'previous') &&
    others.every(other => hasRole(other, 'quantityTier')) &&
    others.some(
      ({ context }) =>
        context &&
        context.quantity > 1 &&
        getMinimumPattern().test(context.phrase),
    )
  );
}

/**
 * Finds the conditional prices whose wording was not read, from the other prices
 * of their tag. Removes the prices that only restate the promotion.
 */
export function inferOfferRoles(sources: OfferSources): ScoredAmount[] {
  return sources.prices.flatMap(price => {
    const others = sources.prices.filter(
      ({ token }) => token !== price.token && canShareTag(token, price.token),
    );
    if (
      !hasRole(price, 'single') &&
      others.some(
        other =>
          !hasRole(other, 'previous', 'multiBuy') &&
          isPromotionResult(price, other, sources),
      )
    ) {
      return [];
    }
    if (
      exceedsMultiBuyRate(price, others) ||
      (!sources.promotion && isReplacedByTier(price, others))
    ) {
      return assignRole(price, 'single');
    }
    const quantity = price.context?.quantity ?? 1;
    if (isMultiBuyTotal(price, quantity, others)) {
      return assignRole(price, 'multiBuy', { quantity });
    }
    // A card is often named only by its logo, but "without card" is spelt out.
    const regular = others.find(
      other =>
        hasRole(other, 'regular', 'single') &&
        other.score < price.score &&
        isPlausibleReduction(
          { quantity: 1, totalMinor: price.amountMinor },
          other.amountMinor,
        ),
    );
    return regular && isUnqualified(price)
      ? assignRole(
          price,
          hasRole(regular, 'single') ? 'quantityTier' : 'loyalty',
        )
      : price;
  });
}
