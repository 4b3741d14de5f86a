import fc from 'fast-check';
import { listBreakdownLines } from '../../../src/modules/breakdown/breakdownLines';
import { sumValues } from '../../../src/modules/checkout/amounts';
import { DEFAULT_PRICING } from '../../../src/modules/checkout/itemPricing';
import { sumLines } from '../../../src/modules/checkout/lineSums';
import { calculateLineTotals } from '../../../src/modules/checkout/lineTotals';
import { calculateTripTotals } from '../../../src/modules/checkout/tripTotals';
import { PROPERTY_OPTIONS } from '../money/fixtures';

const percentArbitrary = fc.nat(10_000).map(value => String(value / 100));
const lineArbitrary = fc
  .record({
    unitPriceMinor: fc.nat(2000),
    quantity: fc.integer({ min: 1, max: 7 }),
    depositMinor: fc.nat(25),
    taxRateIndex: fc.constantFrom(null, 0, 1),
    offer: fc.constantFrom(null, {
      type: 'multiBuy',
      count: 3,
      totalMinor: 500,
    }),
  })
  .map(fields => ({ ...DEFAULT_PRICING, ...fields }));
const pricingArbitrary = fc.record({
  taxRates: fc.array(percentArbitrary, { maxLength: 2 }),
  adjustments: fc
    .tuple(
      fc.array(
        fc.record({
          type: fc.constantFrom('voucher', 'fee'),
          amountMinor: fc.nat(9000),
        }),
        { maxLength: 4 },
      ),
      fc.array(
        fc.record({
          type: fc.constant('percentCoupon'),
          percent: percentArbitrary,
        }),
        { maxLength: 1 },
      ),
    )
    .map(groups => groups.flat()),
});

test('the displayed lines sum to the total and list every adjustment', () => {
  fc.assert(
    fc.property(
      fc.array(lineArbitrary, { maxLength: 4 }),
      pricingArbitrary,
      (items, pricing) => {
        const totals = calculateTripTotals(
          sumLines(calculateLineTotals(items, 2)),
          pricing,
          2,
        );
        const lines = listBreakdownLines({ ...pricing, ...totals });
        expect(sumValues(lines.map(line => line.amountMinor))).toBe(
          totals.totalMinor,
        );
        expect(lines.filter(line => line.type === 'adjustment')).toHaveLength(
          pricing.adjustments.length,
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});
