import fc from 'fast-check';
import {
  evaluateWarnings,
  resetWarnings,
} from '../../../src/modules/budget/budgetWarnings';
import { PROPERTY_OPTIONS } from '../money/fixtures';

const CLEARED_FLAGS = { hasWarnedNearLimit: false, hasWarnedOverLimit: false };
const SET_FLAGS = { hasWarnedNearLimit: true, hasWarnedOverLimit: true };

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
    ['nearLimit', null, null],
  ],
  [
    [2500, 1900, 0, 1900, 2500],
    ['overLimit', null, null, null, null],
  ],
])('totals %j of 2000 give warnings %j', (totals, expected) => {
  expect(collectWarnings(totals)).toEqual(expected);
});

test('each warning fires only at the first crossing of its threshold', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1500, max: 2100 })), totals => {
      const warningsByIndex: Record<number, string> = {
        [totals.findIndex(total => total >= 1800)]: 'nearLimit',
        [totals.findIndex(total => total > 2000)]: 'overLimit',
      };
      expect(collectWarnings(totals)).toEqual(
        totals.map((_, index) => warningsByIndex[index] ?? null),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [2099, true, true],
  [2100, true, false],
  [2333, true, false],
  [2334, false, false],
])(
  'raising the budget to %i with a total of 2100 leaves the flags %s and %s',
  (budgetMinor, hasWarnedNearLimit, hasWarnedOverLimit) => {
    const usage = { totalMinor: 2100, budgetMinor };
    expect(resetWarnings(usage, SET_FLAGS)).toEqual({
      hasWarnedNearLimit,
      hasWarnedOverLimit,
    });
    expect(resetWarnings(usage, CLEARED_FLAGS)).toEqual(CLEARED_FLAGS);
  },
);
