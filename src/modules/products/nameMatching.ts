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
  9: 'g',
  i: 'l',
  q: 'g',
  v: 'u',
};
/** Pairs that recognition confuses less often. Two vowels would equate Coke and cake. */
const SIMILAR_CHARACTERS =
  'ec oc gc od nh nm bh tf ef tl jl pr yu g6 b6 a4 e3 t7';
/** Below these lengths, one letter often makes another product: Coke, cake; AA, AAA. */
const MIN_NAME_LENGTH = 7;
const MIN_WORD_LENGTH = 4;
/** The same at a word's end (pasta, paste) and start (roasted, toasted). */
const MIN_LENGTH_FOR_LAST_LETTER = 6;
const MIN_LENGTH_FOR_FIRST_LETTER = 8;
/** Only a name of this length may have more than one error. */
const LONG_NAME_LENGTH = 20;
const MAX_ERROR_COUNT = 2;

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

/** For two keys of equal length that differ in one character. */
function differsInSimilarCharacter(first: string, second: string): boolean {
  return first
    .split('')
    .some((character, index) =>
      [character + second[index], second[index] + character].some(pair =>
        SIMILAR_CHARACTERS.includes(pair),
      ),
    );
}

/** Whether `text` is `word` with one letter replaced, dropped or inserted. */
function isMisreadWord(text: string, word: string, nameLength: number) {
  const textShape = replaceLookalikes(text);
  const wordShape = replaceLookalikes(word);
  if (
    /\d/.test(word) ||
    isUnspacedScript(word) ||
    // A letter before or after the whole word is a variant: "Eggs L".
    textShape.includes(wordShape) ||
    distance(textShape, wordShape) !== 1
  ) {
    return false;
  }
  const acceptsEdge = (index: number, minLength: number) =>
    textShape.slice(index)[0] === wordShape.slice(index)[0] ||
    // A digit at the edge can belong to the size beside the word.
    (word.length >= minLength && !/^\d/.test(text.slice(index)));
  const isLongName = nameLength >= LONG_NAME_LENGTH;
  return text.length === word.length &&
    differsInSimilarCharacter(textShape, wordShape)
    ? word.length >= (isLongName ? MIN_WORD_LENGTH - 1 : MIN_WORD_LENGTH)
    : nameLength >= MIN_NAME_LENGTH &&
        word.length >= MIN_WORD_LENGTH &&
        acceptsEdge(0, MIN_LENGTH_FOR_FIRST_LETTER) &&
        acceptsEdge(-1, MIN_LENGTH_FOR_LAST_LETTER);
}

function isMisreadName(scannedKey: string, name: string): boolean {
  const words = (foldText(name).match(/\d+([.,/]\d+)*|[^\d\s.,/-]+/g) ?? [])
    .map(createComparisonKey)
    .filter(Boolean);
  const nameLength = words.join('').length;

  /** Aligns `text` with the words from `wordIndex`, since recognition drops and adds spaces. */
  function matchesWords(
    text: string,
    wordIndex: number,
    maxErrorCount: number,
  ): boolean {
    const word = words[wordIndex];
    if (word === undefined) {
      return text === '';
    }
    return [word.length, word.length - 1, word.length + 1].some(length => {
      const prefix = text.slice(0, length);
      const errorCount =
        replaceLookalikes(prefix) === replaceLookalikes(word) ? 0 : 1;
      return (
        (errorCount === 0 ||
          (maxErrorCount > 0 && isMisreadWord(prefix, word, nameLength))) &&
        matchesWords(
          text.slice(length),
          wordIndex + 1,
          maxErrorCount - errorCount,
        )
      );
    });
  }
  return matchesWords(
    scannedKey,
    0,
    nameLength < LONG_NAME_LENGTH ? 1 : MAX_ERROR_COUNT,
  );
}

/**
 * Finds the candidate of which `scannedName` is a reading. Numbers and the shortest words
 * must agree, since they name sizes and variants. Null also when two names fit equally well.
 */
export function findMisreadName<Candidate extends { name: string }>(
  scannedName: string,
  candidates: Candidate[],
): Candidate | null {
  const scannedKey = createComparisonKey(scannedName);
  const scannedShape = replaceLookalikes(scannedKey);
  const [bestMatch, ...otherMatches] = candidates
    .flatMap(candidate => {
      const key = createComparisonKey(candidate.name);
      const shapeDistance = distance(scannedShape, replaceLookalikes(key));
      const isMatch =
        shapeDistance === 0 ||
        (shapeDistance <= MAX_ERROR_COUNT &&
          isMisreadName(scannedKey, candidate.name));
      return key && isMatch
        ? { candidate, key, errorCount: distance(scannedKey, key) }
        : [];
    })
    .sort((first, second) => first.errorCount - second.errorCount);
  const isAmbiguous = otherMatches.some(
    ({ key, errorCount }) =>
      errorCount === bestMatch?.errorCount && key !== bestMatch.key,
  );
  return bestMatch && !isAmbiguous ? bestMatch.candidate : null;
}
