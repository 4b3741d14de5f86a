import {
  toDecimalText,
  toMinorAmount,
} from '../../../src/modules/money/minorUnits';

test.each([
  [19.99, 1999],
  [1.005, 101],
  ['19.995', 2000],
  ['0.004', 0],
])('toMinorAmount(%j) is %i', (majorAmount, expected) => {
  expect(toMinorAmount(majorAmount)).toBe(expected);
});

test.each([
  [5, '0.05'],
  [150000, '1500.00'],
  [99_999_999_999, '999999999.99'],
])('toDecimalText(%i) is %s', (amountMinor, expected) => {
  expect(toDecimalText(amountMinor)).toBe(expected);
});
