import type Decimal from 'decimal.js';
import { ExactDecimal } from '../money/minorUnits';
import type { MinorAmount } from '../money/types';
import type { FractionDigits } from './types';

function getStepMinor(fractionDigits: FractionDigits): MinorAmount {
  return fractionDigits === 0 ? 100 : 1;
}

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Rounds to the currency's step, half up by default. */
export function roundToStep(
  exactMinor: Decimal.Value,
  fractionDigits: FractionDigits,
  rounding: Decimal.Rounding = ExactDecimal.ROUND_HALF_UP,
): MinorAmount {
  return new ExactDecimal(exactMinor)
    .toNearest(getStepMinor(fractionDigits), rounding)
    .toNumber();
}

export function multiplyAmount(
  amountMinor: MinorAmount,
  factor: Decimal.Value,
  fractionDigits: FractionDigits,
): MinorAmount {
  return roundToStep(ExactDecimal.mul(amountMinor, factor), fractionDigits);
}

export function calculatePercentage(
  value: Decimal.Value,
  percent: Decimal.Value,
): Decimal {
  return ExactDecimal.mul(value, percent).dividedBy(100);
}

/**
 * Splits `amountMinor` in proportion to `weights`, in whole steps, by largest
 * remainder. A tie goes to the lower index.
 */
export function allocateAmount(
  amountMinor: MinorAmount,
  weights: number[],
  fractionDigits: FractionDigits,
): MinorAmount[] {
  if (amountMinor === 0 || weights.length === 1) {
    return weights.map(() => amountMinor);
  }
  const stepMinor = getStepMinor(fractionDigits);
  const stepCount = Math.round(amountMinor / stepMinor);
  const weightSum = ExactDecimal.sum(...weights);
  const shares = weights.map((weight, index) => {
    const numerator = ExactDecimal.mul(stepCount, weight);
    return {
      index,
      stepCount: numerator.dividedToIntegerBy(weightSum).toNumber(),
      remainder: numerator.modulo(weightSum),
    };
  });
  [...shares]
    .sort((a, b) => b.remainder.comparedTo(a.remainder) || a.index - b.index)
    .slice(0, stepCount - sumValues(shares.map(share => share.stepCount)))
    .forEach(share => {
      share.stepCount += 1;
    });
  return shares.map(share => share.stepCount * stepMinor);
}
