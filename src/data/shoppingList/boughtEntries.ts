import { matchEntries } from '../../modules/shoppingList/entryMatching';
import type { Trip } from '../../modules/trips/types';
import type { SqlExecutor } from '../../services/sql';
import { selectItems } from '../rows/itemRows';
import { selectEntries, writeListChange } from './entryRows';

/** Deletes the entries that `trip` has ticked off. `trip` is as it was while active. */
export async function deleteBoughtEntries(
  tx: SqlExecutor,
  trip: Trip,
): Promise<void> {
  const entries = await selectEntries(tx, trip.storeName);
  if (entries.length > 0) {
    const items = await selectItems(tx, 'tripId = ?', [trip.id]);
    const { tickedEntries } = matchEntries(entries, { trip, items });
    await writeListChange(tx, {
      removedEntries: tickedEntries,
      addedEntries: [],
    });
  }
}
