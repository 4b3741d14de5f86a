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
export function getKindForSign(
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

/**
 * Moves the corrections that `review` made to `previous` onto `next`, the reading
 * after another photo: those of unchanged lines, and a typed total that `next`
 * does not replace.
 */
export function transferCorrections(
  { reading, overrides }: Review,
  previous: ReceiptReading,
  next: ReceiptReading,
): Review {
  if (
    next.isBalanced ||
    (reading === previous && Object.keys(overrides).length === 0)
  ) {
    return createReview(next);
  }
  const isUnchanged = next.lines.map(
    ({ text, amountMinor }, index) =>
      text === previous.lines[index]?.text &&
      amountMinor === previous.lines[index]?.amountMinor,
  );
  const lines = next.lines.map(
    (line, index) => (isUnchanged[index] && reading.lines[index]) || line,
  );
  const keepsTypedTotal =
    reading.totalMinor !== previous.totalMinor &&
    (next.totalMinor === null || next.totalMinor === previous.totalMinor);
  return {
    reading: createReading(
      lines,
      keepsTypedTotal ? reading.totalMinor : next.totalMinor,
    ),
    overrides: Object.fromEntries(
      Object.entries(overrides).filter(([index]) => isUnchanged[Number(index)]),
    ),
  };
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
              kind: getKindForSign(line.kind, amountMinor),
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
      const kind = getKindForSign(LINE_KINDS[charge.kind], amountMinor);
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
