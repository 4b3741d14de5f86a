import { sumValues } from './amounts';
import { countUnits } from './itemPricing';
import { MAX_TAX_RATES } from './limits';
import type { LineSums, PricedLine } from './types';

export const EMPTY_LINE_SUMS: LineSums = {
  grossMinor: 0,
  netMinor: 0,
  savedMinor: 0,
  depositTotalMinor: 0,
  taxableMinor: new Array(MAX_TAX_RATES).fill(0),
  unitCount: 0,
};

/** Uses the lines' stored totals and recalculates none of them. */
export function updateLineSums(
  sums: LineSums,
  removedLines: PricedLine[],
  addedLines: PricedLine[],
): LineSums {
  const sumChange = (getValue: (line: PricedLine) => number) =>
    sumValues(addedLines.map(getValue)) - sumValues(removedLines.map(getValue));
  return {
    grossMinor: sums.grossMinor + sumChange(line => line.grossMinor),
    netMinor: sums.netMinor + sumChange(line => line.netMinor),
    savedMinor: sums.savedMinor + sumChange(line => line.savedMinor),
    depositTotalMinor:
      sums.depositTotalMinor + sumChange(line => line.depositTotalMinor),
    taxableMinor: sums.taxableMinor.map(
      (amountMinor, rateIndex) =>
        amountMinor +
        sumChange(line =>
          line.taxRateIndex === rateIndex ? line.netMinor : 0,
        ),
    ),
    unitCount: sums.unitCount + sumChange(countUnits),
  };
}

export function sumLines(lines: PricedLine[]): LineSums {
  return updateLineSums(EMPTY_LINE_SUMS, [], lines);
}
