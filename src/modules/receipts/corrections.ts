import type { MinorAmount } from '../money/types';
import { sumAmounts } from './reconciliation/pairingState';
import type { Charge, PairingOverrides } from './reconciliation/types';
import type { ReceiptLine, ReceiptLineKind, ReceiptReading } from './types';

/** A reading with the shopper's corrections. */
export interface Review {
  reading: ReceiptReading;
  overrides: PairingOverrides;
}

export type Correction =
  | { type: 'total'; totalMinor: MinorAmount }
  /** An amount of 0 removes the line and keeps the other lines' indexes. */
  | { type: 'lineAmount'; lineIndex: number; amountMinor: MinorAmount }
  | {
      type: 'unreadLine';
      charge: Charge;
      text: string;
      amountMinor: MinorAmount;
    }
  | { type: 'pairing'; lineIndexes: number[]; chargeId: string | null };

const LINE_KINDS: Record<Charge['kind'], ReceiptLineKind> = {
  item: 'item',
  deposit: 'deposit',
  tax: 'tax',
  fee: 'fee',
  coupon: 'discount',
  voucher: 'discount',
};

export function createReview(reading?: ReceiptReading): Review {
  return {
    reading: reading ?? { lines: [], totalMinor: null, isBalanced: false },
    overrides: {},
  };
}

/** An item with a negative amount is a discount, and the reverse. */
export function applySign(
  kind: ReceiptLineKind,
  amountMinor: MinorAmount,
): ReceiptLineKind {
  if (kind !== 'item' && kind !== 'discount') {
    return kind;
  }
  return amountMinor < 0 ? 'discount' : 'item';
}

function createReading(
  lines: ReceiptLine[],
  totalMinor: MinorAmount | null,
): ReceiptReading {
  const isBalanced = lines.length > 0 && sumAmounts(lines) === totalMinor;
  return { lines, totalMinor, isBalanced };
}

export function applyCorrection(
  { reading, overrides }: Review,
  correction: Correction,
): Review {
  const { lines, totalMinor } = reading;
  switch (correction.type) {
    case 'total':
      return {
        reading: createReading(lines, correction.totalMinor),
        overrides,
      };
    case 'lineAmount': {
      const { lineIndex, amountMinor } = correction;
      const correctedLines = lines.map((line, index) =>
        index === lineIndex
          ? {
              ...line,
              kind: applySign(line.kind, amountMinor),
              amountMinor,
              isDoubtful: false,
            }
          : line,
      );
      return {
        reading: createReading(correctedLines, totalMinor),
        overrides:
          amountMinor === 0 ? { ...overrides, [lineIndex]: null } : overrides,
      };
    }
    case 'unreadLine': {
      const { charge, text, amountMinor } = correction;
      const kind = applySign(LINE_KINDS[charge.kind], amountMinor);
      const line = {
        kind,
        text,
        amountMinor,
        quantity: null,
        isDoubtful: false,
      };
      return {
        reading: createReading([...lines, line], totalMinor),
        // All deposits pair as one sum.
        overrides:
          kind === 'deposit'
            ? overrides
            : { ...overrides, [lines.length]: charge.id },
      };
    }
    case 'pairing': {
      const entries = correction.lineIndexes.map(index => [
        index,
        correction.chargeId,
      ]);
      return {
        reading,
        overrides: { ...overrides, ...Object.fromEntries(entries) },
      };
    }
  }
}
