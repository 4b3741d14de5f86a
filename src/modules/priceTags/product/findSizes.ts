import type { PackageSize } from '../../checkout/types';
import { createLazyValue } from '../../createLazyValue';
import { readMeasure } from '../../measures/readMeasure';
import { expandTerms } from '../../vocabulary/phrases';
import type { Amount } from '../amounts/amount';
import type { Caption } from '../amounts/applyCaptions';
import type { AmountRole } from '../amounts/contextRules';
import type { TagLine } from '../lines/normalizeLines';
import { canShareTag, getTextDistance } from '../lines/textLayout';

export interface PrintedSize {
  size: PackageSize;
  /** The 6 of "6 x 1,5 l", otherwise 1. */
  containerCount: number;
  line: TagLine;
  /** A reading that counts only when the unit price agrees with it. */
  isGuess?: boolean;
}

const MAX_SIZE_COUNT = 12;
const MAX_AMOUNT = 50_000;
/** In multiples of the height of the name's nearest line. */
const MAX_NAME_DISTANCE = 3;
/** "0,751": the engine read the litre's "l" as a digit. */
const MISREAD_LITRES = /(?<![\d.,])(\d[.,]\d{1,3}) ?[1i|]$/;

const getPatterns = createLazyValue(() => ({
  measure: new RegExp(
    expandTerms(
      '(?=\\d)(?<![\\d¤]|\\d[.,]|¤ )(?:(\\d\\d?) ?[x*] ?)?(\\d{1,4}(?:[.,]\\d{1,3})?|1/[24])[ -]?({measure})(?: ?x ?(\\d\\d?)(?!\\d)|(?![a-z]))',
    ),
    'g',
  ),
  count: new RegExp(
    expandTerms(
      '(?=\\d)(?<![\\d¤]|\\d[.,])([1-9]\\d{0,2})[ -]?(?:{packCount})(?![a-z])|(?<=[a-z] )x ?([1-9]\\d?)$',
    ),
  ),
}));

function listMeasures(line: TagLine, isUnitPriceLine: boolean): PrintedSize[] {
  return Array.from(line.text.matchAll(getPatterns().measure)).flatMap(
    ([, leadingCount, number = '', unit = '', trailingCount]) => {
      const measure = readMeasure(number, unit);
      const containerCount = Number(leadingCount ?? trailingCount ?? 1);
      // "1 kg = 5,98" and "1.99 lb" hold no pack size.
      const isUnitPrice = isUnitPriceLine && /^10*$|[.,]\d\d$/.test(number);
      return measure && !isUnitPrice
        ? {
            size: { ...measure, amount: measure.amount * containerCount },
            containerCount,
            line,
          }
        : [];
    },
  );
}

function listCounts(line: TagLine): PrintedSize[] {
  const amount = Number(getPatterns().count.exec(line.text)?.slice(1).join(''));
  return amount > 1
    ? [{ size: { amount, unit: 'count' }, containerCount: amount, line }]
    : [];
}

function listMisreadLitres(line: TagLine): PrintedSize[] {
  const number = MISREAD_LITRES.exec(line.text)?.[1];
  const size = number && readMeasure(number, 'l');
  return size ? [{ size, containerCount: 1, line, isGuess: true }] : [];
}

/** "6 pack 330 ml" gives the volume of one can, whereas a mass is usually the total. */
function listMultipacks(measures: PrintedSize[], counts: PrintedSize[]) {
  return measures.flatMap(({ size, containerCount, line }) => {
    const count = counts.find(other => getTextDistance(other.line, line) <= 1);
    return count && containerCount === 1
      ? {
          size: { ...size, amount: size.amount * count.containerCount },
          containerCount: count.containerCount,
          line,
          isGuess: size.unit === 'g',
        }
      : [];
  });
}

/** Every reading of a pack size in `lines`, the more specific first. */
export function findSizes(
  lines: TagLine[],
  amounts: Amount[],
  captions: Caption[],
): PrintedSize[] {
  const phrases = [
    ...amounts.map(({ token, context }) => ({ line: token, context })),
    ...captions,
  ];
  const hasPhrase = ({ lineIndex }: TagLine, role: AmountRole) =>
    phrases.some(
      ({ line, context }) =>
        line.lineIndex === lineIndex && context?.role === role,
    );
  const numberLines = lines.filter(({ text }) => /\d/.test(text));
  const measures = numberLines
    .flatMap(line => listMeasures(line, hasPhrase(line, 'unitPrice')))
    .slice(0, MAX_SIZE_COUNT);
  const counts = numberLines
    .filter(
      line => !hasPhrase(line, 'multiBuy') && !hasPhrase(line, 'quantityTier'),
    )
    .flatMap(listCounts);
  return [
    ...listMultipacks(measures, counts),
    ...measures,
    ...counts,
    ...numberLines.flatMap(listMisreadLitres),
  ]
    .filter(({ size }) => size.amount >= 1 && size.amount <= MAX_AMOUNT)
    .slice(0, MAX_SIZE_COUNT);
}

/** The size that the unit price agrees with, else the one in or nearest to the name. */
export function selectSize(
  sizes: PrintedSize[],
  price: Amount,
  nameLines: TagLine[],
): PrintedSize | undefined {
  const getDistance = ({ line }: PrintedSize) =>
    Math.min(
      getTextDistance(price.token, line) * MAX_NAME_DISTANCE + 1,
      ...nameLines.map(nameLine =>
        nameLine.lineIndex === line.lineIndex
          ? -1
          : getTextDistance(nameLine, line),
      ),
    );
  return (
    sizes.find(({ size }) => size === price.packageSize) ??
    sizes
      .filter(
        size =>
          !size.isGuess &&
          canShareTag(size.line, price.token) &&
          getDistance(size) <= MAX_NAME_DISTANCE,
      )
      .sort((first, second) => getDistance(first) - getDistance(second))[0]
  );
}
