import { createLazyValue } from '../../createLazyValue';
import { compilePhrases } from '../../vocabulary/phrases';
import {
  assignRole,
  getLikeliestValue,
  isPrice,
  isUnqualified,
  type Amount,
} from '../amounts/amount';
import type { TagLine } from '../lines/normalizeLines';
import { canShareTag, hasAdjacentText } from '../lines/textLayout';
import type { TagCurrency } from '../tagCurrency';

/** Japanese consumption tax on food and on other goods. */
const YEN_PERCENTAGES = [8, 10];
const VAT_PERCENTAGES = [
  ...[2.6, 4, 5, 5.5, 6, 7, 8, 8.1, 9, 10, 12, 13, 13.5],
  ...[15, 16, 19, 20, 21, 22, 23, 25],
];

const getPatterns = createLazyValue(() => ({
  net: new RegExp(compilePhrases(['{withoutTax}'])),
  // Small print often loses the "inc." before the name of the tax.
  gross: new RegExp(compilePhrases(['{tax}[il]?, {withTax}'])),
}));

function addsPercentage(
  gross: Amount,
  net: Amount,
  percentages: number[],
  toleranceMinor: number,
): boolean {
  return percentages.some(percentage => {
    const exactMinor = (getLikeliestValue(net) * (100 + percentage)) / 100;
    return Math.abs(getLikeliestValue(gross) - exactMinor) < toleranceMinor;
  });
}

/** Shops print the exact product, or round it to a whole yen in either direction. */
function addsYenTax(gross: Amount, net: Amount): boolean {
  const toleranceMinor = getLikeliestValue(gross) % 100 === 0 ? 100 : 1;
  return addsPercentage(gross, net, YEN_PERCENTAGES, toleranceMinor);
}

/** What the amount's own line says about tax, or else a caption beside it. */
function findTaxBasis({ token }: Amount, lines: TagLine[]) {
  const findBasis = (candidates: TagLine[]) =>
    (['net', 'gross'] as const).find(basis =>
      hasAdjacentText(token, candidates, getPatterns()[basis]),
    );
  return (
    findBasis(lines.filter(({ lineIndex }) => lineIndex === token.lineIndex)) ??
    findBasis(lines.filter(({ text }) => !/\d(?![\d.,]* ?%)/.test(text)))
  );
}

/** 5.99 is also 4.99 plus 20%, so the words must tell the two prices apart. */
function addsVat(gross: Amount, net: Amount, lines: TagLine[]): boolean {
  if (
    ![gross, net].every(isUnqualified) ||
    !canShareTag(gross.token, net.token) ||
    !addsPercentage(gross, net, VAT_PERCENTAGES, 1)
  ) {
    return false;
  }
  const grossLines = lines.filter(
    ({ lineIndex }) => lineIndex === gross.token.lineIndex,
  );
  const netBasis = findTaxBasis(net, lines);
  return (
    netBasis !== 'gross' &&
    findTaxBasis(gross, netBasis ? lines : grossLines) === 'gross'
  );
}

/** Japanese shops and wholesalers print the price before tax largest, and the till's price beside it. */
export function checkAddedTax(
  amounts: Amount[],
  lines: TagLine[],
  { symbol, fractionDigits }: TagCurrency,
): Amount[] {
  const isYen = fractionDigits === 0 && /[¥円]/.test(symbol);
  const addsTax = (gross: Amount, net: Amount) =>
    getLikeliestValue(gross) > getLikeliestValue(net) &&
    (isYen ? addsYenTax(gross, net) : addsVat(gross, net, lines));
  const prices = amounts.filter(isPrice);
  return amounts.map(amount => {
    if (isPrice(amount) && prices.some(gross => addsTax(gross, amount))) {
      return { ...assignRole(amount, 'beforeTax'), checkResult: 'confirmed' };
    }
    return prices.some(net => addsTax(amount, net))
      ? { ...amount, checkResult: 'confirmed' }
      : amount;
  });
}
