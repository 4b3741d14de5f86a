import { findMedian, sliceAround, sortBy } from '../../collections';
import { canShareRow, getRowY, getWidth, mergeSpans } from './fragments';
import { groupRows, sortRows } from './groupRows';
import type { FragmentRow } from './types';

interface Cell {
  fragments: FragmentRow;
  y: number;
  index: number;
}

/** The cheapest way to assign the amounts so far that ends with `amount` on `label`. */
interface Alignment {
  amount?: Cell;
  label?: Cell;
  lastLabelIndex: number;
  /** Of the last assigned amount from its label, in rows. */
  offset: number | null;
  cost: number;
  previous?: Alignment;
}

interface AlignmentOptions {
  /** How far below its label an amount is assumed to lie, in rows. */
  expectedOffset: number;
  /** True for a label that is never printed without an amount. */
  requiresAmount(label: string): boolean;
}

const AMOUNT_FRAGMENT = /^\D{0,5}[\d.,' ]*[.,]\d\d(?!\d\d|\d? ?%).{0,5}$/;
/** The share of the text's width that lies left of the amount column. */
const COLUMN_START = 0.7;
const LABEL_RADIUS = 3;
const MAX_OFFSET = 1.6;
const COSTS = {
  offsetChange: 3,
  /** Spread over all amounts, so that a long receipt can be off by a whole row. */
  totalOffset: 4,
  unlabelledAmount: 1.1,
  wordlessLabel: 0.4,
  requiredAmount: -0.5,
};

function createCells(rows: FragmentRow[]): Cell[] {
  return sortRows(rows).map((fragments, index) => ({
    fragments,
    y: getRowY(fragments),
    index,
  }));
}

/** Splits each row before its last amount, if that lies in the right-hand column. */
function splitColumns(rows: FragmentRow[]) {
  const spans = rows.map(mergeSpans);
  const labelFragments: FragmentRow = [];
  const amountRows: FragmentRow[] = [];
  rows.forEach((row, rowIndex) => {
    const block = mergeSpans(sliceAround(spans, rowIndex, LABEL_RADIUS));
    const columnLeft = block.left + COLUMN_START * getWidth(block);
    const index = row
      .map(
        ({ text, right }) => right > columnLeft && AMOUNT_FRAGMENT.test(text),
      )
      .lastIndexOf(true);
    labelFragments.push(...(index < 0 ? row : row.slice(0, index)));
    if (index >= 0) {
      amountRows.push(row.slice(index));
    }
  });
  return {
    labels: createCells(groupRows(labelFragments)),
    amounts: createCells(amountRows),
  };
}

function estimateRowPitch(labels: Cell[], rows: FragmentRow[]): number {
  const height = findMedian(rows.flat().map(fragment => fragment.height));
  const gap = findMedian(
    labels.slice(1).map((label, index) => label.y - (labels[index]?.y ?? 0)),
  );
  return Math.min(Math.max(gap, 0.6 * height), 1.5 * height);
}

function findCheapest(alignments: Alignment[]): Alignment[] {
  return sortBy(alignments, alignment => alignment.cost).slice(0, 1);
}

function collectRows(labels: Cell[], lastAlignment?: Alignment): FragmentRow[] {
  const rows = labels.map(label => [...label.fragments]);
  for (let step = lastAlignment; step?.amount; step = step.previous) {
    if (step.label) {
      rows[step.label.index]?.push(...step.amount.fragments);
    } else {
      rows.push(step.amount.fragments);
    }
  }
  return sortRows(rows);
}

/**
 * Reassigns the column of amounts to the labels on its left. Skew and curl move
 * neighbouring amounts by about the same distance, so the assignment (Viterbi)
 * keeps their order and prefers a steady offset to a small one.
 */
export function alignAmounts(
  rows: FragmentRow[],
  { expectedOffset, requiresAmount }: AlignmentOptions,
): FragmentRow[] {
  const { labels, amounts } = splitColumns(rows);
  const rowPitch = estimateRowPitch(labels, rows);
  const offsetCost = Math.min(1, COSTS.totalOffset / amounts.length);
  const labelCosts = labels.map(({ fragments }) => {
    const text = fragments.map(fragment => fragment.text).join(' ');
    if (requiresAmount(text)) {
      return COSTS.requiredAmount;
    }
    return /[^ -@]{3}/.test(text) ? 0 : COSTS.wordlessLabel;
  });

  function assignAmount(
    previous: Alignment,
    amount: Cell,
    label: Cell,
  ): Alignment {
    const offset = (amount.y - label.y) / rowPitch;
    const rowDistance = (amount.y - (previous.amount?.y ?? 0)) / rowPitch;
    const cost =
      previous.cost +
      (labelCosts[label.index] ?? 0) +
      offsetCost * (offset - expectedOffset) ** 2 +
      (COSTS.offsetChange * (offset - (previous.offset ?? offset)) ** 2) /
        Math.sqrt(Math.max(1, rowDistance));
    return {
      amount,
      label,
      lastLabelIndex: label.index,
      offset,
      cost,
      previous,
    };
  }

  let alignments: Alignment[] = [{ lastLabelIndex: -1, offset: null, cost: 0 }];
  let nearestIndex = 0;
  for (const amount of amounts) {
    while ((labels[nearestIndex]?.y ?? Infinity) < amount.y) {
      nearestIndex += 1;
    }
    const previousAlignments = alignments;
    const labelled = sliceAround(labels, nearestIndex, LABEL_RADIUS)
      .filter(
        label =>
          Math.abs(amount.y - label.y) < MAX_OFFSET * rowPitch &&
          mergeSpans(label.fragments).left <
            mergeSpans(amount.fragments).left &&
          canShareRow(label.fragments, amount.fragments),
      )
      .flatMap(label =>
        findCheapest(
          previousAlignments
            .filter(previous => previous.lastLabelIndex < label.index)
            .map(previous => assignAmount(previous, amount, label)),
        ),
      );
    const unlabelled = findCheapest(previousAlignments).map(previous => ({
      ...previous,
      amount,
      label: undefined,
      cost: previous.cost + COSTS.unlabelledAmount,
      previous,
    }));
    alignments = [...labelled, ...unlabelled];
  }
  return collectRows(labels, findCheapest(alignments)[0]);
}
