import { distance } from 'fastest-levenshtein';
import { createLazyValue } from '../../createLazyValue';
import { foldText } from '../../text/foldText';
import { compilePhrases, expandTerms } from '../../vocabulary/phrases';
import { listReceiptPhrases } from '../../vocabulary/receipts/receiptPhrases';
import type { RowRole } from '../../vocabulary/receipts/types';
import { sortBy } from '../../collections';
import type { RoleMatch } from './types';
import { listWords } from './words';

/** The first match applies: "Total tax" is a tax, and "Card balance" no payment. */
const ROLES: RowRole[] = [
  'savings',
  'subtotal',
  'amountDue',
  'information',
  'change',
  'rounding',
  'discount',
  'tax',
  'refund',
  'deposit',
  'fee',
  'cash',
  'payment',
  'total',
];
/** Roles whose phrases are also recognized with a misread letter. */
const FUZZY_ROLES: RowRole[] = [
  'total',
  'subtotal',
  'amountDue',
  'savings',
  'change',
  'cash',
  'payment',
  'tax',
  'rounding',
  'discount',
];
const MIN_FUZZY_LENGTH = 5;
const LETTERS_PER_ERROR = 4.5;
/** A phrase of this length is not part of a product name by chance. */
const MIN_DISTINCTIVE_LENGTH = 8;
const MIN_EMBEDDED_LENGTH = 7;
const MIN_LEADING_LENGTH = 5;
const CURRENCY_CODE_LENGTH = 3;
const MAX_PHRASE_LETTERS = 32;
const NO_ROLE: RoleMatch = { role: null, isRoleCertain: false };

/** Matches `phrases` in text without spaces, the longest first. */
function compileUnspaced(phrases: string[]): string {
  const sortedPhrases = sortBy(phrases, phrase => -phrase.length);
  return `(?:${expandTerms(sortedPhrases.join('|').replace(/ /g, ''))})`;
}

const getPatterns = createLazyValue(() => {
  const filler = compileUnspaced(listReceiptPhrases(['filler']));
  const companion = compileUnspaced(
    listReceiptPhrases(['filler', 'total', 'payment', 'cash']),
  );
  return {
    roles: ROLES.map(role => ({
      role,
      spaced: new RegExp(compilePhrases(listReceiptPhrases([role]))),
      unspaced: new RegExp(compileUnspaced(listReceiptPhrases([role])), 'g'),
    })),
    companions: new RegExp(`^${companion}{0,6}$`),
    trailingFiller: new RegExp(`${filler}$`),
    fuzzyPhrases: FUZZY_ROLES.flatMap(role =>
      listReceiptPhrases([role])
        .map(phrase => ({ role, letters: phrase.replace(/[ ?]/g, '') }))
        .filter(({ letters }) => /^[a-z]+$/.test(letters))
        .filter(({ letters }) => letters.length >= MIN_FUZZY_LENGTH),
    ),
  };
});

/** The role of a label that consists only of a phrase and words that accompany one. */
function findWholeLabelRole(letters: string): RowRole | undefined {
  const { roles, companions } = getPatterns();
  return roles.find(({ unspaced }) => {
    const remainders = letters.split(unspaced);
    return (
      remainders.length > 1 && remainders.every(text => companions.test(text))
    );
  })?.role;
}

/** Engines drop spaces, so a long phrase, or a shorter one that leads, needs none around it. */
function findPartialMatch(text: string, letters: string): RoleMatch | null {
  const isProminent = (phrase: string) =>
    phrase.length >=
    (letters.startsWith(phrase) ? MIN_LEADING_LENGTH : MIN_EMBEDDED_LENGTH);
  for (const { role, spaced, unspaced } of getPatterns().roles) {
    const phrase =
      spaced.exec(text)?.[0] ?? letters.match(unspaced)?.find(isProminent);
    if (phrase) {
      return {
        role,
        isRoleCertain: phrase.length >= MIN_DISTINCTIVE_LENGTH,
        isNearMatch:
          letters.startsWith(phrase) &&
          letters.length - phrase.length <= CURRENCY_CODE_LENGTH,
      };
    }
  }
  return null;
}

/** "Total" leads many labels, and decides nothing alone: "Ttal savings", "Totai GST". */
function findRoleAfterMisreadTotal(letters: string): RowRole | undefined {
  return [5, 4, 6]
    .filter(length => distance(letters.slice(0, length), 'total') === 1)
    .map(length => findWholeLabelRole(`total${letters.slice(length)}`))
    .find(Boolean);
}

function findMisreadRole(letters: string): RowRole | undefined {
  const { fuzzyPhrases, trailingFiller } = getPatterns();
  const spellings = [
    ...new Set([letters, letters.replace(trailingFiller, '')]),
  ];
  return fuzzyPhrases.find(phrase => {
    const { length } = phrase.letters;
    const maxErrors = Math.floor(length / LETTERS_PER_ERROR);
    // A chain puts its own name before the phrase: "MEMBER SAVTNGS".
    const canEndLabel =
      phrase.role === 'discount' && length >= MIN_EMBEDDED_LENGTH;
    return (canEndLabel ? [letters.slice(-length)] : spellings).some(
      spelling =>
        Math.abs(spelling.length - length) <= maxErrors &&
        distance(spelling, phrase.letters) <= maxErrors,
    );
  })?.role;
}

export function matchRole(label: string): RoleMatch {
  const text = foldText(label)
    .replace(/(?<=[a-z])0(?=[a-z])/g, 'o')
    .replace(/(?<=[a-z])5(?=[a-z])|(?<![^ ])5(?=u[bm])/g, 's')
    .replace(/(?<![a-z\d])(?:[i1]ax|t[r4]x)(?![a-z])/g, 'tax')
    .replace(/(?<![a-z\d])p[i1]u(?= ?[a-g]?(?: ?\d+ ?%|$))/g, 'ptu')
    .replace(/(?<=ota)[1i|](?![\d.,])/g, 'l');
  const words = listWords(text);
  // Single letters are tax flags, unless they spell the phrase: "T O T A L".
  const spellings = [
    ...new Set([words.join(''), words.filter(word => word[1]).join('')]),
  ].filter(letters => letters && letters.length <= MAX_PHRASE_LETTERS);
  const wholeLabelRole = spellings.map(findWholeLabelRole).find(Boolean);
  if (wholeLabelRole) {
    return { role: wholeLabelRole, isRoleCertain: true };
  }
  const repairedRole = spellings.map(findRoleAfterMisreadTotal).find(Boolean);
  if (repairedRole) {
    return {
      role: repairedRole,
      isRoleCertain: repairedRole !== 'total',
      isNearMatch: true,
    };
  }
  const partialMatch = findPartialMatch(text, words.join(''));
  if (partialMatch) {
    return partialMatch;
  }
  const misreadRole = spellings.map(findMisreadRole).find(Boolean);
  return misreadRole
    ? { role: misreadRole, isRoleCertain: false, isNearMatch: true }
    : NO_ROLE;
}
