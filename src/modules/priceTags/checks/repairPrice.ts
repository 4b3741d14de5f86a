import { distance } from 'fastest-levenshtein';
import { UNIT_SIZES } from '../../checkout/units';
import { getLikeliestValue, type Amount } from '../amounts/amount';
import { isInScanRange } from '../amounts/amountForms';
import { getDigits } from '../amounts/extractTokens';
import type { PrintedSize } from '../product/findSizes';
import type { TagCurrency } from '../tagCurrency';
import type { Rate } from './readRate';

const MAX_UNIT_PRICE_PROMINENCE = 1.3;
/** In kilograms or litres. */
const COMMON_SIZE_FACTORS = [1, 0.5, 0.25, 0.75, 1.5, 2];
const TYPICAL_CENTS = [49, 50, 90, 95, 99];

/**
 * True when one misreading of `price` explains why it differs from `rate` × `factor`.
 * Large print is the more reliable, so a wrong or added digit counts only where no
 * single misreading of the rate explains the difference too.
 */
function isMisreading(price: Amount, rate: Rate, factor: number): boolean {
  const digits = String(Number(getDigits(price.token.text)));
  const expectedDigits = String(Math.round(rate.valueMinor * factor));
  const getRateDigits = (valueMinor: number) =>
    String(Math.round(valueMinor / rate.precisionMinor));
  const rateDistance = distance(
    getRateDigits(getLikeliestValue(price) / factor),
    getRateDigits(rate.valueMinor),
  );
  const hasLostCents =
    expectedDigits.slice(0, -2) === digits && !/\D/.test(price.token.text);
  return (
    hasLostCents ||
    (distance(expectedDigits, digits) === 1 &&
      (rateDistance > 1 ||
        (expectedDigits.length > digits.length && price.form.weight < 1)))
  );
}

/** The prices that the labelled unit prices and the sizes multiply to. */
function listImpliedPrices(
  rates: Rate[],
  sizes: PrintedSize[],
  currency: TagCurrency,
) {
  return rates.flatMap(rate =>
    sizes.flatMap(({ size, needsConfirmation }) => {
      const factor = size.amount / (rate.measure?.amount ?? 1);
      const valueMinor = Math.round(rate.valueMinor * factor);
      const isExact = factor * rate.precisionMinor <= 1;
      return !needsConfirmation &&
        rate.measure?.unit === size.unit &&
        isInScanRange(valueMinor, currency)
        ? { rate, size, factor, valueMinor, isExact }
        : [];
    }),
  );
}

/** "32" is what remains of 1.32 where any number, taken per kg or litre, gives that. */
function findLostInteger(
  { token }: Amount,
  rates: Rate[],
  sizes: PrintedSize[],
  currency: TagCurrency,
) {
  const assumedRates = rates.flatMap(rate =>
    [UNIT_SIZES.kg, UNIT_SIZES.l].map(measure => ({ ...rate, measure })),
  );
  return token.text.length === 2
    ? listImpliedPrices(assumedRates, sizes, currency).find(
        ({ isExact, valueMinor }) =>
          isExact && String(valueMinor).slice(1) === token.text,
      )
    : undefined;
}

/**
 * "19" beside 39.80 is what remains of 19.90, the price of half a kilogram or
 * litre. For tags whose size was not read.
 */
export function restoreCents(price: Amount, rates: Rate[]): Amount {
  const wholeMinor = getLikeliestValue(price);
  const valueMinor = rates
    .filter(({ token }) => /\D\d\d$/.test(token.text))
    .flatMap(rate =>
      COMMON_SIZE_FACTORS.map(factor => rate.valueMinor * factor),
    )
    .find(value => TYPICAL_CENTS.includes(value - wholeMinor));
  return valueMinor && price.form.maxProminence
    ? {
        ...price,
        valuesMinor: [valueMinor, wholeMinor],
        checkResult: 'derived',
      }
    : price;
}

/** Replaces or doubts a `price` that is not a labelled unit price times the size. */
export function repairPrice(
  price: Amount,
  rates: Rate[],
  sizes: PrintedSize[],
  currency: TagCurrency,
): Amount {
  const impliedPrices = listImpliedPrices(rates, sizes, currency);
  const impliedPrice =
    impliedPrices.find(
      ({ isExact, rate, factor }) =>
        isExact && isMisreading(price, rate, factor),
    ) ?? findLostInteger(price, rates, sizes, currency);
  if (!impliedPrice) {
    return impliedPrices.length > 0
      ? { ...price, checkResult: 'contradicted' }
      : price;
  }
  const valuesMinor = [impliedPrice.valueMinor, getLikeliestValue(price)];
  return {
    ...price,
    valuesMinor,
    packageSize: impliedPrice.size,
    checkResult: 'repaired',
  };
}

/**
 * Calculates a price that the engine missed altogether. A small `unitPrice` beside
 * a pack size does not mean that the goods are sold by weight.
 */
export function derivePrice(
  unitPrice: Amount,
  rates: Rate[],
  sizes: PrintedSize[],
  currency: TagCurrency,
): Amount {
  const ownRates = rates.filter(({ token }) => token === unitPrice.token);
  const [impliedPrice] = listImpliedPrices(ownRates, sizes, currency);
  return impliedPrice?.isExact &&
    unitPrice.token.prominence < MAX_UNIT_PRICE_PROMINENCE
    ? {
        ...unitPrice,
        valuesMinor: [impliedPrice.valueMinor],
        context: null,
        packageSize: impliedPrice.size,
        checkResult: 'derived',
      }
    : unitPrice;
}
