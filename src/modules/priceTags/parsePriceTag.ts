import type { Frame } from '../geometry/types';
import type { AmountSyntax } from '../money/types';
import { applyCaptions } from './applyCaptions';
import { classifyAmounts, type Amount } from './classifyAmounts';
import { extractTokens } from './extractTokens';
import { inferUnitPrices } from './inferUnitPrices';
import { joinSplitAmounts } from './joinSplitAmounts';
import { joinSplitCounts } from './joinSplitCounts';
import { foldCurrencySymbol, normalizeLines } from './normalizeLines';
import { findWeightPrice, rankCandidates } from './rankCandidates';
import { scoreAmounts } from './scoreAmounts';
import { suggestName } from './suggestName';
import { EMPTY_READING } from './tagPricing';
import type { PriceTagReading, RecognizedLine } from './types';

export interface ParseOptions {
  syntax: AmountSyntax;
  /** In the coordinates of the lines. A preference, never a filter. */
  framingBox?: Frame;
}

interface ParsedPriceTag {
  reading: PriceTagReading;
  /** False when the engine may have missed the price or a part of it. */
  isConfident: boolean;
}

const MIN_CONFIDENT_WEIGHT = 0.8;
const MIN_CONFIDENT_PROMINENCE = { marked: 0.85, unmarked: 1.1 };

function isConfidentAmount({ form, token }: Amount): boolean {
  return (
    form.weight >= MIN_CONFIDENT_WEIGHT &&
    token.prominence >=
      MIN_CONFIDENT_PROMINENCE[token.marker ? 'marked' : 'unmarked']
  );
}

export function parsePriceTag(
  recognizedLines: RecognizedLine[],
  options: ParseOptions,
): ParsedPriceTag {
  const currencySymbol = foldCurrencySymbol(options.syntax.currencySymbol);
  const syntax = { ...options.syntax, currencySymbol };

  const lines = joinSplitCounts(
    normalizeLines(recognizedLines, currencySymbol),
  );
  const tokens = joinSplitAmounts(extractTokens(lines), lines, syntax);
  const amounts = applyCaptions(classifyAmounts(tokens, syntax), lines);
  const scoredAmounts = scoreAmounts(
    inferUnitPrices(amounts, lines),
    options.framingBox,
  );
  const ranked = rankCandidates(scoredAmounts, syntax);
  const weightPrice = findWeightPrice(scoredAmounts, ranked);

  const unit = weightPrice?.context?.unit;
  const price = weightPrice ?? ranked[0]?.amount;
  return {
    reading: {
      ...EMPTY_READING,
      candidates: unit ? [] : ranked.map(({ candidate }) => candidate),
      weightPrice: unit ? { amountMinor: weightPrice.amountMinor, unit } : null,
      suggestedName: price
        ? suggestName(lines, price.token, currencySymbol)
        : null,
    },
    isConfident: price !== undefined && isConfidentAmount(price),
  };
}
