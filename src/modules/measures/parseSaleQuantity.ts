import type { SaleUnit } from '../checkout/types';
import { UNIT_SIZES, type MeasuredUnit } from '../checkout/units';
import { createLazyValue } from '../createLazyValue';
import { QUANTITY_DECIMALS } from '../money/limits';
import { ExactDecimal } from '../money/minorUnits';
import {
  MAX_NUMBER_TEXT_LENGTH,
  parseNumber,
  parseQuantity,
} from '../money/parseNumber';
import type { NumberError, ParsedNumber } from '../money/types';
import { collapseSpaces, foldText } from '../text/foldText';
import { expandTerms } from '../vocabulary/phrases';
import { readMeasure } from './readMeasure';

type ParsedQuantity = ParsedNumber<NumberError | 'wrongUnit'>;

/** A number and its unit, optionally twice: "1 lb 4 oz". */
const MEASURES = /^([\d.,'/ ]*\d) ?(\D+?)(?: ?(\d[\d.,/ ]*?) ?([^\d ]\D*))?$/;

/** "x2", "2x", "2 pcs". */
const getCountMarkerPattern = createLazyValue(
  () => new RegExp(expandTerms('^x ?(?=\\d)|(?<=\\d) ?(?:x|{item}\\.?)$')),
);

function convertAmount(amount: number, saleUnit: MeasuredUnit): ParsedNumber {
  return parseQuantity(
    ExactDecimal.div(amount, UNIT_SIZES[saleUnit].amount).toFixed(
      QUANTITY_DECIMALS,
    ),
  );
}

/** Returns null unless `text` consists of numbers with units of mass or volume. */
function parseMeasures(
  text: string,
  saleUnit: SaleUnit,
): ParsedQuantity | null {
  const [, number = '', unit = '', secondNumber, secondUnit = ''] =
    MEASURES.exec(text) ?? [];
  const first = readMeasure(number, unit);
  const second = readMeasure(secondNumber ?? '0', secondUnit || unit);
  if (!first || !second) {
    return null;
  }
  return saleUnit !== 'each' &&
    [first, second].every(size => size.unit === UNIT_SIZES[saleUnit].unit)
    ? convertAmount(first.amount + second.amount, saleUnit)
    : { error: 'wrongUnit' };
}

/** Refuses "0.250", which a scale means as kilograms. */
function parseGrams(text: string): ParsedNumber {
  const grams = parseNumber(text, {
    min: 0,
    max: Infinity,
    maxDecimals: 1,
    thousandsMarks: '.,',
  });
  return grams.error ? grams : convertAmount(grams.value, '100g');
}

/**
 * Reads typed or pasted text as a count of `saleUnit`. A number without a unit is in
 * the scale's own unit: grams for `100g`, and `saleUnit` otherwise.
 */
export function parseSaleQuantity(
  typedText: string,
  saleUnit: SaleUnit,
): ParsedQuantity {
  const text = collapseSpaces(foldText(typedText));
  if (text.length > MAX_NUMBER_TEXT_LENGTH) {
    return { error: 'unreadable' };
  }
  const number =
    saleUnit === 'each' ? text.replace(getCountMarkerPattern(), '') : text;
  return (
    parseMeasures(text, saleUnit) ??
    (saleUnit === '100g' ? parseGrams(number) : parseQuantity(number))
  );
}
