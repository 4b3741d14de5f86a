import { getGaps } from '../../geometry/frames';
import type { Frame } from '../../geometry/types';
import type { MinorAmount } from '../../money/types';
import { isPrice, type Amount } from '../amounts/amount';
import type { Token } from '../amounts/extractTokens';
import { getFramingWeight } from '../lines/textLayout';

/** One value of an amount. */
export interface ScoredAmount extends Amount {
  amountMinor: MinorAmount;
  score: number;
}

/** Factors of an amount's prominence, besides the weight of its form. */
const WEIGHTS = {
  secondValue: 0.45,
  /** Replaces the weight of the form. */
  confirmed: 1.3,
  /** North American tags print the unit price on the left, as large as the price. */
  leftOfEqualAmount: 0.8,
  /** The "0,33" of "Lemon soda 0,33" is a size without its unit. */
  inName: 0.6,
};

const NAME_WORDS = /[a-z]{3}\W+[a-z]{3}/;

/** Multiples of the left amount's height. */
const MAX_ROW_GAP = 0.6;
const MIN_ROW_OVERLAP = 0.8;

function isLeftOfEqualToken({ frame, height }: Token, other: Token): boolean {
  if (!frame || !other.frame || frame.left >= other.frame.left) {
    return false;
  }
  const gaps = getGaps(frame, other.frame);
  return (
    Math.abs(gaps.x) < height * MAX_ROW_GAP &&
    -gaps.y > height * MIN_ROW_OVERLAP
  );
}

function getLayoutWeight({ token, context }: Amount, amounts: Amount[]) {
  const isLeftOfPrice =
    !context &&
    amounts.some(
      other =>
        other.token.lineIndex !== token.lineIndex &&
        isPrice(other) &&
        isLeftOfEqualToken(token, other.token),
    );
  const isInName = !context && !token.marker && NAME_WORDS.test(token.before);
  return (
    (isLeftOfPrice ? WEIGHTS.leftOfEqualAmount : 1) *
    (isInName ? WEIGHTS.inName : 1)
  );
}

/** Returns every value of every amount, highest score first. */
export function scoreAmounts(
  amounts: Amount[],
  framingBox?: Frame,
): ScoredAmount[] {
  return amounts
    .flatMap(amount => {
      const { token, form } = amount;
      const score =
        Math.min(token.prominence, form.maxProminence ?? Infinity) *
        (amount.checkResult === 'confirmed' ? WEIGHTS.confirmed : form.weight) *
        getLayoutWeight(amount, amounts) *
        getFramingWeight(token, framingBox);
      return amount.valuesMinor.map((amountMinor, index) => ({
        ...amount,
        amountMinor,
        score: index === 0 ? score : score * WEIGHTS.secondValue,
      }));
    })
    .sort((first, second) => second.score - first.score);
}
