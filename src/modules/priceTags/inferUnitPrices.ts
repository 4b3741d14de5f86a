import { isPriceRole, type Amount } from './classifyAmounts';
import type { AmountContext } from './matchContext';
import type { TagLine } from './normalizeLines';

/** Kilograms or litres per unit. */
const UNIT_FACTORS: Record<string, number> = {
  kg: 1,
  g: 0.001,
  l: 1,
  cl: 0.01,
  ml: 0.001,
};
const PACK_SIZE = /(?<![\d.,])(\d+(?:[.,]\d+)?) ?(kg|g|l|cl|ml)(?![a-z])/;
const ROUNDING_TOLERANCE_MINOR = 1;

const UNIT_PRICE_CONTEXT: AmountContext = {
  role: 'unitPrice',
  side: 'nearby',
  quantity: 1,
  unit: null,
};

function findPackSizes(lines: TagLine[]): number[] {
  const sizes = lines.map(({ text }) => {
    const [, size = '', unit = ''] = PACK_SIZE.exec(text) ?? [];
    return Number(size.replace(',', '.')) * (UNIT_FACTORS[unit] ?? 0);
  });
  return [...new Set(sizes)].filter(size => size > 0 && size !== 1);
}

function isUnitPriceOf(price: Amount, amount: Amount, packSize: number) {
  const [priceMinor = 0] = price.valuesMinor;
  const [amountMinor = 0] = amount.valuesMinor;
  return (
    amount.token.height < price.token.height &&
    Math.abs(priceMinor / packSize - amountMinor) <= ROUNDING_TOLERANCE_MINOR
  );
}

/**
 * Finds unit prices whose caption is too small to read, in any language: they
 * equal a taller price divided by the pack size.
 */
export function inferUnitPrices(amounts: Amount[], lines: TagLine[]): Amount[] {
  const prices = amounts.filter(({ context }) => isPriceRole(context?.role));
  const [price] = prices;
  if (!price || prices.length === 1) {
    return amounts;
  }
  const packSizes = findPackSizes(lines);
  return amounts.map(amount =>
    !amount.context &&
    packSizes.some(packSize => isUnitPriceOf(price, amount, packSize))
      ? { ...amount, context: UNIT_PRICE_CONTEXT }
      : amount,
  );
}
