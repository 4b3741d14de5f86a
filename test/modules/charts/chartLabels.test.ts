import { formatPercentage } from '../../../src/modules/analytics/report';
import {
  selectAmountTicks,
  selectAxisTicks,
} from '../../../src/modules/charts/axisTicks';
import { listMonths } from '../../../src/modules/history/months';

test.each([
  ['2027-05', ['05', '06']],
  ['2026-07', ['09 2026', '12', '03 2027', '06']],
  ['2025-09', ['12 2025', '06 2026', '12', '06 2027']],
  ['2017-07', ['2018', '2021', '2024', '2027']],
])('an axis from %s to 2027-06 has the ticks %j', (firstMonth, expected) => {
  const ticks = selectAxisTicks(listMonths(firstMonth, '2027-06'), 4);
  const labels = ticks.map(({ month, showsMonthName, year }) =>
    [showsMonthName && month.slice(5), year].filter(Boolean).join(' '),
  );
  expect(labels).toEqual(expected);
});

test.each([
  [[649, 799], 1, [600, 700, 800]],
  [[349, 349], 1, [340, 360, 380]],
  [[0, 0], 1, [0, 1, 2]],
  [[19_800, 21_800], 100, [19_000, 20_000, 21_000, 22_000]],
])('prices %j in steps of %d have the ticks %j', (prices, step, expected) => {
  expect(selectAmountTicks(prices, step)).toEqual(expected);
});

test.each([
  [0, '0'],
  [1 / 250, '<1'],
  [0.234, '23'],
  [249 / 250, '>99'],
  [1, '100'],
])('ratio=%d is %s percent', (ratio, expected) => {
  expect(formatPercentage(ratio)).toBe(expected);
});
