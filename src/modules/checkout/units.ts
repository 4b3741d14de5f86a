import { MAX_QUANTITY, MIN_QUANTITY, QUANTITY_DECIMALS } from '../money/limits';
import { ExactDecimal } from '../money/minorUnits';
import type { MinorAmount } from '../money/types';
import { roundToStep } from './amounts';
import type { FractionDigits, PackageSize, SaleUnit } from './types';

export type MeasuredUnit = Exclude<SaleUnit, 'each'>;

/** The content of one sale unit. */
export const UNIT_SIZES: Record<MeasuredUnit, PackageSize> = {
  kg: { amount: 1000, unit: 'g' },
  '100g': { amount: 100, unit: 'g' },
  lb: { amount: 453.59237, unit: 'g' },
  oz: { amount: 28.349523125, unit: 'g' },
  l: { amount: 1000, unit: 'ml' },
};

/** The mass unit that shelf prices use in `regionCode` (ISO 3166-1). */
export function getMassUnit(regionCode: string): 'kg' | 'lb' {
  return ['US', 'PR'].includes(regionCode) ? 'lb' : 'kg';
}

interface UnitPrice {
  unitPriceMinor: MinorAmount;
  saleUnit: SaleUnit;
}

/**
 * The price per `massUnit`, per litre, or per piece of a multipack. Null for an
 * item sold by the piece whose `packageSize` is unknown.
 */
export function calculateComparisonPrice(
  item: UnitPrice & { packageSize: PackageSize | null },
  massUnit: 'kg' | 'lb',
  fractionDigits: FractionDigits,
): UnitPrice | null {
  const size =
    item.saleUnit === 'each' ? item.packageSize : UNIT_SIZES[item.saleUnit];
  if (!size) {
    return null;
  }
  const saleUnit = ({ g: massUnit, ml: 'l', count: 'each' } as const)[
    size.unit
  ];
  const amount = saleUnit === 'each' ? 1 : UNIT_SIZES[saleUnit].amount;
  const exactMinor = ExactDecimal.mul(item.unitPriceMinor, amount).dividedBy(
    size.amount,
  );
  return { unitPriceMinor: roundToStep(exactMinor, fractionDigits), saleUnit };
}

/** The unit that a scale shows for goods priced per `saleUnit`. */
export function getScaleUnit(saleUnit: MeasuredUnit) {
  return saleUnit === '100g' ? 'g' : saleUnit;
}

/** `quantity` as a scale shows it: 2.5 of `100g` gives 250. */
export function toScaleValue(quantity: number, saleUnit: SaleUnit): number {
  return ExactDecimal.mul(quantity, saleUnit === '100g' ? 100 : 1).toNumber();
}

/** The same mass or volume in `targetUnit`; null when the units measure different things. */
export function convertQuantity(
  quantity: number,
  sourceUnit: SaleUnit,
  targetUnit: SaleUnit,
): number | null {
  if (sourceUnit === 'each' || targetUnit === 'each') {
    return sourceUnit === targetUnit ? quantity : null;
  }
  const source = UNIT_SIZES[sourceUnit];
  const target = UNIT_SIZES[targetUnit];
  return source.unit === target.unit
    ? ExactDecimal.mul(quantity, source.amount)
        .dividedBy(target.amount)
        .toDecimalPlaces(QUANTITY_DECIMALS)
        .clampedTo(MIN_QUANTITY, MAX_QUANTITY)
        .toNumber()
    : null;
}
