import { roundToStep } from '../checkout/amounts';
import { rotateFrame } from '../geometry/rotation';
import type { Frame } from '../geometry/types';
import type { AmountSyntax } from '../money/types';
import { isExplicitAmount } from './amounts/amount';
import { applyCaptions, findCaptions } from './amounts/applyCaptions';
import { classifyAmounts } from './amounts/classifyAmounts';
import { extractTokens } from './amounts/extractTokens';
import { joinSplitAmounts } from './amounts/joinSplitAmounts';
import { checkAddedTax } from './checks/checkAddedTax';
import { checkReductions } from './checks/checkReductions';
import { checkUnitPrices } from './checks/checkUnitPrices';
import { joinSplitCounts } from './lines/joinSplitCounts';
import { normalizeLines, type TagLine } from './lines/normalizeLines';
import { findTextAngle, rotateLines } from './lines/rotateLines';
import { extractPromotion } from './offers/extractPromotion';
import { findDeposit, inferDeposits } from './offers/findDeposit';
import { inferMealDeals } from './offers/inferMealDeals';
import { inferOfferRoles } from './offers/inferOfferRoles';
import { findGtin } from './product/findGtin';
import { findSizes, selectSize } from './product/findSizes';
import { locateTag } from './product/locateTag';
import { suggestName } from './product/suggestName';
import { createCandidates } from './ranking/createCandidates';
import { findWeightPrices } from './ranking/findWeightPrices';
import { rankPrices, selectPrices } from './ranking/rankPrices';
import { scoreAmounts } from './ranking/scoreAmounts';
import { createTagCurrency, type TagCurrency } from './tagCurrency';
import { EMPTY_READING, mapCandidateFrames } from './tagPricing';
import type { PriceTagReading, RecognizedLine } from './types';

interface ParseOptions {
  syntax: AmountSyntax;
  /** In the coordinates of the lines. A preference, never a filter. */
  framingBox?: Frame;
}

/** Finds the amounts and their roles, and checks them against each other. */
function readAmounts(lines: TagLine[], currency: TagCurrency) {
  const tokens = joinSplitAmounts(extractTokens(lines), lines, currency);
  const inlineAmounts = classifyAmounts(tokens, currency);
  const captions = findCaptions(lines, inlineAmounts);
  const sizes = findSizes(lines, inlineAmounts, captions);
  let amounts = inferDeposits(applyCaptions(inlineAmounts, captions));
  amounts = checkUnitPrices(amounts, tokens, sizes, currency);
  amounts = checkReductions(amounts, tokens);
  amounts = checkAddedTax(amounts, lines, currency);
  return { tokens, amounts, captions, sizes };
}

function parseUprightTag(
  recognizedLines: RecognizedLine[],
  { syntax, framingBox }: ParseOptions,
): PriceTagReading {
  const { fractionDigits, region } = syntax;
  const currency = createTagCurrency(syntax);
  const { promotion, lines } = extractPromotion(
    joinSplitCounts(normalizeLines(recognizedLines, currency.symbol)),
    syntax,
  );
  const { tokens, amounts, captions, sizes } = readAmounts(lines, currency);

  const scoredAmounts = scoreAmounts(amounts, framingBox);
  const byWeight = findWeightPrices(amounts, scoredAmounts, captions, currency);
  const scoredPrices = selectPrices(
    byWeight ? scoreAmounts(byWeight.amounts, framingBox) : scoredAmounts,
  );
  // Offers and deposits count whole units.
  const sources = { promotion: byWeight ? null : promotion, fractionDigits };
  const prices = rankPrices(
    inferOfferRoles({
      ...sources,
      prices: inferMealDeals(scoredPrices, lines),
    }),
  );
  const [price] = prices;
  const anchor = locateTag(scoredPrices[0]?.token, lines, framingBox);
  if (!anchor) {
    return EMPTY_READING;
  }

  const name = suggestName({
    lines,
    offerRegions: [
      ...amounts.filter(isExplicitAmount).map(({ token }) => token),
      ...(promotion?.lines ?? []),
    ],
    captions,
    sizes,
    price: anchor,
    symbol: currency.symbol,
    framingBox,
  });
  const size = byWeight
    ? null
    : selectSize(sizes, anchor, price?.packageSize, name?.lines ?? []);
  return {
    candidates: createCandidates({
      ...sources,
      prices,
      lines,
      amounts,
      tokens,
      framingBox,
      isByWeight: byWeight !== null,
    }),
    saleUnit: byWeight?.saleUnit ?? 'each',
    depositMinor:
      byWeight || !price
        ? 0
        : roundToStep(
            findDeposit(amounts, price, size?.containerCount ?? 1),
            fractionDigits,
          ),
    packageSize: size?.size ?? null,
    gtin: findGtin(lines, anchor, region),
    suggestedName: name?.text ?? null,
    nameScore: name?.score ?? 0,
    isConfirmed: price?.checkResult === 'confirmed',
  };
}

/** Candidate frames are in the coordinates of `lines`, also for a tilted or sideways tag. */
export function parsePriceTag(
  lines: RecognizedLine[],
  { syntax, framingBox }: ParseOptions,
): PriceTagReading {
  const angle = findTextAngle(lines);
  if (angle === 0) {
    return parseUprightTag(lines, { syntax, framingBox });
  }
  const reading = parseUprightTag(rotateLines(lines, -angle), {
    syntax,
    framingBox: framingBox && rotateFrame(framingBox, -angle),
  });
  return mapCandidateFrames(reading, frame => rotateFrame(frame, angle));
}
