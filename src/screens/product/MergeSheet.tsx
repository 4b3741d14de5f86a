import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductRow } from '../../components/products/ProductRow';
import { SearchField } from '../../components/products/SearchField';
import { ListCell } from '../../components/ui/layout/ListRow';
import { QueryFallback } from '../../components/ui/layout/QueryFallback';
import { BottomSheet } from '../../components/ui/overlays/BottomSheet';
import { AppText } from '../../components/ui/primitives/AppText';
import {
  useProductEditing,
  type NamedProduct,
} from '../../hooks/products/useProductEditing';
import { useProductList } from '../../hooks/products/useProductQueries';
import { useSheet } from '../../hooks/shared/useSheet';

interface MergeSheetProps {
  product: NamedProduct;
  onClosed(): void;
}

/** Chooses the product whose purchases join those of `product`. */
export function MergeSheet({ product, onClosed }: MergeSheetProps) {
  const { t } = useTranslation();
  const sheet = useSheet(onClosed);
  const { requestMerge } = useProductEditing(product);
  const [searchText, setSearchText] = useState('');
  const query = useProductList(searchText, 'mostBought');
  const candidates = query.data?.filter(
    ({ productId }) => productId !== product.productId,
  );
  return (
    <BottomSheet controller={sheet} title={t('product.mergeTitle')}>
      <SearchField
        label={t('products.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {!candidates && <QueryFallback query={query} />}
      {candidates?.length === 0 && (
        <AppText color="mutedText" isCentered>
          {t('products.noResultsTitle')}
        </AppText>
      )}
      <ListCell>
        {candidates?.map(candidate => (
          <ProductRow
            key={candidate.productId}
            product={candidate}
            onPress={() => sheet.closeSheet(() => requestMerge(candidate))}
          />
        ))}
      </ListCell>
    </BottomSheet>
  );
}
