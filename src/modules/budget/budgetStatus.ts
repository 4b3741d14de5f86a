import type { MinorAmount } from '../money/types';

export type BudgetLevel = 'within' | 'nearLimit' | 'overLimit';

export interface BudgetUsage {
  totalMinor: MinorAmount;
  budgetMinor: MinorAmount;
}

export interface BudgetStatus extends BudgetUsage {
  level: BudgetLevel;
  /** The amount left, or the excess when `level` is `overLimit`. */
  differenceMinor: MinorAmount;
  /** min(totalMinor / budgetMinor, 1). */
  fillRatio: number;
  /** Rounded, but never across a threshold: 100 only when the total equals the budget. */
  percent: number;
}

/** `nearLimit` covers ratios from 0.9 to 1 inclusive. */
export function getBudgetLevel({
  totalMinor,
  budgetMinor,
}: BudgetUsage): BudgetLevel {
  if (totalMinor > budgetMinor) {
    return 'overLimit';
  }
  return totalMinor * 10 >= budgetMinor * 9 ? 'nearLimit' : 'within';
}

const PERCENT_RANGES: Record<BudgetLevel, [number, number]> = {
  within: [0, 89],
  nearLimit: [90, 99],
  overLimit: [101, Infinity],
};

function calculatePercent(usage: BudgetUsage): number {
  const percent = (usage.totalMinor * 100) / usage.budgetMinor;
  const [minimum, maximum] = PERCENT_RANGES[getBudgetLevel(usage)];
  return usage.totalMinor === usage.budgetMinor
    ? 100
    : Math.min(Math.max(Math.round(percent), minimum), maximum);
}

export function calculateBudgetStatus(usage: BudgetUsage): BudgetStatus {
  const { totalMinor, budgetMinor } = usage;
  return {
    totalMinor,
    budgetMinor,
    level: getBudgetLevel(usage),
    differenceMinor: Math.abs(budgetMinor - totalMinor),
    fillRatio: Math.min(totalMinor / budgetMinor, 1),
    percent: calculatePercent(usage),
  };
}
