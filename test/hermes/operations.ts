import { sumLines } from '../../src/modules/checkout/lineSums';
import { calculateLineTotals } from '../../src/modules/checkout/lineTotals';
import { calculateTripTotals } from '../../src/modules/checkout/tripTotals';
import type {
  FractionDigits,
  ItemPricing,
  TripPricing,
} from '../../src/modules/checkout/types';
import { parseCode } from '../../src/modules/codes/parseCode';
import { formatAmount } from '../../src/modules/money/formatNumber';
import {
  parseAmount,
  parsePercent,
  parseQuantity,
} from '../../src/modules/money/parseNumber';
import { parsePriceTag } from '../../src/modules/priceTags/parsePriceTag';

function calculateBasket(
  basket: TripPricing & {
    lines: ItemPricing[];
    fractionDigits: FractionDigits;
  },
) {
  const { fractionDigits } = basket;
  const lines = calculateLineTotals(basket.lines, fractionDigits);
  return [lines, calculateTripTotals(sumLines(lines), basket, fractionDigits)];
}

const OPERATIONS = {
  parsePriceTag,
  parseCode,
  parseAmount,
  parseQuantity,
  parsePercent,
  formatAmount,
  calculateBasket,
};

export type OperationName = keyof typeof OPERATIONS;

export interface Case {
  name: OperationName;
  parameters: readonly unknown[];
}

export function callOperation({ name, parameters }: Case): unknown {
  return Reflect.apply(OPERATIONS[name], undefined, parameters);
}

export function runCase(testCase: Case): { value?: unknown; error?: string } {
  try {
    return { value: callOperation(testCase) };
  } catch (error) {
    return { error: String(error) };
  }
}
