import { groupBy, sortBy } from '../collections';
import { compareNames, MIN_NAME_SIMILARITY } from './compareNames';
import { listChargeBundles, listLineBundles, type Bundle } from './listBundles';
import type { PairingState } from './pairingState';
import type { Charge, IndexedLine } from './types';

type ChargeBundle = Bundle<Charge>;
type LineBundle = Bundle<IndexedLine>;

/** Bounds the names compared per charge and key, which keeps a long receipt linear. */
const MAX_CANDIDATES = 24;
/** Unnamed amounts further apart than this factor are taken for different products. */
const MAX_PRICE_RATIO = 2;

/** Returns a function that finds the line bundles sharing a key with its argument. */
function indexLineBundles(
  state: PairingState,
  listKeys: (bundle: Bundle<unknown>) => string[],
) {
  const entries = listLineBundles(state).flatMap(bundle =>
    listKeys(bundle).map(key => ({ key, bundle })),
  );
  const index = groupBy(entries, entry => entry.key);
  return (bundle: Bundle<unknown>) => {
    const matches = listKeys(bundle).flatMap(
      key => index.get(key)?.slice(0, MAX_CANDIDATES) ?? [],
    );
    return [...new Set(matches.map(entry => entry.bundle))];
  };
}

/** From the whole name down to each initial, which an abbreviation keeps. */
function listNameKeys({ words }: Bundle<unknown>): string[] {
  return [
    words.join(''),
    ...words.flatMap(word => [word.slice(0, 3), word.slice(0, 1)]),
    '',
  ];
}

function countItemLines({ parts }: LineBundle): number {
  return parts.filter(line => line.amountMinor > 0).length;
}

/** More lines than units mean that the till counted one too many. */
function hasEnoughUnits(charges: ChargeBundle, lines: LineBundle): boolean {
  return (
    countItemLines(lines) <=
    charges.parts.reduce((count, part) => count + part.unitCount, 0)
  );
}

/** 0 for equal amounts, and 1 or more for amounts of different sign. */
function measureAmountGap(charges: ChargeBundle, lines: LineBundle): number {
  const largest = Math.max(
    1,
    Math.abs(charges.amountMinor),
    Math.abs(lines.amountMinor),
  );
  return Math.abs(charges.amountMinor - lines.amountMinor) / largest;
}

/** Pairs similar names among the candidates of each charge bundle, the best first. */
function pairSimilarNames(
  state: PairingState,
  chargeBundles: ChargeBundle[],
  listCandidates: (charges: ChargeBundle) => LineBundle[],
): void {
  const matches = chargeBundles
    .filter(charges => charges.words.length > 0)
    .flatMap(charges =>
      listCandidates(charges)
        .filter(lines => hasEnoughUnits(charges, lines))
        .map(lines => ({
          charges,
          lines,
          similarity: compareNames(charges.words, lines.words),
        }))
        .filter(match => match.similarity >= MIN_NAME_SIMILARITY),
    );
  const rankMatch = ({
    charges,
    lines,
    similarity,
  }: (typeof matches)[number]) =>
    0.2 * measureAmountGap(charges, lines) - similarity;
  for (const { charges, lines } of sortBy(matches, rankMatch)) {
    state.addPairing({ charges: charges.parts, lines: lines.parts });
  }
}

/** The free items at the amount that a till prints before it deducts their saving. */
export function listGrossBundles(state: PairingState): ChargeBundle[] {
  return listChargeBundles(state).flatMap(bundle => {
    const savedMinor =
      bundle.parts.length === 1 ? bundle.parts[0]?.savedMinor : 0;
    return savedMinor
      ? { ...bundle, amountMinor: bundle.amountMinor + savedMinor }
      : [];
  });
}

export function pairByAmountAndName(state: PairingState): void {
  const listCandidates = indexLineBundles(state, bundle =>
    listNameKeys(bundle).map(key => `${bundle.amountMinor} ${key}`),
  );
  pairSimilarNames(state, listChargeBundles(state), listCandidates);
}

export function pairByAmount(
  state: PairingState,
  chargeBundles: ChargeBundle[],
): void {
  const byAmount = groupBy(
    listLineBundles(state).reverse(),
    bundle => bundle.amountMinor,
  );
  // An unnamed charge has nothing else to go by, so it chooses first.
  for (const charges of sortBy(chargeBundles, ({ words }) =>
    Math.sign(words.length),
  )) {
    const candidates = byAmount.get(charges.amountMinor) ?? [];
    const skipped = [];
    while (
      charges.parts.every(state.isFree) &&
      skipped.length < MAX_CANDIDATES
    ) {
      const lines = candidates.pop();
      if (!lines) {
        break;
      }
      if (hasEnoughUnits(charges, lines)) {
        state.addPairing({ charges: charges.parts, lines: lines.parts });
      } else {
        skipped.unshift(lines);
      }
    }
    candidates.push(...skipped);
  }
}

export function pairByName(state: PairingState): void {
  const listCandidates = indexLineBundles(state, listNameKeys);
  pairSimilarNames(
    state,
    listChargeBundles(state).filter(({ parts }) =>
      parts.every(part => part.name === parts[0]?.name),
    ),
    charges => listCandidates(charges).filter(countItemLines),
  );
}

/** Pairs a charge and a line of which one has no name, when neither has another option. */
export function pairByElimination(state: PairingState): void {
  const chargeBundles = listChargeBundles(state).filter(
    ({ parts }) => parts.length === 1,
  );
  const lineBundles = listLineBundles(state);
  if (chargeBundles.length > MAX_CANDIDATES) {
    return;
  }
  const getLineKey = ({ parts: [line] }: LineBundle) =>
    `${line?.text} ${line?.amountMinor}`;
  const matches = chargeBundles.flatMap(charges =>
    sortBy(lineBundles, lines => measureAmountGap(charges, lines))
      .filter(
        lines =>
          (charges.words.length === 0 || lines.words.length === 0) &&
          (charges.parts[0]?.kind !== 'item' ||
            lines.parts[0]?.kind === 'item') &&
          hasEnoughUnits(charges, lines) &&
          measureAmountGap(charges, lines) <= 1 - 1 / MAX_PRICE_RATIO,
      )
      .map(lines => ({ charges, lines, lineKey: getLineKey(lines) })),
  );
  const byCharge = groupBy(matches, match => match.charges);
  const byLine = groupBy(matches, match => match.lineKey);
  for (const [charges, options] of byCharge) {
    const [best] = options;
    if (
      best &&
      options.every(option => option.lineKey === best.lineKey) &&
      byLine.get(best.lineKey)?.every(option => option.charges === charges)
    ) {
      state.addPairing({ charges: charges.parts, lines: best.lines.parts });
    }
  }
}
