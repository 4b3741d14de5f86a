import { multiplyAmount } from '../../checkout/amounts';
import type { PackageSize } from '../../checkout/types';
import { UNIT_SIZES, type MeasuredUnit } from '../../checkout/units';
import { hasRole, isExplicitAmount, type Amount } from '../amounts/amount';
import { isInScanRange } from '../amounts/amountForms';
import { applyCaptions, type Caption } from '../amounts/applyCaptions';
import { isPriceRole } from '../amounts/contextRules';
import { matchPriceContext } from '../amounts/matchContext';
import { canShareTag, isLikelyOnAnotherTag } from '../lines/textLayout';
import type { TagCurrency } from '../tagCurrency';
import { MIN_RELATIVE_SCORE, selectPrices } from './rankPrices';
import type { ScoredAmount } from './scoreAmounts';

function isSameSize(size: PackageSize, other?: PackageSize | null): boolean {
  return size.unit === other?.unit && size.amount === other.amount;
}

/** A measure that is no sale unit, such as 100 ml, is sold by the kilogram or litre. */
function getSaleUnit(measure: PackageSize): MeasuredUnit {
  const units = Object.keys(UNIT_SIZES) as MeasuredUnit[];
  return (
    units.find(unit => isSameSize(measure, UNIT_SIZES[unit])) ??
    (measure.unit === 'g' ? 'kg' : 'l')
  );
}

/** False for previous prices, smaller inexplicit numbers and neighbouring tags. */
function isItemPrice(price: ScoredAmount, weightPrice: ScoredAmount): boolean {
  const isNeighbour =
    isLikelyOnAnotherTag(weightPrice.token, price.token) &&
    price.score < weightPrice.score * MIN_RELATIVE_SCORE;
  const isCurrentPrice =
    isExplicitAmount(price) && !hasRole(price, 'previous', 'reference');
  return (
    !isNeighbour &&
    (isCurrentPrice || price.token.height >= weightPrice.token.height)
  );
}

/**
 * On a tag for loose goods, returns the unit prices as the prices of one
 * `saleUnit`. Null when the tag prices an item.
 */
export function findWeightPrices(
  amounts: Amount[],
  scoredAmounts: ScoredAmount[],
  captions: Caption[],
  currency: TagCurrency,
): { saleUnit: MeasuredUnit; amounts: Amount[] } | null {
  const weightPrice = scoredAmounts.find(({ context }) => context?.measure);
  const measure = weightPrice?.context?.measure;
  if (
    !measure ||
    selectPrices(scoredAmounts).some(price => isItemPrice(price, weightPrice))
  ) {
    return null;
  }
  const saleUnit = getSaleUnit(measure);
  const factor = UNIT_SIZES[saleUnit].amount / measure.amount;
  const prices = amounts
    .filter(
      amount =>
        canShareTag(amount.token, weightPrice.token) &&
        (isSameSize(measure, amount.context?.measure) ||
          hasRole(amount, 'previous', 'reference')),
    )
    .map(amount => ({
      ...amount,
      valuesMinor: amount.valuesMinor
        .map(value => multiplyAmount(value, factor, currency.fractionDigits))
        .filter(value => isInScanRange(value, currency)),
      context: hasRole(amount, 'unitPrice')
        ? matchPriceContext(amount.token)
        : amount.context,
    }));
  const priceCaptions = captions.filter(
    ({ context }) => isPriceRole(context.role) && context.quantity === 1,
  );
  return { saleUnit, amounts: applyCaptions(prices, priceCaptions) };
}
