import { de } from './languages/de';
import { en } from './languages/en';
import { es } from './languages/es';
import { fr } from './languages/fr';
import { it } from './languages/it';
import { nl } from './languages/nl';
import { otherLanguages } from './languages/otherLanguages';
import { pl } from './languages/pl';
import { pt } from './languages/pt';
import { symbols } from './languages/symbols';

/** Every language applies everywhere, since tags and packaging mix them. */
const VOCABULARIES: Partial<Record<string, string>>[] = [
  ...[symbols, en, de, fr, es, pt, it, nl, pl],
  ...Object.values(otherLanguages),
];

const PHRASE_SEPARATOR = /,\s+/;
const TERM_REFERENCES = /\{[a-z]\w+\}/g;
const WHOLE_TERM_REFERENCE = /^\{(\w+)\}$/;
const OPTIONAL_SPACE = "[\\s.'-]{0,2}";
/** Matches anywhere except between two letters. */
const WORD_BOUNDARY = '(?:(?<![a-zа-я])|(?![a-zа-я]))';
/** Too long to occur inside another word by chance. */
const DISTINCTIVE_PHRASE = /^[a-z ]{8,}$/;

function getTermRows(term: string): string[] {
  const rows = VOCABULARIES.flatMap(vocabulary => vocabulary[term] ?? []);
  if (rows.length === 0) {
    throw new Error(`No vocabulary defines term=${term}`);
  }
  return rows;
}

/** Splits `rows` into distinct phrases, and resolves each `{term}` in them. */
function listPhrases(rows: string[]): string[] {
  const phrases = rows
    .flatMap(row => row.split(PHRASE_SEPARATOR))
    .flatMap(phrase => {
      const term = WHOLE_TERM_REFERENCE.exec(phrase)?.[1];
      return term === undefined
        ? phrase.replace(TERM_REFERENCES, joinAlternatives)
        : listPhrases(getTermRows(term));
    });
  return [...new Set(phrases)];
}

function joinAlternatives(row: string): string {
  return `(?:${listPhrases([row]).join('|')})`;
}

/**
 * Replaces each `{term}` in the regular expression `source` with a group of that
 * term's phrases. Adds no word boundary, and leaves the spaces of `source` alone.
 */
export function expandTerms(source: string): string {
  return source.replace(TERM_REFERENCES, reference =>
    joinAlternatives(reference).replace(/ /g, OPTIONAL_SPACE),
  );
}

/**
 * Returns the source of a regular expression that matches any phrase of `rows`,
 * which are written like the values of a `Vocabulary`. Text recognition often drops
 * spaces, so a distinctive phrase needs no word boundary.
 */
export function compilePhrases(rows: string[]): string {
  const phrases = listPhrases(rows);
  const alternatives = phrases.filter(phrase =>
    DISTINCTIVE_PHRASE.test(phrase),
  );
  const bounded = phrases.filter(phrase => !DISTINCTIVE_PHRASE.test(phrase));
  if (bounded.length > 0) {
    alternatives.unshift(
      `${WORD_BOUNDARY}(?:${bounded.join('|')})${WORD_BOUNDARY}`,
    );
  }
  return `(?:${alternatives.join('|').replace(/ /g, OPTIONAL_SPACE)})`;
}
