import { createLazyValue } from '../../createLazyValue';
import type { MinorAmount } from '../../money/types';
import { expandTerms } from '../../vocabulary/phrases';
import {
  assignRole,
  getLikeliestValue,
  hasRole,
  isPrice,
  isUnqualified,
  type Amount,
} from '../amounts/amount';
import { canShareTag } from '../lines/textLayout';

/** "6 x 0,25 Pfand". The line break stands for the amount. */
const MULTIPLIER = /(\d+) ?x ?\n/;
/** An empty crate can cost more than the water in it, but not by much. */
const MAX_PRICE_RATIO = 3;

const getPatterns = createLazyValue(() => ({
  deposit: new RegExp(expandTerms('{deposit}')),
  included: new RegExp(expandTerms('^(?![^]*{excluded})[^]*{included}')),
  perContainer: new RegExp(expandTerms('{per} ?{container}')),
}));

/** Finds the deposit of "+10¢ refundable deposit", which is lower than the price. */
export function inferDeposits(amounts: Amount[]): Amount[] {
  const price = amounts.find(isPrice);
  return amounts.map(amount => {
    const text = `${amount.token.before}\n${amount.token.after}`;
    const isDeposit =
      price !== undefined &&
      (isUnqualified(amount) || hasRole(amount, 'fee')) &&
      getLikeliestValue(amount) * 2 < getLikeliestValue(price) &&
      getPatterns().deposit.test(text);
    return isDeposit ? assignRole(amount, 'deposit', { text }) : amount;
  });
}

/**
 * The deposit that the till adds to one unit at `price`. `containerCount` is the
 * number of bottles or cans in that unit.
 */
export function findDeposit(
  amounts: Amount[],
  price: Amount,
  containerCount: number,
): MinorAmount {
  const deposit = amounts.find(
    amount =>
      hasRole(amount, 'deposit') && canShareTag(amount.token, price.token),
  );
  if (!deposit?.context) {
    return 0;
  }
  const { included, perContainer } = getPatterns();
  const { text } = deposit.context;
  const count =
    MULTIPLIER.exec(text)?.[1] ??
    (perContainer.test(text) ? containerCount : 1);
  const depositMinor = getLikeliestValue(deposit) * Number(count);
  const priceMinor = getLikeliestValue(price);
  // "€2.25", and below it "€2.00 + €0.25 deposit"
  const isIncluded =
    included.test(text) ||
    amounts.some(
      amount =>
        amount !== deposit &&
        !hasRole(amount, 'unitPrice', 'loyalty', 'quantityTier') &&
        getLikeliestValue(amount) + depositMinor === priceMinor,
    );
  return isIncluded || depositMinor > priceMinor * MAX_PRICE_RATIO
    ? 0
    : depositMinor;
}
