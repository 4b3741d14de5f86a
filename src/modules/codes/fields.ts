import { AMOUNT_DECIMALS } from '../money/limits';
import { getTypedDecimals } from '../money/parseNumber';
import type { AmountSyntax, MinorAmount } from '../money/types';
import { foldText } from '../text/foldText';
import { startsWithMeasure } from './amountContext';
import {
  CURRENCY_FIELDS,
  GENERIC_NAME_FIELDS,
  GTIN_FIELDS,
  MINOR_PRICE_FIELDS,
  NAME_FIELDS,
  PRICE_BASIS_FIELDS,
  PRICE_FIELDS,
  SALE_PRICE_FIELDS,
  SIZE_FIELDS,
  UNIT_FIELDS,
} from '../vocabulary/codes/fieldNames';
import { expandUpcE, GTIN_LENGTH, normalizeGtin } from './gtin';
import { isLocalCurrency, readNumericPrice, readScaledPrice } from './prices';
import { getUniqueValue, type ProductDetails } from './productDetails';
import { readFieldPrice } from './textPrice';

/** Only JSON has numeric values. */
export type Field = [name: string, value: string | number];

export function normalizeFieldName(name: string): string {
  return foldText(name).replace(/[\s_-]/g, '');
}

export function isPriceField(name: string): boolean {
  return [SALE_PRICE_FIELDS, PRICE_FIELDS, MINOR_PRICE_FIELDS].some(names =>
    names.has(normalizeFieldName(name)),
  );
}

function selectFields(fields: Field[], names: ReadonlySet<string>): Field[] {
  return fields.filter(([name]) => names.has(name));
}

function readGtin([name, value]: Field): string | null {
  if (typeof value === 'number') {
    // A number has lost the leading zeros of a UPC-A.
    const digits = String(value);
    return normalizeGtin(
      digits.length > 8 ? digits.padStart(GTIN_LENGTH, '0') : digits,
    );
  }
  return (name === 'upc' ? expandUpcE(value) : null) ?? normalizeGtin(value);
}

function isPricedByMeasure(fields: Field[]): boolean {
  const hasSize = selectFields(fields, SIZE_FIELDS).length > 0;
  return [
    ...selectFields(fields, PRICE_BASIS_FIELDS),
    // unit="500 g" is a package size.
    ...selectFields(fields, UNIT_FIELDS).filter(
      ([, value]) => !hasSize && !/\d/.test(String(value)),
    ),
  ].some(([, value]) => startsWithMeasure(String(value)));
}

function readPrice(fields: Field[], syntax: AmountSyntax): MinorAmount | null {
  const readMajorPrice = ([, value]: Field) =>
    typeof value === 'number'
      ? readNumericPrice(value, syntax)
      : readFieldPrice(value, syntax);
  const readMinorPrice = ([, value]: Field) =>
    readScaledPrice(String(value), AMOUNT_DECIMALS, syntax);
  return (
    getUniqueValue(
      selectFields(fields, SALE_PRICE_FIELDS).map(readMajorPrice),
    ) ??
    getUniqueValue(selectFields(fields, PRICE_FIELDS).map(readMajorPrice)) ??
    // The minor unit of other currencies is not a hundredth.
    (getTypedDecimals(syntax) !== AMOUNT_DECIMALS
      ? null
      : getUniqueValue(
          selectFields(fields, MINOR_PRICE_FIELDS).map(readMinorPrice),
        ))
  );
}

function readName(fields: Field[]): string | null {
  return getUniqueValue(
    fields.flatMap(([, value]) =>
      typeof value === 'string' && value !== '' ? [value] : [],
    ),
  );
}

/** Reads explicit fields. A field repeated with different values is ignored. */
export function readFields(
  rawFields: Field[],
  syntax: AmountSyntax,
): ProductDetails {
  const fields = rawFields.map(([name, value]): Field => [
    normalizeFieldName(name),
    typeof value === 'string' ? value.trim() : value,
  ]);
  const gtin = getUniqueValue(
    selectFields(fields, GTIN_FIELDS).flatMap(field => readGtin(field) ?? []),
  );
  const isProduct =
    gtin !== null || fields.some(([name]) => isPriceField(name));
  const genericNameFields = selectFields(fields, GENERIC_NAME_FIELDS).filter(
    ([, value]) => isProduct && /\D/.test(String(value)),
  );
  const isVariableMeasure = isPricedByMeasure(fields);
  const isForeign = selectFields(fields, CURRENCY_FIELDS).some(
    ([, value]) => value !== '' && !isLocalCurrency(String(value), syntax),
  );
  return {
    gtin,
    name:
      readName(selectFields(fields, NAME_FIELDS)) ??
      readName(genericNameFields),
    priceMinor:
      isVariableMeasure || isForeign ? null : readPrice(fields, syntax),
    isVariableMeasure,
  };
}
