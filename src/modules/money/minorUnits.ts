import Decimal from 'decimal.js';
import type { MinorAmount } from './types';

/** 40 significant digits keep price × quantity × percentage exact. */
export const ExactDecimal = Decimal.clone({
  precision: 40,
  rounding: Decimal.ROUND_HALF_UP,
});

/** Rounds half up: majorAmount="19.995" gives 2000. */
export function toMinorAmount(majorAmount: Decimal.Value): MinorAmount {
  return new ExactDecimal(majorAmount).times(100).round().toNumber();
}

/** amountMinor=150000 gives "1500.00". */
export function toDecimalText(amountMinor: MinorAmount): string {
  return new ExactDecimal(amountMinor).dividedBy(100).toFixed(2);
}
