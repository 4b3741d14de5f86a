import { groupBy, sortBy } from '../../collections';
import { compareNames, MIN_NAME_SIMILARITY } from './compareNames';
import {
  countItemLines,
  hasEnoughUnits,
  listChargeBundles,
  listLineBundles,
  measureAmountGap,
  type Bundle,
} from './listBundles';
import type { PairingState } from './pairingState';
import type { Pairing } from './types';

/** Bounds the names compared per charge and key, which keeps a long receipt linear. */
const MAX_CANDIDATES = 24;
/** Lets the nearer amount decide between names that match about equally well. */
const AMOUNT_GAP_WEIGHT = 0.2;
/** Outweighs a misread letter in one of two equal names. */
const OMITTED_DISCOUNT_PENALTY = 0.2;

/** From the whole name down to each initial, which an abbreviation keeps. */
function listNameKeys({ words }: Bundle<unknown>): string[] {
  return [
    words.join(''),
    ...words.flatMap(word => [word.slice(0, 3), word.slice(0, 1)]),
    '',
  ];
}

/** The free charges and lines that could pair by name, the most similar first. */
export function matchNames(
  state: PairingState,
  { requiresEqualAmounts }: { requiresEqualAmounts: boolean },
): Pairing[] {
  const listKeys = (bundle: Bundle<unknown>) =>
    listNameKeys(bundle).map(key =>
      requiresEqualAmounts ? `${bundle.amountMinor} ${key}` : key,
    );
  const index = groupBy(
    listLineBundles(state)
      .filter(countItemLines)
      .flatMap(bundle => listKeys(bundle).map(key => ({ key, bundle }))),
    entry => entry.key,
  );
  const chargeBundles = listChargeBundles(state).filter(
    ({ parts, words }) =>
      words.length > 0 &&
      (requiresEqualAmounts ||
        parts.every(part => part.name === parts[0]?.name)),
  );
  const matches = chargeBundles.flatMap(charges => {
    const entries = listKeys(charges).flatMap(
      key => index.get(key)?.slice(0, MAX_CANDIDATES) ?? [],
    );
    return [...new Set(entries.map(entry => entry.bundle))].flatMap(lines => {
      const similarity = compareNames(charges.words, lines.words);
      const rank =
        AMOUNT_GAP_WEIGHT * measureAmountGap(charges, lines) +
        (requiresEqualAmounts && lines.omittedDiscountCount > 0
          ? OMITTED_DISCOUNT_PENALTY
          : 0) -
        similarity;
      return similarity >= MIN_NAME_SIMILARITY && hasEnoughUnits(charges, lines)
        ? { charges: charges.parts, lines: lines.parts, rank }
        : [];
    });
  });
  return sortBy(matches, match => match.rank);
}
