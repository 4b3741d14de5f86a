import {
  getBudgetLevel,
  type BudgetLevel,
  type BudgetUsage,
} from './budgetStatus';

export type BudgetWarning = Exclude<BudgetLevel, 'within'>;

export interface WarningFlags {
  hasWarnedNearLimit: boolean;
  hasWarnedOverLimit: boolean;
}

/**
 * Returns the warning that `usage` triggers and the flags to store. Each warning
 * fires once; a jump past both thresholds fires only `overLimit`.
 */
export function evaluateWarnings(
  usage: BudgetUsage,
  flags: WarningFlags,
): { warning: BudgetWarning | null; flags: WarningFlags } {
  const level = getBudgetLevel(usage);
  const hasWarned =
    level === 'overLimit' ? flags.hasWarnedOverLimit : flags.hasWarnedNearLimit;
  return {
    warning: level === 'within' || hasWarned ? null : level,
    flags: {
      hasWarnedNearLimit: flags.hasWarnedNearLimit || level !== 'within',
      hasWarnedOverLimit: flags.hasWarnedOverLimit || level === 'overLimit',
    },
  };
}

/** After a budget increase, clears the flag of each threshold that `usage` is below. */
export function resetWarnings(
  usage: BudgetUsage,
  flags: WarningFlags,
): WarningFlags {
  const level = getBudgetLevel(usage);
  return {
    hasWarnedNearLimit: flags.hasWarnedNearLimit && level !== 'within',
    hasWarnedOverLimit: flags.hasWarnedOverLimit && level === 'overLimit',
  };
}
