import { createStore } from 'zustand/vanilla';
import { ignoreError } from '../data/errors';
import type { Storage } from '../data/repositories';
import type { TripWriteResult } from '../data/types';
import type { TripWithItems } from '../modules/trips/types';

export interface ActiveTripState
  extends
    Pick<
      Storage['trips'],
      'startTrip' | 'updateTrip' | 'finishTrip' | 'reopenTrip' | 'deleteTrip'
    >,
    Pick<
      Storage['items'],
      | 'addItem'
      | 'updateItem'
      | 'stepItemQuantity'
      | 'deleteItem'
      | 'restoreItems'
    > {
  activeTrip: TripWithItems | null;
  reloadActiveTrip(): Promise<void>;
}

/**
 * State changes only after a write has committed, so it always matches the
 * database. Writes to a finished trip pass through here too, for `onHistoryChanged`.
 */
export async function createActiveTripStore(
  { trips, items }: Pick<Storage, 'trips' | 'items'>,
  onHistoryChanged: () => void,
) {
  const initialTrip = await trips.getActiveTrip();

  return createStore<ActiveTripState>((set, get) => {
    function publishWrite<Result extends TripWriteResult>(
      result: Result,
      deletedItemId?: string,
    ) {
      const { trip, changedItems } = result;
      if (trip.state === 'completed') {
        onHistoryChanged();
        return result;
      }
      const changedIds = new Set(changedItems.map(item => item.id));
      const tripItems = (get().activeTrip?.items ?? [])
        .filter(({ id }) => id !== deletedItemId && !changedIds.has(id))
        .concat(changedItems)
        .sort((first, second) => second.itemNumber - first.itemNumber);
      set({ activeTrip: { trip, items: tripItems } });
      return result;
    }

    function releaseTrip(tripId: string) {
      if (get().activeTrip?.trip.id === tripId) {
        set({ activeTrip: null });
      }
      onHistoryChanged();
    }

    return {
      activeTrip: initialTrip,
      async reloadActiveTrip() {
        set({ activeTrip: await trips.getActiveTrip() });
      },
      async startTrip(draft) {
        const trip = await trips.startTrip(draft);
        set({ activeTrip: { trip, items: [] } });
        return trip;
      },
      async updateTrip(tripId, changes) {
        const result = publishWrite(await trips.updateTrip(tripId, changes));
        if (result.trip.state === 'completed' && changes.storeName) {
          // A corrected spelling also renames the active trip's store.
          await get().reloadActiveTrip().catch(ignoreError);
        }
        return result;
      },
      async finishTrip(tripId) {
        const trip = await trips.finishTrip(tripId);
        releaseTrip(tripId);
        return trip;
      },
      async reopenTrip(tripId) {
        const activeTrip = await trips.reopenTrip(tripId);
        set({ activeTrip });
        onHistoryChanged();
        return activeTrip;
      },
      async deleteTrip(tripId) {
        await trips.deleteTrip(tripId);
        releaseTrip(tripId);
      },
      addItem: (...parameters) =>
        items.addItem(...parameters).then(publishWrite),
      updateItem: (...parameters) =>
        items.updateItem(...parameters).then(publishWrite),
      stepItemQuantity: (...parameters) =>
        items.stepItemQuantity(...parameters).then(publishWrite),
      restoreItems: (...parameters) =>
        items.restoreItems(...parameters).then(publishWrite),
      async deleteItem(itemId) {
        return publishWrite(await items.deleteItem(itemId), itemId);
      },
    };
  });
}
