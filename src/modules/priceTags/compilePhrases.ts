/** Matches anywhere except between two letters. */
const WORD_BOUNDARY = '(?:(?<![a-zа-я])|(?![a-zа-я]))';
/** Too long to occur inside another word by chance. */
const DISTINCTIVE_PHRASE = /^[a-z ]{8,}$/;
const OPTIONAL_SPACE = "[ .'-]{0,2}";

/**
 * Returns the source of a regular expression that matches any phrase of `rows`,
 * each a list separated by ", ". PP-OCR often drops spaces, so spaces are
 * optional and a distinctive phrase needs no word boundary.
 */
export function compilePhrases(rows: string[]): string {
  const phrases = rows.flatMap(row => row.split(', '));
  const distinctive = phrases.filter(phrase => DISTINCTIVE_PHRASE.test(phrase));
  const bounded = phrases.filter(phrase => !distinctive.includes(phrase));
  const alternatives =
    bounded.length > 0
      ? [
          `${WORD_BOUNDARY}(?:${bounded.join('|')})${WORD_BOUNDARY}`,
          ...distinctive,
        ]
      : distinctive;
  return `(?:${alternatives.join('|').replace(/ /g, OPTIONAL_SPACE)})`;
}
