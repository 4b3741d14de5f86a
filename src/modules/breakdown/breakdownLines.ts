import type {
  Adjustment,
  TaxAmount,
  TripPricing,
  TripTotals,
} from '../checkout/types';
import type { MinorAmount } from '../money/types';

/** `amountMinor` is negative for a reduction. */
export type BreakdownLine = { amountMinor: MinorAmount } & (
  | { type: 'items' | 'discounts' | 'deposits' }
  | { type: 'tax'; tax: TaxAmount }
  | { type: 'adjustment'; adjustment: Adjustment; adjustmentIndex: number }
);

/** The stored totals of `trip` in the order of the calculation. They sum to `totalMinor`. */
export function listBreakdownLines(
  trip: TripTotals & Pick<TripPricing, 'adjustments'>,
): BreakdownLine[] {
  let unassignedVoucherMinor = trip.voucherMinor;

  function takeAmount(adjustment: Adjustment): MinorAmount {
    if (adjustment.type !== 'voucher') {
      return adjustment.type === 'fee'
        ? adjustment.amountMinor
        : -trip.couponMinor;
    }
    const usedMinor = Math.min(adjustment.amountMinor, unassignedVoucherMinor);
    unassignedVoucherMinor -= usedMinor;
    return -usedMinor;
  }

  const adjustmentLines = trip.adjustments.map(
    (adjustment, adjustmentIndex) => ({
      type: 'adjustment' as const,
      adjustment,
      adjustmentIndex,
      amountMinor: takeAmount(adjustment),
    }),
  );
  const lines: BreakdownLine[] = [
    { type: 'items', amountMinor: trip.grossMinor },
    { type: 'discounts', amountMinor: -trip.discountMinor },
    ...adjustmentLines.filter(line => line.adjustment.type === 'percentCoupon'),
    ...trip.taxes.map(tax => ({
      type: 'tax' as const,
      tax,
      amountMinor: tax.taxMinor,
    })),
    { type: 'deposits', amountMinor: trip.depositTotalMinor },
    ...adjustmentLines.filter(line => line.adjustment.type !== 'percentCoupon'),
  ];
  return lines.filter(
    ({ type, amountMinor }) =>
      amountMinor !== 0 || (type !== 'discounts' && type !== 'deposits'),
  );
}
