import {
  assignRole,
  getLikeliestValue,
  isPrice,
  type Amount,
} from '../amounts/amount';
import type { TagCurrency } from '../tagCurrency';

/** Japanese consumption tax on food and on other goods. */
const TAX_PERCENTAGES = [8, 10];

/** Shops print the exact product, or round it to a whole yen in either direction. */
function includesTaxOn(gross: Amount, net: Amount): boolean {
  const grossMinor = getLikeliestValue(gross);
  const toleranceMinor = grossMinor % 100 === 0 ? 100 : 1;
  return TAX_PERCENTAGES.some(percentage => {
    const exactMinor = (getLikeliestValue(net) * (100 + percentage)) / 100;
    return gross !== net && Math.abs(grossMinor - exactMinor) < toleranceMinor;
  });
}

/** Japanese tags print the price before tax largest, and the till's price beside it. */
export function checkYenTax(
  amounts: Amount[],
  { symbol, fractionDigits }: TagCurrency,
): Amount[] {
  if (fractionDigits !== 0 || !/[¥円]/.test(symbol)) {
    return amounts;
  }
  const prices = amounts.filter(isPrice);
  return amounts.map(amount => {
    if (isPrice(amount) && prices.some(gross => includesTaxOn(gross, amount))) {
      return { ...assignRole(amount, 'beforeTax'), checkResult: 'confirmed' };
    }
    return prices.some(net => includesTaxOn(amount, net))
      ? { ...amount, checkResult: 'confirmed' }
      : amount;
  });
}
