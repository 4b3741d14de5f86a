import { z } from 'zod';
import type { Adjustment } from '../checkout/types';
import { formatDecimal, formatPlainAmount } from '../money/formatNumber';
import type { CurrencyFormat } from '../money/types';
import {
  createPositiveAmountSchema,
  createPositivePercentSchema,
} from './fieldSchemas';

export const ADJUSTMENT_KINDS = [
  'voucher',
  'percentCoupon',
  'bottleReturn',
  'fee',
] as const;
type AdjustmentKind = (typeof ADJUSTMENT_KINDS)[number];

export interface AdjustmentFormValues {
  kind: AdjustmentKind;
  amount: string;
  percent: string;
}

export function getAdjustmentKind(adjustment: Adjustment): AdjustmentKind {
  return adjustment.type === 'voucher' && adjustment.isBottleReturn
    ? 'bottleReturn'
    : adjustment.type;
}

/** Validates `percent` for a percent coupon and `amount` for every other kind. */
export function createAdjustmentSchema(
  format: CurrencyFormat,
): z.ZodType<Adjustment, AdjustmentFormValues> {
  return z
    .discriminatedUnion('kind', [
      z.object({
        kind: z.literal('percentCoupon'),
        amount: z.string(),
        percent: createPositivePercentSchema(format),
      }),
      z.object({
        kind: z.enum(ADJUSTMENT_KINDS).exclude(['percentCoupon']),
        amount: createPositiveAmountSchema(format),
        percent: z.string(),
      }),
    ])
    .transform(({ kind, amount, percent }): Adjustment => {
      if (kind === 'percentCoupon') {
        return { type: kind, percent: String(percent) };
      }
      return kind === 'bottleReturn'
        ? { type: 'voucher', amountMinor: amount, isBottleReturn: true }
        : { type: kind, amountMinor: amount };
    });
}

export function toAdjustmentFormValues(
  adjustment: Adjustment | undefined,
  format: CurrencyFormat,
): AdjustmentFormValues {
  const kind = adjustment ? getAdjustmentKind(adjustment) : 'voucher';
  if (adjustment?.type === 'percentCoupon') {
    const percent = formatDecimal(adjustment.percent, format.decimalDelimiter);
    return { kind, amount: '', percent };
  }
  const amount = adjustment
    ? formatPlainAmount(adjustment.amountMinor, format)
    : '';
  return { kind, amount, percent: '' };
}
