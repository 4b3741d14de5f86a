import type { PackageSize } from '../../checkout/types';
import { UNIT_SIZES } from '../../checkout/units';
import {
  assignRole,
  getUnitCount,
  isPrice,
  type Amount,
} from '../amounts/amount';
import type { Token } from '../amounts/extractTokens';
import { canShareTag } from '../lines/textLayout';
import type { PrintedSize } from '../product/findSizes';
import type { TagCurrency } from '../tagCurrency';
import { readRate, type Rate } from './readRate';
import { derivePrice, repairPrice, restoreCents } from './repairPrice';

/** What a unit price can refer to. Cents per ounce equal dollars per 100 ounces. */
const METRIC_BASES = { g: [1000, 100], ml: [1000, 100], count: [1] };
const IMPERIAL_BASES = [
  UNIT_SIZES.lb.amount,
  UNIT_SIZES.oz.amount,
  UNIT_SIZES.oz.amount * 100,
];
const MAX_UNLABELLED_HEIGHT_RATIO = 1.2;
const MAX_CHECKED_PRICE_COUNT = 6;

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
      // Without a mark, the rate's own magnitude is a guess.
      const values =
        /\D/.test(rate.token.text) || rate.token.marker
          ? price.valuesMinor
          : price.valuesMinor.slice(0, 1);
      const valueMinor = values.find(value =>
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
 * Uses unit price × pack size to confirm prices, choose between their values and
 * repair the tallest. It also finds unit prices whose caption was not read.
 */
export function checkUnitPrices(
  amounts: Amount[],
  tokens: Token[],
  sizes: PrintedSize[],
  currency: TagCurrency,
): Amount[] {
  const rates = tokens.flatMap(
    token =>
      readRate(
        token,
        amounts.find(amount => amount.token === token),
        currency,
      ) ?? [],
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
  if (prices.length === 0) {
    return amounts.map((amount, index) =>
      index === 0
        ? derivePrice(amount, rates, listSizes(amount), currency)
        : amount,
    );
  }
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
        checkResult: 'confirmed',
      };
    }
    if (agreement) {
      return amount.context ? amount : assignRole(amount, 'unitPrice');
    }
    if (
      amount !== prices[0] ||
      agreements.length > 0 ||
      getUnitCount(amount) > 1
    ) {
      return amount;
    }
    return sizes.length > 0
      ? repairPrice(amount, listRates(amount), listSizes(amount), currency)
      : restoreCents(amount, listRates(amount));
  });
}
