import { findNumbers, readDecimal } from '../../money/numberGrammar';
import { MAX_QUANTITY } from '../../money/limits';
import type { MinorAmount } from '../../money/types';
import { collapseSpaces } from '../../text/foldText';
import { sortBy } from '../../collections';
import type { Row } from './types';
import { hasName } from './words';

const LEADING_COUNT = /^\(?([1-9]\d?)(?:\)| ?[x*] | (?=[A-Za-z]{2})) ?/i;
/** An article number with any flag after it, at the start or end of a word. */
const ARTICLE_NUMBER =
  /\d{6,}(?: ?[A-Z]{1,2}$)?|^(?:[A-Z] )?\d{3,5} (?:\d{3,5} )?/g;
/** The 1,45 of "2x 1,45 Oats". */
const LEADING_UNIT_PRICE = /(?<=\d ?[x*]) ?\d+[.,]\d\d(?= [a-z]{3})/i;
/** "2 x 0,99", "1UN X13,20", "0,99 x 2", "1*1,99=" or a bare unit price, to the end. */
const TRAILING_QUANTITY =
  /(?:(?<![^ ])[\d.,]+ ?[a-z]{0,3}\.? ?[x*@] ?\D?| \D?)\d*[.,]\d\d(?:\W{0,3}[x*] ?[\d.,]+|\W*|\W?\/\w+)$/i;

function cleanName(label: string): string {
  const name = label
    .replace(TRAILING_QUANTITY, '')
    .replace(LEADING_UNIT_PRICE, '')
    .replace(ARTICLE_NUMBER, ' ')
    .replace(/^[\s*#%_.:+-]+|[\s*#_:=/-]+$/g, '');
  return hasName(name) ? collapseSpaces(name) : label;
}

/** A number in `text` that gives `amountMinor` when multiplied by another one. */
function findFactor(text: string, amountMinor: MinorAmount): number | null {
  const numbers = findNumbers(text).map(number => ({
    value: Number(readDecimal(number.text)),
    hasCents: /[.,]\d\d$/.test(number.text),
  }));
  for (const [index, first] of numbers.entries()) {
    for (const second of numbers.slice(index + 1)) {
      const productMinor = first.value * second.value * 100;
      const { value } = first.hasCents && !second.hasCents ? second : first;
      if (
        Math.abs(productMinor - Math.abs(amountMinor)) < 1 &&
        value <= MAX_QUANTITY
      ) {
        return value;
      }
    }
  }
  return null;
}

/** True when the till prints each item's code and amount first, and its name in the next row. */
export function hasNamesBelow(rows: Row[], itemIndexes: number[]): boolean {
  const isNameRow = (row: Row | undefined) =>
    row?.amountMinor === null && row.role === null && hasName(row.text);
  return (
    !isNameRow(rows[(itemIndexes[0] ?? 0) - 1]) &&
    itemIndexes.every(
      index => !hasName(rows[index]?.label ?? '') && isNameRow(rows[index + 1]),
    )
  );
}

/**
 * Finds the name and quantity of the charge in `rows[index]`. Either can stand
 * in a neighbouring row, unless `isCharged` says that it is a line of its own.
 */
export function describeLine(
  rows: Row[],
  {
    index,
    amountMinor,
    isNameBelow,
  }: { index: number; amountMinor: MinorAmount; isNameBelow: boolean },
  isCharged: (rowIndex: number) => boolean,
): { text: string; quantity: number | null } {
  const getFreeText = (rowIndex: number) =>
    isCharged(rowIndex) ? '' : (rows[rowIndex]?.text ?? '');
  const ownLabel = rows[index]?.label ?? '';
  const textsAbove = isCharged(index - 1)
    ? []
    : [getFreeText(index - 1), getFreeText(index - 2)];
  // A row with a price of its own describes an offer or a deposit.
  const labels = [
    isNameBelow ? getFreeText(index + 1) : ownLabel,
    ...sortBy(textsAbove, text => (/[.,]\d\d(?! ?[\dlk])/i.test(text) ? 1 : 0)),
  ];
  const name = cleanName(labels.find(hasName) ?? ownLabel);
  const count = LEADING_COUNT.exec(name)?.[1];
  const factor = [ownLabel, getFreeText(index + 1), getFreeText(index - 1)]
    .map(text => findFactor(text, amountMinor))
    .find(Boolean);
  return {
    text: name.replace(LEADING_COUNT, ''),
    quantity: factor ?? (count ? Number(count) : null),
  };
}
