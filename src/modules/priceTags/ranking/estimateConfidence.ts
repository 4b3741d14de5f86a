import type { TagLine } from '../lines/normalizeLines';
import type { RankedPrice } from './rankPrices';

const VERDICT_WEIGHTS = { confirmed: 1, repaired: 0.7, contradicted: 0.7 };

export function estimateConfidence(
  price: RankedPrice,
  prices: RankedPrice[],
  _lines: TagLine[],
): number {
  const rivalScore =
    prices.find(other => other !== price && other.label === null)?.score ?? 0;
  const share = price.score ** 3 / (price.score ** 3 + rivalScore ** 3);
  return price.verdict
    ? share * VERDICT_WEIGHTS[price.verdict]
    : share * price.form.weight * Math.min(0.95, price.token.prominence * 0.8);
}
