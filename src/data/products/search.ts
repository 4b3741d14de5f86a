import { toStorableText } from '../../modules/text/storableText';
import { parseSearchText } from '../../modules/text/textKeys';
import { MAX_ITEM_NAME_LENGTH } from '../../modules/trips/limits';

/**
 * Builds the conditions that a search key matches the words of `searchText`. Bind
 * `parameters` as the statement's last ones, from `firstParameterNumber`.
 */
export function buildSearch(searchText: string, firstParameterNumber: number) {
  // No name has more words, and the bound keeps the statement small.
  const terms = parseSearchText(toStorableText(searchText) ?? '').slice(
    0,
    MAX_ITEM_NAME_LENGTH,
  );
  const parameters = terms.flatMap(term => [term.text, ...term.substrings]);

  /** One condition for each word. Testing the bare word first rejects most keys sooner. */
  function buildConditions(column: string): string[] {
    const buildTest = (text: string) =>
      `instr(${column}, ?${firstParameterNumber + parameters.lastIndexOf(text)})`;
    return terms.map(
      ({ text, substrings }) =>
        `(${buildTest(text)} AND (${substrings.map(buildTest).join(' OR ')}))`,
    );
  }
  return { terms, parameters, buildConditions };
}

/** The condition that the search key in `column` matches every word. */
export function buildSearchCondition(
  searchText: string,
  column: string,
  firstParameterNumber: number,
) {
  const { buildConditions, ...search } = buildSearch(
    searchText,
    firstParameterNumber,
  );
  return {
    ...search,
    condition: buildConditions(column).join(' AND ') || 'true',
  };
}
