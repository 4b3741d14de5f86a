import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { TripChanges } from '../../modules/trips/types';
import { useDeleteItem } from '../items/useDeleteItem';
import { listTotalWarnings } from '../shared/descriptions';
import { useStackNavigation } from '../shared/routes';
import { usePreferences } from '../shared/usePreferences';
import { useActiveTrip } from './useActiveTrip';
import { useCapacityCheck } from './useCapacityCheck';
import { useTripEnding } from './useTripEnding';
import { useTripWriter } from './useTripWriter';

export type ItemRowActions = ReturnType<
  typeof useActiveTripScreen
>['rowActions'];

export function useActiveTripScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { trip, items } = useActiveTrip();
  const writeTrip = useTripWriter();
  const deleteItem = useDeleteItem();
  const checkCapacity = useCapacityCheck();

  return {
    trip,
    items,
    totalWarnings: listTotalWarnings(t, { trip, items }, usePreferences()),
    ...useTripEnding({ trip, items }),
    updateTrip: async (changes: TripChanges) =>
      (await writeTrip(actions => actions.updateTrip(trip.id, changes), {
        position: 'top',
      })) !== null,
    rowActions: useMemo(
      () => ({
        deleteItem,
        editItem: (itemId: string) =>
          navigation.navigate('ItemEditor', { itemId }),
        stepQuantity: (itemId: string, step: 1 | -1) =>
          writeTrip(actions => actions.stepItemQuantity(itemId, step)),
      }),
      [deleteItem, navigation, writeTrip],
    ),
    addActions: {
      onScanPrice: () =>
        checkCapacity() &&
        navigation.navigate('PriceScanner', { target: 'trip' }),
      onScanCode: () => checkCapacity() && navigation.navigate('CodeScanner'),
      onAddManually: () =>
        checkCapacity() && navigation.navigate('ItemEditor', {}),
    },
  };
}
