import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { createChangeBadge } from '../../components/products/changeBadge';
import { ListCell, ListRowButton } from '../../components/ui/layout/ListRow';
import { QueryFallback } from '../../components/ui/layout/QueryFallback';
import { SectionHeading } from '../../components/ui/layout/SectionHeading';
import { Icon } from '../../components/ui/primitives/Icon';
import { usePriceChanges } from '../../hooks/analytics/useSpendingReport';
import { usePricingText } from '../../hooks/items/usePricingText';
import { useStackNavigation } from '../../hooks/shared/routes';
import { useAmountFormatter } from '../../hooks/shared/usePreferences';
import type { AnalyticsRange } from '../../modules/analytics/types';

export function PriceChanges({ range }: { range: AnalyticsRange }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const formatAmount = useAmountFormatter();
  const { formatUnitPrice } = usePricingText();
  // Deferring queues this query after the report's.
  const query = usePriceChanges(useDeferredValue(range));
  if (!query.isError && !query.data?.length) {
    return null;
  }
  return (
    <ListCell>
      <SectionHeading title={t('analytics.priceChanges')} />
      {query.isError && <QueryFallback query={query} />}
      {query.data?.map(({ productId, changeRatio, ...change }) => (
        <ListRowButton
          key={productId}
          leading={
            <Icon
              name={changeRatio > 0 ? 'trending-up' : 'trending-down'}
              color="brandText"
            />
          }
          title={change.name ?? t('products.unnamed')}
          subtitle={`${t('analytics.previousPrice', { amount: formatAmount(change.firstPriceMinor) })} · ${change.storeName ?? t('trip.unknownStore')}`}
          amount={formatUnitPrice(change)}
          badge={createChangeBadge(t, changeRatio)}
          onPress={() => navigation.navigate('Product', { productId })}
        />
      ))}
    </ListCell>
  );
}
