import type { SaleUnit } from '../checkout/types';
import { UNIT_SIZES } from '../checkout/units';
import { createLazyValue } from '../createLazyValue';
import { parseSaleQuantity } from '../measures/parseSaleQuantity';
import { readMeasure } from '../measures/readMeasure';
import { foldText } from '../text/foldText';
import { expandTerms } from '../vocabulary/phrases';
import type { EntryDraft } from './types';

const NUMBER = '(?:\\d+ )?\\d+/\\d+|\\d+(?:[.,]\\d+)?';
const AMOUNT = `(?:${NUMBER}) ?[^\\d\\s()]+`;

/** "500 g mince", "2 x milk", "2xmilk", "2 milk". */
const LEADING_FORMS = [
  `^(${AMOUNT}) (.+)$`,
  '^(\\d+x)(\\D.+)$',
  `^(x?(?:${NUMBER})),? (?:- )?(\\D.*)$`,
];
/** "milk x2", "milk 2x", "milk (2)", "milk - 2", "mince: 500 g". A bare "Milk 1 L" is a pack size. */
const TRAILING_FORMS = [
  '^(.+?),? (?:- )?(x ?\\d+|\\d+ ?x)$',
  `^(.+?) ?\\((x? ?\\d+|${AMOUNT})\\)$`,
  `^(.+?)(?: -| ?:|,) (${NUMBER}|${AMOUNT})$`,
];

const getPatterns = createLazyValue(() => ({
  leading: LEADING_FORMS.map(source => new RegExp(source, 'i')),
  trailing: TRAILING_FORMS.map(source => new RegExp(source, 'i')),
  connector: new RegExp(expandTerms("^(?:{of} |d')(?=.)")),
}));

/** Null for a word that is no unit of mass or volume. */
function findMeasuredUnit(unitText: string): SaleUnit | null {
  const size = readMeasure('1', foldText(unitText));
  if (size?.unit !== 'g') {
    return size && 'l';
  }
  const units = ['kg', 'lb', 'oz'] as const;
  return units.find(unit => UNIT_SIZES[unit].amount === size.amount) ?? '100g';
}

/** Reads "2", "2x", "2 pcs" or "500 g"; null for any other text. */
export function readQuantity(text: string) {
  const saleUnit = findMeasuredUnit(text.replace(/^[\d.,/ ]+/, '')) ?? 'each';
  const quantity = parseSaleQuantity(text, saleUnit).value;
  return quantity === undefined ? null : { quantity, saleUnit };
}

export function splitQuantity(sourceText: string): EntryDraft {
  const { leading, trailing, connector } = getPatterns();
  const splits = [
    ...leading.map(pattern => pattern.exec(sourceText)?.slice(1) ?? []),
    ...trailing.map(
      pattern => pattern.exec(sourceText)?.slice(1).reverse() ?? [],
    ),
  ];
  for (const [quantityText, name] of splits) {
    const quantity = quantityText && readQuantity(quantityText);
    if (quantity && name) {
      return { ...quantity, name: name.replace(connector, ''), sourceText };
    }
  }
  return { name: sourceText };
}
