import type { Frame, Point } from '../geometry/types';
import type { MinorAmount } from '../money/types';

export interface RecognizedWord {
  text: string;
  frame?: Frame;
  /** Four points, clockwise from the top left of the text. */
  cornerPoints?: readonly Point[];
}

/** One line of OCR output. Geometry is in pixels of the upright image. */
export interface RecognizedLine extends RecognizedWord {
  height: number;
  elements?: RecognizedWord[];
}

/** `null` when the tag's words do not qualify the price. */
export type PriceLabel =
  'regular' | 'loyalty' | 'quantityTier' | 'multiBuy' | 'previous' | null;

export interface PriceCandidate {
  /** The printed amount; for a multi-buy, the total for `quantity` units. */
  amountMinor: MinorAmount;
  /** The unit count of a multi-buy, otherwise 1. */
  quantity: number;
  label: PriceLabel;
  frame: Frame | null;
}

export interface PriceTagReading {
  /** At most four, most likely first. Never a unit price. */
  candidates: PriceCandidate[];
  /** The per-weight price of a tag that has no other; otherwise null. */
  weightPrice: { amountMinor: MinorAmount; unit: string } | null;
  suggestedName: string | null;
}
