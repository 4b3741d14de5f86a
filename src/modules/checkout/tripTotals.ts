import { ExactDecimal } from '../money/minorUnits';
import { calculatePercentage, roundToStep, sumValues } from './amounts';
import type {
  Adjustment,
  FractionDigits,
  LineSums,
  TripPricing,
  TripTotals,
} from './types';

function sumAmounts(
  adjustments: Extract<Adjustment, { amountMinor: number }>[],
) {
  return sumValues(adjustments.map(adjustment => adjustment.amountMinor));
}

export function calculateTripTotals(
  sums: LineSums,
  { taxRates, adjustments }: TripPricing,
  fractionDigits: FractionDigits,
): TripTotals {
  const { grossMinor, netMinor, depositTotalMinor } = sums;
  const couponPercent =
    adjustments.find(entry => entry.type === 'percentCoupon')?.percent ?? 0;
  // A sum stored with cents can be below its own rounded percentage.
  const couponMinor = Math.min(
    netMinor,
    roundToStep(calculatePercentage(netMinor, couponPercent), fractionDigits),
  );
  const taxes = taxRates.map((rate, rateIndex) => {
    const base = calculatePercentage(
      sums.taxableMinor[rateIndex] ?? 0,
      ExactDecimal.sub(100, couponPercent),
    );
    return {
      rate,
      baseMinor: roundToStep(base, fractionDigits),
      taxMinor: roundToStep(calculatePercentage(base, rate), fractionDigits),
    };
  });
  const taxMinor = sumValues(taxes.map(tax => tax.taxMinor));
  const feeMinor = sumAmounts(
    adjustments.filter(entry => entry.type === 'fee'),
  );
  const dueMinor =
    netMinor - couponMinor + taxMinor + depositTotalMinor + feeMinor;

  const vouchers = adjustments.filter(entry => entry.type === 'voucher');
  const voucherMinor = Math.min(dueMinor, sumAmounts(vouchers));
  const voucherSavingMinor = Math.min(
    dueMinor,
    sumAmounts(vouchers.filter(voucher => !voucher.isBottleReturn)),
  );
  return {
    grossMinor,
    discountMinor: grossMinor - netMinor,
    couponMinor,
    taxes,
    taxMinor,
    depositTotalMinor,
    feeMinor,
    voucherMinor,
    totalMinor: dueMinor - voucherMinor,
    savedMinor: sums.savedMinor + couponMinor + voucherSavingMinor,
  };
}
