import fc from 'fast-check';
import { DEFAULT_PRICING } from '../../../src/modules/checkout/itemPricing';
import { sumLines } from '../../../src/modules/checkout/lineSums';
import { calculateLineTotals } from '../../../src/modules/checkout/lineTotals';
import { calculateTripTotals } from '../../../src/modules/checkout/tripTotals';

export function calculateBasket({
  lines,
  taxRates = [],
  adjustments = [],
  fractionDigits = 2,
}) {
  const pricedLines = calculateLineTotals(
    lines.map(line => ({ ...DEFAULT_PRICING, ...line })),
    fractionDigits,
  );
  return {
    ...calculateTripTotals(
      sumLines(pricedLines),
      { taxRates, adjustments },
      fractionDigits,
    ),
    pricedLines,
    netMinor: pricedLines.map(line => line.netMinor),
  };
}

const integer = (min, max) => fc.integer({ min, max });
const percent = fc.oneof(
  fc.constantFrom('100', '50'),
  integer(0, 10000).map(hundredths => String(hundredths / 100)),
);

function createBasketArbitrary(fractionDigits) {
  // The few repeated values produce ties.
  const amount = fc
    .oneof(fc.constantFrom(0, 167, 199), integer(1, 900))
    .map(stepCount => stepCount * (fractionDigits === 0 ? 100 : 1));
  const offer = fc.oneof(
    fc.record({
      type: fc.constant('multiBuy'),
      count: integer(1, 5),
      totalMinor: amount,
    }),
    fc.record({
      type: fc.constant('buyGet'),
      buyCount: integer(1, 3),
      getCount: integer(1, 3),
      percent,
    }),
    fc.record({
      type: fc.constant('quantityTier'),
      tiers: fc.array(
        fc.record({ minQuantity: integer(2, 12), unitPriceMinor: amount }),
        { minLength: 1, maxLength: 3 },
      ),
    }),
  );
  const line = fc.record({
    unitPriceMinor: amount,
    count: integer(1, 14),
    weight: fc.option(integer(1, 9000), { freq: 2 }),
    discount: fc.oneof(
      fc.constant(['none', '0']),
      percent.map(value => ['percent', value]),
      amount.map(amountMinor => ['fixed', (amountMinor / 100).toFixed(2)]),
    ),
    ownOffer: fc.option(offer, { freq: 2 }),
    offerGroup: fc.constantFrom(null, 'a', 'a', 'b'),
    depositMinor: fc.oneof(fc.constant(0), amount),
    taxRateIndex: fc.constantFrom(null, 0, 1),
    referencePriceMinor: fc.option(amount, { freq: 2 }),
  });
  return fc
    .record({
      groupOffers: fc.record({ a: offer, b: offer }),
      lines: fc.array(line, { minLength: 1, maxLength: 9 }),
      taxRates: fc.array(
        integer(0, 25000).map(value => String(value / 1000)),
        { maxLength: 2 },
      ),
      coupons: fc.array(
        fc.record({ type: fc.constant('percentCoupon'), percent }),
        { maxLength: 1 },
      ),
      amounts: fc.array(
        fc.record({
          type: fc.constantFrom('voucher', 'fee'),
          amountMinor: amount,
        }),
        { maxLength: 3 },
      ),
    })
    .map(({ groupOffers, lines, taxRates, coupons, amounts }) => ({
      fractionDigits,
      taxRates,
      adjustments: [...amounts, ...coupons],
      lines: lines.map(
        ({ count, weight, discount, ownOffer, ...fields }, index) => {
          const lineOffer = groupOffers[fields.offerGroup] ?? ownOffer;
          const isWeighed =
            weight !== null &&
            (!lineOffer || lineOffer.type === 'quantityTier');
          return {
            ...fields,
            id: String(index),
            offer: lineOffer,
            quantity: isWeighed ? weight / 1000 : count,
            saleUnit: isWeighed ? 'kg' : 'each',
            discountType: discount[0],
            discountValue: discount[1],
          };
        },
      ),
    }));
}

export const basketArbitrary = fc.oneof(
  createBasketArbitrary(2),
  createBasketArbitrary(0),
);
