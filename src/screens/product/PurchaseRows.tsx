import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCell, ListRowButton } from '../../components/ui/layout/ListRow';
import { SectionHeading } from '../../components/ui/layout/SectionHeading';
import { Icon } from '../../components/ui/primitives/Icon';
import { usePricingText } from '../../hooks/items/usePricingText';
import { useRuntime } from '../../hooks/shared/contexts';
import { useStackNavigation } from '../../hooks/shared/routes';
import { useDateFormatter } from '../../hooks/shared/usePreferences';
import { findCheapestPurchases } from '../../modules/products/priceComparison';
import type { Purchase } from '../../modules/products/types';

function useOpenTrip() {
  const navigation = useStackNavigation();
  const { activeTripStore } = useRuntime();
  return ({ tripId }: Purchase) =>
    tripId === activeTripStore.getState().activeTrip?.trip.id
      ? navigation.navigate('ActiveTrip', undefined, { pop: true })
      : navigation.navigate('TripDetail', { tripId });
}

/** `purchases` holds the latest at each store, latest first. */
export function StorePrices({ purchases }: { purchases: Purchase[] }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { formatUnitPrice } = usePricingText();
  const openTrip = useOpenTrip();
  if (purchases.every(purchase => purchase.storeName === null)) {
    return null;
  }
  const cheapestPurchases = findCheapestPurchases(purchases);
  return (
    <>
      <SectionHeading title={t('product.storePrices')} />
      {[...new Set([...cheapestPurchases, ...purchases])].map(purchase => (
        <ListRowButton
          key={purchase.itemId}
          leading={<Icon name="storefront-outline" color="brandText" />}
          title={purchase.storeName ?? t('trip.unknownStore')}
          subtitle={formatDate(purchase.purchasedAt)}
          amount={formatUnitPrice(purchase)}
          badge={
            cheapestPurchases.includes(purchase)
              ? { label: t('product.cheapest'), tone: 'success' }
              : undefined
          }
          onPress={() => openTrip(purchase)}
        />
      ))}
    </>
  );
}

export const PurchaseRow = memo(({ purchase }: { purchase: Purchase }) => {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { formatUnitPrice, formatQuantity, describeOffer } = usePricingText();
  const openTrip = useOpenTrip();
  const { quantity, saleUnit, offer } = purchase;
  const storeName = purchase.storeName ?? t('trip.unknownStore');
  const quantityText = `${saleUnit === 'each' ? '×\u00a0' : ''}${formatQuantity(purchase)}`;
  return (
    <ListCell>
      <ListRowButton
        title={formatDate(purchase.purchasedAt)}
        subtitle={
          quantity === 1 && saleUnit === 'each'
            ? storeName
            : `${storeName} · ${quantityText}`
        }
        amount={purchase.needsPrice ? '–' : formatUnitPrice(purchase)}
        badge={
          offer
            ? { label: describeOffer(offer, saleUnit), tone: 'brand' }
            : undefined
        }
        onPress={() => openTrip(purchase)}
      />
    </ListCell>
  );
});
