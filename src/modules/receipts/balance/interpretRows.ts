import type { MinorAmount } from '../../money/types';
import type { Row } from '../rows/types';
import { hasName } from '../rows/words';
import type { ReceiptLineKind } from '../types';
import { COSTS } from './costs';
import { hasRole, isPaymentRow, isSumRow } from './roles';

/** What one row adds to the total. */
export interface Entry {
  row: Row;
  index: number;
  kind: ReceiptLineKind;
  /** In the most likely reading; 0 for a row that is no charge. */
  amountMinor: MinorAmount;
  alternatives: { amountMinor: MinorAmount; cost: number }[];
  /** Entries with the same key are likely to be misjudged together. */
  groupKey: string | null;
  /** True when the row's amount is the sum of the charges above it. */
  isRunningSum: boolean;
}

type Interpretation = Pick<
  Entry,
  'kind' | 'amountMinor' | 'alternatives' | 'groupKey'
>;

/** What the rows above add up to. */
interface Tally {
  chargeCount: number;
  sumMinor: MinorAmount;
  /** Since the last sum row: a department's total repeats it. */
  sectionMinor: MinorAmount;
  /** As printed in the last sum row. */
  subtotalMinor: MinorAmount;
  taxMinor: MinorAmount;
  discountMinor: MinorAmount;
  /** The last item less the discounts that followed it. */
  lastItemMinor: MinorAmount;
  lastAmountMinor: MinorAmount;
  /** True from a sum or tax row until the next item. */
  isInSummary: boolean;
  isPaid: boolean;
}

const MAX_TAX_SHARE = 0.3;
/** Below a subtotal, too short for a product: "HS1", "T4X 2 7.9%". */
const MISREAD_TAX_LABEL = /^\S{0,3}(?: \d)?$|^.{0,12}\d ?%$/;

function choose(
  kind: ReceiptLineKind,
  groupKey: string | null,
  amountMinor: MinorAmount,
  ...alternatives: [amountMinor: MinorAmount, cost: number][]
): Interpretation {
  return {
    kind,
    groupKey,
    amountMinor,
    alternatives: alternatives.map(([alternativeMinor, cost]) => ({
      amountMinor: alternativeMinor,
      cost,
    })),
  };
}

function interpretReduction(row: Row, amount: MinorAmount, tally: Tally) {
  const kind = row.role === 'deposit' ? 'deposit' : 'discount';
  const reduction = -Math.abs(amount);
  if (
    row.role === 'savings' ||
    (tally.isInSummary && reduction === tally.discountMinor)
  ) {
    const key = tally.isInSummary ? null : 'savings';
    return choose(kind, key, 0, [reduction, COSTS.plausible]);
  }
  if (!row.isInColumn) {
    return choose(kind, 'indentedReduction', 0, [reduction, COSTS.plausible]);
  }
  return amount < 0
    ? choose(kind, 'reduction', reduction, [0, COSTS.unlikely])
    : choose(
        kind,
        'unsignedReduction',
        reduction,
        [0, COSTS.plausible],
        [amount, COSTS.possible],
      );
}

function interpretTax(amount: MinorAmount, tally: Tally) {
  // The amount that is taxed is printed too, and so is the sum of several rates.
  if (amount > MAX_TAX_SHARE * Math.max(tally.sumMinor, tally.subtotalMinor)) {
    return choose('tax', null, 0, [amount, COSTS.speculative]);
  }
  return amount === tally.taxMinor
    ? choose('tax', null, 0, [amount, COSTS.plausible])
    : choose('tax', null, amount, [0, COSTS.possible]);
}

function interpretKnownRole(row: Row, amount: MinorAmount, tally: Tally) {
  switch (row.role) {
    case 'tax':
      return amount < 0
        ? interpretReduction(row, amount, tally)
        : interpretTax(amount, tally);
    case 'savings':
    case 'discount':
    case 'refund':
      return interpretReduction(row, amount, tally);
    case 'rounding':
      return choose(
        'rounding',
        null,
        amount,
        [-amount, COSTS.plausible],
        [0, COSTS.plausible],
      );
    case 'deposit':
    case 'fee':
      return row.isInColumn
        ? choose(
            row.role,
            row.role,
            amount,
            [0, COSTS.possible],
            [-amount, COSTS.unlikely],
          )
        : choose(row.role, 'indented', 0, [amount, COSTS.plausible]);
    default:
      // A gift card can be bought, but not after the sum.
      return (row.isRoleCertain && (tally.isInSummary || isSumRow(row))) ||
        Math.abs(amount) === tally.sumMinor
        ? choose('item', null, 0)
        : choose('item', null, 0, [
            amount,
            row.isRoleCertain ? COSTS.unlikely : COSTS.plausible,
          ]);
  }
}

