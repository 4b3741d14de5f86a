const NON_ASCII = /[\u0080-\uffff]/g;
/** Soft hyphens, zero-width spaces and direction marks, which pasting adds. */
const INVISIBLE_CHARACTERS =
  /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;
/**
 * Raised digits, fractions, ordinals, unit signs, ligatures, and full- and half-width
 * forms. NFKC on the whole text would also spell out "™" and "﷼".
 */
const COMPATIBILITY_FORMS =
  /[⁰¹²³⁴-⁹¼-¾⅐-⅞ªºℓ\u3380-\u33df\ufb00-\ufb06\uff00-\uffef]+/g;
const DIGIT_BEFORE_RAISED_CENTS = /[\d０-９](?=[⁰¹²³⁴-⁹]{2})/g;
const DIGIT_BEFORE_OTHER_NUMBER = /[\d０-９](?=[⁰¹²³⁴-⁹¼-¾⅐-⅞])/g;
/** Code points of zero: Arabic-Indic, Persian, Devanagari, Bengali and Thai. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];
const PUNCTUATION_VARIANTS = Object.entries({
  '.': '٫',
  ',': '٬',
  '%': '٪',
  '-': '−‐‑–—',
  "'": '‘’ʼ´',
  '"': '“”„',
  x: '×',
});

/** Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. */
const ACCENTS = /[\u0300-\u036f\u05b0-\u05bc\u05c1\u05c2\u064b-\u065f]/g;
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

function toAsciiCharacter(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(
    candidate => codePoint >= candidate && codePoint <= candidate + 9,
  );
  if (zero !== undefined) {
    return String(codePoint - zero);
  }
  const punctuation = PUNCTUATION_VARIANTS.find(([, variants]) =>
    variants.includes(character),
  );
  return punctuation?.[0] ?? character;
}

/**
 * Gives digits, punctuation and character widths their plain form, and keeps case
 * and accents: "１２" and "١٢" give "12", "2⁹⁹" gives "2.99", "1½" gives "1 1/2".
 */
export function normalizeCharacters(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(NON_ASCII, toAsciiCharacter)
    .replace(DIGIT_BEFORE_RAISED_CENTS, '$&.')
    .replace(DIGIT_BEFORE_OTHER_NUMBER, '$& ')
    .replace(COMPATIBILITY_FORMS, forms => forms.normalize('NFKC'))
    .replace(/⁄/g, '/')
    .replace(/`/g, "'");
}

export function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** The round trip through upper case equates ß with ss, and ı with i. */
export function foldCase(text: string): string {
  return text
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .replace(/i\u0307/g, 'i');
}

/** `normalizeCharacters`, in lower case and without accents: "Größe" gives "grosse". */
export function foldText(text: string): string {
  const foldedText = foldCase(normalizeCharacters(text));
  // On Hermes, `normalize` is a call into the platform.
  return foldedText.search(NON_ASCII) < 0
    ? foldedText
    : foldedText
        .normalize('NFD')
        .replace(ACCENTS, '')
        .replace(NON_ASCII, letter => BASE_LETTERS[letter] ?? letter)
        .normalize('NFC');
}
