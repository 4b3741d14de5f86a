import {
  assignRole,
  getLikeliestValue,
  hasRole,
  isExplicitAmount,
  isPrice,
  type Amount,
} from '../amounts/amount';
import { getDigits, type Token } from '../amounts/extractTokens';
import { canShareTag } from '../lines/textLayout';

interface Reduction {
  price: Amount;
  former: Amount;
  /** The number that states the difference between the two. */
  difference: Token;
}

const MAX_CHECKED_PRICE_COUNT = 5;
const MIN_PERCENT = 10;

/** True when `token` is the percentage by which `former` was reduced to `price`. */
function isPercentageOf(token: Token, price: Amount, former: Amount): boolean {
  const percent =
    100 * (1 - getLikeliestValue(price) / getLikeliestValue(former));
  const printedPercent = Number(getDigits(token.text).slice(0, 2));
  const error = Math.abs(percent - printedPercent);
  // An engine drops a large "%", or reads it as digits: "40", "409", "40" and "10".
  const isUnmarkedPercent =
    !token.marker &&
    /^\d[05]:?\d{0,2}$/.test(token.text) &&
    token.height > former.token.height &&
    error < 0.3;
  return (
    printedPercent >= MIN_PERCENT &&
    (/^ ?%/.test(token.after)
      ? token.text.length === 2 && error < 1
      : isUnmarkedPercent)
  );
}

function findReduction(amounts: Amount[], tokens: Token[]): Reduction | null {
  const prices = amounts.filter(isPrice).slice(0, MAX_CHECKED_PRICE_COUNT);
  for (const price of prices) {
    for (const former of prices.filter(isExplicitAmount)) {
      const savingMinor = getLikeliestValue(former) - getLikeliestValue(price);
      const difference =
        savingMinor > 0 &&
        canShareTag(price.token, former.token) &&
        (amounts.find(
          amount =>
            hasRole(amount, 'saving') &&
            amount.valuesMinor.includes(savingMinor),
        )?.token ??
          tokens.find(
            token =>
              token !== price.token && isPercentageOf(token, price, former),
          ));
      if (difference) {
        return { price, former, difference };
      }
    }
  }
  return null;
}

/**
 * Where a saving or a percentage links two prices, confirms both, labels the higher
 * one as the former price, and removes the percentage from `amounts`.
 */
export function checkReductions(amounts: Amount[], tokens: Token[]): Amount[] {
  const reduction = findReduction(amounts, tokens);
  if (!reduction) {
    return amounts;
  }
  const { price, former, difference } = reduction;
  return amounts
    .filter(({ token }) => token !== difference)
    .map(amount => {
      if (amount !== price && amount !== former) {
        return amount;
      }
      return {
        ...(amount === former && !amount.context
          ? assignRole(amount, 'reference')
          : amount),
        valuesMinor: [getLikeliestValue(amount)],
        verdict: 'confirmed',
      };
    });
}
