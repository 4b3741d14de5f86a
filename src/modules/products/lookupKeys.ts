import {
  createSearchKey,
  isUnspacedScript,
  parseSearchKey,
} from '../text/textKeys';
import { createShapeKey } from './nameMatching';

function reverseText(text: string): string {
  return Array.from(text).reverse().join('');
}

/**
 * The word forwards and backwards, so that the keys of its start and of its end are
 * prefixes of these. The first character keeps the kinds of key apart in one index.
 */
export function createWordKeys(word: string): [string, string] {
  return [`w${word}`, `W${reverseText(word)}`];
}

/** One of these sorts beside the same key of any name with one misread letter. */
export function createShapeKeys(name: string): [string, string] {
  const shapeKey = createShapeKey(name);
  return [`s${shapeKey}`, `S${reverseText(shapeKey)}`];
}

function listSuffixes(word: string): string[] {
  const characters = Array.from(word);
  return characters.map((_, index) => characters.slice(index).join(''));
}

/** The keys under which suggestions and the scanner find a product named `name`. */
export function listLookupKeys(name: string): string[] {
  const { words, pairs } = parseSearchKey(createSearchKey(name));
  const infixes = words.filter(isUnspacedScript).flatMap(listSuffixes);
  return [
    ...new Set([
      ...words.flatMap(createWordKeys),
      ...[...pairs, ...infixes].map(text => createWordKeys(text)[0]),
      ...createShapeKeys(name),
    ]),
  ];
}
