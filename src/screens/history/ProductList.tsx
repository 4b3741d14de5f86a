import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductRow } from '../../components/products/ProductRow';
import { ListCell } from '../../components/ui/layout/ListRow';
import { StatusMessage } from '../../components/ui/layout/StatusMessage';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { useProductList } from '../../hooks/products/useProductQueries';
import { useStackNavigation } from '../../hooks/shared/routes';
import type { ProductSummary } from '../../modules/products/types';
import { FilteredList, type HistoryListProps } from './FilteredList';

export function ProductList(props: HistoryListProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { searchText, order, clearFilter } = props.filter;
  const query = useProductList(searchText, order);
  const openProduct = useCallback(
    ({ productId }: ProductSummary) =>
      navigation.navigate('Product', { productId }),
    [navigation],
  );
  const emptyState = searchText ? (
    <StatusMessage
      icon="magnify"
      title={t('products.noResultsTitle')}
      body={t('products.noResultsHint')}
    >
      <ActionButton
        variant="secondary"
        label={t('products.clearFilters')}
        onPress={clearFilter}
      />
    </StatusMessage>
  ) : (
    <StatusMessage
      icon="tag-outline"
      title={t('products.emptyTitle')}
      body={t('products.emptyHint')}
    />
  );
  return (
    <FilteredList
      {...props}
      testID="product-list"
      query={query}
      data={query.data}
      keyExtractor={product => product.productId}
      renderItem={({ item: product }) => (
        <ListCell>
          <ProductRow product={product} onPress={openProduct} />
        </ListCell>
      )}
      emptyState={emptyState}
    />
  );
}
