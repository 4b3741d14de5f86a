import * as german from '../../../src/i18n/de';
import * as english from '../../../src/i18n/en';
import { flattenCatalog } from '../../i18n/flattenCatalog';

const germanMessages = flattenCatalog(german);
const englishMessages = Object.entries(flattenCatalog(english));

/** A placeholder matches any text, and a space any white space. */
export function toPatternSource(message: string): string {
  return message
    .split(/\{\{\w+\}\}/)
    .map(part => part.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&'))
    .join('.+')
    .replace(/\s/g, '\\s');
}

/** The German messages that stand for `englishText`. */
export function findGermanMessages(englishText: string): string[] {
  const exactMatches = englishMessages.filter(
    ([, message]) => message === englishText,
  );
  const matches =
    exactMatches.length > 0
      ? exactMatches
      : englishMessages.filter(([, message]) =>
          new RegExp(`^${toPatternSource(message)}$`).test(englishText),
        );
  return matches.map(([key, message]) => germanMessages[key] ?? message);
}
