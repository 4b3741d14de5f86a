import { distance } from 'fastest-levenshtein';
import { sumValues } from '../../checkout/amounts';
import { foldText } from '../../text/foldText';
import { listWords } from '../rows/words';

/** At or above this, two names are taken to mean one product. */
export const MIN_NAME_SIMILARITY = 0.45;
/** Above this, two names differ only by lost spaces and misread letters. */
const MIN_SPELLING_SIMILARITY = 0.8;
const MIN_WORD_LENGTH = 2;
const MIN_PREFIX_LENGTH = 3;
const MIN_EMBEDDED_LENGTH = 4;
/** For names that each have a word of their own: "Organic carrots", "ORGANIC HONEY". */
const CONFLICT_FACTOR = 0.7;

/** The words of a name, without sizes and with 0 and 1 inside a word read as letters. */
export function splitName(name: string): string[] {
  const text = foldText(name)
    .replace(/(?<=[a-z])0+(?=[a-z])/g, zeros => 'o'.repeat(zeros.length))
    .replace(/(?<=[a-z])1(?=[a-z]{2})/g, 'i')
    .replace(/\d ?[a-z]{1,2}(?![a-z])/g, ' ')
    // Tills spell umlauts out.
    .replace(/([aou])e/g, '$1');
  return listWords(text).filter(word => word.length >= MIN_WORD_LENGTH);
}

/** True for "tom" and "tmts" in "tomatoes". */
function isAbbreviation(abbreviation: string, word: string): boolean {
  let index = -1;
  return (
    abbreviation[0] === word[0] &&
    [...abbreviation].every(
      letter => (index = word.indexOf(letter, index + 1)) >= 0,
    )
  );
}

function isSameWord(first: string, second: string): boolean {
  return (
    isAbbreviation(first, second) ||
    isAbbreviation(second, first) ||
    (first.length > MIN_EMBEDDED_LENGTH && distance(first, second) <= 1)
  );
}

/** How many letters at the start of `word` occur together in `text`, whose spaces may be lost. */
function measureEmbeddedPrefix(word: string, text: string): number {
  for (let length = word.length; length >= MIN_PREFIX_LENGTH; length--) {
    const index = text.indexOf(word.slice(0, length));
    if (index === 0 || (index > 0 && length >= MIN_EMBEDDED_LENGTH)) {
      return length;
    }
  }
  return 0;
}

/** The share of the letters of `words` that `otherWords` account for. */
function measureCoverage(words: string[], otherWords: string[]) {
  const otherText = otherWords.join('');
  const coveredLengths = words.map(word =>
    Math.max(
      measureEmbeddedPrefix(word, otherText),
      // Two letters abbreviate too many words to count in full.
      ...otherWords
        .filter(other => isSameWord(word, other))
        .map(other =>
          Math.min(word.length, other.length) > MIN_WORD_LENGTH
            ? word.length
            : word.length / 3,
        ),
    ),
  );
  return {
    share: sumValues(coveredLengths) / Math.max(1, words.join('').length),
    hasUnmatchedWord: words.some(
      (word, index) => word.length > MIN_WORD_LENGTH && !coveredLengths[index],
    ),
  };
}

/**
 * From 0 to 1, for `splitName` output. Either name can be the shorter one:
 * "Milk" matches "WHOLE MILK 1L", and "Chopped tomatoes" matches "CHPD TOM".
 */
export function compareNames(first: string[], second: string[]): number {
  const [firstText, secondText] = [first.join(''), second.join('')];
  const spellingSimilarity =
    1 -
    distance(firstText, secondText) /
      Math.max(firstText.length, secondText.length);
  if (spellingSimilarity > MIN_SPELLING_SIMILARITY) {
    return spellingSimilarity;
  }
  const coverages = [
    measureCoverage(first, second),
    measureCoverage(second, first),
  ];
  const shares = coverages.map(({ share }) => share);
  const isConflicting = coverages.every(coverage => coverage.hasUnmatchedWord);
  return (
    (isConflicting ? CONFLICT_FACTOR : 1) *
    (0.7 * Math.max(...shares) + 0.3 * Math.min(...shares))
  );
}
