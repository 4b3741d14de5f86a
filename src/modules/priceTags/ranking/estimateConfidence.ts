import type { Frame } from '../../geometry/types';
import {
  getLikeliestValue,
  getUnitCount,
  isExplicitAmount,
  type Amount,
} from '../amounts/amount';
import { getDigits, type Token } from '../amounts/extractTokens';
import {
  canShareTag,
  getFramingWeight,
  getTextDistance,
  isBefore,
  isInSameRow,
} from '../lines/textLayout';
import { roundScore } from '../roundScore';
import type { PriceLabel } from '../types';
import type { RankedPrice } from './rankPrices';

export interface ConfidenceSources {
  /** In the order of the chips. */
  prices: RankedPrice[];
  amounts: Amount[];
  tokens: Token[];
  isByWeight: boolean;
  framingBox?: Frame;
}

/** What each piece of evidence adds to the log-odds that a price is right. */
const LOG_ODDS = {
  /** The form shows where the cents start, or that there are none: "2,49", "¥298". */
  completeForm: 3.2,
  /** A run of digits that is read with typical cents: "249", "3490". */
  priceEnding: 2,
  /** A run in a currency that has no cents to lose: "98". */
  wholeRun: 1.6,
  /**
   * A run with other cents can hold a misread sign or count: "994" of 99¢, "412" of
   * 4 for $12. Every pass repeats that mistake, so six of them confirm nothing.
   */
  otherCents: 0.2,
  /** Any other form can be a fragment: "19", "459" of 45.90, "$6.4". */
  otherForm: -0.2,
  currencyMarker: 1.8,
  secondValue: -3,
  confirmed: 2.5,
  repaired: 1.3,
  derived: 0.2,
  contradicted: -1.2,
  /** Per halving of the height below `MIN_PROMINENCES`. */
  smallPrint: -4,
  /** Per halving of the framing weight. */
  outsideFramingBox: -2,
  /** Another unlabelled price scores as high. */
  equalCompetitor: -3.2,
  /** A taller number, or digits that touch the price, gave no amount. */
  unreadDigits: -3,
  implausibleReduction: -3,
  /** A card or tier price whose regular price was not read. */
  missingRegularPrice: -3,
};

const PRICE_ENDING = /^\d\d?(?:\d[59]|9[678]|[0589]0)$/;
/** "100" is often 10.00 without its last digit. */
const SHORT_RUN = /^\d(?:\d|00)?$/;
const PRINTED_CENTS = /\D\d\d$/;
/** A competitor counts from this share of the price's score. */
const MIN_COMPETITOR_SCORE = 0.6;
const MIN_FORMER_PRICE_RATIO = 0.35;
/** In ordinary print, a number is often all that was read of a tag with a larger price. */
const MIN_PROMINENCES = { marked: 1, unmarked: 1.4, byWeight: 1.8 };
const MIN_TALLER_RATIO = 1.2;
const MIN_LEADING_DIGIT_RATIO = 0.6;

function getRunEvidence({ form, token, amountMinor }: RankedPrice): number {
  const digits = getDigits(token.text);
  if (form.decimalCount === 0 && digits === token.text) {
    return LOG_ODDS.wholeRun;
  }
  if (amountMinor !== Number(digits) || SHORT_RUN.test(digits)) {
    return LOG_ODDS.otherForm;
  }
  return LOG_ODDS[PRICE_ENDING.test(digits) ? 'priceEnding' : 'otherCents'];
}

function getFormEvidence(price: RankedPrice): number {
  const { form, token, checkResult, amountMinor, valuesMinor } = price;
  if (amountMinor !== valuesMinor[0]) {
    return LOG_ODDS.secondValue;
  }
  if (checkResult === 'repaired' || checkResult === 'derived') {
    return LOG_ODDS[checkResult];
  }
  const checkEvidence = checkResult ? LOG_ODDS[checkResult] : 0;
  if (form.weight === 1) {
    return LOG_ODDS.completeForm + checkEvidence;
  }
  const runEvidence =
    getRunEvidence(price) + (token.marker ? LOG_ODDS.currencyMarker : 0);
  return Math.min(runEvidence, LOG_ODDS.completeForm) + checkEvidence;
}

/** From 0, without a competitor, to 1 for a competitor that scores as high as `score`. */
function getCompetitorWeight(
  price: RankedPrice,
  score: number,
  prices: RankedPrice[],
) {
  const competitor = prices.find(
    ({ token, label }) => token !== price.token && label === null,
  );
  const ratio = (competitor?.score ?? 0) / score;
  return Math.max(
    0,
    (ratio - MIN_COMPETITOR_SCORE) / (1 - MIN_COMPETITOR_SCORE),
  );
}

/** True when `token` touches `price` where a lost leading digit or lost cents would stand. */
function canExtend(token: Token, price: Token): boolean {
  return (
    isInSameRow(token, price) &&
    getTextDistance(token, price) === 0 &&
    (isBefore(token, price)
      ? token.height >= price.height * MIN_LEADING_DIGIT_RATIO
      : !PRINTED_CENTS.test(price.text))
  );
}

function hasUnreadDigits(
  { token: price }: RankedPrice,
  { amounts, tokens }: ConfidenceSources,
): boolean {
  return tokens.some(
    token =>
      token.text.length <= 3 &&
      !/[a-z%\d]/.test(token.before + token.after) &&
      amounts.every(
        amount =>
          amount.token !== token ||
          (amount.form.maxProminence && !amount.context),
      ) &&
      token !== price &&
      (token.height > price.height * MIN_TALLER_RATIO
        ? getTextDistance(token, price) < 1
        : canExtend(token, price)),
  );
}

/** The probability that `price` was read correctly, and from the intended tag. */
export function estimateConfidence(
  price: RankedPrice,
  chipLabel: PriceLabel,
  sources: ConfidenceSources,
): number {
  const tagPrices = sources.prices.filter(({ token }) =>
    canShareTag(token, price.token),
  );
  // A small regular price is as well placed as the conditional one that it explains.
  const largest =
    (price === sources.prices[0] &&
      tagPrices.find(({ label, score }) => label && score > price.score)) ||
    price;
  const isImplausible = tagPrices.some(
    former =>
      former.label === 'previous' &&
      isExplicitAmount(former) &&
      former.amountMinor === getLikeliestValue(former) &&
      // Beside "$1.79", the "51.99" is a misread "$1.99".
      (former.token.marker || !price.token.marker) &&
      price.amountMinor / getUnitCount(price) <
        former.amountMinor * MIN_FORMER_PRICE_RATIO,
  );
  const lacksRegularPrice =
    price === sources.prices[0] &&
    (chipLabel === 'loyalty' || chipLabel === 'quantityTier');
  const minProminence = sources.isByWeight
    ? MIN_PROMINENCES.byWeight
    : MIN_PROMINENCES[largest.token.marker ? 'marked' : 'unmarked'];
  const logOdds =
    getFormEvidence(price) +
    LOG_ODDS.smallPrint *
      Math.max(0, Math.log2(minProminence / largest.token.prominence)) +
    LOG_ODDS.outsideFramingBox *
      -Math.log2(getFramingWeight(largest.token, sources.framingBox)) +
    LOG_ODDS.equalCompetitor *
      getCompetitorWeight(price, largest.score, sources.prices) +
    (hasUnreadDigits(largest, sources) ? LOG_ODDS.unreadDigits : 0) +
    (isImplausible ? LOG_ODDS.implausibleReduction : 0) +
    (lacksRegularPrice ? LOG_ODDS.missingRegularPrice : 0);
  return roundScore(1 / (1 + Math.exp(-logOdds)));
}
