export type IssueReason =
  | 'priceRequired'
  | 'nameRequired'
  | 'budgetRequired'
  | 'quantityRequired'
  | 'weightRequired'
  | 'gramsRequired'
  | 'countRequired'
  | 'wrongUnit'
  | 'offerNeedsPieces'
  | 'discountRequired'
  | 'amountRequired'
  | 'percentRequired'
  | 'unreadable'
  | 'negative'
  | 'tooManyDecimals'
  | 'amountTooLarge'
  | 'lineTotalTooLarge'
  | 'range'
  | 'discountTooLarge'
  | 'textTooLong'
  | 'symbolLength'
  | 'symbolCharacters';

/** Why a field was refused, and the values that its message names. */
export interface FieldIssue {
  reason: IssueReason;
  values?: Record<string, string | number>;
}

/** A zod issue without a message; the interface's error map supplies the text. */
export function toZodIssue(issue: FieldIssue, path: string[] = []) {
  return { code: 'custom' as const, params: { ...issue }, path };
}
