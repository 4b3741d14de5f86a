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
 * Returns the warning that `usage` triggers and the flags to store. A warning
 * fires once and is re-armed when the total falls below its threshold. A jump
 * past both thresholds fires only `overLimit`.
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
      hasWarnedNearLimit: level !== 'within',
      hasWarnedOverLimit: level === 'overLimit',
    },
  };
}
