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
/** A letter with which every match of a phrase starts. */
const FIRST_LETTER = /^[a-z](?![?*+{]|.*\|)/;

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

/**
 * Joins `phrases` as alternatives, grouped by first letter: "ea|each|cada" becomes
 * "e(?:a|ach)|c(?:ada)". Hermes tries each alternative at each position of a text.
 */
function joinPhrases(phrases: string[]): string {
  const groups = new Map<string, string[]>();
  for (const phrase of phrases) {
    const letter = FIRST_LETTER.exec(phrase)?.[0] ?? '';
    const rest = phrase.slice(letter.length);
    groups.set(letter, [...(groups.get(letter) ?? []), rest]);
  }
  return Array.from(
    groups,
    ([letter, rests]) => `${letter}(?:${rests.join('|')})`,
  ).join('|');
}

function joinAlternatives(row: string): string {
  return `(?:${joinPhrases(listPhrases([row]))})`;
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
  const distinctive = phrases.filter(phrase => DISTINCTIVE_PHRASE.test(phrase));
  const bounded = phrases.filter(phrase => !DISTINCTIVE_PHRASE.test(phrase));
  const alternatives = [
    bounded.length > 0 &&
      `${WORD_BOUNDARY}(?:${joinPhrases(bounded)})${WORD_BOUNDARY}`,
    joinPhrases(distinctive),
  ].filter(Boolean);
  return `(?:${alternatives.join('|').replace(/ /g, OPTIONAL_SPACE)})`;
}
