import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCell, ListRowButton } from '../../components/ui/layout/ListRow';
import { Icon } from '../../components/ui/primitives/Icon';
import { usePricingText } from '../../hooks/items/usePricingText';
import { useRuntime } from '../../hooks/shared/contexts';
import { useStackNavigation } from '../../hooks/shared/routes';
import { useDateFormatter } from '../../hooks/shared/usePreferences';
import { isCountedLine } from '../../modules/checkout/itemPricing';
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

interface StorePriceRowProps {
  purchase: Purchase;
  isCheapest: boolean;
}

const StorePriceRow = memo(({ purchase, isCheapest }: StorePriceRowProps) => {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { formatUnitPrice } = usePricingText();
  const openTrip = useOpenTrip();
  return (
    <ListCell>
      <ListRowButton
        leading={<Icon name="storefront-outline" color="brandText" />}
        title={purchase.storeName ?? t('trip.unknownStore')}
        subtitle={formatDate(purchase.purchasedAt)}
        amount={formatUnitPrice(purchase)}
        badge={
          isCheapest
            ? { label: t('product.cheapest'), tone: 'success' }
            : undefined
        }
        onPress={() => openTrip(purchase)}
      />
    </ListCell>
  );
});

const PurchaseRow = memo(({ purchase }: { purchase: Purchase }) => {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { formatUnitPrice, formatQuantity, describeOffer } = usePricingText();
  const openTrip = useOpenTrip();
  const { quantity, saleUnit, offer } = purchase;
  const storeName = purchase.storeName ?? t('trip.unknownStore');
  const quantityText = isCountedLine(purchase)
    ? t('common.items', { count: quantity })
    : formatQuantity(purchase);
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

/** The stores, cheapest first and then latest first, and the purchases. */
export function createPurchaseSections(
  t: TFunction,
  storePrices: Purchase[],
  purchases: Purchase[],
) {
  const cheapestPurchases = findCheapestPurchases(storePrices);
  const storeSection = {
    title: t('product.storePrices'),
    data: [...new Set([...cheapestPurchases, ...storePrices])],
    renderItem: ({ item }: { item: Purchase }) => (
      <StorePriceRow
        purchase={item}
        isCheapest={cheapestPurchases.includes(item)}
      />
    ),
  };
  const purchaseSection = {
    title: t('product.purchases'),
    data: purchases,
    renderItem: ({ item }: { item: Purchase }) => (
      <PurchaseRow purchase={item} />
    ),
  };
  return storePrices.some(purchase => purchase.storeName !== null)
    ? [storeSection, purchaseSection]
    : [purchaseSection];
}
