import { distance } from 'fastest-levenshtein';
import { roundToStep } from '../../checkout/amounts';
import type { PackageSize } from '../../checkout/types';
import { UNIT_SIZES } from '../../checkout/units';
import {
  assignRole,
  getLikeliestValue,
  getUnitCount,
  hasRole,
  isExplicitAmount,
  isPrice,
  type Amount,
} from '../amounts/amount';
import { isInScanRange } from '../amounts/amountForms';
import { getDigits, type Token } from '../amounts/extractTokens';
import { canShareTag } from '../lines/textLayout';
import type { PrintedSize } from '../product/findSizes';
import type { TagCurrency } from '../tagCurrency';

/** A number that may be a unit price. */
interface Rate {
  token: Token;
  /** Can have a fraction: "4,867/kg" and "49.8p". */
  valueMinor: number;
  /** The value of its last printed digit, which shops round or cut off. */
  precisionMinor: number;
  isLabelled: boolean;
  measure: PackageSize | null;
}

/** What a unit price can refer to. Cents per ounce equal dollars per 100 ounces. */
const METRIC_BASES = { g: [1000, 100], ml: [1000, 100], count: [1] };
const IMPERIAL_BASES = [
  UNIT_SIZES.lb.amount,
  UNIT_SIZES.oz.amount,
  UNIT_SIZES.oz.amount * 100,
];
const RATE_TEXT = /^(\d{0,5})(?:[.,:](\d{1,3}))?$/;
/** Fewer digits agree by chance too often. */
const MIN_UNLABELLED_DIGIT_COUNT = 3;
const MAX_UNLABELLED_HEIGHT_RATIO = 1.2;
const MAX_CHECKED_PRICE_COUNT = 6;

function readRate(
  token: Token,
  amount: Amount | undefined,
  { decimalCount }: TagCurrency,
): Rate | [] {
  const isLabelled = amount !== undefined && hasRole(amount, 'unitPrice');
  const digits = getDigits(token.text);
  const match = RATE_TEXT.exec(token.text);
  const isPlausible =
    isLabelled ||
    (!amount?.context &&
      String(Number(digits)).length >= MIN_UNLABELLED_DIGIT_COUNT);
  if (!match || !isPlausible) {
    return [];
  }
  // Digits without a mark end in raised cents.
  const unitMinor = token.marker === 'subunit' ? 1 : 100;
  const isWhole = token.marker && !match[2] && digits.length < 3;
  const decimals =
    decimalCount === 0 || isWhole || (digits.length < 3 && !match[2])
      ? 0
      : (match[2]?.length ?? 2);
  const precisionMinor = unitMinor / 10 ** decimals;
  return {
    token,
    valueMinor: Number(digits) * precisionMinor,
    precisionMinor: decimalCount === 0 ? 100 : Math.min(precisionMinor, 10),
    isLabelled,
    measure: amount?.context?.measure ?? null,
  };
}

function listBases({ measure }: Rate, { amount, unit }: PackageSize): number[] {
  return [
    ...(measure?.unit === unit ? [measure.amount] : []),
    ...(Number.isInteger(amount) ? METRIC_BASES[unit] : IMPERIAL_BASES),
  ];
}

function findAgreement(price: Amount, rates: Rate[], sizes: PrintedSize[]) {
  for (const rate of rates) {
    for (const { size, line } of sizes) {
      const isSizeItself =
        !rate.isLabelled && line.lineIndex === rate.token.lineIndex;
      const valueMinor = price.valuesMinor.find(value =>
        listBases(rate, size).some(
          base =>
            (rate.isLabelled || base !== size.amount) &&
            Math.abs(
              (value * base) / (size.amount * getUnitCount(price)) -
                rate.valueMinor,
            ) < rate.precisionMinor,
        ),
      );
      if (valueMinor !== undefined && !isSizeItself) {
        return { price, valueMinor, rate, size };
      }
    }
  }
  return [];
}

/**
 * Compares `price` with the product of a labelled unit price and a size. Large
 * print is the more reliable, so the product replaces it only where the engine
 * lost or added a digit, or misread one of raised cents.
 */
function repairPrice(
  price: Amount,
  rates: Rate[],
  sizes: PrintedSize[],
  currency: TagCurrency,
): Amount {
  const products = rates.flatMap(({ measure, valueMinor, precisionMinor }) =>
    sizes.flatMap(({ size, isGuess }) => {
      const factor = size.amount / (measure?.amount ?? 1);
      return measure?.unit === size.unit && !isGuess
        ? {
            size,
            valueMinor: roundToStep(
              valueMinor * factor,
              currency.fractionDigits,
            ),
            isExact: factor * precisionMinor <= 1,
          }
        : [];
    }),
  );
  const digits = String(Number(getDigits(price.token.text)));
  const repair = products.find(({ valueMinor, isExact }) => {
    const expected = String(valueMinor);
    const isSimilar =
      expected.length === digits.length
        ? !isExplicitAmount(price) &&
          expected.slice(0, -2) === digits.slice(0, -2) &&
          distance(expected, digits) <= 1
        : expected.slice(0, -2) === digits || distance(expected, digits) === 1;
    return isExact && isSimilar && isInScanRange(valueMinor, currency);
  });
  if (repair) {
    const { valueMinor, size: packageSize } = repair;
    const valuesMinor = [valueMinor, getLikeliestValue(price)];
    return { ...price, valuesMinor, packageSize, verdict: 'repaired' };
  }
  return products.length > 0 ? { ...price, verdict: 'contradicted' } : price;
}

/**
 * Uses unit price × pack size to confirm prices, choose between their values and
 * repair the tallest. It also finds unit prices whose caption was not read.
 */
export function checkUnitPrices(
  amounts: Amount[],
  tokens: Token[],
  sizes: PrintedSize[],
  currency: TagCurrency,
): Amount[] {
  if (sizes.length === 0) {
    return amounts;
  }
  const rates = tokens.flatMap(token =>
    readRate(
      token,
      amounts.find(amount => amount.token === token),
      currency,
    ),
  );
  const listRates = ({ token }: Amount) =>
    rates.filter(
      rate =>
        rate.token !== token &&
        canShareTag(rate.token, token) &&
        (rate.isLabelled ||
          rate.token.height <= token.height * MAX_UNLABELLED_HEIGHT_RATIO),
    );
  const listSizes = ({ token }: Amount) =>
    sizes.filter(({ line }) => canShareTag(line, token));

  const prices = amounts.filter(isPrice).slice(0, MAX_CHECKED_PRICE_COUNT);
  const agreements = prices.flatMap(price =>
    findAgreement(price, listRates(price), listSizes(price)),
  );
  return amounts.map(amount => {
    const agreement = agreements.find(
      ({ price, rate }) => price === amount || rate.token === amount.token,
    );
    if (agreement?.price === amount) {
      const { valueMinor, size: packageSize } = agreement;
      return {
        ...amount,
        valuesMinor: [valueMinor],
        packageSize,
        verdict: 'confirmed',
      };
    }
    if (agreement) {
      return amount.context ? amount : assignRole(amount, 'unitPrice');
    }
    return amount === prices[0] &&
      agreements.length === 0 &&
      getUnitCount(amount) === 1
      ? repairPrice(amount, listRates(amount), listSizes(amount), currency)
      : amount;
  });
}
