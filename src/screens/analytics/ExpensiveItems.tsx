import { useTranslation } from 'react-i18next';
import { ListCell, ListRowButton } from '../../components/ui/layout/ListRow';
import { SectionHeading } from '../../components/ui/layout/SectionHeading';
import { AppText } from '../../components/ui/primitives/AppText';
import { usePricingText } from '../../hooks/items/usePricingText';
import { usePurchaseLabel } from '../../hooks/items/usePurchaseLabel';
import { getItemTitle } from '../../hooks/shared/descriptions';
import { useStackNavigation } from '../../hooks/shared/routes';
import type { ExpensiveItem } from '../../modules/analytics/types';

export function ExpensiveItems({ items }: { items: ExpensiveItem[] }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatUnitPrice } = usePricingText();
  const getPurchaseLabel = usePurchaseLabel();
  return (
    items.length > 0 && (
      <ListCell>
        <SectionHeading title={t('analytics.expensiveItems')}>
          <AppText variant="detail" color="mutedText">
            {t('analytics.byUnitPrice')}
          </AppText>
        </SectionHeading>
        {items.map((item, index) => (
          <ListRowButton
            key={item.id}
            leading={
              <AppText variant="strong" color="brandText" maxScale={1.5}>
                {index + 1}
              </AppText>
            }
            title={getItemTitle(t, item)}
            subtitle={getPurchaseLabel(item)}
            amount={formatUnitPrice(item)}
            onPress={() =>
              item.productId
                ? navigation.navigate('Product', { productId: item.productId })
                : navigation.navigate('TripDetail', { tripId: item.tripId })
            }
          />
        ))}
      </ListCell>
    )
  );
}
