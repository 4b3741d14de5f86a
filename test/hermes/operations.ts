import { sumLines } from '../../src/modules/checkout/lineSums';
import { calculateLineTotals } from '../../src/modules/checkout/lineTotals';
import { calculateTripTotals } from '../../src/modules/checkout/tripTotals';
import type {
  FractionDigits,
  ItemPricing,
  TripPricing,
} from '../../src/modules/checkout/types';
import { parseCode } from '../../src/modules/codes/parseCode';
import { stabilizeReadings } from '../../src/modules/liveReading/stabilizeReadings';
import { parseSaleQuantity } from '../../src/modules/measures/parseSaleQuantity';
import { formatAmount } from '../../src/modules/money/formatNumber';
import { parseAmount, parsePercent } from '../../src/modules/money/parseNumber';
import { parsePriceTag } from '../../src/modules/priceTags/parsePriceTag';
import { createNameKey } from '../../src/modules/products/identity';
import { listLookupKeys } from '../../src/modules/products/lookupKeys';
import { findMisreadName } from '../../src/modules/products/nameMatching';
import { parseReceipt } from '../../src/modules/receipts/parseReceipt';
import { reconcileReceipt } from '../../src/modules/receipts/reconcileReceipt';
import { parseListText } from '../../src/modules/shoppingList/parseListText';
import {
  createSearchKey,
  createStoreKey,
  parseSearchText,
} from '../../src/modules/text/textKeys';
import { parseFrame } from '../../src/scanning/readFrame';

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

function readFrames(...frames: Parameters<typeof parseFrame>[]) {
  return stabilizeReadings(frames.map(frame => parseFrame(...frame)));
}

function checkReceipt(
  ...[sections, syntax, charges]: [
    ...Parameters<typeof parseReceipt>,
    Parameters<typeof reconcileReceipt>[1],
  ]
) {
  const reading = parseReceipt(sections, syntax);
  return [reading, reconcileReceipt(reading, charges)];
}

function createNameKeys(name: string) {
  return [
    createNameKey,
    createStoreKey,
    createSearchKey,
    parseSearchText,
    listLookupKeys,
  ].map(createKey => createKey(name));
}

const OPERATIONS = {
  parsePriceTag,
  parseOfferTag: parsePriceTag,
  readFrames,
  parseCode,
  parseAmount,
  parseSaleQuantity,
  parsePercent,
  formatAmount,
  calculateBasket,
  parseReceipt,
  checkReceipt,
  createNameKeys,
  findMisreadName,
  parseListText,
};

export type OperationName = keyof typeof OPERATIONS;

export interface Case {
  name: OperationName;
  parameters: readonly unknown[];
}

export function callOperation({ name, parameters }: Case): unknown {
  return Reflect.apply(OPERATIONS[name], undefined, parameters);
}

export function runCase(testCase: Case): {
  error: string | null;
  value?: unknown;
} {
  try {
    return { error: null, value: callOperation(testCase) };
  } catch (error) {
    return { error: String(error) };
  }
}
