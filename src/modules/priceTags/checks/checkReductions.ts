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
const MAX_FORMER_RATIO = 4;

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

/** "499" beside "was $799.99" has no raised cents. */
function selectPlausibleValue(amount: Amount, amounts: Amount[]): Amount {
  const former = amounts.find(
    other =>
      hasRole(other, 'previous', 'reference') &&
      isExplicitAmount(other) &&
      canShareTag(other.token, amount.token),
  );
  const formerMinor = former ? getLikeliestValue(former) : 0;
  const valueMinor = amount.valuesMinor.find(
    value => value < formerMinor && value * MAX_FORMER_RATIO > formerMinor,
  );
  return valueMinor && !amount.checkResult
    ? { ...amount, valuesMinor: [valueMinor] }
    : amount;
}

/** 40% off 69.00 is 41.40, so "41" is a rounded price or has lost its cents. */
function checkReducedPrice({ price, former, difference }: Reduction): Amount {
  const priceMinor = getLikeliestValue(price);
  const exactMinor =
    (getLikeliestValue(former) * (100 - Number(difference.text))) / 100;
  const isAmbiguous =
    Number.isInteger(exactMinor) &&
    exactMinor !== priceMinor &&
    String(exactMinor).slice(0, -2) === price.token.text;
  return isAmbiguous
    ? {
        ...price,
        valuesMinor: [priceMinor, exactMinor],
        checkResult: 'contradicted',
      }
    : { ...price, valuesMinor: [priceMinor], checkResult: 'confirmed' };
}

/**
 * Where a saving or a percentage links two prices, confirms both, labels the higher
 * one as the former price, and excludes the percentage.
 */
export function checkReductions(
  uncheckedAmounts: Amount[],
  tokens: Token[],
): Amount[] {
  const amounts = uncheckedAmounts.map(amount =>
    selectPlausibleValue(amount, uncheckedAmounts),
  );
  const reduction = findReduction(amounts, tokens);
  return amounts.map(amount => {
    if (amount === reduction?.price) {
      return checkReducedPrice(reduction);
    }
    if (amount === reduction?.former) {
      const former = amount.context ? amount : assignRole(amount, 'reference');
      return { ...former, checkResult: 'confirmed' };
    }
    return amount.token === reduction?.difference
      ? assignRole(amount, 'saving')
      : amount;
  });
}
