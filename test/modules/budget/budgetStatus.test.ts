import fc from 'fast-check';
import { calculateBudgetStatus } from '../../../src/modules/budget/budgetStatus';
import { MAX_AMOUNT_MINOR } from '../../../src/modules/money/limits';
import { PROPERTY_OPTIONS } from '../money/fixtures';

test.each([
  [0, 'within', 2000, 0, 0],
  [1790, 'within', 210, 0.895, 89],
  [1799, 'within', 201, 0.8995, 89],
  [1800, 'nearLimit', 200, 0.9, 90],
  [1900, 'nearLimit', 100, 0.95, 95],
  [1999, 'nearLimit', 1, 0.9995, 99],
  [2000, 'nearLimit', 0, 1, 100],
  [2001, 'overLimit', 1, 1, 101],
  [2100, 'overLimit', 100, 1, 105],
])(
  'totalMinor=%i of 2000 is %s',
  (totalMinor, level, differenceMinor, fillRatio, percent) => {
    const usage = { totalMinor, budgetMinor: 2000 };
    expect(calculateBudgetStatus(usage)).toEqual({
      ...usage,
      level,
      differenceMinor,
      fillRatio,
      percent,
    });
  },
);

test('thresholds are exact to one minor unit for every budget', () => {
  fc.assert(
    fc.property(fc.bigInt(100n, BigInt(MAX_AMOUNT_MINOR)), budget => {
      const threshold = (budget * 9n + 9n) / 10n;
      const statuses = [
        threshold - 1n,
        threshold,
        budget - 1n,
        budget,
        budget + 1n,
      ].map(total =>
        calculateBudgetStatus({
          totalMinor: Number(total),
          budgetMinor: Number(budget),
        }),
      );
      expect(statuses).toMatchObject([
        { level: 'within' },
        { level: 'nearLimit' },
        { level: 'nearLimit', percent: 99 },
        { level: 'nearLimit', percent: 100 },
        { level: 'overLimit', percent: 101 },
      ]);
    }),
    PROPERTY_OPTIONS,
  );
});
