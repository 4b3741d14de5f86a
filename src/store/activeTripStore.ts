import { createStore } from 'zustand/vanilla';
import type {
  ItemRepository,
  ItemWriteResult,
  Storage,
  TripRepository,
} from '../data/repositories';
import type { Item, Trip, TripWithItems } from '../modules/trips/types';

export interface ActiveTripState
  extends
    Pick<
      TripRepository,
      'startTrip' | 'updateTrip' | 'finishTrip' | 'reopenTrip' | 'deleteTrip'
    >,
    Pick<
      ItemRepository,
      'addItem' | 'updateItem' | 'deleteItem' | 'restoreItem'
    > {
  activeTrip: TripWithItems | null;
  reloadActiveTrip(): Promise<void>;
}

/** State changes only after a write has committed, so it always matches the database. */
export async function createActiveTripStore(
  { trips, items }: Pick<Storage, 'trips' | 'items'>,
  onHistoryChanged: () => void,
) {
  const initialTrip = await trips.getActiveTrip();

  return createStore<ActiveTripState>((set, get) => {
    const getItems = () => get().activeTrip?.items ?? [];
    const getOtherItems = ({ id }: Item) =>
      getItems().filter(item => item.id !== id);
    const publishTrip = (trip: Trip, tripItems: Item[]) =>
      set({ activeTrip: { trip, items: tripItems } });

    function publishItem(result: ItemWriteResult) {
      const tripItems = [result.item, ...getOtherItems(result.item)];
      publishTrip(
        result.trip,
        tripItems.sort((first, second) => second.itemNumber - first.itemNumber),
      );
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
        publishTrip(trip, []);
        return trip;
      },
      async updateTrip(tripId, draft) {
        const result = await trips.updateTrip(tripId, draft);
        publishTrip(result.trip, getItems());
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
        items.addItem(...parameters).then(publishItem),
      updateItem: (...parameters) =>
        items.updateItem(...parameters).then(publishItem),
      restoreItem: item => items.restoreItem(item).then(publishItem),
      async deleteItem(itemId) {
        const result = await items.deleteItem(itemId);
        publishTrip(result.trip, getOtherItems(result.item));
        return result;
      },
    };
  });
}
