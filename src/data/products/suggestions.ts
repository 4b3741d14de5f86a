import { createWordKeys } from '../../modules/products/lookupKeys';
import type { KnownProduct } from '../../modules/products/types';
import { getStoreKey } from '../rows/storeRows';
import type { StorageContext } from '../storageContext';
import { ITEM_PRODUCT_ID } from './identityRows';
import { buildKnownProductColumns } from './recall';
import { buildSearchCondition } from './search';
import { selectProducts } from './selectProducts';

/** These bounds make the cost independent of the number of products. */
const FREQUENT_CANDIDATE_COUNT = 100;
const INDEXED_CANDIDATE_COUNT = 8;

interface SuggestionQuery {
  searchText: string;
  storeName: string | null;
  limit: number;
  /** Without `searchText`, the products in this trip are not suggested. */
  excludedTripId?: string;
}

function buildFrequentQuery(excludedTripId: string) {
  return {
    statement: `SELECT id, frequencyScore AS rank FROM products
      WHERE searchKey IS NOT NULL AND
        (id IN (SELECT ${ITEM_PRODUCT_ID} FROM items WHERE tripId = ?3)) IS NOT TRUE`,
    parameters: [excludedTripId],
  };
}

/**
 * Searches the most frequent products, and the index for the longest word. A match at
 * the start of a word outranks every match at the end. Null for blank `searchText`.
 */
function buildMatchingQuery(searchText: string) {
  const { terms, condition, parameters } = buildSearchCondition(
    searchText,
    'searchKey',
    6,
  );
  const [word] = terms
    .map(term => term.text)
    .sort((first, second) => second.length - first.length);
  if (word === undefined) {
    return null;
  }
  const buildLookup = (key: string) => `
    SELECT id, frequencyScore, searchKey FROM productLookup CROSS JOIN products ON id = productId
    WHERE lookupKey >= ${key} AND lookupKey < ${key} || char(0x10ffff) AND ${condition}`;
  return {
    statement: `SELECT id, frequencyScore + iif(instr(searchKey, ' ' || ?3), 1e6, 0) AS rank
      FROM (SELECT * FROM (SELECT id, frequencyScore, searchKey FROM products
          ORDER BY frequencyScore DESC LIMIT ${FREQUENT_CANDIDATE_COUNT}) WHERE ${condition}
        UNION SELECT * FROM (${buildLookup('?4')} UNION ALL ${buildLookup('?5')}
          LIMIT max(?2, ${INDEXED_CANDIDATE_COUNT})))`,
    parameters: [word, ...createWordKeys(word), ...parameters],
  };
}

/** Named products, the most frequently and recently bought first. */
export function suggestProducts(
  { database }: StorageContext,
  { searchText, storeName, limit, excludedTripId = '' }: SuggestionQuery,
): Promise<KnownProduct[]> {
  const { statement, parameters } =
    buildMatchingQuery(searchText) ?? buildFrequentQuery(excludedTripId);
  return selectProducts(
    database,
    `SELECT ${buildKnownProductColumns()}
     FROM (${statement} ORDER BY rank DESC LIMIT ?2) CROSS JOIN products USING (id)
     ORDER BY rank DESC, id`,
    [getStoreKey(storeName), limit, ...parameters],
  );
}
