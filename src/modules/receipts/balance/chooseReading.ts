import { sumValues } from '../../checkout/amounts';
import { sortBy } from '../../collections';
import { getKindForSign } from '../corrections';
import { describeLine, hasNamesBelow } from '../rows/describeLine';
import type { Row } from '../rows/types';
import type { ReceiptLine, ReceiptReading } from '../types';
import { COSTS, MAX_READING_COST, MAX_TRUSTED_COST } from './costs';
import { EVIDENCE } from './evidence';
import { findBalance, type Balance } from './findBalance';
import { interpretRows } from './interpretRows';
import { listTotals, type TotalCandidate } from './listTotals';
import {
  inferTenderRows,
  inferTotalRow,
  isPaymentRow,
  isSumRow,
} from './roles';
import type { Entry } from './types';

export interface ScoredReading {
  reading: ReceiptReading;
  score: number;
  /** True when the rows balance with at most one plausible revision, on a well-supported total. */
  isConclusive: boolean;
  isTotalLabelled: boolean;
}

/** Exceeds the highest cost of a balance, but not the evidence of a labelled, paid total. */
const BALANCE_SCORE = 3.5;
const COST_WEIGHT = 0.6;
/** Below this, an amount that the lines sum to may be a subtotal. */
const MIN_BALANCED_EVIDENCE = EVIDENCE.uncertainTotal;

function createLines(
  rows: Row[],
  entries: Entry[],
  balance: Balance | null,
): ReceiptLine[] {
  const charges = entries
    .map(entry => ({
      entry,
      index: entry.index,
      amountMinor: balance?.revisedAmounts.get(entry) ?? entry.amountMinor,
    }))
    .filter(charge => charge.amountMinor !== 0);
  const chargedIndexes = new Set(charges.map(charge => charge.index));
  const lastItemIndex =
    charges
      .filter(({ entry }) => entry.kind === 'item' && entry.groupKey === null)
      .pop()?.index ?? 0;
  const areNamesBelow = hasNamesBelow(
    rows,
    charges.flatMap(({ entry }) => (entry.kind === 'item' ? entry.index : [])),
  );
  return charges.map(charge => {
    const { entry, amountMinor } = charge;
    // A tax among the items is a levy on one of them, such as a sugar tax.
    const kind =
      entry.kind === 'tax' && entry.index < lastItemIndex ? 'fee' : entry.kind;
    return {
      kind: getKindForSign(kind, amountMinor),
      amountMinor,
      ...describeLine(
        rows,
        { ...charge, isNameBelow: areNamesBelow && kind === 'item' },
        index => chargedIndexes.has(index),
      ),
      isDoubtful: balance?.doubtfulEntries.has(entry) ?? false,
    };
  });
}

function excludeTax(entries: Entry[]): Entry[] {
  return entries.filter(entry => entry.kind !== 'tax');
}

/** Without a balance, tax counts as added when it is what a subtotal lacks. */
function isTaxAdded(entries: Entry[], totalMinor: number): boolean {
  const taxMinor = sumValues(
    entries.map(entry => (entry.kind === 'tax' ? entry.amountMinor : 0)),
  );
  return entries.some(
    ({ row }) => isSumRow(row) && row.amountMinor === totalMinor - taxMinor,
  );
}

function evaluateTotal(allEntries: Entry[], candidate: TotalCandidate) {
  const { totalMinor, endIndexes, evidence, isConfirmed } = candidate;
  // A costly balance on an unconfirmed total more likely fits a misread total.
  const maxCost =
    isConfirmed && evidence >= EVIDENCE.total
      ? MAX_READING_COST
      : MAX_TRUSTED_COST;
  const bodies = endIndexes.map(endIndex =>
    allEntries
      .slice(0, endIndex)
      .filter(
        ({ row, amountMinor }) =>
          !(
            amountMinor === 0 &&
            row.amountMinor === totalMinor &&
            (isSumRow(row) || isPaymentRow(row))
          ),
      ),
  );
  for (const body of evidence >= MIN_BALANCED_EVIDENCE ? bodies : []) {
    const untaxedBody = excludeTax(body);
    const variants =
      untaxedBody.length < body.length ? [body, untaxedBody] : [body];
    const [best] = sortBy(
      variants.flatMap(entries => {
        const balance = findBalance(entries, totalMinor, maxCost);
        return balance ? { entries, balance } : [];
      }),
      ({ balance }) => balance.cost,
    );
    if (best) {
      const score = evidence + BALANCE_SCORE - COST_WEIGHT * best.balance.cost;
      return { ...candidate, ...best, score };
    }
  }
  const [body = allEntries.slice(0, candidate.paymentIndex)] = bodies;
  const entries = isTaxAdded(body, totalMinor) ? body : excludeTax(body);
  return { ...candidate, entries, balance: null, score: evidence };
}

/** Chooses the total and the charges that the rows support best. */
export function chooseReading(rows: Row[]): ScoredReading {
  const allEntries = interpretRows(inferTotalRow(inferTenderRows(rows)));
  const [best] = sortBy(
    listTotals(allEntries).map(total => evaluateTotal(allEntries, total)),
    ({ score }) => -score,
  );
  const balance = best?.balance ?? null;
  return {
    reading: {
      lines: createLines(
        rows,
        best?.entries ?? excludeTax(allEntries),
        balance,
      ),
      totalMinor: best?.totalMinor ?? null,
      isBalanced: balance !== null,
    },
    score: best?.score ?? 0,
    isTotalLabelled: best?.isLabelled ?? false,
    isConclusive:
      balance !== null &&
      balance.cost <= COSTS.plausible &&
      (best?.evidence ?? 0) >= EVIDENCE.total,
  };
}
