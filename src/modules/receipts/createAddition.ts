import type { Adjustment } from '../checkout/types';
import { MAX_ITEM_NAME_LENGTH } from '../trips/limits';
import type { ItemDraft } from '../trips/types';
import type { Comparison } from './reconciliation/types';

export type Addition =
  | { item: Pick<ItemDraft, 'name' | 'quantity' | 'unitPriceMinor'> }
  | { adjustment: Adjustment };

/** Card and account numbers, which are never stored. */
const LONG_NUMBER = /\d[\d *x-]{6,}\d/gi;

/** What adding lines that are only on the receipt does to the trip. Tax cannot be added. */
export function createAddition({
  status,
  lines: [line],
  chargedMinor,
}: Comparison): Addition | null {
  if (status !== 'onlyOnReceipt' || !line || line.kind === 'tax') {
    return null;
  }
  if (chargedMinor < 0) {
    const bottleReturn = line.kind === 'deposit' && { isBottleReturn: true };
    return {
      adjustment: {
        type: 'voucher',
        amountMinor: -chargedMinor,
        ...bottleReturn,
      },
    };
  }
  if (line.kind !== 'item') {
    return { adjustment: { type: 'fee', amountMinor: chargedMinor } };
  }
  const count = line.quantity ?? 1;
  const quantity =
    Number.isInteger(count) && chargedMinor % count === 0 ? count : 1;
  const name = line.text
    .replace(LONG_NUMBER, '')
    .slice(0, MAX_ITEM_NAME_LENGTH)
    .trim();
  return {
    item: {
      name: name || null,
      quantity,
      unitPriceMinor: chargedMinor / quantity,
    },
  };
}
