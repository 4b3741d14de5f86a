import type { MinorAmount } from '../../money/types';
import type { Row } from '../rows/types';
import { hasName } from '../rows/words';
import type { ReceiptLineKind } from '../types';
import { COSTS } from './costs';
import { hasRole, isPaymentRow, isSumRow } from './roles';
import { isRunningSum, type Tally } from './tally';
import type { Entry } from './types';

type Interpretation = Pick<
  Entry,
  'kind' | 'amountMinor' | 'alternatives' | 'groupKey'
>;

const MAX_TAX_SHARE = 0.3;
/** Below a subtotal, too short for a product, or with a rate: "HS1", "T4X 2 7.9%", "MN 8.025 on". */
const MISREAD_TAX_LABEL =
  /^(?:\d+ ?% ?)?\S{0,3}(?: \d)?$|^.{0,12}\d ?%$|\d\.\d+ ?%|\d\.\d{3,} ?(?:on)?$|\d\.\d{4}/;

/** `amountMinor` is the most likely reading, and 0 means no charge. */
function listReadings(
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
    return listReadings(kind, key, 0, [reduction, COSTS.plausible]);
  }
  if (!row.isInColumn) {
    return listReadings(kind, 'indentedReduction', 0, [
      reduction,
      COSTS.plausible,
    ]);
  }
  return amount < 0
    ? listReadings(kind, 'reduction', reduction, [0, COSTS.unlikely])
    : listReadings(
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
    return listReadings('tax', null, 0, [amount, COSTS.speculative]);
  }
  return amount === tally.taxMinor
    ? listReadings('tax', null, 0, [amount, COSTS.plausible])
    : listReadings('tax', null, amount, [0, COSTS.possible]);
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
      return listReadings(
        'rounding',
        null,
        amount,
        [-amount, COSTS.plausible],
        [0, COSTS.plausible],
      );
    case 'deposit':
    case 'fee':
      return row.isInColumn
        ? listReadings(
            row.role,
            row.role,
            amount,
            [0, COSTS.possible],
            [-amount, COSTS.unlikely],
          )
        : listReadings(row.role, 'indented', 0, [amount, COSTS.plausible]);
    default:
      // A gift card can be bought, but not after the sum.
      return (row.isRoleCertain &&
        (tally.isInSummary || isSumRow(row) || row.role === 'change')) ||
        Math.abs(amount) === tally.sumMinor
        ? listReadings('item', null, 0)
        : listReadings('item', null, 0, [
            amount,
            row.isRoleCertain && row.role !== 'payment'
              ? COSTS.unlikely
              : COSTS.plausible,
          ]);
  }
}

function interpretItem(row: Row, amount: MinorAmount, tally: Tally) {
  const isNamed = hasName(row.label);
  if (!row.isInColumn || (row.isUnitPrice && !isNamed)) {
    const cost =
      row.isUnitPrice && !row.isInColumn ? COSTS.unlikely : COSTS.possible;
    return listReadings('item', row.isUnitPrice ? 'unitPrice' : 'indented', 0, [
      amount,
      cost,
    ]);
  }
  if (tally.lastAmountMinor < 0 && amount === tally.lastItemMinor) {
    return isNamed
      ? listReadings('item', 'discountedPrice', amount, [0, COSTS.possible])
      : listReadings('item', 'discountedPrice', 0, [amount, COSTS.possible]);
  }
  if (hasRole(row, 'discount', 'refund', 'savings')) {
    return listReadings(
      'item',
      row.role,
      amount,
      [-amount, COSTS.plausible],
      [0, COSTS.plausible],
    );
  }
  // Negated, a sum would cancel the rows that it adds up, and any reading would balance.
  if (isSumRow(row)) {
    return listReadings('item', row.role, amount, [0, COSTS.plausible]);
  }
  if (row.role !== null || row.isUnitPrice || tally.isInSummary) {
    return listReadings(
      'item',
      row.role ?? 'summary',
      amount,
      [0, COSTS.plausible],
      [-amount, tally.isInSummary ? COSTS.unlikely : COSTS.speculative],
    );
  }
  return listReadings(
    'item',
    isNamed ? null : 'unnamed',
    amount,
    [0, isNamed && tally.chargeCount > 0 ? COSTS.speculative : COSTS.unlikely],
    [-amount, COSTS.speculative],
  );
}

export function interpretAmount(row: Row, tally: Tally): Interpretation {
  const amount = row.amountMinor;
  if (!amount) {
    return listReadings(row.role === 'tax' ? 'tax' : 'item', null, 0);
  }
  // The phrase refers to the amount in its label: "WAS 6.20 YOU SAVED 1.24   4.96".
  if (
    !tally.isInSummary &&
    amount > 0 &&
    hasRole(row, 'information', 'savings') &&
    /\d[.,]\d\d$/.test(row.label)
  ) {
    return interpretItem(row, amount, tally);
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
    return listReadings('item', null, 0);
  }
  if (tally.isPaid || isRunningSum(row, tally)) {
    return listReadings('item', tally.isPaid ? 'footer' : null, 0, [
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