function interpretItem(row: Row, amount: MinorAmount, tally: Tally) {
  const isNamed = hasName(row.label);
  if (!row.isInColumn || (row.isUnitPrice && !isNamed)) {
    const cost =
      row.isUnitPrice && !row.isInColumn ? COSTS.unlikely : COSTS.possible;
    return choose('item', row.isUnitPrice ? 'unitPrice' : 'indented', 0, [
      amount,
      cost,
    ]);
  }
  if (!isNamed && tally.lastAmountMinor < 0 && amount === tally.lastItemMinor) {
    return choose('item', 'discountedPrice', 0, [amount, COSTS.possible]);
  }
  if (hasRole(row, 'discount', 'refund', 'savings')) {
    return choose(
      'item',
      row.role,
      amount,
      [-amount, COSTS.plausible],
      [0, COSTS.plausible],
    );
  }
  if (row.role !== null || row.isUnitPrice || tally.isInSummary) {
    return choose(
      'item',
      row.role ?? 'summary',
      amount,
      [0, COSTS.plausible], [-amount, tally.isInSummary ? COSTS.unlikely : COSTS.speculative]);
  }
  return choose(
    'item',
    isNamed ? null : 'unnamed',
    amount,
    [0, isNamed && tally.chargeCount > 0 ? COSTS.speculative : COSTS.unlikely],
    [-amount, COSTS.speculative],
  );
}

function isRunningSum(row: Row, tally: Tally): boolean {
  const { sumMinor, taxMinor, chargeCount, isInSummary } = tally;
  return (
    chargeCount >=
      (isSumRow(row) || (isPaymentRow(row) && row.isRoleCertain) || isInSummary ? 1 : 2) &&
    (row.amountMinor === sumMinor || row.amountMinor === sumMinor + taxMinor)
  );
}

function interpretRow(row: Row, tally: Tally): Interpretation {
  const amount = row.amountMinor;
  if (!amount) {
    return choose(row.role === 'tax' ? 'tax' : 'item', null, 0);
  }
  const hasKnownRole =
    row.isRoleCertain ||
    hasRole(row, 'deposit', 'fee') ||
    (row.role !== null &&
      tally.isInSummary &&
      !isSumRow(row) &&
      (!isPaymentRow(row) || Math.abs(amount) >= tally.sumMinor));
  if (hasKnownRole) {
    return interpretKnownRole(row, amount, tally);
  }
  if (isSumRow(row) && amount === tally.sectionMinor) {
    return choose('item', null, 0);
  }
  if (tally.isPaid || isRunningSum(row, tally)) {
    return choose('item', tally.isPaid ? 'footer' : null, 0, [
      amount,
      COSTS.plausible,
    ]);
  }
  if (tally.isInSummary && amount > 0 && MISREAD_TAX_LABEL.test(row.label)) {
    return interpretTax(amount, tally);
  }
  return amount < 0
    ? interpretReduction(row, amount, tally)
    : interpretItem(row, amount, tally);
}

function updateTally(tally: Tally, entry: Entry): void {
  const { row, kind, amountMinor } = entry;
  if (kind === 'tax') {
    tally.taxMinor += amountMinor;
  } else if (amountMinor !== 0) {
    tally.chargeCount += 1;
    tally.sumMinor += amountMinor;
    tally.sectionMinor += amountMinor;
    tally.discountMinor += kind === 'discount' ? amountMinor : 0;
    tally.lastItemMinor =
      amountMinor + (amountMinor < 0 ? tally.lastItemMinor : 0);
    tally.lastAmountMinor = amountMinor;
    tally.isInSummary &&= kind !== 'item' || !hasName(row.label);
  } else if (row.amountMinor && tally.chargeCount > 0) {
    tally.isPaid ||=
      tally.isInSummary &&
      isPaymentRow(row) &&
      (row.isRoleCertain || row.amountMinor >= tally.sumMinor);
    if (isSumRow(row)) { tally.sectionMinor = 0; tally.subtotalMinor = row.amountMinor; }
    tally.isInSummary ||= isSumRow(row) || entry.isRunningSum;
  }
}

/** Gives each row its most likely meaning, and the others that it could have. */
export function interpretRows(rows: Row[]): Entry[] {
  const tally: Tally = {
    chargeCount: 0,
    sumMinor: 0,
    sectionMinor: 0,
    subtotalMinor: 0,
    taxMinor: 0,
    discountMinor: 0,
    lastItemMinor: 0,
    lastAmountMinor: 0,
    isInSummary: false,
    isPaid: false,
  };
  return rows.map((row, index) => {
    const entry = {
      ...interpretRow(row, tally),
      row,
      index,
      isRunningSum: isRunningSum(row, tally),
    };
    const canBeCharge =
      entry.amountMinor !== 0 ||
      (row.amountMinor === null &&
        row.isInColumn &&
        (entry.kind === 'tax' ||
          !row.isRoleCertain ||
          hasRole(row, 'discount', 'deposit', 'fee')));
    for (const amountMinor of canBeCharge ? row.variantsMinor : []) {
      const cost = row.amountMinor === null ? COSTS.possible : COSTS.unlikely;
      entry.alternatives.push({ amountMinor, cost });
    }
    updateTally(tally, entry);
    return entry;
  });
}
