import { createLazyValue } from '../../createLazyValue';
import { compilePhrases } from '../../vocabulary/phrases';
import {
  assignRole,
  hasRole,
  isExplicitAmount,
  isUnqualified,
} from '../amounts/amount';
import type { TagLine } from '../lines/normalizeLines';
import { canShareTag, hasAdjacentText } from '../lines/textLayout';
import type { ScoredAmount } from '../ranking/scoreAmounts';

/** The smallest share of a meal's price that its main item costs. */
const MIN_ITEM_RATIO = 0.4;

const getMealPattern = createLazyValue(
  () => new RegExp(compilePhrases(['{meal}'])),
);

/**
 * "Menu" and "combo" also occur in product names, so they mark a meal deal only
 * on a tag that has a lower price too.
 */
export function inferMealDeals(
  prices: ScoredAmount[],
  lines: TagLine[],
): ScoredAmount[] {
  return prices.map(price => {
    const isMealDeal =
      (isUnqualified(price) || hasRole(price, 'single')) &&
      price.checkResult !== 'confirmed' &&
      prices.some(
        item =>
          isUnqualified(item) &&
          isExplicitAmount(item) &&
          item.token !== price.token &&
          item.amountMinor < price.amountMinor &&
          item.amountMinor >= price.amountMinor * MIN_ITEM_RATIO &&
          canShareTag(item.token, price.token),
      ) &&
      hasAdjacentText(price.token, lines, getMealPattern());
    return isMealDeal ? assignRole(price, 'mealDeal') : price;
  });
}
