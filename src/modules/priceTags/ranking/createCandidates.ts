import { roundToStep } from '../../checkout/amounts';
import { deriveUnitPrice, getOfferKey } from '../../checkout/offers';
import { createLazyValue } from '../../createLazyValue';
import type { MinorAmount } from '../../money/types';
import { compilePhrases } from '../../vocabulary/phrases';
import { getUnitCount } from '../amounts/amount';
import type { TagLine } from '../lines/normalizeLines';
import { canShareTag, hasAdjacentText } from '../lines/textLayout';
import {
  createMultiBuy,
  findOffer,
  isPlausibleReduction,
  type OfferSources,
} from '../offers/findOffer';
import type { PriceCandidate } from '../types';
import {
  estimateConfidence,
  type ConfidenceSources,
} from './estimateConfidence';
import type { RankedPrice } from './rankPrices';

interface CandidateSources
  extends Omit<OfferSources, 'prices'>, ConfidenceSources {
  lines: TagLine[];
}

const MAX_CANDIDATE_COUNT = 4;

const getLoyaltyPattern = createLazyValue(
  () => new RegExp(compilePhrases(['{loyalty}'])),
);

function findReferencePrice(
  price: RankedPrice,
  prices: RankedPrice[],
): MinorAmount | undefined {
  return prices.find(
    ({ label, token, amountMinor }) =>
      (label === 'previous' ||
        (label === 'regular' && price.label === 'loyalty')) &&
      canShareTag(token, price.token) &&
      isPlausibleReduction(
        { quantity: getUnitCount(price), totalMinor: price.amountMinor },
        amountMinor,
      ),
  )?.amountMinor;
}

function createCandidate(
  price: RankedPrice,
  sources: CandidateSources,
): PriceCandidate {
  const { fractionDigits } = sources;
  // Without cents, the till charges a printed 181.44 as 181.
  const roundPrice = (printed: RankedPrice) => ({
    ...printed,
    amountMinor: roundToStep(printed.amountMinor, fractionDigits),
  });
  const prices = sources.prices.map(roundPrice);
  const charged = roundPrice(price);
  const quantity = getUnitCount(price);
  const isTier = price.label === 'quantityTier';
  const singleOffer =
    quantity > 1 || (isTier && price !== sources.prices[0])
      ? null
      : findOffer(charged, { ...sources, prices });
  // On a tag with one price, "buy 6" is the condition of the promotion on it.
  const label = isTier && singleOffer ? null : price.label;
  return {
    amountMinor: price.amountMinor,
    quantity,
    unitPriceMinor: deriveUnitPrice(
      { count: quantity, totalMinor: charged.amountMinor },
      fractionDigits,
    ),
    offer: quantity > 1 ? createMultiBuy(charged) : singleOffer,
    referencePriceMinor: findReferencePrice(charged, prices) ?? null,
    label,
    frame: price.token.frame,
    confidence: estimateConfidence(price, label, sources),
  };
}

/**
 * Creates the chips. The first one's multi-buy is no chip of its own, unless only
 * card holders get it.
 */
export function createCandidates(sources: CandidateSources): PriceCandidate[] {
  const prices = sources.prices.slice(0, MAX_CANDIDATE_COUNT);
  const candidates = prices.map(price => createCandidate(price, sources));
  const [single] = candidates;
  const offer = single?.offer;
  const multiBuyIndex = candidates.findIndex(
    candidate =>
      offer &&
      candidate.offer &&
      candidate.quantity > 1 &&
      getOfferKey(candidate.offer) === getOfferKey(offer),
  );
  const multiBuy = candidates[multiBuyIndex];
  const multiBuyPrice = prices[multiBuyIndex];
  if (!single || !multiBuy || !multiBuyPrice || multiBuy === single) {
    return candidates;
  }
  // The single price also rules out the multi-buy's other reading: 250 for "2/$250".
  const remaining = candidates.filter(
    (_, index) => index > 0 && prices[index]?.token !== multiBuyPrice.token,
  );
  // "Any 3 for £5 Clubcard Price"
  const requiresCard = hasAdjacentText(
    multiBuyPrice.token,
    sources.lines,
    getLoyaltyPattern(),
  );
  return requiresCard
    ? [
        { ...single, label: 'regular', offer: null },
        {
          ...multiBuy,
          label: 'loyalty',
          unitPriceMinor: single.unitPriceMinor,
        },
        ...remaining,
      ]
    : [single, ...remaining];
}
