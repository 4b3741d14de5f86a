import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePricingText } from '../../hooks/items/usePricingText';
import type { ProductSummary } from '../../modules/products/types';
import { ListRowButton } from '../ui/layout/ListRow';
import { Icon } from '../ui/primitives/Icon';
import { createChangeBadge } from './changeBadge';

interface ProductRowProps {
  product: ProductSummary;
  onPress(product: ProductSummary): void;
}

export const ProductRow = memo(({ product, onPress }: ProductRowProps) => {
  const { t } = useTranslation();
  const { formatUnitPrice } = usePricingText();
  const { name, purchaseCount, lastPurchase, changeRatio } = product;
  return (
    <ListRowButton
      leading={<Icon name="tag-outline" color="brandText" />}
      title={name ?? t('products.unnamed')}
      subtitle={[
        t('products.times', { count: purchaseCount }),
        lastPurchase?.storeName,
      ]
        .filter(Boolean)
        .join(' · ')}
      amount={lastPurchase ? formatUnitPrice(lastPurchase) : undefined}
      badge={createChangeBadge(t, changeRatio)}
      onPress={() => onPress(product)}
    />
  );
});
