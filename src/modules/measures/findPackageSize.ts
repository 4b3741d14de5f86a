import type { PackageSize } from '../checkout/types';
import { createLazyValue } from '../createLazyValue';
import { foldText } from '../text/foldText';
import { expandTerms } from '../vocabulary/phrases';
import { readMeasure } from './readMeasure';

export interface SizeMatch {
  size: PackageSize;
  /** The 6 of "6 x 1,5 l" and of "6 pack", otherwise 1. */
  containerCount: number;
  numberText: string;
}

const NUMBER_START = '(?=\\d)(?<![\\d¤]|\\d[.,a-wyz]|[.,]\\d\\d/|¤ )';

const getPatterns = createLazyValue(() => ({
  measure: new RegExp(
    expandTerms(
      `${NUMBER_START}(?:([1-9]\\d?) ?[x*] ?)?(\\d{1,4}(?:[.,]\\d{1,3})?|1/[24])[ -]?({measure})(?: ?x ?([1-9]\\d?)(?!\\d)|(?![a-z]))`,
    ),
    'g',
  ),
  pieceCount: new RegExp(
    expandTerms(
      `${NUMBER_START}([1-9]\\d{0,2})[ -]?{packCount}(?![a-z])| x(?<=[a-z] x) ?([1-9]\\d?)$`,
    ),
  ),
}));

/** The masses and volumes in `foldText` output: "500 g", "6 x 1,5 l". */
export function findMeasures(foldedText: string): SizeMatch[] {
  return Array.from(foldedText.matchAll(getPatterns().measure)).flatMap(
    ([, leadingCount, numberText = '', unit = '', trailingCount]) => {
      const measure = readMeasure(numberText, unit);
      const containerCount = Number(leadingCount ?? trailingCount ?? 1);
      if (!measure?.amount) {
        return [];
      }
      const size = { ...measure, amount: measure.amount * containerCount };
      return { size, containerCount, numberText };
    },
  );
}

/** The first count of several pieces in `foldText` output: "24 ct", "6 Stück". */
export function findPieceCount(foldedText: string): SizeMatch | null {
  const numberText =
    getPatterns().pieceCount.exec(foldedText)?.slice(1).join('') ?? '';
  const amount = Number(numberText);
  return amount > 1
    ? { size: { amount, unit: 'count' }, containerCount: amount, numberText }
    : null;
}

/** The size that a product name states: "Ground coffee 500 g". */
export function findPackageSize(text: string): PackageSize | null {
  const foldedText = foldText(text);
  const match = findMeasures(foldedText)[0] ?? findPieceCount(foldedText);
  return match?.size ?? null;
}
