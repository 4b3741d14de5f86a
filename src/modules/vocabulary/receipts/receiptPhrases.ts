import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import { nl } from './nl';
import { otherLanguages } from './otherLanguages';
import { pl } from './pl';
import { pt } from './pt';
import type { ReceiptVocabulary } from './types';

const VOCABULARIES = [en, de, fr, es, pt, it, nl, pl, otherLanguages];

/** The distinct phrases of `terms` in every language. */
export function listReceiptPhrases(
  terms: (keyof ReceiptVocabulary)[],
): string[] {
  const phrases = VOCABULARIES.flatMap(vocabulary =>
    terms.flatMap(term => vocabulary[term]?.split(/,\s+/) ?? []),
  );
  return [...new Set(phrases)];
}
