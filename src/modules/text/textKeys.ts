/** Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. */
const ACCENTS = /[\u0300-\u036f\u05b0-\u05bc\u05c1\u05c2\u064b-\u065f]/g;
/** Soft hyphens, zero-width spaces and direction marks, which pasting adds. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u2060]/g;
const FULLWIDTH_ASCII = /[\uff01-\uff5e]/g;
const FULLWIDTH_OFFSET = 0xfee0;

/** Letters that NFD does not split into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  þ: 'th',
};
const UNDECOMPOSED_LETTERS = new RegExp(
  `[${Object.keys(BASE_LETTERS).join('')}]`,
  'g',
);

/** The round trip through upper case equates ß with ss, and ı with i. */
function foldCase(text: string): string {
  return text
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .replace(/i\u0307/g, 'i');
}

/** Equal for names that differ only in case, spacing, width or apostrophe style. */
export function createStoreKey(storeName: string): string {
  return foldCase(storeName)
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(FULLWIDTH_ASCII, character =>
      String.fromCharCode(character.charCodeAt(0) - FULLWIDTH_OFFSET),
    )
    .replace(/[‘’ʼ´`]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

/** Like `createStoreKey`, and also ignores accents: "Feijão" gives "feijao". */
export function createSearchKey(text: string): string {
  return createStoreKey(text)
    .normalize('NFD')
    .replace(ACCENTS, '')
    .replace(UNDECOMPOSED_LETTERS, letter => BASE_LETTERS[letter] ?? letter)
    .normalize('NFC');
}

/** A name matches `searchText` when its search key contains each of these words. */
export function splitSearchWords(searchText: string): string[] {
  return [...new Set(createSearchKey(searchText).split(' '))].filter(Boolean);
}
