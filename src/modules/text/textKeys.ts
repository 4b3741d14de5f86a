import {
  collapseSpaces,
  foldCase,
  foldText,
  normalizeCharacters,
} from './foldText';

/** Leaves out "+", which tells variants apart, and "%" and "_", which are searched as text. */
const PUNCTUATION =
  /[!-$&-*,-/:-@[-^{-~¡©«®·»¿،؛؟\u2010-\u2027™、。\u3008-\u3011・]/g;
const WORD_SEPARATOR = /\s+|[,;、](?!\d)/;
/** Thai, Lao, Burmese, Khmer, kana, Han and Hangul, whose words run together. */
const UNSPACED_SCRIPT =
  /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;
/** Encloses each pair of adjacent words in a search key. */
const PAIR_SEPARATOR = '\t';

/** One word of a search text. */
export interface SearchTerm {
  text: string;
  /** A search key matches the term when it contains one of these. */
  substrings: string[];
}

/** Equal for names that differ only in case, spacing, width or apostrophe style. */
export function createStoreKey(storeName: string): string {
  return collapseSpaces(foldCase(normalizeCharacters(storeName))).normalize(
    'NFC',
  );
}

/** Keeps a decimal mark or a fraction bar between digits: "1,5" gives "1.5", not "15". */
export function removePunctuation(text: string): string {
  return text.replace(PUNCTUATION, (mark: string, index: number) =>
    /^\d[.,/]\d$/.test(text.substring(index - 1, index + 2))
      ? mark.replace(',', '.')
      : '',
  );
}

/** Splits at spaces and at every punctuation mark. */
function splitAtPunctuation(text: string): string[] {
  return text.replace(PUNCTUATION, ' ').split(/\s+/).filter(Boolean);
}

export function isUnspacedScript(text: string): boolean {
  return UNSPACED_SCRIPT.test(text);
}

function splitWords(foldedText: string): string[] {
  return foldedText
    .split(WORD_SEPARATOR)
    .map(removePunctuation)
    .filter(Boolean);
}

/**
 * Lists the words of `text` between spaces, both joined across punctuation and split
 * at it, then each pair of adjacent words, then its punctuation marks:
 * "Coca-Cola Zero" gives " cocacola zero coca cola \tcocacolazero\t-".
 */
export function createSearchKey(text: string): string {
  const foldedText = foldText(text);
  const words = splitWords(foldedText);
  const allWords = new Set([...words, ...splitAtPunctuation(foldedText)]);
  return [
    ` ${[...allWords].join(' ')} `,
    ...words.slice(1).map((word, index) => words[index] + word),
    [...new Set(foldedText.match(PUNCTUATION))].join(''),
  ].join(PAIR_SEPARATOR);
}

/** The words and the word pairs in a result of `createSearchKey`. */
export function parseSearchKey(searchKey: string) {
  const [words = '', ...pairs] = searchKey.split(PAIR_SEPARATOR).slice(0, -1);
  return { words: words.split(' ').filter(Boolean), pairs };
}

function createSearchTerm(text: string): SearchTerm {
  return {
    text,
    substrings:
      isUnspacedScript(text) || /^[%_+]*$/.test(removePunctuation(text))
        ? [text]
        : [` ${text}`, `${text} `, PAIR_SEPARATOR + text + PAIR_SEPARATOR],
  };
}

/**
 * A term matches the start or the end of a word, or two whole words. Punctuation is
 * searched for only when `searchText` has nothing else.
 */
export function parseSearchText(searchText: string): SearchTerm[] {
  const foldedText = foldText(searchText);
  const words = splitWords(foldedText);
  return [
    ...new Set(words.length > 0 ? words : foldedText.match(PUNCTUATION)),
  ].map(createSearchTerm);
}
