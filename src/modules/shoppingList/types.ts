import type { ItemPricing } from '../checkout/types';
import type { KnownProduct } from '../products/types';
import type { IsoTimestamp } from '../trips/types';

export const MAX_LIST_ENTRIES = 500;

export interface EntryFields extends Pick<
  ItemPricing,
  'quantity' | 'saleUnit'
> {
  name: string;
  /** Null, or the id of a deleted product, leaves `name` to identify the product. */
  productId: string | null;
}

export interface EntryDraft extends Partial<EntryFields> {
  name: string;
  /** The text from which `quantity` was split. It is kept whole if it names a known product: "7 Up". */
  sourceText?: string;
}

export interface EntryRecord extends EntryFields {
  id: string;
  /** The list is in ascending order of this. */
  position: number;
  createdAt: IsoTimestamp;
}

export interface ListEntry extends EntryRecord {
  product: KnownProduct | null;
}
