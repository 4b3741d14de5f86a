import type { TripRecord } from '../../modules/backup/records';
import { createRecordError } from '../backup/backupReader';
import type { StoredItem } from './types';

/**
 * Returns a function that rejects a second use of an id or of the active state.
 * The items of earlier batches are found in `storedItems`, except those of the
 * active trip, which is written last.
 */
export function createUniquenessCheck() {
  const retainedKeys = new Set<string>();
  return (
    trips: TripRecord[],
    storedItems: Map<string, StoredItem>,
    entryName = '',
  ) => {
    const batchKeys = new Set<string>();
    trips.forEach((trip, tripIndex) => {
      function claimKey(keys: Set<string>, key: string, path: PropertyKey[]) {
        const ownerId = storedItems.get(key)?.tripId ?? trip.id;
        if (
          retainedKeys.has(key) ||
          batchKeys.has(key) ||
          ownerId !== trip.id
        ) {
          throw createRecordError(entryName, {
            path: [tripIndex, ...path],
            message: `${key} is not unique`,
          });
        }
        keys.add(key);
      }
      const isActive = trip.state === 'active';
      claimKey(retainedKeys, `trip ${trip.id}`, ['id']);
      if (isActive) {
        claimKey(retainedKeys, 'state active', ['state']);
      }
      const itemKeys = isActive ? retainedKeys : batchKeys;
      trip.items.forEach((item, index) =>
        claimKey(itemKeys, item.id, ['items', index, 'id']),
      );
    });
  };
}
