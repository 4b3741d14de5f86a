import type { PackageSize } from '../checkout/types';
import { UNIT_SIZES } from '../checkout/units';
import { createLazyValue } from '../createLazyValue';
import { ExactDecimal } from '../money/minorUnits';
import { readDecimal, readFraction } from '../money/numberGrammar';
import { expandTerms } from '../vocabulary/phrases';

const SIZES_BY_TERM: Record<string, PackageSize> = {
  kilogram: UNIT_SIZES.kg,
  hectogram: UNIT_SIZES['100g'],
  gram: { amount: 1, unit: 'g' },
  pound: UNIT_SIZES.lb,
  ounce: UNIT_SIZES.oz,
  litre: UNIT_SIZES.l,
  centilitre: { amount: 10, unit: 'ml' },
  millilitre: { amount: 1, unit: 'ml' },
  gallon: { amount: 3785.411784, unit: 'ml' },
  quart: { amount: 946.352946, unit: 'ml' },
  fluidOunce: { amount: 29.5735295625, unit: 'ml' },
};

const getUnits = createLazyValue(() =>
  Object.entries(SIZES_BY_TERM).map(([term, size]) => ({
    pattern: new RegExp(expandTerms(`^{${term}}\\.?$`)),
    size,
  })),
);

/**
 * Converts a number and a folded unit in any language to grams or millilitres:
 * "1,5" and "kg" give 1500 g. Null for a malformed number or another unit.
 */
export function readMeasure(
  numberText: string,
  unitText: string,
): PackageSize | null {
  const size = getUnits().find(({ pattern }) => pattern.test(unitText))?.size;
  // "1.500 g" is 1500 g, whereas "1.500 kg" is 1.5 kg.
  const count =
    readDecimal(numberText, size?.amount === 1 ? '.,' : '') ??
    readFraction(numberText);
  return size && count !== null
    ? { ...size, amount: ExactDecimal.mul(count, size.amount).toNumber() }
    : null;
}
