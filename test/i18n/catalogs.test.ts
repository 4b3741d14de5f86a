import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { americanEnglish } from '../../src/i18n/americanEnglish';
import { createTranslator } from '../../src/i18n/createTranslator';
import { LANGUAGES } from '../../src/modules/languages/languages';
import { flattenCatalog } from './flattenCatalog';

const SOURCE_DIRECTORY = join(__dirname, '../../src');
const BRITISH_WORDS =
  /\b(till|trolley|basket|torch|licences?|adverts|colour)\b/i;

const translator = createTranslator('en');
const getMessages = language =>
  flattenCatalog(translator.getResourceBundle(language, 'translation'));
const englishMessages = getMessages('en');

const listPlaceholders = message =>
  [...new Set(message?.match(/\{\{.*?\}\}/g))].sort();
const mapPlaceholders = messages =>
  Object.fromEntries(
    Object.entries(messages).map(([key, message]) => [
      key,
      listPlaceholders(message),
    ]),
  );

/** One pattern for each key literal in the source; `${…}` stands for one segment. */
function listKeyPatterns() {
  const source = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(path => /\.tsx?$/.test(path) && !path.startsWith('i18n'))
    .map(path => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
    .join('\n');
  return Array.from(
    source.matchAll(/['"`](\w+(?:\.(?:[\w-]|\$\{[^}]+\})+)+)['"`]/g),
    ([, key]) => new RegExp(`^${key.replace(/\$\{[^}]+\}/g, '[^.]+')}$`),
  );
}

test.each(LANGUAGES.slice(1))(
  '%s has the keys and placeholders of English',
  language => {
    const messages = getMessages(language);
    expect(mapPlaceholders(messages)).toEqual(mapPlaceholders(englishMessages));
    expect(Object.values(messages)).not.toContain('');
  },
);

test('the source uses every message', () => {
  const patterns = listKeyPatterns();
  const unusedKeys = Object.keys(englishMessages)
    .map(key => key.replace(/_(one|other)$/, ''))
    .filter(key => !patterns.some(pattern => pattern.test(key)));
  expect(unusedKeys).toEqual([]);
});

test('every plural message has both forms', () => {
  const listKeys = suffix =>
    Object.keys(englishMessages)
      .filter(key => key.endsWith(suffix))
      .map(key => key.slice(0, -suffix.length));
  expect(listKeys('_one')).toEqual(listKeys('_other'));
});

test('US English replaces every British word and adds no key', () => {
  const messages = { ...englishMessages, ...flattenCatalog(americanEnglish) };
  expect(mapPlaceholders(messages)).toEqual(mapPlaceholders(englishMessages));
  expect(
    Object.entries(messages).filter(([, text]) => BRITISH_WORDS.test(text)),
  ).toEqual([]);
});

test.each([
  ['en-US', 1, '1 item'],
  ['en-GB', 0, '0 items'],
  ['fr-CA', 0, '0 article'],
  ['de-AT', 2, '2 Artikel'],
  ['pt-BR', 2, '2 itens'],
])('%s counts %d as "%s"', (languageTag, count, expectedText) => {
  expect(createTranslator(languageTag).t('common.items', { count })).toBe(
    expectedText,
  );
});
