import fc from 'fast-check';
import { MAX_AMOUNT_MINOR } from '../../../src/modules/money/limits';
import {
  toDecimalText,
  toMinorAmount,
} from '../../../src/modules/money/minorUnits';
import {
  calculateDiscountMinor,
  calculateGrossMinor,
  calculateNetMinor,
  createBundlePricing,
  NO_DISCOUNT,
  stepQuantity,
} from '../../../src/modules/money/pricing';
import { DISCOUNT_TYPES } from '../../../src/modules/money/types';
import { PROPERTY_OPTIONS } from './fixtures';

const amounts = fc.oneof(
  fc.bigInt(0n, 9999n),
  fc.bigInt(0n, BigInt(MAX_AMOUNT_MINOR)),
);

function divideHalfUp(dividend: bigint, divisor: bigint) {
  return Number((dividend * 2n + divisor) / (divisor * 2n));
}

function formatHundredths(value: bigint) {
  return `${value / 100n}.${String(value % 100n).padStart(2, '0')}`;
}

describe('calculateNetMinor', () => {
  test.each([
    [890, 0.175, 'none', '0', 156],
    [201, 0.5, 'none', '0', 101],
    [0, 3, 'none', '0', 0],
    [1000, 3, 'percent', '10', 2700],
    [201, 0.5, 'percent', '50', 50],
    [999, 1, 'percent', '100', 0],
    [500, 3, 'fixed', '1.00', 1400],
    [500, 1, 'fixed', '6.00', 0],
  ] as const)(
    '%i × %d with discount %s %s is %i',
    (unitPriceMinor, quantity, discountType, discountValue, expected) => {
      expect(
        calculateNetMinor({
          unitPriceMinor,
          quantity,
          discountType,
          discountValue,
        }),
      ).toBe(expected);
    },
  );

  test.each([0, 0.0009, 9999.001, -1, NaN])('rejects quantity=%d', quantity => {
    expect(() =>
      calculateNetMinor({ unitPriceMinor: 100, quantity, ...NO_DISCOUNT }),
    ).toThrow(RangeError);
  });

  test.each(DISCOUNT_TYPES)(
    'equals integer arithmetic with discountType=%s',
    discountType => {
      fc.assert(
        fc.property(
          amounts,
          fc.oneof(
            fc.bigInt(1n, 9_999_000n),
            fc.constantFrom(125n, 500n, 1000n),
          ),
          fc.bigInt(0n, 10_000n),
          (price, thousandths, hundredths) => {
            // Scaled by 1,000 for the quantity and 10,000 for the percentage.
            const scale = 10_000_000n;
            const gross = price * thousandths * 10_000n;
            const discount = {
              none: 0n,
              percent: price * thousandths * hundredths,
              fixed: hundredths * scale,
            }[discountType];
            const expectedGross = divideHalfUp(gross, scale);
            const expectedNet =
              discount > gross ? 0 : divideHalfUp(gross - discount, scale);
            const pricing = {
              unitPriceMinor: Number(price),
              quantity: Number(thousandths) / 1000,
              discountType,
              discountValue: formatHundredths(hundredths),
            };
            expect(calculateGrossMinor(pricing)).toBe(expectedGross);
            expect(calculateNetMinor(pricing)).toBe(expectedNet);
            expect(calculateDiscountMinor(pricing)).toBe(
              expectedGross - expectedNet,
            );
          },
        ),
        PROPERTY_OPTIONS,
      );
    },
  );
});

describe('createBundlePricing', () => {
  test('3 for 5.00 has a net price of 500', () => {
    const pricing = createBundlePricing(500, 3);
    expect(pricing).toEqual({
      unitPriceMinor: 167,
      quantity: 3,
      discountType: 'fixed',
      discountValue: '0.01',
    });
    expect(calculateNetMinor(pricing)).toBe(500);
  });

  test('rounds the unit price up and keeps the total exact', () => {
    fc.assert(
      fc.property(amounts, fc.bigInt(1n, 9999n), (total, quantity) => {
        const pricing = createBundlePricing(Number(total), Number(quantity));
        expect(pricing.unitPriceMinor).toBe(
          Number((total + quantity - 1n) / quantity),
        );
        expect(pricing.discountType).toBe(
          total % quantity === 0n ? 'none' : 'fixed',
        );
        expect(calculateNetMinor(pricing)).toBe(Number(total));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test.each([
  [1, 1, 2],
  [1.1, -1, 0.1],
  [1.001, -1, 0.001],
  [9998, 1, 9999],
  [1, -1, null],
  [9999, 1, null],
])('stepQuantity(%d, %d) is %s', (quantity, step, expected) => {
  expect(stepQuantity(quantity, step)).toBe(expected);
});

test.each([
  [19.99, 1999],
  [1.005, 101],
  ['19.995', 2000],
  ['0.004', 0],
])('toMinorAmount(%j) is %i', (majorAmount, expected) => {
  expect(toMinorAmount(majorAmount)).toBe(expected);
});

test('toDecimalText equals integer formatting', () => {
  fc.assert(
    fc.property(amounts, amount => {
      expect(toDecimalText(Number(amount))).toBe(formatHundredths(amount));
    }),
    PROPERTY_OPTIONS,
  );
});
