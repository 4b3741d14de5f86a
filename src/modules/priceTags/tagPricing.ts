import { DEFAULT_PRICING } from '../checkout/itemPricing';
import type { ItemPricing } from '../checkout/types';
import type { Frame } from '../geometry/types';
import type { PriceCandidate, PriceTagReading } from './types';

export const EMPTY_READING: PriceTagReading = {
  candidates: [],
  saleUnit: 'each',
  depositMinor: 0,
  packageSize: null,
  gtin: null,
  suggestedName: null,
  nameScore: 0,
  isConfirmed: false,
};

/** The pricing of an item that is added with `candidate` selected. */
export function createTagPricing(
  { saleUnit, depositMinor }: PriceTagReading,
  { unitPriceMinor, quantity, offer, referencePriceMinor }: PriceCandidate,
): ItemPricing {
  return {
    ...DEFAULT_PRICING,
    unitPriceMinor,
    quantity,
    saleUnit,
    offer,
    depositMinor,
    referencePriceMinor,
  };
}

export function mapCandidateFrames<Reading extends PriceTagReading>(
  reading: Reading,
  mapFrame: (frame: Frame) => Frame,
): Reading {
  return {
    ...reading,
    candidates: reading.candidates.map(({ frame, ...candidate }) => ({
      ...candidate,
      frame: frame && mapFrame(frame),
    })),
  };
}
