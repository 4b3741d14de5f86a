/** What the words of a receipt row say about its amount. */
export type RowRole =
  /** Never a charge: counts, points, card balances, net sales, included tax. */
  | 'information'
  /** Usually repeats discounts that are already deducted: "You saved". */
  | 'savings'
  | 'change'
  | 'subtotal'
  /** Outranks a plain total: "To pay". */
  | 'amountDue'
  | 'tax'
  | 'rounding'
  | 'discount'
  /** A void, a returned item or returned bottles. */
  | 'refund'
  | 'deposit'
  | 'fee'
  | 'cash'
  | 'payment'
  | 'total';

/**
 * The receipt phrases of one language, written like a `Vocabulary`. `filler`
 * holds words that can accompany any phrase without making it a product name.
 */
export type ReceiptVocabulary = Partial<Record<RowRole | 'filler', string>>;
