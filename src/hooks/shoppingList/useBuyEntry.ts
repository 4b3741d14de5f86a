import { useRef } from 'react';
import type { ItemWriteResult } from '../../data/types';
import { getEntryName } from '../../modules/shoppingList/entryMatching';
import { createEntryItem } from '../../modules/shoppingList/entryPricing';
import type { ListEntry } from '../../modules/shoppingList/types';
import { countUnits } from '../../modules/checkout/itemPricing';
import type { Trip } from '../../modules/trips/types';
import { useItemAddedNotice } from '../items/useItemAddedNotice';
import { useStackNavigation } from '../shared/routes';
import { useCapacityCheck } from '../trips/useCapacityCheck';
import { useTripWriter } from '../trips/useTripWriter';

/** Returns a function that adds an entry at its last price, or opens the scanner without one. */
export function useBuyEntry(trip: Trip) {
  const navigation = useStackNavigation();
  const writeTrip = useTripWriter();
  const checkCapacity = useCapacityCheck();
  const createNotice = useItemAddedNotice();
  const pendingIds = useRef(new Set<string>()).current;

  return async function buyEntry(entry: ListEntry) {
    if (pendingIds.has(entry.id) || !checkCapacity()) {
      return;
    }
    const draft = createEntryItem(entry, trip);
    if (!draft) {
      const listEntry = {
        name: getEntryName(entry),
        quantity: countUnits(entry),
      };
      navigation.navigate('PriceScanner', { target: 'trip', listEntry });
      return;
    }
    pendingIds.add(entry.id);
    await writeTrip<ItemWriteResult>(
      actions => actions.addItem(trip.id, draft),
      {
        createNotice,
      },
    );
    pendingIds.delete(entry.id);
  };
}
