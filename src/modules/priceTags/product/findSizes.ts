import type { PackageSize } from '../../checkout/types';
import {
  findMeasures,
  findPieceCount,
  type SizeMatch,
} from '../../measures/findPackageSize';
import type { Amount } from '../amounts/amount';
import type { Caption } from '../amounts/applyCaptions';
import type { AmountRole } from '../amounts/contextRules';
import type { TagLine, TextRegion } from '../lines/normalizeLines';
import { getTextDistance } from '../lines/textLayout';

export interface PrintedSize extends SizeMatch {
  line: TagLine;
  /** A reading that counts only when the unit price agrees with it. */
  needsConfirmation?: boolean;
}

const MAX_SIZE_COUNT = 12;
const MAX_AMOUNT = 50_000;
/** In heights of a name's line, which is about a third of the price's. */
const MAX_DISTANCE = 3;
const PRICE_HEIGHT_RATIO = 3;
/** "0,751": the engine read the litre's "l" as a digit. */
const MISREAD_LITRES = /(\b\d[.,]\d{1,3}) ?[1i|]$/;
/** "1 kg = 5,98" and "1.99 lb" hold no pack size. */
const UNIT_PRICE_NUMBER = /^10*$|[.,]\d\d$/;

function listMisreadLitres(line: TagLine): PrintedSize[] {
  const numberText = MISREAD_LITRES.exec(line.text)?.[1];
  const matches = numberText ? findMeasures(`${numberText} l`) : [];
  return matches.map(match => ({ ...match, line, needsConfirmation: true }));
}

/** "6 pack 330 ml" gives the volume of one can, whereas a mass is usually the total. */
function listMultipacks(measures: PrintedSize[], counts: PrintedSize[]) {
  return measures.flatMap(({ size, containerCount, numberText, line }) => {
    const count = counts.find(other => getTextDistance(other.line, line) <= 1);
    return count && containerCount === 1
      ? {
          size: { ...size, amount: size.amount * count.containerCount },
          containerCount: count.containerCount,
          numberText,
          line,
          needsConfirmation: size.unit === 'g',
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
    .flatMap(line => findMeasures(line.text).map(match => ({ ...match, line })))
    .filter(
      ({ line, numberText }) =>
        !UNIT_PRICE_NUMBER.test(numberText) || !hasPhrase(line, 'unitPrice'),
    )
    .slice(0, MAX_SIZE_COUNT);
  const counts = numberLines
    .filter(
      line => !hasPhrase(line, 'multiBuy') && !hasPhrase(line, 'quantityTier'),
    )
    .flatMap(line => {
      const match = findPieceCount(line.text);
      return match ? { ...match, line } : [];
    });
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
  anchor: TextRegion,
  confirmedSize: PackageSize | undefined,
  nameLines: TagLine[],
): PrintedSize | undefined {
  const getDistance = ({ line }: PrintedSize) =>
    Math.min(
      getTextDistance(anchor, line) * PRICE_HEIGHT_RATIO + 1,
      ...nameLines.map(nameLine =>
        nameLine.lineIndex === line.lineIndex
          ? -1
          : getTextDistance(nameLine, line),
      ),
    );
  return (
    sizes.find(({ size }) => size === confirmedSize) ??
    sizes
      .filter(
        size => !size.needsConfirmation && getDistance(size) <= MAX_DISTANCE,
      )
      .sort((first, second) => getDistance(first) - getDistance(second))[0]
  );
}
