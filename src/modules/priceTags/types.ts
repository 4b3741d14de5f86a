import type { Offer, PackageSize, SaleUnit } from '../checkout/types';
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
  | 'regular'
  | 'loyalty'
  | 'quantityTier'
  | 'multiBuy'
  | 'mealDeal'
  | 'beforeTax'
  | 'previous'
  | null;

export interface PriceCandidate {
  /** The printed amount; for a multi-buy, the total for `quantity` units. */
  amountMinor: MinorAmount;
  /** The unit count of a multi-buy without a single price, otherwise 1. */
  quantity: number;
  /** The price of one unit bought alone. */
  unitPriceMinor: MinorAmount;
  offer: Offer | null;
  /** The former price, or the regular price beside a card price. */
  referencePriceMinor: MinorAmount | null;
  label: PriceLabel;
  frame: Frame | null;
  /** The estimated probability that the tag has this price, from 0 to 1. */
  confidence: number;
}

export interface PriceTagReading {
  /** At most four. The first is the price of one `saleUnit` without a card. */
  candidates: PriceCandidate[];
  saleUnit: SaleUnit;
  /** The deposit per unit that the till adds; 0 when none or included. */
  depositMinor: MinorAmount;
  packageSize: PackageSize | null;
  /** 14 digits. */
  gtin: string | null;
  suggestedName: string | null;
  /** From 0 to 1; compares the names of several readings of one tag. */
  nameScore: number;
  /** True when other numbers on the tag imply the first candidate. */
  isConfirmed: boolean;
}
