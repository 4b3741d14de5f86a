import { sumValues } from '../../checkout/amounts';
import type { MinorAmount } from '../../money/types';
import { groupBy, sortBy } from '../../collections';
import { COSTS, MAX_READING_COST, MAX_TRUSTED_COST } from './costs';
import type { Entry } from './types';

/** Gives one or more entries another amount. */
interface Revision {
  amounts: Map<Entry, MinorAmount>;
  differenceMinor: MinorAmount;
  cost: number;
}

export interface Balance {
  revisedAmounts: Map<Entry, MinorAmount>;
  /** The entries on which equally cheap solutions disagree; all, for a costly one. */
  doubtfulEntries: Set<Entry>;
  cost: number;
}

/** Only this many revisions are combined freely, which keeps the search linear. */
const COMBINED_REVISION_COUNT = 20;
const MAX_REVISIONS = 3;
const MAX_SOLUTIONS_PER_DIFFERENCE = 8;
const MAX_HEADER_ENTRIES = 6;
const SINGLE_DIGIT_COST_FACTOR = 1.6;

function createRevision(
  amounts: [Entry, MinorAmount][],
  cost: number,
): Revision {
  const differenceMinor = sumValues(
    amounts.map(([entry, amountMinor]) => amountMinor - entry.amountMinor),
  );
  return { amounts: new Map(amounts), differenceMinor, cost };
}

/** A till prints every row of one kind alike, so revising them all costs as much as one. */
function listGroupRevisions(entries: Entry[]): Revision[] {
  const groups = groupBy(
    entries.filter(entry => entry.groupKey !== null),
    entry => `${entry.groupKey} ${entry.amountMinor === 0}`,
  );
  return [...groups.values()]
    .filter(group => group.length > 1)
    .flatMap(group =>
      (group[0]?.alternatives ?? []).slice(0, 2).map(({ cost }, index) =>
        createRevision(
          group.map(entry => [
            entry,
            (entry.alternatives[index] ?? entry).amountMinor,
          ]),
          Math.min(cost, index === 0 ? COSTS.possible : cost),
        ),
      ),
    );
}

/** Telephone numbers and opening hours above the first item can read as amounts. */
function listHeaderRevisions(entries: Entry[]): Revision[] {
  const charges = entries.filter(entry => entry.amountMinor !== 0);
  const maxCount = Math.min(MAX_HEADER_ENTRIES, charges.length / 2);
  return charges.slice(1, maxCount).map((_, index) =>
    createRevision(
      charges.slice(0, index + 2).map(entry => [entry, 0]),
      COSTS.speculative,
    ),
  );
}

function listRevisions(entries: Entry[]): Revision[] {
  const singleRevisions = entries.flatMap(entry =>
    entry.alternatives.map(({ amountMinor, cost }) =>
      createRevision([[entry, amountMinor]], cost),
    ),
  );
  return [
    ...listGroupRevisions(entries),
    ...singleRevisions,
    ...listHeaderRevisions(entries),
  ].filter(revision => revision.differenceMinor !== 0);
}

function sumCosts(revisions: Revision[]): number {
  return sumValues(revisions.map(revision => revision.cost));
}

function canCombine(revisions: Revision[], next: Revision): boolean {
  return (
    sumCosts(revisions) + next.cost <= MAX_READING_COST &&
    revisions.every(({ amounts }) =>
      [...next.amounts.keys()].every(entry => !amounts.has(entry)),
    )
  );
}

function listSolutions(
  revisions: Revision[],
  differenceMinor: MinorAmount,
): Revision[][] {
  const byDifference = groupBy(revisions, revision => revision.differenceMinor);
  const solutions: Revision[][] = [];
  function extendSolution(
    chosen: Revision[],
    rest: Revision[],
    remainingMinor: MinorAmount,
  ) {
    const finalRevisions = byDifference.get(remainingMinor) ?? [];
    for (const revision of finalRevisions.slice(
      0,
      MAX_SOLUTIONS_PER_DIFFERENCE,
    )) {
      if (canCombine(chosen, revision)) {
        solutions.push([...chosen, revision]);
      }
    }
    if (chosen.length + 1 < MAX_REVISIONS) {
      rest.forEach((revision, index) => {
        if (canCombine(chosen, revision)) {
          extendSolution(
            [...chosen, revision],
            rest.slice(index + 1),
            remainingMinor - revision.differenceMinor,
          );
        }
      });
    }
  }
  extendSolution(
    [],
    revisions.slice(0, COMBINED_REVISION_COUNT),
    differenceMinor,
  );
  return sortBy(solutions, sumCosts);
}

/** Finds the cheapest revision of `entries` that sums to `totalMinor` within `maxCost`. */
export function findBalance(
  entries: Entry[],
  totalMinor: MinorAmount,
  maxCost: number,
): Balance | null {
  const differenceMinor =
    totalMinor - sumValues(entries.map(entry => entry.amountMinor));
  if (differenceMinor === 0) {
    return { revisedAmounts: new Map(), doubtfulEntries: new Set(), cost: 0 };
  }
  // One misread digit explains such a difference better than a costly solution does.
  const costFactor = /^-?\d0*$/.test(String(differenceMinor))
    ? SINGLE_DIGIT_COST_FACTOR
    : 1;
  const solutions = listSolutions(
    sortBy(listRevisions(entries), revision => revision.cost),
    differenceMinor,
  ).filter(solution => sumCosts(solution) * costFactor <= maxCost);
  const [best] = solutions;
  if (!best) {
    return null;
  }
  const cost = sumCosts(best);
  const ties = solutions.filter(solution => sumCosts(solution) - cost < 0.01);
  const disputedRevisions = ties
    .flat()
    .filter(revision => !ties.every(solution => solution.includes(revision)));
  return {
    revisedAmounts: new Map(best.flatMap(revision => [...revision.amounts])),
    doubtfulEntries: new Set(
      cost * costFactor > MAX_TRUSTED_COST
        ? entries
        : disputedRevisions.flatMap(revision => [...revision.amounts.keys()]),
    ),
    cost,
  };
}
