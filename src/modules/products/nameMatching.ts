import { distance } from 'fastest-levenshtein';
import { foldText } from '../text/foldText';
import { isUnspacedScript } from '../text/textKeys';
import { createNameKey } from './identity';

/** Each digit has its own letter, so two different digits never become equal. */
const LOOKALIKE_LETTERS: Record<string, string> = {
  0: 'o',
  1: 'l',
  2: 'z',
  5: 's',
  8: 'b',
  i: 'l',
  q: 'g',
  v: 'u',
};
/** Below these lengths, one letter often makes another product: Coke, cake; AA, AAA. */
const MIN_NAME_LENGTH = 7;
const MIN_WORD_LENGTH = 4;
/** The same at a word's end (pasta, paste) and start (roasted, toasted). */
const MIN_LENGTH_FOR_LAST_LETTER = 6;
const MIN_LENGTH_FOR_FIRST_LETTER = 8;
const MIN_NAME_LENGTH_FOR_TWO_ERRORS = 20;

/** "rn" is printed like "m". */
function createComparisonKey(name: string): string {
  return createNameKey(name).replace(/rn/g, 'm');
}

function replaceLookalikes(key: string): string {
  return key.replace(/./g, letter => LOOKALIKE_LETTERS[letter] ?? letter);
}

/** Equal for names that differ only in characters that look alike: "M1LK", "Milk". */
export function createShapeKey(name: string): string {
  return replaceLookalikes(createComparisonKey(name));
}

/** Whether `text` is `word` with one letter replaced, dropped or inserted. */
function isMisreadWord(text: string, word: string): boolean {
  const textShape = replaceLookalikes(text);
  const wordShape = replaceLookalikes(word);
  const acceptsEdge = (index: number, minLength: number) =>
    textShape.slice(index)[0] === wordShape.slice(index)[0] ||
    // A digit at the edge can belong to the size beside the word.
    (word.length >= minLength && !/^\d/.test(text.slice(index)));
  return (
    word.length >= MIN_WORD_LENGTH &&
    !/\d/.test(word) &&
    !isUnspacedScript(word) &&
    // A letter before or after the whole word is a variant: "Eggs L".
    !textShape.includes(wordShape) &&
    acceptsEdge(0, MIN_LENGTH_FOR_FIRST_LETTER) &&
    acceptsEdge(-1, MIN_LENGTH_FOR_LAST_LETTER) &&
    distance(textShape, wordShape) === 1
  );
}

/** Aligns `text` with `words`, because recognition drops and adds spaces. */
function matchesWords(
  text: string,
  [word, ...laterWords]: string[],
  maxErrorCount: number,
): boolean {
  if (word === undefined) {
    return text === '';
  }
  return [word.length, word.length - 1, word.length + 1].some(length => {
    const prefix = text.slice(0, length);
    const errorCount =
      replaceLookalikes(prefix) === replaceLookalikes(word) ? 0 : 1;
    return (
      (errorCount === 0 ||
        (maxErrorCount > 0 && isMisreadWord(prefix, word))) &&
      matchesWords(text.slice(length), laterWords, maxErrorCount - errorCount)
    );
  });
}

function isMisreadName(scannedKey: string, name: string): boolean {
  const words = (foldText(name).match(/\d+([.,/]\d+)*|[^\d\s.,/-]+/g) ?? [])
    .map(createComparisonKey)
    .filter(Boolean);
  const shapeKey = createShapeKey(name);
  const maxErrorCount =
    shapeKey.length < MIN_NAME_LENGTH_FOR_TWO_ERRORS ? 1 : 2;
  return (
    replaceLookalikes(scannedKey) === shapeKey ||
    (shapeKey.length >= MIN_NAME_LENGTH &&
      matchesWords(scannedKey, words, maxErrorCount))
  );
}

/**
 * Finds the candidate of which `scannedName` is a reading. Numbers and short words must
 * agree, since they name sizes and variants. Null also when two names fit equally well.
 */
export function findMisreadName<Candidate extends { name: string }>(
  scannedName: string,
  candidates: Candidate[],
): Candidate | null {
  const scannedKey = createComparisonKey(scannedName);
  const [bestMatch, ...otherMatches] = candidates
    .filter(({ name }) => scannedKey !== '' && isMisreadName(scannedKey, name))
    .map(candidate => {
      const key = createComparisonKey(candidate.name);
      return { candidate, key, errorCount: distance(scannedKey, key) };
    })
    .sort((first, second) => first.errorCount - second.errorCount);
  const isAmbiguous = otherMatches.some(
    ({ key, errorCount }) =>
      errorCount === bestMatch?.errorCount && key !== bestMatch.key,
  );
  return bestMatch && !isAmbiguous ? bestMatch.candidate : null;
}
