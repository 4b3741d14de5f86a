import { useTranslation } from 'react-i18next';
import { usePricingText } from '../../hooks/items/usePricingText';
import type { KnownProduct } from '../../modules/products/types';
import { ChipRow, NamedPriceChip } from '../ui/fields/ChipRow';

interface ProductSuggestionsProps {
  products: KnownProduct[];
  onSelect(product: KnownProduct): void;
}

export function ProductSuggestions({
  products,
  onSelect,
}: ProductSuggestionsProps) {
  const { t } = useTranslation();
  const { formatUnitPrice } = usePricingText();
  if (products.length === 0) {
    return null;
  }
  return (
    <ChipRow label={t('itemEditor.suggestions')}>
      {products.map(product => (
        <NamedPriceChip
          key={product.productId}
          name={product.name ?? ''}
          price={product.lastPurchase && formatUnitPrice(product.lastPurchase)}
          onPress={() => onSelect(product)}
        />
      ))}
    </ChipRow>
  );
}
