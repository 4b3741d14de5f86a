import type { ItemDraft } from '../../modules/trips/types';

/** Edits `itemId`, or else creates an item from `newItem` on Save. */
export type ItemEditorParams = {
  itemId?: string;
  /** With a measured `saleUnit` and no `quantity`, the editor asks for the weight. */
  newItem?: Partial<ItemDraft>;
  /** Merged into the form whenever it changes. */
  scannedTag?: Partial<ItemDraft>;
  /** Replaces the editor after Save. */
  returnTo?: 'CodeScanner';
};
