import { createNameKey } from '../products/identity';
import { createSearchKey, parseSearchText } from '../text/textKeys';
import type { Item, TripWithItems } from '../trips/types';
import type { ListEntry } from './types';

/** From the first number after a word: "Milk 1 L", "Eggs, 12". */
const TRAILING_SIZE = /[ ,(]+\d.*$/;

export function getEntryName(entry: ListEntry): string {
  return entry.product?.name ?? entry.name;
}

/** The items that a reopened trip already held say nothing about a later entry. */
function canTickOff(item: Item, entry: ListEntry, { trip }: TripWithItems) {
  return trip.completedAt === null || item.createdAt > entry.createdAt;
}

/**
 * Pairs each entry with at most one item of the active trip: by product, else by
 * name, else by the name without its size. Ticks are derived and never stored, so
 * Undo, a deletion and a discarded trip untick without a write.
 */
export function matchEntries(
  entries: ListEntry[],
  activeTrip: TripWithItems | null,
) {
  const openEntries = new Set(entries);
  const unlistedItems = new Set(activeTrip?.items);

  function matchBy(
    getEntryKey: (entry: ListEntry) => string | undefined,
    getItemKey: (item: Item) => string | null,
  ) {
    if (!activeTrip || openEntries.size === 0) {
      return;
    }
    const entriesByKey = new Map(
      [...openEntries].map(entry => [getEntryKey(entry), entry]),
    );
    for (const item of [...unlistedItems]) {
      const key = getItemKey(item);
      const entry = key && entriesByKey.get(key);
      if (entry && canTickOff(item, entry, activeTrip)) {
        openEntries.delete(entry);
        unlistedItems.delete(item);
      }
    }
  }

  const getNameKey = ({ name }: { name: string | null }) =>
    createNameKey(name ?? '');
  matchBy(
    entry => entry.product?.productId,
    item => item.productId,
  );
  matchBy(getNameKey, getNameKey);
  matchBy(getNameKey, item =>
    createNameKey(item.name?.replace(TRAILING_SIZE, '') ?? ''),
  );
  return {
    openEntries: [...openEntries],
    tickedEntries: entries.filter(entry => !openEntries.has(entry)),
    unlistedItems: [...unlistedItems],
  };
}

/**
 * The entry whose words all occur in `itemName`. Only the shopper knows that "milk"
 * means "Whole milk" and not "Milk chocolate", so this ticks nothing off.
 */
export function findSimilarEntry(
  entries: ListEntry[],
  itemName: string,
): ListEntry | undefined {
  const searchKey = createSearchKey(itemName);
  return entries.find(entry =>
    parseSearchText(entry.name).every(term =>
      term.substrings.some(text => searchKey.includes(text)),
    ),
  );
}
