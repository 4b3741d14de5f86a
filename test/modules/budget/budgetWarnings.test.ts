import fc from 'fast-check';
import { evaluateWarnings } from '../../../src/modules/budget/budgetWarnings';
import { PROPERTY_OPTIONS } from '../money/fixtures';

const CLEARED_FLAGS = { hasWarnedNearLimit: false, hasWarnedOverLimit: false };

function collectWarnings(totals: number[]) {
  let flags = CLEARED_FLAGS;
  return totals.map(totalMinor => {
    const result = evaluateWarnings({ totalMinor, budgetMinor: 2000 }, flags);
    flags = result.flags;
    return result.warning;
  });
}

test.each([
  [
    [1000, 1900, 2100],
    [null, 'nearLimit', 'overLimit'],
  ],
  [
    [1799, 1800, 2000, 2001, 3000],
    [null, 'nearLimit', null, 'overLimit', null],
  ],
  [
    [1900, 1000, 1900],
    ['nearLimit', null, 'nearLimit'],
  ],
  [
    [2500, 1900, 0, 1900, 2500],
    ['overLimit', null, null, 'nearLimit', 'overLimit'],
  ],
])('totals %j of 2000 give warnings %j', (totals, expected) => {
  expect(collectWarnings(totals)).toEqual(expected);
});

test('a warning fires at each upward crossing of its threshold', () => {
  const getLevel = (total = 0) => Number(total >= 1800) + Number(total > 2000);
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1500, max: 2100 })), totals => {
      expect(collectWarnings(totals)).toEqual(
        totals.map((total, index) =>
          getLevel(total) > getLevel(totals[index - 1])
            ? ['nearLimit', 'overLimit'][getLevel(total) - 1]
            : null,
        ),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
