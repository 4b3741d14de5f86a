import { useTranslation } from 'react-i18next';
import type { ComponentProps } from 'react';
import { useStackNavigation } from '../../hooks/shared/routes';
import { useExclusiveAction } from '../../hooks/shared/useExclusiveAction';
import { useAddToList } from '../../hooks/shoppingList/useAddToList';
import { useHasActiveTrip } from '../../hooks/trips/useActiveTrip';
import type { TripWithItems } from '../../modules/trips/types';
import { useOpenNewTrip } from '../trips/NewTripProvider';
import { ActionButton } from '../ui/primitives/ActionButton';

type ShopAgainButtonProps = TripWithItems &
  Pick<ComponentProps<typeof ActionButton>, 'variant' | 'style'>;

/** Lists the trip's named products, and offers a new trip with its store and limit. */
export function ShopAgainButton({
  trip,
  items,
  ...props
}: ShopAgainButtonProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const addToList = useAddToList();
  const openNewTrip = useOpenNewTrip();
  const hasActiveTrip = useHasActiveTrip();
  const drafts = items
    .flatMap(({ name, productId, quantity, saleUnit }) =>
      name === null ? [] : { name, productId, quantity, saleUnit },
    )
    .reverse();
  const shopAgain = useExclusiveAction(async () => {
    if (!(await addToList(drafts))) {
      return;
    }
    if (hasActiveTrip) {
      navigation.navigate('ShoppingList');
    } else {
      openNewTrip(trip);
    }
  });
  if (drafts.length === 0) {
    return null;
  }
  return (
    <ActionButton
      {...props}
      icon="playlist-plus"
      label={t('shoppingList.shopAgain')}
      onPress={shopAgain}
    />
  );
}
