import { toItemFormValues, type ItemFormValues } from '../forms/itemForm';
import type { CurrencyFormat } from '../money/types';
import type { PriceCandidate } from '../priceTags/types';
import type { ItemDraft } from '../trips/types';

/** What the shopper has changed in the scanner's panel. Text is as typed. */
export interface TagEdits {
  selectedIndex?: number;
  name?: string;
  quantity?: string;
  /** A correction of the selected candidate's printed amount. */
  price?: string;
  isDepositRemoved?: boolean;
}

function correctPrice(
  { offer }: ItemFormValues,
  candidate: PriceCandidate,
  price: string,
): Partial<ItemFormValues> {
  return candidate.quantity > 1
    ? { unitPrice: '', offer: { ...offer, totalMinor: price } }
    : { unitPrice: price };
}

/** The item form's values for `draft` with `edits` applied. */
export function createTagFormValues(
  draft: ItemDraft,
  candidate: PriceCandidate,
  { name, quantity, price, isDepositRemoved }: TagEdits,
  { format, needsWeight }: { format: CurrencyFormat; needsWeight: boolean },
) {
  const tagValues = toItemFormValues(draft, format);
  const values: ItemFormValues = {
    ...tagValues,
    name: name ?? tagValues.name,
    quantity: quantity ?? (needsWeight ? '' : tagValues.quantity),
    ...(isDepositRemoved && { deposit: null }),
    ...(price !== undefined && {
      ...correctPrice(tagValues, candidate, price),
      referencePriceMinor: null,
    }),
  };
  return {
    values,
    priceText:
      price ??
      (candidate.quantity > 1
        ? tagValues.offer.totalMinor
        : tagValues.unitPrice),
  };
}
