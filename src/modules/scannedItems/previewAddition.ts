import { previewLine, type Basket } from '../checkout/previewLine';
import type { FractionDigits, LineTotals } from '../checkout/types';
import type { Item, ItemDraft } from '../trips/types';

/** What a scanner adds: `draft` as a new line, or its quantity to `matchingItem`. */
export interface ScannedItem {
  draft: ItemDraft;
  matchingItem?: Item;
}

function getLineCost(line: LineTotals | undefined): number {
  return line ? line.netMinor + line.depositTotalMinor : 0;
}

/** The line after the addition. `addedMinor` is its rise, with the deposit and before tax. */
export function previewAddition(
  basket: Basket,
  { draft, matchingItem }: ScannedItem,
  fractionDigits: FractionDigits,
) {
  const quantity = draft.quantity + (matchingItem?.quantity ?? 0);
  const line = previewLine(
    basket,
    { ...(matchingItem ?? draft), quantity },
    fractionDigits,
    matchingItem?.id,
  );
  const addedMinor = getLineCost(line) - getLineCost(matchingItem);
  return { ...line, quantity, addedMinor };
}
