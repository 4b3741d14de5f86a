import type { PackageSize } from '../../checkout/types';
import type { MinorAmount } from '../../money/types';
import type { AmountForm } from './amountForms';
import { isPriceRole, type AmountRole } from './contextRules';
import type { Token } from './extractTokens';
import type { AmountContext } from './matchContext';

/** A token that reads as money. */
export interface Amount {
  token: Token;
  form: AmountForm;
  /** Its plausible values, most likely first. */
  valuesMinor: MinorAmount[];
  context: AmountContext | null;
  /** What the other numbers on the tag say about the first value. */
  checkResult?: 'confirmed' | 'repaired' | 'derived' | 'contradicted';
  /** The size that links the amount to its unit price. */
  packageSize?: PackageSize;
}

export function getLikeliestValue({ valuesMinor }: Amount): MinorAmount {
  return valuesMinor[0] ?? 0;
}

export function hasRole({ context }: Amount, ...roles: AmountRole[]): boolean {
  return context !== null && roles.includes(context.role);
}

/** Gives `amount` a role that follows from arithmetic, not from words. */
export function assignRole<Value extends Amount>(
  amount: Value,
  role: AmountRole,
  details: Partial<AmountContext> = {},
): Value {
  return {
    ...amount,
    context: {
      role,
      quantity: 1,
      side: 'nearby',
      phrase: '',
      text: '',
      measure: null,
      ...details,
    },
  };
}

export function isPrice({ context }: Amount): boolean {
  return isPriceRole(context?.role);
}

/** True for a price that no word restricts. */
export function isUnqualified(amount: Amount): boolean {
  return !amount.context || hasRole(amount, 'current', 'countTotal');
}

/** True when a decimal mark or a currency marker shows that `amount` is money. */
export function isExplicitAmount({ form }: Amount): boolean {
  return form.minProminence === undefined;
}

/** The number of units that `amount` pays for. */
export function getUnitCount({ context }: Amount): number {
  return context?.role === 'multiBuy' ? context.quantity : 1;
}
