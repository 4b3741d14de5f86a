import type { PriceTagReading } from '../priceTags/types';

/** What one engine pass saw. */
export interface FrameReading extends PriceTagReading {
  /** The tag's text, from `createTextKey`. It tells tags apart. */
  textKey: string;
}

export interface VoteResult {
  reading: FrameReading;
  /**
   * `stable`: the price is confirmed. `doubtful`: the best price after enough
   * frames, unconfirmed. `pending`: more frames are needed.
   */
  status: 'stable' | 'doubtful' | 'pending';
}
