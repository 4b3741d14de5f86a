import { selectAxisTicks } from '../../../src/modules/charts/axisTicks';
import { listMonths } from '../../../src/modules/history/months';
import { formatCompactAmount } from '../../../src/modules/money/formatNumber';

test.each([
  ['2027-06', ['2027-06']],
  ['2026-07', ['2026-09', '2026-12', '2027-03', '2027-06']],
  ['2017-07', ['2018', '2021', '2024', '2027']],
])(
  'an axis from %s to 2027-06 has at most four ticks',
  (firstMonth, expectedLabels) => {
    const ticks = selectAxisTicks(listMonths(firstMonth, '2027-06'), 4);
    expect(ticks.map(tick => tick.year ?? tick.month)).toEqual(expectedLabels);
  },
);

test.each([
  [0, '0'],
  [21440, '214'],
  [99950, '1k'],
  [129600, '1,3k'],
  [2500000000, '25M'],
])('amountMinor=%d is labelled %s', (amountMinor, expectedText) => {
  expect(formatCompactAmount(amountMinor, ',')).toBe(expectedText);
});
